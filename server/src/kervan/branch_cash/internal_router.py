from fastapi import APIRouter

from kervan.branch_cash import service
from kervan.branch_cash.schemas import BranchCashRequest, BranchCashResponse
from kervan.common.http.app import AppServices
from kervan.common.http.callbacks import SIGNED_CALLBACK

router = APIRouter(prefix="/core", dependencies=[SIGNED_CALLBACK])


@router.post("/branch-cash")
async def apply_branch_cash(body: BranchCashRequest, services: AppServices) -> BranchCashResponse:
    return await services.run_in_transaction(service.apply_branch_cash, body)
