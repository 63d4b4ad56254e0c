from dataclasses import asdict

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.schemas import Page
from kervan.common.settings import Settings
from kervan.participation import rules
from kervan.participation.pools import get_past_annual_rate
from kervan.participation.rules import ParticipationTermMonths, Pool
from kervan.participation.schemas import (
    ParticipationProductResponse,
    ProfitShareEstimate,
    ProfitShareRequest,
)


def list_products(settings: Settings) -> Page[ParticipationProductResponse]:
    return Page[ParticipationProductResponse](
        items=[
            ParticipationProductResponse(
                currency=currency,
                term_months=term_months,
                **asdict(rules.get_conditions(settings, Pool(currency, term_months))),
            )
            for currency in Currency
            for term_months in ParticipationTermMonths
        ]
    )


def estimate_profit_share(
    transaction: Transaction, request: ProfitShareRequest
) -> ProfitShareEstimate:
    pool = Pool(request.currency, request.term_months.value)
    rules.require_minimum_amount(transaction.settings, pool, request.amount)
    conditions = rules.get_conditions(transaction.settings, pool)
    today = get_local_date(transaction.now)
    maturity_date = rules.get_maturity_date(today, pool.term_months)
    day_count = (maturity_date - today).days
    rate = get_past_annual_rate(transaction, pool)
    profit = rules.estimate_profit(request.amount, rate, day_count, conditions.withholding_rate)
    return ProfitShareEstimate(
        **dict(request),
        **asdict(conditions),
        maturity_date=maturity_date,
        day_count=day_count,
        annual_gross_rate=rate,
        gross_profit=profit.gross,
        withholding=profit.withholding,
        net_profit=profit.net,
        total=request.amount + profit.net,
    )
