from decimal import Decimal

from pydantic import Field, FilePath
from pydantic_settings import BaseSettings

# The financed shares for energy class A or B, class C, and any other class.
HousingShares = tuple[Decimal, Decimal, Decimal]


class FinancingSettings(BaseSettings):
    consumer_kkdf_rate: Decimal = Field(Decimal("0.15"), description="KKDF on goods and vehicles")
    consumer_bsmv_rate: Decimal = Field(Decimal("0.15"), description="BSMV on goods and vehicles")
    housing_kkdf_rate: Decimal = Field(Decimal(0), description="KKDF on housing financing")
    housing_bsmv_rate: Decimal = Field(Decimal(0), description="BSMV on housing financing")
    commercial_kkdf_rate: Decimal = Field(Decimal(0), description="KKDF on commercial financing")
    commercial_bsmv_rate: Decimal = Field(
        Decimal("0.05"), description="BSMV on commercial financing"
    )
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
    general_goods_top_term_months: int = Field(
        12, description="General goods term above the last tier"
    )
    vehicle_term_tiers: list[tuple[Decimal, int]] = Field(
        [
            (Decimal(400_000), 48),
            (Decimal(800_000), 36),
            (Decimal(1_200_000), 24),
            (Decimal(2_000_000), 12),
        ],
        description="Vehicle terms as ascending [largest invoice value, months] pairs",
    )
    vehicle_share_tiers: list[tuple[Decimal, Decimal]] = Field(
        [
            (Decimal(400_000), Decimal("0.7")),
            (Decimal(800_000), Decimal("0.5")),
            (Decimal(1_200_000), Decimal("0.3")),
            (Decimal(2_000_000), Decimal("0.2")),
        ],
        description="A vehicle's financed share as ascending [largest price, share] pairs",
    )
    housing_share_tiers: list[tuple[Decimal, HousingShares]] = Field(
        [
            (Decimal(5_000_000), (Decimal("0.9"), Decimal("0.8"), Decimal("0.7"))),
            (Decimal(7_000_000), (Decimal("0.8"), Decimal("0.7"), Decimal("0.6"))),
            (Decimal(10_000_000), (Decimal("0.7"), Decimal("0.6"), Decimal("0.5"))),
            (Decimal(20_000_000), (Decimal("0.5"), Decimal("0.4"), Decimal("0.3"))),
        ],
        description="A home's financed share as ascending [largest value, [A or B, C, other]]",
    )
    housing_top_shares: HousingShares = Field(
        (Decimal("0.4"), Decimal("0.3"), Decimal("0.2")),
        description="A home's financed shares above the last tier",
    )
    second_home_share_factor: Decimal = Field(
        Decimal("0.25"), description="Multiplies the share when the family already owns a home"
    )
    housing_max_term_months: int = Field(120, description="Longest housing term")
    commercial_max_term_months: int = Field(60, description="Longest term for a company")
    min_financing_amount: Decimal = Field(Decimal("1000.00"), description="Smallest financing")
    max_open_application_count: int = Field(3, description="Maximum open applications per customer")
    financing_offer_ttl_days: int = Field(14, description="Time in which an offer can be accepted")
    financing_withdrawal_days: int = Field(14, description="A consumer's time to withdraw")
    installment_reminder_days: int = Field(
        3, description="Days before an installment is due that a reminder is sent"
    )
    allocation_fee_bsmv_rate: Decimal = Field(
        Decimal("0.15"), description="BSMV on the allocation fee that the calculator compares"
    )
    max_financing_document_count: int = Field(10, description="Maximum documents per application")
    financing_contract_template_path: FilePath | None = Field(
        None, description="A TOML file that replaces the built-in murabaha contract clauses"
    )
