"""Retries a failed outbox message with backoff, and parks it for staff after repeated failures."""

from datetime import timedelta
from http import HTTPStatus

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.exc import InterfaceError, OperationalError

from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.jobs.outbox import OutboxMessage
from kervan.gateways.http import GatewayError

MAX_BACKOFF_SECONDS = 600
MAX_PERMANENT_ATTEMPT_COUNT = 3
# A transient error parks a message only after both this many attempts and MAX_OUTAGE_DURATION.
MIN_OUTAGE_ATTEMPT_COUNT = 10
MAX_OUTAGE_DURATION = timedelta(hours=24)
# These 4xx statuses concern the connection or the API key, not the message, so a retry can succeed.
TRANSIENT_CLIENT_STATUSES = (
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.REQUEST_TIMEOUT,
    HTTPStatus.TOO_MANY_REQUESTS,
)

IS_PARKED = OutboxMessage.parked_at.is_not(None)
SELECT_PARKED_MESSAGES = select(OutboxMessage).where(IS_PARKED)
logger = structlog.get_logger()


def record_failure(transaction: Transaction, message: OutboxMessage, error: BaseException) -> None:
    attempt_count = message.attempt_count + 1
    if is_transient_error(error):
        is_old = transaction.now - message.created_at >= MAX_OUTAGE_DURATION
        must_park = is_old and attempt_count >= MIN_OUTAGE_ATTEMPT_COUNT
    else:
        must_park = attempt_count >= MAX_PERMANENT_ATTEMPT_COUNT
    status = error.status if isinstance(error, GatewayError) else None
    backoff = timedelta(seconds=min(2**message.attempt_count, MAX_BACKOFF_SECONDS))
    transaction.update_record(
        OutboxMessage,
        message,
        attempt_count=attempt_count,
        error_type=type(error).__name__,
        error_status=status,
        available_at=transaction.now + backoff,
        parked_at=transaction.now if must_park else None,
    )
    log = logger.error if must_park else logger.warning
    log(
        "outbox_message_parked" if must_park else "outbox_delivery_failed",
        id=message.id,
        topic=message.topic,
        subject_id=message.subject_id,
        reference=message.reference,
        status=status,
        attempt_count=attempt_count,
        exc_info=error,
    )


def lock_parked_message(transaction: Transaction, message_id: str) -> OutboxMessage:
    statement = SELECT_PARKED_MESSAGES.where(OutboxMessage.id == message_id).with_for_update()
    message = transaction.fetch_one(statement)
    if message is None:
        raise NotFoundError("parked OutboxMessage", message_id)
    return message


def retry_parked_message(transaction: Transaction, message_id: str) -> OutboxMessage:
    """Make a parked message due again with the same reference, and return its previous state."""
    message = lock_parked_message(transaction, message_id)
    transaction.execute(
        update(OutboxMessage).where(OutboxMessage.id == message_id),
        parked_at=None,
        attempt_count=0,
        available_at=transaction.now,
    )
    return message


def discard_parked_message(transaction: Transaction, message_id: str) -> OutboxMessage:
    """Delete a parked message and return it.

    The caller must settle its payment. A `RecordJob` enqueues its record again if that is still
    due.
    """
    message = lock_parked_message(transaction, message_id)
    transaction.execute(delete(OutboxMessage).where(OutboxMessage.id == message_id))
    return message


def is_transient_error(error: BaseException) -> bool:
    if isinstance(error, GatewayError):
        is_client_error = error.status is not None and 400 <= error.status < 500
        return not is_client_error or error.status in TRANSIENT_CLIENT_STATUSES
    return isinstance(error, OperationalError | InterfaceError | OSError)
