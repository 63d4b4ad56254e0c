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
    """The latest price in TRY of one unit of `currency`. `buy` and `sell` are the bank's side."""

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
    # The extremes of the mid price in the period.
    low: Mapped[RateColumn] = mapped_column(server_default="0")
    high: Mapped[RateColumn] = mapped_column(server_default="0")
    buy: Mapped[RateColumn]
    sell: Mapped[RateColumn]
    quoted_at: Mapped[datetime]


class RateAlert(Entity, kw_only=True):
    """Waits for the mid price of `currency` to reach `price`, and is deleted when it does."""

    __tablename__ = "rate_alerts"
    __table_args__ = (Index(None, "currency", "direction", "price"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    currency: Mapped[Currency]
    direction: Mapped[RateAlertDirection]
    price: Mapped[RateColumn]
    created_at: Mapped[datetime]
