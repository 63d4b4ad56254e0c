from datetime import timedelta

from sqlalchemy import delete, select

from kervan.bulk_payments.execution import pay_next_rows
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.common.jobs.outbox import Queue
from kervan.common.jobs.record_jobs import Job, RecordJob
from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.services import Services

DRAFT_RETENTION = timedelta(days=1)
# Kept small because deleting a draft cascades to up to 5,000 rows.
DRAFT_BATCH_SIZE = 5
SELECT_PROCESSING_FILES = select(
    BulkPayment.id, BulkPayment.account_id, BulkPayment.reference
).where(BulkPayment.status == BulkPaymentStatus.PROCESSING)


def delete_abandoned_drafts(services: Services) -> None:
    cutoff = services.clock.get_time() - DRAFT_RETENTION
    is_abandoned = (BulkPayment.status == BulkPaymentStatus.DRAFT) & (
        BulkPayment.created_at < cutoff
    )
    delete_in_batches(services, delete(BulkPayment).where(is_abandoned), DRAFT_BATCH_SIZE)


PAYMENT_JOB = RecordJob(
    "bulk_payment.pay_rows",
    lambda _: SELECT_PROCESSING_FILES,
    pay_next_rows,
    timedelta(seconds=1),
    Queue.BULK_FILES,
)
TIMED_JOBS: list[Job] = [
    PAYMENT_JOB,
    TimedJob(delete_abandoned_drafts, timedelta(hours=1)),
]
