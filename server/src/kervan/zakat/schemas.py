from datetime import date, datetime

from kervan.common.money import ZERO, Amount, Currency, NonNegativeAmount, Rate
from kervan.common.schemas import Schema


class ZakatRequest(Schema):
    """The customer's assets and debts outside the bank. The gold is in grams, the rest in TRY."""

    outside_money: NonNegativeAmount = ZERO
    outside_gold_grams: NonNegativeAmount = ZERO
    outside_trade_assets: NonNegativeAmount = ZERO
    outside_debts: NonNegativeAmount = ZERO


class ZakatHolding(Schema):
    currency: Currency
    balance: Amount
    value: Amount


class ZakatYearAgo(Schema):
    """The balances at this bank, less card debt, at the end of `day` and at that day's rates."""

    day: date
    net_assets: Amount
    nisab: Amount
    meets_nisab: bool


class ZakatResponse(Schema):
    holdings: list[ZakatHolding]
    outside_assets: Amount
    card_debt: Amount
    financing_debt: Amount
    outside_debts: Amount
    net_assets: Amount
    nisab_gold_grams: Amount
    nisab: Amount
    meets_nisab: bool
    # None if the rate history does not reach back a lunar year.
    year_ago: ZakatYearAgo | None
    # The earliest `quoted_at` of the current rates.
    rates_at: datetime
    rate: Rate
    amount: Amount
