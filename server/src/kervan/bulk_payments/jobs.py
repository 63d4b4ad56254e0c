from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from kervan.bulk_payments.execution import process_row
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, BulkPaymentStatus
from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.services import Services

DRAFT_RETENTION = timedelta(days=1)
# Each draft takes up to 5,000 rows with it.
DRAFT_BATCH_SIZE = 5
SELECT_WAITING_ROW_IDS = (
    select(BulkPaymentRow.id)
    .join(BulkPayment)
    .where(
        BulkPayment.status == BulkPaymentStatus.PROCESSING,
        BulkPaymentRow.transfer_id.is_(None),
        BulkPaymentRow.problem.is_(None),
    )
    .order_by(BulkPayment.id, BulkPaymentRow.number)
)
logger = structlog.get_logger()


def pay_waiting_rows(services: Services) -> None:
    row_ids = services.run_in_transaction_sync(
        lambda transaction: transaction.execute(SELECT_WAITING_ROW_IDS).scalars().all()
    )
    for row_id in row_ids:
        try:
            process_row(services, row_id)
        except Exception as error:
            logger.error("bulk_row_failed", row_id=row_id, exc_info=error)


def delete_abandoned_drafts(services: Services) -> None:
    cutoff = services.clock.get_time() - DRAFT_RETENTION
    is_abandoned = (BulkPayment.status == BulkPaymentStatus.DRAFT) & (
        BulkPayment.created_at < cutoff
    )
    delete_in_batches(services, delete(BulkPayment).where(is_abandoned), DRAFT_BATCH_SIZE)


TIMED_JOBS = [
    TimedJob(pay_waiting_rows, timedelta(seconds=1)),
    TimedJob(delete_abandoned_drafts, timedelta(hours=1)),
]
