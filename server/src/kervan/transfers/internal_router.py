from fastapi import APIRouter

from kervan.common.http.app import AppServices
from kervan.common.http.callbacks import SIGNED_CALLBACK
from kervan.transfers import incoming
from kervan.transfers.schemas import (
    IncomingPaymentRequest,
    IncomingPaymentResponse,
    PaymentReturnRequest,
)

router = APIRouter(prefix="/core/payments", dependencies=[SIGNED_CALLBACK])


@router.post("/incoming")
async def receive_payment(
    body: IncomingPaymentRequest, services: AppServices
) -> IncomingPaymentResponse:
    return await services.run_in_transaction(incoming.receive_payment, body)


@router.post("/returns", status_code=204)
async def return_payment(body: PaymentReturnRequest, services: AppServices) -> None:
    await services.run_in_transaction(incoming.return_payment, body)
