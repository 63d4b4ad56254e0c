from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency

QUOTED_CURRENCIES = (Currency.USD, Currency.EUR, Currency.XAU, Currency.XAG)
RATE_UNIT = Decimal("0.000001")


def round_rate(value: Decimal, rounding: str = ROUND_HALF_UP) -> Decimal:
    return value.quantize(RATE_UNIT, rounding)


def calculate_mid(buy: Decimal, sell: Decimal) -> Decimal:
    return round_rate((buy + sell) / 2)


def is_rate_stale(transaction: Transaction, quoted_at: datetime) -> bool:
    max_age = timedelta(seconds=transaction.settings.max_rate_age_seconds)
    return quoted_at + max_age < transaction.now
