"""Finds the already debited payment behind a parked message, and the functions that settle it."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal

from kervan.bills import execution as bill_execution
from kervan.bills.models import BillPayment, BillPaymentStatus
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import OutboxMessage
from kervan.gateways import Gateways
from kervan.gateways.movements import MovementCancellation
from kervan.qr.merchants import accept_payment, reverse_payment
from kervan.qr.models import QrSession, QrSessionKind, QrSessionStatus
from kervan.qr.sessions import SUBMIT_ORDER_TOPIC
from kervan.transfers.execution import SUBMIT_PAYMENT_TOPIC, accept_transfer, fail_transfer
from kervan.transfers.models import Transfer, TransferStatus


@dataclass(frozen=True, slots=True)
class ParkedPayment:
    id: str
    reference: str
    # In TRY.
    amount: Decimal
    recipient_name: str
    # Called with `id`. Locks and refunds the payment, unless it was refunded concurrently.
    refund: Callable[[Transaction, str], None]
    # Called with `id`. Marks the payment as paid by the core service.
    accept: Callable[[Transaction, str], None]
    # Called with `reference`. Cancels the payment at the service that it was submitted to.
    cancel: Callable[[Gateways, str], MovementCancellation] = lambda gateways, reference: (
        gateways.movements.cancel_movement(reference)
    )


def find_parked_payment(transaction: Transaction, message: OutboxMessage) -> ParkedPayment | None:
    find_payment = PAYMENT_FINDERS.get(message.topic)
    if find_payment is None or message.subject_id is None:
        return None
    return find_payment(transaction, message.subject_id)


def _find_transfer(transaction: Transaction, transfer_id: str) -> ParkedPayment | None:
    transfer = transaction.get_record(Transfer, transfer_id)
    if transfer.status is not TransferStatus.SENT:
        return None
    return ParkedPayment(
        transfer.id,
        transfer.reference,
        transfer.amount,
        transfer.to_name,
        _refund_transfer,
        _accept_transfer,
    )


def _refund_transfer(transaction: Transaction, transfer_id: str) -> None:
    fail_transfer(transaction, transaction.get_record(Transfer, transfer_id, lock=True), None)


def _accept_transfer(transaction: Transaction, transfer_id: str) -> None:
    accept_transfer(transaction, transaction.get_record(Transfer, transfer_id, lock=True))


def _find_merchant_payment(transaction: Transaction, session_id: str) -> ParkedPayment | None:
    """Return None for an ATM order: it has only a hold, which the session's timeout releases."""
    session = transaction.get_record(QrSession, session_id)
    is_paid = session.kind is QrSessionKind.MERCHANT and session.status is QrSessionStatus.COMPLETED
    if not is_paid or session.amount is None:
        return None
    return ParkedPayment(
        session.id, session.reference, session.amount, session.name, reverse_payment, accept_payment
    )


def _find_bill_payment(transaction: Transaction, payment_id: str) -> ParkedPayment | None:
    payment = transaction.get_record(BillPayment, payment_id)
    if payment.status is not BillPaymentStatus.IN_PROGRESS:
        return None
    return ParkedPayment(
        payment.id,
        payment.reference,
        payment.amount,
        payment.biller_name,
        bill_execution.refund_payment,
        bill_execution.accept_payment,
        lambda gateways, reference: gateways.billers.cancel_payment(reference),
    )


PAYMENT_FINDERS: dict[str, Callable[[Transaction, str], ParkedPayment | None]] = {
    SUBMIT_PAYMENT_TOPIC.name: _find_transfer,
    SUBMIT_ORDER_TOPIC.name: _find_merchant_payment,
    bill_execution.SUBMIT_BILL_PAYMENT_TOPIC.name: _find_bill_payment,
}
