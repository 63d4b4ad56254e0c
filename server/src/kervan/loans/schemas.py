from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from kervan.common.money import Amount, Rate
from kervan.common.schemas import Id, Schema
from kervan.loans.models import FinancingProduct, LoanStatus, RepaymentKind, RepaymentStatus

MAX_TERM_MONTHS = 120
MonthCount = Annotated[int, Field(ge=1, le=MAX_TERM_MONTHS)]


class ScheduleRowResponse(Schema):
    number: int
    amount: Amount
    principal: Amount
    profit: Amount
    kkdf: Amount
    bsmv: Amount
    remaining: Amount


class LoanInstallmentResponse(ScheduleRowResponse):
    due_date: date
    status: Literal["paid", "overdue", "upcoming", "cancelled"] = "upcoming"
    # The price of the installment if it is paid today. None unless it is unpaid.
    amount_today: Amount | None = None


class LoanResponse(Schema):
    id: str
    reference: str
    company_id: str | None
    product: FinancingProduct
    is_commercial: bool
    seller_name: str
    status: LoanStatus
    principal: Amount
    remaining: Amount
    term_months: int
    paid_installment_count: int
    monthly_profit_rate: Rate
    # `next_due_date` and `next_amount` are None once the loan is closed.
    next_due_date: date | None = Field(alias="nextDue")
    next_amount: Amount | None
    is_overdue: bool
    overdue_amount: Amount
    overdue_installment_count: int
    has_pending_repayment: bool
    # `undecided` until the customer has turned collection on or off.
    collection_status: Literal["on", "off", "undecided"]
    is_withdrawn: bool
    created_at: datetime
    closed_at: datetime | None


class LoanDetailResponse(LoanResponse):
    total_amount: Amount
    # The unpaid installments, with their profit and tax.
    unpaid_amount: Amount
    # The application whose contract was accepted. None for a loan that predates contracts.
    financing_id: str | None
    # The amount that pays off the loan today.
    payoff_amount: Amount
    # None if collection is off or the user cannot see the account.
    collection_account_id: str | None
    # The last day of a consumer's right of withdrawal. None once it has passed.
    withdrawal_deadline: date | None
    schedule: list[LoanInstallmentResponse]


class CollectionRequest(Schema):
    # None turns collection off.
    account_id: Id | None


class RepaymentDraftRequest(Schema):
    loan_id: Id
    account_id: Id
    installment_count: MonthCount = 1


class RepaymentOrWithdrawalRequest(RepaymentDraftRequest):
    # If true, all remaining installments are paid and `installment_count` is ignored.
    is_withdrawal: bool | None = None


class RepaymentSubmitRequest(Schema):
    draft_id: Id


class RepaymentResponse(Schema):
    id: str
    reference: str
    loan_id: str
    account_id: str
    maker_id: str
    first_installment_number: int
    installment_count: int
    amount: Amount
    principal: Amount
    profit: Amount
    tax: Amount
    kind: RepaymentKind
    rebate: Amount
    due_amount: Amount
    elapsed_day_count: int
    period_day_count: int
    status: RepaymentStatus
    reject_reason: str | None
    created_at: datetime
    paid_at: datetime | None
    # False unless the status is `draft`.
    will_need_approval: bool = False


class DocumentFact(Schema):
    label: str
    value: str


class DocumentSection(Schema):
    heading: str
    text: str


class DocumentTable(Schema):
    heading: str
    columns: list[str]
    rows: list[list[str]]


class LegalDocument(Schema):
    """A contract or letter in one language, with every value already formatted."""

    title: str
    reference: str
    facts: list[DocumentFact]
    sections: list[DocumentSection]
    table: DocumentTable | None = None
