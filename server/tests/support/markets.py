from dev.gateways.rates import pin_prices
from kervan.rates.jobs import refresh_rates


def publish_prices(bank, **prices):
    """Hold each named currency at its (buy, sell) price, and record the feed as the worker does."""
    pin_prices(bank.services.store, prices)
    refresh_rates(bank.services)
