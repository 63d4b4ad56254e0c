from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import TextColumn
from kervan.loans.models import FinancingTerms


class FinancingStatus(StrEnum):
    SUBMITTED = "submitted"
    REVIEWING = "reviewing"
    # An offer, which the customer can accept until `offer_expires_at`.
    APPROVED = "approved"
    REJECTED = "rejected"
    ACCEPTED = "accepted"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    PAYMENT_FAILED = "payment_failed"


UNDECIDED_STATUSES = (FinancingStatus.SUBMITTED, FinancingStatus.REVIEWING)
OPEN_STATUSES = (*UNDECIDED_STATUSES, FinancingStatus.APPROVED)


class FinancingApplication(FinancingTerms, kw_only=True):
    """The seller and the terms never change after submission; a one-time code relies on that."""

    __tablename__ = "financing_applications"
    __table_args__ = (Index(None, "status", "id"), Index(None, "customer_id", "status"))

    applicant_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    reference: Mapped[str] = mapped_column(unique=True)
    price: Mapped[Decimal]
    seller_iban: Mapped[str]
    monthly_income: Mapped[Decimal]
    installment_amount: Mapped[Decimal]
    total_amount: Mapped[Decimal]
    status: Mapped[FinancingStatus] = mapped_column(default=FinancingStatus.SUBMITTED)
    reject_reason: Mapped[TextColumn | None] = mapped_column(default=None)
    review_started_at: Mapped[datetime | None] = mapped_column(default=None)
    decided_at: Mapped[datetime | None] = mapped_column(default=None)
    offer_expires_at: Mapped[datetime | None] = mapped_column(default=None)
    accepted_at: Mapped[datetime | None] = mapped_column(default=None)
    # When it was cancelled, expired, or its payment failed.
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
    loan_id: Mapped[str | None] = mapped_column(ForeignKey("loans.id"), default=None)
    # The payment to the seller.
    transfer_id: Mapped[str | None] = mapped_column(ForeignKey("transfers.id"), default=None)
