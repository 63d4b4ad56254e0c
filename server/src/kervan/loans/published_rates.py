"""The monthly profit rates that the bank publishes, each from an effective date."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index, bindparam, select
from sqlalchemy.orm import Mapped

from kervan.common.calendar import get_local_date
from kervan.common.database.models import Entity, RateColumn
from kervan.common.database.transaction import Transaction
from kervan.loans.models import FinancingProduct


class RateCategory(StrEnum):
    GENERAL_GOODS = "general_goods"
    VEHICLE = "vehicle"
    HOUSING = "housing"
    COMMERCIAL = "commercial"


class PublishedRate(Entity, kw_only=True):
    """An immutable rate. Of two rows with the same `effective_date`, the later one applies."""

    __tablename__ = "published_rates"
    __table_args__ = (Index(None, "category", "effective_date"),)

    category: Mapped[RateCategory]
    monthly_profit_rate: Mapped[RateColumn]
    effective_date: Mapped[date]
    created_at: Mapped[datetime]


SELECT_EFFECTIVE_RATE = (
    select(PublishedRate)
    .where(
        PublishedRate.category == bindparam("category"),
        PublishedRate.effective_date <= bindparam("day"),
    )
    .order_by(PublishedRate.effective_date.desc(), PublishedRate.id.desc())
    .limit(1)
)


def get_published_profit_rate(
    transaction: Transaction, product: FinancingProduct, is_commercial: bool
) -> Decimal:
    category = RateCategory.COMMERCIAL if is_commercial else RateCategory(product)
    return get_effective_rate(transaction, category, get_local_date(transaction.now))


def get_effective_rate(transaction: Transaction, category: RateCategory, day: date) -> Decimal:
    """Returns the latest rate published for `day`, or the rate in the settings if there is none."""
    rate = transaction.fetch_one(SELECT_EFFECTIVE_RATE, category=category, day=day)
    if rate is not None:
        return rate.monthly_profit_rate
    settings = transaction.settings
    return {
        RateCategory.GENERAL_GOODS: settings.general_goods_profit_rate,
        RateCategory.VEHICLE: settings.vehicle_profit_rate,
        RateCategory.HOUSING: settings.housing_profit_rate,
        RateCategory.COMMERCIAL: settings.commercial_profit_rate,
    }[category]
