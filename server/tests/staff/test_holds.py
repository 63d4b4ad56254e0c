import pytest

from kervan.ledger.holds import place_hold
from kervan.ledger.models import Hold, SubjectType
from tests.support.bank import get_error, run_in_parallel
from tests.support.staff import get_page_text


@pytest.fixture
def account(individual):
    return individual.account


def submit_hold(staff, account, amount="900"):
    path = f"/staff/accounts/{account.id}/holds"
    return staff.post(path, form_id="form-1", amount=amount, reason="Court order")


def submit_release(bank, staff, account):
    [hold] = bank.list_records(Hold)
    return staff.post(f"/staff/accounts/{account.id}/holds/{hold.id}/release", reason="Lifted")


def test_held_money_cannot_be_sent(bank, staff, individual, account):
    staff.follow_redirect(submit_hold(staff, account))

    response = bank.sign_in(individual.user).create_draft(account, "200.00")

    assert get_error(response)[1] == "insufficient_funds"


def test_hold_cannot_exceed_the_available_balance(staff, account):
    assert "cannot exceed" in get_page_text(submit_hold(staff, account, "1.000,01"))


def test_double_submission_places_one_hold(bank, staff, account):
    run_in_parallel(lambda _: submit_hold(staff, account, "100"), range(2))

    assert bank.get_account(account).blocked == 100


def test_release_frees_the_money_once(bank, staff, account):
    submit_hold(staff, account)

    statuses = [submit_release(bank, staff, account).status_code for _ in range(2)]

    assert (statuses, bank.get_account(account).blocked) == ([303, 409], 0)


def test_customer_is_notified_of_the_hold_and_its_release(bank, staff, individual, account):
    submit_hold(staff, account)
    submit_release(bank, staff, account)

    assert len(bank.list_notifications(individual.user)) == 2


def test_staff_cannot_release_the_hold_of_a_transfer(bank, staff, account):
    bank.run_function(place_hold, SubjectType.TRANSFER, "transfer", account.id, 100, "Mehmet")

    assert submit_release(bank, staff, account).status_code == 409
