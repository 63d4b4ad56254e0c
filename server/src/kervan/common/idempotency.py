"""Idempotency keys: a request with the same key and body replays the first successful response."""

from collections.abc import Callable
from datetime import datetime
from typing import Any, TypeVar

from pydantic import ValidationError
from sqlalchemy import ForeignKey, String, bindparam, select
from sqlalchemy.dialects.mysql import MEDIUMTEXT, insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.crypto import hash_with_key
from kervan.common.database.models import Base
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError, ConflictError, FailedAttemptError, InvalidRequestError
from kervan.common.schemas import Schema

ResponseT = TypeVar("ResponseT", bound=Schema)

# A retry may carry a newer one-time code and is still the same request.
FIELDS_OUTSIDE_FINGERPRINT = {
    "challenge_id",
    "otp_code",
    "signature",
    "proof",
    "pin",
    "password",
    "id_card_serial",
}
# These fields were added to released routes. They are excluded unless set, so that a request from
# an older client keeps its stored fingerprint.
FIELDS_OUTSIDE_FINGERPRINT_UNLESS_SET = {
    "approval_limit",
    "can_view_salaries",
    "collect_automatically",
    "collection_account_id",
    "energy_class",
    "goods_description",
    "owns_home",
    "quote_id",
}
# Marks a key that was closed before any request used it. No keyed hash equals it.
CLOSED_FINGERPRINT = "closed"


class IdempotencyKeyReusedError(InvalidRequestError):
    code = "idempotency_key_reused"


class IdempotencyKeyClosedError(ConflictError):
    code = "idempotency_key_closed"


class OutdatedResponseError(Exception):
    """The stored response has an earlier release's schema, so it is replayed without parsing."""

    def __init__(self, response_body: str) -> None:
        super().__init__("the stored response does not match the current schema")
        self.response_body = response_body


class IdempotencyRecord(Base, kw_only=True):
    __tablename__ = "idempotency_records"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(String(128), primary_key=True)
    fingerprint: Mapped[str]
    response_body: Mapped[str] = mapped_column(MEDIUMTEXT)
    created_at: Mapped[datetime] = mapped_column(index=True)


SELECT_RECORD = select(IdempotencyRecord).where(
    IdempotencyRecord.user_id == bindparam("user_id"),
    IdempotencyRecord.idempotency_key == bindparam("idempotency_key"),
)
INSERT_UNLESS_USED = insert(IdempotencyRecord).on_duplicate_key_update(
    user_id=IdempotencyRecord.user_id
)


def close_idempotency_key(
    transaction: Transaction, user_id: str, idempotency_key: str
) -> str | None:
    """Return the response stored under the key. If there is none, close the key and return None.

    The INSERT blocks while another transaction is committing the same key. A later request with a
    closed key fails on the primary key.
    """
    transaction.execute(
        INSERT_UNLESS_USED,
        user_id=user_id,
        idempotency_key=idempotency_key,
        fingerprint=CLOSED_FINGERPRINT,
        response_body="",
        created_at=transaction.now,
    )
    record = transaction.execute(
        SELECT_RECORD, user_id=user_id, idempotency_key=idempotency_key
    ).one()
    return None if record.fingerprint == CLOSED_FINGERPRINT else str(record.response_body)


def serialize_request(path: str, body: Schema | None) -> str:
    if body is None:
        return path
    exclusions = _build_exclusions(body) | dict.fromkeys(FIELDS_OUTSIDE_FINGERPRINT, True)
    return path + body.model_dump_json(exclude=exclusions)


def _build_exclusions(value: object) -> dict[Any, Any]:
    """Return pydantic's `exclude` argument for the unset fields of `value`, at any depth."""
    if isinstance(value, list):
        return {index: _build_exclusions(item) for index, item in enumerate(value)}
    if not isinstance(value, Schema):
        return {}
    unset_names = FIELDS_OUTSIDE_FINGERPRINT_UNLESS_SET - value.model_fields_set
    return {name: name in unset_names or _build_exclusions(item) for name, item in value}


def execute_once(
    transaction: Transaction,
    user_id: str,
    idempotency_key: str,
    serialized_request: str,
    response_type: type[ResponseT],
    operation: Callable[[], ResponseT],
) -> ResponseT:
    """Run `operation` and store its response in the same transaction.

    A repeated request either fails inside `operation` or violates the record's primary key. Both
    cases roll back and return the stored response, so a first request needs no SELECT.
    """
    fingerprint = hash_with_key(transaction.settings, "idempotency", serialized_request)
    try:
        response = operation()
        transaction.insert_record(
            IdempotencyRecord(
                user_id=user_id,
                idempotency_key=idempotency_key,
                fingerprint=fingerprint,
                response_body=response.model_dump_json(),
                created_at=transaction.now,
            )
        )
    except FailedAttemptError:
        # Re-raise without a rollback, so that a wrong one-time code counts even under a used key.
        raise
    except (ApiError, IntegrityError):
        record = transaction.fetch_one(
            SELECT_RECORD, user_id=user_id, idempotency_key=idempotency_key
        )
        if record is None:
            raise
        transaction.connection.rollback()
        transaction.sms_messages.clear()
        if record.fingerprint == CLOSED_FINGERPRINT:
            raise IdempotencyKeyClosedError(
                f"idempotency_key={idempotency_key} was resolved as not executed"
            ) from None
        if record.fingerprint != fingerprint:
            raise IdempotencyKeyReusedError(
                f"idempotency_key={idempotency_key} was used with another request"
            ) from None
        try:
            return response_type.model_validate_json(record.response_body)
        except ValidationError as error:
            raise OutdatedResponseError(record.response_body) from error
    return response
