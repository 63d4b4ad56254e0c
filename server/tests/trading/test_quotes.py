from datetime import timedelta

import pytest

from dev.gateways.rates import pin_prices, set_feed_outage, simulate_rates
from kervan.auth.models import Role
from kervan.common.money import Currency
from kervan.ledger.models import Account, AccountType
from kervan.trading.models import FxTrade
from tests.support.bank import get_error
from tests.support.markets import confirm_quote, open_account, request_quote


def get_amounts(response):
    quote = response.json()
    return quote["fromAmount"], quote["tax"], quote["toAmount"]


def test_buying_uses_the_banks_sell_price_and_adds_tax(client, lira, gold):
    response = request_quote(client, lira, gold, toAmount="2")

    assert get_amounts(response) == ("12022.80", "24.05", "2.00")
    assert (response.json()["price"], response.json()["total"]) == ("6011.400000", "12046.85")


def test_selling_uses_the_banks_buy_price_without_tax(client, lira, gold):
    response = request_quote(client, gold, lira, fromAmount="2")

    assert get_amounts(response) == ("2.00", "0.00", "11926.28")


def test_100_lira_is_charged_only_the_price_of_the_gram_fraction_it_buys(client, lira, gold):
    response = request_quote(client, lira, gold, fromAmount="100")

    assert get_amounts(response) == ("60.12", "0.12", "0.01")


def test_selling_for_a_lira_amount_pays_out_the_whole_gram_fraction(client, lira, gold):
    response = request_quote(client, gold, lira, toAmount="100")

    assert get_amounts(response) == ("0.02", "0.00", "119.26")


def test_buying_silver_has_no_tax(bank, trader, client, lira):
    silver = open_account(bank, trader.customer, Currency.XAG)

    assert request_quote(client, lira, silver, toAmount="10").json()["tax"] == "0.00"


def test_arbitrage_shows_the_cross_rate_and_has_no_tax(client, dollars, gold):
    quote = request_quote(client, dollars, gold, toAmount="1").json()

    assert (quote["pair"], quote["buy"], quote["sell"]) == ("XAU/USD", "145.440000", "150.290000")
    assert (quote["fromAmount"], quote["tax"]) == ("150.29", "0.00")


def test_use_all_reserves_the_tax(bank, client, lira, dollars):
    confirm_quote(client, request_quote(client, lira, dollars, useAll=True))

    assert (bank.get_balance(lira), bank.get_balance(dollars)) == ("0.05", "486.83")


def test_quote_above_the_balance_returns_the_shortfall(client, lira, dollars):
    assert request_quote(client, lira, dollars, toAmount="500").json()["shortfall"] == "541.00"


def test_amount_too_small_returns_the_minimum(client, lira, gold):
    response = request_quote(client, lira, gold, fromAmount="60.11")

    assert get_error(response) == (422, "trade_too_small")
    assert response.json()["values"] == {"minimum": "60.12", "currency": "TRY"}


def test_largest_amount_is_rejected_without_overflow(client, lira, gold):
    response = request_quote(client, lira, gold, toAmount="999999999999999.99")

    assert get_error(response) == (422, "trade_too_large")


@pytest.mark.parametrize(
    "amount",
    [
        {},
        {"fromAmount": "1", "toAmount": "1"},
        {"useAll": False},
        {"toAmount": 1},
        {"toAmount": "0"},
    ],
)
def test_request_needs_exactly_one_valid_amount(client, lira, gold, amount):
    assert get_error(request_quote(client, lira, gold, **amount)) == (422, "invalid_request")


def test_accounts_in_one_currency_are_rejected(client, lira):
    response = request_quote(client, lira, lira, fromAmount="1")

    assert get_error(response) == (422, "trade_same_currency")


def test_participation_account_cannot_receive_a_trade(bank, client, lira, gold):
    bank.update_record(Account, gold, type=AccountType.PARTICIPATION)

    assert get_error(request_quote(client, lira, gold, toAmount="1")) == (409, "account_not_usable")


def test_another_customers_account_cannot_receive_a_trade(bank, client, lira):
    other_gold = bank.create_individual().accounts[Currency.XAU]

    assert request_quote(client, lira, other_gold, toAmount="1").status_code == 404


def test_quote_for_a_viewer_returns_403(bank):
    company = bank.create_company()
    client = bank.sign_in(company.users[Role.VIEWER])

    response = request_quote(client, company.account, company.accounts[Currency.USD], toAmount="1")

    assert get_error(response) == (403, "forbidden")


def test_price_comes_from_the_core_service_and_not_the_stored_rate(bank, client, lira, dollars):
    pin_prices(bank.services.store, {"USD": ("50", "51")})

    assert request_quote(client, lira, dollars, toAmount="1").json()["fromAmount"] == "51.00"


def test_quote_during_a_feed_outage_returns_503(bank, client, lira, dollars):
    set_feed_outage(bank.services.store, True)

    response = request_quote(client, lira, dollars, toAmount="1")

    assert get_error(response) == (503, "rates_unavailable")


def test_quote_with_stale_rates_returns_503(bank, client, lira, dollars, monkeypatch):
    stale_rates = simulate_rates(bank.clock.time - timedelta(seconds=61))
    monkeypatch.setattr(bank.services.gateways.rates, "fetch_rates", lambda: stale_rates)

    response = request_quote(client, lira, dollars, toAmount="1")

    assert get_error(response) == (503, "rates_unavailable")


def test_quotes_are_rate_limited(bank, client, lira, dollars, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_quotes_per_minute", 1)
    request_quote(client, lira, dollars, toAmount="1")

    assert request_quote(client, lira, dollars, toAmount="1").status_code == 429


def test_worker_deletes_old_unused_quotes_and_keeps_trades(bank, client, lira, dollars):
    request_quote(client, lira, dollars, toAmount="1")
    trade = confirm_quote(client, request_quote(client, lira, dollars, toAmount="2")).json()
    bank.clock.advance_time(days=8)

    bank.run_worker()

    assert [record.id for record in bank.list_records(FxTrade)] == [trade["id"]]
