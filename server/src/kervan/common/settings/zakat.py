from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class ZakatSettings(BaseSettings):
    nisab_gold_grams: Decimal = Field(
        Decimal("80.18"), description="The zakat threshold, in grams of gold"
    )
