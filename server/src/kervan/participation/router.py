from typing import Annotated

from fastapi import APIRouter, Query

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.database.paging import PageQuery
from kervan.common.http.app import AppServices
from kervan.common.schemas import Page, PathId
from kervan.participation import estimates, instructions, opening, queries, withdrawal
from kervan.participation.schemas import (
    MaturityInstructionRequest,
    ParticipationDetailResponse,
    ParticipationDraftRequest,
    ParticipationMaturity,
    ParticipationOpenRequest,
    ParticipationProductResponse,
    ParticipationResponse,
    ParticipationTermResponse,
    ProfitShareEstimate,
    ProfitShareRequest,
    WithdrawalQuoteResponse,
    WithdrawalRequest,
)

router = APIRouter(tags=["participation"])


@router.get("/calculators/profit-share")
async def estimate_profit_share(
    query: Annotated[ProfitShareRequest, Query()], services: AppServices
) -> ProfitShareEstimate:
    return await services.run_in_transaction(estimates.estimate_profit_share, query)


@router.get("/participation-products")
async def list_participation_products(services: AppServices) -> Page[ParticipationProductResponse]:
    return estimates.list_products(services.settings)


@router.get("/participation-maturities")
async def list_participation_maturities(caller: SignedInCaller) -> Page[ParticipationMaturity]:
    return await caller.run_action(Capability.VIEW, queries.list_maturities)


@router.post("/participations/drafts")
async def create_participation_draft(
    body: ParticipationDraftRequest, caller: SignedInCaller
) -> ParticipationResponse:
    return await caller.run_action(Capability.MANAGE_ACCOUNTS, opening.create_draft, body)


@router.post("/participations")
async def open_participation(
    body: ParticipationOpenRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> ParticipationResponse:
    return await caller.run_idempotent_action(
        Capability.MANAGE_ACCOUNTS,
        idempotency_key,
        ParticipationResponse,
        opening.open_participation,
        body,
    )


@router.get("/participations/{id}")
async def get_participation(
    participation_id: PathId, caller: SignedInCaller
) -> ParticipationResponse:
    return await caller.run_action(Capability.VIEW, queries.get_participation, participation_id)


@router.get("/accounts/{id}/participation")
async def get_participation_detail(
    account_id: PathId, caller: SignedInCaller
) -> ParticipationDetailResponse:
    return await caller.run_action(Capability.VIEW, queries.get_participation_detail, account_id)


@router.put("/accounts/{id}/participation/instruction")
async def set_maturity_instruction(
    account_id: PathId, body: MaturityInstructionRequest, caller: SignedInCaller
) -> ParticipationResponse:
    return await caller.run_action(
        Capability.MANAGE_ACCOUNTS, instructions.set_instruction, account_id, body
    )


@router.get("/accounts/{id}/participation/payouts")
async def list_participation_payouts(
    account_id: PathId, page: PageQuery, caller: SignedInCaller
) -> Page[ParticipationTermResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_payouts, account_id, page)


@router.get("/accounts/{id}/participation/withdrawal")
async def quote_participation_withdrawal(
    account_id: PathId, caller: SignedInCaller
) -> WithdrawalQuoteResponse:
    return await caller.run_action(Capability.VIEW, withdrawal.quote_withdrawal, account_id)


@router.post("/accounts/{id}/participation/withdrawal")
async def withdraw_participation(
    account_id: PathId,
    body: WithdrawalRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> ParticipationResponse:
    return await caller.run_idempotent_action(
        Capability.MANAGE_ACCOUNTS,
        idempotency_key,
        ParticipationResponse,
        withdrawal.withdraw_participation,
        account_id,
        body,
    )
