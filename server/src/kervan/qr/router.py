from typing import Annotated

from fastapi import APIRouter, Query

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.schemas import PathId
from kervan.qr import atms, merchants, receiving, sessions
from kervan.qr.confirmation import send_session_challenge
from kervan.qr.schemas import (
    AtmConfirmationRequest,
    MerchantPaymentRequest,
    QrChallengeRequest,
    QrScanRequest,
    QrSessionResponse,
    ReceiveCodeQuery,
    ReceiveCodeResponse,
)

router = APIRouter(tags=["qr"])


@router.post("/qr/sessions")
async def start_qr_session(body: QrScanRequest, caller: SignedInCaller) -> QrSessionResponse:
    """Reads a scanned TR Karekod. No money moves until the session is confirmed."""
    return await sessions.start_session(caller, body.payload)


@router.get("/qr/sessions/{id}")
async def get_qr_session(session_id: PathId, caller: SignedInCaller) -> QrSessionResponse:
    return await caller.run_action(Capability.VIEW, sessions.get_session, session_id)


@router.post("/qr/sessions/{id}/challenge")
async def send_qr_challenge(
    session_id: PathId, body: QrChallengeRequest, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, send_session_challenge, session_id, body.amount)


@router.post("/qr/sessions/{id}/payment")
async def pay_qr_merchant(
    session_id: PathId,
    body: MerchantPaymentRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> QrSessionResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, QrSessionResponse, merchants.pay_merchant, session_id, body
    )


@router.post("/qr/sessions/{id}/cash")
async def confirm_atm_session(
    session_id: PathId,
    body: AtmConfirmationRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> QrSessionResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, QrSessionResponse, atms.confirm_session, session_id, body
    )


@router.post("/qr/sessions/{id}/cancel")
async def cancel_atm_session(session_id: PathId, caller: SignedInCaller) -> QrSessionResponse:
    return await atms.cancel_session(caller, session_id)


@router.get("/qr/receive-code")
async def get_receive_code(
    query: Annotated[ReceiveCodeQuery, Query()], caller: SignedInCaller
) -> ReceiveCodeResponse:
    return await caller.run_action(Capability.VIEW, receiving.create_receive_code, query)
