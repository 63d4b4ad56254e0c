from datetime import date

from kervan.auth.schemas import OtpProof
from kervan.common.identifiers import Iban
from kervan.common.money import Amount, Currency, PositiveAmount
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.scheduled_transfers.models import ScheduledRunStatus, ScheduleFrequency, ScheduleStatus
from kervan.transfers.easy_address_format import EasyAddress
from kervan.transfers.models import TransferPurpose, TransferStatus


class ScheduleDraftRequest(Schema):
    """It has no type: each run takes the one suggested on its day."""

    from_account_id: Id
    to_iban: Iban
    to_name: Name
    easy_address: EasyAddress | None = None
    amount: PositiveAmount
    description: Description | None = None
    purpose: TransferPurpose | None = None
    frequency: ScheduleFrequency
    start_date: date
    end_date: date | None = None


class ScheduleSubmitRequest(OtpProof):
    draft_id: Id


class ScheduleSkipRequest(Schema):
    # Names the run, so that a repeated request cannot skip the one after it.
    due_date: date


class ScheduleResponse(Schema):
    id: str
    from_account_id: str
    to_iban: str
    to_name: str
    to_bank_name: str | None = None
    easy_address: str | None
    amount: Amount
    currency: Currency
    estimated_fee: Amount
    purpose: TransferPurpose | None
    description: str
    frequency: ScheduleFrequency
    start_date: date
    end_date: date | None
    status: ScheduleStatus
    next_date: date | None


class ScheduledRunResponse(Schema):
    due_date: date
    status: ScheduledRunStatus
    transfer_id: str | None
    transfer_status: TransferStatus | None
    error_code: str | None


class ScheduleDetailResponse(ScheduleResponse):
    can_manage: bool
    # True if the amount is above the maker's limit, so that each run will wait for approval.
    will_need_approval: bool
    upcoming_dates: list[date]
    # The latest ones, newest first.
    runs: list[ScheduledRunResponse]
