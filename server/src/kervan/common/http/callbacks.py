"""The signature check on callbacks from the core service."""

import hashlib
import hmac
from typing import Annotated

from fastapi import Depends, Header, Request

from kervan.common.errors import UnauthenticatedError
from kervan.common.http.app import AppServices
from kervan.common.settings import Settings


def sign_callback(settings: Settings, timestamp: int, path: str, body: bytes) -> str:
    """Return a callback's HMAC. It covers `path`, so it cannot be replayed on another route."""
    key = settings.core_callback_secret.get_secret_value().encode()
    return hmac.new(key, f"{timestamp}.{path}.".encode() + body, hashlib.sha256).hexdigest()


async def verify_callback_signature(
    request: Request,
    services: AppServices,
    x_timestamp: Annotated[int, Header(ge=0, le=2**40)] = 0,
    x_signature: Annotated[str, Header()] = "",
) -> None:
    settings = services.settings
    expected = sign_callback(settings, x_timestamp, request.url.path, await request.body())
    if not hmac.compare_digest(expected.encode(), x_signature.encode()):
        raise UnauthenticatedError("X-Signature does not match the request")
    age_seconds = abs(services.clock.get_time().timestamp() - x_timestamp)
    if age_seconds > settings.callback_tolerance_seconds:
        raise UnauthenticatedError(f"X-Timestamp is off by age_seconds={age_seconds:.0f}")


SIGNED_CALLBACK = Depends(verify_callback_signature)
