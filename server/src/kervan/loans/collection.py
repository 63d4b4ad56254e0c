"""Collects due installments from each loan's `collection_account_id`."""

from dataclasses import asdict
from datetime import date

from sqlalchemy import Select, and_, exists, or_, select

from kervan.common.audit import record_audit_event
from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.money import Currency
from kervan.common.references import derive_reference
from kervan.ledger.models import Account
from kervan.loans import queries
from kervan.loans.execution import execute_repayment, format_counterparty
from kervan.loans.models import (
    Loan,
    LoanInstallment,
    LoanRepayment,
    LoanStatus,
    RepaymentKind,
    RepaymentStatus,
)
from kervan.loans.notices import notify_collected_installment
from kervan.loans.reminders import notify_missed_installments, select_loan_ids_due_by
from kervan.payment_controls.automatic_payments import AutomaticPayments


def select_due_account_ids(latest_due_date: date) -> Select[str]:
    is_collectable = and_(
        LoanInstallment.number == Loan.paid_installment_count + 1,
        LoanInstallment.amount <= Account.balance - Account.blocked,
        ~exists().where(
            LoanRepayment.loan_id == Loan.id,
            LoanRepayment.status == RepaymentStatus.PENDING_APPROVAL,
        ),
    )
    needs_missed_notice = LoanInstallment.number > Loan.missed_installment_number
    return (
        select_loan_ids_due_by(latest_due_date)
        .join(Account, Account.id == Loan.collection_account_id)
        .where(or_(is_collectable, needs_missed_notice))
        .with_only_columns(Account.id, maintain_column_froms=True)
    )


def collect_installments(
    transaction: Transaction, account_id: str, latest_due_date: date, failures: FailedRecords
) -> None:
    """Pays due installments in full, oldest first.

    Locking each loan prevents a concurrent manual repayment of the same installment.
    """
    select_due_loans = select(Loan).where(
        Loan.collection_account_id == account_id,
        Loan.status == LoanStatus.ACTIVE,
        Loan.next_due_date <= latest_due_date,
    )
    unpaid_loan_ids = set(failures.ids)
    while loan := transaction.fetch_one(
        select_due_loans.where(Loan.id.not_in(unpaid_loan_ids))
        .order_by(Loan.next_due_date, Loan.id)
        .limit(1)
        .with_for_update()
    ):
        with failures.track_error(loan.id):
            if not _collect_next_installment(transaction, loan, account_id):
                unpaid_loan_ids.add(loan.id)
                notify_missed_installments(transaction, loan, latest_due_date)


LOAN_INSTALLMENTS = AutomaticPayments(select_due_account_ids, collect_installments)


def _collect_next_installment(transaction: Transaction, loan: Loan, account_id: str) -> bool:
    """Pays the next installment. Returns False if that fails or a repayment awaits approval."""
    if queries.find_pending_repayment(transaction, loan.id) is not None:
        return False
    quote = queries.quote_loan(transaction, loan)
    row = quote.unpaid_installments[0]
    repayment = LoanRepayment(
        loan_id=loan.id,
        account_id=account_id,
        maker_id=str(loan.collection_user_id),
        kind=RepaymentKind.COLLECTION,
        first_installment_number=row.number,
        installment_count=1,
        reference=derive_reference(row.due_date, loan.id, str(row.number)),
        created_at=transaction.now,
        **asdict(quote.price_repayment(1)),
    )
    try:
        with roll_back_on_api_error(transaction):
            execute_repayment(transaction, loan, transaction.insert_record(repayment))
    except ApiError:
        return False
    notify_collected_installment(transaction, loan, repayment.amount, row.number)
    record_audit_event(
        transaction,
        "loan_repayment.paid",
        actor_id=None,
        customer_id=loan.customer_id,
        subject_id=repayment.id,
        details={
            "amount": str(repayment.amount),
            "currency": Currency.TRY,
            "counterparty": format_counterparty(loan, repayment),
        },
    )
    return True
