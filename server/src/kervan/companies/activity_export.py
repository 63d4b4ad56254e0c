"""The activity log as a CSV file, read one page to a transaction."""

import csv
import io
from collections.abc import AsyncIterator, Iterable, Sequence

from kervan.auth.caller import Caller
from kervan.auth.policy import Capability
from kervan.common.calendar import ISTANBUL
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
# What a spreadsheet in each language expects.
DELIMITERS = {Language.TR: ";", Language.EN: ","}
DECIMAL_MARKS = {Language.TR: ",", Language.EN: "."}
# Without it, Excel reads the file in the system's code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")


async def stream_activity_file(
    caller: Caller, activity_filter: ActivityFilter, language: Language
) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + _format_rows([HEADINGS[language]], language)
    query = ActivityListRequest(**dict(activity_filter))
    # Set afterwards, because it is above the most that a client may ask for.
    query.limit = EXPORT_PAGE_SIZE
    while True:
        page = await caller.run_long_action(Capability.MANAGE_USERS, list_activity, query)
        yield _format_rows((_build_row(event, language) for event in page.items), language)
        if page.next_cursor is None:
            return
        query.cursor = page.next_cursor


def _build_row(event: ActivityResponse, language: Language) -> list[str]:
    amount = "" if event.amount is None else f"{event.amount:f}"
    return [
        f"{event.created_at.astimezone(ISTANBUL):%Y-%m-%d %H:%M:%S}",
        _escape_formula(event.actor_name or BANK_NAME),
        event.action,
        amount.replace(".", DECIMAL_MARKS[language]),
        event.currency or "",
        _escape_formula(event.counterparty or ""),
        " | ".join(map(_format_difference, event.differences)),
    ]


def _format_difference(difference: Difference) -> str:
    field = (
        f"{difference.field} ({difference.currency})" if difference.currency else difference.field
    )
    return f"{field}: {difference.before or '-'} → {difference.after}"


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _format_rows(rows: Iterable[Sequence[str]], language: Language) -> str:
    """Quoting every cell keeps a text in one cell under the other delimiter too."""
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=DELIMITERS[language], quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue()
