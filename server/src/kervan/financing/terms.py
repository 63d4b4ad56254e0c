"""Validates an application's amount and term, and calculates its totals."""

from dataclasses import dataclass
from decimal import Decimal

from kervan.common.money import ZERO
from kervan.common.settings import Settings
from kervan.financing import errors
from kervan.financing.models import FinancingApplication
from kervan.loans.annual_cost import calculate_annual_cost_rate
from kervan.loans.products import (
    build_agreed_schedule,
    calculate_max_amount,
    get_agreed_pricing,
    get_max_share,
    get_max_term_months,
)
from kervan.loans.schedule import Pricing, build_schedule


@dataclass(frozen=True, slots=True)
class Totals:
    installment_amount: Decimal
    total_amount: Decimal


def calculate_totals(amount: Decimal, term_months: int, pricing: Pricing) -> Totals:
    schedule = build_schedule(amount, term_months, pricing)
    return Totals(schedule[0].amount, sum((row.amount for row in schedule), ZERO))


def get_annual_cost_rate(application: FinancingApplication) -> Decimal:
    return calculate_annual_cost_rate(
        application.principal,
        [row.amount for row in build_agreed_schedule(application)],
        get_agreed_pricing(application).monthly_rate_with_tax,
    )


def get_max_amount(settings: Settings, application: FinancingApplication) -> Decimal:
    share = get_max_share(
        settings,
        application.product,
        application.is_commercial,
        price=application.price,
        energy_class=application.energy_class,
        owns_home=application.owns_home,
    )
    return calculate_max_amount(application.price, share)


def require_valid_terms(
    settings: Settings, application: FinancingApplication, amount: Decimal, term_months: int
) -> None:
    """Raises unless the goods of `application` can be financed with `amount` over `term_months`."""
    price = application.price
    if amount < settings.min_financing_amount:
        raise errors.AmountTooLowError(
            f"amount={amount} is below min_amount={settings.min_financing_amount}", field="amount"
        )
    if amount > price:
        raise errors.AmountAbovePriceError(f"amount={amount} exceeds price={price}", field="amount")
    max_term_months = get_max_term_months(
        settings, application.product, application.is_commercial, amount=amount, price=price
    )
    if max_term_months == 0:
        raise errors.PriceTooHighError(f"price={price} is above every term tier", field="price")
    if term_months > max_term_months:
        raise errors.TermTooLongError(
            f"term_months={term_months} exceeds max_term_months={max_term_months}",
            field="termMonths",
            values={"maxTermMonths": str(max_term_months)},
        )
    if amount > (max_amount := get_max_amount(settings, application)):
        raise errors.AmountAboveShareError(
            f"amount={amount} exceeds max_amount={max_amount}",
            field="amount",
            values={"maxAmount": str(max_amount), "currency": "TRY"},
        )
