"""The ways in which a repayment leaves `pending_approval`."""

from kervan.approval_requests.service import cancel_approval_request
from kervan.common.database import Transaction
from kervan.loans.errors import RepaymentStatusError
from kervan.loans.execution import execute_repayment, lock_payable_loan
from kervan.loans.models import LoanRepayment, RepaymentStatus


def approve_repayment(transaction: Transaction, repayment_id: str, approver_id: str) -> None:
    """Raises if funds, the account's status or the loan's status no longer allow it."""
    repayment = _lock_pending_repayment(transaction, repayment_id)
    loan = lock_payable_loan(transaction, repayment)
    approved = transaction.update_record(LoanRepayment, repayment, approver_id=approver_id)
    execute_repayment(transaction, loan, approved)


def reject_repayment(
    transaction: Transaction, repayment_id: str, approver_id: str, reason: str
) -> None:
    transaction.update_record(
        LoanRepayment,
        _lock_pending_repayment(transaction, repayment_id),
        status=RepaymentStatus.REJECTED,
        approver_id=approver_id,
        reject_reason=reason,
    )


def expire_repayment(transaction: Transaction, repayment_id: str) -> None:
    repayment = _lock_pending_repayment(transaction, repayment_id)
    transaction.update_record(LoanRepayment, repayment, status=RepaymentStatus.EXPIRED)


def withdraw_repayment(transaction: Transaction, repayment_id: str) -> LoanRepayment:
    """Cancel the repayment together with its approval request."""
    cancel_approval_request(transaction, repayment_id)
    repayment = _lock_pending_repayment(transaction, repayment_id)
    return transaction.update_record(LoanRepayment, repayment, status=RepaymentStatus.CANCELLED)


def _lock_pending_repayment(transaction: Transaction, repayment_id: str) -> LoanRepayment:
    repayment = transaction.get_record(LoanRepayment, repayment_id, lock=True)
    if repayment.status is not RepaymentStatus.PENDING_APPROVAL:
        raise RepaymentStatusError(f"repayment_id={repayment_id} has status={repayment.status}")
    return repayment
