from datetime import timedelta

from sqlalchemy import select

from kervan.approvals.decisions import expire_request
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.timed_jobs import TimedJob, process_each_record
from kervan.common.services import Services
from kervan.payment_controls.models import ApprovalRequest, ApprovalStatus


def expire_overdue_requests(services: Services) -> None:
    overdue_ids = select(ApprovalRequest.id).where(
        ApprovalRequest.status == ApprovalStatus.PENDING,
        ApprovalRequest.expires_at <= services.clock.get_time(),
    )
    process_each_record(services, overdue_ids, _expire_request_by_id)


def _expire_request_by_id(transaction: Transaction, approval_id: str) -> None:
    request = transaction.get_record(ApprovalRequest, approval_id, lock=True)
    if request.status is ApprovalStatus.PENDING:
        expire_request(transaction, request)


TIMED_JOBS = [TimedJob(expire_overdue_requests, timedelta(minutes=1))]
