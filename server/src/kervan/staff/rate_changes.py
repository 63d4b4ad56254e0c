"""A change of a published financing rate, which a second employee approves."""

from datetime import date
from decimal import Decimal

from pydantic import BaseModel

from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.loans.published_rates import PublishedRate, RateCategory, get_effective_rate
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.effective_dates import localize_date, require_effective_date
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff_approvals.models import StaffApproval

CATEGORY_NAMES = {
    RateCategory.GENERAL_GOODS: LocalizedText("İhtiyaç finansmanı", "General goods"),
    RateCategory.VEHICLE: LocalizedText("Taşıt finansmanı", "Vehicle"),
    RateCategory.HOUSING: LocalizedText("Konut finansmanı", "Housing"),
    RateCategory.COMMERCIAL: LocalizedText("Ticari finansman", "Commercial"),
}
RATE_UNCHANGED = LocalizedText(
    "O tarihte zaten bu oran geçerli.", "This rate already applies on that date."
)
RATE_CHANGED = LocalizedText(
    "Önceki oran, talep açıldıktan sonra değişti. Talebi reddedip yeniden açın.",
    "The previous rate changed after this request was made. Reject it and ask again.",
)


class RateChange(BaseModel):
    category: RateCategory
    effective_date: date
    previous_rate: Decimal
    new_rate: Decimal


def localize_rate(rate: Decimal) -> LocalizedText:
    """Format `rate` as a percentage with at least two decimal places."""
    percent = (rate * 100).normalize()
    number = f"{percent:.2f}" if round(percent, 2) == percent else f"{percent:f}"
    return LocalizedText(f"%{number.replace('.', ',')}", f"{number}%")


def request_rate_change(
    transaction: Transaction,
    staff_user: StaffUser,
    category: RateCategory,
    new_rate: Decimal,
    effective_date: date,
    reason: str,
) -> StaffApproval:
    require_effective_date(transaction, effective_date)
    previous_rate = get_effective_rate(transaction, category, effective_date)
    if new_rate == previous_rate:
        raise ActionConflictError(f"new_rate={new_rate} already applies", RATE_UNCHANGED)
    change = RateChange(
        category=category,
        effective_date=effective_date,
        previous_rate=previous_rate,
        new_rate=new_rate,
    )
    return RATE_CHANGE.request_approval(
        transaction, staff_user, change, subject_id=category, customer_id=None, reason=reason
    )


def _list_rate_change_rows(_: Transaction, change: RateChange) -> DetailRows:
    return [
        (LocalizedText("Ürün", "Product"), CATEGORY_NAMES[change.category]),
        (
            LocalizedText("Önceki aylık oran", "Previous monthly rate"),
            localize_rate(change.previous_rate),
        ),
        (LocalizedText("Yeni aylık oran", "New monthly rate"), localize_rate(change.new_rate)),
        (LocalizedText("Yürürlük tarihi", "Effective date"), localize_date(change.effective_date)),
    ]


def _publish_rate(transaction: Transaction, decision: Decision[RateChange]) -> None:
    change = decision.payload
    require_effective_date(transaction, change.effective_date)
    rate = get_effective_rate(transaction, change.category, change.effective_date)
    if rate != change.previous_rate:
        raise ActionConflictError(
            f"previous_rate={change.previous_rate} is now {rate}", RATE_CHANGED
        )
    transaction.insert_record(
        PublishedRate(
            category=change.category,
            monthly_profit_rate=change.new_rate,
            effective_date=change.effective_date,
            created_at=transaction.now,
        )
    )


RATE_CHANGE = ApprovalKind(
    name="rate_change",
    title=LocalizedText("Finansman oranı değişikliği", "Financing rate change"),
    role=StaffRole.OPERATIONS,
    payload_type=RateChange,
    list_rows=_list_rate_change_rows,
    apply=_publish_rate,
)
