"""A statement that the worker closes late still gives its holder time to pay."""

import pytest

from tests.support.cards import (
    authorize_purchase,
    get_decline_reason,
    list_notice_titles,
    list_statements,
    run_worker_on,
)


@pytest.fixture
def unbilled_card(bank, credit_card):
    """A card whose cut-off is on 1 March and whose regular due date is 12 March."""
    authorize_purchase(bank, credit_card, "1000.00")
    return credit_card


@pytest.mark.parametrize(
    ("closing_date", "expected"),
    [("2027-03-09", "2027-03-12"), ("2027-03-10", "2027-03-22"), ("2027-03-20", "2027-03-30")],
)
def test_due_date_is_postponed_below_three_days_of_notice(
    bank, sign_in, unbilled_card, closing_date, expected
):
    run_worker_on(bank, closing_date)

    assert list_statements(sign_in(), unbilled_card)[0]["dueDate"] == expected


def test_months_of_downtime_do_not_decline_purchases(bank, unbilled_card):
    run_worker_on(bank, "2027-06-20")

    assert get_decline_reason(bank, unbilled_card) is None


def test_late_statement_gets_no_overdue_notice(bank, holder, unbilled_card):
    run_worker_on(bank, "2027-06-20")
    bank.run_worker()

    titles = sorted(list_notice_titles(bank, holder.user))
    assert titles == ["Card purchase", "Your card statement is ready"]


def test_postponed_minimum_becomes_overdue(bank, unbilled_card):
    run_worker_on(bank, "2027-03-10")

    run_worker_on(bank, "2027-03-25")

    assert get_decline_reason(bank, unbilled_card) == "payment_overdue"


def test_downtime_keeps_earlier_arrears_and_adds_no_missed_minimum(bank, billed_card):
    run_worker_on(bank, "2027-06-20")

    assert get_decline_reason(bank, billed_card) == "payment_overdue"
