from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Base, Entity, ExactNumeric, RateColumn
from kervan.common.money import ZERO, Currency

UNIT_SCALE = 8


class ParticipationStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    WITHDRAWN = "withdrawn"


class MaturityInstruction(StrEnum):
    RENEW_ALL = "renew_all"
    PAY_OUT_PROFIT = "pay_out_profit"
    CLOSE = "close"


class ParticipationTermStatus(StrEnum):
    ACTIVE = "active"
    MATURED = "matured"
    WITHDRAWN = "withdrawn"


class UnitValue(Base, kw_only=True):
    """The value of one unit of a pool on `day`. There is a pool per currency and term."""

    __tablename__ = "pool_unit_values"

    currency: Mapped[Currency] = mapped_column(primary_key=True)
    term_months: Mapped[int] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True, index=True)
    value: Mapped[RateColumn]


class Participation(Entity, kw_only=True):
    """A deposit in a pool. Its row lock guards its terms."""

    __tablename__ = "participations"
    __table_args__ = (Index(None, "status", "created_at"),)

    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"), index=True)
    maker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    from_account_id: Mapped[str] = mapped_column(ForeignKey("accounts.id"))
    branch_id: Mapped[str | None] = mapped_column(ForeignKey("locations.id"))
    currency: Mapped[Currency]
    term_months: Mapped[int]
    opening_amount: Mapped[Decimal]
    status: Mapped[ParticipationStatus] = mapped_column(default=ParticipationStatus.DRAFT)
    # Set once the draft is opened.
    account_id: Mapped[str | None] = mapped_column(
        ForeignKey("accounts.id"), unique=True, default=None
    )
    maturity_instruction: Mapped[MaturityInstruction] = mapped_column(
        default=MaturityInstruction.RENEW_ALL, server_default=MaturityInstruction.RENEW_ALL.value
    )
    # The account that the maturity instruction pays to. None for RENEW_ALL.
    payout_account_id: Mapped[str | None] = mapped_column(
        ForeignKey("accounts.id"), index=True, default=None
    )
    # `to_account_id` and `payout_amount` are set on withdrawal, whether early or at maturity.
    to_account_id: Mapped[str | None] = mapped_column(ForeignKey("accounts.id"), default=None)
    payout_amount: Mapped[Decimal | None] = mapped_column(default=None)
    created_at: Mapped[datetime]


class ParticipationTerm(Entity, kw_only=True):
    """One term of a participation. The closing columns are set when it ends."""

    __tablename__ = "participation_terms"
    __table_args__ = (
        UniqueConstraint("participation_id", "start_date"),
        Index(None, "participation_id", "id"),
        Index(None, "participation_id", "status"),
        Index(None, "status", "maturity_date"),
    )

    participation_id: Mapped[str] = mapped_column(ForeignKey("participations.id"))
    status: Mapped[ParticipationTermStatus] = mapped_column(default=ParticipationTermStatus.ACTIVE)
    start_date: Mapped[date]
    maturity_date: Mapped[date]
    principal: Mapped[Decimal]
    sharing_ratio: Mapped[RateColumn]
    withholding_rate: Mapped[RateColumn]
    opening_unit_value: Mapped[RateColumn]
    units: Mapped[Decimal] = mapped_column(ExactNumeric(32, UNIT_SCALE))
    closing_date: Mapped[date | None] = mapped_column(default=None)
    closing_unit_value: Mapped[RateColumn | None] = mapped_column(default=None)
    # Negative for a loss.
    gross_profit: Mapped[Decimal] = mapped_column(default=ZERO)
    withholding: Mapped[Decimal] = mapped_column(default=ZERO)
