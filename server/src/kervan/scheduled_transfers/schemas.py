from datetime import date, datetime

from kervan.auth.schemas import OtpProof
from kervan.common.identifiers import Iban
from kervan.common.money import Amount, Currency, PositiveAmount
from kervan.common.schemas import Description, Id, Schema
from kervan.scheduled_transfers.models import (
    AddressProblem,
    ScheduledRunStatus,
    ScheduleFrequency,
    ScheduleStatus,
)
from kervan.transfers.models import TransferPurpose, TransferStatus
from kervan.transfers.schemas import PaymentParties


class ScheduleDraftRequest(PaymentParties):
    """There is no `type` field: each run uses the type that is suggested when it executes."""

    amount: PositiveAmount
    description: Description | None = None
    purpose: TransferPurpose | None = None
    frequency: ScheduleFrequency
    start_date: date
    end_date: date | None = None


class ScheduleSubmitRequest(OtpProof):
    draft_id: Id


class ScheduleChange(Schema):
    amount: PositiveAmount | None = None
    # Accepts the new holder of the Kolay Adres. It must equal the schedule's `newHolderIban`.
    new_holder_iban: Iban | None = None


class ScheduleChangeRequest(ScheduleChange, OtpProof):
    pass


class ScheduleSkipRequest(Schema):
    # Identifies the run, so that a repeated request cannot skip the following one.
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
    # Why the Kolay Adres could not be used. It is cleared when the address resolves to the same
    # holder again, or when the maker accepts the new holder.
    address_problem: AddressProblem | None = None
    new_holder_iban: str | None = None
    new_holder_name: str | None = None


class ScheduledRunResponse(Schema):
    due_date: date
    status: ScheduledRunStatus
    transfer_id: str | None
    transfer_status: TransferStatus | None
    is_awaiting_core: bool | None = None
    # When a staff correction reversed the run's transfer.
    corrected_at: datetime | None = None
    error_code: str | None


class ScheduleDetailResponse(ScheduleResponse):
    can_manage: bool
    # True if the amount is above the maker's limit, so that each run will wait for approval.
    will_need_approval: bool
    can_change: bool = False
    # True if the amount is above the FAST limit, so that each run is an EFT.
    waits_for_business_day: bool = False
    upcoming_dates: list[date]
    # The latest runs, newest first.
    runs: list[ScheduledRunResponse]
