from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StrictBool, StringConstraints

from kervan.auth.schemas import OtpProof
from kervan.cards.categories import SpendingCategory
from kervan.cards.lifecycle_schemas import CardOrderResponse
from kervan.cards.models import (
    CardChannel,
    CardKind,
    CardStatus,
    CardTransactionKind,
    DebtPaymentStatus,
    DeclineReason,
    DisputeStatus,
)
from kervan.cards.statement_schemas import CardBillingResponse
from kervan.common.database.paging import PageRequest
from kervan.common.money import Amount, PositiveAmount
from kervan.common.schemas import Id, Schema


class VirtualCardResponse(Schema):
    primary_card_id: str
    name: str
    monthly_limit: Amount
    monthly_spending: Amount


class CardResponse(Schema):
    id: str
    kind: CardKind
    status: CardStatus
    restriction: DeclineReason | None = Field(description="Why the card cannot pay now.")
    account_id: str | None = Field(description="The account that a debit card spends from.")
    holder_name: str
    masked_pan: str
    last_four_digits: str
    expiry_month: int
    expiry_year: int
    limit: Amount | None
    available: Amount
    debt: Amount | None
    due_debt: Amount | None = Field(description="`debt` less the installments not yet due.")
    is_online_enabled: bool = Field(alias="onlineOn")
    is_abroad_enabled: bool = Field(alias="abroadOn")
    is_contactless_enabled: bool = Field(alias="contactlessOn")
    is_frozen: bool = Field(alias="frozen")
    reward_points: Amount
    billing: CardBillingResponse | None = Field(description="Set for a primary credit card.")
    virtual: VirtualCardResponse | None
    order: CardOrderResponse | None = Field(description="The physical card that is on its way.")
    can_pay: bool
    can_manage: bool


class CardControlsRequest(Schema):
    """A field that is left out keeps its value."""

    is_online_enabled: StrictBool | None = Field(None, alias="onlineOn")
    is_abroad_enabled: StrictBool | None = Field(None, alias="abroadOn")
    is_contactless_enabled: StrictBool | None = Field(None, alias="contactlessOn")
    is_frozen: StrictBool | None = Field(None, alias="frozen")


class CardPinRequest(OtpProof):
    pin: Annotated[str, StringConstraints(pattern="^[0-9]{4}$")] = Field(repr=False)


class CardTransactionFilter(PageRequest):
    month: date | None = Field(None, description="Any day of the month.")
    category: SpendingCategory | None = Field(
        None, description="Selects the purchases that the category's spending counts."
    )


class CardTransactionResponse(Schema):
    id: str
    kind: CardTransactionKind
    amount: Amount
    merchant_name: str
    category: SpendingCategory | None
    channel: CardChannel | None
    installment_count: int
    reward_points: Amount
    refunded_amount: Amount
    original_amount: Amount | None = Field(description="The amount in `originalCurrency`.")
    original_currency: str | None
    authorized_amount: Amount | None = Field(description="The amount of the pre-authorisation.")
    hold_expires_at: datetime | None
    uncollected_amount: Amount = Field(description="Debited once the account has funds.")
    decline_reason: DeclineReason | None
    dispute_status: DisputeStatus | None
    dispute_case_id: str | None
    can_dispute: bool = False
    created_at: datetime


class CategorySpendingResponse(Schema):
    category: SpendingCategory
    amount: Amount
    transaction_count: int


class MonthlySpendingResponse(Schema):
    month: date = Field(description="The first day of the month.")
    total: Amount
    categories: list[CategorySpendingResponse]


class CardInstallmentResponse(Schema):
    id: str
    card_id: str
    due_date: date
    amount: Amount
    index: int
    installment_count: int = Field(alias="of")
    merchant_name: str
    category: SpendingCategory


class DebtPaymentDraftRequest(Schema):
    card_id: Id
    from_account_id: Id
    amount: PositiveAmount


class DebtPaymentSubmitRequest(Schema):
    draft_id: Id


class DebtPaymentResponse(Schema):
    id: str
    reference: str
    card_id: str
    from_account_id: str
    amount: Amount
    status: DebtPaymentStatus
    completed_at: datetime | None
