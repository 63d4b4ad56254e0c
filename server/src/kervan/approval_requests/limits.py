"""A company user's payment limits. Every way to pay goes through this module."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from kervan.approval_requests.errors import LimitExceededError
from kervan.approval_requests.models import DailyUsage
from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess
from kervan.common.calendar import get_local_date
from kervan.common.database import Transaction
from kervan.common.money import ZERO
from kervan.ledger.accounts import lock_accounts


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
    transaction: Transaction, actor: Actor, access: AccountAccess, amount: Decimal
) -> bool:
    """Count `amount` against today's limit. False means it needs approval and is uncounted."""
    if not actor.is_corporate:
        return True
    # The lock makes parallel payments from this account see each other's usage.
    lock_accounts(transaction, [access.account.id])
    if exceeds_limit(transaction, actor, access, amount):
        return False
    transaction.execute(
        insert(DailyUsage)
        .values(
            user_id=actor.user_id,
            account_id=access.account.id,
            day=get_local_date(transaction.now),
            amount=amount,
        )
        .on_duplicate_key_update(amount=DailyUsage.amount + amount)
    )
    return True


def require_within_limit(
    transaction: Transaction, actor: Actor, access: AccountAccess, amount: Decimal
) -> None:
    """`reserve_limit` for a payment that cannot wait: a trade, gold order or QR payment."""
    if not reserve_limit(transaction, actor, access, amount):
        raise LimitExceededError(f"amount={amount} exceeds the limit of user_id={actor.user_id}")
