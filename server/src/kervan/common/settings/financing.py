from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class FinancingSettings(BaseSettings):
    consumer_kkdf_rate: Decimal = Field(Decimal("0.15"), description="KKDF on goods and vehicles")
    consumer_bsmv_rate: Decimal = Field(Decimal("0.15"), description="BSMV on goods and vehicles")
    housing_kkdf_rate: Decimal = Field(Decimal(0), description="KKDF on housing financing")
    housing_bsmv_rate: Decimal = Field(Decimal(0), description="BSMV on housing financing")
    commercial_kkdf_rate: Decimal = Field(Decimal(0), description="KKDF on commercial financing")
    commercial_bsmv_rate: Decimal = Field(Decimal("0.05"), description="BSMV on the same")
    general_goods_profit_rate: Decimal = Field(
        Decimal("0.0399"), decimal_places=6, description="Published monthly rate for general goods"
    )
    vehicle_profit_rate: Decimal = Field(
        Decimal("0.0329"), decimal_places=6, description="Published monthly rate for vehicles"
    )
    housing_profit_rate: Decimal = Field(
        Decimal("0.0289"), decimal_places=6, description="Published monthly rate for housing"
    )
    commercial_profit_rate: Decimal = Field(
        Decimal("0.0345"), decimal_places=6, description="Published monthly rate for companies"
    )
    general_goods_term_tiers: list[tuple[Decimal, int]] = Field(
        [(Decimal(125_000), 36), (Decimal(250_000), 24)],
        description="General goods terms as ascending [largest amount, months] pairs",
    )
    general_goods_top_term_months: int = Field(12, description="Term above the last tier")
    vehicle_term_tiers: list[tuple[Decimal, int]] = Field(
        [
            (Decimal(400_000), 48),
            (Decimal(800_000), 36),
            (Decimal(1_200_000), 24),
            (Decimal(2_000_000), 12),
        ],
        description="Vehicle terms as ascending [largest invoice value, months] pairs",
    )
    housing_max_term_months: int = Field(120, description="Longest housing term")
    commercial_max_term_months: int = Field(60, description="Longest term for a company")
    min_financing_amount: Decimal = Field(Decimal("1000.00"), description="Smallest financing")
    max_open_application_count: int = Field(3, description="Open applications per customer")
    financing_offer_ttl_days: int = Field(14, description="Time in which an offer can be accepted")
    financing_withdrawal_days: int = Field(14, description="A consumer's time to withdraw")
    installment_reminder_days: int = Field(3, description="Notice before an installment is due")
