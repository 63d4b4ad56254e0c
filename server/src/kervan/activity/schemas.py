from pydantic import Field

from kervan.accounts.schemas import StatementLine
from kervan.cards.categories import SpendingCategory
from kervan.common.database.paging import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from kervan.common.money import Currency
from kervan.common.schemas import Description, Id, Schema


class ActivityRequest(Schema):
    search_text: Description | None = Field(None, description="Words, or an amount")
    account_id: Id | None = None
    cursor: str | None = Field(None, pattern="^[0-9]{1,17}-[0-9]{1,18}$")
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ActivityLine(StatementLine):
    currency: Currency
    card_id: str | None = Field(description="Set for a line that a credit card's statement lists")
    category: SpendingCategory | None = Field(description="Set for a card transaction")
