from datetime import datetime
from typing import Literal

from pydantic import Field

from kervan.common.money import Currency, PositiveRate, Rate
from kervan.common.schemas import Schema
from kervan.rates.models import RateAlertDirection

QuotedCurrency = Literal[Currency.USD, Currency.EUR, Currency.XAU, Currency.XAG]


class RateQuoteFields(Schema):
    """`buy` and `sell` are the bank's prices for one unit of the first currency in `pair`."""

    pair: str
    buy: Rate
    sell: Rate
    mid: Rate
    quoted_at: datetime = Field(alias="at")
    quote_id: str
    expires_at: datetime


class RateResponse(RateQuoteFields):
    """An indicative rate. Only a `quote_id` from POST /quotes can be traded."""

    currency: QuotedCurrency
    # The change of `mid` since the previous day's close, as a fraction: 0.0084 is 0.84%.
    change: Rate | None
    is_stale: bool


class RatePointResponse(Schema):
    quoted_at: datetime = Field(alias="at")
    buy: Rate
    sell: Rate
    mid: Rate
    # The lowest and highest `mid` in the period that ends with this point.
    low: Rate
    high: Rate


class RateAlertRequest(Schema):
    currency: QuotedCurrency
    direction: RateAlertDirection
    price: PositiveRate


class RateAlertResponse(Schema):
    id: str
    currency: QuotedCurrency
    direction: RateAlertDirection
    price: Rate
    created_at: datetime
