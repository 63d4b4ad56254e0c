from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

from pydantic import Field

from kervan.gateways.http import GatewayError, GatewayMessage, HttpService
from kervan.gateways.sms_encoding import ENCODING, convert_to_gsm_alphabet


class SimCheckError(GatewayError):
    """The number's SIM has changed or was ported, so the message was not sent."""


class SmsRequest(GatewayMessage):
    to: str
    text: str
    encoding: str = ENCODING
    sim_unchanged_since: datetime | None = Field(None, exclude_if=lambda time: time is None)


class SmsGateway(Protocol):
    def send_sms(self, phone: str, text: str, sim_unchanged_since: datetime | None = None) -> None:
        """Send `text` to `phone`, the ten digits of a Turkish mobile number.

        Raises SimCheckError if the SIM changed after `sim_unchanged_since`.
        """


@dataclass(frozen=True, slots=True)
class HttpSmsGateway:
    service: HttpService

    def send_sms(self, phone: str, text: str, sim_unchanged_since: datetime | None = None) -> None:
        request = SmsRequest(
            to=f"+90{phone}",
            text=convert_to_gsm_alphabet(text),
            sim_unchanged_since=sim_unchanged_since,
        )
        try:
            self.service.send_request("POST", "/messages", request)
        except GatewayError as error:
            if sim_unchanged_since is not None and error.status == HTTPStatus.CONFLICT:
                raise SimCheckError("the SIM changed after sim_unchanged_since") from error
            raise
