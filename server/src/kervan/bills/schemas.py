from datetime import date, datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from kervan.auth.schemas import OtpProof
from kervan.bills.models import BillPaymentStatus
from kervan.common.database.paging import PageRequest
from kervan.common.money import Amount, PositiveAmount
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.gateways.billers import BillerCategory, BillerKind, SubscriberNumberKind

# The raw input. `normalize_subscriber_number` validates a subscriber number for its biller.
TypedNumber = Annotated[str, Field(max_length=64)]


class BillerListRequest(Schema):
    search_text: Description = Field("", alias="q")
    category: BillerCategory | None = None


class SubscriberNumberFormatResponse(Schema):
    kind: SubscriberNumberKind
    min_length: int
    max_length: int


class BillerResponse(Schema):
    id: str
    name: str
    category: BillerCategory
    kind: BillerKind
    subscriber_number_format: SubscriberNumberFormatResponse | None
    min_amount: Amount | None
    max_amount: Amount | None
    suggested_amounts: list[Amount]


class SubscriberRequest(Schema):
    biller_id: Id
    subscriber_number: TypedNumber


class BillResponse(Schema):
    bill_number: str
    amount: Amount
    due_date: date
    # Both are set while the bill has a `pending_approval` or `in_progress` payment.
    payment_id: str | None = None
    payment_status: BillPaymentStatus | None = None
    will_be_paid_automatically: bool = False
    # The error code of the last failed attempt to pay this bill automatically.
    error_code: str | None = None


class SubscriberResponse(Schema):
    biller: BillerResponse
    subscriber_number: str
    masked_holder_name: str
    bills: list[BillResponse]
    # Set if the customer has saved this number.
    subscription_id: str | None


class SubscriptionNameRequest(Schema):
    name: Name


class NewSubscriptionRequest(SubscriberRequest, SubscriptionNameRequest):
    pass


class BillInstructionRequest(Schema):
    account_id: Id
    cap: PositiveAmount


class BillInstructionSubmitRequest(BillInstructionRequest, OtpProof):
    pass


class BillInstructionResponse(Schema):
    # None if the caller cannot see the account.
    account_id: str | None
    cap: Amount


class BillSubscriptionResponse(Schema):
    id: str
    name: str
    biller_id: str
    biller_name: str
    category: BillerCategory
    kind: BillerKind
    subscriber_number: str
    masked_holder_name: str
    bills: list[BillResponse]
    automatic_payment: BillInstructionResponse | None
    can_manage: bool


class BillPaymentDraftRequest(Schema):
    """A bill requires `billNumber`. A top-up or a donation requires `amount`."""

    biller_id: Id
    subscriber_number: TypedNumber | None = None
    bill_number: TypedNumber | None = None
    amount: PositiveAmount | None = None
    is_zakat: bool = False
    account_id: Id | None = None
    card_id: Id | None = None

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if (self.account_id is None) == (self.card_id is None):
            raise ValueError("exactly one of accountId and cardId is required")
        return self


class BillPaymentSubmitRequest(OtpProof):
    draft_id: Id


class BillPaymentListRequest(PageRequest):
    subscription_id: Id | None = None


class BillPaymentResponse(Schema):
    id: str
    status: BillPaymentStatus
    reference: str
    biller_id: str
    biller_name: str
    category: BillerCategory
    kind: BillerKind
    subscriber_number: str | None
    masked_holder_name: str | None
    bill_number: str | None
    due_date: date | None
    amount: Amount
    account_id: str
    card_id: str | None
    is_zakat: bool
    is_automatic: bool
    reject_reason: str | None
    created_at: datetime
    debited_at: datetime | None
    will_need_approval: bool
    can_cancel: bool = False
