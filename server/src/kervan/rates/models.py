from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.models import Base, RateColumn
from kervan.common.money import Currency


class RateRange(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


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
    buy: Mapped[RateColumn]
    sell: Mapped[RateColumn]
    quoted_at: Mapped[datetime]
