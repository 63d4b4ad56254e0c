from typing import TypeVar

import httpx2
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError
from pydantic.alias_generators import to_camel


class GatewayError(Exception):
    """No usable answer came. The request may or may not have taken effect."""

    def __init__(self, message: str, status: int | None = None) -> None:
        super().__init__(message)
        # The HTTP status of an error response.
        self.status = status


class GatewayMessage(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


MessageT = TypeVar("MessageT", bound=GatewayMessage)


class HttpService:
    """A JSON service behind a bearer token."""

    def __init__(self, base_url: str, api_key: SecretStr, timeout_seconds: float) -> None:
        self._client = httpx2.Client(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"},
            timeout=timeout_seconds,
        )

    def send_request(self, method: str, path: str, body: GatewayMessage | None = None) -> bytes:
        json = None if body is None else body.model_dump(mode="json")
        try:
            return self._client.request(method, path, json=json).raise_for_status().content
        except httpx2.HTTPStatusError as error:
            status = error.response.status_code
            raise GatewayError(f"{method} {path} failed with status={status}", status) from error
        except httpx2.HTTPError as error:
            raise GatewayError(f"{method} {path} failed with {type(error).__name__}") from error

    def fetch_message(
        self,
        message_type: type[MessageT],
        method: str,
        path: str,
        body: GatewayMessage | None = None,
    ) -> MessageT:
        try:
            return message_type.model_validate_json(self.send_request(method, path, body))
        except ValidationError as error:
            raise GatewayError(f"{method} {path} returned no {message_type.__name__}") from error
