from datetime import date
from decimal import Decimal

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Base, Entity, ExactNumeric
from kervan.common.money import Currency


class DailyTotal(Base, kw_only=True):
    """The sums of one day's postings, up to `AggregationCursor.last_posting_id`."""

    __tablename__ = "daily_totals"

    day: Mapped[date] = mapped_column(primary_key=True)
    is_customer_total: Mapped[bool] = mapped_column(primary_key=True)
    # A BankAccount or an AccountType. AccountType.SETTLEMENT has `is_customer_total` False.
    ledger_account: Mapped[str] = mapped_column(primary_key=True)
    currency: Mapped[Currency] = mapped_column(primary_key=True)
    debit_total: Mapped[Decimal] = mapped_column(ExactNumeric(28, 2))
    credit_total: Mapped[Decimal] = mapped_column(ExactNumeric(28, 2))


class AggregationCursor(Entity, kw_only=True):
    """The table has one row, which the aggregation job locks."""

    __tablename__ = "aggregation_cursors"

    last_posting_id: Mapped[int] = mapped_column(BigInteger)
