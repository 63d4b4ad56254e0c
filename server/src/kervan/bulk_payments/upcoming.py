from datetime import date

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.bulk_payments.models import BulkPayment
from kervan.bulk_payments.scheduling import IS_SCHEDULED
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.upcoming_payments import UpcomingPayment, UpcomingPaymentKind


def list_upcoming_payments(
    transaction: Transaction, actor: Actor, end_date: date
) -> list[UpcomingPayment]:
    if not actor.is_corporate:
        return []
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    statement = select(BulkPayment).where(
        IS_SCHEDULED, BulkPayment.account_id.in_(account_ids), BulkPayment.payment_date <= end_date
    )
    return [
        UpcomingPayment(
            kind=UpcomingPaymentKind.PAYROLL,
            subject_id=bulk_payment.id,
            counterparty=bulk_payment.file_name,
            due_date=bulk_payment.payment_date or end_date,
            amount=bulk_payment.amount + bulk_payment.fee,
            currency=bulk_payment.currency,
            account_id=bulk_payment.account_id,
            is_automatic=True,
        )
        for bulk_payment in transaction.fetch_all(statement)
    ]
