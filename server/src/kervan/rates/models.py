from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Base, Entity, RateColumn
from kervan.common.money import Currency


class RateRange(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class RateAlertDirection(StrEnum):
    ABOVE = "above"
    BELOW = "below"


class CurrentRate(Base, kw_only=True):
    """The bank's latest buy and sell prices in TRY for one unit of `currency`."""

    __tablename__ = "current_rates"

    currency: Mapped[Currency] = mapped_column(primary_key=True)
    buy: Mapped[RateColumn]
    sell: Mapped[RateColumn]
    quoted_at: Mapped[datetime]


class RateSample(Base, kw_only=True):
    """The last price seen in one period. Each chart range has its own series and period length."""

    __tablename__ = "rate_samples"

    chart_range: Mapped[RateRange] = mapped_column(primary_key=True)
    currency: Mapped[Currency] = mapped_column(primary_key=True)
    period_start: Mapped[datetime] = mapped_column(primary_key=True)
    # The lowest and highest mid price in the period.
    low: Mapped[RateColumn] = mapped_column(server_default="0")
    high: Mapped[RateColumn] = mapped_column(server_default="0")
    buy: Mapped[RateColumn]
    sell: Mapped[RateColumn]
    quoted_at: Mapped[datetime]


class RateAlert(Entity, kw_only=True):
    """A user's target `price` for `currency`. It is deleted when the mid price reaches it."""

    __tablename__ = "rate_alerts"
    __table_args__ = (Index(None, "currency", "direction", "price"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    currency: Mapped[Currency]
    direction: Mapped[RateAlertDirection]
    price: Mapped[RateColumn]
    created_at: Mapped[datetime]
