from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import and_, bindparam, or_, select

from kervan.auth.models import Permission, User
from kervan.common.database import Transaction
from kervan.common.outbox import enqueue_message
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.notifications.models import Notification, NotificationTarget

SMS_TOPIC = "sms.send"

SELECT_ACCOUNT_USER_IDS = (
    select(User.id)
    .join(Account, Account.customer_id == User.customer_id)
    .outerjoin(Permission, and_(Permission.user_id == User.id, Permission.account_id == Account.id))
    .where(
        Account.id == bindparam("account_id"),
        User.is_active,
        or_(User.role.is_(None), Permission.user_id.is_not(None)),
    )
)


@dataclass(frozen=True, slots=True)
class Notice:
    """`title` appears on the lock screen, so it holds no amount and no name. `body` may."""

    title: LocalizedText
    body: LocalizedText
    target: NotificationTarget | None = None
    target_id: str | None = None


def build_notification(transaction: Transaction, user_id: str, notice: Notice) -> Notification:
    return Notification(
        user_id=user_id,
        title={"tr": notice.title.tr, "en": notice.title.en},
        body={"tr": notice.body.tr, "en": notice.body.en},
        target=notice.target,
        target_id=notice.target_id,
        created_at=transaction.now,
    )


def notify_users(transaction: Transaction, user_ids: Iterable[str], notice: Notice) -> None:
    transaction.insert_records(
        [build_notification(transaction, user_id, notice) for user_id in user_ids]
    )


def notify_account_users(transaction: Transaction, account_id: str, notice: Notice) -> None:
    """Notify everyone who can see the account."""
    user_ids = transaction.execute(SELECT_ACCOUNT_USER_IDS, account_id=account_id).scalars().all()
    notify_users(transaction, user_ids, notice)


def enqueue_sms(transaction: Transaction, phone: str, text: str) -> None:
    """Send an SMS through the outbox. `text` is stored, so it holds no secret."""
    enqueue_message(transaction, SMS_TOPIC, phone=phone, text=text)
