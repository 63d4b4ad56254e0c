from typing import Annotated

from fastapi import APIRouter, Query

from kervan.calculators import service
from kervan.calculators.schemas import FinancingEstimateRequest, FinancingEstimateResponse
from kervan.common.http.app import AppServices

router = APIRouter(tags=["calculators"])


@router.get("/calculators/financing")
async def estimate_financing(
    query: Annotated[FinancingEstimateRequest, Query()], services: AppServices
) -> FinancingEstimateResponse:
    return await services.run_in_transaction(service.estimate_financing, query)
