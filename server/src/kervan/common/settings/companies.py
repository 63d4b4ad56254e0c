from datetime import time

from pydantic import Field
from pydantic_settings import BaseSettings


class CompanySettings(BaseSettings):
    approval_ttl_days: int = Field(7, description="Lifetime of a pending approval request")
    branch_half_day_closing_time: time = Field(
        time(12, 30), description="Latest closing time of a branch on a half day"
    )
