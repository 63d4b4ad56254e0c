from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class MarketSettings(BaseSettings):
    max_rate_age_seconds: int = Field(60, description="Age at which a rate is stale")
    quote_ttl_seconds: int = Field(30, description="Lifetime of a trade quote")
    max_quotes_per_minute: int = Field(60, description="Maximum trade quotes per user and minute")
    fx_tax_rate: Decimal = Field(Decimal("0.002"), description="Tax on buying currency or gold")
    fx_tax_currencies: frozenset[str] = Field(
        frozenset({"USD", "EUR", "XAU"}), description="Currencies whose purchase with TRY is taxed"
    )
    max_gold_bar_quantity: int = Field(20, description="Maximum bars per physical gold order")
    gold_draft_ttl_seconds: int = Field(
        300, description="Lifetime of a gold order's summary, and of the price quoted to a card"
    )
    max_delivery_code_attempt_count: int = Field(
        5, description="Delivery codes that staff may try for one order in an hour"
    )
    max_saving_order_count: int = Field(20, description="Maximum active saving orders per customer")
    max_rate_alert_count: int = Field(20, description="Maximum active rate alerts per user")
