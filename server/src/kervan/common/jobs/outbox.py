"""The transactional outbox.

A message is inserted in the transaction that causes it, and is delivered at least once.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject, TextColumn
from kervan.common.database.transaction import Transaction

NO_ACCOUNT_ID = ""


class Queue(StrEnum):
    """Each queue has its own threads, so a backlog or a hung gateway delays no other queue."""

    PAYMENTS = "payments"
    BATCH_PAYMENTS = "batch_payments"
    SMS = "sms"
    PUSH = "push"
    # A `RecordJob` enqueues one message per record in one of these two queues.
    DUE_RECORDS = "due_records"
    BULK_FILES = "bulk_files"


@dataclass(frozen=True, slots=True)
class Topic:
    # The name is stored with each message, so it must never change.
    name: str
    queue: Queue


@dataclass(frozen=True, slots=True)
class PaymentSubject:
    """The payment that a message submits."""

    id: str
    account_id: str
    reference: str


class OutboxMessage(Entity, kw_only=True):
    __tablename__ = "outbox_messages"
    __table_args__ = (Index("ix_outbox_due", "parked_at", "queue", "account_id", "available_at"),)

    queue: Mapped[Queue] = mapped_column(server_default=Queue.PAYMENTS)
    topic: Mapped[str]
    payload: Mapped[JsonObject]
    # Used for round-robin delivery, and to notify the account's users if the message is parked.
    account_id: Mapped[str] = mapped_column(default=NO_ACCOUNT_ID, server_default=NO_ACCOUNT_ID)
    # The id of the payment, or of the record that a `RecordJob` processes.
    subject_id: Mapped[str | None] = mapped_column(default=None, index=True)
    reference: Mapped[str | None] = mapped_column(default=None)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The type of the last attempt's error, and the HTTP status if a gateway answered.
    error_type: Mapped[TextColumn | None] = mapped_column(default=None)
    error_status: Mapped[int | None] = mapped_column(default=None)
    created_at: Mapped[datetime]
    available_at: Mapped[datetime]
    # A parked message is not delivered until staff retry it.
    parked_at: Mapped[datetime | None] = mapped_column(default=None)
    customer_notified_at: Mapped[datetime | None] = mapped_column(default=None)


def enqueue_message(transaction: Transaction, topic: Topic, **payload: str) -> None:
    enqueue_messages(transaction, topic, [payload])


def enqueue_messages(
    transaction: Transaction, topic: Topic, payloads: Sequence[JsonObject]
) -> None:
    transaction.insert_records([build_message(transaction, topic, item) for item in payloads])


def enqueue_payment(
    transaction: Transaction, topic: Topic, subject: PaymentSubject, **payload: str
) -> None:
    """Enqueue a payment. A job's payment uses the batch queue, so it delays no interactive one."""
    message = build_message(transaction, topic, payload)
    message.subject_id = subject.id
    message.account_id = subject.account_id
    message.reference = subject.reference
    if transaction.is_batch:
        message.queue = Queue.BATCH_PAYMENTS
    transaction.insert_record(message)


def build_message(transaction: Transaction, topic: Topic, payload: JsonObject) -> OutboxMessage:
    return OutboxMessage(
        queue=topic.queue,
        topic=topic.name,
        payload=payload,
        created_at=transaction.now,
        available_at=transaction.now,
    )
