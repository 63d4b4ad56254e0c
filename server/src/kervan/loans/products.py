"""Each product's published rate, taxes and longest term. No I/O."""

from decimal import Decimal

from kervan.common.settings import Settings
from kervan.loans.models import FinancingProduct, FinancingTerms
from kervan.loans.schedule import Pricing, ScheduleRow, build_schedule


def get_published_pricing(
    settings: Settings, product: FinancingProduct, is_commercial: bool
) -> Pricing:
    if is_commercial:
        return Pricing(
            settings.commercial_profit_rate,
            settings.commercial_kkdf_rate,
            settings.commercial_bsmv_rate,
        )
    if product is FinancingProduct.HOUSING:
        return Pricing(
            settings.housing_profit_rate, settings.housing_kkdf_rate, settings.housing_bsmv_rate
        )
    is_vehicle = product is FinancingProduct.VEHICLE
    return Pricing(
        settings.vehicle_profit_rate if is_vehicle else settings.general_goods_profit_rate,
        settings.consumer_kkdf_rate,
        settings.consumer_bsmv_rate,
    )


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


def build_agreed_schedule(terms: FinancingTerms) -> list[ScheduleRow]:
    """Use the rates stored in `terms`, whatever is published today."""
    pricing = Pricing(terms.monthly_profit_rate, terms.kkdf_rate, terms.bsmv_rate)
    return build_schedule(terms.principal, terms.term_months, pricing)


def _get_tier_months(tiers: list[tuple[Decimal, int]], value: Decimal, default: int) -> int:
    return next((months for largest, months in tiers if value <= largest), default)
