from collections.abc import Iterator
from functools import partial

from dev.gateways.rates import simulate_rates
from dev.seed.context import SeedContext, SeedEvent
from kervan.common.database.transaction import Transaction
from kervan.rates.history import SERIES, store_samples
from kervan.rates.jobs import refresh_rates


def store_rate_history(transaction: Transaction) -> None:
    for chart_range, series in SERIES.items():
        period_count = series.duration // series.period
        times = [transaction.now - index * series.period for index in range(period_count, 0, -1)]
        rates = [rate for time in times for rate in simulate_rates(time)]
        store_samples(transaction, rates, [chart_range])


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    yield SeedEvent(context.start_time, partial(refresh_rates, context.services))
    yield context.create_event(context.end_time, store_rate_history)
    yield SeedEvent(context.end_time, partial(refresh_rates, context.services))
