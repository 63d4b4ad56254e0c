"""Lets a test or a developer fix prices and simulate an outage of the rate feed."""

from fastapi import APIRouter
from pydantic import Field

from dev.gateways.rates import pin_prices, set_feed_outage
from dev.routes import DevAppServices
from kervan.common.money import PositiveRate
from kervan.common.schemas import Schema
from kervan.rates.jobs import refresh_rates
from kervan.rates.schemas import QuotedCurrency

router = APIRouter()


class RateFeedRequest(Schema):
    """Overrides of the rate feed. An empty request restores the random walk."""

    is_down: bool = False
    # Maps a currency to its (buy, sell) price.
    prices: dict[QuotedCurrency, tuple[PositiveRate, PositiveRate]] = Field(default_factory=dict)


@router.post("/rates", status_code=204)
def set_rate_feed(body: RateFeedRequest, services: DevAppServices) -> None:
    prices = {str(item): (str(buy), str(sell)) for item, (buy, sell) in body.prices.items()}
    pin_prices(services.store, prices)
    set_feed_outage(services.store, body.is_down)
    if not body.is_down:
        refresh_rates(services)
