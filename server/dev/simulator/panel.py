"""Defines the types and helpers that the simulator's panels share."""

from collections.abc import Callable, Coroutine, Iterator
from dataclasses import dataclass
from typing import Annotated, Any
from urllib.parse import urlencode

import httpx2
from fastapi import Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute

from dev.services import DevServices
from kervan.common.errors import ApiError

SIMULATOR_PATH = "/dev/simulator"


@dataclass(frozen=True, slots=True)
class Panel:
    title: str
    # The page sorts its panels by this value, ascending.
    order: int
    # Returns the variables of the panel's template.
    load_context: Callable[[DevServices], dict[str, Any]]


class PanelRoute(APIRoute):
    """Redirects a validation or API error to the form's panel instead of returning it as JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_form(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError as error:
                causes = [f"{item['loc'][-1]}: {item['msg']}" for item in error.errors()]
                return redirect_to_panel(request, "; ".join(causes), is_error=True)
            except ApiError as error:
                return redirect_to_panel(request, error.detail, is_error=True)

        return handle_form


def redirect_to_panel(request: Request, message: str, *, is_error: bool = False) -> Response:
    """Redirects to the panel whose form sent `request`, with `message` in its banner."""
    panel_name = request.url.path.removeprefix(f"{SIMULATOR_PATH}/").partition("/")[0]
    query = urlencode({"panel": panel_name, "error" if is_error else "message": message})
    return RedirectResponse(f"{SIMULATOR_PATH}?{query}", status_code=303)


def get_internal_client(request: Request) -> Iterator[httpx2.Client]:
    with httpx2.Client(base_url=request.app.state.internal_url, trust_env=False) as client:
        yield client


# Provides the `client` argument of `post_signed_callback`.
InternalClient = Annotated[httpx2.Client, Depends(get_internal_client)]
