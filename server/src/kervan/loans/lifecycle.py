"""Opens a loan, and cancels one whose seller could not be paid."""

from dataclasses import asdict
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from kervan.accounts.service import can_take_payments
from kervan.common.business_days import BusinessCalendar, load_business_calendar
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency
from kervan.ledger.models import Account
from kervan.loans import queries
from kervan.loans.approval import withdraw_repayment
from kervan.loans.execution import refund_repayment
from kervan.loans.models import FinancingTerms, Loan, LoanInstallment, LoanStatus, RepaymentStatus
from kervan.loans.products import build_agreed_schedule


def open_loan(
    transaction: Transaction, terms: FinancingTerms, contract_id: str, reference: str
) -> Loan:
    """Stores the loan and its schedule. The caller pays the seller in the same transaction."""
    today, calendar = get_local_date(transaction.now), load_business_calendar(transaction)
    loan = transaction.insert_record(
        Loan(
            customer_id=terms.customer_id,
            product=terms.product,
            is_commercial=terms.is_commercial,
            seller_name=terms.seller_name,
            principal=terms.principal,
            term_months=terms.term_months,
            monthly_profit_rate=terms.monthly_profit_rate,
            kkdf_rate=terms.kkdf_rate,
            bsmv_rate=terms.bsmv_rate,
            reference=reference,
            contract_id=contract_id,
            remaining_principal=terms.principal,
            next_due_date=_get_due_date(calendar, today, 1),
            created_at=transaction.now,
        )
    )
    transaction.insert_records(
        [
            LoanInstallment(
                loan_id=loan.id, due_date=_get_due_date(calendar, today, row.number), **asdict(row)
            )
            for row in build_agreed_schedule(loan)
        ]
    )
    return loan


def cancel_loan(transaction: Transaction, loan_id: str) -> None:
    """Cancels the loan, refunds its paid repayments and withdraws any that awaits approval."""
    loan = transaction.get_record(Loan, loan_id, lock=True)
    pending_repayment = queries.find_pending_repayment(transaction, loan.id)
    if pending_repayment is not None:
        withdraw_repayment(transaction, pending_repayment.id)

    accounts = transaction.fetch_all(
        select(Account)
        .where(Account.customer_id == loan.customer_id, Account.currency == Currency.TRY)
        .order_by(Account.id)
    )
    # Never empty: a customer cannot close their last TRY account.
    open_account_ids = [account.id for account in accounts if can_take_payments(account)]
    for repayment in transaction.fetch_all(
        queries.SELECT_REPAYMENTS_BY_STATUS, loan_id=loan.id, status=RepaymentStatus.PAID
    ):
        is_open = repayment.account_id in open_account_ids
        account_id = repayment.account_id if is_open else open_account_ids[0]
        refund_repayment(transaction, loan, repayment, account_id)
    transaction.update_record(
        Loan,
        loan,
        status=LoanStatus.CANCELLED,
        paid_installment_count=0,
        remaining_principal=ZERO,
        next_due_date=None,
        closed_at=transaction.now,
        is_withdrawn=False,
    )


def _get_due_date(calendar: BusinessCalendar, opening_date: date, installment_number: int) -> date:
    day = opening_date + relativedelta(months=installment_number)
    return calendar.get_business_day_on_or_after(day)
