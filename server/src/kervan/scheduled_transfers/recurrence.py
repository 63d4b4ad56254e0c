"""The dates of a schedule. No I/O."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleFrequency


def get_run_date(schedule: ScheduledTransfer, run_index: int) -> date | None:
    """Return None past the last run.

    Months count from `start_date`, so the 31st comes back after a short month's last day.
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
