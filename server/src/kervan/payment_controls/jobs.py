from datetime import timedelta

from sqlalchemy import delete

from kervan.common.calendar import get_local_date
from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.payment_controls.models import DailyUsage, LimitReservation


def delete_past_daily_usages(services: Services) -> None:
    """Deletes the DailyUsage and LimitReservation rows from before yesterday.

    A payment that began before midnight may still update yesterday's rows.
    """
    yesterday = get_local_date(services.clock.get_time()) - timedelta(days=1)
    delete_in_batches(services, delete(LimitReservation).where(LimitReservation.day < yesterday))
    delete_in_batches(services, delete(DailyUsage).where(DailyUsage.day < yesterday))


TIMED_JOBS = [TimedJob(delete_past_daily_usages, timedelta(hours=1))]
