from datetime import date

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.loans.models import Loan, LoanInstallment
from kervan.loans.queries import IS_UNPAID_INSTALLMENT
from kervan.payment_controls.upcoming_payments import UpcomingPayment, UpcomingPaymentKind


def list_upcoming_payments(
    transaction: Transaction, actor: Actor, end_date: date
) -> list[UpcomingPayment]:
    """Returns the unpaid installments due by `end_date`.

    `account_id` is None if `actor` cannot see the collection account.
    """
    rows = transaction.execute(
        select(
            Loan.id,
            Loan.seller_name,
            Loan.collection_account_id,
            LoanInstallment.due_date,
            LoanInstallment.amount,
        )
        .join(LoanInstallment, IS_UNPAID_INSTALLMENT)
        .where(Loan.customer_id == actor.customer_id, LoanInstallment.due_date <= end_date)
        .order_by(LoanInstallment.due_date, Loan.id)
    ).all()
    visible_ids = {access.account.id for access in list_account_access(transaction, actor)}
    return [
        UpcomingPayment(
            kind=UpcomingPaymentKind.FINANCING_INSTALLMENT,
            subject_id=loan_id,
            counterparty=seller_name,
            due_date=due_date,
            amount=amount,
            currency=Currency.TRY,
            account_id=account_id if account_id in visible_ids else None,
            is_automatic=account_id is not None,
        )
        for loan_id, seller_name, account_id, due_date, amount in rows
    ]
