from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, TextColumn


class PasswordReset(Entity, kw_only=True):
    """A password reset whose one-time code was verified. `id` is the hash of its token."""

    __tablename__ = "password_resets"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), unique=True)
    # The number that received the code. The reset is invalid once `get_reset_phone` differs from
    # it.
    phone: Mapped[str]
    is_identity_verified: Mapped[bool] = mapped_column(default=False)
    # Set once the reset is complete, so that a repeated request is recognised.
    password_hash: Mapped[TextColumn | None] = mapped_column(default=None)
    expires_at: Mapped[datetime]
