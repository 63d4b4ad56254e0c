from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import and_, bindparam, func, insert, or_, select

from kervan.auth.models import Permission, User
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import Queue, Topic, enqueue_message
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.notifications.models import Notification, NotificationTarget

SMS_TOPIC = Topic("sms.send", Queue.SMS)

NOTICE_COLUMNS = (
    Notification.title,
    Notification.body,
    Notification.target,
    Notification.target_id,
    Notification.created_at,
)
SELECT_ACCOUNT_NOTIFICATIONS = (
    select(
        # All rows share `id_prefix`, so the random suffix of each user's id makes their ids unique.
        func.concat(bindparam("id_prefix"), func.right(User.id, 16)),
        User.id,
        *(bindparam(column.key, type_=column.type) for column in NOTICE_COLUMNS),
    )
    .join(Account, Account.customer_id == User.customer_id)
    .outerjoin(Permission, and_(Permission.user_id == User.id, Permission.account_id == Account.id))
    .where(
        Account.id == bindparam("account_id"),
        User.is_active,
        or_(User.role.is_(None), Permission.user_id.is_not(None)),
    )
)
# Under READ COMMITTED, INSERT ... SELECT does not lock the selected rows.
INSERT_ACCOUNT_NOTIFICATIONS = insert(Notification).from_select(
    [Notification.id, Notification.user_id, *NOTICE_COLUMNS], SELECT_ACCOUNT_NOTIFICATIONS
)


@dataclass(frozen=True, slots=True)
class Notice:
    """A notification's content. `title` appears on the lock screen: put no amount or name in it."""

    title: LocalizedText
    body: LocalizedText
    target: NotificationTarget | None = None
    target_id: str | None = None


def build_notification(transaction: Transaction, user_id: str, notice: Notice) -> Notification:
    return Notification(user_id=user_id, **_get_notice_values(transaction, notice))


def notify_users(transaction: Transaction, user_ids: Iterable[str], notice: Notice) -> None:
    transaction.insert_records(
        [build_notification(transaction, user_id, notice) for user_id in user_ids]
    )


def notify_account_users(transaction: Transaction, account_id: str, notice: Notice) -> None:
    """Notify everyone who can see the account."""
    transaction.execute(
        INSERT_ACCOUNT_NOTIFICATIONS,
        account_id=account_id,
        id_prefix=generate_id(),
        **_get_notice_values(transaction, notice),
    )


def enqueue_sms(transaction: Transaction, phone: str, text: str) -> None:
    """Send an SMS through the outbox. `text` is stored there, so it must contain no secret."""
    enqueue_message(transaction, SMS_TOPIC, phone=phone, text=text)


def _get_notice_values(transaction: Transaction, notice: Notice) -> dict[str, Any]:
    return {
        "title": {"tr": notice.title.tr, "en": notice.title.en},
        "body": {"tr": notice.body.tr, "en": notice.body.en},
        "target": notice.target,
        "target_id": notice.target_id,
        "created_at": transaction.now,
    }
