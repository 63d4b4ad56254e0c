"""Schedules, queued EFTs and maturities that fall due together."""

import asyncio
import sys
import time
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import func, select

from benchmarks import dataset
from dev.clocks import FrozenClock
from kervan.common.calendar import get_local_date
from kervan.common.money import ZERO, Currency
from kervan.ledger.models import Account, Posting
from kervan.participation.models import Participation, ParticipationStatus
from kervan.participation.pools import store_unit_values
from kervan.participation.terms import start_term
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleFrequency, ScheduleStatus
from kervan.transfers.execution import execute_transfer
from kervan.transfers.models import TransferType
from tests.faults.cluster import EFT_TIMES
from tests.faults.contention.shifted_worker import START_TIME
from tests.faults.waiting import wait_until

RECORD_COUNT = 400
ROUND_COUNT = 5
WAITING_CUSTOMER_COUNT = 10
DUE_DATE = get_local_date(START_TIME)
TERM_START_DATE = DUE_DATE.replace(month=DUE_DATE.month - 1)
# This is after EFT hours on the previous day, so that EFTs are queued.
SETUP_TIME = START_TIME - timedelta(hours=12)
AMOUNT = Decimal("10000.00")


async def measure_due_records(client):
    """Measure records per second until the core service has every payment, one per customer."""
    cluster, figures = client.cluster, {}
    _prepare_cluster(cluster)
    for round_index in range(ROUND_COUNT):
        for worker_count in (1, 2):
            first_index = (2 * round_index + worker_count - 1) * RECORD_COUNT
            for insert in (_insert_schedule, _insert_queued_eft, _insert_participation):
                indexes = range(first_index, first_index + RECORD_COUNT)
                await asyncio.to_thread(_insert_records, cluster, insert, indexes)
            seconds = await _run_workers(cluster, worker_count, 2 * RECORD_COUNT, 3 * RECORD_COUNT)
            rates = figures.setdefault(f"per_second_with_{worker_count}", [])
            rates.append(round(3 * RECORD_COUNT / seconds))
    return figures


async def measure_locked_account(client):
    cluster = client.cluster
    _prepare_cluster(cluster)
    _insert_records(cluster, _insert_schedule, range(WAITING_CUSTOMER_COUNT + 1))
    with cluster.services.engine.connect() as connection:
        first_account = select(Account.id).where(Account.id == dataset.get_account_id(0))
        connection.execute(first_account.with_for_update())
        seconds = await _run_workers(cluster, 1, WAITING_CUSTOMER_COUNT, WAITING_CUSTOMER_COUNT)
    return {"other_schedules_seconds": round(seconds, 1)}


def _prepare_cluster(cluster):
    services = cluster.services
    services.clock = FrozenClock(SETUP_TIME)
    services.run_in_transaction_sync(dataset.insert_customers)
    days = (TERM_START_DATE, DUE_DATE)
    unit_values = {day: services.gateways.pools.fetch_unit_values(day) for day in days}
    services.run_in_transaction_sync(store_unit_values, unit_values)
    for name in EFT_TIMES:
        del cluster.environment[name]
    for worker in cluster.workers:
        worker.command = [sys.executable, "-m", "tests.faults.contention.shifted_worker"]


async def _run_workers(cluster, worker_count, payment_count, entry_count):
    """Return the seconds from the first worker's start-up until the work is done."""
    workers, core = cluster.workers[:worker_count], cluster.core

    async def count_entries():
        [(count,)] = await cluster.fetch_rows(select(func.count(Posting.entry_id.distinct())))
        return count

    payment_count += len(core.payments)
    entry_count += await count_entries()

    async def is_done():
        return len(core.payments) >= payment_count and await count_entries() >= entry_count

    starts = [asyncio.create_task(worker.start()) for worker in workers]
    await asyncio.wait(starts, return_when=asyncio.FIRST_COMPLETED)
    start_time = time.monotonic()
    await wait_until(is_done, "every record is processed")
    seconds = time.monotonic() - start_time
    await asyncio.gather(*starts)
    await asyncio.gather(*(worker.stop() for worker in workers))
    return seconds


def _insert_records(cluster, insert, indexes):
    cluster.services.run_in_transaction_sync(
        lambda transaction: [insert(transaction, index) for index in indexes]
    )


def _insert_schedule(transaction, index):
    transaction.insert_record(
        ScheduledTransfer(
            customer_id=dataset.get_customer_id(index),
            maker_id=dataset.get_user_id(index),
            from_account_id=dataset.get_account_id(index),
            to_iban=dataset.OTHER_BANK_IBAN,
            to_name="Mehmet Işık",
            easy_address=None,
            amount=AMOUNT,
            currency=Currency.TRY,
            estimated_fee=ZERO,
            purpose=None,
            description="Kira",
            frequency=ScheduleFrequency.MONTHLY,
            start_date=DUE_DATE,
            end_date=None,
            status=ScheduleStatus.ACTIVE,
            next_date=DUE_DATE,
            created_at=transaction.now,
        )
    )


def _insert_queued_eft(transaction, index):
    draft = dataset.build_draft(transaction, dataset.CUSTOMER_COUNT - 1 - index, TransferType.EFT)
    execute_transfer(transaction, transaction.insert_record(draft))


def _insert_participation(transaction, index):
    participation = Participation(
        customer_id=dataset.get_customer_id(index),
        maker_id=dataset.get_user_id(index),
        from_account_id=dataset.get_account_id(index),
        branch_id=None,
        currency=Currency.TRY,
        term_months=1,
        opening_amount=AMOUNT,
        status=ParticipationStatus.OPEN,
        account_id=dataset.get_account_id(index, 2),
        created_at=transaction.now,
    )
    start_term(transaction, transaction.insert_record(participation), AMOUNT, TERM_START_DATE)
