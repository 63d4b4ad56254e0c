"""Streams the activity log as CSV, reading each page in its own transaction."""

from collections.abc import AsyncIterator

from kervan.auth.caller import Caller
from kervan.auth.policy import Capability
from kervan.common.calendar import ISTANBUL
from kervan.common.files.csv_output import BYTE_ORDER_MARK, format_csv_rows
from kervan.common.text import Language
from kervan.companies.activity import list_activity
from kervan.companies.notices import BANK_NAME
from kervan.companies.schemas import (
    ActivityFilter,
    ActivityListRequest,
    ActivityResponse,
    Difference,
)

EXPORT_PAGE_SIZE = 2000
HEADINGS = {
    Language.TR: [
        "Tarih",
        "Kullanıcı",
        "İşlem kodu",
        "Tutar",
        "Para birimi",
        "İlgili",
        "Değişiklik",
    ],
    Language.EN: ["Time", "User", "Action code", "Amount", "Currency", "Subject", "Change"],
}


async def stream_activity_file(
    caller: Caller, activity_filter: ActivityFilter, language: Language
) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + format_csv_rows([HEADINGS[language]], language)
    query = ActivityListRequest(**dict(activity_filter))
    # Assigned after validation, because EXPORT_PAGE_SIZE exceeds the maximum of `limit`.
    query.limit = EXPORT_PAGE_SIZE
    while True:
        page = await caller.run_long_action(Capability.MANAGE_USERS, list_activity, query)
        yield format_csv_rows(map(_build_row, page.items), language)
        if page.next_cursor is None:
            return
        query.cursor = page.next_cursor


def _build_row(event: ActivityResponse) -> list[object]:
    return [
        f"{event.created_at.astimezone(ISTANBUL):%Y-%m-%d %H:%M:%S}",
        event.actor_name or BANK_NAME,
        event.action,
        "" if event.amount is None else event.amount,
        event.currency or "",
        event.counterparty or "",
        " | ".join(map(_format_difference, event.differences)),
    ]


def _format_difference(difference: Difference) -> str:
    field = (
        f"{difference.field} ({difference.currency})" if difference.currency else difference.field
    )
    return f"{field}: {difference.before or '-'} → {difference.after}"
