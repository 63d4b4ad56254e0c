from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject, TextColumn


class StaffApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class StaffApproval(Entity, kw_only=True):
    """A change that takes effect only when an employee other than its requester approves it."""

    __tablename__ = "staff_approvals"
    __table_args__ = (
        Index(None, "status", "id"),
        Index(None, "customer_id", "id"),
        Index(None, "subject_id", "id"),
    )

    # The name of an ApprovalKind, which defines `payload`.
    kind: Mapped[str]
    subject_id: Mapped[str]
    # `kind/subject_id` while pending, else NULL. Its unique index allows one pending request per
    # kind and subject.
    pending_key: Mapped[str | None] = mapped_column(String(160), unique=True)
    customer_id: Mapped[str | None] = mapped_column(ForeignKey("customers.id"))
    payload: Mapped[JsonObject]
    reason: Mapped[TextColumn]
    # The requester: exactly one of `staff_user_id` and `user_id` is set.
    staff_user_id: Mapped[str | None] = mapped_column(ForeignKey("staff_users.id"), index=True)
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    status: Mapped[StaffApprovalStatus] = mapped_column(default=StaffApprovalStatus.PENDING)
    decider_id: Mapped[str | None] = mapped_column(
        ForeignKey("staff_users.id"), index=True, default=None
    )
    rejection_reason: Mapped[TextColumn | None] = mapped_column(default=None)
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
