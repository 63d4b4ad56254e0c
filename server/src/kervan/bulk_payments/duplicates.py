"""Finds an earlier file that pays the same amounts to the same IBANs."""

from collections import Counter
from datetime import date, timedelta

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, BulkPaymentStatus
from kervan.bulk_payments.payment_dates import MAX_LEAD_TIME
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import force_index
from kervan.common.database.transaction import Transaction

# Shorter than a month, so that next month's unchanged payroll is no duplicate.
DUPLICATE_PERIOD = timedelta(days=20)
MAX_CANDIDATE_COUNT = 5
PAYING_STATUSES = (
    BulkPaymentStatus.PENDING_APPROVAL,
    BulkPaymentStatus.SCHEDULED,
    BulkPaymentStatus.PROCESSING,
    BulkPaymentStatus.COMPLETED,
)


def find_duplicate(
    transaction: Transaction, actor: Actor, bulk_payment: BulkPayment
) -> BulkPayment | None:
    """Returns a recent file with the same IBANs and amounts as `bulk_payment`, or None.

    The comparison ignores the file's name and format, the row order and the descriptions.
    """
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    statement = (
        force_index(
            select(BulkPayment), BulkPayment, "ix_bulk_payments_customer_id_amount_created_at"
        )
        .where(
            BulkPayment.customer_id == bulk_payment.customer_id,
            BulkPayment.amount == bulk_payment.amount,
            BulkPayment.created_at >= transaction.now - DUPLICATE_PERIOD - MAX_LEAD_TIME,
            BulkPayment.account_id.in_(account_ids),
            BulkPayment.status.in_(PAYING_STATUSES),
            BulkPayment.id != bulk_payment.id,
        )
        .order_by(BulkPayment.created_at.desc())
        .limit(MAX_CANDIDATE_COUNT)
    )
    for other in transaction.fetch_all(statement):
        is_near = abs(_get_due_day(other) - _get_due_day(bulk_payment)) <= DUPLICATE_PERIOD
        if is_near and _count_payments(transaction, other) == _count_payments(
            transaction, bulk_payment
        ):
            return other
    return None


def _get_due_day(bulk_payment: BulkPayment) -> date:
    return bulk_payment.payment_date or get_local_date(bulk_payment.created_at)


def _count_payments(transaction: Transaction, bulk_payment: BulkPayment) -> Counter[object]:
    statement = select(BulkPaymentRow.iban, BulkPaymentRow.amount).where(
        BulkPaymentRow.bulk_payment_id == bulk_payment.id
    )
    return Counter(map(tuple, transaction.execute(statement)))
