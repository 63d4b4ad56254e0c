from datetime import datetime, timedelta
from decimal import ROUND_CEILING, ROUND_FLOOR, ROUND_HALF_UP, Decimal

from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.gateways.rates import FeedRate

QUOTED_CURRENCIES = (Currency.USD, Currency.EUR, Currency.XAU, Currency.XAG)
RATE_UNIT = Decimal("0.000001")


def round_rate(value: Decimal, rounding: str = ROUND_HALF_UP) -> Decimal:
    return value.quantize(RATE_UNIT, rounding)


def get_price_decimal_places(currency: str) -> int:
    """Return the precision at which one unit of `currency` is priced, in any counter currency."""
    return 2 if currency == Currency.XAU else 4


def round_price(price: Decimal, currency: str, rounding: str = ROUND_HALF_UP) -> Decimal:
    """Round the `price` of one unit of `currency`, and pad it to the scale of a stored rate."""
    unit = Decimal(10) ** -get_price_decimal_places(currency)
    return round_rate(price.quantize(unit, rounding))


def round_feed_rate(rate: FeedRate) -> FeedRate:
    """Round `buy` down and `sell` up, so that the bank never deals inside the feed's spread."""
    buy = round_price(rate.buy, rate.currency, ROUND_FLOOR)
    sell = round_price(rate.sell, rate.currency, ROUND_CEILING)
    return rate.model_copy(update={"buy": buy, "sell": sell})


def calculate_mid(buy: Decimal, sell: Decimal, currency: str) -> Decimal:
    return round_price((buy + sell) / 2, currency)


def is_rate_stale(transaction: Transaction, quoted_at: datetime) -> bool:
    max_age = timedelta(seconds=transaction.settings.max_rate_age_seconds)
    return quoted_at + max_age < transaction.now
