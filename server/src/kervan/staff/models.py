from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, TextColumn
from kervan.common.text import Language


class StaffRole(StrEnum):
    SUPPORT = "support"
    ONBOARDING = "onboarding"
    CREDIT = "credit"
    OPERATIONS = "operations"
    AUDITOR = "auditor"


class StaffUser(Entity, kw_only=True):
    __tablename__ = "staff_users"

    username: Mapped[str] = mapped_column(unique=True)
    name: Mapped[TextColumn]
    phone: Mapped[str]
    # A list of StaffRole values.
    roles: Mapped[list[str]] = mapped_column(JSON)
    # The language of the user's SMS messages, which is set at each sign-in.
    language: Mapped[Language] = mapped_column(default=Language.TR)
    password_hash: Mapped[TextColumn]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class StaffSession(Entity, kw_only=True):
    """`id` is the hash of the session cookie."""

    __tablename__ = "staff_sessions"

    staff_user_id: Mapped[str] = mapped_column(ForeignKey("staff_users.id"), unique=True)
    created_at: Mapped[datetime]
    renewed_at: Mapped[datetime]
