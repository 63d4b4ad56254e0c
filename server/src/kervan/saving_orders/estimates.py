"""Calculates an order's run dates, and estimates its runs at the latest stored rate."""

import math
from datetime import date, timedelta
from decimal import ROUND_FLOOR, Decimal

from dateutil.relativedelta import relativedelta

from kervan.common.money import Currency
from kervan.common.settings import Settings
from kervan.rates.models import CurrentRate
from kervan.rates.prices import round_price
from kervan.saving_orders.models import SavingFrequency, SavingOrder
from kervan.saving_orders.schemas import SavingEstimate
from kervan.trading import pricing
from kervan.trading.quotes import get_tax_rate

GOAL_HORIZON_RUN_COUNTS = {SavingFrequency.WEEKLY: 50 * 52, SavingFrequency.MONTHLY: 50 * 12}


def get_run_date(order: SavingOrder, run_index: int) -> date:
    """Returns the date of the run at `run_index`.

    Months are added to `start_date`, so an order on the 31st returns to the 31st after a shorter
    month.
    """
    if order.frequency is SavingFrequency.WEEKLY:
        return order.start_date + timedelta(weeks=run_index)
    return order.start_date + relativedelta(months=run_index)


def format_counterparty(order: SavingOrder) -> str:
    return order.name or f"{order.currency}/{Currency.TRY}"


def calculate_budget(settings: Settings, order: SavingOrder) -> Decimal | None:
    """Returns the maximum pre-tax cost of a run, or None if the order has a fixed `quantity`."""
    if order.amount is None:
        return None
    tax_rate = get_tax_rate(settings, Currency.TRY, order.currency)
    return pricing.calculate_amount_before_tax(order.amount, tax_rate)


def round_max_price(order: SavingOrder) -> Decimal | None:
    """Returns the highest price that `max_price`, which can have more decimals, allows."""
    if order.max_price is None:
        return None
    return round_price(order.max_price, order.currency, ROUND_FLOOR)


def estimate_run(settings: Settings, order: SavingOrder, rate: CurrentRate) -> SavingEstimate:
    pair = pricing.Pair(order.currency, Currency.TRY, rate.buy, rate.sell)
    if order.quantity is not None:
        legs = pricing.calculate_legs_for_proceeds(pair, Currency.TRY, order.quantity)
    else:
        budget = calculate_budget(settings, order) or Decimal(0)
        legs = pricing.calculate_legs_for_payment(pair, Currency.TRY, budget)
    tax_rate = get_tax_rate(settings, Currency.TRY, order.currency)
    tax = pricing.calculate_tax(legs.from_amount, tax_rate)
    return SavingEstimate(
        price=rate.sell,
        quantity=legs.to_amount,
        tax=tax,
        total=legs.from_amount + tax,
        is_above_max_price=order.max_price is not None and rate.sell > order.max_price,
    )


def estimate_debit(settings: Settings, order: SavingOrder, rate: CurrentRate) -> Decimal:
    """Returns the TRY amount that one run is expected to debit, including tax."""
    return order.amount or estimate_run(settings, order, rate).total


def count_runs_to_goal(
    order: SavingOrder, saved_quantity: Decimal, run_quantity: Decimal
) -> int | None:
    """Returns the number of runs left, or None without a goal or if it takes over 50 years."""
    if order.goal_quantity is None or not run_quantity:
        return None
    run_count = max(math.ceil((order.goal_quantity - saved_quantity) / run_quantity), 0)
    return run_count if run_count <= GOAL_HORIZON_RUN_COUNTS[order.frequency] else None
