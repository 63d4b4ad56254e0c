from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.schemas import Page
from kervan.gateways.rates import FeedRate
from kervan.rates.history import get_closing_rates, store_samples
from kervan.rates.models import CurrentRate, RateSample
from kervan.rates.prices import QUOTED_CURRENCIES, calculate_mid, is_rate_stale, round_rate
from kervan.rates.schemas import RateResponse

SELECT_CURRENT_RATES = select(CurrentRate)
LOCK_CURRENT_RATES = SELECT_CURRENT_RATES.with_for_update()
_insert = insert(CurrentRate)
UPSERT_CURRENT_RATE = _insert.on_duplicate_key_update(
    buy=_insert.inserted.buy, sell=_insert.inserted.sell, quoted_at=_insert.inserted.quoted_at
)


def store_current_rates(transaction: Transaction, rates: list[FeedRate]) -> None:
    """Store `rates` and add them to the history, ignoring any older than the stored rate."""
    stored_times = {
        rate.currency.value: rate.quoted_at for rate in transaction.fetch_all(LOCK_CURRENT_RATES)
    }
    new_rates = [
        rate
        for rate in rates
        if rate.currency in QUOTED_CURRENCIES
        and rate.quoted_at >= stored_times.get(rate.currency, rate.quoted_at)
    ]
    if new_rates:
        rows = [rate.model_dump(by_alias=False) for rate in new_rates]
        transaction.connection.execute(UPSERT_CURRENT_RATE, rows)
        store_samples(transaction, new_rates)


def get_current_rates(transaction: Transaction) -> dict[Currency, CurrentRate]:
    return {rate.currency: rate for rate in transaction.fetch_all(SELECT_CURRENT_RATES)}


def get_valuation_rates(transaction: Transaction) -> dict[Currency, Decimal]:
    """Return the bank's buy price in TRY for each currency, omitting those never quoted."""
    rates = transaction.fetch_all(SELECT_CURRENT_RATES)
    return {Currency.TRY: Decimal(1)} | {rate.currency: rate.buy for rate in rates}


def list_rates(transaction: Transaction) -> Page[RateResponse]:
    rates = get_current_rates(transaction)
    yesterday = get_local_date(transaction.now) - timedelta(days=1)
    closing_rates = get_closing_rates(transaction, [yesterday])[yesterday]
    items = [
        _build_rate_response(transaction, rates[currency], closing_rates.get(currency))
        for currency in QUOTED_CURRENCIES
        if currency in rates
    ]
    return Page[RateResponse](items=items)


def _build_rate_response(
    transaction: Transaction, rate: CurrentRate, close: RateSample | None
) -> RateResponse:
    mid = calculate_mid(rate.buy, rate.sell, rate.currency)
    change = None
    # A rate from before today is its own `close`, so its change is unknown instead of zero.
    if close and get_local_date(rate.quoted_at) >= get_local_date(transaction.now):
        change = round_rate(mid / calculate_mid(close.buy, close.sell, close.currency) - 1)
    return RateResponse(
        pair=f"{rate.currency}/{Currency.TRY}",
        currency=rate.currency,
        buy=rate.buy,
        sell=rate.sell,
        mid=mid,
        quoted_at=rate.quoted_at,
        quote_id=f"{rate.currency}-{rate.quoted_at:%Y%m%d%H%M%S}",
        expires_at=rate.quoted_at + timedelta(seconds=transaction.settings.quote_ttl_seconds),
        change=change,
        is_stale=is_rate_stale(transaction, rate.quoted_at),
    )
