"""A credit card's statements and their automatic payment."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, TextColumn
from kervan.common.money import ZERO


class AutomaticPaymentMode(StrEnum):
    MINIMUM = "minimum"
    FULL = "full"


class CardStatement(Entity, kw_only=True):
    """A closed period. Its lines are the transactions and installments that are dated in it."""

    __tablename__ = "card_statements"
    __table_args__ = (
        UniqueConstraint("card_id", "cut_off_date"),
        Index(None, "card_id", "id"),
        Index(None, "card_id", "is_latest"),
        Index(None, "is_latest", "due_date"),
    )

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"))
    period_start_date: Mapped[date]
    cut_off_date: Mapped[date]
    due_date: Mapped[date]
    next_cut_off_date: Mapped[date]
    next_due_date: Mapped[date]
    holder_name: Mapped[TextColumn]
    address: Mapped[TextColumn | None]
    last_four_digits: Mapped[str]
    credit_limit: Mapped[Decimal]
    # `opening_debt` and `closing_debt` are negative when the card has a positive balance.
    opening_debt: Mapped[Decimal]
    charge_total: Mapped[Decimal]
    credit_total: Mapped[Decimal]
    closing_debt: Mapped[Decimal]
    minimum_payment: Mapped[Decimal]
    # The unpaid part of the previous statement's `minimum_payment`. It is overdue from
    # `carried_arrears_date` on.
    carried_arrears: Mapped[Decimal] = mapped_column(default=ZERO)
    carried_arrears_date: Mapped[date | None] = mapped_column(default=None)
    # The number of consecutive missed minimum payments before this statement.
    carried_missed_count: Mapped[int] = mapped_column(default=0)
    # Payments, refunds and points since the cut-off.
    paid_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    minimum_paid_date: Mapped[date | None] = mapped_column(default=None)
    # Only the latest statement can be paid, since it includes the unpaid debt of earlier ones.
    is_latest: Mapped[bool] = mapped_column(default=True)
    next_reminder_date: Mapped[date | None] = mapped_column(index=True, default=None)
    has_automatic_payment_failed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class CardPaymentInstruction(Entity, kw_only=True):
    """An instruction to pay a credit card's statements automatically. `id` is the card's id."""

    __tablename__ = "card_payment_instructions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"), index=True)
    mode: Mapped[AutomaticPaymentMode]
