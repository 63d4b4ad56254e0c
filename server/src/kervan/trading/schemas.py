from datetime import datetime
from typing import Self

from pydantic import model_validator

from kervan.common.money import Amount, Currency, PositiveAmount, Rate
from kervan.common.schemas import Id, Schema
from kervan.rates.schemas import RateQuoteFields
from kervan.trading.models import FxTradeStatus


class QuoteRequest(Schema):
    """Requires exactly one of `fromAmount` (before tax), `toAmount` and `useAll`."""

    from_account_id: Id
    to_account_id: Id
    from_amount: PositiveAmount | None = None
    to_amount: PositiveAmount | None = None
    use_all: bool | None = None

    @model_validator(mode="after")
    def require_one_amount(self) -> Self:
        if sum(map(bool, (self.from_amount, self.to_amount, self.use_all))) != 1:
            raise ValueError("exactly one of fromAmount, toAmount and useAll is required")
        return self


class TradeTerms(RateQuoteFields):
    from_account_id: str
    to_account_id: str
    from_currency: Currency
    to_currency: Currency
    base_currency: Currency
    counter_currency: Currency
    # The applied price: `buy` if the user sells the base currency, otherwise `sell`.
    price: Rate
    from_amount: Amount
    to_amount: Amount
    tax: Amount
    tax_rate: Rate
    # `from_amount` plus `tax`.
    total: Amount


class QuoteResponse(TradeTerms):
    # The amount by which `total` exceeds the available balance, or None if it does not.
    shortfall: Amount | None
    # True if the trade exceeds the user's limit and would need approval.
    exceeds_limit: bool


class FxTradeRequest(Schema):
    quote_id: Id


class FxTradeResponse(TradeTerms):
    id: str
    status: FxTradeStatus
    reference: str | None
    reject_reason: str | None
    can_cancel: bool
    completed_at: datetime | None
    # When a staff correction reversed the trade, whose status remains `completed`.
    corrected_at: datetime | None = None
