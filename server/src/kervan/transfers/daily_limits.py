"""The limit that an individual sets on what leaves for other people's accounts in one day."""

from datetime import date
from decimal import Decimal

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.mysql import insert

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, ServiceUnavailableError
from kervan.common.money import ZERO, Currency, localize_money, round_amount
from kervan.common.text import LocalizedText
from kervan.rates.current import get_valuation_rates
from kervan.transfers.errors import DailyTransferLimitError, LimitCodeRequiredError
from kervan.transfers.models import DailyTransferLimit, Transfer, TransferStatus
from kervan.transfers.schemas import TransferLimitChangeRequest, TransferLimitResponse

CHALLENGE_PURPOSE = "transfer_limit"
RAISE_ACTION = LocalizedText(
    tr="günlük transfer limitinizi {amount} yapmak",
    en="raise your daily transfer limit to {amount}",
)
REMOVE_ACTION = LocalizedText(
    tr="günlük transfer limitinizi kaldırmak", en="remove your daily transfer limit"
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
    )
    .group_by(Transfer.currency)
)


def require_within_daily_limit(
    transaction: Transaction, actor: Actor, amount: Decimal, currency: Currency, day: date
) -> None:
    """The limit's row stays locked, which makes parallel transfers see each other's amounts."""
    limit = transaction.fetch_one(LOCK_LIMIT, customer_id=actor.customer_id)
    if limit is None or limit.amount is None:
        return
    remaining = max(limit.amount - _calculate_usage(transaction, actor, day), ZERO)
    if _convert_to_try(transaction, {currency: amount}) > remaining:
        raise DailyTransferLimitError(
            f"amount={amount} {currency} exceeds remaining={remaining} TRY on day={day}",
            field="amount",
            values={"remaining": str(remaining), "currency": Currency.TRY},
        )


def require_transfer_within_daily_limit(
    transaction: Transaction, actor: Actor, draft: Transfer
) -> None:
    if not draft.is_own_account:
        require_within_daily_limit(
            transaction, actor, draft.amount, draft.currency, draft.execution_date
        )


def get_limit(transaction: Transaction, actor: Actor) -> TransferLimitResponse:
    _require_individual(actor)
    record = transaction.fetch_one(SELECT_LIMIT, customer_id=actor.customer_id)
    limit = record.amount if record else None
    usage = _calculate_usage(transaction, actor, get_local_date(transaction.now))
    remaining = None if limit is None else max(limit - usage, ZERO)
    return TransferLimitResponse(limit=limit, used_today=usage, remaining=remaining)


def send_limit_challenge(
    transaction: Transaction, actor: Actor, limit: Decimal | None
) -> ChallengeResponse:
    _require_individual(actor)
    action = (
        REMOVE_ACTION
        if limit is None
        else RAISE_ACTION.fill_template(amount=localize_money(limit, Currency.TRY))
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=str(limit),
        action=action,
    )


def set_limit(
    transaction: Transaction, actor: Actor, request: TransferLimitChangeRequest
) -> TransferLimitResponse:
    _require_individual(actor)
    transaction.execute(ENSURE_LIMIT, id=actor.customer_id, amount=None)
    record = transaction.get_record(DailyTransferLimit, actor.customer_id, lock=True)
    if record.amount is not None and (request.limit is None or request.limit > record.amount):
        if request.proof is None:
            raise LimitCodeRequiredError(f"going above limit={record.amount} needs a proof")
        consume_challenge(
            transaction,
            request.proof,
            purpose=CHALLENGE_PURPOSE,
            owner_id=actor.user_id,
            subject=str(request.limit),
        )
    transaction.update_record(DailyTransferLimit, record, amount=request.limit)
    if request.limit is None:
        record_user_action(transaction, actor, "transfer_limit.removed", None)
    else:
        details = {"amount": str(request.limit), "currency": Currency.TRY}
        record_user_action(transaction, actor, "transfer_limit.changed", None, **details)
    return get_limit(transaction, actor)


def _require_individual(actor: Actor) -> None:
    if actor.is_corporate:
        raise ForbiddenError("a company user's limits are set by an admin")


def _calculate_usage(transaction: Transaction, actor: Actor, day: date) -> Decimal:
    rows = transaction.execute(SELECT_DAY_TOTALS, customer_id=actor.customer_id, day=day)
    return _convert_to_try(transaction, {row.currency: row.total for row in rows})


def _convert_to_try(transaction: Transaction, amounts: dict[Currency, Decimal]) -> Decimal:
    rates = get_valuation_rates(transaction)
    if unpriced := amounts.keys() - rates.keys():
        raise ServiceUnavailableError(f"no rate is known for currencies={sorted(unpriced)}")
    return round_amount(sum((rates[item] * amount for item, amount in amounts.items()), ZERO))
