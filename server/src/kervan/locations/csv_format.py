"""Parses the bank's CSV file of branches and ATMs, with English or Turkish headers."""

import re
from collections.abc import Callable
from decimal import Decimal
from functools import partial
from typing import Any, TypeVar

from kervan.common.errors import ApiError
from kervan.common.files.spreadsheets import TableFormat, TableRow, build_lookup_key, read_table
from kervan.locations.cities import CITIES
from kervan.locations.models import Location, LocationKind

ValueT = TypeVar("ValueT")

ALWAYS_OPEN = "24/7"
HOURS_PATTERN = r"([0-9]{1,2})[:.]([0-5][0-9]) ?[-–—] ?([0-9]{1,2})[:.]([0-5][0-9])"


class LocationFileError(Exception):
    def __init__(self, error_messages: list[str]) -> None:
        super().__init__("\n".join(error_messages))


def _parse_text(max_length: int, text: str) -> str:
    if not 0 < len(text) <= max_length:
        raise ValueError(f"must have 1 to {max_length} characters")
    return text


def _parse_choice(choices: dict[str, ValueT], description: str, text: str) -> ValueT:
    if build_lookup_key(text) not in choices:
        raise ValueError(f"must be {description}")
    return choices[build_lookup_key(text)]


def _parse_degrees(minimum: int, maximum: int, text: str) -> Decimal:
    """Parse degrees within Türkiye's range, which also rejects most swapped coordinates."""
    if re.fullmatch(r"\+?[0-9]{1,2}([.,][0-9]{1,20})?([eE]\+?0?[01])?", text):
        degrees = round(Decimal(text.replace(",", ".")), 6)
        if minimum <= degrees <= maximum:
            return degrees
    raise ValueError(f"must be decimal degrees from {minimum} to {maximum}")


def _parse_hours(text: str) -> str:
    if text.replace(" ", "") in (ALWAYS_OPEN, "7/24"):
        return ALWAYS_OPEN
    if match := re.fullmatch(HOURS_PATTERN, text):
        opening, closing = f"{match[1]:0>2}:{match[2]}", f"{match[3]:0>2}:{match[4]}"
        if opening < closing <= "24:00":
            return f"{opening}-{closing}"
    raise ValueError("must be 24/7 or a range within one day, such as 09:00-17:00")


KINDS = {"branch": LocationKind.BRANCH, "sube": LocationKind.BRANCH, "atm": LocationKind.ATM}
CITY_NAMES = {build_lookup_key(city.name): city.name for city in CITIES}
FLAGS = {
    **dict.fromkeys(["yes", "y", "true", "1", "evet", "dogru"], True),
    **dict.fromkeys(["no", "n", "false", "0", "hayir", "yanlis"], False),
}
PARSERS: dict[str, Callable[[str], Any]] = {
    "code": partial(_parse_text, 64),
    "kind": partial(_parse_choice, KINDS, "branch or atm"),
    "name": partial(_parse_text, 255),
    "city": partial(_parse_choice, CITY_NAMES, "one of the 81 provinces"),
    "address": partial(_parse_text, 255),
    "latitude": partial(_parse_degrees, 35, 43),
    "longitude": partial(_parse_degrees, 25, 45),
    "hours": _parse_hours,
    "accepts_deposit": partial(_parse_choice, FLAGS, "yes or no"),
}
COLUMNS_BY_KEY = {
    **{build_lookup_key(column): column for column in PARSERS},
    "kod": "code",
    "tur": "kind",
    "ad": "name",
    "il": "city",
    "adres": "address",
    "enlem": "latitude",
    "lat": "latitude",
    "boylam": "longitude",
    "lng": "longitude",
    "calismasaatleri": "hours",
    "parayatirma": "accepts_deposit",
}
LOCATION_FILE = TableFormat(
    COLUMNS_BY_KEY, list(PARSERS), max_row_count=100_000, max_byte_count=50 * 1024 * 1024
)


def parse_locations(content: bytes) -> list[Location]:
    """Return every row, or raise with all row errors. Row numbers match a spreadsheet's."""
    try:
        rows = read_table(content, LOCATION_FILE).rows
    except ApiError as error:
        raise LocationFileError([error.detail]) from error

    locations: list[Location] = []
    error_messages: list[str] = []
    row_numbers_by_code: dict[str, int] = {}
    for row in rows:
        values, row_error_messages = _parse_row(row)
        if not row_error_messages:
            first_row_number = row_numbers_by_code.setdefault(values["code"], row.number)
            if first_row_number != row.number:
                row_error_messages.append(
                    f"code={values['code']!r} is also in row {first_row_number}"
                )
            locations.append(Location(**values))
        error_messages += [f"row {row.number}: {message}" for message in row_error_messages]
    if error_messages:
        raise LocationFileError(error_messages)
    return locations


def _parse_row(row: TableRow) -> tuple[dict[str, Any], list[str]]:
    if row.has_extra_cells:
        return {}, ["has more cells than the header; quote values that contain the delimiter"]
    values, error_messages = {}, []
    for column, parse_cell in PARSERS.items():
        text = str(row.cells[column])
        try:
            values[column] = parse_cell(text)
        except ValueError as error:
            error_messages.append(f"{column}={text[:80]!r} {error}")
    return values, error_messages
