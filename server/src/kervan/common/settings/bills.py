from pydantic import Field
from pydantic_settings import BaseSettings


class BillSettings(BaseSettings):
    bill_lookups_per_hour: int = Field(120, description="Requests to billers per user")
    max_bill_subscriptions: int = Field(200, description="Saved subscriber numbers per customer")
    bill_reminder_days: int = Field(2, description="Notice before a bill to be paid by hand is due")
