from datetime import timedelta

from sqlalchemy import delete

from kervan.cards.models import DebtPayment, DebtPaymentStatus
from kervan.common.jobs.timed_jobs import UNUSED_DRAFT_RETENTION, TimedJob, delete_in_batches
from kervan.common.services import Services


def delete_unused_payment_drafts(services: Services) -> None:
    statement = delete(DebtPayment).where(
        DebtPayment.status == DebtPaymentStatus.DRAFT,
        DebtPayment.created_at < services.clock.get_time() - UNUSED_DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


TIMED_JOBS = [TimedJob(delete_unused_payment_drafts, timedelta(hours=1))]
