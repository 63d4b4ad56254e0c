"""Enforces an individual's daily limit on transfers to other people's accounts."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.mysql import insert

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.security_period import get_security_period
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, InvalidRequestError
from kervan.common.money import ZERO, Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.personal_limits import convert_to_try
from kervan.transfers.corrections import IS_CORRECTED
from kervan.transfers.errors import DailyTransferLimitError, LimitCodeRequiredError
from kervan.transfers.models import DailyTransferLimit, Transfer, TransferStatus
from kervan.transfers.schemas import (
    PendingLimitRise,
    TransferLimitChangeRequest,
    TransferLimitResponse,
)

CHALLENGE_PURPOSE = "transfer_limit"
RAISE_ACTION = LocalizedText(
    tr="Günlük transfer limitinizi {amount} yapmak",
    en="raise your daily transfer limit to {amount}",
)
RISE_TITLE = LocalizedText(tr="Limit artışı onaylandı", en="A limit rise was confirmed")
RISE_BODY = LocalizedText(
    tr="Günlük transfer limitinizin {amount} olması onaylandı. "
    "Bu işlemi siz yapmadıysanız limitinizi düşürün ve hemen bize ulaşın.",
    en="A daily transfer limit of {amount} was confirmed. "
    "If this was not you, lower your limit and contact us at once.",
)

SELECT_LIMIT = select(DailyTransferLimit).where(DailyTransferLimit.id == bindparam("customer_id"))
LOCK_LIMIT = SELECT_LIMIT.with_for_update()
ENSURE_LIMIT = insert(DailyTransferLimit).on_duplicate_key_update(id=DailyTransferLimit.id)
SELECT_DAY_TOTALS = (
    select(Transfer.currency, func.sum(Transfer.amount).label("total"))
    .where(
        Transfer.customer_id == bindparam("customer_id"),
        Transfer.execution_date == bindparam("day"),
        Transfer.status.in_([TransferStatus.SENT, TransferStatus.QUEUED]),
        ~Transfer.is_own_account,
        ~IS_CORRECTED,
    )
    .group_by(Transfer.currency)
)


class LimitAboveMaximumError(InvalidRequestError):
    code = "limit_above_maximum"


@dataclass(frozen=True, slots=True)
class CurrentLimit:
    amount: Decimal
    is_default: bool
    pending_rise: PendingLimitRise | None = None


def require_within_daily_limit(
    transaction: Transaction, actor: Actor, amount: Decimal, currency: Currency, day: date
) -> None:
    if not actor.is_corporate:
        limit = _load_limit(transaction, actor)
        _require_remaining_limit(transaction, actor, limit, amount, currency, day)


def require_transfer_within_daily_limit(
    transaction: Transaction, actor: Actor, draft: Transfer, *, is_exempt_from_default: bool = False
) -> None:
    if draft.is_own_account or actor.is_corporate:
        return
    limit = _lock_limit(transaction, actor)
    if limit.is_default and is_exempt_from_default:
        return
    _require_remaining_limit(
        transaction, actor, limit, draft.amount, draft.currency, draft.execution_date
    )


def get_limit(transaction: Transaction, actor: Actor) -> TransferLimitResponse:
    _require_individual(actor)
    limit = _load_limit(transaction, actor)
    usage = _calculate_usage(transaction, actor, get_local_date(transaction.now))
    return TransferLimitResponse(
        limit=limit.amount,
        used_today=usage,
        remaining=max(limit.amount - usage, ZERO),
        pending_rise=limit.pending_rise,
    )


def send_limit_challenge(
    transaction: Transaction, actor: Actor, requested_limit: Decimal | None
) -> ChallengeResponse:
    _require_individual(actor)
    limit = requested_limit or transaction.settings.max_daily_transfer_limit
    _require_at_most_maximum(transaction, limit)
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=str(limit),
        action=RAISE_ACTION.fill_template(amount=localize_money(limit, Currency.TRY)),
    )


def set_limit(
    transaction: Transaction, actor: Actor, request: TransferLimitChangeRequest
) -> TransferLimitResponse:
    """Sets the limit and discards any other pending increase.

    An increase requires `request.proof`.
    """
    _require_individual(actor)
    limit = request.limit or transaction.settings.max_daily_transfer_limit
    current = _lock_limit(transaction, actor)
    if current.pending_rise and current.pending_rise.limit == limit:
        return get_limit(transaction, actor)
    rise = _confirm_rise(transaction, actor, limit, request) if limit > current.amount else None
    unchanged_amount = None if current.is_default else current.amount
    transaction.update_record(
        DailyTransferLimit,
        transaction.get_record(DailyTransferLimit, actor.customer_id),
        amount=unchanged_amount if rise else limit,
        pending_amount=rise.limit if rise else None,
        pending_effective_at=rise.effective_at if rise else None,
    )
    details = {"amount": str(limit), "currency": Currency.TRY}
    record_user_action(transaction, actor, "transfer_limit.changed", None, **details)
    return get_limit(transaction, actor)


def _confirm_rise(
    transaction: Transaction, actor: Actor, limit: Decimal, request: TransferLimitChangeRequest
) -> PendingLimitRise:
    _require_at_most_maximum(transaction, limit)
    if request.proof is None:
        raise LimitCodeRequiredError(f"increasing to limit={limit} requires proof")
    consume_challenge(
        transaction,
        request.proof,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=str(limit),
    )
    body = RISE_BODY.fill_template(amount=localize_money(limit, Currency.TRY))
    notify_users(
        transaction, [actor.user_id], Notice(RISE_TITLE, body, NotificationTarget.HELP, "security")
    )
    delay_hours = 0 if actor.device_id else transaction.settings.limit_rise_delay_hours
    return PendingLimitRise(
        limit=limit, effective_at=transaction.now + timedelta(hours=delay_hours)
    )


def _load_limit(transaction: Transaction, actor: Actor) -> CurrentLimit:
    record = transaction.fetch_one(SELECT_LIMIT, customer_id=actor.customer_id)
    return _get_current_limit(transaction, actor, record)


def _lock_limit(transaction: Transaction, actor: Actor) -> CurrentLimit:
    """Locks the customer's limit row, inserting it if it is missing.

    The lock serializes concurrent transfers, so that each one counts the amounts of the earlier
    ones.
    """
    record = transaction.fetch_one(LOCK_LIMIT, customer_id=actor.customer_id)
    if record is None:
        transaction.execute(ENSURE_LIMIT, id=actor.customer_id, amount=None)
        record = transaction.fetch_one(LOCK_LIMIT, customer_id=actor.customer_id)
    return _get_current_limit(transaction, actor, record)


def _get_current_limit(
    transaction: Transaction, actor: Actor, record: DailyTransferLimit | None
) -> CurrentLimit:
    """Returns the limit in effect, with any increase that is still pending.

    An increase that becomes due during a security period takes effect when the period ends.
    """
    chosen_amount = record.amount if record else None
    amount = chosen_amount or transaction.settings.default_daily_transfer_limit
    if record is None or record.pending_amount is None or record.pending_effective_at is None:
        return CurrentLimit(amount, chosen_amount is None)
    effective_at = record.pending_effective_at
    period = get_security_period(transaction, actor)
    if period and period.started_at <= effective_at:
        effective_at = max(effective_at, period.ends_at)
    if effective_at <= transaction.now:
        return CurrentLimit(record.pending_amount, is_default=False)
    rise = PendingLimitRise(limit=record.pending_amount, effective_at=effective_at)
    return CurrentLimit(amount, chosen_amount is None, rise)


def _require_remaining_limit(
    transaction: Transaction,
    actor: Actor,
    limit: CurrentLimit,
    amount: Decimal,
    currency: Currency,
    day: date,
) -> None:
    remaining = max(limit.amount - _calculate_usage(transaction, actor, day), ZERO)
    if convert_to_try(transaction, {currency: amount}) > remaining:
        raise DailyTransferLimitError(
            f"amount={amount} {currency} exceeds remaining={remaining} TRY on day={day}",
            field="amount",
            values={"remaining": str(remaining), "currency": Currency.TRY},
        )


def _require_at_most_maximum(transaction: Transaction, limit: Decimal) -> None:
    maximum = transaction.settings.max_daily_transfer_limit
    if limit > maximum:
        raise LimitAboveMaximumError(
            f"limit={limit} exceeds maximum={maximum}",
            field="limit",
            values={"maximum": str(maximum), "currency": Currency.TRY},
        )


def _require_individual(actor: Actor) -> None:
    if actor.is_corporate:
        raise ForbiddenError("a company user's limits are set by an admin")


def _calculate_usage(transaction: Transaction, actor: Actor, day: date) -> Decimal:
    rows = transaction.execute(SELECT_DAY_TOTALS, customer_id=actor.customer_id, day=day)
    return convert_to_try(transaction, {row.currency: row.total for row in rows})
