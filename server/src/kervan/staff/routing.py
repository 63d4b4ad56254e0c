"""Console routes answer errors with a page and carry the security headers."""

from collections.abc import Callable, Coroutine
from typing import Any

import structlog
from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from kervan.common.errors import (
    ApiError,
    NotFoundError,
    ServiceUnavailableError,
    UnauthenticatedError,
)
from kervan.common.http.problems import OUTAGE_ERRORS
from kervan.staff import texts
from kervan.staff.console import ROOT_PATH, ConsoleRequest, read_staff_request

SIGN_IN_PATH = f"{ROOT_PATH}/sign-in"
SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; img-src 'self'; "
    "font-src 'self'; frame-src 'self'; form-action 'self'; base-uri 'none'; "
    "frame-ancestors 'none'",
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
logger = structlog.get_logger()


class ConsoleRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_console_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except UnauthenticatedError:
                response = ConsoleRequest(request).redirect_to(SIGN_IN_PATH)
            except ApiError as error:
                response = _render_error(request, type(error))
            except RequestValidationError:
                response = _render_error(request, NotFoundError)
            except OUTAGE_ERRORS as error:
                logger.error("dependency_unavailable", exc_info=error)
                response = _render_error(request, ServiceUnavailableError)
            for name, value in SECURITY_HEADERS.items():
                response.headers.setdefault(name, value)
            return response

        return handle_console_request


def create_page_router(path: str) -> APIRouter:
    """Every route of the returned router needs a session, and a CSRF token unless it is a GET."""
    return APIRouter(
        prefix=path, route_class=ConsoleRoute, dependencies=[Depends(read_staff_request)]
    )


def _render_error(request: Request, error_type: type[ApiError]) -> Response:
    console = ConsoleRequest(request)
    console.form.status = error_type.status
    message = texts.ERROR_TEXTS.get(error_type.code, texts.REFUSED_ACTION)
    return console.render_page("error.html", message=message)
