from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, RateColumn, TextColumn
from kervan.common.money import Currency


class FxTradeStatus(StrEnum):
    QUOTED = "quoted"
    PENDING_APPROVAL = "pending_approval"
    COMPLETED = "completed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class FxTrade(Entity, kw_only=True):
    """A quote, which becomes the trade when it is used. Only an approval reprices it."""

    __tablename__ = "fx_trades"
    __table_args__ = (Index(None, "status", "expires_at"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    from_account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"))
    to_account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"))
    from_currency: Mapped[Currency]
    to_currency: Mapped[Currency]
    # The one of the two currencies that `buy` and `sell` price.
    base_currency: Mapped[Currency]
    buy: Mapped[RateColumn]
    sell: Mapped[RateColumn]
    from_amount: Mapped[Decimal]
    to_amount: Mapped[Decimal]
    # In `from_currency`, on top of `from_amount`.
    tax: Mapped[Decimal]
    tax_rate: Mapped[RateColumn]
    # Which of the two amounts the user asked for. A fresh quote keeps that one.
    is_to_amount_fixed: Mapped[bool] = mapped_column(default=False, server_default="0")
    status: Mapped[FxTradeStatus] = mapped_column(default=FxTradeStatus.QUOTED)
    # Set on an approver's quote: the pending trade that it prices.
    pending_trade_id: Mapped[str | None] = mapped_column(default=None)
    approver_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), default=None)
    reject_reason: Mapped[TextColumn | None] = mapped_column(default=None)
    quoted_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    reference: Mapped[str | None] = mapped_column(unique=True, default=None)
    completed_at: Mapped[datetime | None] = mapped_column(default=None)
