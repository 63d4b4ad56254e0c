from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Base, Entity, JsonObject, TextColumn
from kervan.common.text import Language


class OnboardingPurpose(StrEnum):
    NEW_CUSTOMER = "new_customer"
    # Verifies the identity of a user who has lost their number or changed their SIM card.
    RECOVERY = "recovery"


class OnboardingStatus(StrEnum):
    DRAFT = "draft"
    VIDEO_PENDING = "video_pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class OnboardingRejection(StrEnum):
    ID_UNREADABLE = "id_unreadable"
    ID_INVALID = "id_invalid"
    DETAILS_MISMATCH = "details_mismatch"
    IDENTITY_UNVERIFIED = "identity_unverified"
    ALREADY_CUSTOMER = "already_customer"
    NOT_A_CUSTOMER = "not_a_customer"
    NOT_ELIGIBLE = "not_eligible"


class IdCardSide(StrEnum):
    FRONT = "front"
    BACK = "back"


class CallRole(StrEnum):
    APPLICANT = "applicant"
    AGENT = "agent"


class OnboardingCase(Entity, kw_only=True):
    """An application to join or to recover access. `created_at` is also the time of consent."""

    __tablename__ = "onboarding_cases"
    __table_args__ = (
        UniqueConstraint("call_due_at", "booking_index"),
        Index(None, "status", "updated_at"),
    )

    # None once the applicant has signed in after the decision.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    purpose: Mapped[OnboardingPurpose] = mapped_column(
        default=OnboardingPurpose.NEW_CUSTOMER, server_default=OnboardingPurpose.NEW_CUSTOMER
    )
    status: Mapped[OnboardingStatus] = mapped_column(default=OnboardingStatus.DRAFT)
    language: Mapped[Language]
    # Has the keys `platform` and `device_token`.
    push_device: Mapped[JsonObject | None] = mapped_column(default=None)

    front_file_id: Mapped[str | None] = mapped_column(ForeignKey("stored_files.id"), default=None)
    back_file_id: Mapped[str | None] = mapped_column(ForeignKey("stored_files.id"), default=None)
    national_id: Mapped[str | None] = mapped_column(index=True, default=None)
    name: Mapped[TextColumn | None] = mapped_column(default=None)
    birth_date: Mapped[date | None] = mapped_column(default=None)
    # The agent compares the serial with the ID card. `close_case` erases it.
    encrypted_id_card_serial: Mapped[TextColumn | None] = mapped_column(default=None)
    phone: Mapped[str | None] = mapped_column(default=None)
    address: Mapped[TextColumn | None] = mapped_column(default=None)

    # The start of the booked slot, or the time of joining the queue. None at other steps.
    call_due_at: Mapped[datetime | None] = mapped_column(default=None)
    # The booking's index in its slot: unique there and below the slot's capacity. None without a
    # booking.
    booking_index: Mapped[int | None] = mapped_column(default=None)
    has_missed_call: Mapped[bool] = mapped_column(default=False)
    # The currently assigned staff user. Earlier assignments are in the audit log.
    agent_id: Mapped[str | None] = mapped_column(unique=True, default=None)
    # The hash of the call link's token while `call_link_expires_at` is set, and of the call page's
    # token after the applicant has joined.
    call_token_hash: Mapped[str | None] = mapped_column(unique=True, default=None)
    call_link_expires_at: Mapped[datetime | None] = mapped_column(default=None)
    call_connected_at: Mapped[datetime | None] = mapped_column(default=None)

    # Set once the agent has submitted a recovery for a second employee's approval.
    submitted_at: Mapped[datetime | None] = mapped_column(default=None)
    has_password_sms_failed: Mapped[bool] = mapped_column(default=False, server_default="0")
    rejection_reason: Mapped[OnboardingRejection | None] = mapped_column(default=None)
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), default=None)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class CallPeer(Base, kw_only=True):
    """The latest signal of one peer of a call, which the other peer polls."""

    __tablename__ = "call_peers"

    case_id: Mapped[str] = mapped_column(ForeignKey("onboarding_cases.id"), primary_key=True)
    role: Mapped[CallRole] = mapped_column(primary_key=True)
    latest_signal: Mapped[JsonObject]
    updated_at: Mapped[datetime]
