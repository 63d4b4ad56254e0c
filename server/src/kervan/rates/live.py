"""Live rates, fetched from the core service for each quote. Stored rates are never traded."""

from collections.abc import Sequence
from datetime import timedelta

from anyio import to_thread

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.services import Services
from kervan.gateways.http import GatewayError
from kervan.gateways.rates import FeedRate
from kervan.rates.errors import RatesUnavailableError
from kervan.rates.prices import is_rate_stale, round_feed_rate


def consume_quote_limit(transaction: Transaction, actor: Actor) -> None:
    limit = transaction.settings.max_quotes_per_minute
    consume_rate_limit(transaction, "quote", actor.user_id, limit, timedelta(minutes=1))


def fetch_rounded_rates(services: Services) -> list[FeedRate]:
    """Read the feed and round its prices. No other function calls the gateway."""
    return [round_feed_rate(rate) for rate in services.gateways.rates.fetch_rates()]


async def fetch_live_rates(services: Services) -> list[FeedRate]:
    try:
        return await to_thread.run_sync(fetch_rounded_rates, services)
    except GatewayError as error:
        raise RatesUnavailableError(
            f"fetching rates from the core service failed: {error}"
        ) from error


def get_fresh_rate(
    transaction: Transaction, rates: Sequence[FeedRate], currency: Currency
) -> FeedRate:
    rate = next((rate for rate in rates if rate.currency == currency), None)
    if rate is None or is_rate_stale(transaction, rate.quoted_at):
        raise RatesUnavailableError(f"the core service has no fresh rate for currency={currency}")
    return rate
