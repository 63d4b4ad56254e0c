"""Notifies an account's users when the outbox message of a payment has been parked."""

from collections import defaultdict

from sqlalchemy import exists, update

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import NO_ACCOUNT_ID, OutboxMessage
from kervan.common.jobs.parking import SELECT_PARKED_MESSAGES
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account, AccountType
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users

TITLE = LocalizedText(tr="Bir işleminiz gecikiyor", en="A transaction is delayed")
ONE_PAYMENT_BODY = LocalizedText(
    tr="{reference} referanslı işleminiz henüz tamamlanamadı. Ekibimiz inceliyor; "
    "lütfen yeniden göndermeyin.",
    en="Your transaction {reference} could not be completed yet. Our team is looking into it, "
    "so please do not send it again.",
)
ACCOUNT_BODY = LocalizedText(
    tr="Bu hesabınızda henüz tamamlanamayan işlem var. Ekibimiz inceliyor; "
    "lütfen yeniden göndermeyin.",
    en="Not every transaction on this account could be completed yet. Our team is looking into "
    "it, so please do not send anything again.",
)

LOCK_UNNOTIFIED_MESSAGES = SELECT_PARKED_MESSAGES.where(
    OutboxMessage.customer_notified_at.is_(None)
).with_for_update(skip_locked=True)
# A settlement account belongs to the bank and has no users. The `financing` package notifies the
# buyer about payments from it.
IS_FROM_SETTLEMENT_ACCOUNT = exists().where(
    Account.id == OutboxMessage.account_id, Account.type == AccountType.SETTLEMENT
)
LOCK_CUSTOMER_MESSAGES = LOCK_UNNOTIFIED_MESSAGES.where(
    OutboxMessage.account_id != NO_ACCOUNT_ID, ~IS_FROM_SETTLEMENT_ACCOUNT
)


def announce_parked_payments(services: Services) -> None:
    services.run_in_transaction_sync(_notify_by_account)


def _notify_by_account(transaction: Transaction) -> None:
    """Send one notice per account, because the rows of a bulk payment are parked together."""
    messages_by_account_id: defaultdict[str, list[OutboxMessage]] = defaultdict(list)
    for message in transaction.fetch_all(LOCK_CUSTOMER_MESSAGES):
        messages_by_account_id[message.account_id].append(message)
    for account_id, messages in messages_by_account_id.items():
        reference = messages[0].reference if len(messages) == 1 else None
        body = ONE_PAYMENT_BODY.fill_template(reference=reference) if reference else ACCOUNT_BODY
        notice = Notice(TITLE, body, NotificationTarget.ACCOUNT, account_id)
        notify_account_users(transaction, account_id, notice)
        transaction.execute(
            update(OutboxMessage).where(OutboxMessage.id.in_([item.id for item in messages])),
            customer_notified_at=transaction.now,
        )
