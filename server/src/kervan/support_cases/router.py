from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.support_cases import queries, service
from kervan.support_cases.schemas import (
    SupportCaseRequest,
    SupportCaseResponse,
    SupportCaseSummary,
    SupportMessageRequest,
)

router = APIRouter(prefix="/support-cases", tags=["support"])


@router.get("")
async def list_support_cases(page: PageQuery, caller: SignedInCaller) -> Page[SupportCaseSummary]:
    return await caller.run_action(Capability.VIEW, queries.list_own_cases, page)


@router.post("")
async def open_support_case(
    body: SupportCaseRequest, key: IdempotencyKey, caller: SignedInCaller
) -> SupportCaseResponse:
    return await caller.run_idempotent_action(
        Capability.VIEW, key, SupportCaseResponse, service.submit_case, body
    )


@router.get("/{id}")
async def get_support_case(case_id: PathId, caller: SignedInCaller) -> SupportCaseResponse:
    return await caller.run_action(Capability.VIEW, queries.get_case_response, case_id)


@router.post("/{id}/messages")
async def reply_to_support_case(
    case_id: PathId, body: SupportMessageRequest, key: IdempotencyKey, caller: SignedInCaller
) -> SupportCaseResponse:
    return await caller.run_idempotent_action(
        Capability.VIEW, key, SupportCaseResponse, service.reply_to_case, case_id, body
    )
