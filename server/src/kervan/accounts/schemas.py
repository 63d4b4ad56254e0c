from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from kervan.common.database.paging import DEFAULT_PAGE_SIZE
from kervan.common.money import Amount, Currency
from kervan.common.schemas import Description, Id, NormalizedLine, Schema
from kervan.ledger.models import AccountStatus, PostingKind, SubjectType

MAX_STATEMENT_PAGE_SIZE = 500

AccountName = Annotated[NormalizedLine, Field(max_length=40)]
StatementDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class AccountResponse(Schema):
    id: str
    owner_id: str
    iban: str
    type: Literal["current", "participation", "metal", "commercial"]
    currency: Currency
    name: str | None
    balance: Amount
    blocked: Amount
    available: Amount
    status: AccountStatus
    opened_at: date
    can_initiate: bool
    can_approve: bool
    transaction_limit: Amount | None = Field(alias="perTxLimit")


class AccountDetailResponse(AccountResponse):
    branch_id: str | None
    branch_name: str | None


class AccountOpenRequest(Schema):
    """Opens a current account. A participation account is opened from a draft."""

    type: Literal["current"] = "current"
    currency: Currency
    branch_id: Id | None = Field(None, description="Default: the branch of the oldest account")


class AccountRenameRequest(Schema):
    name: AccountName | None = Field(description="Null or blank restores the default name")


class HoldResponse(Schema):
    id: str
    subject_type: SubjectType
    subject_id: str
    amount: Amount
    counterparty: str
    created_at: datetime


class StatementFilter(Schema):
    """`from` and `to` are Istanbul days, both included."""

    first_day: StatementDate | None = Field(None, alias="from")
    last_day: StatementDate | None = Field(None, alias="to")
    kind: PostingKind | None = None
    search_text: Description | None = None


class StatementPageRequest(StatementFilter):
    cursor: str | None = Field(None, pattern="^[0-9]{1,17}$")
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_STATEMENT_PAGE_SIZE)


class StatementSummaryResponse(Schema):
    opening_balance: Amount
    closing_balance: Amount
    line_count: int
    cursor: str = Field(description="Paging from here returns exactly the lines that were counted")
