from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AwareDatetime, Base64Bytes, Field, StringConstraints

from kervan.common.identifiers import IdCardSerial, NationalId, Phone
from kervan.common.schemas import Id, Name, Schema
from kervan.common.text import Language
from kervan.onboarding.models import (
    IdCardSide,
    OnboardingPurpose,
    OnboardingRejection,
    OnboardingStatus,
)
from kervan.profiles.schemas import Address

MAX_SDP_LENGTH = 50_000


class OnboardingStep(StrEnum):
    """The applicant's current step. The steps up to `approved` are listed in order."""

    ID_FRONT = "id_front"
    ID_BACK = "id_back"
    DETAILS = "details"
    PHONE = "phone"
    SCHEDULE = "schedule"
    BOOKED = "booked"
    QUEUED = "queued"
    CALL_READY = "call_ready"
    REVIEW = "review"
    APPROVED = "approved"
    REJECTED = "rejected"
    # Only a recovery has this step, between REVIEW and the decision.
    SECOND_REVIEW = "second_review"


class OnboardingStartRequest(Schema):
    has_consented: Literal[True]
    language: Language = Field(Language.TR, alias="lang")
    purpose: OnboardingPurpose = OnboardingPurpose.NEW_CUSTOMER


class IdImageRequest(Schema):
    image_base64: Base64Bytes = Field(description="A JPEG, PNG or WebP image of at most 5 MB")


class ApplicantDetails(Schema):
    national_id: NationalId
    name: Name
    birth_date: date = Field(ge=date(1900, 1, 1))
    id_card_serial: IdCardSerial
    phone: Phone
    address: Address | None = Field(None, description="The debit card is not shipped without it")


class CallBookingRequest(Schema):
    starts_at: AwareDatetime


class ApplicantDevice(Schema):
    platform: Literal["ios", "android"]
    device_token: Annotated[str, StringConstraints(pattern="^[!-~]{1,512}$")]


class OnboardingCaseResponse(Schema):
    id: str
    purpose: OnboardingPurpose
    status: OnboardingStatus
    step: OnboardingStep
    id_images: list[IdCardSide]
    national_id: str | None
    name: str | None
    birth_date: date | None
    id_card_serial: str | None
    phone: str | None
    address: str | None
    booked_at: datetime | None
    queue_position: int | None
    has_missed_call: bool
    has_password_sms_failed: bool
    rejection_reason: OnboardingRejection | None
    customer_number: str | None = Field(None, alias="customerNo")
    temporary_password_issued_at: datetime | None = Field(None, alias="tempPasswordIssuedAt")
    temporary_password_expires_at: datetime | None = Field(None, alias="tempPasswordExpiresAt")


class OnboardingStartResponse(Schema):
    case_token: str
    case: OnboardingCaseResponse


class CallSlotResponse(Schema):
    starts_at: datetime
    is_available: bool


class OnboardingAvailabilityResponse(Schema):
    opening_hour: int
    closing_hour: int
    is_open: bool
    waiting_count: int
    slots: list[CallSlotResponse]
    retention_days: int


class CallLinkResponse(Schema):
    url: str = Field(description="Relative to the API's base URL")
    expires_at: datetime


class CallJoinResponse(Schema):
    ice_servers: list[dict[str, str | list[str]]]
    call_token: str | None = None


class CallSignal(Schema):
    """One peer's full state. Every poll sends it, so a lost request needs no retry."""

    # New for each attempt to connect; None while this peer has no camera or has hung up.
    attempt_id: Id | None = None
    # The other peer's `attempt_id` that `sdp` is addressed to.
    peer_attempt_id: Id | None = None
    sdp: Annotated[str, StringConstraints(max_length=MAX_SDP_LENGTH)] | None = None
    is_connected: bool = False
    has_left: bool = False
