from datetime import date
from typing import Literal

from pydantic import Field

from kervan.common.money import Amount, Currency
from kervan.common.schemas import Schema
from kervan.ledger.models import AccountStatus


class AccountResponse(Schema):
    id: str
    owner_id: str
    iban: str
    type: Literal["current", "participation", "metal", "commercial"]
    currency: Currency
    name: str | None
    balance: Amount
    blocked: Amount
    available: Amount
    status: AccountStatus
    opened_at: date
    can_initiate: bool
    can_approve: bool
    transaction_limit: Amount | None = Field(alias="perTxLimit")
