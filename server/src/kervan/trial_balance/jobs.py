from datetime import timedelta

from kervan.common.jobs.timed_jobs import TimedJob
from kervan.common.services import Services
from kervan.trial_balance.daily_totals import aggregate_next_batch


def aggregate_postings(services: Services) -> None:
    while services.run_in_transaction_sync(aggregate_next_batch):
        pass


TIMED_JOBS = [TimedJob(aggregate_postings, timedelta(minutes=10))]
