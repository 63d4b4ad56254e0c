from datetime import time
from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class TransferSettings(BaseSettings):
    fast_limit: Decimal = Field(Decimal("100000.00"), description="Largest FAST transfer, in TRY")
    transfer_fee_tiers: list[tuple[Decimal, Decimal]] = Field(
        [(Decimal(8300), Decimal("8.37")), (Decimal(399000), Decimal("16.76"))],
        description="EFT and FAST fees as ascending [largest amount, fee] pairs",
    )
    transfer_top_fee: Decimal = Field(Decimal("209.38"), description="Fee above the last tier")
    eft_opening_time: time = Field(time(8, 30), description="Start of EFT hours, Istanbul time")
    eft_closing_time: time = Field(time(17), description="End of EFT hours")
    eft_half_day_closing_time: time = Field(time(12, 30), description="End of EFT on a half day")
    draft_ttl_seconds: int = Field(600, description="Lifetime of a transfer draft")
    recipient_lookup_limit: int = Field(
        30, description="Holder names that one user can look up in an hour, by IBAN or Kolay Adres"
    )
    max_saved_transaction_count: int = Field(100, description="Maximum saved transactions per user")
    max_scheduled_transfer_count: int = Field(
        100, description="Maximum active scheduled transfers per customer"
    )
    scheduled_transfer_time: time = Field(
        time(9), description="When scheduled transfers run on their day, Istanbul time"
    )
