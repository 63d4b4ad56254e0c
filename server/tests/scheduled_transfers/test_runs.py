from datetime import date

import pytest

from kervan.auth.models import Role, User
from kervan.common.references import derive_reference
from kervan.payment_controls.automatic_payments import create_collection_job
from kervan.scheduled_transfers import runs
from kervan.scheduled_transfers.models import ScheduledRun, ScheduledTransfer
from kervan.transfers.models import Transfer
from kervan.worker import AUTOMATIC_PAYMENTS
from tests.support.bank import run_in_parallel
from tests.support.transfers import (
    create_schedule,
    create_schedule_draft,
    list_notification_titles,
    mark_account_closed,
    set_local_time,
    update_permission,
)

FIRST_RUN_TIME = "2027-02-03T09:00"


@pytest.fixture
def company(bank):
    return bank.create_company(maker_limit="10000.00")


@pytest.fixture
def maker(bank, company):
    return bank.sign_in(company.users[Role.MAKER])


run_scheduled_transfers = create_collection_job(AUTOMATIC_PAYMENTS).run_to_completion


def run_job_at(bank, local_time):
    set_local_time(bank, local_time)
    run_scheduled_transfers(bank.services)


def list_outcomes(bank):
    records = sorted(bank.list_records(ScheduledRun), key=lambda run: run.due_date)
    return [(run.due_date.isoformat(), run.error_code or run.status) for run in records]


def test_schedule_does_not_run_before_its_due_time(bank, owner, client):
    create_schedule(client, owner.account)

    run_job_at(bank, "2027-02-03T08:59")

    assert list_outcomes(bank) == []


def test_draft_never_runs(bank, owner, client):
    create_schedule_draft(client, owner.account)

    run_job_at(bank, FIRST_RUN_TIME)

    assert list_outcomes(bank) == []


def test_worker_pays_and_completes_a_one_off_schedule(bank, owner, client):
    create_schedule(client, owner.account)
    set_local_time(bank, FIRST_RUN_TIME)

    bank.run_worker()

    assert bank.get_balance(owner.account) == "891.63"
    assert bank.list_records(ScheduledTransfer)[0].status == "completed"


def test_parallel_workers_pay_once(bank, owner, client):
    create_schedule(client, owner.account, frequency="weekly")
    set_local_time(bank, FIRST_RUN_TIME)

    run_in_parallel(lambda _: run_scheduled_transfers(bank.services), range(6))

    assert bank.get_balance(owner.account) == "891.63"


def test_only_the_recent_run_is_paid_after_downtime(bank, owner, client):
    create_schedule(client, owner.account, frequency="monthly", startDate="2027-03-31")

    run_job_at(bank, "2027-06-01T12:00")
    run_job_at(bank, "2027-06-01T12:01")

    overdue = [("2027-03-31", "run_overdue"), ("2027-04-30", "run_overdue")]
    assert list_outcomes(bank) == [*overdue, ("2027-05-31", "submitted")]


@pytest.mark.parametrize(
    ("time", "outcome"), [("2027-02-06T23:59", "submitted"), ("2027-02-07T00:00", "run_overdue")]
)
def test_run_is_paid_up_to_three_days_late(bank, owner, client, time, outcome):
    create_schedule(client, owner.account)

    run_job_at(bank, time)

    assert list_outcomes(bank) == [("2027-02-03", outcome)]


def test_overdue_runs_share_one_notice(bank, owner, client):
    create_schedule(client, owner.account, frequency="weekly")

    run_job_at(bank, "2027-03-01T12:00")

    assert list_notification_titles(bank, owner.user) == ["A scheduled transfer was skipped"]


def test_reference_is_derived_from_the_schedule_and_its_due_date(bank, owner, client):
    schedule = create_schedule(client, owner.account)

    run_job_at(bank, "2027-02-05T09:00")

    [transfer] = bank.list_records(Transfer)
    assert transfer.reference == derive_reference(date(2027, 2, 3), schedule["id"])


