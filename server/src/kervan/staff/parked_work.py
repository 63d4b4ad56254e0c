"""Staff actions on parked outbox messages: retry, discard and refund."""

from collections.abc import Sequence
from dataclasses import dataclass

from anyio import to_thread
from sqlalchemy import func, select, update

from kervan.auth.models import Customer
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.jobs import parking
from kervan.common.jobs.outbox import OutboxMessage, Queue
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.staff.audit import record_staff_action
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffUser
from kervan.staff.parked_payments import ParkedPayment, find_parked_payment

# Discarding a message of these queues loses a notification and affects no balance.
DISCARDABLE_QUEUES = (Queue.SMS, Queue.PUSH)

NO_LONGER_PARKED = LocalizedText(
    "Bu işi az önce başka bir çalışan ele aldı.", "Another employee has just dealt with this item."
)
NOT_REFUNDABLE = LocalizedText("Bu iş iade edilemez.", "This item cannot be refunded.")
NOT_DISCARDABLE = LocalizedText(
    "Yalnızca SMS ve bildirimler silinebilir.", "Only an SMS or a notification can be discarded."
)
PAID_TITLE = LocalizedText("Geciken işleminiz tamamlandı", "Your delayed transaction is complete")
PAID_BODY = LocalizedText(
    "{reference} referanslı işleminiz alıcıya ödendi.", "Your transaction {reference} was paid."
)


@dataclass(frozen=True, slots=True)
class ParkedItem:
    message: OutboxMessage
    customer: Customer | None
    payment: ParkedPayment | None

    @property
    def can_discard(self) -> bool:
        return self.message.queue in DISCARDABLE_QUEUES


@dataclass(frozen=True, slots=True)
class ParkedPage:
    items: Sequence[ParkedItem]
    next_cursor: str | None
    total_count: int


def list_parked_items(transaction: Transaction, page: PageRequest) -> ParkedPage:
    messages, next_cursor = fetch_page(
        transaction, OutboxMessage, parking.SELECT_PARKED_MESSAGES, page
    )
    items = [
        ParkedItem(item, _find_customer(transaction, item), find_parked_payment(transaction, item))
        for item in messages
    ]
    count_statement = select(func.count()).where(parking.IS_PARKED)
    return ParkedPage(items, next_cursor, transaction.execute(count_statement).scalar_one())


def retry_item(transaction: Transaction, staff_user: StaffUser, message_id: str) -> None:
    message = _lock_message(transaction, message_id)
    parking.retry_parked_message(transaction, message_id)
    _record_action(transaction, staff_user, "parked_work.retried", message)


def retry_all_items(transaction: Transaction, staff_user: StaffUser) -> None:
    """Make every parked message due again, typically after a long gateway outage."""
    result = transaction.execute(
        update(OutboxMessage).where(parking.IS_PARKED),
        parked_at=None,
        attempt_count=0,
        available_at=transaction.now,
    )
    details = {"message_count": str(result.rowcount)}
    record_staff_action(transaction, staff_user, "parked_work.all_retried", None, details=details)


def discard_item(transaction: Transaction, staff_user: StaffUser, message_id: str) -> None:
    message = _lock_message(transaction, message_id)
    if message.queue not in DISCARDABLE_QUEUES:
        raise ActionConflictError(f"queue={message.queue} is not discardable", NOT_DISCARDABLE)
    parking.discard_parked_message(transaction, message_id)
    _record_action(transaction, staff_user, "parked_work.discarded", message)


async def refund_item(services: Services, staff_user: StaffUser, message_id: str) -> bool:
    """Cancel the payment at the core service, and refund it if the cancellation succeeds.

    Returns whether it was refunded. A GatewayError leaves the message parked.
    """
    payment = await services.run_in_transaction(_get_payment, message_id)
    result = await to_thread.run_sync(payment.cancel, services.gateways, payment.reference)
    is_cancelled = result.status == "cancelled"
    await services.run_in_transaction(_settle_payment, staff_user, message_id, is_cancelled)
    return is_cancelled


def _settle_payment(
    transaction: Transaction, staff_user: StaffUser, message_id: str, is_cancelled: bool
) -> None:
    payment = _get_payment(transaction, message_id)
    message = parking.discard_parked_message(transaction, message_id)
    if is_cancelled:
        payment.refund(transaction, payment.id)
    else:
        payment.accept(transaction, payment.id)
        body = PAID_BODY.fill_template(reference=payment.reference)
        notice = Notice(PAID_TITLE, body, NotificationTarget.ACCOUNT, message.account_id)
        notify_account_users(transaction, message.account_id, notice)
    action = "parked_work.refunded" if is_cancelled else "parked_work.confirmed_paid"
    _record_action(transaction, staff_user, action, message)


def _get_payment(transaction: Transaction, message_id: str) -> ParkedPayment:
    message = _lock_message(transaction, message_id)
    payment = find_parked_payment(transaction, message)
    if payment is None:
        raise ActionConflictError(f"topic={message.topic} has no refund", NOT_REFUNDABLE)
    return payment


def _lock_message(transaction: Transaction, message_id: str) -> OutboxMessage:
    try:
        return parking.lock_parked_message(transaction, message_id)
    except NotFoundError as error:
        raise ActionConflictError(error.detail, NO_LONGER_PARKED) from error


def _find_customer(transaction: Transaction, message: OutboxMessage) -> Customer | None:
    statement = select(Customer).join(Account).where(Account.id == message.account_id)
    return transaction.fetch_one(statement)


def _record_action(
    transaction: Transaction, staff_user: StaffUser, action: str, message: OutboxMessage
) -> None:
    customer = _find_customer(transaction, message)
    record_staff_action(
        transaction,
        staff_user,
        action,
        message.subject_id or message.id,
        customer_id=customer.id if customer else None,
        details={"topic": message.topic},
    )
