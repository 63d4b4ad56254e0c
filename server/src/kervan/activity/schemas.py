from datetime import datetime

from pydantic import Field

from kervan.cards.categories import SpendingCategory
from kervan.common.database.paging import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from kervan.common.money import Currency
from kervan.common.schemas import Description, Id, Schema
from kervan.ledger.models import PostingKind, SubjectType


class ActivityRequest(Schema):
    search_text: Description | None = Field(None, description="Words, or an amount")
    account_id: Id | None = None
    cursor: str | None = Field(None, pattern="^[0-9]{1,17}-[0-9]{1,18}$")
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class StatementLine(Schema):
    id: str
    account_id: str
    posted_at: datetime = Field(alias="date")
    amount: str
    balance_after: str
    kind: PostingKind
    counterparty: str
    description: str
    subject_type: SubjectType
    subject_id: str
    category: SpendingCategory | None = Field(description="Set for a card transaction")


class StatementLineDetailResponse(StatementLine):
    # Set for a Havale, EFT or FAST.
    counterparty_iban: str | None = None
    counterparty_bank_name: str | None = None
    is_counterparty_payable: bool = False
    is_awaiting_core: bool = False
    # When a staff correction reversed this line.
    corrected_at: datetime | None = None
    sale_reference: str | None = None
    invoice_reference: str | None = None


class ActivityLine(StatementLine):
    currency: Currency
    card_id: str | None = Field(description="Set for a line that a credit card's statement lists")
