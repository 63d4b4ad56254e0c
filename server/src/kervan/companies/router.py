from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.passwords import generate_temporary_password
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.sessions import authorize_token
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.companies import activity, service
from kervan.companies.schemas import (
    ActivityResponse,
    CompanyUserChange,
    CompanyUserCreateRequest,
    CompanyUserResponse,
    CompanyUserUpdateRequest,
    NewCompanyUser,
)

router = APIRouter(prefix="/company", tags=["company"])


@router.get("/users")
async def list_company_users(caller: SignedInCaller) -> Page[CompanyUserResponse]:
    return await caller.run_long_action(Capability.MANAGE_USERS, service.list_users)


@router.post("/users/challenge")
async def send_company_user_creation_challenge(
    body: NewCompanyUser, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(Capability.MANAGE_USERS, service.send_creation_challenge, body)


@router.post("/users")
async def create_company_user(
    body: CompanyUserCreateRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> CompanyUserResponse:
    """Add a user, who gets a temporary password by SMS."""
    await caller.services.run_in_transaction(authorize_token, caller.token, Capability.MANAGE_USERS)
    temporary = await generate_temporary_password(caller.services)
    return await caller.run_idempotent_action(
        Capability.MANAGE_USERS,
        idempotency_key,
        CompanyUserResponse,
        service.create_user,
        body,
        temporary,
    )


@router.get("/users/{id}")
async def get_company_user(user_id: PathId, caller: SignedInCaller) -> CompanyUserResponse:
    return await caller.run_action(Capability.MANAGE_USERS, service.get_user, user_id)


@router.post("/users/{id}/challenge")
async def send_company_user_update_challenge(
    user_id: PathId, body: CompanyUserChange, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(
        Capability.MANAGE_USERS, service.send_update_challenge, user_id, body
    )


@router.put("/users/{id}")
async def update_company_user(
    user_id: PathId, body: CompanyUserUpdateRequest, caller: SignedInCaller
) -> CompanyUserResponse:
    """Edit, deactivate or reactivate a user."""
    return await caller.run_action(Capability.MANAGE_USERS, service.update_user, user_id, body)


@router.get("/activity")
async def list_company_activity(page: PageQuery, caller: SignedInCaller) -> Page[ActivityResponse]:
    return await caller.run_action(Capability.MANAGE_USERS, activity.list_activity, page)
