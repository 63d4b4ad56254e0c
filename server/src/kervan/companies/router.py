from typing import Annotated

from fastapi import APIRouter, Header, Query
from fastapi.responses import StreamingResponse

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.passwords import generate_temporary_password
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.sessions import authorize_token
from kervan.common.schemas import Page, PathId
from kervan.companies import (
    activity,
    change_decisions,
    change_queries,
    service,
    signing_rules,
    user_queries,
)
from kervan.companies.activity_export import stream_activity_file
from kervan.companies.lost_rights import WaitingKinds
from kervan.companies.schemas import (
    ActivityFilter,
    ActivityListRequest,
    ActivityResponse,
    ChangeChallengeRequest,
    ChangeDecisionRequest,
    CompanyChangeResponse,
    CompanyUserChange,
    CompanyUserCreateRequest,
    CompanyUserResponse,
    CompanyUserUpdateRequest,
    NewCompanyUser,
    SigningRuleChange,
    SigningRuleResponse,
    SigningRuleUpdateRequest,
    UserPreviewRequest,
    UserPreviewResponse,
)

# The key is optional because older app versions update a user without one.
OptionalIdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", pattern="^[!-~]{1,128}$")
]
MANAGE_USERS = Capability.MANAGE_USERS

router = APIRouter(prefix="/company", tags=["company"])


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


@router.get("/users")
async def list_company_users(caller: SignedInCaller) -> Page[CompanyUserResponse]:
    return await caller.run_long_action(MANAGE_USERS, user_queries.list_users)


@router.post("/users/challenge")
async def send_company_user_creation_challenge(
    body: NewCompanyUser, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(MANAGE_USERS, service.send_creation_challenge, body)


@router.get("/users/{id}")
async def get_company_user(user_id: PathId, caller: SignedInCaller) -> CompanyUserResponse:
    return await caller.run_action(MANAGE_USERS, user_queries.get_user, user_id)


@router.get("/users/{id}/changes")
async def list_company_user_changes(
    user_id: PathId,
    since_version: Annotated[int, Query(alias="sinceVersion", ge=0)],
    caller: SignedInCaller,
) -> Page[CompanyChangeResponse]:
    """Lists the changes applied since `sinceVersion`, oldest first."""
    return await caller.run_action(
        MANAGE_USERS, change_queries.list_user_changes, user_id, since_version
    )


@router.get("/changes")
async def list_company_changes(caller: SignedInCaller) -> Page[CompanyChangeResponse]:
    """Lists the changes that are pending approval by a second admin or by the bank."""
    return await caller.run_action(MANAGE_USERS, change_queries.list_pending_changes)


@router.get("/changes/{id}")
async def get_company_change(change_id: PathId, caller: SignedInCaller) -> CompanyChangeResponse:
    return await caller.run_action(MANAGE_USERS, change_queries.get_change, change_id)


@router.post("/changes/{id}/challenge")
async def send_company_change_challenge(
    change_id: PathId, body: ChangeChallengeRequest, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(
        MANAGE_USERS, change_decisions.send_decision_challenge, change_id, body.decision
    )


@router.post("/changes/{id}/cancel")
async def cancel_company_change(change_id: PathId, caller: SignedInCaller) -> CompanyChangeResponse:
    return await caller.run_action(MANAGE_USERS, change_decisions.cancel_change, change_id)


@router.get("/signing-rules")
async def list_signing_rules(caller: SignedInCaller) -> Page[SigningRuleResponse]:
    return await caller.run_action(MANAGE_USERS, signing_rules.list_rules)


@router.post("/signing-rules/{id}/challenge")
async def send_signing_rule_challenge(
    account_id: PathId, body: SigningRuleChange, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(
        MANAGE_USERS, signing_rules.send_rule_challenge, account_id, body
    )


@router.put("/signing-rules/{id}")
async def update_signing_rule(
    account_id: PathId,
    body: SigningRuleUpdateRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> SigningRuleResponse:
    """Sets the rule of the account `id`.

    A looser rule needs approval and sets `pendingChangeId`.
    """
    return await caller.run_idempotent_action(
        MANAGE_USERS,
        idempotency_key,
        SigningRuleResponse,
        signing_rules.update_rule,
        account_id,
        body,
    )


@router.get("/activity")
async def list_company_activity(
    query: Annotated[ActivityListRequest, Query()], caller: SignedInCaller
) -> Page[ActivityResponse]:
    return await caller.run_action(MANAGE_USERS, activity.list_activity, query)


@router.get("/activity/export", response_class=CsvResponse)
async def export_company_activity(
    query: Annotated[ActivityFilter, Query()], caller: SignedInCaller
) -> CsvResponse:
    actor = await caller.services.run_in_transaction(authorize_token, caller.token, MANAGE_USERS)
    return CsvResponse(
        stream_activity_file(caller, query, actor.language),
        headers={"Content-Disposition": 'attachment; filename="activity.csv"'},
    )


def create_user_change_router(kinds: WaitingKinds) -> APIRouter:
    """Creates the routes that can revoke a permission, which stops waiting payments of `kinds`."""
    change_router = APIRouter(prefix="/company", tags=["company"])

    @change_router.post("/users/preview")
    async def preview_company_user_change(
        body: UserPreviewRequest, caller: SignedInCaller
    ) -> UserPreviewResponse:
        """Returns whether saving needs approval, who can approve, and which payments it stops."""
        return await caller.run_action(MANAGE_USERS, service.preview_change, body, kinds)

    @change_router.post("/users")
    async def create_company_user(
        body: CompanyUserCreateRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
    ) -> CompanyUserResponse:
        """Adds a user and sends a temporary password by SMS, unless the addition needs approval.

        In that case the response has a `pendingChangeId`.
        """
        await caller.services.run_in_transaction(authorize_token, caller.token, MANAGE_USERS)
        temporary = await generate_temporary_password(caller.services)
        return await caller.run_idempotent_action(
            MANAGE_USERS,
            idempotency_key,
            CompanyUserResponse,
            service.create_user,
            body,
            temporary,
            kinds,
        )

    @change_router.post("/users/{id}/challenge")
    async def send_company_user_update_challenge(
        user_id: PathId, body: CompanyUserChange, caller: SignedInCaller
    ) -> ChallengeResponse:
        return await caller.run_action(
            MANAGE_USERS, service.send_update_challenge, user_id, body, kinds
        )

    @change_router.put("/users/{id}")
    async def update_company_user(
        user_id: PathId,
        body: CompanyUserUpdateRequest,
        caller: SignedInCaller,
        idempotency_key: OptionalIdempotencyKey = None,
    ) -> CompanyUserResponse:
        """Edits, deactivates, reactivates or confirms a user.

        If the change needs approval, the response has a `pendingChangeId`.
        """
        if idempotency_key is None:
            return await caller.run_action(MANAGE_USERS, service.update_user, user_id, body, kinds)
        return await caller.run_idempotent_action(
            MANAGE_USERS,
            idempotency_key,
            CompanyUserResponse,
            service.update_user,
            user_id,
            body,
            kinds,
        )

    @change_router.post("/changes/{id}/decision")
    async def decide_company_change(
        change_id: PathId,
        body: ChangeDecisionRequest,
        idempotency_key: IdempotencyKey,
        caller: SignedInCaller,
    ) -> CompanyChangeResponse:
        return await caller.run_idempotent_action(
            MANAGE_USERS,
            idempotency_key,
            CompanyChangeResponse,
            change_decisions.decide_change,
            change_id,
            body,
            kinds,
        )

    return change_router
