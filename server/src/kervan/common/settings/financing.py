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
