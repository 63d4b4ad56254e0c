"""A seeded random walk that is a function of time, so every process sees the same prices."""

import math
from datetime import UTC, datetime
from decimal import Decimal
from functools import lru_cache
from random import Random

from dev.gateways.base import StandIn
from dev.store import StandInStore
from kervan.gateways.http import GatewayError
from kervan.gateways.rates import FeedRate

# At ANCHOR_TIME, the random walk's prices equal BUY_AND_SELL_PRICES.
ANCHOR_TIME = datetime(2027, 2, 1, 7, tzinfo=UTC)
BUY_AND_SELL_PRICES = {
    "USD": ("48.1250", "48.6140"),
    "EUR": ("55.8420", "56.4090"),
    "XAU": ("5963.1462", "6011.4000"),
    "XAG": ("78.3100", "79.8900"),
}
DAILY_VOLATILITIES = {"USD": 0.002, "EUR": 0.003, "XAU": 0.005, "XAG": 0.008}
ANNUAL_TREND = 0.22
SECONDS_PER_DAY = 86_400
# The noise's step sizes range from 30 seconds to three months.
STEP_SECONDS = [30 * 4**exponent for exponent in range(10)]
PRICE_PRECISION = Decimal("0.0001")


class RateStandIn(StandIn):
    def fetch_rates(self) -> list[FeedRate]:
        if (self.store.find_value("rates", "outage") or {}).get("is_active"):
            raise GatewayError("the rate feed is down")
        now = self.clock.get_time()
        pinned_prices = self.store.find_value("rates", "pinned") or {}
        return [
            FeedRate(currency=rate.currency, quoted_at=now, **pinned_prices[rate.currency])
            if rate.currency in pinned_prices
            else rate
            for rate in simulate_rates(now)
        ]


def set_feed_outage(store: StandInStore, is_active: bool) -> None:
    store.save_value("rates", "outage", {"is_active": is_active})


def pin_prices(store: StandInStore, prices: dict[str, tuple[str, str]]) -> None:
    """Fixes the (buy, sell) price of each currency in `prices`. Others follow the random walk."""
    values = {currency: {"buy": buy, "sell": sell} for currency, (buy, sell) in prices.items()}
    store.save_value("rates", "pinned", values)


def simulate_rates(time: datetime) -> list[FeedRate]:
    rates = []
    for currency, prices in BUY_AND_SELL_PRICES.items():
        log_change = _get_log_price(currency, time) - _get_log_price(currency, ANCHOR_TIME)
        factor = Decimal(math.exp(log_change))
        buy, sell = ((Decimal(price) * factor).quantize(PRICE_PRECISION) for price in prices)
        rates.append(FeedRate(currency=currency, buy=buy, sell=sell, quoted_at=time))
    return rates


def _get_log_price(currency: str, time: datetime) -> float:
    """Returns the trend plus noise at each step size, scaled by the step's square root."""
    seconds = (time - ANCHOR_TIME).total_seconds()
    noise = 0.0
    for step_seconds in STEP_SECONDS:
        index, remainder = divmod(seconds, step_seconds)
        start = _generate_noise(currency, step_seconds, int(index))
        end = _generate_noise(currency, step_seconds, int(index) + 1)
        value = start + (end - start) * remainder / step_seconds
        noise += value * math.sqrt(step_seconds / SECONDS_PER_DAY)
    # The arc tangent bounds the trend, so that prices stay plausible far from ANCHOR_TIME.
    trend = ANNUAL_TREND * math.atan(seconds / SECONDS_PER_DAY / 365)
    return trend + noise * DAILY_VOLATILITIES[currency]


@lru_cache(maxsize=1024)
def _generate_noise(currency: str, step_seconds: int, index: int) -> float:
    return Random(f"{currency}/{step_seconds}/{index}").uniform(-1, 1)
