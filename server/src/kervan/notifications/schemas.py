from datetime import datetime

from pydantic import Field

from kervan.common.schemas import Schema
from kervan.notifications.models import MAX_DEVICE_TOKEN_LENGTH, DevicePlatform, NotificationTarget


class NotificationResponse(Schema):
    """`title` and `body` are in the user's language."""

    id: str
    title: str
    body: str
    target: NotificationTarget | None
    target_id: str | None
    created_at: datetime
    is_read: bool


class UnreadNotificationsResponse(Schema):
    unread_count: int = Field(description="Counting stops at 100")
    newest_items: list[NotificationResponse]


class PushDeviceRequest(Schema):
    platform: DevicePlatform
    device_token: str = Field(pattern="^[!-~]+$", max_length=MAX_DEVICE_TOKEN_LENGTH)
