"""Admission control: limits body size, upload time, request rate and concurrent requests."""

import asyncio
import time
from collections import Counter
from collections.abc import Callable
from enum import Enum, auto
from http import HTTPStatus
from typing import TypeVar

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kervan.common.errors import ApiError, RateLimitedError, ServiceUnavailableError
from kervan.common.http.networks import get_subscriber_network
from kervan.common.http.problems import build_problem, render_problem
from kervan.common.settings import Settings

EndpointT = TypeVar("EndpointT", bound=Callable[..., object])

MAX_BODY_BYTE_COUNT = 64 * 1024
# The deadline for a body is `request_body_timeout_seconds`, extended by one second per this many
# bytes received.
MIN_UPLOAD_BYTES_PER_SECOND = 16 * 1024
# The limit on the total size of the uploads that one process holds in memory.
MAX_BUFFERED_UPLOAD_BYTE_COUNT = 128 * 1024 * 1024
RATE_WINDOW_SECONDS = 10


class RequestQueue(Enum):
    GENERAL = auto()
    PASSWORD = auto()


_upload_limits: dict[object, int] = {}
_queues: dict[object, RequestQueue] = {}


def accept_upload(max_byte_count: int) -> Callable[[EndpointT], EndpointT]:
    """Raise the decorated route's body limit by `max_byte_count`."""

    def register_endpoint(endpoint: EndpointT) -> EndpointT:
        _upload_limits[endpoint] = max_byte_count
        return endpoint

    return register_endpoint


def use_password_queue(endpoint: EndpointT) -> EndpointT:
    """Give a password-hashing route a separate concurrency limit, so it cannot starve others."""
    _queues[endpoint] = RequestQueue.PASSWORD
    return endpoint


class ProcessLoad:
    def __init__(self) -> None:
        self.request_counts: Counter[RequestQueue] = Counter()
        self.upload_byte_count = 0


class AdmittedRequest:
    """Counts against a queue's concurrency limit, except while the request's body is arriving."""

    def __init__(self, load: ProcessLoad, scope: Scope, receive: Receive) -> None:
        self._load = load
        self._scope = scope
        self._receive = receive
        self._settings: Settings = scope["app"].state.services.settings
        self._start_time = asyncio.get_running_loop().time()
        self._queue: RequestQueue | None = None
        self._byte_count = 0
        self._upload_byte_count = 0
        self._is_body_complete = False

    def enter_queue(self, queue: RequestQueue) -> None:
        limit = (
            self._settings.max_in_flight_password_requests
            if queue is RequestQueue.PASSWORD
            else self._settings.max_in_flight_requests
        )
        if self._load.request_counts[queue] >= limit:
            raise ServiceUnavailableError(
                f"limit={limit} requests in flight", retry_after_seconds=1
            )
        self._load.request_counts[queue] += 1
        self._queue = queue

    def release(self) -> None:
        self._leave_queue()
        self._load.upload_byte_count -= self._upload_byte_count

    async def receive_message(self) -> Message:
        """Receive the next ASGI message. Routing has already set `scope["endpoint"]`."""
        if self._is_body_complete:
            return await self._receive()
        self._leave_queue()
        # FastAPI converts any exception raised while reading a body to a 400, except HTTPException.
        try:
            message = await self._receive_chunk()
            if not message.get("more_body"):
                self._is_body_complete = True
                self.enter_queue(_queues.get(self._scope.get("endpoint"), RequestQueue.GENERAL))
        except TimeoutError as error:
            detail = f"the body stalled after byte_count={self._byte_count}"
            headers = {"Connection": "close"}
            raise HTTPException(HTTPStatus.REQUEST_TIMEOUT, detail, headers) from error
        except ServiceUnavailableError as error:
            raise HTTPException(error.status, error.detail, {"Retry-After": "1"}) from error
        return message

    async def _receive_chunk(self) -> Message:
        upload_limit = _upload_limits.get(self._scope.get("endpoint"), 0)
        limit = MAX_BODY_BYTE_COUNT + upload_limit
        _require_size_within_limit(int(Headers(scope=self._scope).get("content-length", 0)), limit)
        extra_seconds = self._byte_count / MIN_UPLOAD_BYTES_PER_SECOND
        timeout_seconds = self._settings.request_body_timeout_seconds + extra_seconds
        async with asyncio.timeout_at(self._start_time + timeout_seconds):
            message = await self._receive()
        chunk_byte_count = len(message.get("body", b""))
        self._byte_count += chunk_byte_count
        _require_size_within_limit(self._byte_count, limit)
        if upload_limit:
            self._upload_byte_count += chunk_byte_count
            self._load.upload_byte_count += chunk_byte_count
            if self._load.upload_byte_count > MAX_BUFFERED_UPLOAD_BYTE_COUNT:
                raise ServiceUnavailableError(
                    f"uploads exceed {MAX_BUFFERED_UPLOAD_BYTE_COUNT} bytes"
                )
        return message

    def _leave_queue(self) -> None:
        if self._queue is not None:
            self._load.request_counts[self._queue] -= 1
            self._queue = None


class AdmissionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._load = ProcessLoad()
        self._window_index = 0
        self._address_counts: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = AdmittedRequest(self._load, scope, receive)
        try:
            self._check_rate(scope)
            request.enter_queue(RequestQueue.GENERAL)
        except ApiError as error:
            await render_problem(build_problem(error))(scope, receive, send)
            return
        try:
            await self.app(scope, request.receive_message, send)
        finally:
            request.release()

    def _check_rate(self, scope: Scope) -> None:
        window_index = int(time.monotonic() // RATE_WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._address_counts.clear()
        address = get_subscriber_network(scope["client"][0]) if scope.get("client") else ""
        self._address_counts[address] += 1
        limit = scope["app"].state.services.settings.address_requests_per_second
        if self._address_counts[address] > limit * RATE_WINDOW_SECONDS:
            raise RateLimitedError(
                f"the client address exceeds address_requests_per_second={limit}",
                retry_after_seconds=RATE_WINDOW_SECONDS,
            )


def _require_size_within_limit(byte_count: int, limit: int) -> None:
    """Raise a 413 above `limit`. Starlette's own size limit would respond in plain text."""
    if byte_count > limit:
        detail = f"the body exceeds limit={limit} bytes"
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
