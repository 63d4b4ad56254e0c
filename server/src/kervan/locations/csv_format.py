"""Reads the bank's CSV of branches and ATMs, as a spreadsheet or a person saves it."""

import csv
import io
import re
from collections.abc import Callable, Iterator
from decimal import Decimal
from functools import partial
from typing import Any, TypeVar

from charset_normalizer import from_bytes

from kervan.common.schemas import normalize_line
from kervan.common.text import fold_for_search
from kervan.locations.cities import CITIES
from kervan.locations.models import Location, LocationKind

ValueT = TypeVar("ValueT")

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
ALWAYS_OPEN = "24/7"
HOURS_PATTERN = r"([0-9]{1,2})[:.]([0-5][0-9]) ?[-–—] ?([0-9]{1,2})[:.]([0-5][0-9])"


class LocationFileError(Exception):
    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))


def _build_key(text: str) -> str:
    """Ignore case, diacritics, spaces and punctuation: `Accepts Deposit` is `accepts_deposit`."""
    return re.sub(r"[\W_]", "", fold_for_search(text))


def _parse_text(max_length: int, text: str) -> str:
    if not 0 < len(text) <= max_length:
        raise ValueError(f"must have 1 to {max_length} characters")
    return text


def _parse_choice(choices: dict[str, ValueT], description: str, text: str) -> ValueT:
    if _build_key(text) not in choices:
        raise ValueError(f"must be {description}")
    return choices[_build_key(text)]


def _parse_degrees(minimum: int, maximum: int, text: str) -> Decimal:
    """The range is Türkiye's, which also catches most swapped latitudes and longitudes."""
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
CITY_NAMES = {_build_key(city.name): city.name for city in CITIES}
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
    **{_build_key(column): column for column in PARSERS},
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


def parse_locations(content: bytes) -> list[Location]:
    """Return every row, or raise with every problem. Rows are numbered as in a spreadsheet."""
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        raise LocationFileError(["the file is not text; save it as CSV in UTF-8"])
    try:
        columns, rows = _find_header(str(match))
        return _parse_rows(columns, rows)
    except csv.Error as error:
        raise LocationFileError([f"the file is not valid CSV: {error}"]) from error


def _find_header(text: str) -> tuple[list[str | None], Iterator[tuple[int, list[str]]]]:
    """Return the header's columns and the rows below it. The header decides the delimiter."""
    missing_columns = list(PARSERS)
    for delimiter in DELIMITERS:
        reader = csv.reader(io.StringIO(text, None), delimiter=delimiter, skipinitialspace=True)
        rows = enumerate(reader, start=1)
        for row_number, cells in rows:
            columns = [COLUMNS_BY_KEY.get(_build_key(cell)) for cell in cells]
            missing = [column for column in PARSERS if column not in columns]
            if missing:
                missing_columns = min(missing_columns, missing, key=len)
            elif repeated := [column for column in PARSERS if columns.count(column) > 1]:
                raise LocationFileError([f"row {row_number}: column {repeated[0]} is repeated"])
            else:
                return columns, rows
    raise LocationFileError([f"the header row lacks the columns {', '.join(missing_columns)}"])


def _parse_rows(columns: list[str | None], rows: Iterator[tuple[int, list[str]]]) -> list[Location]:
    locations: list[Location] = []
    problems: list[str] = []
    row_numbers_by_code: dict[str, int] = {}
    for row_number, raw_cells in rows:
        cells = [normalize_line(cell) for cell in raw_cells]
        if not any(cells):
            continue
        values, row_problems = _parse_row(columns, cells)
        if not row_problems:
            first_row_number = row_numbers_by_code.setdefault(values["code"], row_number)
            if first_row_number != row_number:
                row_problems.append(f"code={values['code']!r} is also in row {first_row_number}")
            locations.append(Location(**values))
        problems += [f"row {row_number}: {problem}" for problem in row_problems]
    if problems or not locations:
        raise LocationFileError(problems or ["the file has no rows below its header"])
    return locations


def _parse_row(columns: list[str | None], cells: list[str]) -> tuple[dict[str, Any], list[str]]:
    if any(cells[len(columns) :]):
        return {}, ["has more cells than the header; quote values that contain the delimiter"]
    texts = dict(zip(columns, cells, strict=False))
    values, problems = {}, []
    for column, parse_cell in PARSERS.items():
        text = texts.get(column, "")
        try:
            values[column] = parse_cell(text)
        except ValueError as error:
            problems.append(f"{column}={text[:80]!r} {error}")
    return values, problems
