from typing import get_args

from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.database.paging import PageQuery
from kervan.common.http.app import AppServices
from kervan.common.schemas import Page, PathId
from kervan.gold_orders import drafts, queries, service
from kervan.gold_orders.schemas import (
    BarGrams,
    GoldOrderDraftRequest,
    GoldOrderOptionsResponse,
    GoldOrderResponse,
    GoldOrderSubmitRequest,
)

router = APIRouter(tags=["gold orders"])


@router.get("/gold-orders")
async def list_gold_orders(page: PageQuery, caller: SignedInCaller) -> Page[GoldOrderResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_orders, page)


@router.post("/gold-orders")
async def submit_gold_order(
    body: GoldOrderSubmitRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> GoldOrderResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, GoldOrderResponse, service.submit_draft, body
    )


@router.get("/gold-orders/options")
async def get_gold_order_options(services: AppServices) -> GoldOrderOptionsResponse:
    return GoldOrderOptionsResponse(
        bar_grams=list(get_args(BarGrams)), max_quantity=services.settings.max_gold_bar_quantity
    )


@router.post("/gold-orders/drafts")
async def create_gold_order_draft(
    body: GoldOrderDraftRequest, caller: SignedInCaller
) -> GoldOrderResponse:
    return await drafts.request_draft(caller, body)


@router.post("/gold-orders/drafts/{id}/challenge")
async def send_gold_order_challenge(draft_id: PathId, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, service.send_order_challenge, draft_id)


@router.get("/gold-orders/{id}")
async def get_gold_order(order_id: PathId, caller: SignedInCaller) -> GoldOrderResponse:
    return await caller.run_action(Capability.VIEW, queries.get_order, order_id)


@router.post("/gold-orders/{id}/cancel")
async def cancel_gold_order(
    order_id: PathId, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> GoldOrderResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, GoldOrderResponse, service.cancel_order, order_id
    )
