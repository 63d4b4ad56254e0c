from dataclasses import dataclass
from typing import Protocol

from kervan.gateways.http import GatewayMessage, HttpService


class SmsRequest(GatewayMessage):
    to: str
    text: str


class SmsGateway(Protocol):
    def send_sms(self, phone: str, text: str) -> None:
        """`phone` is the ten digits of a Turkish mobile number."""


@dataclass(frozen=True, slots=True)
class HttpSmsGateway:
    service: HttpService

    def send_sms(self, phone: str, text: str) -> None:
        self.service.send_request("POST", "/messages", SmsRequest(to=f"+90{phone}", text=text))
