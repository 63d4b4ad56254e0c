from itertools import permutations

import pytest

from dev.qr_codes import encode_merchant_code
from tests.support import cards, qr
from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import (
    authorize_purchase,
    get_card,
    get_decline_reason,
    list_transactions,
    send_capture,
    send_reversal,
)


def hold_amount(bank, card, amount="400.00"):
    return authorize_purchase(bank, card, amount, reference="H1", isPreAuthorization=True)


def get_funds(bank, account):
    account = bank.get_account(account)
    return str(account.balance), str(account.blocked)


def test_pre_authorization_holds_the_amount(bank, holder):
    hold_amount(bank, holder.debit_card)

    assert get_funds(bank, holder.account) == ("1000.00", "400.00")


def test_pre_authorization_is_listed_as_pending(bank, client, credit_card):
    hold_amount(bank, credit_card)

    assert [item["kind"] for item in list_transactions(client, credit_card)] == ["pending"]


@pytest.mark.parametrize(("amount", "expected"), [("250.00", "750.00"), ("650.00", "350.00")])
def test_capture_posts_its_own_amount(bank, holder, amount, expected):
    hold_amount(bank, holder.debit_card)

    send_capture(bank, holder.debit_card, amount, "H1")

    assert get_funds(bank, holder.account) == (expected, "0.00")


def test_parallel_captures_post_once(bank, holder):
    hold_amount(bank, holder.debit_card)

    run_in_parallel(lambda _: send_capture(bank, holder.debit_card, "250.00", "H1"), range(5))

    assert get_funds(bank, holder.account) == ("750.00", "0.00")


def test_second_capture_with_another_amount_is_a_conflict(bank, holder):
    send_capture(bank, holder.debit_card, "250.00", "H1")

    assert get_error(send_capture(bank, holder.debit_card, "251.00", "H1")) == (409, "conflict")


def test_uncaptured_hold_expires(bank, holder):
    hold_amount(bank, holder.debit_card)

    cards.run_worker_on(bank, "2027-03-03")

    assert get_funds(bank, holder.account) == ("1000.00", "0.00")


def test_capture_after_the_hold_expired_is_posted(bank, holder):
    hold_amount(bank, holder.debit_card)
    cards.run_worker_on(bank, "2027-03-03")

    send_capture(bank, holder.debit_card, "400.00", "H1")

    assert get_funds(bank, holder.account) == ("600.00", "0.00")


def test_capture_above_the_balance_is_collected_when_money_arrives(bank, holder):
    send_capture(bank, holder.debit_card, "1200.00", "H1")

    bank.deposit_cash(holder.account, "500.00")
    bank.run_worker()

    assert bank.get_balance(holder.account) == "300.00"


def test_refund_of_an_uncollected_capture_returns_only_the_collected_amount(bank, holder):
    send_capture(bank, holder.debit_card, "1200.00", "H1")

    cards.send_refund(bank, "H1", "1200.00")

    assert bank.get_balance(holder.account) == "1000.00"


def test_capture_above_the_limit_does_not_raise_it(bank, holder, client, credit_card):
    send_capture(bank, credit_card, "5200.00", "H1")

    cards.pay_card(client, credit_card, holder.account, "300.00")

    card = get_card(client, credit_card)
    assert (card["limit"], card["debt"], card["available"]) == ("5000.00", "4900.00", "100.00")


MESSAGES = {
    "purchase": lambda bank, card: authorize_purchase(bank, card, "400.00", reference="H1"),
    "hold": hold_amount,
    "capture": lambda bank, card: send_capture(bank, card, "450.00", "H1"),
    "reversal": lambda bank, card: send_reversal(bank, card, "H1"),
    "refund": lambda bank, card: cards.send_refund(
        bank, "H1", "50.00", "R1", cardToken=card.card_token
    ),
}
BALANCES = {
    ("purchase", "reversal"): "1000.00",
    ("purchase", "refund"): "650.00",
    ("hold", "reversal"): "1000.00",
    ("hold", "capture", "reversal", "refund"): "600.00",
}


@pytest.mark.parametrize(
    ("names", "expected"),
    [(order, balance) for names, balance in BALANCES.items() for order in permutations(names)],
    ids=str,
)
def test_repeated_messages_in_any_order_give_one_result(bank, holder, names, expected):
    for name in names * 2:
        MESSAGES[name](bank, holder.debit_card).raise_for_status()

    assert get_funds(bank, holder.account) == (expected, "0.00")


def test_debit_card_withdraws_cash(bank, holder, client):
    authorize_purchase(bank, holder.debit_card, "200.00", channel="atm")

    [record] = list_transactions(client, holder.debit_card)
    assert (record["kind"], bank.get_balance(holder.account)) == ("cash_withdrawal", "800.00")


def test_cash_withdrawal_with_a_credit_card_is_declined(bank, credit_card):
    assert get_decline_reason(bank, credit_card, channel="atm") == "channel_unavailable"


@pytest.fixture
def card_at_cash_limit(bank):
    card = bank.create_individual("900000.00").debit_card
    limit = f"{bank.services.settings.daily_cash_limit:.2f}"
    authorize_purchase(bank, card, limit, channel="atm", reference="W1")
    return card


def test_cash_above_the_daily_limit_is_declined(bank, card_at_cash_limit):
    assert get_decline_reason(bank, card_at_cash_limit, channel="atm") == "cash_limit_exceeded"


def test_reversed_withdrawal_frees_the_cash_limit(bank, card_at_cash_limit):
    send_reversal(bank, card_at_cash_limit, "W1")

    assert get_decline_reason(bank, card_at_cash_limit, channel="atm") is None


@pytest.mark.parametrize("code", ["7995", "5921", "5813"])
def test_betting_and_liquor_are_declined(bank, credit_card, code):
    reason = get_decline_reason(bank, credit_card, merchantCategoryCode=code)

    assert reason == "merchant_not_permitted"


def test_liquor_store_cannot_be_paid_by_qr(client):
    response = qr.scan_code(client, encode_merchant_code("Tekel Bayii", "5921", None))

    assert get_error(response) == (422, "merchant_not_permitted")


def test_foreign_amount_needs_its_currency(bank, credit_card):
    assert authorize_purchase(bank, credit_card, "5.00", originalAmount="1.00").status_code == 422


def test_category_lists_only_the_purchases_that_it_counts(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "10.00", reference="P1")
    authorize_purchase(bank, credit_card, "20.00")
    authorize_purchase(bank, credit_card, "9000.00")
    cards.send_refund(bank, "P1", "4.00")

    items = list_transactions(client, credit_card, month="2027-02-01", category="groceries")

    assert [item["amount"] for item in items] == ["20.00", "10.00"]
