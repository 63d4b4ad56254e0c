"""Resolves the outcome of an idempotent request whose response was lost."""

import json
from datetime import timedelta
from enum import StrEnum
from typing import Any

from pydantic import AwareDatetime

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.idempotency import close_idempotency_key
from kervan.common.schemas import Schema


class OutcomeStatus(StrEnum):
    EXECUTED = "executed"
    NOT_EXECUTED = "not_executed"
    # The request is older than the stored responses, so it may have been executed.
    EXPIRED = "expired"


class OutcomeRequest(Schema):
    sent_at: AwareDatetime


class OutcomeResponse(Schema):
    status: OutcomeStatus
    # The stored response body of the executed request.
    response: dict[str, Any] | None = None


def resolve_outcome(
    transaction: Transaction, actor: Actor, idempotency_key: str, request: OutcomeRequest
) -> OutcomeResponse:
    response_body = close_idempotency_key(transaction, actor.user_id, idempotency_key)
    if response_body is not None:
        return OutcomeResponse(status=OutcomeStatus.EXECUTED, response=json.loads(response_body))
    retention = timedelta(days=transaction.settings.idempotency_retention_days)
    if request.sent_at <= transaction.now - retention:
        return OutcomeResponse(status=OutcomeStatus.EXPIRED)
    return OutcomeResponse(status=OutcomeStatus.NOT_EXECUTED)
