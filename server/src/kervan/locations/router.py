from fastapi import APIRouter

from kervan.common.schemas import Page
from kervan.common.web import AppServices
from kervan.locations import branches

router = APIRouter(tags=["locations"])


@router.get("/branches")
async def list_branches(services: AppServices) -> Page[branches.BranchResponse]:
    return await services.run_in_transaction(branches.list_branches)
