"""Turkish business days, in Europe/Istanbul."""

from datetime import date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

import holidays

ISTANBUL = ZoneInfo("Europe/Istanbul")
SATURDAY = 5


@lru_cache(maxsize=32)
def _list_holidays(year: int, category: str) -> frozenset[date]:
    return frozenset(holidays.country_holidays("TR", years=year, categories=(category,)))


def is_public_holiday(day: date) -> bool:
    return day in _list_holidays(day.year, holidays.PUBLIC)


def is_half_day(day: date) -> bool:
    return day in _list_holidays(day.year, holidays.HALF_DAY)


def is_business_day(day: date) -> bool:
    return day.weekday() < SATURDAY and not is_public_holiday(day)


def get_next_business_day(day: date) -> date:
    next_day = day + timedelta(days=1)
    while not is_business_day(next_day):
        next_day += timedelta(days=1)
    return next_day


def get_local_date(moment: datetime) -> date:
    return moment.astimezone(ISTANBUL).date()


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, ISTANBUL)
