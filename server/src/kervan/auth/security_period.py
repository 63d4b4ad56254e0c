"""The period after a password reset, a phone number change or a sign-in from another phone."""

from datetime import timedelta

from kervan.auth.actor import Actor, SecurityPeriod, load_actor, record_user_action
from kervan.auth.errors import SecurityPeriodActiveError
from kervan.auth.models import SecurityPeriodReason, User
from kervan.common.database.transaction import Transaction


def get_security_period(transaction: Transaction, actor: Actor) -> SecurityPeriod | None:
    period = actor.latest_security_period
    return period if period and period.ends_at > transaction.now else None


def start_security_period(
    transaction: Transaction, user_id: str, reason: SecurityPeriodReason
) -> None:
    """Start a security period, or extend the active one.

    An extension keeps `started_at`, so a recipient first paid during the period is still capped.
    """
    user = transaction.get_record(User, user_id, lock=True)
    actor = load_actor(transaction, user_id)
    active_period = get_security_period(transaction, actor)
    duration = timedelta(hours=transaction.settings.security_period_hours)
    transaction.update_record(
        User,
        user,
        security_period_reason=reason,
        security_period_started_at=active_period.started_at if active_period else transaction.now,
        security_period_ends_at=transaction.now + duration,
    )
    record_user_action(transaction, actor, "security_period.started", user_id, reason=reason)


def require_no_security_period(transaction: Transaction, actor: Actor) -> None:
    """Raise during a security period. It guards actions such as showing a card number."""
    if period := get_security_period(transaction, actor):
        raise SecurityPeriodActiveError(
            f"the security period of user_id={actor.user_id} ends at {period.ends_at}",
            locked_until=period.ends_at,
            values={"securityReason": period.reason},
        )
