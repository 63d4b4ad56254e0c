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
from kervan.common.text import Language

SATURDAY = 5
HOLIDAY_LOCALES = {Language.TR: "tr", Language.EN: "en_US"}


class DeclaredHoliday(Entity, kw_only=True):
    __tablename__ = "declared_holidays"

    day: Mapped[date] = mapped_column(unique=True)
    name: Mapped[TextColumn]
    is_half_day: Mapped[bool]
    created_at: Mapped[datetime]


@dataclass(frozen=True, slots=True)
class StatutoryHoliday:
    day: date
    name: str
    is_half_day: bool


SELECT_DECLARED_HOLIDAYS = select(DeclaredHoliday).order_by(DeclaredHoliday.day)


@dataclass(frozen=True, slots=True)
class BusinessCalendar:
    declared_holidays: Mapping[date, DeclaredHoliday]

    def is_public_holiday(self, day: date) -> bool:
        declared = self.declared_holidays.get(day)
        is_declared = declared is not None and not declared.is_half_day
        return is_declared or day in _get_statutory_days(day.year, holidays.PUBLIC)

    def is_half_day(self, day: date) -> bool:
        if day in self.declared_holidays:
            return self.declared_holidays[day].is_half_day
        return day in _get_statutory_days(day.year, holidays.HALF_DAY)

    def is_business_day(self, day: date) -> bool:
        return day.weekday() < SATURDAY and not self.is_public_holiday(day)

    def get_business_day_on_or_after(self, day: date) -> date:
        while not self.is_business_day(day):
            day += timedelta(days=1)
        return day

    def get_next_business_day(self, day: date) -> date:
        return self.get_business_day_on_or_after(day + timedelta(days=1))


def load_business_calendar(transaction: Transaction) -> BusinessCalendar:
    """Load the declared holidays. This runs a query, so call it outside loops."""
    declared_holidays = transaction.fetch_all(SELECT_DECLARED_HOLIDAYS)
    return BusinessCalendar({holiday.day: holiday for holiday in declared_holidays})


def list_statutory_holidays(
    first_day: date, last_day: date, language: Language
) -> list[StatutoryHoliday]:
    years = range(first_day.year, last_day.year + 1)
    items = [
        StatutoryHoliday(day, name, is_half_day=category == holidays.HALF_DAY)
        for category in (holidays.PUBLIC, holidays.HALF_DAY)
        for day, name in holidays.country_holidays(
            "TR", years=years, categories=(category,), language=HOLIDAY_LOCALES[language]
        ).items()
        if first_day <= day <= last_day
    ]
    return sorted(items, key=lambda item: item.day)


@lru_cache(maxsize=32)
def _get_statutory_days(year: int, category: str) -> frozenset[date]:
    return frozenset(holidays.country_holidays("TR", years=year, categories=(category,)))
