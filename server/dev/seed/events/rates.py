from collections.abc import Iterator
from functools import partial

from dev.gateways.rates import simulate_rates
from dev.seed.context import SeedContext, SeedEvent
from kervan.common.database.transaction import Transaction
from kervan.rates.history import SERIES, delete_expired_samples, store_samples
from kervan.rates.jobs import refresh_rates
from kervan.rates.prices import round_feed_rate


def store_rate_history(transaction: Transaction) -> None:
    times = {
        transaction.now - index * series.period
        for series in SERIES.values()
        for index in range(1, series.duration // series.period + 1)
    }
    rates = [round_feed_rate(rate) for time in sorted(times) for rate in simulate_rates(time)]
    store_samples(transaction, rates)
    delete_expired_samples(transaction)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    yield SeedEvent(context.start_time, partial(refresh_rates, context.services))
    yield context.create_event(context.end_time, store_rate_history)
    yield SeedEvent(context.end_time, partial(refresh_rates, context.services))
