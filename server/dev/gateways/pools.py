import math
from datetime import date
from decimal import Decimal

from dev.gateways.base import StandIn
from kervan.gateways.pools import PoolUnitValue

FIRST_DAY = date(2024, 1, 1)
ANNUAL_RATES = {"TRY": 0.32, "USD": 0.015, "EUR": 0.01, "XAU": 0.004, "XAG": 0.003}
TERM_FACTORS = {1: 1.0, 3: 1.01, 6: 1.03, 12: 1.06}


class PoolStandIn(StandIn):
    def fetch_unit_values(self, day: date) -> list[PoolUnitValue]:
        day_count = (day - FIRST_DAY).days
        # The sine varies the daily growth, and is too small to make it negative.
        exponent = day_count + 1.2 * math.sin(day_count / 2.4)
        return [
            PoolUnitValue(
                currency=currency,
                term_months=term_months,
                unit_value=round(Decimal(100 * (1 + rate * factor / 365) ** exponent), 6),
            )
            for currency, rate in ANNUAL_RATES.items()
            for term_months, factor in TERM_FACTORS.items()
        ]
