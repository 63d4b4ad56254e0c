"""Declares and revokes holidays. Both reschedule queued EFTs, so both need a second approval."""

from datetime import date

from pydantic import BaseModel
from sqlalchemy import delete, update

from kervan.common.business_days import DeclaredHoliday, load_business_calendar
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.effective_dates import localize_date, require_effective_date
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff_approvals.models import StaffApproval
from kervan.transfers.models import Transfer, TransferStatus, TransferType
from kervan.transfers.terms import get_execution_date

DURATION_NAMES = {
    False: LocalizedText("Tam gün", "Full day"),
    True: LocalizedText("Yarım gün", "Half day"),
}
ALREADY_HOLIDAY = LocalizedText(
    "Bu gün zaten tatil veya hafta sonu.", "This day is already a holiday or a weekend."
)
NOT_DECLARED = LocalizedText(
    "Bu tatil bu arada kaldırıldı.", "This holiday was removed in the meantime."
)


class Holiday(BaseModel):
    day: date
    name: str
    is_half_day: bool


def request_declaration(
    transaction: Transaction, staff_user: StaffUser, holiday: Holiday
) -> StaffApproval:
    _require_declarable(transaction, holiday)
    return HOLIDAY_DECLARATION.request_approval(
        transaction, staff_user, holiday, subject_id=str(holiday.day), customer_id=None
    )


def request_revocation(
    transaction: Transaction, staff_user: StaffUser, holiday_id: str
) -> StaffApproval:
    declared = transaction.get_record(DeclaredHoliday, holiday_id)
    require_effective_date(transaction, declared.day)
    holiday = Holiday.model_validate(declared, from_attributes=True)
    return HOLIDAY_REVOCATION.request_approval(
        transaction, staff_user, holiday, subject_id=holiday_id, customer_id=None
    )


def _require_declarable(transaction: Transaction, holiday: Holiday) -> None:
    """Raise if the day is already a holiday, unless a half day is being extended to a full day."""
    require_effective_date(transaction, holiday.day)
    calendar = load_business_calendar(transaction)
    repeats_half_day = holiday.is_half_day and calendar.is_half_day(holiday.day)
    if repeats_half_day or not calendar.is_business_day(holiday.day):
        raise ActionConflictError(f"day={holiday.day} is already a holiday", ALREADY_HOLIDAY)


def _declare_holiday(transaction: Transaction, decision: Decision[Holiday]) -> None:
    holiday = decision.payload
    _require_declarable(transaction, holiday)
    transaction.execute(delete(DeclaredHoliday).where(DeclaredHoliday.day == holiday.day))
    transaction.insert_record(DeclaredHoliday(**dict(holiday), created_at=transaction.now))
    _reschedule_queued_transfers(transaction)


def _revoke_holiday(transaction: Transaction, decision: Decision[Holiday]) -> None:
    require_effective_date(transaction, decision.payload.day)
    holiday_id = decision.approval.subject_id
    statement = delete(DeclaredHoliday).where(DeclaredHoliday.id == holiday_id)
    if not transaction.execute(statement).rowcount:
        raise ActionConflictError(f"holiday_id={holiday_id} no longer exists", NOT_DECLARED)
    _reschedule_queued_transfers(transaction)


def _reschedule_queued_transfers(transaction: Transaction) -> None:
    """Set the execution date of every queued EFT from the updated business calendar."""
    transaction.execute(
        update(Transfer).where(Transfer.status == TransferStatus.QUEUED),
        execution_date=get_execution_date(transaction, TransferType.EFT),
    )


def _list_holiday_rows(_: Transaction, holiday: Holiday) -> DetailRows:
    return [
        (LocalizedText("Tarih", "Date"), localize_date(holiday.day)),
        (LocalizedText("Ad", "Name"), holiday.name),
        (LocalizedText("Süre", "Length"), DURATION_NAMES[holiday.is_half_day]),
    ]


HOLIDAY_DECLARATION = ApprovalKind(
    name="holiday_declaration",
    title=LocalizedText("Ek tatil", "Extra holiday"),
    role=StaffRole.OPERATIONS,
    payload_type=Holiday,
    list_rows=_list_holiday_rows,
    apply=_declare_holiday,
)
HOLIDAY_REVOCATION = ApprovalKind(
    name="holiday_revocation",
    title=LocalizedText("Ek tatilin kaldırılması", "Removal of an extra holiday"),
    role=StaffRole.OPERATIONS,
    payload_type=Holiday,
    list_rows=_list_holiday_rows,
    apply=_revoke_holiday,
)
