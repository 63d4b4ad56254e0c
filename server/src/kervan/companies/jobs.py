from datetime import timedelta

from sqlalchemy import select

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.companies.bank_changes import lock_change
from kervan.companies.changes import close_change
from kervan.companies.models import CompanyChange, CompanyChangeStatus


def _select_overdue_changes(transaction: Transaction) -> DueRecords:
    return select(CompanyChange.id).where(
        CompanyChange.status == CompanyChangeStatus.PENDING,
        CompanyChange.expires_at <= transaction.now,
    )


def _expire_change(transaction: Transaction, change_id: str) -> None:
    change = lock_change(transaction, change_id)
    if change.status is CompanyChangeStatus.PENDING:
        close_change(transaction, change, CompanyChangeStatus.EXPIRED, None)


TIMED_JOBS: list[Job] = [
    RecordJob(
        "companies.expire_changes", _select_overdue_changes, _expire_change, timedelta(minutes=1)
    )
]
