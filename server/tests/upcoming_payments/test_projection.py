from datetime import date

import pytest

from kervan.auth.models import Role
from kervan.cards.models import Card
from tests.support.accounts import add_account
from tests.support.cards import authorize_purchase, create_credit_card, run_worker_on
from tests.support.financing import create_loan


def get_upcoming(bank, user):
    return bank.sign_in(user).get("/upcoming-payments").json()


def list_fields(bank, owner, name):
    return [item[name] for item in get_upcoming(bank, owner.user)["items"]]


@pytest.fixture
def billed_card(bank, owner):
    """A credit card with 1,200.00 due on 12 March. The clock is set to 2 March."""
    card = create_credit_card(bank, owner.customer)
    bank.update_record(Card, card, cut_off_day=1, next_cut_off_date=date(2027, 3, 1))
    authorize_purchase(bank, card, "1200.00")
    run_worker_on(bank, "2027-03-02")
    return card


def turn_on_automatic_payment(bank, owner, card):
    body = {"mode": "full", "accountId": owner.account.id}
    bank.sign_in(owner.user).put(f"/cards/{card.id}/automatic-payment", body).raise_for_status()


def test_items_of_45_days_are_in_date_order(bank, owner, schedule_transfer):
    for day in ("2027-03-19", "2027-03-18", "2027-02-03"):
        schedule_transfer("10.00", day)

    assert list_fields(bank, owner, "dueDate") == ["2027-02-03", "2027-03-18"]


def test_item_with_insufficient_funds_does_not_reduce_the_balance_for_later_items(
    bank, owner, schedule_transfer
):
    schedule_transfer("600.00", "2027-02-03")
    schedule_transfer("500.00", "2027-02-04")
    schedule_transfer("400.00", "2027-02-05")

    assert list_fields(bank, owner, "shortfall") == [None, "100.00", None]


def test_first_shortfall_includes_every_item_of_its_day(bank, owner, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-03")
    schedule_transfer("200.00", "2027-02-03")

    [account] = get_upcoming(bank, owner.user)["accounts"]

    assert account["firstShortfall"] == {"date": "2027-02-03", "amount": "700.00"}


def test_balance_is_projected_for_each_day(bank, owner, schedule_transfer):
    schedule_transfer("300.00", "2027-02-02")

    [account] = get_upcoming(bank, owner.user)["accounts"]

    assert [point["balance"] for point in account["balances"]] == ["1000.00"] + ["700.00"] * 45


def test_held_funds_are_excluded_from_the_projection(bank, owner, schedule_transfer):
    schedule_transfer("1000.00", "2027-02-03")
    authorize_purchase(bank, owner.debit_card, "1.00")

    assert list_fields(bank, owner, "shortfall") == ["1.00"]


def test_item_without_an_account_uses_the_first_try_account(bank, owner, billed_card):
    bank.deposit_cash(add_account(bank, owner), "5000.00")

    [item] = get_upcoming(bank, owner.user)["items"]

    assert (item["accountId"], item["shortfall"]) == (owner.account.id, "200.00")


def test_card_is_paid_before_an_older_schedule_of_its_day(
    bank, owner, billed_card, schedule_transfer
):
    bank.deposit_cash(owner.account, "500.00")
    schedule_transfer("400.00", "2027-03-12")
    turn_on_automatic_payment(bank, owner, billed_card)

    shortfalls = list_fields(bank, owner, "shortfall")
    run_worker_on(bank, "2027-03-12")

    assert (shortfalls, bank.get_balance(owner.account)) == ([None, "100.00"], "300.00")


def test_worker_skips_a_card_payment_with_insufficient_funds(
    bank, owner, billed_card, schedule_transfer
):
    schedule_transfer("400.00", "2027-03-12")
    turn_on_automatic_payment(bank, owner, billed_card)

    shortfalls = list_fields(bank, owner, "shortfall")
    run_worker_on(bank, "2027-03-12")

    assert (shortfalls, bank.get_balance(owner.account)) == (["200.00", None], "600.00")


def test_viewer_sees_the_company_installments(bank):
    company = bank.create_company()
    create_loan(bank, company)

    items = get_upcoming(bank, company.users[Role.VIEWER])["items"]

    assert [item["kind"] for item in items] == ["financing_installment"]


def test_another_customer_sees_nothing(bank, schedule_transfer):
    schedule_transfer("10.00", "2027-02-03")

    assert list_fields(bank, bank.create_individual(), "kind") == []
