from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class AccountSettings(BaseSettings):
    bank_code: str = Field("09990", pattern="^[0-9]{5}$", description="Kervan's code in an IBAN")
    max_open_account_count: int = Field(30, description="Maximum open accounts per customer")
    max_statement_export_line_count: int = Field(
        5000, description="Maximum lines in a statement export"
    )

    participation_minimum_amount: Decimal = Field(
        Decimal("250.00"), description="Smallest participation deposit in TRY, USD or EUR"
    )
    participation_minimum_grams: Decimal = Field(
        Decimal("50.00"), description="Smallest participation deposit in a metal"
    )
    try_sharing_ratios: dict[int, Decimal] = Field(
        {1: Decimal("0.85"), 3: Decimal("0.86"), 6: Decimal("0.88"), 12: Decimal("0.90")},
        description="Customer's share of a TRY pool's profit, by term in months",
    )
    currency_sharing_ratio: Decimal = Field(
        Decimal("0.40"), description="Customer's share of a USD or EUR pool's profit"
    )
    metal_sharing_ratio: Decimal = Field(
        Decimal("0.10"), description="Customer's share of a metal pool's profit"
    )
    try_withholding_rates: dict[int, Decimal] = Field(
        {1: Decimal("0.175"), 3: Decimal("0.175"), 6: Decimal("0.175"), 12: Decimal("0.15")},
        description="Tax withheld from TRY profit share, by term in months",
    )
    currency_withholding_rate: Decimal = Field(
        Decimal("0.25"), description="Tax withheld from USD and EUR profit share"
    )
    metal_withholding_rate: Decimal = Field(
        Decimal("0.15"), description="Tax withheld from profit share in a metal"
    )
    pool_rate_window_days: int = Field(
        30, ge=1, description="Days of pool history used for a profit-share estimate"
    )
