"""Builds the Payment that is used to check a bulk payment against its maker's limits."""

from datetime import datetime

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess
from kervan.auth.security_period import get_security_period
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.payment_controls.limits import exceeds_limit
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.payment_controls.personal_limits import exceeds_security_period
from kervan.transfers.known_recipients import list_known_ibans


def build_bulk_payment(
    transaction: Transaction,
    maker: Actor,
    bulk_payment: BulkPayment,
    instructed_at: datetime | None = None,
) -> Payment:
    exempt_amount = ZERO
    if get_security_period(transaction, maker) is not None:
        rows = transaction.fetch_all(
            select(BulkPaymentRow).where(
                BulkPaymentRow.bulk_payment_id == bulk_payment.id, BulkPaymentRow.problem.is_(None)
            )
        )
        known_ibans = list_known_ibans(transaction, maker, {row.iban for row in rows})
        exempt_amount = sum((row.amount or ZERO for row in rows if row.iban in known_ibans), ZERO)
    return Payment(
        PaymentKind.BULK_PAYMENT,
        bulk_payment.id,
        bulk_payment.amount,
        bulk_payment.fee,
        bulk_payment.file_name,
        exempt_amount=exempt_amount,
        instructed_at=instructed_at,
    )


def needs_approval(
    transaction: Transaction, maker: Actor, access: AccountAccess, draft: BulkPayment
) -> bool:
    return exceeds_limit(transaction, maker, access, draft.amount) or exceeds_security_period(
        transaction, maker, draft.currency, build_bulk_payment(transaction, maker, draft)
    )
