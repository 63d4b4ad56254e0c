from datetime import datetime

from sqlalchemy.orm import Mapped

from kervan.common.models import Entity


class AttemptCounter(Entity, kw_only=True):
    """Consecutive failed attempts. `id` is a keyed hash of the flow and the identity."""

    __tablename__ = "attempt_counters"

    attempt_count: Mapped[int]
    locked_until: Mapped[datetime | None]
    updated_at: Mapped[datetime]
