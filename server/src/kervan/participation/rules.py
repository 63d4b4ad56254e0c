"""The product's conditions and arithmetic, without the database."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import IntEnum

from dateutil.relativedelta import relativedelta

from kervan.common.money import METALS, ZERO, Currency, round_amount
from kervan.common.settings import Settings
from kervan.participation.errors import BelowMinimumError
from kervan.participation.models import UNIT_SCALE

DAYS_PER_YEAR = 365


class ParticipationTermMonths(IntEnum):
    ONE = 1
    THREE = 3
    SIX = 6
    TWELVE = 12


@dataclass(frozen=True, slots=True)
class Pool:
    currency: Currency
    term_months: int


@dataclass(frozen=True, slots=True)
class Conditions:
    minimum_amount: Decimal
    sharing_ratio: Decimal
    withholding_rate: Decimal


@dataclass(frozen=True, slots=True)
class Profit:
    """A negative `gross` is a loss, from which nothing is withheld."""

    gross: Decimal
    withholding: Decimal

    @property
    def net(self) -> Decimal:
        return self.gross - self.withholding


def get_conditions(settings: Settings, pool: Pool) -> Conditions:
    if pool.currency is Currency.TRY:
        return Conditions(
            settings.participation_minimum_amount,
            settings.try_sharing_ratios[pool.term_months],
            settings.try_withholding_rates[pool.term_months],
        )
    if pool.currency in METALS:
        return Conditions(
            settings.participation_minimum_grams,
            settings.metal_sharing_ratio,
            settings.metal_withholding_rate,
        )
    return Conditions(
        settings.participation_minimum_amount,
        settings.currency_sharing_ratio,
        settings.currency_withholding_rate,
    )


def require_minimum_amount(settings: Settings, pool: Pool, amount: Decimal) -> None:
    minimum_amount = get_conditions(settings, pool).minimum_amount
    if amount < minimum_amount:
        raise BelowMinimumError(
            f"amount={amount} is below minimum_amount={minimum_amount}",
            field="amount",
            values={"minimum": str(minimum_amount), "currency": pool.currency},
        )


def get_maturity_date(start_date: date, term_months: int) -> date:
    return start_date + relativedelta(months=term_months)


def calculate_units(principal: Decimal, unit_value: Decimal) -> Decimal:
    return round(principal / unit_value, UNIT_SCALE)


def calculate_claim(units: Decimal, unit_value: Decimal) -> Decimal:
    return round_amount(units * unit_value)


def apply_withholding(gross_profit: Decimal, withholding_rate: Decimal) -> Profit:
    return Profit(gross_profit, round_amount(max(gross_profit, ZERO) * withholding_rate))


def forfeit_profit(profit: Profit) -> Profit:
    """Returns the result of an early withdrawal: any loss in `profit`, but no gain."""
    return Profit(min(profit.gross, ZERO), ZERO)


def estimate_profit(
    principal: Decimal, annual_gross_rate: Decimal, day_count: int, withholding_rate: Decimal
) -> Profit:
    gross_profit = round_amount(principal * annual_gross_rate * day_count / DAYS_PER_YEAR)
    return apply_withholding(gross_profit, withholding_rate)
