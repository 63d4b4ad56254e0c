"""Sends each notification's title to the user's phone."""

from datetime import timedelta

from sqlalchemy import bindparam, delete, exists, or_, select, true, update

from kervan.auth.actor import Actor
from kervan.auth.models import Device, User
from kervan.common.crypto import hash_token
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import (
    Queue,
    Topic,
    enqueue_messages,
)
from kervan.common.services import Services
from kervan.gateways.push import PushMessage
from kervan.notifications.models import Notification, PushDevice
from kervan.notifications.schemas import PushDeviceRequest

PUSH_TOPIC = Topic("push.send", Queue.PUSH)
BATCH_SIZE = 500
MAX_PUSH_AGE = timedelta(days=1)

HAS_ACTIVE_PHONE = select(exists().where(Device.user_id == bindparam("user_id")))
LOCK_PENDING_IDS = (
    select(Notification.id)
    .where(Notification.is_push_pending == true())
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)
SELECT_DELIVERABLE = (
    select(
        Notification.id,
        Notification.title,
        User.language,
        PushDevice.platform,
        PushDevice.device_token,
    )
    .join(User, User.id == Notification.user_id)
    .join(PushDevice, PushDevice.user_id == User.id)
    .where(
        Notification.id.in_(bindparam("notification_ids", expanding=True)),
        Notification.read_at.is_(None),
        Notification.created_at > bindparam("cutoff"),
        User.is_active,
    )
)


def register_device(transaction: Transaction, actor: Actor, request: PushDeviceRequest) -> None:
    """Register the push token, replacing the user's old token and the token's old user."""
    transaction.get_record(User, actor.user_id, lock=True)
    if (
        actor.device_id is None
        and transaction.execute(HAS_ACTIVE_PHONE, user_id=actor.user_id).scalar()
    ):
        # The user has another active phone, which must keep receiving security warnings. So the
        # token is not registered, and is only detached from its previous user.
        transaction.execute(
            delete(PushDevice).where(
                PushDevice.id == hash_token(request.device_token),
                PushDevice.user_id != actor.user_id,
            )
        )
        return
    device_id = hash_token(request.device_token)
    transaction.execute(
        delete(PushDevice).where(
            or_(PushDevice.id == device_id, PushDevice.user_id == actor.user_id)
        )
    )
    transaction.insert_record(
        PushDevice(
            id=device_id,
            user_id=actor.user_id,
            platform=request.platform,
            device_token=request.device_token,
        )
    )


def queue_pending_pushes(services: Services) -> None:
    while services.run_in_transaction_sync(_queue_batch) == BATCH_SIZE:
        pass


def deliver_push(services: Services, payload: JsonObject) -> None:
    """Send one push. Each attempt reloads the token, so a retry never reaches a replaced device."""
    for message in services.run_in_transaction_sync(_build_messages, [payload["notification_id"]]):
        if services.gateways.push.send_push(message).status == "unregistered":
            statement = delete(PushDevice).where(PushDevice.id == hash_token(message.device_token))
            services.run_in_transaction_sync(Transaction.execute, statement)


def _queue_batch(transaction: Transaction) -> int:
    notification_ids = list(transaction.execute(LOCK_PENDING_IDS).scalars())
    if notification_ids:
        messages = _build_messages(transaction, notification_ids)
        payloads = [{"notification_id": message.notification_id} for message in messages]
        enqueue_messages(transaction, PUSH_TOPIC, payloads)
        transaction.execute(
            update(Notification).where(Notification.id.in_(notification_ids)), is_push_pending=False
        )
    return len(notification_ids)


def _build_messages(transaction: Transaction, notification_ids: list[str]) -> list[PushMessage]:
    rows = transaction.execute(
        SELECT_DELIVERABLE, notification_ids=notification_ids, cutoff=transaction.now - MAX_PUSH_AGE
    )
    return [
        PushMessage(
            platform=row.platform,
            device_token=row.device_token,
            title=row.title[row.language],
            notification_id=row.id,
        )
        for row in rows
    ]
