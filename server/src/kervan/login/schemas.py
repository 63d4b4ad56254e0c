from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from kervan.auth.schemas import SixDigits, UserResponse
from kervan.auth.users import NATIONAL_ID_LENGTH
from kervan.common.identifiers import validate_national_id
from kervan.common.schemas import Id, Schema
from kervan.login.models import SignInOutcome


def _validate_identifier(identifier: str) -> str:
    return validate_national_id(identifier) if len(identifier) == NATIONAL_ID_LENGTH else identifier


CustomerNumber = Annotated[str, StringConstraints(strip_whitespace=True, pattern="^[0-9]{1,10}$")]
Identifier = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern="^[0-9]{1,11}$"),
    AfterValidator(_validate_identifier),
]


class Identity(Schema):
    identifier: Identifier
    company_number: CustomerNumber | None = Field(None, alias="companyNo")


class LoginRequest(Identity):
    password: SixDigits
    device_id: Id | None = Field(
        None, description="The user's active phone signs in place of an SMS. Another id is ignored."
    )


class SessionResponse(Schema):
    token: str
    user: UserResponse
    last_sign_in_at: datetime | None
    failed_attempt_count: int = Field(description="Failed attempts since `lastSignInAt`")


class PasswordChangeRequest(Schema):
    current_password: SixDigits | None = Field(
        None, description="Not needed to replace a temporary password"
    )
    new_password: SixDigits


class SignInEventResponse(Schema):
    id: str
    outcome: SignInOutcome
    client_address: str | None
    created_at: datetime
