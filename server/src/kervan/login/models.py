from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity


class SignInOutcome(StrEnum):
    SUCCEEDED = "succeeded"
    WRONG_PASSWORD = "wrong_password"
    WRONG_CODE = "wrong_code"


class SignInEvent(Entity, kw_only=True):
    __tablename__ = "sign_in_events"
    __table_args__ = (Index(None, "user_id", "id"),)

    # None for an unknown identifier. Its attempt is stored too, so that the response time does not
    # reveal whether the identifier exists.
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    outcome: Mapped[SignInOutcome]
    client_address: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
