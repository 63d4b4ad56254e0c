from typing import Annotated

from fastapi import APIRouter, Query

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.schemas import Page, PathId
from kervan.transfers import (
    cancellation,
    daily_limits,
    drafts,
    easy_addresses,
    history,
    recipients,
    service,
)
from kervan.transfers.schemas import (
    EasyAddressLookupRequest,
    EasyAddressRegistrationRequest,
    EasyAddressRegistrationResponse,
    IbanLookupRequest,
    IbanLookupResponse,
    KeptRecipientRequest,
    NewTransferRequest,
    RecipientResponse,
    TransferDetailResponse,
    TransferHistoryRequest,
    TransferLimitChangeRequest,
    TransferLimitRequest,
    TransferLimitResponse,
    TransferPreviewRequest,
    TransferPreviewResponse,
    TransferResponse,
    TransferSubmitRequest,
)

router = APIRouter(tags=["transfers"])


@router.post("/transfers")
async def submit_transfer(
    body: TransferSubmitRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> TransferDetailResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, TransferDetailResponse, service.submit_draft, body
    )


@router.post("/transfers/preview")
async def preview_transfer(
    body: TransferPreviewRequest, caller: SignedInCaller
) -> TransferPreviewResponse:
    """Returns a transfer's type, fee and execution date without storing anything."""
    return await caller.run_action(Capability.PAY, drafts.preview_transfer, body)


@router.post("/transfers/drafts")
async def create_transfer_draft(
    body: NewTransferRequest, caller: SignedInCaller
) -> TransferDetailResponse:
    request = await easy_addresses.resolve_recipient(caller, body)
    return await caller.run_action(Capability.PAY, service.create_draft, request)


@router.post("/transfers/drafts/{id}/challenge")
async def send_transfer_challenge(draft_id: PathId, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, service.send_draft_challenge, draft_id)


@router.get("/transfers")
async def list_transfers(
    query: Annotated[TransferHistoryRequest, Query()], caller: SignedInCaller
) -> Page[TransferResponse]:
    return await caller.run_action(Capability.VIEW, history.list_transfers, query)


@router.get("/transfers/{id}")
async def get_transfer(transfer_id: PathId, caller: SignedInCaller) -> TransferDetailResponse:
    return await caller.run_action(Capability.VIEW, history.get_transfer, transfer_id)


@router.post("/transfers/{id}/cancel")
async def cancel_transfer(transfer_id: PathId, caller: SignedInCaller) -> TransferResponse:
    """Cancels a queued EFT or a transfer that is pending approval. Idempotent."""
    return await caller.run_action(Capability.PAY, cancellation.cancel_transfer, transfer_id)


@router.get("/recipients")
async def list_recipients(caller: SignedInCaller) -> Page[RecipientResponse]:
    return await caller.run_action(Capability.PAY, recipients.list_recipients)


@router.put("/recipients")
async def keep_recipient(body: KeptRecipientRequest, caller: SignedInCaller) -> RecipientResponse:
    """Saves or renames the recipient with this IBAN."""
    return await caller.run_action(Capability.PAY, recipients.keep_recipient, body)


@router.post("/recipients/removal", status_code=204)
async def remove_recipient(body: IbanLookupRequest, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.PAY, recipients.remove_recipient, body.iban)


@router.post("/recipients/iban-lookup")
async def look_up_iban(body: IbanLookupRequest, caller: SignedInCaller) -> IbanLookupResponse:
    return await caller.run_action(Capability.PAY, recipients.look_up_iban, body.iban)


@router.post("/recipients/easy-address-lookup")
async def look_up_easy_address(
    body: EasyAddressLookupRequest, caller: SignedInCaller
) -> RecipientResponse:
    return await easy_addresses.look_up_address(caller, body.easy_address)


@router.get("/easy-address")
async def get_easy_address(caller: SignedInCaller) -> EasyAddressRegistrationResponse:
    return await easy_addresses.get_registration(caller)


@router.put("/easy-address")
async def register_easy_address(
    body: EasyAddressRegistrationRequest, caller: SignedInCaller
) -> EasyAddressRegistrationResponse:
    return await easy_addresses.register_phone(caller, body.account_id)


@router.delete("/easy-address", status_code=204)
async def delete_easy_address(caller: SignedInCaller) -> None:
    await easy_addresses.unregister_phone(caller)


@router.get("/transfer-limit")
async def get_transfer_limit(caller: SignedInCaller) -> TransferLimitResponse:
    return await caller.run_action(Capability.PAY, daily_limits.get_limit)


@router.post("/transfer-limit/challenge")
async def send_transfer_limit_challenge(
    body: TransferLimitRequest, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, daily_limits.send_limit_challenge, body.limit)


@router.put("/transfer-limit")
async def set_transfer_limit(
    body: TransferLimitChangeRequest, caller: SignedInCaller
) -> TransferLimitResponse:
    return await caller.run_action(Capability.PAY, daily_limits.set_limit, body)
