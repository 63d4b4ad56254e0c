"""Past rates, downsampled as they are written, so that a chart reads at most 366 rows."""

from bisect import bisect_right
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.mysql import insert

from kervan.common.calendar import get_local_date, get_start_of_day
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.schemas import Page
from kervan.gateways.rates import FeedRate
from kervan.rates.models import RateRange, RateSample
from kervan.rates.prices import QUOTED_CURRENCIES, calculate_mid
from kervan.rates.schemas import RatePointResponse


@dataclass(frozen=True, slots=True)
class Series:
    duration: timedelta
    # Must divide 24 hours evenly, so that periods align with midnight in Istanbul.
    period: timedelta


SERIES = {
    RateRange.DAY: Series(timedelta(days=1), timedelta(minutes=15)),
    RateRange.WEEK: Series(timedelta(days=7), timedelta(hours=2)),
    RateRange.MONTH: Series(timedelta(days=30), timedelta(hours=6)),
    RateRange.YEAR: Series(timedelta(days=365), timedelta(days=1)),
}
# How far to search back for a closing rate when the feed published none on a day.
MAX_FEED_GAP = timedelta(days=14)

_insert = insert(RateSample)
UPSERT_SAMPLE = _insert.on_duplicate_key_update(
    buy=_insert.inserted.buy,
    sell=_insert.inserted.sell,
    quoted_at=_insert.inserted.quoted_at,
    low=func.least(RateSample.low, _insert.inserted.low),
    high=func.greatest(RateSample.high, _insert.inserted.high),
)
_IS_IN_SERIES = (
    RateSample.chart_range == bindparam("chart_range"),
    RateSample.currency.in_(bindparam("currencies", expanding=True)),
)
SELECT_SAMPLES = (
    select(RateSample)
    .where(*_IS_IN_SERIES, RateSample.period_start.between(bindparam("start"), bindparam("end")))
    .order_by(RateSample.currency, RateSample.period_start)
)
DELETE_SAMPLES = delete(RateSample).where(
    *_IS_IN_SERIES, RateSample.period_start < bindparam("end")
)


def store_samples(transaction: Transaction, rates: Collection[FeedRate]) -> None:
    """Upsert each of `rates` as the latest sample of every series. `rates` must not be empty."""
    rows = [
        {
            "chart_range": chart_range,
            "currency": Currency(rate.currency),
            "period_start": _get_period_start(rate.quoted_at, SERIES[chart_range].period),
            "buy": rate.buy,
            "sell": rate.sell,
            "low": calculate_mid(rate.buy, rate.sell, rate.currency),
            "high": calculate_mid(rate.buy, rate.sell, rate.currency),
            "quoted_at": rate.quoted_at,
        }
        for chart_range in RateRange
        for rate in rates
    ]
    transaction.connection.execute(UPSERT_SAMPLE, rows)


def delete_expired_samples(transaction: Transaction) -> None:
    """Delete samples older than twice their range, which bounds the table at about 5,300 rows."""
    for chart_range, series in SERIES.items():
        transaction.execute(
            DELETE_SAMPLES,
            chart_range=chart_range,
            currencies=QUOTED_CURRENCIES,
            end=transaction.now - 2 * series.duration,
        )


def list_rate_points(
    transaction: Transaction, currency: Currency, chart_range: RateRange
) -> Page[RatePointResponse]:
    samples = transaction.fetch_all(
        SELECT_SAMPLES,
        chart_range=chart_range,
        currencies=[currency],
        start=transaction.now - SERIES[chart_range].duration,
        end=transaction.now,
    )
    points = [
        RatePointResponse(
            quoted_at=sample.quoted_at,
            buy=sample.buy,
            sell=sample.sell,
            mid=calculate_mid(sample.buy, sample.sell, currency),
            low=sample.low,
            high=sample.high,
        )
        for sample in samples
    ]
    return Page[RatePointResponse](items=points)


def get_closing_rates(
    transaction: Transaction, days: Collection[date]
) -> dict[date, dict[Currency, RateSample]]:
    """Return the closing rates of each of `days`. A day without rates uses the previous close."""
    if not days:
        return {}
    samples = transaction.fetch_all(
        SELECT_SAMPLES,
        chart_range=RateRange.YEAR,
        currencies=QUOTED_CURRENCIES,
        start=get_start_of_day(min(days)) - MAX_FEED_GAP,
        end=get_start_of_day(max(days)),
    )
    closing_rates: dict[date, dict[Currency, RateSample]] = {day: {} for day in days}
    for currency in QUOTED_CURRENCIES:
        series = [sample for sample in samples if sample.currency is currency]
        sample_days = [get_local_date(sample.period_start) for sample in series]
        for day, rates in closing_rates.items():
            if sample_count := bisect_right(sample_days, day):
                rates[currency] = series[sample_count - 1]
    return closing_rates


def get_daily_valuation_rates(
    transaction: Transaction, days: Collection[date]
) -> dict[date, dict[Currency, Decimal]]:
    """Return the closing buy prices in TRY for each of `days`, omitting unquoted currencies."""
    return {
        day: {Currency.TRY: Decimal(1)} | {currency: rate.buy for currency, rate in rates.items()}
        for day, rates in get_closing_rates(transaction, days).items()
    }


def _get_period_start(time: datetime, period: timedelta) -> datetime:
    midnight = get_start_of_day(get_local_date(time))
    return midnight + (time - midnight) // period * period
