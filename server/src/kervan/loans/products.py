"""Each product's published rate, taxes, longest term and financed share."""

from collections.abc import Sequence
from decimal import ROUND_DOWN, Decimal
from typing import TypeVar

from kervan.common.database.transaction import Transaction
from kervan.common.money import round_amount
from kervan.common.settings import Settings
from kervan.loans.models import EnergyClass, FinancingProduct, FinancingTerms
from kervan.loans.published_rates import get_published_profit_rate
from kervan.loans.schedule import Pricing, ScheduleRow, build_schedule

ValueT = TypeVar("ValueT")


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
    """Returns the longest term, or 0 for a vehicle whose `price` is above the last tier."""
    if is_commercial:
        return settings.commercial_max_term_months
    if product is FinancingProduct.HOUSING:
        return settings.housing_max_term_months
    if product is FinancingProduct.VEHICLE:
        return _get_tier_value(settings.vehicle_term_tiers, price, default=0)
    return _get_tier_value(
        settings.general_goods_term_tiers, amount, default=settings.general_goods_top_term_months
    )


def get_max_share(
    settings: Settings,
    product: FinancingProduct,
    is_commercial: bool,
    *,
    price: Decimal,
    energy_class: EnergyClass | None,
    owns_home: bool | None,
) -> Decimal:
    """Returns the share of `price` that can be financed.

    An `energy_class` of None is treated as OTHER.
    """
    if is_commercial or product is FinancingProduct.GENERAL_GOODS:
        return Decimal(1)
    if product is FinancingProduct.VEHICLE:
        return _get_tier_value(settings.vehicle_share_tiers, price, default=Decimal(0))
    shares = _get_tier_value(settings.housing_share_tiers, price, settings.housing_top_shares)
    share = dict(zip(EnergyClass, shares, strict=True))[energy_class or EnergyClass.OTHER]
    return share * settings.second_home_share_factor if owns_home else share


def calculate_max_amount(price: Decimal, share: Decimal) -> Decimal:
    return round_amount(price * share, ROUND_DOWN)


def get_agreed_pricing(terms: FinancingTerms) -> Pricing:
    """Returns the rates stored in `terms`, which can differ from today's published rates."""
    return Pricing(terms.monthly_profit_rate, terms.kkdf_rate, terms.bsmv_rate)


def build_agreed_schedule(terms: FinancingTerms) -> list[ScheduleRow]:
    return build_schedule(terms.principal, terms.term_months, get_agreed_pricing(terms))


def _get_tier_value(
    tiers: Sequence[tuple[Decimal, ValueT]], amount: Decimal, default: ValueT
) -> ValueT:
    return next((value for largest, value in tiers if amount <= largest), default)
