"""A permanently failing payment is parked, and does not block other payments."""

import pytest
from sqlalchemy import select

from dev import qr_codes
from dev.gateways.terminals import TerminalStandIn
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.jobs.parking import IS_PARKED
from kervan.gateways.http import GatewayError
from kervan.payment_controls.automatic_payments import AutomaticPayments, create_collection_job
from kervan.scheduled_transfers.models import ScheduledTransfer
from kervan.scheduled_transfers.runs import SCHEDULED_TRANSFERS
from kervan.transfers.models import Transfer
from tests.support.qr import confirm_cash, start_session
from tests.support.transfers import create_schedule, set_local_time


@pytest.fixture
def owner(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def weekly_schedule(bank, owner):
    client = bank.sign_in(owner.user)
    return create_schedule(client, owner.account, frequency="weekly", startDate="2027-02-03")


def collect_after_failing_kind(bank, local_time, error):
    """Run the collection job three times, with a first payment kind that raises `error`."""

    def raise_error(*_):
        raise error

    # This kind never pays, so the account stays due.
    failing_kind = AutomaticPayments(
        lambda _: select(ScheduledTransfer.from_account_id), raise_error
    )
    job = create_collection_job([failing_kind, SCHEDULED_TRANSFERS])
    set_local_time(bank, local_time)
    for _ in range(3):
        job.run_to_completion(bank.services)
        bank.clock.advance_time(minutes=1)


def test_permanent_error_in_one_kind_does_not_stop_the_next_kind(bank, weekly_schedule):
    collect_after_failing_kind(bank, "2027-02-03T09:00", RuntimeError("a defect"))

    assert len(bank.list_records(Transfer)) == 1


def test_collection_with_a_permanent_error_is_parked(bank, owner, weekly_schedule):
    collect_after_failing_kind(bank, "2027-02-03T09:00", RuntimeError("a defect"))

    [message] = bank.list_records(OutboxMessage, IS_PARKED)
    assert message.account_id == owner.account.id


def test_parked_collection_does_not_block_a_later_date(bank, weekly_schedule):
    collect_after_failing_kind(bank, "2027-02-03T09:00", RuntimeError("a defect"))

    set_local_time(bank, "2027-02-10T09:00")
    bank.run_worker()

    assert len(bank.list_records(Transfer)) == 2


def test_next_kind_waits_for_one_with_a_transient_error(bank, weekly_schedule):
    collect_after_failing_kind(bank, "2027-02-03T09:00", ConnectionResetError())

    assert bank.list_records(Transfer) == []


def test_atm_cancellation_that_the_core_refuses_is_parked_once(bank, owner, monkeypatch):
    def raise_client_error(*_):
        raise GatewayError("the cancellation failed with status=400", 400)

    monkeypatch.setattr(TerminalStandIn, "cancel_atm_session", raise_client_error)
    client = bank.sign_in(owner.user)
    session = start_session(client, qr_codes.ATM_CODE)
    confirm_cash(client, session, owner.account, "200.00")

    for _ in range(5):
        bank.clock.advance_time(minutes=2)
        bank.run_worker()

    [message] = bank.list_records(OutboxMessage, IS_PARKED)
    assert (message.reference, message.error_status) == (session["reference"], 400)
