from typing import TypeVar

import anyio
import httpx2
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError
from pydantic.alias_generators import to_camel

from kervan.gateways.background_loop import BackgroundLoop

LOOPBACK = "127.0.0.1"


class GatewayError(Exception):
    """The gateway returned no valid response. The request may or may not have taken effect."""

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
    """A client for a JSON service that authenticates with a bearer token."""

    def __init__(self, base_url: str, api_key: SecretStr, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._loop = BackgroundLoop()
        self._client = httpx2.AsyncClient(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"},
            # The client's own timeout applies per read, so it would not end a slow response.
            # `send_request` sets a total deadline instead.
            timeout=None,
            # Ignore HTTP_PROXY for loopback URLs, whose requests carry codes and PINs without TLS.
            trust_env=httpx2.URL(base_url).host != LOOPBACK,
        )

    def send_request(self, method: str, path: str, body: GatewayMessage | None = None) -> bytes:
        """Return the response body. `timeout_seconds` covers the whole call, including DNS."""
        json = None if body is None else body.model_dump(mode="json")

        async def send_within_deadline() -> httpx2.Response:
            with anyio.fail_after(self._timeout_seconds):
                return await self._client.request(method, path, json=json)

        try:
            # The request is async because a blocking call cannot be cancelled at the deadline.
            return self._loop.run_coroutine(send_within_deadline()).raise_for_status().content
        except httpx2.HTTPStatusError as error:
            status = error.response.status_code
            raise GatewayError(f"{method} {path} failed with status={status}", status) from error
        except (httpx2.HTTPError, TimeoutError) as error:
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
            raise GatewayError(
                f"{method} {path} returned an invalid {message_type.__name__}"
            ) from error
