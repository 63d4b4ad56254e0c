"""The unit values that the core service publishes."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.gateways.pools import PoolUnitValue
from kervan.participation.errors import UnitValueUnavailableError
from kervan.participation.models import UnitValue
from kervan.participation.rules import DAYS_PER_YEAR, Pool

ANNUAL_RATE_SCALE = 4

# A published value never changes, because deposits and payouts have been priced at it.
INSERT_IF_ABSENT = insert(UnitValue).on_duplicate_key_update(value=UnitValue.value)
SELECT_POOL = select(UnitValue).where(
    UnitValue.currency == bindparam("currency"), UnitValue.term_months == bindparam("term_months")
)
SELECT_LATEST = (
    SELECT_POOL.where(UnitValue.day <= bindparam("day")).order_by(UnitValue.day.desc()).limit(1)
)
SELECT_RANGE = SELECT_POOL.where(
    UnitValue.day.between(bindparam("first_day"), bindparam("last_day"))
).order_by(UnitValue.day)


def store_unit_values(
    transaction: Transaction, values_by_day: Mapping[date, Sequence[PoolUnitValue]]
) -> None:
    rows = [
        {
            "currency": Currency(item.currency),
            "term_months": item.term_months,
            "day": day,
            "value": item.unit_value,
        }
        for day, items in values_by_day.items()
        for item in items
    ]
    if rows:
        transaction.connection.execute(INSERT_IF_ABSENT, rows)


def get_latest_unit_value(transaction: Transaction, pool: Pool, day: date) -> UnitValue:
    """Returns the value of `day`, or the last one before it. Use `get_unit_value` for pricing."""
    unit_value = transaction.fetch_one(
        SELECT_LATEST, currency=pool.currency, term_months=pool.term_months, day=day
    )
    if unit_value is None:
        raise UnitValueUnavailableError(f"pool={pool} has no unit value up to day={day}")
    return unit_value


def get_unit_value(transaction: Transaction, pool: Pool, day: date) -> Decimal:
    unit_value = get_latest_unit_value(transaction, pool, day)
    if unit_value.day != day:
        raise UnitValueUnavailableError(f"pool={pool} has no unit value for day={day}")
    return unit_value.value


def list_unit_values(
    transaction: Transaction, pool: Pool, first_day: date, last_day: date
) -> Sequence[UnitValue]:
    return transaction.fetch_all(
        SELECT_RANGE,
        currency=pool.currency,
        term_months=pool.term_months,
        first_day=first_day,
        last_day=last_day,
    )


def get_past_annual_rate(transaction: Transaction, pool: Pool) -> Decimal:
    """Returns the pool's recent growth before withholding, as a simple annual rate."""
    latest = get_latest_unit_value(transaction, pool, get_local_date(transaction.now))
    window = timedelta(days=transaction.settings.pool_rate_window_days)
    earlier = get_latest_unit_value(transaction, pool, latest.day - window)
    growth = latest.value / earlier.value - 1
    return round(growth * DAYS_PER_YEAR / (latest.day - earlier.day).days, ANNUAL_RATE_SCALE)
