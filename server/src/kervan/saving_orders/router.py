from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.saving_orders import queries, service
from kervan.saving_orders.schemas import (
    SavingOrderDetailResponse,
    SavingOrderRequest,
    SavingOrderResponse,
    SavingPlan,
    SavingSkipRequest,
    SavingTerms,
)

router = APIRouter(prefix="/saving-orders", tags=["saving orders"])


@router.get("")
async def list_active_saving_orders(caller: SignedInCaller) -> Page[SavingOrderResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_active_orders)


@router.get("/ended")
async def list_ended_saving_orders(
    page: PageQuery, caller: SignedInCaller
) -> Page[SavingOrderResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_ended_orders, page)


@router.post("/preview")
async def preview_saving_order(body: SavingOrderRequest, caller: SignedInCaller) -> SavingPlan:
    """Validates an order and estimates its runs without storing anything."""
    return await caller.run_action(Capability.PAY, service.preview_order, body)


@router.post("")
async def create_saving_order(
    body: SavingOrderRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> SavingOrderDetailResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, SavingOrderDetailResponse, service.create_order, body
    )


@router.get("/{id}")
async def get_saving_order(order_id: PathId, caller: SignedInCaller) -> SavingOrderDetailResponse:
    return await caller.run_action(Capability.VIEW, queries.get_order, order_id)


@router.put("/{id}")
async def change_saving_order(
    order_id: PathId, body: SavingTerms, caller: SignedInCaller
) -> SavingOrderDetailResponse:
    """Replaces the order's terms. An omitted field is cleared."""
    return await caller.run_action(Capability.PAY, service.change_order, order_id, body)


@router.post("/{id}/skip")
async def skip_saving_run(
    order_id: PathId, body: SavingSkipRequest, caller: SignedInCaller
) -> SavingOrderDetailResponse:
    return await caller.run_action(Capability.PAY, service.skip_run, order_id, body.due_date)


@router.post("/{id}/cancel")
async def cancel_saving_order(
    order_id: PathId, caller: SignedInCaller
) -> SavingOrderDetailResponse:
    return await caller.run_action(Capability.PAY, service.cancel_order, order_id)
