from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from kervan.auth.models import CustomerKind, Role
from kervan.auth.policy import Capability
from kervan.common.schemas import Id, Schema
from kervan.common.text import Language

SixDigits = Annotated[str, StringConstraints(strip_whitespace=True, pattern="^[0-9]{6}$")]


class ChallengeResponse(Schema):
    challenge_id: str
    expires_at: datetime
    resend_at: datetime
    masked_phone: str


class OtpProof(Schema):
    """The base of every request that a one-time code confirms."""

    challenge_id: Id
    otp_code: SixDigits


class UserResponse(Schema):
    id: str
    kind: CustomerKind
    customer_number: str = Field(alias="customerNo")
    national_id: str
    name: str
    masked_phone: str
    company_id: str | None
    company_name: str | None
    role: Role | None
    photo_url: str | None
    must_change_password: bool
    language: Language = Field(alias="lang")
    capabilities: list[Capability]
