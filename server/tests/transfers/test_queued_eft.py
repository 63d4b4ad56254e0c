import pytest

from kervan.transfers.jobs import QUEUED_TRANSFER_JOB
from kervan.transfers.models import Transfer
from tests.support.bank import get_error, run_in_parallel
from tests.support.transfers import list_core_payments, list_notification_titles, set_local_time


@pytest.fixture
def queued(bank, sender):
    set_local_time(bank, "2027-03-08T14:00")
    return bank.sign_in(sender.user).send_transfer(sender.account, "200.00", type="eft").json()


def get_balance_and_blocked(bank, account):
    current = bank.get_account(account)
    return str(current.balance), str(current.blocked)


def cancel_transfer(bank, user, transfer):
    return bank.sign_in(user).post(f"/transfers/{transfer['id']}/cancel")


def test_eft_on_the_eve_of_a_holiday_is_queued_for_12_march(queued):
    assert (queued["status"], queued["executionDate"]) == ("queued", "2027-03-12")


def test_queued_eft_holds_the_amount_and_the_fee(bank, sender, queued):
    assert get_balance_and_blocked(bank, sender.account) == ("500.00", "208.37")


def test_queued_eft_is_not_sent_before_eft_hours(bank, queued):
    set_local_time(bank, "2027-03-12T08:29")

    bank.run_worker()

    assert list_core_payments(bank) == []


def test_parallel_workers_send_a_queued_eft_once(bank, sender, queued):
    set_local_time(bank, "2027-03-12T08:30")

    run_in_parallel(lambda _: QUEUED_TRANSFER_JOB.run_to_completion(bank.services), range(4))
    bank.run_worker()

    assert get_balance_and_blocked(bank, sender.account) == ("291.63", "0.00")
    assert [payment["reference"] for payment in list_core_payments(bank)] == [queued["reference"]]


def test_sending_a_queued_eft_notifies_the_customer(bank, sender, queued):
    set_local_time(bank, "2027-03-12T08:30")

    bank.run_worker()

    assert "Your queued EFT was sent" in list_notification_titles(bank, sender.user)


def test_cancelling_releases_the_hold(bank, sender, queued):
    response = cancel_transfer(bank, sender.user, queued)

    assert response.json()["status"] == "cancelled"
    assert get_balance_and_blocked(bank, sender.account) == ("500.00", "0.00")


def test_cancelling_twice_succeeds(bank, sender, queued):
    cancel_transfer(bank, sender.user, queued)

    assert cancel_transfer(bank, sender.user, queued).json()["status"] == "cancelled"


def test_sent_eft_cannot_be_cancelled(bank, sender, queued):
    set_local_time(bank, "2027-03-12T08:30")
    bank.run_worker()

    response = cancel_transfer(bank, sender.user, queued)

    assert get_error(response) == (409, "transfer_not_cancellable")


def test_another_customer_cannot_cancel_a_queued_eft(bank, queued):
    response = cancel_transfer(bank, bank.create_individual().user, queued)

    assert get_error(response) == (404, "not_found")


def test_cancelling_while_the_worker_sends_has_one_outcome(bank, sender, queued):
    set_local_time(bank, "2027-03-12T08:30")
    actions = [
        lambda: cancel_transfer(bank, sender.user, queued),
        lambda: QUEUED_TRANSFER_JOB.run_to_completion(bank.services),
    ]

    run_in_parallel(lambda action: action(), actions)

    outcome = (
        bank.list_records(Transfer)[0].status,
        *get_balance_and_blocked(bank, sender.account),
    )
    assert outcome in [("cancelled", "500.00", "0.00"), ("sent", "291.63", "0.00")]
