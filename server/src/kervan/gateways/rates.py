from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Protocol

from kervan.gateways.http import GatewayMessage, HttpService


class FeedRate(GatewayMessage):
    """The price in TRY of one unit of `currency`. `buy` and `sell` are the bank's side."""

    currency: str
    buy: Decimal
    sell: Decimal
    quoted_at: datetime


class FeedRates(GatewayMessage):
    items: list[FeedRate]


class RateGateway(Protocol):
    def fetch_rates(self) -> list[FeedRate]:
        """Return the current rate of each currency and metal."""


@dataclass(frozen=True, slots=True)
class HttpRateGateway:
    service: HttpService

    def fetch_rates(self) -> list[FeedRate]:
        return self.service.fetch_message(FeedRates, "GET", "/rates").items
