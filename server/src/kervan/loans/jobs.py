from datetime import timedelta

from sqlalchemy import delete, select

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.jobs.timed_jobs import UNUSED_DRAFT_RETENTION, TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.loans import reminders
from kervan.loans.approval import reprice_pending_repayment
from kervan.loans.models import LoanRepayment, RepaymentStatus


def delete_unused_repayment_drafts(services: Services) -> None:
    statement = delete(LoanRepayment).where(
        LoanRepayment.status == RepaymentStatus.DRAFT,
        LoanRepayment.created_at < services.clock.get_time() - UNUSED_DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


def _select_outdated_repayments(transaction: Transaction) -> DueRecords:
    return select(LoanRepayment.id).where(
        LoanRepayment.status == RepaymentStatus.PENDING_APPROVAL,
        LoanRepayment.priced_on.is_distinct_from(get_local_date(transaction.now)),
    )


TIMED_JOBS: list[Job] = [
    TimedJob(delete_unused_repayment_drafts, timedelta(hours=1)),
    RecordJob(
        "loans.reprice_repayment",
        _select_outdated_repayments,
        reprice_pending_repayment,
        timedelta(seconds=30),
    ),
    RecordJob(
        "loans.send_reminder",
        reminders.select_loans_to_remind,
        reminders.send_reminder,
        timedelta(minutes=1),
    ),
    RecordJob(
        "loans.send_overdue_notice",
        reminders.select_overdue_loans,
        reminders.send_overdue_notice,
        timedelta(minutes=1),
    ),
]
