from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject, TextColumn


class CompanyChangeKind(StrEnum):
    USER = "user"
    SIGNING_RULE = "signing_rule"


class CompanyChangeStatus(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class CompanyChange(Entity, kw_only=True):
    """A change to a user or to an account's signing rule, applied at once or after approval."""

    __tablename__ = "company_changes"
    __table_args__ = (Index(None, "customer_id", "status"), Index(None, "status", "expires_at"))

    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"))
    kind: Mapped[CompanyChangeKind]
    # The id of a user or an account, which has at most one pending change.
    subject_id: Mapped[str] = mapped_column(index=True)
    # None if bank staff requested the change.
    requester_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    # The subject's state before and after: a UserState or a SigningRuleState.
    old_values: Mapped[JsonObject]
    new_values: Mapped[JsonObject]
    status: Mapped[CompanyChangeStatus] = mapped_column(default=CompanyChangeStatus.PENDING)
    # Who approved, rejected or cancelled the change. None if it applied at once or expired.
    decider_id: Mapped[str | None] = mapped_column(default=None)
    reject_reason: Mapped[TextColumn | None] = mapped_column(default=None)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    decided_at: Mapped[datetime | None] = mapped_column(default=None)
