import hashlib
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Receive, Scope, Send

from kervan.common.schemas import Page
from kervan.common.web import AppServices
from kervan.locations import branches
from kervan.locations.directory import LocationDirectory, get_directory

router = APIRouter(tags=["locations"])


class CompressedJsonResponse(Response):
    """For public data only: the compressed size of a response can reveal a secret in it."""

    media_type = "application/json"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await GZipMiddleware(super().__call__, compresslevel=5)(scope, receive, send)


@router.get("/branches")
async def list_branches(services: AppServices) -> Page[branches.BranchResponse]:
    return await services.run_in_transaction(branches.list_branches)


@router.get(
    "/locations",
    response_model=LocationDirectory,
    responses={304: {"description": "If-None-Match holds the current ETag"}},
)
async def list_locations(request: Request, services: AppServices) -> Response:
    """Every branch and ATM, with the cities and the holidays that the map needs."""
    body = (await services.run_in_transaction(get_directory)).model_dump_json().encode()
    entity_tag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
    headers = {"ETag": f"W/{entity_tag}", "Cache-Control": "public, no-cache"}
    if entity_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return CompressedJsonResponse(body, headers=headers)
