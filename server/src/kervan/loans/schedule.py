"""The schedule calculation that loans, applications and the calculator share. No I/O."""

from dataclasses import dataclass
from decimal import Decimal

from kervan.common.money import ZERO, round_amount


@dataclass(frozen=True, slots=True)
class Pricing:
    """Rates as fractions (0.03 is 3%). The KKDF and BSMV taxes are levied on the profit."""

    monthly_profit_rate: Decimal
    kkdf_rate: Decimal
    bsmv_rate: Decimal

    @property
    def monthly_rate_with_tax(self) -> Decimal:
        return self.monthly_profit_rate * (1 + self.kkdf_rate + self.bsmv_rate)


@dataclass(frozen=True, slots=True)
class ScheduleRow:
    number: int
    amount: Decimal
    principal: Decimal
    profit: Decimal
    kkdf: Decimal
    bsmv: Decimal
    # The principal that is left after this installment.
    remaining: Decimal


def calculate_installment(principal: Decimal, term_months: int, monthly_rate: Decimal) -> Decimal:
    """Returns the annuity payment P·r / (1 − (1 + r)^−n), or P / n if `monthly_rate` is zero."""
    if monthly_rate == 0:
        return round_amount(principal / term_months)
    return round_amount(principal * monthly_rate / (1 - (1 + monthly_rate) ** -term_months))


def build_schedule(principal: Decimal, term_months: int, pricing: Pricing) -> list[ScheduleRow]:
    """Returns equal installments that repay exactly `principal`, the last with the remainder."""
    installment = calculate_installment(principal, term_months, pricing.monthly_rate_with_tax)
    rows = []
    remaining = principal
    for number in range(1, term_months + 1):
        profit = round_amount(remaining * pricing.monthly_profit_rate)
        kkdf = round_amount(profit * pricing.kkdf_rate)
        bsmv = round_amount(profit * pricing.bsmv_rate)
        charges = profit + kkdf + bsmv
        # With a tiny principal or an extreme rate, rounding can make `installment - charges`
        # negative or larger than `remaining`.
        repaid = min(max(installment - charges, ZERO), remaining)
        if number == term_months:
            repaid = remaining
        remaining -= repaid
        rows.append(ScheduleRow(number, repaid + charges, repaid, profit, kkdf, bsmv, remaining))
    return rows
