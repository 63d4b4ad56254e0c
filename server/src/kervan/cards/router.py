from typing import Annotated

from fastapi import APIRouter, Query

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.cards import billing_router, debt_payments, history, lifecycle_router, pins, service
from kervan.cards.schemas import (
    CardControlsRequest,
    CardInstallmentResponse,
    CardPinRequest,
    CardResponse,
    CardTransactionFilter,
    CardTransactionResponse,
    DebtPaymentDraftRequest,
    DebtPaymentResponse,
    DebtPaymentSubmitRequest,
    MonthlySpendingResponse,
)
from kervan.common.schemas import Page, PathId

router = APIRouter(tags=["cards"])
router.include_router(billing_router.router)
router.include_router(lifecycle_router.router)


@router.get("/cards")
async def list_cards(caller: SignedInCaller) -> Page[CardResponse]:
    return await caller.run_action(Capability.VIEW, service.list_cards)


@router.patch("/cards/{id}")
async def update_card_controls(
    card_id: PathId, body: CardControlsRequest, caller: SignedInCaller
) -> CardResponse:
    return await caller.run_action(
        Capability.MANAGE_CARDS, service.update_card_controls, card_id, body
    )


@router.get("/cards/{id}/transactions")
async def list_card_transactions(
    card_id: PathId, query: Annotated[CardTransactionFilter, Query()], caller: SignedInCaller
) -> Page[CardTransactionResponse]:
    return await caller.run_action(Capability.VIEW, history.list_card_transactions, card_id, query)


@router.get("/card-transactions/{id}")
async def get_card_transaction(
    record_id: PathId, caller: SignedInCaller
) -> CardTransactionResponse:
    return await caller.run_action(Capability.VIEW, history.get_card_transaction, record_id)


@router.get("/cards/{id}/spending")
async def list_card_spending(
    card_id: PathId, caller: SignedInCaller
) -> Page[MonthlySpendingResponse]:
    """Lists the spending by category in each of the last twelve months, newest first."""
    return await caller.run_action(Capability.VIEW, history.list_monthly_spending, card_id)


@router.get("/cards/{id}/installments")
async def list_card_installments(
    card_id: PathId, caller: SignedInCaller
) -> Page[CardInstallmentResponse]:
    """Lists the installments that are not yet due, earliest first."""
    return await caller.run_action(Capability.VIEW, history.list_upcoming_installments, card_id)


@router.post("/cards/{id}/pin/challenge")
async def send_card_pin_challenge(card_id: PathId, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(Capability.MANAGE_CARDS, pins.send_pin_challenge, card_id)


@router.post("/cards/{id}/pin", status_code=204)
async def set_card_pin(card_id: PathId, body: CardPinRequest, caller: SignedInCaller) -> None:
    await pins.change_pin(caller, card_id, body)


@router.post("/card-payments/drafts")
async def create_card_payment_draft(
    body: DebtPaymentDraftRequest, caller: SignedInCaller
) -> DebtPaymentResponse:
    return await caller.run_action(Capability.PAY, debt_payments.create_payment_draft, body)


@router.post("/card-payments")
async def submit_card_payment(
    body: DebtPaymentSubmitRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> DebtPaymentResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, DebtPaymentResponse, debt_payments.submit_payment, body
    )


@router.get("/card-payments/{id}")
async def get_card_payment(payment_id: PathId, caller: SignedInCaller) -> DebtPaymentResponse:
    return await caller.run_action(Capability.VIEW, debt_payments.get_payment, payment_id)
