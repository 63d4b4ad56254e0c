from datetime import timedelta

from sqlalchemy import delete

from kervan.common.jobs.timed_jobs import (
    UNUSED_DRAFT_RETENTION,
    TimedJob,
    delete_in_batches,
)
from kervan.common.services import Services
from kervan.scheduled_transfers.easy_addresses import resolve_due_easy_addresses
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus


def delete_unused_schedule_drafts(services: Services) -> None:
    statement = delete(ScheduledTransfer).where(
        ScheduledTransfer.status == ScheduleStatus.DRAFT,
        ScheduledTransfer.created_at < services.clock.get_time() - UNUSED_DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


TIMED_JOBS = [TimedJob(delete_unused_schedule_drafts, timedelta(hours=1))]
# The worker runs this before the collection job, which skips a run until its address is resolved.
ADDRESS_RESOLUTION_JOB = TimedJob(resolve_due_easy_addresses, timedelta(seconds=20))
