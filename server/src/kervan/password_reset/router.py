from fastapi import APIRouter, BackgroundTasks

from kervan.auth.schemas import OtpProof
from kervan.common.http.admission import use_password_queue
from kervan.common.http.app import AppServices
from kervan.login.schemas import Identity
from kervan.password_reset import codes, service
from kervan.password_reset.schemas import (
    IdentityAnswerRequest,
    PasswordResetChallengeResponse,
    PasswordResetCompletionRequest,
    PasswordResetResponse,
)

router = APIRouter(prefix="/auth/password/reset", tags=["sign-in"])


@router.post("")
async def start_password_reset(
    body: Identity, services: AppServices, background_tasks: BackgroundTasks
) -> PasswordResetChallengeResponse:
    challenge, sms = await services.run_in_transaction(codes.create_reset_challenge, body)
    background_tasks.add_task(codes.deliver_reset_code, services, sms)
    return challenge


@router.post("/otp")
async def confirm_password_reset_code(
    body: OtpProof, services: AppServices
) -> PasswordResetResponse:
    return await services.run_in_transaction(codes.confirm_reset_code, body)


@router.post("/identity", status_code=204)
async def verify_password_reset_identity(
    body: IdentityAnswerRequest, services: AppServices
) -> None:
    await services.run_in_transaction(service.verify_identity, body)


@router.post("/completion", status_code=204)
@use_password_queue
async def complete_password_reset(
    body: PasswordResetCompletionRequest, services: AppServices
) -> None:
    await service.complete_reset(services, body)
