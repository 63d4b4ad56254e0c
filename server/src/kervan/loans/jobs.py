from datetime import timedelta

from sqlalchemy import delete

from kervan.common.jobs.timed_jobs import UNUSED_DRAFT_RETENTION, TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.loans.models import LoanRepayment, RepaymentStatus


def delete_unused_repayment_drafts(services: Services) -> None:
    statement = delete(LoanRepayment).where(
        LoanRepayment.status == RepaymentStatus.DRAFT,
        LoanRepayment.created_at < services.clock.get_time() - UNUSED_DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


TIMED_JOBS = [TimedJob(delete_unused_repayment_drafts, timedelta(hours=1))]
