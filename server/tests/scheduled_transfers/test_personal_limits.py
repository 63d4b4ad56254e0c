import pytest

from kervan.scheduled_transfers.models import ScheduledRun, ScheduledTransfer
from tests.support.identity import reset_password
from tests.support.transfers import create_schedule, set_local_time


@pytest.fixture
def owner(bank):
    return bank.create_individual("700000.00")


def get_first_run_error(bank):
    set_local_time(bank, "2027-02-03T09:00")
    bank.run_worker()
    return bank.list_records(ScheduledRun)[0].error_code


def create_schedule_above_default_limit(bank, owner, client, *, is_exempt):
    create_schedule(client, owner.account)
    (schedule,) = bank.list_records(ScheduledTransfer)
    bank.update_record(
        ScheduledTransfer, schedule, amount=600_000, is_exempt_from_default_limit=is_exempt
    )


@pytest.mark.parametrize(
    ("is_exempt", "expected"), [(True, None), (False, "daily_transfer_limit_exceeded")]
)
def test_only_an_exempt_schedule_exceeds_the_default(bank, owner, client, is_exempt, expected):
    create_schedule_above_default_limit(bank, owner, client, is_exempt=is_exempt)

    assert get_first_run_error(bank) == expected


def test_exempt_schedule_obeys_a_limit_that_the_customer_set(bank, owner, client):
    create_schedule_above_default_limit(bank, owner, client, is_exempt=True)
    client.put("/transfer-limit", {"limit": "1000.00"})

    assert get_first_run_error(bank) == "daily_transfer_limit_exceeded"


def test_schedule_from_before_a_security_period_runs(bank, owner, client):
    create_schedule(client, owner.account, amount="20000.00")
    set_local_time(bank, "2027-02-02T20:00")
    reset_password(bank, owner.user)

    assert get_first_run_error(bank) is None


def test_schedule_from_within_a_security_period_is_limited(bank, owner):
    set_local_time(bank, "2027-02-02T20:00")
    reset_password(bank, owner.user)
    create_schedule(bank.sign_in(owner.user), owner.account, amount="20000.00")

    assert get_first_run_error(bank) == "security_period_limit_exceeded"
