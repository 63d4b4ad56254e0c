from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.schemas import PathId
from kervan.transfers import drafts, service
from kervan.transfers.schemas import (
    TransferDraftRequest,
    TransferPreviewRequest,
    TransferPreviewResponse,
    TransferResponse,
    TransferSubmitRequest,
)

router = APIRouter(tags=["transfers"])


@router.post("/transfers")
async def submit_transfer(
    body: TransferSubmitRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> TransferResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, TransferResponse, service.submit_draft, body
    )


@router.post("/transfers/preview")
async def preview_transfer(
    body: TransferPreviewRequest, caller: SignedInCaller
) -> TransferPreviewResponse:
    """Price a transfer while its form is being filled in. Nothing is stored."""
    return await caller.run_action(Capability.PAY, drafts.preview_transfer, body)


@router.post("/transfers/drafts")
async def create_transfer_draft(
    body: TransferDraftRequest, caller: SignedInCaller
) -> TransferResponse:
    return await caller.run_action(Capability.PAY, service.create_draft, body)


@router.post("/transfers/drafts/{id}/challenge")
async def send_transfer_challenge(draft_id: PathId, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, service.send_draft_challenge, draft_id)


@router.get("/transfers/{id}")
async def get_transfer(transfer_id: PathId, caller: SignedInCaller) -> TransferResponse:
    return await caller.run_action(Capability.VIEW, service.get_transfer, transfer_id)
