from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import and_, bindparam, func, select

from kervan.auth.actor import Actor
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import ZERO
from kervan.loans.early_payment import LoanQuote
from kervan.loans.models import Loan, LoanInstallment, LoanRepayment, LoanStatus, RepaymentStatus

# Joins an active loan to its unpaid installments.
IS_UNPAID_INSTALLMENT = and_(
    LoanInstallment.loan_id == Loan.id,
    Loan.status == LoanStatus.ACTIVE,
    LoanInstallment.number > Loan.paid_installment_count,
)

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
SELECT_ARREARS = (
    select(Loan.id, func.count(), func.sum(LoanInstallment.amount))
    .join(LoanInstallment, IS_UNPAID_INSTALLMENT)
    .where(
        Loan.id.in_(bindparam("loan_ids", expanding=True)),
        LoanInstallment.due_date < bindparam("today"),
    )
    .group_by(Loan.id)
)
SELECT_ACTIVE_LOANS = (
    select(Loan)
    .where(Loan.customer_id == bindparam("customer_id"), Loan.status == LoanStatus.ACTIVE)
    .order_by(Loan.id)
)
SELECT_PENDING_LOAN_IDS = select(LoanRepayment.loan_id).where(
    LoanRepayment.loan_id.in_(bindparam("loan_ids", expanding=True)),
    LoanRepayment.status == RepaymentStatus.PENDING_APPROVAL,
)
SELECT_REPAYMENTS_BY_STATUS = select(LoanRepayment).where(
    LoanRepayment.loan_id == bindparam("loan_id"), LoanRepayment.status == bindparam("status")
)


@dataclass(frozen=True, slots=True)
class Arrears:
    """A loan's unpaid installments that were due before today."""

    installment_count: int = 0
    amount: Decimal = ZERO


def get_own_loan(
    transaction: Transaction, actor: Actor, loan_id: str, *, lock: bool = False
) -> Loan:
    loan = transaction.get_record(Loan, loan_id, lock=lock)
    if loan.customer_id != actor.customer_id:
        raise NotFoundError("Loan", loan_id)
    return loan


def find_pending_repayment(transaction: Transaction, loan_id: str) -> LoanRepayment | None:
    """Returns the loan's repayment in `pending_approval`. There is at most one."""
    return transaction.fetch_one(
        SELECT_REPAYMENTS_BY_STATUS, loan_id=loan_id, status=RepaymentStatus.PENDING_APPROVAL
    )


def quote_loan(transaction: Transaction, loan: Loan) -> LoanQuote:
    schedule = transaction.fetch_all(SELECT_SCHEDULE, loan_id=loan.id)
    return LoanQuote(loan, schedule, get_local_date(transaction.now))


def get_arrears(transaction: Transaction, loans: Sequence[Loan]) -> dict[str, Arrears]:
    """Returns the arrears by loan id. A loan that is not overdue has no entry."""
    today = get_local_date(transaction.now)
    rows = transaction.execute(SELECT_ARREARS, loan_ids=[loan.id for loan in loans], today=today)
    return {loan_id: Arrears(count, amount) for loan_id, count, amount in rows}


def sum_customer_arrears(transaction: Transaction, customer_id: str) -> Decimal:
    loans = transaction.fetch_all(SELECT_ACTIVE_LOANS, customer_id=customer_id)
    return sum((arrears.amount for arrears in get_arrears(transaction, loans).values()), ZERO)
