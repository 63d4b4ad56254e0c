from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class MarketSettings(BaseSettings):
    quote_ttl_seconds: int = Field(30, description="Life of a trade quote")
    fx_tax_rate: Decimal = Field(Decimal("0.002"), description="Tax on buying currency or gold")
