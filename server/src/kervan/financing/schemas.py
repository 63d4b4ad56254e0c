from datetime import date, datetime
from decimal import Decimal

from pydantic import Field

from kervan.auth.schemas import OtpProof
from kervan.common.identifiers import Iban
from kervan.common.money import Amount, PositiveAmount, Rate
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.financing.models import DocumentKind, FinancingStatus
from kervan.loans.models import EnergyClass, FinancingProduct
from kervan.loans.schemas import LegalDocument, MonthCount, ScheduleRowResponse


class FinancingApplicationRequest(Schema):
    product: FinancingProduct
    price: PositiveAmount
    seller_iban: Iban
    seller_name: Name
    amount: PositiveAmount
    term_months: MonthCount
    monthly_income: PositiveAmount = Field(alias="income")
    # Names the goods in the contract.
    goods_description: Description | None = None
    # Both apply only to a consumer's housing financing. `owns_home` is also True if the applicant's
    # spouse or a child under 18 owns a home.
    energy_class: EnergyClass | None = None
    owns_home: bool | None = None


class CollectionChoice(Schema):
    collect_automatically: bool = True
    # Defaults to the oldest TRY account that the user can pay from.
    collection_account_id: Id | None = None


class OfferAcceptanceRequest(OtpProof, CollectionChoice):
    pass


class FinancingApplicationResponse(Schema):
    id: str
    reference: str
    product: FinancingProduct
    is_commercial: bool
    price: Amount
    seller_iban: str
    seller_name: str
    principal: Amount = Field(alias="amount")
    term_months: int
    monthly_income: Amount = Field(alias="income")
    monthly_profit_rate: Rate
    installment_amount: Amount
    total_amount: Amount
    annual_cost_rate: Rate = Decimal(0)
    goods_description: str | None
    energy_class: EnergyClass | None
    owns_home: bool | None
    # Both are None unless the offer differs from the application.
    requested_principal: Amount | None = Field(alias="requestedAmount")
    requested_term_months: int | None
    requested_document_kind: DocumentKind | None
    requested_document_note: str | None
    status: FinancingStatus
    reject_reason: str | None
    loan_id: str | None
    created_at: datetime
    review_started_at: datetime | None
    decided_at: datetime | None
    offer_expires_at: datetime | None
    accepted_at: datetime | None
    closed_at: datetime | None


class FinancingDocumentResponse(Schema):
    id: str
    kind: DocumentKind
    file_name: str
    is_pdf: bool
    created_at: datetime


class ContractResponse(LegalDocument):
    content_hash: str
    accepted_at: datetime | None


class FinancingApplicationDetailResponse(FinancingApplicationResponse):
    schedule: list[ScheduleRowResponse] = Field(default_factory=list)
    # Set while the payment to the seller is queued outside EFT hours.
    seller_payment_date: date | None = None
    # True until the core service has accepted the payment to the seller.
    is_seller_payment_pending: bool = False
    documents: list[FinancingDocumentResponse] = Field(default_factory=list)
