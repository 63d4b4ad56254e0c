from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.models import Base, RateColumn
from kervan.common.money import Currency


class CurrentRate(Base, kw_only=True):
    """The latest price in TRY of one unit of `currency`. `buy` and `sell` are the bank's side."""

    __tablename__ = "current_rates"

    currency: Mapped[Currency] = mapped_column(primary_key=True)
    buy: Mapped[RateColumn]
    sell: Mapped[RateColumn]
    quoted_at: Mapped[datetime]
