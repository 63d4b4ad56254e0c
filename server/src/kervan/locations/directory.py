"""Builds the locations, cities and calendar as one response, which the app caches offline."""

from datetime import date, timedelta

from pydantic import Field
from sqlalchemy import select

from kervan.common.business_days import load_business_calendar
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Schema
from kervan.locations.cities import CITIES
from kervan.locations.models import Location, LocationKind

SELECT_LOCATIONS = select(Location).where(Location.is_active).order_by(Location.code)
CALENDAR_DAY_COUNT = 730


class CityResponse(Schema):
    name: str
    latitude: float = Field(alias="lat")
    longitude: float = Field(alias="lng")


class LocationResponse(Schema):
    id: str
    kind: LocationKind
    name: str
    city: str
    address: str
    latitude: float = Field(alias="lat")
    longitude: float = Field(alias="lng")
    hours: str = Field(description="`24/7`, or Istanbul time on business days: `09:00-17:00`")
    accepts_deposit: bool


class OpeningCalendar(Schema):
    holidays: list[date]
    half_days: list[date]
    half_day_closing_time: str


class LocationDirectory(Schema):
    items: list[LocationResponse]
    cities: list[CityResponse]
    calendar: OpeningCalendar


def get_directory(transaction: Transaction) -> LocationDirectory:
    locations = transaction.fetch_all(SELECT_LOCATIONS)
    return LocationDirectory(
        items=[LocationResponse.model_validate(location) for location in locations],
        cities=[CityResponse.model_validate(city) for city in CITIES],
        calendar=_build_calendar(transaction),
    )


def _build_calendar(transaction: Transaction) -> OpeningCalendar:
    """Build the calendar of this year and the next, so that the ETag does not change daily."""
    first_day = get_local_date(transaction.now).replace(month=1, day=1)
    days = [first_day + timedelta(days=offset) for offset in range(CALENDAR_DAY_COUNT)]
    calendar = load_business_calendar(transaction)
    return OpeningCalendar(
        holidays=list(filter(calendar.is_public_holiday, days)),
        half_days=list(filter(calendar.is_half_day, days)),
        half_day_closing_time=f"{transaction.settings.branch_half_day_closing_time:%H:%M}",
    )
