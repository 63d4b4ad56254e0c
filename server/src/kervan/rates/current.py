from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from kervan.common.database import Transaction
from kervan.common.money import Currency
from kervan.gateways.rates import FeedRate
from kervan.rates.models import CurrentRate

SELECT_CURRENT_RATES = select(CurrentRate)


def store_current_rates(transaction: Transaction, rates: list[FeedRate]) -> None:
    for rate in rates:
        values = {"buy": rate.buy, "sell": rate.sell, "quoted_at": rate.quoted_at}
        statement = insert(CurrentRate).values(currency=Currency(rate.currency), **values)
        transaction.execute(statement.on_duplicate_key_update(**values))


def get_valuation_rates(transaction: Transaction) -> dict[Currency, Decimal]:
    """Return what the bank pays in TRY for one unit. A currency never quoted is absent."""
    rates = transaction.fetch_all(SELECT_CURRENT_RATES)
    return {Currency.TRY: Decimal(1)} | {rate.currency: rate.buy for rate in rates}
