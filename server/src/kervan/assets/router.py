from fastapi import APIRouter

from kervan.assets import service
from kervan.assets.schemas import AssetPeriod, AssetsResponse
from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability

router = APIRouter(tags=["accounts"])


@router.get("/assets")
async def get_assets(
    caller: SignedInCaller, period: AssetPeriod = AssetPeriod.MONTH
) -> AssetsResponse:
    return await caller.run_action(Capability.VIEW, service.get_assets, period)
