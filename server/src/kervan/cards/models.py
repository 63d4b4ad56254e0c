from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.models import Entity, TextColumn
from kervan.common.money import ZERO


class CardKind(StrEnum):
    DEBIT = "debit"
    CREDIT = "credit"


class Card(Entity, kw_only=True):
    """The core service holds the card number and the PIN; `card_token` refers to them."""

    __tablename__ = "cards"

    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"), index=True)
    # A debit card's TRY account, or a credit card's own account of type `credit_card`.
    account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"), index=True)
    kind: Mapped[CardKind]
    holder_name: Mapped[TextColumn]
    card_token: Mapped[str] = mapped_column(unique=True)
    last_four_digits: Mapped[str]
    last_six_digits_hash: Mapped[str]
    expiry_month: Mapped[int]
    expiry_year: Mapped[int]
    is_frozen: Mapped[bool] = mapped_column(default=False)
    is_online_enabled: Mapped[bool] = mapped_column(default=True)
    is_abroad_enabled: Mapped[bool] = mapped_column(default=False)
    is_contactless_enabled: Mapped[bool] = mapped_column(default=True)
    reward_points: Mapped[Decimal] = mapped_column(default=ZERO)
    created_at: Mapped[datetime]
