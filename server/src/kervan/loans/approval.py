"""Repayments in `pending_approval`, which are repriced daily until they are decided."""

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
    """Executes a draft at its stored price, or an approved repayment at today's price."""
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
    """Cancels the repayment and its approval request."""
    cancel_approval_request(transaction, repayment_id)
    return PENDING_REPAYMENTS.update_subject(
        transaction, repayment_id, status=RepaymentStatus.CANCELLED
    )


def reprice_pending_repayment(transaction: Transaction, repayment_id: str) -> None:
    """Updates the repayment and its approval request to today's price."""
    # Locks the request before the repayment, as an approval does, to avoid a deadlock.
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
