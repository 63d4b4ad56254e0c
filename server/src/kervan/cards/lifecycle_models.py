"""Requests for a card or a limit."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.cards.models import CardKind
from kervan.common.database.models import Entity, TextColumn


class CardOrderReason(StrEnum):
    NEW = "new"
    LOST = "lost"
    STOLEN = "stolen"
    RENEWAL = "renewal"


class CardOrderStatus(StrEnum):
    REQUESTED = "requested"
    SHIPPED = "shipped"
    ACTIVATED = "activated"
    CANCELLED = "cancelled"


class CardApplicationStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class CardOrder(Entity, kw_only=True):
    """One physical card, from its request until its holder activates it."""

    __tablename__ = "card_orders"
    __table_args__ = (Index(None, "customer_id", "status"),)

    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"), index=True)
    account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"), index=True)
    # None until the core service has issued a new card.
    card_id: Mapped[str | None] = mapped_column(ForeignKey("cards.id"), index=True, default=None)
    kind: Mapped[CardKind]
    holder_name: Mapped[TextColumn]
    reason: Mapped[CardOrderReason]
    status: Mapped[CardOrderStatus] = mapped_column(index=True, default=CardOrderStatus.REQUESTED)
    # `address` is set when the order is sent to the core service. `card_token` and the card fields
    # after it are set when the card ships.
    address: Mapped[TextColumn | None] = mapped_column(default=None)
    card_token: Mapped[str | None] = mapped_column(unique=True, default=None)
    last_four_digits: Mapped[str] = mapped_column(default="")
    last_six_digits_hash: Mapped[str] = mapped_column(default="")
    expiry_month: Mapped[int] = mapped_column(default=0)
    expiry_year: Mapped[int] = mapped_column(default=0)
    # The card's token before this order was activated. Messages can still arrive for it.
    replaced_card_token: Mapped[str | None] = mapped_column(index=True, default=None)
    created_at: Mapped[datetime]


class CardApplication(Entity, kw_only=True):
    """A request for a credit card or, with `card_id`, for a higher limit."""

    __tablename__ = "card_applications"
    __table_args__ = (Index(None, "status", "id"), Index(None, "customer_id", "status"))

    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"), index=True)
    card_id: Mapped[str | None] = mapped_column(ForeignKey("cards.id"), index=True)
    holder_name: Mapped[TextColumn]
    requested_limit: Mapped[Decimal]
    monthly_income: Mapped[Decimal]
    status: Mapped[CardApplicationStatus] = mapped_column(default=CardApplicationStatus.PENDING)
    verified_income: Mapped[Decimal | None] = mapped_column(default=None)
    approved_limit: Mapped[Decimal | None] = mapped_column(default=None)
    rejection_reason: Mapped[TextColumn | None] = mapped_column(default=None)
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None] = mapped_column(default=None)
