from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.cards import applications, disputes, lifecycle, orders, service, virtual_cards
from kervan.cards.lifecycle_schemas import (
    CardActivationRequest,
    CardApplicationRequest,
    CardApplicationResponse,
    CardLimitRequest,
    CardLossRequest,
    CardOrderResponse,
    CardSecretsResponse,
    DebitCardOrderRequest,
    VirtualCardRequest,
)
from kervan.cards.schemas import CardResponse
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.support_cases.schemas import SupportCaseResponse, SupportMessageRequest

MANAGE = Capability.MANAGE_CARDS

router = APIRouter()


@router.get("/card-applications")
async def list_card_applications(
    page: PageQuery, caller: SignedInCaller
) -> Page[CardApplicationResponse]:
    return await caller.run_action(MANAGE, applications.list_applications, page)


@router.post("/card-applications")
async def submit_card_application(
    body: CardApplicationRequest, key: IdempotencyKey, caller: SignedInCaller
) -> CardApplicationResponse:
    return await caller.run_idempotent_action(
        MANAGE, key, CardApplicationResponse, applications.submit_application, body
    )


@router.post("/card-applications/{id}/withdraw", status_code=204)
async def withdraw_card_application(application_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(MANAGE, applications.withdraw_application, application_id)


@router.get("/card-orders")
async def list_card_orders(caller: SignedInCaller) -> Page[CardOrderResponse]:
    """Lists the orders of new cards that are not issued yet.

    Any other open order is returned in its card's `order` field.
    """
    return await caller.run_action(MANAGE, service.list_unissued_orders)


@router.post("/card-orders")
async def order_debit_card(
    body: DebitCardOrderRequest, key: IdempotencyKey, caller: SignedInCaller
) -> CardOrderResponse:
    return await caller.run_idempotent_action(
        MANAGE, key, CardOrderResponse, lifecycle.order_debit_card, body
    )


@router.post("/cards/{id}/activate", status_code=204)
async def activate_card(
    card_id: PathId, body: CardActivationRequest, caller: SignedInCaller
) -> None:
    await caller.run_action(MANAGE, orders.activate_card, card_id, body)


@router.post("/cards/{id}/loss-reports")
async def report_card_loss(
    card_id: PathId, body: CardLossRequest, key: IdempotencyKey, caller: SignedInCaller
) -> CardOrderResponse:
    return await caller.run_idempotent_action(
        MANAGE, key, CardOrderResponse, lifecycle.report_loss, card_id, body
    )


@router.post("/cards/{id}/close", status_code=204)
async def close_card(card_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(MANAGE, lifecycle.close_card, card_id)


@router.put("/cards/{id}/limit", status_code=204)
async def lower_card_limit(card_id: PathId, body: CardLimitRequest, caller: SignedInCaller) -> None:
    await caller.run_action(MANAGE, lifecycle.lower_limit, card_id, body)


@router.post("/cards/{id}/virtual-cards")
async def create_virtual_card(
    card_id: PathId, body: VirtualCardRequest, key: IdempotencyKey, caller: SignedInCaller
) -> CardResponse:
    return await virtual_cards.create_virtual_card(caller, key, card_id, body)


@router.put("/cards/{id}/virtual-settings", status_code=204)
async def update_virtual_card(
    card_id: PathId, body: VirtualCardRequest, caller: SignedInCaller
) -> None:
    await caller.run_action(MANAGE, virtual_cards.update_virtual_card, card_id, body)


@router.post("/cards/{id}/number/challenge")
async def send_card_number_challenge(card_id: PathId, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(MANAGE, virtual_cards.send_number_challenge, card_id)


@router.post("/cards/{id}/number")
async def get_card_number(
    card_id: PathId, body: OtpProof, caller: SignedInCaller
) -> CardSecretsResponse:
    return await virtual_cards.fetch_secrets(caller, card_id, body)


@router.post("/card-transactions/{id}/dispute")
async def dispute_card_purchase(
    purchase_id: PathId, body: SupportMessageRequest, key: IdempotencyKey, caller: SignedInCaller
) -> SupportCaseResponse:
    return await caller.run_idempotent_action(
        MANAGE, key, SupportCaseResponse, disputes.open_dispute, purchase_id, body
    )
