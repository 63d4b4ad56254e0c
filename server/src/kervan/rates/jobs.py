from datetime import timedelta

from kervan.common.services import Services
from kervan.common.timed_jobs import TimedJob
from kervan.rates.current import store_current_rates


def refresh_rates(services: Services) -> None:
    services.run_in_transaction_sync(store_current_rates, services.gateways.rates.fetch_rates())


TIMED_JOBS = [TimedJob(refresh_rates, timedelta(seconds=10))]
