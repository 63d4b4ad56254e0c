from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.scheduled_transfers import changes, queries, service
from kervan.scheduled_transfers.schemas import (
    ScheduleChange,
    ScheduleChangeRequest,
    ScheduleDetailResponse,
    ScheduleDraftRequest,
    ScheduleResponse,
    ScheduleSkipRequest,
    ScheduleSubmitRequest,
)
from kervan.transfers.easy_addresses import resolve_recipient

router = APIRouter(prefix="/scheduled-transfers", tags=["scheduled transfers"])


@router.get("")
async def list_active_schedules(caller: SignedInCaller) -> Page[ScheduleResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_active_schedules)


@router.get("/ended")
async def list_ended_schedules(page: PageQuery, caller: SignedInCaller) -> Page[ScheduleResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_ended_schedules, page)


@router.post("/drafts")
async def create_schedule_draft(
    body: ScheduleDraftRequest, caller: SignedInCaller
) -> ScheduleDetailResponse:
    request = await resolve_recipient(caller, body)
    return await caller.run_action(Capability.PAY, service.create_draft, request)


@router.post("/drafts/{id}/challenge")
async def send_schedule_challenge(draft_id: PathId, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, service.send_draft_challenge, draft_id)


@router.post("")
async def submit_schedule(
    body: ScheduleSubmitRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> ScheduleDetailResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, ScheduleDetailResponse, service.submit_draft, body
    )


@router.get("/{id}")
async def get_schedule(schedule_id: PathId, caller: SignedInCaller) -> ScheduleDetailResponse:
    return await caller.run_action(Capability.VIEW, queries.get_schedule, schedule_id)


@router.post("/{id}/changes/challenge")
async def send_schedule_change_challenge(
    schedule_id: PathId, body: ScheduleChange, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, changes.send_change_challenge, schedule_id, body)


@router.post("/{id}/changes")
async def change_schedule(
    schedule_id: PathId,
    body: ScheduleChangeRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> ScheduleDetailResponse:
    return await caller.run_idempotent_action(
        Capability.PAY,
        idempotency_key,
        ScheduleDetailResponse,
        changes.change_schedule,
        schedule_id,
        body,
    )


@router.post("/{id}/skip")
async def skip_scheduled_run(
    schedule_id: PathId, body: ScheduleSkipRequest, caller: SignedInCaller
) -> ScheduleDetailResponse:
    return await caller.run_action(Capability.PAY, service.skip_run, schedule_id, body.due_date)


@router.post("/{id}/cancel")
async def cancel_schedule(schedule_id: PathId, caller: SignedInCaller) -> ScheduleDetailResponse:
    return await caller.run_action(Capability.PAY, service.cancel_schedule, schedule_id)
