from pydantic import Field
from pydantic_settings import BaseSettings


class AccountSettings(BaseSettings):
    bank_code: str = Field("09990", pattern="^[0-9]{5}$", description="Kervan's code in an IBAN")
