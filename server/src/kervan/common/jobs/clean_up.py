from datetime import timedelta

from sqlalchemy import delete

from kervan.common.idempotency import IdempotencyRecord
from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.rate_limits import RateLimitWindow
from kervan.common.services import Services


def delete_expired_rows(services: Services) -> None:
    now = services.clock.get_time()
    cutoff = now - timedelta(days=services.settings.idempotency_retention_days)
    delete_in_batches(services, delete(RateLimitWindow).where(RateLimitWindow.expires_at < now))
    delete_in_batches(
        services, delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff)
    )


TIMED_JOBS = [TimedJob(delete_expired_rows, timedelta(minutes=10))]
