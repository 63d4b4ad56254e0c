import pytest

from kervan.cards.jobs import CLOSE_PERIODS
from kervan.cards.models import Card
from kervan.cards.statement_cycle import close_ended_periods
from tests.support import cards
from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import (
    authorize_purchase,
    get_card,
    list_statements,
    pay_card,
    run_worker_on,
    set_date,
)


def get_latest_detail(client, card):
    return client.get(f"/card-statements/{list_statements(client, card)[0]['id']}").json()


def test_statement_has_its_dates_and_amounts(sign_in, billed_card):
    [statement] = list_statements(sign_in(), billed_card)

    fields = ("cutOffDate", "dueDate", "totalDue", "minimumPayment", "status")
    expected = ["2027-03-01", "2027-03-12", "1000.00", "200.00", "unpaid"]
    assert [statement[name] for name in fields] == expected


def test_period_stays_open_on_its_cut_off_date(bank, sign_in, credit_card):
    run_worker_on(bank, "2027-03-01")

    assert list_statements(sign_in(), credit_card) == []


def test_parallel_workers_close_a_period_once(bank, sign_in, credit_card):
    set_date(bank, "2027-03-02")

    run_in_parallel(lambda _: bank.run_function(close_ended_periods, credit_card.id), range(4))

    assert len(list_statements(sign_in(), credit_card)) == 1


def test_missed_periods_close_in_order_after_downtime(bank, sign_in, credit_card):
    run_worker_on(bank, "2027-05-02")

    dates = [item["cutOffDate"] for item in list_statements(sign_in(), credit_card)]
    assert dates == ["2027-05-01", "2027-04-01", "2027-03-01"]


def test_due_date_on_a_sunday_moves_to_monday(bank, sign_in, credit_card):
    run_worker_on(bank, "2027-04-02")

    assert list_statements(sign_in(), credit_card)[0]["dueDate"] == "2027-04-12"


@pytest.mark.parametrize(("limit", "expected"), [("100000.00", "200.01"), ("100000.01", "400.01")])
def test_minimum_payment_rate_depends_on_the_limit(bank, holder, sign_in, limit, expected):
    card = cards.create_credit_card(bank, holder.customer, limit)
    authorize_purchase(bank, card, "1000.01")

    run_worker_on(bank, "2027-03-02")

    assert list_statements(sign_in(), card)[0]["minimumPayment"] == expected


def test_purchase_after_the_cut_off_is_on_the_next_statement(bank, sign_in, credit_card):
    set_date(bank, "2027-03-02")
    authorize_purchase(bank, credit_card, "50.00")

    bank.run_worker()

    assert list_statements(sign_in(), credit_card)[0]["totalDue"] == "0.00"


def test_purchase_that_commits_after_its_period_closed_is_on_the_next_statement(
    bank, sign_in, billed_card
):
    set_date(bank, "2027-03-01")
    authorize_purchase(bank, billed_card, "50.00")

    run_worker_on(bank, "2027-04-02")

    assert [item["charges"] for item in list_statements(sign_in(), billed_card)] == [
        "50.00",
        "1000.00",
    ]


def test_payment_before_a_late_closing_counts_towards_the_statement(
    bank, holder, sign_in, credit_card
):
    authorize_purchase(bank, credit_card, "1000.00")
    set_date(bank, "2027-03-05")
    pay_card(sign_in(), credit_card, holder.account, "200.00")

    run_worker_on(bank, "2027-03-20")

    assert list_statements(sign_in(), credit_card)[0]["status"] == "minimum_paid"


def test_carried_debt_accrues_no_charge(bank, holder, sign_in, billed_card):
    pay_card(sign_in(), billed_card, holder.account, "200.00")

    run_worker_on(bank, "2027-04-02")

    latest, previous = list_statements(sign_in(), billed_card)
    assert (latest["totalDue"], previous["status"]) == ("800.00", "carried_over")


def test_detail_has_the_holder_and_the_next_dates(bank, holder, sign_in, credit_card):
    cards.set_address(bank, holder.customer)
    run_worker_on(bank, "2027-03-02")

    detail = get_latest_detail(sign_in(), credit_card)

    fields = ("holderName", "address", "limit", "nextCutOffDate", "nextDueDate")
    expected = [holder.customer.name, cards.ADDRESS, "5000.00", "2027-04-01", "2027-04-12"]
    assert [detail[name] for name in fields] == expected


def test_foreign_purchase_shows_both_amounts(bank, sign_in, credit_card):
    authorize_purchase(bank, credit_card, "550.00", originalAmount="10.5", originalCurrency="EUR")
    run_worker_on(bank, "2027-03-02")

    [line] = get_latest_detail(sign_in(), credit_card)["lines"]

    amounts = (line["amount"], line["originalAmount"], line["originalCurrency"])
    assert amounts == ("550.00", "10.500", "EUR")


def test_february_does_not_put_two_installments_on_one_statement(bank, holder, sign_in):
    set_date(bank, "2027-01-31")
    card = cards.create_credit_card(bank, holder.customer)
    authorize_purchase(bank, card, "300.00", installmentCount=3)

    run_worker_on(bank, "2027-04-29")

    assert [item["charges"] for item in list_statements(sign_in(), card)] == ["100.00"] * 3


def test_chosen_cut_off_day_moves_the_open_period(client, credit_card):
    client.put(f"/cards/{credit_card.id}/cut-off-day", {"cutOffDay": 15})

    assert get_card(client, credit_card)["billing"]["nextCutOffDate"] == "2027-02-15"


def test_new_cut_off_date_is_after_the_latest_due_date(sign_in, billed_card):
    sign_in().put(f"/cards/{billed_card.id}/cut-off-day", {"cutOffDay": 5})

    assert get_card(sign_in(), billed_card)["billing"]["nextCutOffDate"] == "2027-04-05"


def test_changing_the_day_cannot_postpone_a_statement(bank, sign_in, credit_card):
    set_date(bank, "2027-02-28")

    sign_in().put(f"/cards/{credit_card.id}/cut-off-day", {"cutOffDay": 27})

    assert get_card(sign_in(), credit_card)["billing"]["nextCutOffDate"] == "2027-03-01"


def test_debit_card_has_no_cut_off_day(holder, client):
    response = client.put(f"/cards/{holder.debit_card.id}/cut-off-day", {"cutOffDay": 5})

    assert get_error(response) == (409, "card_feature_unavailable")


@pytest.fixture
def upgraded_card(bank, credit_card):
    """A card with a 150-day-old debt of 2,000.00 that had no statement period, as at an upgrade."""
    authorize_purchase(bank, credit_card, "2000.00")
    bank.update_record(Card, credit_card, period_start_date=None, next_cut_off_date=None)
    set_date(bank, "2027-07-05")
    CLOSE_PERIODS.run_to_completion(bank.services)
    return credit_card


def test_card_with_old_debt_is_not_overdue_after_the_upgrade(bank, upgraded_card):
    assert cards.get_decline_reason(bank, upgraded_card) is None


def test_first_statement_after_the_upgrade_carries_the_old_debt(bank, sign_in, upgraded_card):
    run_worker_on(bank, "2027-08-02")

    [statement] = list_statements(sign_in(), upgraded_card)
    assert (statement["cutOffDate"], statement["openingDebt"]) == ("2027-08-01", "2000.00")
