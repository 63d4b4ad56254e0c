from datetime import date

import pytest

from kervan.auth.actor import load_actor
from kervan.auth.models import User
from kervan.bulk_payments.account_closing import require_no_open_bulk_payment
from kervan.bulk_payments.models import BulkPayment
from kervan.bulk_payments.upcoming import list_upcoming_payments
from kervan.common.errors import ApiError
from tests.support import corporate
from tests.support.bank import get_error
from tests.support.bulk_payments import build_payroll, submit_dated_payroll, upload_file

TOMORROW = "2027-02-02"


def schedule_payroll(clients, amount="100.00"):
    return submit_dated_payroll(clients.maker, clients.account, build_payroll(3, amount), TOMORROW)


def run_worker_after(bank, **duration):
    """Advances the clock, runs the worker and returns the status of each file."""
    bank.clock.advance_time(**duration)
    bank.run_worker()
    return [item.status for item in bank.list_records(BulkPayment)]


@pytest.fixture
def underfunded_clients(bank):
    clients = corporate.sign_in_company(bank, balance="300.00")
    schedule_payroll(clients)
    return clients


def test_dated_file_takes_no_funds_before_its_date(bank, clients):
    schedule_payroll(clients)

    assert run_worker_after(bank, hours=1) == ["scheduled"]
    account = bank.get_account(clients.account)
    assert (account.balance, account.blocked) == (100000, 0)


def test_dated_file_is_paid_on_its_date(bank, clients):
    schedule_payroll(clients)

    assert (run_worker_after(bank, days=1), bank.get_balance(clients.account)) == (
        ["completed"],
        "99674.89",
    )


@pytest.mark.parametrize("payment_date", ["2027-01-31", "2027-04-03"])
def test_date_outside_the_next_60_days_is_refused(clients, payment_date):
    draft = upload_file(clients.maker, clients.account, build_payroll(1)).json()
    options = {"isPayroll": True, "paymentDate": payment_date}

    response = clients.maker.put(f"/bulk-payments/{draft['id']}/options", options)

    assert get_error(response) == (422, "bulk_payment_date_invalid")


def test_underfunded_file_notifies_once_and_starts_when_funded(bank, underfunded_clients):
    assert run_worker_after(bank, days=1) == run_worker_after(bank, hours=1) == ["scheduled"]
    assert len(bank.list_notifications(underfunded_clients.maker.user)) == 1

    bank.deposit_cash(underfunded_clients.account, "25.11")

    assert run_worker_after(bank, days=1) == ["completed"]


def test_underfunded_file_fails_after_three_days(bank, underfunded_clients):
    run_worker_after(bank, days=1)

    assert (run_worker_after(bank, days=4), bank.get_balance(underfunded_clients.account)) == (
        ["failed"],
        "300.00",
    )


def test_file_is_not_paid_after_a_month_of_downtime(bank, clients):
    schedule_payroll(clients)

    assert run_worker_after(bank, days=30) == ["failed"]


def test_files_for_one_date_share_that_days_limit(bank, clients):
    clients.update_permission(clients.maker, daily_limit=500)
    schedule_payroll(clients)
    bank.clock.advance_time(minutes=2)
    schedule_payroll(clients)

    assert sorted(run_worker_after(bank, days=1)) == ["completed", "pending_approval"]


def test_dated_file_is_approved_before_its_funds_arrive(bank, clients):
    request = clients.find_request(schedule_payroll(clients, "50000.00")["id"])
    approval = clients.approver.get(f"/approvals/{request.id}").json()

    corporate.send_decision(clients.approver, request)

    assert (approval["hasSufficientFunds"], run_worker_after(bank, hours=1)) == (
        True,
        ["scheduled"],
    )


def test_approver_cancels_a_scheduled_file(bank, clients):
    clients.approver.post(f"/bulk-payments/{schedule_payroll(clients)['id']}/cancel")

    assert run_worker_after(bank, days=1) == ["cancelled"]


@pytest.mark.parametrize(("is_taken_over", "expected"), [(False, "cancelled"), (True, "completed")])
def test_removed_makers_file_stops_unless_taken_over(bank, clients, is_taken_over, expected):
    payroll = schedule_payroll(clients)
    bank.update_record(User, clients.admin.user, can_view_salaries=True)
    take_over_ids = [payroll["id"]] if is_taken_over else []

    corporate.change_user(
        clients.admin, clients.maker.user.id, isActive=False, takeOverIds=take_over_ids
    )

    assert run_worker_after(bank, days=1) == [expected]


def test_scheduled_file_keeps_its_account_open(bank, clients):
    schedule_payroll(clients)

    with pytest.raises(ApiError, match="unpaid bulk payment"):
        bank.run_function(require_no_open_bulk_payment, clients.account)


def test_scheduled_file_is_upcoming_with_its_fees(bank, clients):
    schedule_payroll(clients)
    viewer = bank.run_function(load_actor, clients.viewer.user.id)

    [item] = bank.run_function(list_upcoming_payments, viewer, date(2027, 2, 2))

    assert (str(item.due_date), str(item.amount)) == (TOMORROW, "325.11")
