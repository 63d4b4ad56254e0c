"""A price is rounded to the decimals that the app shows, before anything is calculated from it."""

from decimal import Decimal

import pytest

from kervan.common.money import Currency
from tests.support.cards import create_debit_card
from tests.support.financing import run_worker_at
from tests.support.markets import create_gold_draft, open_account, publish_prices, request_quote
from tests.support.saving_orders import create_saving_order


@pytest.fixture
def owner(bank):
    publish_prices(
        bank,
        USD=("48.125099", "48.614001"),
        EUR=("55.842", "56.409"),
        XAU=("5697.8190", "5743.8740"),
        XAG=("100.123456", "102.123412"),
    )
    return bank.create_individual("100000.00")


@pytest.fixture
def client(bank, owner):
    return bank.sign_in(owner.user)


def get_prices(bank, currency):
    [rate] = [
        item for item in bank.client.get("/rates").json()["items"] if currency in item["pair"]
    ]
    return tuple(Decimal(rate[name]) for name in ("buy", "mid", "sell"))


@pytest.mark.parametrize(
    ("currency", "expected"),
    [
        ("XAU", ("5697.81", "5720.85", "5743.88")),
        ("XAG", ("100.1234", "101.1235", "102.1235")),
        ("USD", ("48.1250", "48.3696", "48.6141")),
    ],
)
def test_buy_is_rounded_down_and_sell_is_rounded_up(bank, owner, currency, expected):
    assert get_prices(bank, currency) == tuple(map(Decimal, expected))


@pytest.mark.parametrize(
    ("sold", "bought", "leg", "expected_price"),
    [
        (Currency.TRY, Currency.XAU, "toAmount", "5743.88"),
        (Currency.XAU, Currency.TRY, "fromAmount", "5697.81"),
        (Currency.USD, Currency.XAU, "toAmount", "119.36"),
        (Currency.XAU, Currency.XAG, "fromAmount", "55.79"),
        (Currency.TRY, Currency.XAG, "toAmount", "102.1235"),
        (Currency.EUR, Currency.USD, "fromAmount", "1.1486"),
    ],
)
def test_quote_total_is_the_rounded_price_times_the_quantity(
    bank, owner, client, sold, bought, leg, expected_price
):
    accounts = [open_account(bank, owner.customer, currency) for currency in (sold, bought)]

    quote = request_quote(client, *accounts, **{leg: "100"}).json()

    total = quote["fromAmount" if leg == "toAmount" else "toAmount"]
    price = Decimal(expected_price)
    assert (Decimal(quote["price"]), Decimal(total)) == (price, 100 * price)


def test_card_pays_the_rounded_price_for_each_gram(bank, owner, client):
    draft = create_gold_draft(client, create_debit_card(bank, owner.account)).json()

    assert (draft["gramPrice"], draft["amount"]) == ("5743.880000", "57438.80")


def test_saving_order_buys_at_the_rounded_price(bank, owner, client):
    create_saving_order(client, owner, quantity="10")

    run_worker_at(bank, "2027-02-03 09:00")

    # 57,438.80 and a tax of 114.88.
    assert bank.get_balance(owner.account) == "42446.32"


def test_price_cap_is_shown_as_the_highest_price_that_it_allows(owner, client):
    order = create_saving_order(client, owner, maxPrice="5743.879")

    assert (order["maxPrice"], order["plan"]["estimate"]["isAboveMaxPrice"]) == (
        "5743.870000",
        True,
    )


def test_alert_is_sent_when_the_rounded_mid_reaches_it(bank, client):
    client.post("/rate-alerts", {"currency": "XAU", "direction": "above", "price": "6000.01"})

    publish_prices(bank, XAU=("6000.00", "6000.01"))

    assert len(bank.list_notifications(client.user)) == 1


@pytest.mark.parametrize(
    ("direction", "price", "expected"),
    [("above", "6000.121", "6000.130000"), ("below", "5000.129", "5000.120000")],
)
def test_alert_is_shown_with_the_first_price_that_reaches_it(client, direction, price, expected):
    client.post("/rate-alerts", {"currency": "XAU", "direction": direction, "price": price})

    assert [item["price"] for item in client.get("/rate-alerts").json()["items"]] == [expected]
