from fastapi import APIRouter

from kervan.cards import authorizations, settlement
from kervan.cards.messages import (
    CardAuthorizationRequest,
    CardAuthorizationResponse,
    CardPurchaseMessage,
    CardRefundRequest,
    CardReversalRequest,
)
from kervan.common.http.app import AppServices
from kervan.common.http.callbacks import SIGNED_CALLBACK

router = APIRouter(prefix="/core", dependencies=[SIGNED_CALLBACK])


@router.post("/card-authorizations")
async def authorize_card_purchase(
    body: CardAuthorizationRequest, services: AppServices
) -> CardAuthorizationResponse:
    return await services.run_in_transaction(authorizations.authorize_purchase, body)


@router.post("/card-captures", status_code=204)
async def capture_card_purchase(body: CardPurchaseMessage, services: AppServices) -> None:
    await services.run_in_transaction(settlement.apply_capture, body)


@router.post("/card-reversals", status_code=204)
async def reverse_card_purchase(body: CardReversalRequest, services: AppServices) -> None:
    await services.run_in_transaction(settlement.apply_reversal, body)


@router.post("/card-refunds", status_code=204)
async def refund_card_purchase(body: CardRefundRequest, services: AppServices) -> None:
    await services.run_in_transaction(settlement.apply_refund, body)
