from fastapi import APIRouter

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse, OtpProof, UserResponse
from kervan.auth.sessions import renew_session
from kervan.auth.users import build_user_response
from kervan.common.database.paging import PageQuery
from kervan.common.http.admission import use_password_queue
from kervan.common.http.app import AppServices
from kervan.common.schemas import Page
from kervan.login import history, password_change, service
from kervan.login.schemas import (
    LoginRequest,
    PasswordChangeRequest,
    SessionResponse,
    SignInEventResponse,
)

router = APIRouter(prefix="/auth", tags=["sign-in"])


@router.post("/login")
@use_password_queue
async def start_login(body: LoginRequest, services: AppServices) -> ChallengeResponse:
    return await service.start_login(services, body)


@router.post("/otp")
async def complete_login(body: OtpProof, services: AppServices) -> SessionResponse:
    return await services.run_in_transaction(service.complete_login, body)


@router.get("/user")
async def get_current_user(caller: SignedInCaller) -> UserResponse:
    return await caller.run_action(
        Capability.MANAGE_SESSION,
        lambda transaction, actor: build_user_response(transaction, actor.user_id),
    )


@router.post("/session/renew", status_code=204)
async def renew_current_session(caller: SignedInCaller) -> None:
    """Restart the idle timer. No other request does, so polling cannot keep a session alive."""
    await caller.run_action(Capability.MANAGE_SESSION, renew_session)


@router.post("/logout", status_code=204)
async def log_out(caller: SignedInCaller) -> None:
    await caller.run_action(Capability.MANAGE_SESSION, service.log_out)


@router.post("/password", status_code=204)
@use_password_queue
async def change_password(body: PasswordChangeRequest, caller: SignedInCaller) -> None:
    await password_change.change_password(caller, body)


@router.get("/sign-ins")
async def list_sign_ins(page: PageQuery, caller: SignedInCaller) -> Page[SignInEventResponse]:
    return await caller.run_action(Capability.MANAGE_PROFILE, history.list_sign_ins, page)
