from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from kervan.auth.schemas import Base64Text, OtpProof
from kervan.auth.signatures import load_public_key
from kervan.common.schemas import Name, Schema


def _validate_public_key(public_key: str) -> str:
    load_public_key(public_key)
    return public_key


class NewDevice(Schema):
    name: Name
    public_key: Annotated[Base64Text, AfterValidator(_validate_public_key)] = Field(
        description="Base64 of a P-256 key in SPKI DER"
    )


class DeviceActivationRequest(NewDevice, OtpProof):
    pass


class DeviceResponse(Schema):
    id: str
    name: str
    activated_at: datetime
    is_current: bool = Field(description="Whether this session is from that phone")
