from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import AfterValidator, StringConstraints

from kervan.auth.schemas import OtpProof
from kervan.cards.categories import SpendingCategory
from kervan.common.money import Amount, PositiveAmount
from kervan.common.schemas import Id, Schema
from kervan.qr.models import MAX_PAYLOAD_LENGTH, QrSessionKind, QrSessionStatus

# Tag 54 has twelve digits.
MAX_CODE_AMOUNT = Decimal("9999999999.99")


def _require_encodable(amount: Decimal) -> Decimal:
    if amount > MAX_CODE_AMOUNT:
        raise ValueError(f"amount must be at most {MAX_CODE_AMOUNT}")
    return amount


CodeAmount = Annotated[PositiveAmount, AfterValidator(_require_encodable)]


class QrScanRequest(Schema):
    payload: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_PAYLOAD_LENGTH)]


class AtmConfirmationRequest(Schema):
    kind: Literal["atm_withdraw", "atm_deposit"]
    account_id: Id
    amount: CodeAmount
    # Needed for a withdrawal above the confirmation threshold.
    proof: OtpProof | None = None


class QrChallengeRequest(Schema):
    amount: CodeAmount


class MerchantPaymentRequest(Schema):
    """`amount` is required when the code has none, and must equal the code's otherwise."""

    card_id: Id
    amount: CodeAmount | None = None
    # Needed above the confirmation threshold.
    proof: OtpProof | None = None


class AtmCompletionRequest(Schema):
    amount: CodeAmount


class QrSessionResponse(Schema):
    id: str
    reference: str
    kind: QrSessionKind
    status: QrSessionStatus
    terminal_id: str
    name: str
    city: str | None
    category: SpendingCategory | None
    to_iban: str | None
    accepts_deposit: bool
    amount: Amount | None
    account_id: str | None
    card_id: str | None
    created_at: datetime
    expires_at: datetime
    completed_at: datetime | None
    sale_reference: str | None = None
    invoice_reference: str | None = None
    is_single_use: bool = False
    # True once the status is `completed` and the till or the ATM has accepted.
    is_accepted: bool = False


class ReceiveCodeQuery(Schema):
    account_id: Id
    amount: CodeAmount | None = None


class ReceiveCodeResponse(Schema):
    payload: str
    name: str
    iban: str
    amount: Amount | None
