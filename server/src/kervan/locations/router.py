from fastapi import APIRouter, Request, Response

from kervan.common.http.app import AppServices
from kervan.common.http.public_responses import render_public_json
from kervan.common.schemas import Page
from kervan.locations import branches
from kervan.locations.directory import LocationDirectory, get_directory

router = APIRouter(
    tags=["locations"], responses={304: {"description": "If-None-Match holds the current ETag"}}
)


@router.get("/branches", response_model=Page[branches.BranchResponse])
async def list_branches(request: Request, services: AppServices) -> Response:
    return render_public_json(request, await services.run_in_transaction(branches.list_branches))


@router.get("/locations", response_model=LocationDirectory)
async def list_locations(request: Request, services: AppServices) -> Response:
    """Every branch and ATM, with the cities and the holidays that the map needs."""
    return render_public_json(request, await services.run_in_transaction(get_directory))
