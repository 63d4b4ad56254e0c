from datetime import timedelta

from sqlalchemy import delete

from kervan.auth.attempt_counters import AttemptCounter
from kervan.auth.models import Challenge
from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.login.models import SignInEvent
from kervan.payment_controls.outflows import Outflow


def delete_expired_sign_in_records(services: Services) -> None:
    now = services.clock.get_time()
    history_cutoff = now - timedelta(days=services.settings.sign_in_history_days)
    outflow_cutoff = now - timedelta(days=1, hours=services.settings.security_period_hours)
    for statement in (
        delete(Challenge).where(Challenge.expires_at < now),
        delete(AttemptCounter).where(AttemptCounter.updated_at < history_cutoff),
        delete(SignInEvent).where(SignInEvent.created_at < history_cutoff),
        delete(Outflow).where(Outflow.created_at < outflow_cutoff),
    ):
        delete_in_batches(services, statement)


TIMED_JOBS = [TimedJob(delete_expired_sign_in_records, timedelta(hours=1))]
