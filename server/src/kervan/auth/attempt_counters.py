from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.crypto import hash_with_key
from kervan.common.database.models import Entity
from kervan.common.database.transaction import Transaction

LOGIN = "login"


class AttemptCounter(Entity, kw_only=True):
    """Consecutive failed attempts. `id` is a keyed hash of the flow and the identity."""

    __tablename__ = "attempt_counters"

    attempt_count: Mapped[int]
    locked_until: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(index=True)


def clear_login_lock(transaction: Transaction, user_id: str) -> None:
    counter_id = hash_with_key(transaction.settings, LOGIN, user_id)
    transaction.execute(delete(AttemptCounter).where(AttemptCounter.id == counter_id))