def test_crash_after_the_debit_pays_once_on_the_retry(bank, owner, client, monkeypatch):
    def raise_crash(*_, **__):
        raise RuntimeError("simulated worker crash")

    create_schedule(client, owner.account)
    with monkeypatch.context() as patch:
        patch.setattr(runs, "record_run", raise_crash)
        run_job_at(bank, FIRST_RUN_TIME)

    run_job_at(bank, "2027-02-03T12:00")

    assert bank.get_balance(owner.account) == "891.63"


def test_runs_stop_after_the_end_date(bank, owner, client):
    create_schedule(client, owner.account, frequency="weekly", endDate="2027-02-10")

    run_job_at(bank, "2027-03-01T12:00")

    assert [day for day, _ in list_outcomes(bank)] == ["2027-02-03", "2027-02-10"]


def test_skipped_run_pays_nothing(bank, owner, client):
    schedule = create_schedule(client, owner.account, frequency="weekly")
    client.post(f"/scheduled-transfers/{schedule['id']}/skip", {"dueDate": "2027-02-03"})

    run_job_at(bank, FIRST_RUN_TIME)

    assert bank.get_balance(owner.account) == "1000.00"


def test_cancelled_schedule_pays_nothing(bank, owner, client):
    schedule = create_schedule(client, owner.account, frequency="weekly")
    client.post(f"/scheduled-transfers/{schedule['id']}/cancel")

    run_job_at(bank, FIRST_RUN_TIME)

    assert bank.get_balance(owner.account) == "1000.00"


def test_failed_run_notifies(bank, owner, client):
    create_schedule(client, owner.account, amount="5000.00")

    run_job_at(bank, FIRST_RUN_TIME)

    assert list_notification_titles(bank, owner.user) == ["A scheduled transfer was not sent"]


def test_schedule_continues_after_a_run_without_funds(bank, owner, client):
    create_schedule(client, owner.account, frequency="weekly", amount="5000.00")
    run_job_at(bank, FIRST_RUN_TIME)
    bank.deposit_cash(owner.account, "5000.00")

    run_job_at(bank, "2027-02-10T09:00")

    expected = [("2027-02-03", "insufficient_funds"), ("2027-02-10", "submitted")]
    assert list_outcomes(bank) == expected


def test_run_above_the_own_daily_limit_fails_and_leaves_no_transfer(bank, owner, client):
    create_schedule(client, owner.account)
    client.put("/transfer-limit", {"limit": "50.00"})

    run_job_at(bank, FIRST_RUN_TIME)

    assert list_outcomes(bank) == [("2027-02-03", "daily_transfer_limit_exceeded")]
    assert bank.list_records(Transfer) == []


def test_run_to_a_closed_account_fails(bank, owner, client):
    recipient = bank.create_individual("0")
    create_schedule(client, owner.account, toIban=recipient.account.iban)
    mark_account_closed(bank, recipient.account)

    run_job_at(bank, FIRST_RUN_TIME)

    assert list_outcomes(bank) == [("2027-02-03", "recipient_not_found")]


def test_run_fails_after_the_permission_is_revoked(bank, company, maker):
    create_schedule(maker, company.account)
    update_permission(bank, maker.user, can_initiate=False)

    run_job_at(bank, FIRST_RUN_TIME)

    assert list_outcomes(bank) == [("2027-02-03", "forbidden")]


def test_run_fails_after_the_maker_is_deactivated(bank, company, maker):
    create_schedule(maker, company.account)
    bank.update_record(User, maker.user, is_active=False)

    run_job_at(bank, FIRST_RUN_TIME)

    assert list_outcomes(bank) == [("2027-02-03", "forbidden")]


def test_run_above_the_makers_limit_waits_for_approval(bank, company, maker):
    schedule = create_schedule(maker, company.account, amount="15000.00")

    run_job_at(bank, FIRST_RUN_TIME)

    detail = bank.sign_in(maker.user).get(f"/scheduled-transfers/{schedule['id']}").json()
    assert detail["runs"][0]["transferStatus"] == "pending_approval"


def test_worker_deletes_only_old_drafts(bank, owner, client):
    create_schedule_draft(client, owner.account)
    create_schedule(client, owner.account, startDate="2027-06-01")
    bank.clock.advance_time(days=31)

    bank.run_worker()

    assert [item.status for item in bank.list_records(ScheduledTransfer)] == ["active"]
