from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.cards import automatic_payments, credit_operations, statements
from kervan.cards.schemas import CardTransactionResponse
from kervan.cards.statement_schemas import (
    BalanceTransferRequest,
    CardStatementDetailResponse,
    CardStatementResponse,
    CutOffDayRequest,
    PaymentInstructionRequest,
    PointRedemptionRequest,
)
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId

router = APIRouter()


@router.get("/cards/{id}/statements")
async def list_card_statements(
    card_id: PathId, page: PageQuery, caller: SignedInCaller
) -> Page[CardStatementResponse]:
    """Lists the card's statements, newest first."""
    return await caller.run_action(Capability.VIEW, statements.list_statements, card_id, page)


@router.get("/card-statements/{id}")
async def get_card_statement(
    statement_id: PathId, caller: SignedInCaller
) -> CardStatementDetailResponse:
    return await caller.run_action(Capability.VIEW, statements.get_statement, statement_id)


@router.put("/cards/{id}/cut-off-day", status_code=204)
async def set_card_cut_off_day(
    card_id: PathId, body: CutOffDayRequest, caller: SignedInCaller
) -> None:
    await caller.run_action(Capability.MANAGE_CARDS, statements.set_cut_off_day, card_id, body)


@router.put("/cards/{id}/automatic-payment", status_code=204)
async def save_card_automatic_payment(
    card_id: PathId, body: PaymentInstructionRequest, caller: SignedInCaller
) -> None:
    await caller.run_action(
        Capability.MANAGE_CARDS, automatic_payments.save_instruction, card_id, body
    )


@router.delete("/cards/{id}/automatic-payment", status_code=204)
async def cancel_card_automatic_payment(card_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.MANAGE_CARDS, automatic_payments.cancel_instruction, card_id)


@router.post("/cards/{id}/point-redemptions")
async def redeem_card_points(
    card_id: PathId, body: PointRedemptionRequest, key: IdempotencyKey, caller: SignedInCaller
) -> CardTransactionResponse:
    return await caller.run_idempotent_action(
        Capability.MANAGE_CARDS,
        key,
        CardTransactionResponse,
        credit_operations.redeem_points,
        card_id,
        body,
    )


@router.post("/cards/{id}/balance-transfers")
async def transfer_card_credit_balance(
    card_id: PathId, body: BalanceTransferRequest, key: IdempotencyKey, caller: SignedInCaller
) -> CardTransactionResponse:
    return await caller.run_idempotent_action(
        Capability.MANAGE_CARDS,
        key,
        CardTransactionResponse,
        credit_operations.transfer_credit_balance,
        card_id,
        body,
    )
