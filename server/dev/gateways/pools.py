from datetime import date
from decimal import Decimal

from dev.gateways.base import StandIn
from kervan.gateways.pools import PoolUnitValue

FIRST_DAY = date(2024, 1, 1)
ANNUAL_RATES = {"TRY": "0.32", "USD": "0.015", "EUR": "0.01", "XAU": "0.004", "XAG": "0.003"}


class PoolStandIn(StandIn):
    def fetch_unit_values(self, day: date) -> list[PoolUnitValue]:
        day_count = (day - FIRST_DAY).days
        return [
            PoolUnitValue(
                currency=currency,
                term_months=term_months,
                unit_value=round(100 * (1 + Decimal(rate) / 365) ** day_count, 6),
            )
            for currency, rate in ANNUAL_RATES.items()
            for term_months in (1, 3, 6, 12)
        ]
