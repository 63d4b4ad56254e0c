"""Each product's published rate, taxes and longest term."""

from decimal import Decimal

from kervan.common.database.transaction import Transaction
from kervan.common.settings import Settings
from kervan.loans.models import FinancingProduct, FinancingTerms
from kervan.loans.published_rates import get_published_profit_rate
from kervan.loans.schedule import Pricing, ScheduleRow, build_schedule


def get_published_pricing(
    transaction: Transaction, product: FinancingProduct, is_commercial: bool
) -> Pricing:
    settings = transaction.settings
    rate = get_published_profit_rate(transaction, product, is_commercial)
    if is_commercial:
        return Pricing(rate, settings.commercial_kkdf_rate, settings.commercial_bsmv_rate)
    if product is FinancingProduct.HOUSING:
        return Pricing(rate, settings.housing_kkdf_rate, settings.housing_bsmv_rate)
    return Pricing(rate, settings.consumer_kkdf_rate, settings.consumer_bsmv_rate)


def get_max_term_months(
    settings: Settings,
    product: FinancingProduct,
    is_commercial: bool,
    *,
    amount: Decimal,
    price: Decimal,
) -> int:
    """Return 0 for a vehicle whose `price` is above the last tier, which cannot be financed."""
    if is_commercial:
        return settings.commercial_max_term_months
    if product is FinancingProduct.HOUSING:
        return settings.housing_max_term_months
    if product is FinancingProduct.VEHICLE:
        return _get_tier_months(settings.vehicle_term_tiers, price, default=0)
    return _get_tier_months(
        settings.general_goods_term_tiers, amount, default=settings.general_goods_top_term_months
    )


def get_agreed_pricing(terms: FinancingTerms) -> Pricing:
    """Return the rates stored in `terms`, whatever is published today."""
    return Pricing(terms.monthly_profit_rate, terms.kkdf_rate, terms.bsmv_rate)


def build_agreed_schedule(terms: FinancingTerms) -> list[ScheduleRow]:
    return build_schedule(terms.principal, terms.term_months, get_agreed_pricing(terms))


def _get_tier_months(tiers: list[tuple[Decimal, int]], value: Decimal, default: int) -> int:
    return next((months for largest, months in tiers if value <= largest), default)
