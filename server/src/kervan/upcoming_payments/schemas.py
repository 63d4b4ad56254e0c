from datetime import date

from pydantic import Field

from kervan.common.money import Amount, Currency
from kervan.common.schemas import Page, Schema
from kervan.payment_controls.upcoming_payments import UpcomingPaymentKind


class UpcomingPaymentResponse(Schema):
    kind: UpcomingPaymentKind
    subject_id: str
    counterparty: str
    due_date: date = Field(description="In the past for an overdue item")
    amount: Amount
    currency: Currency
    account_id: str | None = Field(
        description="The first TRY account if the item names none. Null if the caller sees none"
    )
    is_automatic: bool
    shortfall: Amount | None = Field(description="What the account will lack to pay this item")


class ProjectedBalance(Schema):
    day: date = Field(alias="date")
    balance: Amount = Field(
        description="The balance after every item up to `date`. It can be negative"
    )


class AccountShortfall(Schema):
    day: date = Field(alias="date")
    amount: Amount = Field(description="A deposit of this amount covers every item up to `date`")


class AccountProjection(Schema):
    account_id: str
    currency: Currency
    available: Amount
    balances: list[ProjectedBalance] = Field(description="One for each day, from today")
    first_shortfall: AccountShortfall | None


class UpcomingPaymentsResponse(Page[UpcomingPaymentResponse]):
    accounts: list[AccountProjection] = Field(
        description="The accounts that pay an item, the earliest shortfall first"
    )
