"""The ways in which a repayment leaves `pending_approval`."""

from kervan.common.database.transaction import Transaction
from kervan.loans.errors import RepaymentStatusError
from kervan.loans.execution import execute_repayment, lock_payable_loan
from kervan.loans.models import LoanRepayment, RepaymentStatus
from kervan.payment_controls.approval_requests import cancel_approval_request
from kervan.payment_controls.approval_subjects import ApprovalSubjects
from kervan.payment_controls.models import ApprovalKind


def _lock_loan_and_execute(transaction: Transaction, repayment: LoanRepayment) -> LoanRepayment:
    return execute_repayment(transaction, lock_payable_loan(transaction, repayment), repayment)


PENDING_REPAYMENTS = ApprovalSubjects(
    ApprovalKind.LOAN_REPAYMENT,
    LoanRepayment,
    RepaymentStatus,
    RepaymentStatusError,
    _lock_loan_and_execute,
)


def withdraw_repayment(transaction: Transaction, repayment_id: str) -> LoanRepayment:
    """Cancel the repayment together with its approval request."""
    cancel_approval_request(transaction, repayment_id)
    return PENDING_REPAYMENTS.update_subject(
        transaction, repayment_id, status=RepaymentStatus.CANCELLED
    )
