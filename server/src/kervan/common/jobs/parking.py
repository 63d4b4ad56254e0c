"""What happens to a message that fails: it is retried with backoff, and in the end parked."""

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
# An outage parks a message once it has failed this often and is this old.
MIN_OUTAGE_ATTEMPT_COUNT = 10
MAX_OUTAGE_DURATION = timedelta(hours=24)
# These describe the connection or the bank's key, not the message.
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
    """Return the message as it was parked. A payment is sent again under the same reference."""
    message = lock_parked_message(transaction, message_id)
    transaction.execute(
        update(OutboxMessage).where(OutboxMessage.id == message_id),
        parked_at=None,
        attempt_count=0,
        available_at=transaction.now,
    )
    return message


def discard_parked_message(transaction: Transaction, message_id: str) -> OutboxMessage:
    """The caller settles its payment. A job's record that is still due is queued again."""
    message = lock_parked_message(transaction, message_id)
    transaction.execute(delete(OutboxMessage).where(OutboxMessage.id == message_id))
    return message


def is_transient_error(error: BaseException) -> bool:
    if isinstance(error, GatewayError):
        is_client_error = error.status is not None and 400 <= error.status < 500
        return not is_client_error or error.status in TRANSIENT_CLIENT_STATUSES
    return isinstance(error, OperationalError | InterfaceError | OSError)
