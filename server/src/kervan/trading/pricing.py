"""Exact trade arithmetic. Each leg is rounded in the bank's favour, by less than one minor unit."""

import math
from dataclasses import dataclass
from decimal import ROUND_CEILING, ROUND_FLOOR, Decimal
from fractions import Fraction

from kervan.common.money import MINOR_UNIT, Currency, round_amount
from kervan.rates.prices import round_price


@dataclass(frozen=True, slots=True)
class Price:
    """The bank's prices in TRY for one unit of `currency`."""

    currency: Currency
    buy: Decimal
    sell: Decimal


@dataclass(frozen=True, slots=True)
class Pair:
    """The bank's prices in `counter` for one unit of `base`, the more valuable currency."""

    base: Currency
    counter: Currency
    buy: Decimal
    sell: Decimal


@dataclass(frozen=True, slots=True)
class Legs:
    from_amount: Decimal
    to_amount: Decimal


TRY_PRICE = Price(Currency.TRY, Decimal(1), Decimal(1))


def build_pair(first: Price, second: Price) -> Pair:
    """Build the pair. A cross rate is that of two trades through TRY, in the bank's favour."""
    counter, base = sorted((first, second), key=lambda price: price.buy + price.sell)
    return Pair(
        base.currency,
        counter.currency,
        buy=round_price(base.buy / counter.sell, base.currency, ROUND_FLOOR),
        sell=round_price(base.sell / counter.buy, base.currency, ROUND_CEILING),
    )


def calculate_legs_for_payment(pair: Pair, from_currency: Currency, from_amount: Decimal) -> Legs:
    """Return the largest trade that pays at most `from_amount`."""
    if from_currency is pair.base:
        return _sell_base(pair, from_amount)
    return _buy_base(pair, _round_down(Fraction(from_amount) / Fraction(pair.sell)))


def calculate_legs_for_proceeds(pair: Pair, from_currency: Currency, to_amount: Decimal) -> Legs:
    """Return the smallest trade that yields at least `to_amount`."""
    if from_currency is pair.base:
        return _sell_base(pair, _round_up(Fraction(to_amount) / Fraction(pair.buy)))
    return _buy_base(pair, to_amount)


def calculate_cost(quantity: Decimal, unit_price: Decimal) -> Decimal:
    return _round_up(Fraction(quantity) * Fraction(unit_price))


def calculate_tax(from_amount: Decimal, tax_rate: Decimal) -> Decimal:
    return round_amount(from_amount * tax_rate)


def calculate_amount_before_tax(total: Decimal, tax_rate: Decimal) -> Decimal:
    """Return an amount that, with its tax, does not exceed `total`."""
    return _round_down(Fraction(total) / Fraction(1 + tax_rate))


def _buy_base(pair: Pair, base_amount: Decimal) -> Legs:
    return Legs(calculate_cost(base_amount, pair.sell), base_amount)


def _sell_base(pair: Pair, base_amount: Decimal) -> Legs:
    return Legs(base_amount, _round_down(Fraction(base_amount) * Fraction(pair.buy)))


def _round_down(value: Fraction) -> Decimal:
    return math.floor(value / Fraction(MINOR_UNIT)) * MINOR_UNIT


def _round_up(value: Fraction) -> Decimal:
    return math.ceil(value / Fraction(MINOR_UNIT)) * MINOR_UNIT
