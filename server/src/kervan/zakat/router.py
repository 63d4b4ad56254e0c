from typing import Annotated

from fastapi import APIRouter, Query

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.zakat import service
from kervan.zakat.schemas import ZakatRequest, ZakatResponse

router = APIRouter(tags=["zakat"])


@router.get("/zakat")
async def estimate_zakat(
    query: Annotated[ZakatRequest, Query()], caller: SignedInCaller
) -> ZakatResponse:
    return await caller.run_action(Capability.VIEW, service.estimate_zakat, query)
