from datetime import date

from pydantic import Field

from kervan.common.money import Amount, Currency, NonNegativeAmount, PositiveAmount, Rate
from kervan.common.schemas import Id, Schema
from kervan.participation.models import (
    MaturityInstruction,
    ParticipationStatus,
    ParticipationTermStatus,
)
from kervan.participation.rules import ParticipationTermMonths


class ParticipationProductResponse(Schema):
    """A ratio or rate of 0.85 is 85%."""

    currency: Currency
    term_months: ParticipationTermMonths
    minimum_amount: Amount
    sharing_ratio: Rate = Field(description="The customer's share of the pool's profit")
    withholding_rate: Rate


class ProfitShareRequest(Schema):
    amount: PositiveAmount
    currency: Currency = Currency.TRY
    term_months: ParticipationTermMonths


class ProfitShareEstimate(ParticipationProductResponse):
    """An estimate from the pool's past performance. Neither profit nor principal is guaranteed."""

    amount: Amount
    maturity_date: date
    day_count: int
    annual_gross_rate: Rate
    gross_profit: Amount
    withholding: Amount
    net_profit: Amount
    total: Amount


class ParticipationDraftRequest(Schema):
    """The account takes the currency of `fromAccountId`."""

    from_account_id: Id
    amount: PositiveAmount
    term_months: ParticipationTermMonths
    branch_id: Id | None = Field(None, description="Default: the branch of the oldest account")


class ParticipationOpenRequest(Schema):
    draft_id: Id


class MaturityInstructionRequest(Schema):
    instruction: MaturityInstruction
    to_account_id: Id | None = Field(None, description="Default: the account that funded it")


class ParticipationResponse(Schema):
    id: str
    status: ParticipationStatus
    account_id: str | None
    from_account_id: str
    branch_id: str | None
    currency: Currency
    term_months: ParticipationTermMonths
    opening_amount: Amount
    maturity_instruction: MaturityInstruction
    payout_account_id: str | None = Field(description="Receives what the instruction pays out")
    to_account_id: str | None = Field(description="Set once it is withdrawn")
    payout_amount: Amount | None = Field(description="Set once it is withdrawn")
    estimate: ProfitShareEstimate | None = Field(None, description="Set for a draft")


class ParticipationMaturity(Schema):
    account_id: str
    maturity_date: date
    days_to_maturity: int


class ParticipationTermResponse(Schema):
    """An active term is valued at the latest unit value, as if it matured on `valuationDate`."""

    id: str
    status: ParticipationTermStatus
    start_date: date
    maturity_date: date
    principal: Amount
    sharing_ratio: Rate
    withholding_rate: Rate
    opening_unit_value: Rate
    units: Rate
    valuation_date: date
    unit_value: Rate
    claim: Amount = Field(description="units times unitValue")
    gross_profit: Amount = Field(description="Negative for a loss")
    withholding: Amount
    net_profit: Amount


class UnitValuePoint(Schema):
    day: date = Field(alias="date")
    value: Rate


class ParticipationDetailResponse(ParticipationResponse):
    days_to_maturity: int
    current_term: ParticipationTermResponse = Field(description="The last term, once withdrawn")
    unit_values: list[UnitValuePoint]


class WithdrawalQuoteResponse(Schema):
    principal: Amount
    forfeited_profit: Amount = Field(description="Net profit so far, which is not paid")
    loss: Amount
    payout_amount: Amount


class WithdrawalRequest(Schema):
    to_account_id: Id
    payout_amount: NonNegativeAmount = Field(
        description="From the quote. Another amount is refused."
    )
