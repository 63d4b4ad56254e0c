from datetime import date, datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field, ValidationInfo, computed_field, field_validator

from kervan.accounts.schemas import StatementDate
from kervan.auth.schemas import OtpProof
from kervan.common.database.paging import PageRequest
from kervan.common.identifiers import Iban
from kervan.common.money import Amount, Currency, PositiveAmount
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.transfers.easy_address_format import (
    EasyAddress,
    EasyAddressKind,
    EasyAddressText,
    normalize_easy_address,
)
from kervan.transfers.models import (
    IncomingRejectReason,
    TransferPurpose,
    TransferStatus,
    TransferType,
)


class TransferPreviewRequest(Schema):
    from_account_id: Id
    to_iban: Iban
    amount: PositiveAmount
    type: TransferType | None = None


class TransferPreviewResponse(Schema):
    type: TransferType
    # The first item is the suggested type.
    available_types: list[TransferType]
    fee: Amount
    execution_date: date
    is_queued: bool
    shortfall: Amount | None
    will_need_approval: bool


class PaymentParties(Schema):
    from_account_id: Id
    to_iban: Iban
    to_name: Name
    # If set, `to_iban` is the IBAN that the address resolved to when the user last saw it.
    easy_address: EasyAddress | None = None


class TransferDraftRequest(TransferPreviewRequest, PaymentParties):
    description: Description | None = None
    purpose: TransferPurpose | None = None


class NewTransferRequest(TransferDraftRequest):
    # The session of the scanned code that the transfer pays.
    qr_session_id: Id | None = None
    # Identifies the scanned code when `qr_session_id` is absent.
    sale_reference: str | None = Field(default=None, max_length=99)


class TransferSubmitRequest(OtpProof):
    draft_id: Id


class TransferResponse(Schema):
    id: str
    reference: str
    from_account_id: str
    from_iban: str
    from_name: str
    to_iban: str
    to_name: str
    to_bank_name: str | None = None
    easy_address: str | None
    is_own_account: bool
    amount: Amount
    fee: Amount
    currency: Currency
    type: TransferType
    purpose: TransferPurpose
    description: str
    status: TransferStatus
    execution_date: date
    maker_id: str
    approver_id: str | None
    reject_reason: str | None
    created_at: datetime
    sent_at: datetime | None
    # True once the status is `sent` and the core service, where it is involved, has accepted.
    is_accepted: bool = False
    # When a staff correction refunded the amount and the fee. It does not change `status`.
    corrected_at: datetime | None = None
    qr_session_id: str | None = None
    sale_reference: str | None = None
    invoice_reference: str | None = None
    # `will_be_queued` and `will_need_approval` predict the result of submitting the draft. Both are
    # False unless the status is `draft`.
    will_be_queued: bool = False
    will_need_approval: bool = False

    @computed_field  # type: ignore[prop-decorator]
    @property
    def total(self) -> Amount:
        return self.amount + self.fee


class TransferDetailResponse(TransferResponse):
    can_cancel: bool = False
    # `maker_name` and `approver_name` are None for an individual's transfer.
    maker_name: str | None = None
    approver_name: str | None = None


class TransferStatusGroup(StrEnum):
    WAITING = "waiting"
    SENT = "sent"
    UNSUCCESSFUL = "unsuccessful"


class TransferHistoryRequest(PageRequest):
    """`from` and `to` are inclusive dates in Istanbul time."""

    group: TransferStatusGroup | None = None
    first_day: StatementDate | None = Field(None, alias="from")
    last_day: StatementDate | None = Field(None, alias="to")
    search_text: Description | None = None


class IbanLookupRequest(Schema):
    iban: Iban


class IbanLookupResponse(Schema):
    bank_name: str | None
    is_own_bank: bool
    # None for another bank's IBAN, and for a Kervan IBAN that cannot receive payments.
    masked_name: str | None


class RecipientResponse(Schema):
    iban: str
    name: str
    bank_name: str | None
    currency: Currency
    easy_address: str | None
    is_kept: bool = False
    label: str | None = None


class KeptRecipientRequest(Schema):
    iban: Iban
    name: Name
    easy_address: EasyAddress | None = None
    currency: Currency = Currency.TRY
    label: Name | None = None


class EasyAddressLookupRequest(Schema):
    # Distinguishes a tax number that starts with 5 from a mobile number.
    kind: EasyAddressKind | None = None
    easy_address: EasyAddressText

    @field_validator("easy_address")
    @classmethod
    def normalize_address(cls, text: str, info: ValidationInfo) -> str:
        return normalize_easy_address(text, info.data.get("kind"))


class EasyAddressRegistrationRequest(Schema):
    account_id: Id


class EasyAddressRegistrationResponse(Schema):
    masked_phone: str
    account_id: str | None
    # True if the phone number resolves to an account that is not this customer's.
    is_registered_elsewhere: bool


class TransferLimitRequest(Schema):
    # None requests `max_daily_transfer_limit`.
    limit: PositiveAmount | None


class TransferLimitChangeRequest(TransferLimitRequest):
    # Required to increase the limit.
    proof: OtpProof | None = None


class PendingLimitRise(Schema):
    limit: Amount
    effective_at: datetime


class TransferLimitResponse(Schema):
    limit: Amount
    used_today: Amount
    remaining: Amount
    pending_rise: PendingLimitRise | None = Field(None, exclude_if=lambda rise: rise is None)


class IncomingPaymentRequest(Schema):
    reference: Id
    type: Literal["eft", "fast"]
    from_iban: Iban
    from_name: Name
    to_iban: Iban
    amount: PositiveAmount
    description: Description = ""


class IncomingPaymentResponse(Schema):
    status: Literal["accepted", "rejected"]
    reason: IncomingRejectReason | None


class PaymentReturnRequest(Schema):
    reference: Id
    reason: Description | None = None
