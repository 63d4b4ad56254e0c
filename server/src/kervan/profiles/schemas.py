from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from kervan.auth.schemas import OtpProof
from kervan.common.identifiers import Phone, normalize_email
from kervan.common.schemas import NormalizedLine, Schema
from kervan.common.text import Language

Address = Annotated[NormalizedLine, Field(min_length=10, max_length=250)]
Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]


class ProfileUpdateRequest(Schema):
    language: Language = Field(alias="lang")


class ContactDetailsResponse(Schema):
    address: str | None
    email: str | None


class ContactDetails(Schema):
    address: Address
    email: Email | None = None


class ContactDetailsChangeRequest(ContactDetails, OtpProof):
    pass


class NewPhone(Schema):
    phone: Phone


class NewPhoneCodeRequest(NewPhone):
    proof: OtpProof | None = Field(
        None, description="Answers /profile/phone/challenge. Not needed to send the code again."
    )


class PhoneChangeRequest(NewPhone, OtpProof):
    pass
