from typing import Literal

from kervan.branch_cash.models import BranchCashKind, BranchCashRejectReason
from kervan.common.identifiers import Iban
from kervan.common.money import Currency, PositiveAmount
from kervan.common.schemas import Description, Id, Name, Schema


class BranchCashRequest(Schema):
    reference: Id
    kind: BranchCashKind
    iban: Iban
    amount: PositiveAmount
    currency: Currency
    branch_name: Name
    description: Description = ""


class BranchCashResponse(Schema):
    status: Literal["accepted", "rejected"]
    reason: BranchCashRejectReason | None
