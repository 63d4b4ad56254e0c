from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Literal, Protocol
from urllib.parse import urlencode

from pydantic import Field

from kervan.gateways.http import GatewayError, GatewayMessage, HttpService

MAX_SEARCH_REFERENCE_COUNT = 500


class MovementChannel(StrEnum):
    INTERBANK = "interbank"
    CARD = "card"
    ATM = "atm"
    BRANCH = "branch"
    BILL = "bill"


class Movement(GatewayMessage):
    reference: str = Field(max_length=64)
    channel: MovementChannel
    # Positive when the customer receives money.
    amount: Decimal = Field(max_digits=20, decimal_places=2)
    currency: Literal["TRY", "USD", "EUR"]


class MovementPage(GatewayMessage):
    items: list[Movement]
    next_cursor: str | None = None


class MovementSearch(GatewayMessage):
    references: list[str]


class MovementCancellation(GatewayMessage):
    status: Literal["cancelled", "paid"]


class MovementGateway(Protocol):
    def list_movements(self, day: date) -> list[Movement]:
        """Return the movements that the core service booked on `day`, in Istanbul time."""

    def search_movements(self, references: Sequence[str]) -> list[Movement]:
        """Return the movements of at most MAX_SEARCH_REFERENCE_COUNT references, of any day."""

    def cancel_movement(self, reference: str) -> MovementCancellation:
        """Cancel a payment. After `cancelled`, even an in-flight `reference` is rejected."""


@dataclass(frozen=True, slots=True)
class HttpMovementGateway:
    service: HttpService

    def list_movements(self, day: date) -> list[Movement]:
        page = self.service.fetch_message(MovementPage, "GET", f"/movements/{day}")
        movements = list(page.items)
        used_cursors: set[str] = set()
        while cursor := page.next_cursor:
            if cursor in used_cursors:
                raise GatewayError(f"GET /movements/{day} repeated cursor={cursor}")
            used_cursors.add(cursor)
            path = f"/movements/{day}?{urlencode({'cursor': cursor})}"
            page = self.service.fetch_message(MovementPage, "GET", path)
            movements += page.items
        return movements

    def search_movements(self, references: Sequence[str]) -> list[Movement]:
        search = MovementSearch(references=list(references))
        return self.service.fetch_message(MovementPage, "POST", "/movements/search", search).items

    def cancel_movement(self, reference: str) -> MovementCancellation:
        path = f"/movements/{reference}/cancel"
        return self.service.fetch_message(MovementCancellation, "POST", path)
