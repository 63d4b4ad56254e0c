from datetime import date
from enum import StrEnum

from pydantic import Field

from kervan.common.money import Amount, Currency
from kervan.common.schemas import Schema


class AssetPeriod(StrEnum):
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"


class AccountValue(Schema):
    account_id: str
    value: Amount


class AssetHistoryPoint(Schema):
    day: date = Field(alias="date")
    total: Amount


class AssetsResponse(Schema):
    """Every amount is in TRY, at the bank's buying rate."""

    total: Amount
    unpriced_currencies: list[Currency] = Field(
        description="Currencies that have a balance but no rate. The total excludes them"
    )
    accounts: list[AccountValue]
    undelivered_gold_grams: Amount = Field(
        description="Ordered gold that is paid for but not delivered. The total includes it"
    )
    history: list[AssetHistoryPoint]
