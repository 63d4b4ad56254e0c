import datetime as dt
from enum import StrEnum

from pydantic import Field, StrictInt

from kervan.cards.categories import SpendingCategory
from kervan.cards.models import CardTransactionKind
from kervan.cards.periods import MAX_CUT_OFF_DAY
from kervan.cards.statement_models import AutomaticPaymentMode
from kervan.common.money import Amount, PositiveAmount
from kervan.common.schemas import Id, Schema


class CardStatementStatus(StrEnum):
    UNPAID = "unpaid"
    MINIMUM_PAID = "minimum_paid"
    PAID = "paid"
    OVERDUE = "overdue"
    # The unpaid debt is included in the next statement.
    CARRIED_OVER = "carried_over"


class CardStatementResponse(Schema):
    id: str
    card_id: str
    status: CardStatementStatus
    period_start_date: dt.date
    cut_off_date: dt.date
    due_date: dt.date
    opening_debt: Amount = Field(description="Negative for a positive balance.")
    charge_total: Amount = Field(alias="charges")
    credit_total: Amount = Field(alias="credits")
    closing_debt: Amount = Field(description="`openingDebt` + `charges` - `credits`.")
    total_due: Amount
    minimum_payment: Amount
    paid_amount: Amount = Field(description="Payments, refunds and points since the cut-off.")
    remaining_due: Amount
    remaining_minimum: Amount
    overdue_amount: Amount


class CardStatementLineResponse(Schema):
    transaction_id: str
    kind: CardTransactionKind
    date: dt.date
    purchase_date: dt.date | None = Field(description="For a refund, the date of its purchase.")
    amount: Amount = Field(description="Negative for a credit.")
    merchant_name: str
    category: SpendingCategory | None
    installment_index: int | None
    installment_count: int
    original_amount: Amount | None
    original_currency: str | None


class CardStatementDetailResponse(CardStatementResponse):
    holder_name: str
    address: str | None
    last_four_digits: str
    credit_limit: Amount = Field(alias="limit")
    next_cut_off_date: dt.date
    next_due_date: dt.date
    lines: list[CardStatementLineResponse]


class PaymentInstructionResponse(Schema):
    mode: AutomaticPaymentMode
    account_id: str


class PaymentInstructionRequest(Schema):
    mode: AutomaticPaymentMode
    account_id: Id


class CardBillingResponse(Schema):
    iban: str = Field(description="Receives card payments from other banks.")
    cut_off_day: int
    next_cut_off_date: dt.date
    credit_balance: Amount = Field(description="The card's positive balance, less its holds.")
    latest_statement: CardStatementResponse | None
    automatic_payment: PaymentInstructionResponse | None


class CutOffDayRequest(Schema):
    cut_off_day: StrictInt = Field(ge=1, le=MAX_CUT_OFF_DAY)


class PointRedemptionRequest(Schema):
    amount: PositiveAmount = Field(description="One point is one TRY.")


class BalanceTransferRequest(Schema):
    to_account_id: Id
    amount: PositiveAmount
