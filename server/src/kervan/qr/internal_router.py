from fastapi import APIRouter

from kervan.common.http.app import AppServices
from kervan.common.http.callbacks import SIGNED_CALLBACK
from kervan.common.schemas import PathId
from kervan.qr import atms
from kervan.qr.schemas import AtmCompletionRequest

router = APIRouter(prefix="/core/atm-sessions", dependencies=[SIGNED_CALLBACK])


@router.post("/{id}/completed", status_code=204)
async def record_atm_completion(
    reference: PathId, body: AtmCompletionRequest, services: AppServices
) -> None:
    await services.run_in_transaction(atms.apply_completion, reference, body.amount)


@router.post("/{id}/cancelled", status_code=204)
async def record_atm_cancellation(reference: PathId, services: AppServices) -> None:
    await services.run_in_transaction(atms.apply_cancellation, reference)
