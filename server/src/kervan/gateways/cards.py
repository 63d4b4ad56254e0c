from dataclasses import dataclass
from typing import Protocol

from pydantic import Field

from kervan.gateways.http import GatewayMessage, HttpService


class CardIssueRequest(GatewayMessage):
    reference: str
    kind: str
    holder_name: str


class IssuedCard(GatewayMessage):
    card_token: str
    last_six_digits: str
    expiry_month: int
    expiry_year: int


class PinChange(GatewayMessage):
    pin: str = Field(repr=False)


class CardGateway(Protocol):
    def issue_card(self, request: CardIssueRequest) -> IssuedCard:
        """A repeated `request.reference` returns the same card."""

    def set_pin(self, card_token: str, pin: str) -> None: ...


@dataclass(frozen=True, slots=True)
class HttpCardGateway:
    service: HttpService

    def issue_card(self, request: CardIssueRequest) -> IssuedCard:
        return self.service.fetch_message(IssuedCard, "POST", "/cards", request)

    def set_pin(self, card_token: str, pin: str) -> None:
        self.service.send_request("PUT", f"/cards/{card_token}/pin", PinChange(pin=pin))
