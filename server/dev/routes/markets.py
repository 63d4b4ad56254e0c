"""Lets a test or a developer move prices and take the rate feed down."""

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
    """An empty request returns the feed to its random walk."""

    is_down: bool = False
    # Buy and sell.
    prices: dict[QuotedCurrency, tuple[PositiveRate, PositiveRate]] = Field(default_factory=dict)


@router.post("/rates", status_code=204)
def set_rate_feed(body: RateFeedRequest, services: DevAppServices) -> None:
    prices = {str(item): (str(buy), str(sell)) for item, (buy, sell) in body.prices.items()}
    pin_prices(services.store, prices)
    set_feed_outage(services.store, body.is_down)
    if not body.is_down:
        refresh_rates(services)
