from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject

MAX_DEVICE_TOKEN_LENGTH = 1024


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class NotificationTarget(StrEnum):
    """The kind of record that a notification opens."""

    ACCOUNT = "account"
    TRANSFER = "transfer"
    APPROVAL = "approval"
    COMPANY_USER = "company_user"
    LOAN = "loan"
    FINANCING = "financing"
    CARD = "card"
    GOLD_ORDER = "gold_order"
    SUPPORT_CASE = "support_case"
    BILL_PAYMENT = "bill_payment"
    BILL_SUBSCRIPTION = "bill_subscription"
    HELP = "help"
    UPCOMING_PAYMENTS = "upcoming_payments"
    RATE = "rate"
    TRADE = "trade"
    COMPANY_CHANGE = "company_change"
    SCHEDULED_TRANSFER = "scheduled_transfer"
    SAVING_ORDER = "saving_order"
    BULK_PAYMENT = "bulk_payment"


class Notification(Entity, kw_only=True):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"), Index(None, "user_id", "read_at"))

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # `title` and `body` map a language code to the text.
    title: Mapped[JsonObject]
    body: Mapped[JsonObject]
    target: Mapped[NotificationTarget | None]
    target_id: Mapped[str | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None] = mapped_column(default=None)
    # The worker enqueues the push later, which saves one INSERT in each notifying transaction.
    is_push_pending: Mapped[bool] = mapped_column(default=True, index=True)


class PushDevice(Entity, kw_only=True):
    """The phone that receives a user's pushes. `id` is the hash of `device_token`."""

    __tablename__ = "push_devices"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), unique=True)
    platform: Mapped[DevicePlatform]
    device_token: Mapped[str] = mapped_column(String(MAX_DEVICE_TOKEN_LENGTH))
