from pydantic import Field
from pydantic_settings import BaseSettings


class CompanySettings(BaseSettings):
    approval_ttl_days: int = Field(7, description="Time an item can wait for approval")
