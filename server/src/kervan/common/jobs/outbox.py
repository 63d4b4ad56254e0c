"""Effects outside the database, committed with their cause and delivered at least once."""

from collections.abc import Callable, Mapping, Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.services import Services

# A handler raises to have its message retried, and must be safe to run twice.
OutboxHandler = Callable[[Services, JsonObject], None]

BATCH_SIZE = 10
LEASE = timedelta(seconds=90)
MAX_BACKOFF_SECONDS = 600
logger = structlog.get_logger()


class OutboxMessage(Entity, kw_only=True):
    __tablename__ = "outbox_messages"

    topic: Mapped[str]
    payload: Mapped[JsonObject]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    available_at: Mapped[datetime] = mapped_column(index=True)


SELECT_DUE_MESSAGES = (
    select(OutboxMessage)
    # A sort would lock every due message, and leave none for the other workers.
    .with_hint(OutboxMessage, "FORCE INDEX (ix_outbox_messages_available_at)")
    .where(OutboxMessage.available_at <= bindparam("now"))
    .order_by(OutboxMessage.available_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)
UPDATE_MESSAGES = update(OutboxMessage).where(
    OutboxMessage.id.in_(bindparam("message_ids", expanding=True))
)
DELETE_MESSAGE = delete(OutboxMessage).where(OutboxMessage.id == bindparam("message_id"))


def enqueue_message(transaction: Transaction, topic: str, **payload: str) -> None:
    enqueue_messages(transaction, topic, [payload])


def enqueue_messages(transaction: Transaction, topic: str, payloads: Sequence[JsonObject]) -> None:
    now = transaction.now
    transaction.insert_records(
        [
            OutboxMessage(topic=topic, payload=payload, created_at=now, available_at=now)
            for payload in payloads
        ]
    )


def deliver_due_messages(services: Services, handlers: Mapping[str, OutboxHandler]) -> int:
    """Deliver one batch and return its size."""
    messages = services.run_in_transaction_sync(_lease_due_messages)
    for message in messages:
        try:
            handlers[message.topic](services, message.payload)
        except Exception as error:
            logger.warning(
                "outbox_delivery_failed", topic=message.topic, id=message.id, exc_info=error
            )
            services.run_in_transaction_sync(_schedule_retry, message)
        else:
            services.run_in_transaction_sync(
                Transaction.execute, DELETE_MESSAGE, message_id=message.id
            )
    return len(messages)


def _lease_due_messages(transaction: Transaction) -> Sequence[OutboxMessage]:
    """Hide a batch from other workers. If this one dies, it reappears after `LEASE`."""
    messages = transaction.fetch_all(SELECT_DUE_MESSAGES, now=transaction.now)
    if messages:
        message_ids = [message.id for message in messages]
        transaction.execute(
            UPDATE_MESSAGES, message_ids=message_ids, available_at=transaction.now + LEASE
        )
    return messages


def _schedule_retry(transaction: Transaction, message: OutboxMessage) -> None:
    backoff = timedelta(seconds=min(2**message.attempt_count, MAX_BACKOFF_SECONDS))
    transaction.update_record(
        OutboxMessage,
        message,
        attempt_count=message.attempt_count + 1,
        available_at=transaction.now + backoff,
    )
