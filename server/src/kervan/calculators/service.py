from dataclasses import replace

from kervan.calculators.schemas import FinancingEstimateRequest, FinancingEstimateResponse
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.loans.products import get_max_term_months, get_published_pricing
from kervan.loans.schedule import build_schedule, calculate_installment
from kervan.loans.schemas import ScheduleRowResponse


def estimate_financing(
    transaction: Transaction, request: FinancingEstimateRequest
) -> FinancingEstimateResponse:
    """Price any term, also one above `max_term_months`, which only an application enforces."""
    settings = transaction.settings
    amount, term_months = request.amount, request.term_months
    published = get_published_pricing(transaction, request.product, request.is_commercial)
    rate = request.monthly_profit_rate
    pricing = published if rate is None else replace(published, monthly_profit_rate=rate)
    schedule = build_schedule(amount, term_months, pricing)
    return FinancingEstimateResponse(
        installment_amount=calculate_installment(amount, term_months, pricing.monthly_profit_rate),
        installment_amount_with_tax=schedule[0].amount,
        amount=amount,
        total_profit=sum((row.profit for row in schedule), ZERO),
        total_tax=sum((row.kkdf + row.bsmv for row in schedule), ZERO),
        total_amount=sum((row.amount for row in schedule), ZERO),
        monthly_profit_rate=pricing.monthly_profit_rate,
        published_profit_rate=published.monthly_profit_rate,
        min_amount=settings.min_financing_amount,
        max_term_months=get_max_term_months(
            settings,
            request.product,
            request.is_commercial,
            amount=amount,
            price=request.price or amount,
        ),
        schedule=[ScheduleRowResponse.model_validate(row) for row in schedule],
    )
