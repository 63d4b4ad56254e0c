from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Protocol, Self

from pydantic import AwareDatetime, Field, model_validator

from kervan.gateways.http import GatewayMessage, HttpService

FeedPrice = Annotated[Decimal, Field(gt=0, max_digits=15, decimal_places=6)]


class FeedRate(GatewayMessage):
    """The TRY prices at which the bank buys and sells one unit of `currency`."""

    currency: str
    buy: FeedPrice
    sell: FeedPrice
    quoted_at: AwareDatetime

    @model_validator(mode="after")
    def require_spread(self) -> Self:
        # If `buy` exceeded `sell`, a customer could buy and immediately sell at a profit.
        if self.buy > self.sell:
            raise ValueError(f"buy={self.buy} exceeds sell={self.sell}")
        return self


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
