from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator

from kervan.common.money import Amount, NonNegativeRate, PositiveAmount, Rate
from kervan.common.schemas import Schema
from kervan.loans.models import EnergyClass, FinancingProduct
from kervan.loans.schemas import MonthCount, ScheduleRowResponse

MAX_RATE = Decimal("0.2")


def _require_plausible_rate(rate: Decimal) -> Decimal:
    if rate > MAX_RATE:
        raise ValueError(f"rate={rate} must be a fraction of at most {MAX_RATE}; 0.03 is 3%")
    return rate


PlausibleRate = Annotated[NonNegativeRate, AfterValidator(_require_plausible_rate)]


class FinancingEstimateRequest(Schema):
    product: FinancingProduct
    amount: PositiveAmount
    term_months: MonthCount
    # Defaults to the published rate.
    monthly_profit_rate: PlausibleRate | None = None
    # Another bank's up-front fee, as a fraction of `amount`. It changes only the annual cost rate.
    allocation_fee_rate: PlausibleRate | None = None
    # The price of the goods, which caps the amount and a vehicle's term. Defaults to `amount`.
    price: PositiveAmount | None = None
    is_commercial: bool = False
    energy_class: EnergyClass | None = None
    owns_home: bool | None = None


class FinancingEstimateResponse(Schema):
    installment_amount: Amount
    installment_amount_with_tax: Amount
    amount: Amount
    total_profit: Amount
    total_tax: Amount
    total_amount: Amount
    monthly_profit_rate: Rate
    published_profit_rate: Rate
    # Includes the BSMV on the fee. It is not part of `total_amount`.
    allocation_fee: Amount
    annual_cost_rate: Rate
    # The limits of an application. `max_term_months` is 0 if the goods cannot be financed.
    min_amount: Amount
    max_amount: Amount
    max_share: Rate
    max_term_months: int
    schedule: list[ScheduleRowResponse]
