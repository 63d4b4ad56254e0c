import pytest

from kervan.common.audit import AuditEvent
from kervan.ledger.models import Account
from kervan.scheduled_transfers.models import ScheduledTransfer
from tests.support.staff import get_page_text
from tests.support.transfers import (
    create_schedule,
    list_core_payments,
    list_notification_titles,
    set_local_time,
)


@pytest.fixture
def customer(bank):
    set_local_time(bank, "2027-02-01T18:00")
    return bank.create_individual("1000.00")


@pytest.fixture
def eft(bank, customer):
    return bank.sign_in(customer.user).send_transfer(customer.account, "100.00", type="eft").json()


def block_user(staff, user):
    staff.post(f"/staff/users/{user.id}/access", intent="block", reason="Fraud report")


def stop_payment(staff, user, payment):
    path = f"/staff/users/{user.id}/waiting-payments/{payment['id']}/stop"
    return staff.post(path, reason="Not the customer's")


def test_page_of_a_blocked_user_lists_the_queued_eft(customer, eft, staff):
    block_user(staff, customer.user)

    page_text = get_page_text(staff.get(f"/staff/users/{customer.user.id}"))

    assert "Queued EFT Recipient Mehmet Işık Amount 100.00 TRY" in page_text


def test_stopped_eft_is_never_paid(bank, customer, eft, staff):
    block_user(staff, customer.user)

    stop_payment(staff, customer.user, eft)
    set_local_time(bank, "2027-02-02T10:00")
    bank.run_worker()

    [account] = bank.list_records(Account, Account.id == customer.account.id)
    assert (list_core_payments(bank), account.balance, account.blocked) == ([], 1000, 0)


def test_stopped_schedule_is_cancelled(bank, customer, staff):
    schedule = create_schedule(bank.sign_in(customer.user), customer.account)
    block_user(staff, customer.user)

    stop_payment(staff, customer.user, schedule)

    assert [item.status for item in bank.list_records(ScheduledTransfer)] == ["cancelled"]


def test_stop_is_audited_with_its_reason(bank, customer, eft, staff):
    block_user(staff, customer.user)

    stop_payment(staff, customer.user, eft)

    [event] = bank.list_records(AuditEvent, AuditEvent.action == "waiting_payment.stopped")
    assert (event.actor_id, event.details["staff_reason"]) == (staff.user.id, "Not the customer's")


def test_stop_notifies_the_customer(bank, customer, eft, staff):
    block_user(staff, customer.user)

    stop_payment(staff, customer.user, eft)

    assert "A waiting payment was stopped" in list_notification_titles(bank, customer.user)


def test_second_stop_is_rejected(customer, eft, staff):
    block_user(staff, customer.user)
    stop_payment(staff, customer.user, eft)

    assert stop_payment(staff, customer.user, eft).status_code == 409


def test_payment_of_a_user_with_open_access_is_rejected(customer, eft, staff):
    assert stop_payment(staff, customer.user, eft).status_code == 409


def test_another_users_payment_is_rejected(bank, eft, staff):
    other_user = bank.create_individual().user
    block_user(staff, other_user)

    assert stop_payment(staff, other_user, eft).status_code == 409
