from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Base, Entity, TextColumn
from kervan.common.money import ZERO
from kervan.common.text import Language


class CustomerKind(StrEnum):
    INDIVIDUAL = "individual"
    CORPORATE = "corporate"


class Role(StrEnum):
    ADMIN = "admin"
    MAKER = "maker"
    APPROVER = "approver"
    VIEWER = "viewer"


class SecurityPeriodReason(StrEnum):
    PASSWORD_RESET = "password_reset"
    PHONE_CHANGE = "phone_change"
    OTHER_DEVICE = "other_device"


class Customer(Entity, kw_only=True):
    """The owner of accounts: an individual, with one user, or a company, with several."""

    __tablename__ = "customers"
    __table_args__ = (Index(None, "has_unaddressed_card_order", "address"),)

    kind: Mapped[CustomerKind]
    customer_number: Mapped[str] = mapped_column(unique=True)
    name: Mapped[TextColumn]
    # Set only for an individual. At most one individual customer exists per national ID.
    national_id: Mapped[str | None] = mapped_column(unique=True, default=None)
    # Set for a company.
    tax_number: Mapped[str | None] = mapped_column(unique=True, default=None)
    address: Mapped[TextColumn | None] = mapped_column(default=None)
    email: Mapped[TextColumn | None] = mapped_column(default=None)
    # Maintained by `cards.orders`. Indexed with `address`, so that the dispatch job reads only the
    # customers whose order can be sent.
    has_unaddressed_card_order: Mapped[bool] = mapped_column(default=False, server_default="0")
    created_at: Mapped[datetime]


class User(Entity, kw_only=True):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("customer_id", "national_id"),)

    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"))
    national_id: Mapped[str] = mapped_column(index=True)
    name: Mapped[TextColumn]
    phone: Mapped[str] = mapped_column(index=True)
    # When `phone` was last set or verified. None means `created_at`.
    phone_confirmed_at: Mapped[datetime | None] = mapped_column(default=None)
    # The previous number, after an admin or staff changed `phone`. Password reset codes go to it
    # until the user signs in with a code sent to the new number.
    recovery_phone: Mapped[str | None] = mapped_column(default=None)
    # None for an individual.
    role: Mapped[Role | None] = mapped_column(default=None)
    language: Mapped[Language] = mapped_column(default=Language.TR)
    birth_date: Mapped[date | None] = mapped_column(default=None)
    id_card_serial_hash: Mapped[str | None] = mapped_column(default=None)
    password_hash: Mapped[TextColumn | None] = mapped_column(default=None)
    # Set while the password is a temporary one.
    temporary_password_issued_at: Mapped[datetime | None] = mapped_column(default=None)
    photo_file_id: Mapped[str | None] = mapped_column(ForeignKey("stored_files.id"), default=None)
    is_active: Mapped[bool] = mapped_column(default=True)
    # The latest security period. All three are set together.
    security_period_reason: Mapped[SecurityPeriodReason | None] = mapped_column(default=None)
    security_period_started_at: Mapped[datetime | None] = mapped_column(default=None)
    security_period_ends_at: Mapped[datetime | None] = mapped_column(default=None)
    # Lets a company user view the payroll rows of every account that is visible to them.
    can_view_salaries: Mapped[bool] = mapped_column(default=False, server_default="0")
    # Incremented on each change to a company user, so that a save from a stale form is rejected.
    version: Mapped[int] = mapped_column(default=1, server_default="1")
    # `added_by_id` is the admin who added this company user, and `phone_set_by_id` is the admin who
    # set `phone`. Each is None if bank staff performed that action.
    added_by_id: Mapped[str | None] = mapped_column(default=None)
    phone_set_by_id: Mapped[str | None] = mapped_column(default=None)
    created_at: Mapped[datetime]


class PreviousPassword(Entity, kw_only=True):
    """The hash of an earlier user-chosen password, stored to prevent its reuse."""

    __tablename__ = "previous_passwords"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    password_hash: Mapped[TextColumn]


class Permission(Base, kw_only=True):
    """What a company user may do with an account. Without a row the account is invisible."""

    __tablename__ = "permissions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"), primary_key=True, index=True)
    can_initiate: Mapped[bool] = mapped_column(default=False)
    can_approve: Mapped[bool] = mapped_column(default=False)
    transaction_limit: Mapped[Decimal] = mapped_column(default=ZERO)
    daily_limit: Mapped[Decimal | None] = mapped_column(default=None)
    approval_limit: Mapped[Decimal | None] = mapped_column(default=None)


class Device(Entity, kw_only=True):
    """The user's active phone, whose signature replaces a one-time code."""

    __tablename__ = "devices"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[TextColumn]
    # Base64 of a P-256 key in SPKI DER.
    public_key: Mapped[TextColumn]
    activated_at: Mapped[datetime]


class UserSession(Entity, kw_only=True):
    """`id` is the hash of the session token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), unique=True)
    created_at: Mapped[datetime]
    renewed_at: Mapped[datetime]
    # Set for a session from the active phone.
    device_id: Mapped[str | None] = mapped_column(default=None)


class Challenge(Entity, kw_only=True):
    """A one-time code or a text to sign. It is valid only for its purpose, owner and subject."""

    __tablename__ = "challenges"
    __table_args__ = (UniqueConstraint("owner_id", "purpose", "subject_hash"),)

    purpose: Mapped[str]
    # The id of a user, a staff user or an onboarding case.
    owner_id: Mapped[str]
    subject_hash: Mapped[str]
    # Either `code_hash` is set, or `device_id` and `signing_text` are.
    code_hash: Mapped[str | None] = mapped_column(default=None)
    device_id: Mapped[str | None] = mapped_column(default=None)
    signing_text: Mapped[str | None] = mapped_column(Text, default=None)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
