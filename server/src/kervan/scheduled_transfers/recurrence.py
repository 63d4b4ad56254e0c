"""Calculates the run dates of a schedule. No I/O."""

from datetime import date, datetime, timedelta

from dateutil.relativedelta import relativedelta

from kervan.common.calendar import get_local_date
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleFrequency

MAX_RUN_DELAY = timedelta(days=3)


def get_run_date(schedule: ScheduledTransfer, run_index: int) -> date | None:
    """Returns the date of the run at `run_index`, or None if the schedule ends before it.

    Months are added to `start_date`, so a schedule on the 31st returns to the 31st after a shorter
    month.
    """
    match schedule.frequency:
        case ScheduleFrequency.ONCE:
            return schedule.start_date if run_index == 0 else None
        case ScheduleFrequency.WEEKLY:
            run_date = schedule.start_date + timedelta(weeks=run_index)
        case ScheduleFrequency.MONTHLY:
            run_date = schedule.start_date + relativedelta(months=run_index)
    return None if schedule.end_date and run_date > schedule.end_date else run_date


def list_upcoming_dates(schedule: ScheduledTransfer, max_count: int) -> list[date]:
    if schedule.next_date is None:
        return []
    indexes = range(schedule.run_count, schedule.run_count + max_count)
    return [run_date for index in indexes if (run_date := get_run_date(schedule, index))]


def list_dates_until(schedule: ScheduledTransfer, last_date: date) -> list[date]:
    dates: list[date] = []
    run_date = schedule.next_date
    while run_date is not None and run_date <= last_date:
        dates.append(run_date)
        run_date = get_run_date(schedule, schedule.run_count + len(dates))
    return dates


def is_overdue(due_date: date, now: datetime) -> bool:
    """Returns whether a run is more than MAX_RUN_DELAY late, in which case it is skipped."""
    return get_local_date(now) - due_date > MAX_RUN_DELAY
