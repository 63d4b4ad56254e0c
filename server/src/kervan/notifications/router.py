from fastapi import APIRouter

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.notifications import inbox, push
from kervan.notifications.schemas import (
    NotificationResponse,
    PushDeviceRequest,
    UnreadNotificationsResponse,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(page: PageQuery, caller: SignedInCaller) -> Page[NotificationResponse]:
    return await caller.run_action(Capability.MANAGE_PROFILE, inbox.list_notifications, page)


@router.get("/unread")
async def summarize_unread_notifications(caller: SignedInCaller) -> UnreadNotificationsResponse:
    return await caller.run_action(Capability.MANAGE_PROFILE, inbox.summarize_unread)


@router.post("/read", status_code=204)
async def mark_all_notifications_read(caller: SignedInCaller) -> None:
    await caller.run_action(Capability.MANAGE_PROFILE, inbox.mark_all_read)


@router.post("/{id}/read")
async def mark_notification_read(
    notification_id: PathId, caller: SignedInCaller
) -> NotificationResponse:
    return await caller.run_action(Capability.MANAGE_PROFILE, inbox.mark_read, notification_id)


@router.put("/device", status_code=204)
async def register_push_device(body: PushDeviceRequest, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.MANAGE_PROFILE, push.register_device, body)
