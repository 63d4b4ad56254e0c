from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject, TextColumn


class SavedKind(StrEnum):
    TRANSFER = "transfer"
    FX = "fx"
    LOAN_REPAY = "loan_repay"


class SavedTransaction(Entity, kw_only=True):
    """The inputs of a payment. It grants no permission: each use is a new, authorized request."""

    __tablename__ = "saved_transactions"
    __table_args__ = (UniqueConstraint("user_id", "name"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    name: Mapped[TextColumn]
    kind: Mapped[SavedKind]
    payload: Mapped[JsonObject]
    created_at: Mapped[datetime]
