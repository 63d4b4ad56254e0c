from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from kervan.auth.models import Customer, Role, User
from kervan.common.audit import record_audit_event
from kervan.common.database import Transaction
from kervan.common.text import Language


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

    @property
    def is_corporate(self) -> bool:
        return self.role is not None


# The columns are in the order of Actor's fields.
ACTOR_COLUMNS: tuple[InstrumentedAttribute[Any], ...] = (
    User.id,
    User.name,
    User.phone,
    User.language,
    User.role,
    User.is_active,
    User.customer_id,
    Customer.name,
)
SELECT_ACTOR = select(*ACTOR_COLUMNS).join(Customer).where(User.id == bindparam("user_id"))


def load_actor(transaction: Transaction, user_id: str) -> Actor:
    """Load a user who has no request in progress, such as the maker of an item being approved."""
    return Actor(*transaction.execute(SELECT_ACTOR, user_id=user_id).one())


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
