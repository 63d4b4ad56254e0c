"""Cancels or reassigns the pending approval requests of a maker who loses the right to pay."""

from sqlalchemy import delete, select

from kervan.approvals.handlers import HANDLERS
from kervan.bulk_payments.models import BulkPayment
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.approval_requests import cancel_approval_request
from kervan.payment_controls.models import ApprovalRequest, ApprovalSignature, ApprovalStatus
from kervan.payment_controls.waiting_payments import (
    WaitingPayment,
    WaitingPaymentKind,
    WaitingPayments,
)


def _lock_pending_requests(transaction: Transaction, maker_id: str) -> list[WaitingPayment]:
    statement = select(ApprovalRequest).where(
        ApprovalRequest.status == ApprovalStatus.PENDING,
        ApprovalRequest.expires_at > transaction.now,
        ApprovalRequest.maker_id == maker_id,
    )
    requests = transaction.fetch_all(statement.with_for_update())
    select_payrolls = select(BulkPayment.id).where(
        BulkPayment.id.in_([request.subject_id for request in requests]), BulkPayment.is_payroll
    )
    payroll_ids = set(transaction.execute(select_payrolls).scalars())
    return [
        WaitingPayment(
            WaitingPaymentKind.PENDING_APPROVAL,
            request.id,
            request.account_id,
            request.counterparty,
            request.amount,
            request.currency,
            payroll_id=request.subject_id if request.subject_id in payroll_ids else None,
        )
        for request in requests
    ]


def _cancel_request(transaction: Transaction, approval_id: str) -> None:
    request = transaction.get_record(ApprovalRequest, approval_id)
    cancel_approval_request(transaction, request.subject_id)
    HANDLERS[request.kind].subjects.cancel_subject(transaction, request.subject_id)


def _reassign_request(transaction: Transaction, approval_id: str, admin_id: str) -> None:
    """Makes `admin_id` the maker and deletes the signatures. The request stays pending."""
    request = transaction.get_record(ApprovalRequest, approval_id)
    transaction.execute(
        delete(ApprovalSignature).where(ApprovalSignature.approval_id == approval_id)
    )
    transaction.update_record(ApprovalRequest, request, maker_id=admin_id)
    HANDLERS[request.kind].subjects.reassign_subject(transaction, request.subject_id, admin_id)


PENDING_APPROVALS = WaitingPayments(_lock_pending_requests, _cancel_request, _reassign_request)
