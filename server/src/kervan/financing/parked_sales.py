"""Notifies the buyer when the outbox message for the payment to their seller has been parked."""

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.financing.seller_payments import SETTLEMENT_ACCOUNT_ID
from kervan.notifications.parked_payments import LOCK_UNNOTIFIED_MESSAGES, TITLE
from kervan.notifications.sending import Notice, notify_users
from kervan.transfers.models import Transfer

BODY = LocalizedText(
    tr="Finansmanınız için {seller} adlı satıcıya yapılan ödeme henüz tamamlanamadı. "
    "Ekibimiz inceliyor.",
    en="The payment to {seller} for your financing could not be completed yet. "
    "Our team is looking into it.",
)
LOCK_SELLER_MESSAGES = LOCK_UNNOTIFIED_MESSAGES.where(
    OutboxMessage.account_id == SETTLEMENT_ACCOUNT_ID
)


def announce_parked_seller_payments(services: Services) -> None:
    services.run_in_transaction_sync(_notify_buyers)


def _notify_buyers(transaction: Transaction) -> None:
    for message in transaction.fetch_all(LOCK_SELLER_MESSAGES):
        transfer = transaction.get_record(Transfer, str(message.subject_id))
        notice = Notice(TITLE, BODY.fill_template(seller=transfer.to_name))
        notify_users(transaction, [transfer.maker_id], notice)
        transaction.update_record(OutboxMessage, message, customer_notified_at=transaction.now)
