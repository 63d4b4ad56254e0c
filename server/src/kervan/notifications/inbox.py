from sqlalchemy import bindparam, func, select, update

from kervan.auth.actor import Actor
from kervan.common.database.paging import PageRequest, fetch_page, force_index
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.notifications.models import Notification
from kervan.notifications.schemas import NotificationResponse, UnreadNotificationsResponse

NEWEST_UNREAD_COUNT = 5
MAX_UNREAD_COUNT = 100

UNREAD_INDEX_NAME = "ix_notifications_user_id_read_at"
IS_UNREAD = (Notification.user_id == bindparam("reader_id"), Notification.read_at.is_(None))
COUNT_UNREAD = select(func.count()).select_from(
    select(Notification.id).where(*IS_UNREAD).limit(MAX_UNREAD_COUNT).subquery()
)
SELECT_NEWEST_UNREAD = (
    force_index(select(Notification), Notification, UNREAD_INDEX_NAME)
    .where(*IS_UNREAD)
    .order_by(Notification.id.desc())
    .limit(NEWEST_UNREAD_COUNT)
)
UPDATE_UNREAD = (
    update(Notification).with_hint(f"FORCE INDEX ({UNREAD_INDEX_NAME})").where(*IS_UNREAD)
)


def list_notifications(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[NotificationResponse]:
    statement = select(Notification).where(Notification.user_id == actor.user_id)
    notifications, next_cursor = fetch_page(
        transaction, Notification, statement, page, "ix_notifications_user_id_id"
    )
    items = [_build_notification_response(actor, notification) for notification in notifications]
    return Page(items=items, next_cursor=next_cursor)


def summarize_unread(transaction: Transaction, actor: Actor) -> UnreadNotificationsResponse:
    newest = transaction.fetch_all(SELECT_NEWEST_UNREAD, reader_id=actor.user_id)
    return UnreadNotificationsResponse(
        unread_count=transaction.execute(COUNT_UNREAD, reader_id=actor.user_id).scalar_one(),
        newest_items=[_build_notification_response(actor, notification) for notification in newest],
    )


def mark_read(transaction: Transaction, actor: Actor, notification_id: str) -> NotificationResponse:
    notification = transaction.get_record(Notification, notification_id)
    if notification.user_id != actor.user_id:
        raise NotFoundError("Notification", notification_id)
    read_at = notification.read_at or transaction.now
    return _build_notification_response(
        actor, transaction.update_record(Notification, notification, read_at=read_at)
    )


def mark_all_read(transaction: Transaction, actor: Actor) -> None:
    transaction.execute(UPDATE_UNREAD, reader_id=actor.user_id, read_at=transaction.now)


def _build_notification_response(actor: Actor, notification: Notification) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        title=notification.title[actor.language],
        body=notification.body[actor.language],
        target=notification.target,
        target_id=notification.target_id,
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )
