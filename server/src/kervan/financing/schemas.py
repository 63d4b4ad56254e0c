from datetime import date, datetime

from pydantic import Field

from kervan.auth.schemas import OtpProof
from kervan.common.identifiers import Iban
from kervan.common.money import Amount, PositiveAmount, Rate
from kervan.common.schemas import Id, Name, Schema
from kervan.financing.models import FinancingStatus
from kervan.loans.models import FinancingProduct
from kervan.loans.schemas import MonthCount, ScheduleRowResponse


class FinancingApplicationRequest(Schema):
    product: FinancingProduct
    price: PositiveAmount
    seller_iban: Iban
    seller_name: Name
    amount: PositiveAmount
    term_months: MonthCount
    monthly_income: PositiveAmount = Field(alias="income")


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
    status: FinancingStatus
    reject_reason: str | None
    loan_id: str | None
    created_at: datetime
    review_started_at: datetime | None
    decided_at: datetime | None
    offer_expires_at: datetime | None
    accepted_at: datetime | None
    closed_at: datetime | None


class FinancingApplicationDetailResponse(FinancingApplicationResponse):
    schedule: list[ScheduleRowResponse] = Field(default_factory=list)
    # Set while the payment to the seller waits for EFT hours.
    seller_payment_date: date | None = None
