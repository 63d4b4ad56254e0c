from sqlalchemy import bindparam, select

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.loans.models import Loan, LoanInstallment, LoanRepayment, LoanStatus, RepaymentStatus

SELECT_SCHEDULE = (
    select(LoanInstallment)
    .where(LoanInstallment.loan_id == bindparam("loan_id"))
    .order_by(LoanInstallment.number)
)
SELECT_NEXT_INSTALLMENTS = (
    select(LoanInstallment)
    .join(Loan)
    .where(
        Loan.id.in_(bindparam("loan_ids", expanding=True)),
        Loan.status == LoanStatus.ACTIVE,
        LoanInstallment.number == Loan.paid_installment_count + 1,
    )
)
SELECT_PENDING_LOAN_IDS = select(LoanRepayment.loan_id).where(
    LoanRepayment.loan_id.in_(bindparam("loan_ids", expanding=True)),
    LoanRepayment.status == RepaymentStatus.PENDING_APPROVAL,
)
SELECT_REPAYMENTS_BY_STATUS = select(LoanRepayment).where(
    LoanRepayment.loan_id == bindparam("loan_id"), LoanRepayment.status == bindparam("status")
)


def get_own_loan(transaction: Transaction, actor: Actor, loan_id: str) -> Loan:
    loan = transaction.get_record(Loan, loan_id)
    if loan.customer_id != actor.customer_id:
        raise NotFoundError("Loan", loan_id)
    return loan


def find_pending_repayment(transaction: Transaction, loan_id: str) -> LoanRepayment | None:
    """A loan has at most one."""
    return transaction.fetch_one(
        SELECT_REPAYMENTS_BY_STATUS, loan_id=loan_id, status=RepaymentStatus.PENDING_APPROVAL
    )
