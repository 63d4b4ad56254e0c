from datetime import date, datetime

from pydantic import computed_field

from kervan.auth.schemas import OtpProof
from kervan.common.identifiers import Iban
from kervan.common.money import Amount, Currency, PositiveAmount
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.transfers.models import TransferPurpose, TransferStatus, TransferType


class TransferPreviewRequest(Schema):
    from_account_id: Id
    to_iban: Iban
    amount: PositiveAmount
    type: TransferType | None = None


class TransferPreviewResponse(Schema):
    type: TransferType
    # The first is the suggested one.
    available_types: list[TransferType]
    fee: Amount
    execution_date: date
    is_queued: bool
    shortfall: Amount | None


class TransferDraftRequest(TransferPreviewRequest):
    to_name: Name
    description: Description | None = None
    purpose: TransferPurpose | None = None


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
    # What submitting will lead to. Both are False unless the status is `draft`.
    will_be_queued: bool = False
    will_need_approval: bool = False

    @computed_field  # type: ignore[prop-decorator]
    @property
    def total(self) -> Amount:
        return self.amount + self.fee
