"""The ways in which a repayment leaves `pending_approval`."""

from kervan.approval_requests.service import cancel_approval_request
from kervan.approval_requests.subjects import ApprovalSubjects
from kervan.common.database import Transaction
from kervan.loans.errors import RepaymentStatusError
from kervan.loans.execution import execute_repayment, lock_payable_loan
from kervan.loans.models import LoanRepayment, RepaymentStatus


def _execute_approved_repayment(transaction: Transaction, repayment: LoanRepayment) -> None:
    execute_repayment(transaction, lock_payable_loan(transaction, repayment), repayment)


PENDING_REPAYMENTS = ApprovalSubjects(
    LoanRepayment, RepaymentStatus, RepaymentStatusError, _execute_approved_repayment
)


def withdraw_repayment(transaction: Transaction, repayment_id: str) -> LoanRepayment:
    """Cancel the repayment together with its approval request."""
    cancel_approval_request(transaction, repayment_id)
    return PENDING_REPAYMENTS.update_subject(
        transaction, repayment_id, status=RepaymentStatus.CANCELLED
    )
