from datetime import timedelta

from sqlalchemy import delete, select

from kervan.common.services import Services
from kervan.common.timed_jobs import (
    UNUSED_DRAFT_RETENTION,
    TimedJob,
    delete_in_batches,
    process_each_record,
)
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus
from kervan.scheduled_transfers.runs import execute_due_runs, get_latest_due_date


def run_scheduled_transfers(services: Services) -> None:
    latest_due_date = get_latest_due_date(services.settings, services.clock.get_time())
    due_ids = (
        select(ScheduledTransfer.id)
        .where(
            ScheduledTransfer.status == ScheduleStatus.ACTIVE,
            ScheduledTransfer.next_date <= latest_due_date,
        )
        .order_by(ScheduledTransfer.next_date, ScheduledTransfer.id)
    )
    process_each_record(services, due_ids, execute_due_runs)


def delete_unused_schedule_drafts(services: Services) -> None:
    statement = delete(ScheduledTransfer).where(
        ScheduledTransfer.status == ScheduleStatus.DRAFT,
        ScheduledTransfer.created_at < services.clock.get_time() - UNUSED_DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


TIMED_JOBS = [
    TimedJob(run_scheduled_transfers, timedelta(seconds=30)),
    TimedJob(delete_unused_schedule_drafts, timedelta(hours=1)),
]
