from dataclasses import replace

from kervan.calculators.schemas import FinancingEstimateRequest, FinancingEstimateResponse
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, round_amount
from kervan.loans.annual_cost import calculate_annual_cost_rate
from kervan.loans.products import (
    calculate_max_amount,
    get_max_share,
    get_max_term_months,
    get_published_pricing,
)
from kervan.loans.schedule import build_schedule, calculate_installment
from kervan.loans.schemas import ScheduleRowResponse


def estimate_financing(
    transaction: Transaction, request: FinancingEstimateRequest
) -> FinancingEstimateResponse:
    """Price any amount and term. The limits are returned, but only an application enforces them."""
    settings = transaction.settings
    amount, term_months = request.amount, request.term_months
    published = get_published_pricing(transaction, request.product, request.is_commercial)
    rate = request.monthly_profit_rate
    pricing = published if rate is None else replace(published, monthly_profit_rate=rate)
    schedule = build_schedule(amount, term_months, pricing)
    fee = round_amount(amount * (request.allocation_fee_rate or ZERO))
    fee += round_amount(fee * settings.allocation_fee_bsmv_rate)
    price = request.price or amount
    max_share = get_max_share(
        settings,
        request.product,
        request.is_commercial,
        price=price,
        energy_class=request.energy_class,
        owns_home=request.owns_home,
    )
    return FinancingEstimateResponse(
        installment_amount=calculate_installment(amount, term_months, pricing.monthly_profit_rate),
        installment_amount_with_tax=schedule[0].amount,
        amount=amount,
        total_profit=sum((row.profit for row in schedule), ZERO),
        total_tax=sum((row.kkdf + row.bsmv for row in schedule), ZERO),
        total_amount=sum((row.amount for row in schedule), ZERO),
        monthly_profit_rate=pricing.monthly_profit_rate,
        published_profit_rate=published.monthly_profit_rate,
        allocation_fee=fee,
        annual_cost_rate=calculate_annual_cost_rate(
            amount - fee, [row.amount for row in schedule], pricing.monthly_rate_with_tax
        ),
        min_amount=settings.min_financing_amount,
        max_amount=calculate_max_amount(price, max_share),
        max_share=max_share,
        max_term_months=get_max_term_months(
            settings,
            request.product,
            request.is_commercial,
            amount=amount,
            price=price,
        ),
        schedule=[ScheduleRowResponse.model_validate(row) for row in schedule],
    )
