"""Dates in Europe/Istanbul. `business_days.py` has the holidays."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

ISTANBUL = ZoneInfo("Europe/Istanbul")


def get_local_date(timestamp: datetime) -> date:
    return timestamp.astimezone(ISTANBUL).date()


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, ISTANBUL)
