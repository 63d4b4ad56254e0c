from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject
from kervan.common.database.transaction import Transaction


class AuditEvent(Entity, kw_only=True):
    """An append-only record of an action, its actor and its time."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "customer_id", "id"),
        Index(None, "customer_id", "created_at"),
        Index(None, "customer_id", "actor_id", "created_at"),
    )

    # The id of a user or staff user. It is None for the worker and the core service.
    actor_id: Mapped[str | None]
    customer_id: Mapped[str | None]
    action: Mapped[str]
    subject_id: Mapped[str | None]
    details: Mapped[JsonObject | None] = mapped_column(default=None)
    created_at: Mapped[datetime]


def record_audit_event(
    transaction: Transaction,
    action: str,
    *,
    actor_id: str | None,
    customer_id: str | None,
    subject_id: str | None = None,
    details: dict[str, str] | None = None,
) -> None:
    """Insert an event. `action` has the form `transfer.sent`, and `details` must hold no secret."""
    transaction.insert_record(
        AuditEvent(
            actor_id=actor_id,
            customer_id=customer_id,
            action=action,
            subject_id=subject_id,
            details=details,
            created_at=transaction.now,
        )
    )
