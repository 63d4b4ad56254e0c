from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from kervan.auth.models import CustomerKind, Role
from kervan.auth.policy import Capability
from kervan.auth.signatures import BASE64_PATTERN
from kervan.common.schemas import Id, Schema
from kervan.common.text import Language

SixDigits = Annotated[str, StringConstraints(strip_whitespace=True, pattern="^[0-9]{6}$")]
Base64Text = Annotated[str, StringConstraints(max_length=200, pattern=BASE64_PATTERN)]


class ChallengeResponse(Schema):
    challenge_id: str
    expires_at: datetime
    resend_at: datetime
    masked_phone: str
    signing_text: str | None = Field(
        None, description="Set when the active phone must sign it. No SMS is then sent."
    )


class OtpProof(Schema):
    """The base of every request that a one-time code or the active phone's signature confirms."""

    challenge_id: Id
    otp_code: SixDigits | None = None
    signature: Base64Text | None = Field(
        None, description="Base64 DER ECDSA over the SHA-256 of `signingText` in UTF-8"
    )

    @model_validator(mode="after")
    def require_code_or_signature(self) -> Self:
        if (self.otp_code is None) == (self.signature is None):
            raise ValueError("exactly one of otpCode and signature is required")
        return self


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
