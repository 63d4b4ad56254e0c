from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, RateColumn, TextColumn
from kervan.common.money import ZERO, Currency


class SavingFrequency(StrEnum):
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class SavingOrderStatus(StrEnum):
    ACTIVE = "active"
    # The goal was reached.
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class SavingRunStatus(StrEnum):
    SUBMITTED = "submitted"
    SKIPPED = "skipped"
    FAILED = "failed"


class SavingOrder(Entity, kw_only=True):
    """A recurring purchase. Each run trades at the rate that is current when it executes."""

    __tablename__ = "saving_orders"
    __table_args__ = (
        Index(None, "customer_id", "id"),
        Index(None, "customer_id", "status"),
        Index(None, "status", "next_date"),
    )

    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"))
    maker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    from_account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"))
    to_account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"))
    # The currency or metal that is bought. `quantity` and `goal_quantity` are in its unit.
    currency: Mapped[Currency]
    # Exactly one of `amount` and `quantity` is set. `amount` is in TRY and includes the tax.
    amount: Mapped[Decimal | None]
    quantity: Mapped[Decimal | None]
    max_price: Mapped[RateColumn | None]
    name: Mapped[TextColumn]
    goal_quantity: Mapped[Decimal | None]
    frequency: Mapped[SavingFrequency]
    start_date: Mapped[date]
    status: Mapped[SavingOrderStatus] = mapped_column(default=SavingOrderStatus.ACTIVE)
    # The number of past runs, including skipped and failed ones.
    run_count: Mapped[int] = mapped_column(default=0)
    # The totals of the runs' completed, uncorrected trades. `total_cost` is in TRY, tax included.
    saved_quantity: Mapped[Decimal] = mapped_column(default=ZERO, server_default="0")
    total_cost: Mapped[Decimal] = mapped_column(default=ZERO, server_default="0")
    # None once the order has ended.
    next_date: Mapped[date | None]
    created_at: Mapped[datetime]


class SavingRun(Entity, kw_only=True):
    __tablename__ = "saving_runs"
    __table_args__ = (UniqueConstraint("order_id", "due_date"),)

    order_id: Mapped[str] = mapped_column(ForeignKey("saving_orders.id"))
    due_date: Mapped[date]
    status: Mapped[SavingRunStatus]
    trade_id: Mapped[str | None] = mapped_column(ForeignKey("fx_trades.id"))
    error_code: Mapped[str | None]
    created_at: Mapped[datetime]
