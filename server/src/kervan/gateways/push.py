from dataclasses import dataclass
from typing import Literal, Protocol

from kervan.gateways.http import GatewayMessage, HttpService


class PushMessage(GatewayMessage):
    platform: str
    device_token: str
    title: str
    notification_id: str


class PushResult(GatewayMessage):
    """`unregistered` means that APNs or FCM reported the device token as invalid."""

    status: Literal["accepted", "unregistered"]


class PushGateway(Protocol):
    def send_push(self, message: PushMessage) -> PushResult:
        """Deliver `message` through APNs or FCM."""


@dataclass(frozen=True, slots=True)
class HttpPushGateway:
    service: HttpService

    def send_push(self, message: PushMessage) -> PushResult:
        return self.service.fetch_message(PushResult, "POST", "/notifications", message)
