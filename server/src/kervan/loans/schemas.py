from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from kervan.common.money import Amount, Rate
from kervan.common.schemas import Id, Schema
from kervan.loans.models import FinancingProduct, LoanStatus, RepaymentStatus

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
    # Both are None once the loan is closed.
    next_due_date: date | None = Field(alias="nextDue")
    next_amount: Amount | None
    is_overdue: bool
    has_pending_repayment: bool
    created_at: datetime


class LoanDetailResponse(LoanResponse):
    total_amount: Amount
    # The unpaid installments, with their profit and tax.
    unpaid_amount: Amount
    schedule: list[LoanInstallmentResponse]


class RepaymentDraftRequest(Schema):
    loan_id: Id
    account_id: Id
    installment_count: MonthCount = 1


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
    status: RepaymentStatus
    reject_reason: str | None
    created_at: datetime
    paid_at: datetime | None
    # False unless the status is `draft`.
    will_need_approval: bool = False
