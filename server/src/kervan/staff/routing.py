"""The console's route class, which renders errors as HTML and adds the security headers."""

from collections.abc import Callable, Coroutine
from typing import Any

import structlog
from fastapi import Depends, Request, Response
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
from kervan.staff.console import ROOT_PATH, ConsoleRequest, SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.page import PageRouter
from kervan.staff.policy import require_access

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
                response = _render_error(request, error)
            except RequestValidationError:
                response = _render_error(request, NotFoundError("Page", request.url.path))
            except OUTAGE_ERRORS as error:
                logger.error("dependency_unavailable", exc_info=error)
                response = _render_error(
                    request, ServiceUnavailableError("a dependency is unavailable")
                )
            for name, value in SECURITY_HEADERS.items():
                response.headers.setdefault(name, value)
            return response

        return handle_console_request


def create_page_router(path: str, *roles: StaffRole) -> PageRouter:
    """Create a router that requires a session, one of `roles` and, except for GET, a CSRF token.

    An auditor may send any GET, so a GET route must write nothing but audit events.
    """

    async def require_role(staff: SignedInStaff) -> None:
        require_access(staff.user, roles, is_change=staff.request.method != "GET")

    router = PageRouter(prefix=path, route_class=ConsoleRoute, dependencies=[Depends(require_role)])
    router.roles = roles
    return router


def _render_error(request: Request, error: ApiError) -> Response:
    console = ConsoleRequest(request)
    console.form.status = error.status
    return console.render_page("error.html", message=texts.get_error_text(error))
