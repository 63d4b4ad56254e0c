from datetime import timedelta

from sqlalchemy import select

from kervan.approvals.decisions import expire_request
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.payment_controls.models import ApprovalRequest, ApprovalStatus


def _select_overdue_requests(transaction: Transaction) -> DueRecords:
    return select(ApprovalRequest.id).where(
        ApprovalRequest.status == ApprovalStatus.PENDING,
        ApprovalRequest.expires_at <= transaction.now,
    )


def _expire_request_by_id(transaction: Transaction, approval_id: str) -> None:
    request = transaction.get_record(ApprovalRequest, approval_id, lock=True)
    if request.status is ApprovalStatus.PENDING:
        expire_request(transaction, request)


TIMED_JOBS: list[Job] = [
    RecordJob(
        "approvals.expire", _select_overdue_requests, _expire_request_by_id, timedelta(minutes=1)
    )
]
