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
    """A quote, and the trade once it is submitted. Its price changes only on approval."""

    __tablename__ = "fx_trades"
    __table_args__ = (Index(None, "status", "expires_at"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    from_account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"))
    to_account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"))
    from_currency: Mapped[Currency]
    to_currency: Mapped[Currency]
    # Either `from_currency` or `to_currency`. `buy` and `sell` are prices for one unit of it.
    base_currency: Mapped[Currency]
    buy: Mapped[RateColumn]
    sell: Mapped[RateColumn]
    from_amount: Mapped[Decimal]
    to_amount: Mapped[Decimal]
    # Charged in `from_currency`, in addition to `from_amount`.
    tax: Mapped[Decimal]
    tax_rate: Mapped[RateColumn]
    # True if the user entered `to_amount`, not `from_amount`. A requote keeps the entered amount.
    is_to_amount_fixed: Mapped[bool] = mapped_column(default=False, server_default="0")
    status: Mapped[FxTradeStatus] = mapped_column(default=FxTradeStatus.QUOTED)
    # Set only on an approver's quote: the id of the pending trade that it reprices.
    pending_trade_id: Mapped[str | None] = mapped_column(default=None)
    approver_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), default=None)
    reject_reason: Mapped[TextColumn | None] = mapped_column(default=None)
    quoted_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    reference: Mapped[str | None] = mapped_column(unique=True, default=None)
    completed_at: Mapped[datetime | None] = mapped_column(default=None)
