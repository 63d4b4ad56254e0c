import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kervan.common.errors import InternalError
from kervan.common.http.problems import build_problem, render_problem

logger = structlog.get_logger()


class RequestMiddleware:
    """Logs each request, converts an unhandled exception to a 500, and adds common headers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = _add_headers(scope, message["headers"], request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            # Caught here because uvicorn would log its message, which can quote customer data.
            logger.error("request_failed", exc_info=error)
            if status is None:
                problem = build_problem(InternalError(f"request_id={request_id} is in the log"))
                await render_problem(problem)(scope, receive, send_with_headers)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


def _add_headers(
    scope: Scope, headers: list[tuple[bytes, bytes]], request_id: str
) -> list[tuple[bytes, bytes]]:
    now = scope["app"].state.services.clock.get_time()
    added = [
        (b"x-request-id", request_id.encode()),
        (b"x-server-time", b"%d" % (now.timestamp() * 1000)),
    ]
    # A phone's HTTP cache would otherwise keep customer data on disk, unencrypted.
    if all(name != b"cache-control" for name, _ in headers):
        added.append((b"cache-control", b"no-store"))
    return [*headers, *added]
