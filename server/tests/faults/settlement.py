"""Makes scheduled work due immediately, and waits until the workers have finished it."""

import signal
from datetime import UTC, datetime

from sqlalchemy import exists, func, select, text, update

from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.common.calendar import get_local_date
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.jobs.parking import SELECT_PARKED_MESSAGES
from kervan.qr.models import QrSession, QrSessionStatus
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus
from tests.faults.card_statements import HAS_CARD_WORK
from tests.faults.saving_orders import HAS_UNSTARTED_ORDER, backdate_saving_orders
from tests.faults.waiting import wait_until

SELECT_HAS_WORK = select(
    exists(select(OutboxMessage.id))
    | exists().where(QrSession.status == QrSessionStatus.CONFIRMED)
    | exists().where(BulkPayment.status == BulkPaymentStatus.PROCESSING)
    | exists().where(ScheduledTransfer.status == ScheduleStatus.ACTIVE)
    | HAS_UNSTARTED_ORDER
    | HAS_CARD_WORK
)


async def backdate_schedules(cluster):
    """Make the last run of each new schedule due yesterday. The earlier ones are skipped."""
    dates = {
        name: func.date_sub(getattr(ScheduledTransfer, name), text("INTERVAL 22 DAY"))
        for name in ("start_date", "end_date", "next_date")
    }
    is_new = ScheduledTransfer.next_date > get_local_date(datetime.now(UTC))
    is_active = ScheduledTransfer.status == ScheduleStatus.ACTIVE
    await cluster.execute_statement(
        update(ScheduledTransfer).where(is_active, is_new).values(dates)
    )
    await backdate_saving_orders(cluster)


async def settle_work(cluster):
    cluster.core.injects_faults = False
    cluster.core.hung_paths = set()
    await backdate_schedules(cluster)
    # A worker runs every timed job when it starts.
    worker = cluster.workers[0]
    exit_status = await worker.stop(signal.SIGTERM)
    assert exit_status == 0, f"SIGTERM ended the worker with exit_status={exit_status}"
    # Expire the leases of killed workers and the backoff of failed deliveries.
    await cluster.execute_statement(update(OutboxMessage).values(available_at=datetime.now(UTC)))
    await worker.start()
    await wait_until_settled(cluster)
    await cluster.core.callbacks.join()


async def wait_until_settled(cluster):
    async def is_settled():
        parked = await cluster.fetch_rows(SELECT_PARKED_MESSAGES)
        assert not parked, f"messages are parked: {parked}"
        [(has_work,)] = await cluster.fetch_rows(SELECT_HAS_WORK)
        return not has_work

    await wait_until(is_settled, "the workers have no work left")
