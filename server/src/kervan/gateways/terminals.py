from dataclasses import dataclass
from typing import Literal, Protocol

from kervan.gateways.http import GatewayMessage, HttpService


class CancellationResult(GatewayMessage):
    status: Literal["cancelled", "completed"]


class TerminalGateway(Protocol):
    def cancel_atm_session(self, reference: str) -> CancellationResult:
        """Ask the ATM network to cancel a session that it may already have completed."""


@dataclass(frozen=True, slots=True)
class HttpTerminalGateway:
    service: HttpService

    def cancel_atm_session(self, reference: str) -> CancellationResult:
        path = f"/atm-sessions/{reference}/cancel"
        return self.service.fetch_message(CancellationResult, "POST", path)
