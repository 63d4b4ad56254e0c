from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Row, bindparam, select

from kervan.auth.models import Customer, Role, SecurityPeriodReason, User
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.common.text import Language


@dataclass(frozen=True, slots=True)
class SecurityPeriod:
    """A period after a possible account takeover, during which outgoing payments are capped."""

    reason: SecurityPeriodReason
    started_at: datetime
    ends_at: datetime


@dataclass(frozen=True, slots=True)
class Actor:
    """The user on whose behalf a service function runs."""

    user_id: str
    name: str
    phone: str
    language: Language
    role: Role | None
    is_active: bool
    customer_id: str
    customer_name: str
    # This period may already have ended. `get_security_period` returns it only while it is active.
    latest_security_period: SecurityPeriod | None = None
    # Set only when the session was started on the user's active phone.
    device_id: str | None = None

    @property
    def is_corporate(self) -> bool:
        return self.role is not None


SELECT_ACTORS = select(
    User.id,
    User.name,
    User.phone,
    User.language,
    User.role,
    User.is_active,
    User.customer_id,
    User.security_period_reason,
    User.security_period_started_at,
    User.security_period_ends_at,
    Customer.name.label("customer_name"),
).join(Customer)
SELECT_ACTOR = SELECT_ACTORS.where(User.id == bindparam("user_id"))


def build_actor(row: Row[*tuple[Any, ...]], device_id: str | None = None) -> Actor:
    """Build an Actor from a `row` that has the columns of SELECT_ACTORS."""
    period = row.security_period_reason and SecurityPeriod(
        row.security_period_reason, row.security_period_started_at, row.security_period_ends_at
    )
    return Actor(
        user_id=row.id,
        name=row.name,
        phone=row.phone,
        language=row.language,
        role=row.role,
        is_active=row.is_active,
        customer_id=row.customer_id,
        customer_name=row.customer_name,
        latest_security_period=period,
        device_id=device_id,
    )


def load_actor(transaction: Transaction, user_id: str) -> Actor:
    """Load a user who has no request in progress, such as the maker of an item being approved."""
    return build_actor(transaction.execute(SELECT_ACTOR, user_id=user_id).one())


def record_user_action(
    transaction: Transaction, actor: Actor, action: str, subject_id: str | None, **details: str
) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=actor.user_id,
        customer_id=actor.customer_id,
        subject_id=subject_id,
        details=details or None,
    )
