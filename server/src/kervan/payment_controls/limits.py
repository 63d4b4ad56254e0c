"""A company user's payment limits. Every way to pay goes through this module."""

from decimal import Decimal

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.ledger.accounts import lock_open_account
from kervan.payment_controls.errors import LimitExceededError
from kervan.payment_controls.models import DailyUsage, LimitReservation
from kervan.payment_controls.outflows import release_outflow
from kervan.payment_controls.payments import Payment
from kervan.payment_controls.personal_limits import require_personal_limits, reserve_personal_limits

LOCK_RESERVATION = (
    select(LimitReservation).where(LimitReservation.id == bindparam("subject_id")).with_for_update()
)


def exceeds_limit(
    transaction: Transaction, actor: Actor, access: AccountAccess, amount: Decimal
) -> bool:
    """Read-only, for telling the user beforehand. A payment calls `reserve_limit`."""
    if access.transaction_limit is not None and amount > access.transaction_limit:
        return True
    if access.daily_limit is None:
        return False
    usage = transaction.fetch_one(
        select(DailyUsage).where(
            DailyUsage.user_id == actor.user_id,
            DailyUsage.account_id == access.account.id,
            DailyUsage.day == get_local_date(transaction.now),
        )
    )
    return (usage.amount if usage else ZERO) + amount > access.daily_limit


def reserve_limit(
    transaction: Transaction, actor: Actor, access: AccountAccess, payment: Payment
) -> bool:
    """Count `payment` against today's limit. False means it needs approval and is uncounted."""
    if not actor.is_corporate:
        return reserve_personal_limits(transaction, actor, access.account.currency, payment)
    # The lock makes parallel payments from this account see each other's usage.
    lock_open_account(transaction, access.account.id)
    if exceeds_limit(transaction, actor, access, payment.amount):
        return False
    if not reserve_personal_limits(transaction, actor, access.account.currency, payment):
        return False
    reservation = LimitReservation(
        id=payment.subject_id,
        user_id=actor.user_id,
        account_id=access.account.id,
        day=get_local_date(transaction.now),
        amount=payment.amount,
    )
    transaction.insert_record(reservation)
    _add_usage(transaction, reservation, payment.amount)
    return True


def require_within_limit(
    transaction: Transaction, actor: Actor, access: AccountAccess, payment: Payment
) -> None:
    """`reserve_limit` for a payment that cannot wait for approval."""
    if not reserve_limit(transaction, actor, access, payment):
        require_personal_limits(transaction, actor, access.account.currency, payment)
        raise LimitExceededError(
            f"amount={payment.amount} exceeds the limit of user_id={actor.user_id}"
        )


def release_limit(transaction: Transaction, subject_id: str, amount: Decimal | None = None) -> None:
    """Uncount `amount`, by default all, of a payment that was cancelled, refused or returned."""
    release_outflow(transaction, subject_id, amount)
    reservation = transaction.fetch_one(LOCK_RESERVATION, subject_id=subject_id)
    if reservation is None:
        return
    released = reservation.amount if amount is None else min(amount, reservation.amount)
    transaction.update_record(LimitReservation, reservation, amount=reservation.amount - released)
    _add_usage(transaction, reservation, -released)


def _add_usage(transaction: Transaction, reservation: LimitReservation, change: Decimal) -> None:
    transaction.execute(
        insert(DailyUsage)
        .values(
            user_id=reservation.user_id,
            account_id=reservation.account_id,
            day=reservation.day,
            amount=change,
        )
        .on_duplicate_key_update(amount=DailyUsage.amount + change)
    )
