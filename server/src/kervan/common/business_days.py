"""Turkish business days: the statutory holidays, and those that the government declares."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import lru_cache

import holidays
from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, TextColumn
from kervan.common.database.transaction import Transaction

SATURDAY = 5


class DeclaredHoliday(Entity, kw_only=True):
    __tablename__ = "declared_holidays"

    day: Mapped[date] = mapped_column(unique=True)
    name: Mapped[TextColumn]
    is_half_day: Mapped[bool]
    created_at: Mapped[datetime]


SELECT_DECLARED_HOLIDAYS = select(DeclaredHoliday).order_by(DeclaredHoliday.day)


@dataclass(frozen=True, slots=True)
class BusinessCalendar:
    declared_holidays: Mapping[date, DeclaredHoliday]

    def is_public_holiday(self, day: date) -> bool:
        declared = self.declared_holidays.get(day)
        is_declared = declared is not None and not declared.is_half_day
        return is_declared or day in _list_statutory_holidays(day.year, holidays.PUBLIC)

    def is_half_day(self, day: date) -> bool:
        if day in self.declared_holidays:
            return self.declared_holidays[day].is_half_day
        return day in _list_statutory_holidays(day.year, holidays.HALF_DAY)

    def is_business_day(self, day: date) -> bool:
        return day.weekday() < SATURDAY and not self.is_public_holiday(day)

    def get_business_day_on_or_after(self, day: date) -> date:
        while not self.is_business_day(day):
            day += timedelta(days=1)
        return day

    def get_next_business_day(self, day: date) -> date:
        return self.get_business_day_on_or_after(day + timedelta(days=1))


def load_business_calendar(transaction: Transaction) -> BusinessCalendar:
    """Runs one statement, so call it once before a loop."""
    declared_holidays = transaction.fetch_all(SELECT_DECLARED_HOLIDAYS)
    return BusinessCalendar({holiday.day: holiday for holiday in declared_holidays})


@lru_cache(maxsize=32)
def _list_statutory_holidays(year: int, category: str) -> frozenset[date]:
    return frozenset(holidays.country_holidays("TR", years=year, categories=(category,)))
