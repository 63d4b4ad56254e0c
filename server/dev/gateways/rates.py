from decimal import Decimal

from dev.gateways.base import StandIn
from kervan.gateways.rates import FeedRate

BUY_AND_SELL_PRICES = {
    "USD": ("48.1250", "48.6140"),
    "EUR": ("55.8420", "56.4090"),
    "XAU": ("5963.1462", "6011.4000"),
    "XAG": ("78.3100", "79.8900"),
}


class RateStandIn(StandIn):
    def fetch_rates(self) -> list[FeedRate]:
        now = self.clock.get_time()
        return [
            FeedRate(currency=currency, buy=Decimal(buy), sell=Decimal(sell), quoted_at=now)
            for currency, (buy, sell) in BUY_AND_SELL_PRICES.items()
        ]
