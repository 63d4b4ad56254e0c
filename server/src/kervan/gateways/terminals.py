from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, Protocol

from pydantic import Field

from kervan.gateways.http import GatewayMessage, HttpService


class ScannedCode(GatewayMessage):
    payload: str


class ResolvedCode(GatewayMessage):
    # The full QR payload of the short code, or None if the short code is unknown.
    payload: str | None = Field(max_length=1024)


class Atm(GatewayMessage):
    terminal_id: str = Field(max_length=64)
    name: str = Field(max_length=100)
    accepts_deposit: bool


class ResolvedAtm(GatewayMessage):
    # None if the code is unknown or no longer on an ATM's screen.
    atm: Atm | None


class TerminalOrder(GatewayMessage):
    """A confirmed merchant or ATM order. `payload` is the QR code that the terminal showed."""

    reference: str
    kind: str
    terminal_id: str
    payload: str
    amount: Decimal


class OrderResult(GatewayMessage):
    status: Literal["accepted", "rejected"]


class CancellationResult(GatewayMessage):
    status: Literal["cancelled", "completed"]


class TerminalGateway(Protocol):
    def resolve_short_code(self, payload: str) -> ResolvedCode: ...

    def resolve_atm_code(self, payload: str) -> ResolvedAtm: ...

    def submit_order(self, order: TerminalOrder) -> OrderResult:
        """Submit `order`. A repeated `order.reference` returns the first result."""

    def cancel_atm_session(self, reference: str) -> CancellationResult:
        """Ask the ATM network to cancel the session. The ATM may already have completed it."""


@dataclass(frozen=True, slots=True)
class HttpTerminalGateway:
    service: HttpService

    def resolve_short_code(self, payload: str) -> ResolvedCode:
        code = ScannedCode(payload=payload)
        return self.service.fetch_message(ResolvedCode, "POST", "/short-codes/resolve", code)

    def resolve_atm_code(self, payload: str) -> ResolvedAtm:
        code = ScannedCode(payload=payload)
        return self.service.fetch_message(ResolvedAtm, "POST", "/atm-codes/resolve", code)

    def submit_order(self, order: TerminalOrder) -> OrderResult:
        return self.service.fetch_message(OrderResult, "POST", "/terminal-orders", order)

    def cancel_atm_session(self, reference: str) -> CancellationResult:
        path = f"/atm-sessions/{reference}/cancel"
        return self.service.fetch_message(CancellationResult, "POST", path)
