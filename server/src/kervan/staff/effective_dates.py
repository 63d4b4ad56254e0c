"""Validates and formats the effective date of a rate or holiday change."""

from datetime import date, timedelta

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.staff.errors import ActionConflictError

MAX_LEAD_TIME = timedelta(days=366)
DATE_HAS_PASSED = LocalizedText(
    "Bu tarih geçti. Değişiklik en erken bugünden geçerli olabilir.",
    "This date has passed. A change can apply from today at the earliest.",
)
DATE_TOO_LATE = LocalizedText(
    "Tarih en fazla bir yıl sonrası olabilir.", "The date can be at most one year from today."
)


def require_effective_date(transaction: Transaction, day: date) -> None:
    today = get_local_date(transaction.now)
    if day < today:
        raise ActionConflictError(f"day={day} is before today={today}", DATE_HAS_PASSED)
    if day > today + MAX_LEAD_TIME:
        raise ActionConflictError(f"day={day} is over a year after today={today}", DATE_TOO_LATE)


def localize_date(day: date) -> LocalizedText:
    return LocalizedText(f"{day:%d.%m.%Y}", f"{day:%d/%m/%Y}")
