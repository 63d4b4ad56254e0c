from datetime import datetime
from typing import Self

from pydantic import model_validator

from kervan.auth.schemas import SixDigits
from kervan.common.identifiers import IdCardSerial
from kervan.common.schemas import Id, Schema


class PasswordResetChallengeResponse(Schema):
    """A challenge without `maskedPhone`, which would reveal that the identifier exists."""

    challenge_id: str
    expires_at: datetime
    resend_at: datetime


class PasswordResetResponse(Schema):
    reset_token: str
    expires_at: datetime


class IdentityAnswerRequest(Schema):
    reset_token: Id
    card_last_six_digits: SixDigits | None = None
    id_card_serial: IdCardSerial | None = None

    @model_validator(mode="after")
    def require_one_answer(self) -> Self:
        if (self.card_last_six_digits is None) == (self.id_card_serial is None):
            raise ValueError("exactly one of cardLastSixDigits and idCardSerial is required")
        return self


class PasswordResetCompletionRequest(Schema):
    reset_token: Id
    new_password: SixDigits
