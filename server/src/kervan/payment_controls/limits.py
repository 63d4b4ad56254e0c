"""Enforces a company user's payment limits. Every payment path uses this module."""

from collections.abc import Iterable
from decimal import Decimal

from sqlalchemy import bindparam, delete, func, or_, select
from sqlalchemy.dialects.mysql import insert

from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.ledger.accounts import lock_open_account
from kervan.payment_controls.errors import LimitExceededError
from kervan.payment_controls.models import DailyUsage, LimitReservation, UserSponsor
from kervan.payment_controls.outflows import release_cash_outflow, release_outflow
from kervan.payment_controls.payments import Payment
from kervan.payment_controls.personal_limits import require_personal_limits, reserve_personal_limits
from kervan.payment_controls.signers import AccountSigners, Signer, load_signers

# An admin shares their daily limit with the unconfirmed users whom they set up.
SELECT_SHARED_USAGE = select(func.sum(DailyUsage.amount)).where(
    DailyUsage.account_id == bindparam("account_id"),
    DailyUsage.day == bindparam("day"),
    or_(
        DailyUsage.user_id == bindparam("user_id"),
        DailyUsage.user_id.in_(
            select(UserSponsor.user_id).where(UserSponsor.sponsor_id == bindparam("user_id"))
        ),
    ),
)
LOCK_RESERVATION = (
    select(LimitReservation).where(LimitReservation.id == bindparam("subject_id")).with_for_update()
)


def exceeds_limit(
    transaction: Transaction, actor: Actor, access: AccountAccess, amount: Decimal
) -> bool:
    """Checks the limits without reserving them, for previews. A payment calls `reserve_limit`."""
    if not actor.is_corporate:
        return False
    signers = load_signers(transaction, access.account.id)
    identity_ids = signers.get_signer(actor.user_id).identity_ids
    return not can_pay_alone(transaction, signers, identity_ids, amount)


def always_exceeds_limit(
    transaction: Transaction, actor: Actor, account_id: str, amount: Decimal
) -> bool:
    """Checks a future payment like `exceeds_limit`, assuming no other payments on its day."""
    if not actor.is_corporate:
        return False
    signers = load_signers(transaction, account_id)
    identities = map(signers.get_signer, signers.get_signer(actor.user_id).identity_ids)
    return signers.get_required_approval_count(amount) > 1 or any(
        not signer.can_pay_amount(amount)
        or (signer.daily_limit is not None and amount > signer.daily_limit)
        for signer in identities
    )


def can_pay_alone(
    transaction: Transaction, signers: AccountSigners, user_ids: Iterable[str], amount: Decimal
) -> bool:
    """Returns whether each of `user_ids` could pay `amount` now without approval."""

    def is_within_limits(signer: Signer) -> bool:
        if not signer.can_pay_amount(amount) or signers.get_required_approval_count(amount) > 1:
            return False
        if signer.daily_limit is None:
            return True
        usage = transaction.execute(
            SELECT_SHARED_USAGE,
            user_id=signer.user_id,
            account_id=signers.account_id,
            day=get_local_date(transaction.now),
        ).scalar_one()
        return (usage or ZERO) + amount <= signer.daily_limit

    return all(is_within_limits(signers.get_signer(user_id)) for user_id in user_ids)


def reserve_limit(
    transaction: Transaction, actor: Actor, access: AccountAccess, payment: Payment
) -> bool:
    """Counts `payment` against today's limits, or returns False if it needs approval."""
    if not actor.is_corporate:
        return reserve_personal_limits(transaction, actor, access.account.currency, payment)
    # Locking the account serialises its payments, so each one reads the others' usage.
    lock_open_account(transaction, access.account.id)
    if exceeds_limit(transaction, actor, access, payment.amount):
        return False
    if not reserve_personal_limits(transaction, actor, access.account.currency, payment):
        return False
    record_usage(transaction, payment.subject_id, actor.user_id, access.account.id, payment.amount)
    return True


def require_within_limit(
    transaction: Transaction, actor: Actor, access: AccountAccess, payment: Payment
) -> None:
    """Calls `reserve_limit`, and raises if `payment` would need approval.

    Use it for a payment that has no approval flow.
    """
    if not reserve_limit(transaction, actor, access, payment):
        require_personal_limits(transaction, actor, access.account.currency, payment)
        raise LimitExceededError(
            f"amount={payment.amount} exceeds the limit of user_id={actor.user_id}"
        )


def release_limit(transaction: Transaction, subject_id: str, amount: Decimal | None = None) -> None:
    """Releases `amount` of the usage of a payment that was undone. None releases all."""
    release_outflow(transaction, subject_id, amount)
    _release_reservation(transaction, subject_id, amount)


def release_daily_limits(
    transaction: Transaction, subject_id: str, amount: Decimal | None = None
) -> None:
    """Releases a corrected payment like `release_limit`, except from a security period's cap.

    A correction may refund a fraud, and releasing the cap would let the same amount leave again.
    """
    release_cash_outflow(transaction, subject_id)
    _release_reservation(transaction, subject_id, amount)


def reassign_limit(
    transaction: Transaction, subject_id: str, user_id: str, account_id: str, amount: Decimal
) -> None:
    """Moves a payment's usage from its maker to `user_id`."""
    release_limit(transaction, subject_id)
    transaction.execute(delete(LimitReservation).where(LimitReservation.id == subject_id))
    record_usage(transaction, subject_id, user_id, account_id, amount)


def record_usage(
    transaction: Transaction, subject_id: str, user_id: str, account_id: str, amount: Decimal
) -> None:
    """Adds `amount` to today's usage. The caller has locked the account and checked the limit."""
    reservation = LimitReservation(
        id=subject_id,
        user_id=user_id,
        account_id=account_id,
        day=get_local_date(transaction.now),
        amount=amount,
    )
    transaction.insert_record(reservation)
    _add_usage(transaction, reservation, amount)


def _release_reservation(transaction: Transaction, subject_id: str, amount: Decimal | None) -> None:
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
