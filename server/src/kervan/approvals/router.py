from typing import Annotated

from fastapi import APIRouter, Query

from kervan.approvals import queries, service
from kervan.approvals.schemas import (
    ApprovalListRequest,
    ApprovalResponse,
    ApprovalSelection,
    ApprovalSummary,
    BatchChallengeRequest,
    BatchDecisionRequest,
    BatchDecisionResponse,
    DecisionChallengeRequest,
    DecisionRequest,
)
from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.schemas import Page, PathId
from kervan.rates.live import fetch_live_rates
from kervan.trading.schemas import QuoteResponse

router = APIRouter(tags=["approvals"])


@router.get("/approvals")
async def list_approvals(
    query: Annotated[ApprovalListRequest, Query()], caller: SignedInCaller
) -> Page[ApprovalResponse]:
    return await caller.run_action(Capability.APPROVE, queries.list_approvals, query)


@router.get("/approvals/summary")
async def get_approval_summary(caller: SignedInCaller) -> ApprovalSummary:
    return await caller.run_action(Capability.APPROVE, queries.get_summary)


@router.get("/approvals/batch")
async def get_approval_batch(
    query: Annotated[ApprovalSelection, Query()], caller: SignedInCaller
) -> Page[ApprovalResponse]:
    return await caller.run_action(Capability.APPROVE, queries.get_approvals, query.approval_ids)


@router.post("/approvals/batch-challenge")
async def send_approval_batch_challenge(
    body: BatchChallengeRequest, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(
        Capability.APPROVE, service.send_decision_challenge, body.approval_ids, body.decision
    )


@router.post("/approvals/batch-decision")
async def decide_approval_batch(
    body: BatchDecisionRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> BatchDecisionResponse:
    """Decides several requests with one code, oldest first. Each succeeds or fails separately."""
    return await caller.run_idempotent_action(
        Capability.APPROVE, idempotency_key, BatchDecisionResponse, service.decide_batch, body
    )


@router.get("/approvals/{id}")
async def get_approval(approval_id: PathId, caller: SignedInCaller) -> ApprovalResponse:
    return await caller.run_action(Capability.APPROVE, queries.get_approval, approval_id)


@router.post("/approvals/{id}/challenge")
async def send_approval_challenge(
    approval_id: PathId, body: DecisionChallengeRequest, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(
        Capability.APPROVE, service.send_decision_challenge, [approval_id], body.decision
    )


@router.post("/approvals/{id}/quote")
async def create_approval_quote(approval_id: PathId, caller: SignedInCaller) -> QuoteResponse:
    """Creates a quote for a pending trade. The last approval must send its `quoteId`."""
    await caller.run_action(Capability.APPROVE, service.authorize_quote, approval_id)
    rates = await fetch_live_rates(caller.services)
    return await caller.run_action(Capability.APPROVE, service.create_quote, approval_id, rates)


@router.post("/approvals/{id}/decision")
async def decide_approval(
    approval_id: PathId,
    body: DecisionRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> ApprovalResponse:
    return await caller.run_idempotent_action(
        Capability.APPROVE,
        idempotency_key,
        ApprovalResponse,
        service.decide_approval,
        approval_id,
        body,
    )
