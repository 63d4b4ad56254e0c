"""Notifies the customer once before each installment's due date, and once if it is missed."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import Select, select

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords
from kervan.common.money import ZERO
from kervan.loans import notices
from kervan.loans.models import Loan, LoanInstallment
from kervan.loans.queries import IS_UNPAID_INSTALLMENT
from kervan.payment_controls.automatic_payments import get_latest_due_date


def select_loan_ids_due_by(last_date: date) -> Select[str]:
    """Selects a loan's id once for each of its unpaid installments due by `last_date`."""
    return (
        select(Loan.id)
        .join(LoanInstallment, IS_UNPAID_INSTALLMENT)
        .where(Loan.next_due_date <= last_date, LoanInstallment.due_date <= last_date)
    )


def select_loans_to_remind(transaction: Transaction) -> DueRecords:
    today = _get_notice_date(transaction)
    return (
        select_loan_ids_due_by(_get_reminder_window_end(transaction))
        .where(LoanInstallment.due_date > today)
        .where(LoanInstallment.number > Loan.reminded_installment_number)
    )


def send_reminder(transaction: Transaction, loan_id: str) -> None:
    loan = transaction.get_record(Loan, loan_id, lock=True)
    today = _get_notice_date(transaction)
    for row in _list_unpaid_installments(transaction, loan, _get_reminder_window_end(transaction)):
        if row.due_date > today and row.number > loan.reminded_installment_number:
            notices.notify_upcoming_installment(transaction, loan, row.amount, row.due_date)
            transaction.update_record(Loan, loan, reminded_installment_number=row.number)


def select_overdue_loans(transaction: Transaction) -> DueRecords:
    """Selects the overdue loans without automatic collection that need a notification.

    A failed automatic collection sends its own notification on the due date.
    """
    return (
        select_loan_ids_due_by(_get_notice_date(transaction) - timedelta(days=1))
        .where(Loan.collection_account_id.is_(None))
        .where(LoanInstallment.number > Loan.missed_installment_number)
        .distinct()
    )


def send_overdue_notice(transaction: Transaction, loan_id: str) -> None:
    loan = transaction.get_record(Loan, loan_id, lock=True)
    notify_missed_installments(transaction, loan, _get_notice_date(transaction) - timedelta(days=1))


def notify_missed_installments(transaction: Transaction, loan: Loan, last_date: date) -> None:
    """Notifies the payers of the total that is unpaid and due by `last_date`.

    Does nothing if the last of those installments was already reported. `loan` is locked.
    """
    rows = _list_unpaid_installments(transaction, loan, last_date)
    if rows and rows[-1].number > loan.missed_installment_number:
        notices.notify_unpaid_amount(transaction, loan, sum((row.amount for row in rows), ZERO))
        transaction.update_record(Loan, loan, missed_installment_number=rows[-1].number)


def _get_notice_date(transaction: Transaction) -> date:
    """Returns the date that notifications treat as today.

    It advances at `scheduled_transfer_time`, so that no notification is sent at midnight.
    """
    return get_latest_due_date(transaction.settings, transaction.now)


def _get_reminder_window_end(transaction: Transaction) -> date:
    notice_period = timedelta(days=transaction.settings.installment_reminder_days)
    return _get_notice_date(transaction) + notice_period


def _list_unpaid_installments(
    transaction: Transaction, loan: Loan, last_date: date
) -> Sequence[LoanInstallment]:
    return transaction.fetch_all(
        select(LoanInstallment)
        .join(Loan, IS_UNPAID_INSTALLMENT)
        .where(Loan.id == loan.id, LoanInstallment.due_date <= last_date)
        .order_by(LoanInstallment.number)
    )
