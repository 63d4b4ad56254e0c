"""Refuses a request early when it is too large, too frequent or the process is overloaded."""

import time
from collections import Counter

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kervan.common.errors import (
    ApiError,
    RateLimitedError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from kervan.common.http.networks import get_subscriber_network
from kervan.common.http.problems import build_problem, render_problem
from kervan.common.settings import Settings

MAX_BODY_BYTE_COUNT = 64 * 1024
# Fits the largest image in base64.
MAX_UPLOAD_BYTE_COUNT = 7 * 1024 * 1024
UPLOAD_PATH_PREFIXES = ("/profile/photo", "/onboarding/case/id-images/", "/bulk-payments/drafts")
RATE_WINDOW_SECONDS = 10
# These hash a password. They queue apart, so that a burst of them cannot crowd out the rest.
PASSWORD_PATH_PREFIXES = ("/auth/login", "/auth/password")


class AdmissionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._in_flight_counts: Counter[bool] = Counter()
        self._window_index = 0
        self._address_counts: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        settings: Settings = scope["app"].state.services.settings
        hashes_password = scope["path"].startswith(PASSWORD_PATH_PREFIXES)
        try:
            self._check_rate(settings, scope)
            self._check_load(settings, hashes_password)
            if scope["method"] != "GET":
                receive = _limit_body(scope, receive)
        except ApiError as error:
            await render_problem(build_problem(error))(scope, receive, send)
            return

        self._in_flight_counts[hashes_password] += 1
        try:
            await self.app(scope, receive, send)
        finally:
            self._in_flight_counts[hashes_password] -= 1

    def _check_rate(self, settings: Settings, scope: Scope) -> None:
        window_index = int(time.monotonic() // RATE_WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._address_counts.clear()
        address = get_subscriber_network(scope["client"][0]) if scope.get("client") else ""
        self._address_counts[address] += 1
        limit = settings.address_requests_per_second
        if self._address_counts[address] > limit * RATE_WINDOW_SECONDS:
            raise RateLimitedError(
                f"the client address exceeds address_requests_per_second={limit}",
                retry_after_seconds=RATE_WINDOW_SECONDS,
            )

    def _check_load(self, settings: Settings, hashes_password: bool) -> None:
        limit = (
            settings.max_in_flight_password_requests
            if hashes_password
            else settings.max_in_flight_requests
        )
        if self._in_flight_counts[hashes_password] >= limit:
            raise ServiceUnavailableError(
                f"limit={limit} requests in flight", retry_after_seconds=1
            )


def _limit_body(scope: Scope, receive: Receive) -> Receive:
    """Starlette's own limit answers in plain text, and has one size for JSON and uploads."""
    is_upload = scope["path"].startswith(UPLOAD_PATH_PREFIXES)
    limit = MAX_UPLOAD_BYTE_COUNT if is_upload else MAX_BODY_BYTE_COUNT
    detail = f"the body exceeds limit={limit} bytes"
    if int(Headers(scope=scope).get("content-length", 0)) > limit:
        raise RequestTooLargeError(detail)
    byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        message = await receive()
        byte_count += len(message.get("body", b""))
        if byte_count > limit:
            # FastAPI turns any other error from reading a body into a 400.
            raise HTTPException(RequestTooLargeError.status, detail)
        return message

    return receive_within_limit
