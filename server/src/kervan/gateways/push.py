from dataclasses import dataclass
from typing import Protocol

from kervan.gateways.http import GatewayMessage, HttpService


class PushMessage(GatewayMessage):
    platform: str
    device_token: str
    title: str
    notification_id: str


class PushGateway(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Deliver `message` through APNs or FCM."""


@dataclass(frozen=True, slots=True)
class HttpPushGateway:
    service: HttpService

    def send_push(self, message: PushMessage) -> None:
        self.service.send_request("POST", "/notifications", message)
