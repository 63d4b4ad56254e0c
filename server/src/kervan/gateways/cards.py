from dataclasses import dataclass
from typing import Protocol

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


class CardGateway(Protocol):
    def issue_card(self, request: CardIssueRequest) -> IssuedCard:
        """A repeated `request.reference` returns the same card."""


@dataclass(frozen=True, slots=True)
class HttpCardGateway:
    service: HttpService

    def issue_card(self, request: CardIssueRequest) -> IssuedCard:
        return self.service.fetch_message(IssuedCard, "POST", "/cards", request)
