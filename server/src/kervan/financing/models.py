from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject, TextColumn
from kervan.loans.models import EnergyClass, FinancingTerms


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


class DocumentKind(StrEnum):
    INVOICE = "invoice"
    INCOME_PROOF = "income_proof"
    OTHER = "other"


UNDECIDED_STATUSES = (FinancingStatus.SUBMITTED, FinancingStatus.REVIEWING)
OPEN_STATUSES = (*UNDECIDED_STATUSES, FinancingStatus.APPROVED)


class FinancingApplication(FinancingTerms, kw_only=True):
    """An application for financing. Staff can change its amount and term until they approve it."""

    __tablename__ = "financing_applications"
    __table_args__ = (Index(None, "status", "id"), Index(None, "customer_id", "status"))

    applicant_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    reference: Mapped[str] = mapped_column(unique=True)
    price: Mapped[Decimal]
    goods_description: Mapped[TextColumn | None] = mapped_column(default=None)
    # Both are None unless the applicant declared them for a home.
    energy_class: Mapped[EnergyClass | None] = mapped_column(default=None)
    owns_home: Mapped[bool | None] = mapped_column(default=None)
    # The amount and term in the application. Both are None unless the offer differs from them.
    requested_principal: Mapped[Decimal | None] = mapped_column(default=None)
    requested_term_months: Mapped[int | None] = mapped_column(default=None)
    # The document that staff have requested and the customer has not attached yet.
    requested_document_kind: Mapped[DocumentKind | None] = mapped_column(default=None)
    requested_document_note: Mapped[TextColumn | None] = mapped_column(default=None)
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
    # When the application was cancelled or expired, or the payment to the seller failed.
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
    loan_id: Mapped[str | None] = mapped_column(ForeignKey("loans.id"), default=None)
    # The payment to the seller.
    transfer_id: Mapped[str | None] = mapped_column(ForeignKey("transfers.id"), default=None)


class FinancingDocument(Entity, kw_only=True):
    """A JPEG or PDF that the customer attached to an application."""

    __tablename__ = "financing_documents"
    __table_args__ = (UniqueConstraint("application_id", "kind", "content_hash"),)

    application_id: Mapped[str] = mapped_column(ForeignKey("financing_applications.id"))
    kind: Mapped[DocumentKind]
    file_id: Mapped[str] = mapped_column(ForeignKey("stored_files.id"))
    file_name: Mapped[TextColumn]
    is_pdf: Mapped[bool]
    content_hash: Mapped[str]
    created_at: Mapped[datetime]


class FinancingContract(Entity, kw_only=True):
    """An offer's contract. `id` is the application's id. It never changes."""

    __tablename__ = "financing_contracts"

    # A LegalDocument for each language.
    documents: Mapped[JsonObject]
    # The SHA-256 of `documents`. It is part of the subject of the acceptance challenge.
    content_hash: Mapped[str]
    created_at: Mapped[datetime]
