"""Posts and refunds repayments. The caller has locked the repayment, and then its loan."""

from sqlalchemy import bindparam, select

from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.loans.errors import InstallmentPaidError, LoanClosedError
from kervan.loans.models import (
    Loan,
    LoanInstallment,
    LoanRepayment,
    LoanStatus,
    RepaymentKind,
    RepaymentStatus,
)
from kervan.loans.notices import notify_loan_closed
from kervan.payment_controls.limits import release_limit

SELECT_DUE_DATE = select(LoanInstallment.due_date).where(
    LoanInstallment.loan_id == bindparam("loan_id"), LoanInstallment.number == bindparam("number")
)


def require_active_loan(loan: Loan) -> None:
    if loan.status is not LoanStatus.ACTIVE:
        raise LoanClosedError(f"loan_id={loan.id} has status={loan.status}")


def lock_payable_loan(transaction: Transaction, repayment: LoanRepayment) -> Loan:
    """Locks the loan. Raises if it is closed or `repayment`'s first installment is already paid."""
    loan = transaction.get_record(Loan, repayment.loan_id, lock=True)
    if repayment.first_installment_number <= loan.paid_installment_count:
        raise InstallmentPaidError(
            f"installment number={repayment.first_installment_number} is already paid"
        )
    require_active_loan(loan)
    return loan


def execute_repayment(
    transaction: Transaction, loan: Loan, repayment: LoanRepayment
) -> LoanRepayment:
    _post_repayment(transaction, loan, repayment, repayment.account_id, PostingKind.LOAN_REPAYMENT)
    paid_count = loan.paid_installment_count + repayment.installment_count
    next_due_date = transaction.execute(
        SELECT_DUE_DATE, loan_id=loan.id, number=paid_count + 1
    ).scalar()
    transaction.update_record(
        Loan,
        loan,
        paid_installment_count=paid_count,
        remaining_principal=loan.remaining_principal - repayment.principal,
        next_due_date=next_due_date,
        status=LoanStatus.ACTIVE if next_due_date else LoanStatus.REPAID,
        closed_at=None if next_due_date else transaction.now,
        is_withdrawn=repayment.kind is RepaymentKind.WITHDRAWAL,
    )
    if next_due_date is None:
        notify_loan_closed(transaction, loan)
    return transaction.update_record(
        LoanRepayment, repayment, status=RepaymentStatus.PAID, paid_at=transaction.now
    )


def refund_repayment(
    transaction: Transaction, loan: Loan, repayment: LoanRepayment, account_id: str
) -> None:
    """Refunds `repayment` to `account_id`, which is the paying account unless that is closed."""
    _post_repayment(transaction, loan, repayment, account_id, PostingKind.REVERSAL)
    release_limit(transaction, repayment.id)
    transaction.update_record(LoanRepayment, repayment, status=RepaymentStatus.REFUNDED)


def format_counterparty(loan: Loan, repayment: LoanRepayment) -> str:
    """Returns the seller and the installment numbers, as in `Ege Makine A.Ş. · 7–9/24`."""
    first = repayment.first_installment_number
    last = first + repayment.installment_count - 1
    numbers = f"{first}–{last}" if last > first else f"{first}"
    return f"{loan.seller_name} · {numbers}/{loan.term_months}"


def _post_repayment(
    transaction: Transaction,
    loan: Loan,
    repayment: LoanRepayment,
    account_id: str,
    kind: PostingKind,
) -> None:
    sign = -1 if kind is PostingKind.REVERSAL else 1
    counterparty = format_counterparty(loan, repayment)
    lines = [
        Line(account_id, -sign * repayment.amount, Currency.TRY, kind, counterparty),
        Line(BankAccount.FINANCING_RECEIVABLE, sign * repayment.principal, Currency.TRY, kind),
        Line(BankAccount.FINANCING_PROFIT, sign * repayment.profit, Currency.TRY, kind),
        Line(BankAccount.TAX, sign * repayment.tax, Currency.TRY, kind),
    ]
    post_journal_entry(transaction, SubjectType.LOAN_REPAYMENT, repayment.id, lines)
