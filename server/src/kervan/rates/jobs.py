from datetime import timedelta

from kervan.common.jobs.timed_jobs import TimedJob
from kervan.common.services import Services
from kervan.rates.alerts import send_due_alerts
from kervan.rates.current import store_current_rates
from kervan.rates.history import delete_expired_samples
from kervan.rates.live import fetch_rounded_rates


def refresh_rates(services: Services) -> None:
    services.run_in_transaction_sync(store_current_rates, fetch_rounded_rates(services))
    while services.run_in_transaction_sync(send_due_alerts):
        pass


def prune_rate_history(services: Services) -> None:
    services.run_in_transaction_sync(delete_expired_samples)


TIMED_JOBS = [
    TimedJob(refresh_rates, timedelta(seconds=10)),
    TimedJob(prune_rate_history, timedelta(hours=1)),
]
