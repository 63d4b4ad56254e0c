"""A repayment in `pending_approval`: its price follows the date until it is decided."""

from dataclasses import asdict

from sqlalchemy import select, update

from kervan.common.database.transaction import Transaction
from kervan.loans.errors import RepaymentStatusError
from kervan.loans.execution import execute_repayment, lock_payable_loan
from kervan.loans.models import Loan, LoanRepayment, RepaymentStatus
from kervan.loans.queries import quote_loan
from kervan.payment_controls.approval_requests import cancel_approval_request
from kervan.payment_controls.approval_subjects import ApprovalSubjects
from kervan.payment_controls.models import ApprovalKind, ApprovalRequest


def _lock_loan_and_execute(transaction: Transaction, repayment: LoanRepayment) -> LoanRepayment:
    """A draft keeps the price that its maker reviewed; an approved repayment takes today's."""
    loan = lock_payable_loan(transaction, repayment)
    if repayment.status is RepaymentStatus.PENDING_APPROVAL:
        repayment = _update_price(transaction, loan, repayment)
    return execute_repayment(transaction, loan, repayment)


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


def reprice_pending_repayment(transaction: Transaction, repayment_id: str) -> None:
    """Show approvers the amount that an approval would pay today."""
    # The locks are taken in the order of a decision.
    transaction.execute(
        select(ApprovalRequest.id)
        .where(ApprovalRequest.subject_id == repayment_id)
        .with_for_update()
    )
    repayment = transaction.get_record(LoanRepayment, repayment_id, lock=True)
    if repayment.status is RepaymentStatus.PENDING_APPROVAL:
        _update_price(transaction, lock_payable_loan(transaction, repayment), repayment)


def _update_price(transaction: Transaction, loan: Loan, repayment: LoanRepayment) -> LoanRepayment:
    price = quote_loan(transaction, loan).price_repayment(repayment.installment_count)
    transaction.execute(
        update(ApprovalRequest)
        .where(ApprovalRequest.subject_id == repayment.id)
        .values(amount=price.amount)
    )
    return transaction.update_record(LoanRepayment, repayment, **asdict(price))
