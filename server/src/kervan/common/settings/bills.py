from pydantic import Field
from pydantic_settings import BaseSettings


class BillSettings(BaseSettings):
    bill_lookups_per_hour: int = Field(120, description="Maximum biller lookups per user and hour")
    max_bill_subscriptions: int = Field(
        200, description="Maximum saved subscriber numbers per customer"
    )
    bill_reminder_days: int = Field(
        2, description="Days before a manually paid bill is due that a reminder is sent"
    )
