from datetime import date, timedelta

from kervan.bulk_payments.errors import PaymentDateError
from kervan.bulk_payments.models import BulkPayment
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction

MAX_LEAD_TIME = timedelta(days=60)


def require_payment_date(transaction: Transaction, payment_date: date | None) -> None:
    today = get_local_date(transaction.now)
    if payment_date is not None and not today <= payment_date <= today + MAX_LEAD_TIME:
        raise PaymentDateError(
            f"payment_date={payment_date} is not within {MAX_LEAD_TIME.days} days from {today}",
            field="paymentDate",
        )


def is_dated_ahead(transaction: Transaction, bulk_payment: BulkPayment) -> bool:
    payment_date = bulk_payment.payment_date
    return payment_date is not None and payment_date > get_local_date(transaction.now)
