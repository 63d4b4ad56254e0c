"""Reads a table from a CSV or XLSX file, detecting its encoding, delimiter and header row."""

import csv
import io
import re
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from itertools import islice

from charset_normalizer import from_bytes

from kervan.common.files.sheets import (
    MAX_COLUMN_COUNT,
    FileEmptyError,
    FileHeaderError,
    FileLimits,
    FileQuoteError,
    FileTooLargeError,
    FileUnreadableError,
    Sheet,
    SheetRow,
    require_at_most,
)
from kervan.common.files.workbooks import list_worksheets
from kervan.common.schemas import normalize_line
from kervan.common.text import fold_for_search

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
ZIP_SIGNATURE = b"PK\x03\x04"
# This exceeds every `max_byte_count`, so that a slightly oversized file gets `file_too_large`
# instead of a 413.
MAX_SPREADSHEET_UPLOAD_BYTE_COUNT = 7 * 1024 * 1024
MAX_HEADER_ROW_NUMBER = 50
MAX_HEADING_LENGTH = 100
MAX_CELL_LENGTH = 5000
# A pre-formatted sheet can contain many empty rows.
MAX_EMPTY_ROW_COUNT = 100_000
# Inside a quoted cell, a line with at least two delimiters and this many digits is assumed to be a
# separate CSV record, which became part of the cell because of an unclosed quote.
MIN_RECORD_DIGIT_COUNT = 10

# A numeric XLSX cell is not converted to text, which would make its decimal separator ambiguous.
Cell = str | float | int


@dataclass(frozen=True, slots=True)
class TableFormat(FileLimits):
    # Maps the normalised form of each accepted heading to its column name.
    columns_by_key: Mapping[str, str]
    required_columns: Collection[str]


@dataclass(frozen=True, slots=True)
class TableRow:
    # The 1-based row number that a spreadsheet application shows.
    number: int
    cells: dict[str, Cell]
    # True if the row has more cells than the header, usually because of an unquoted delimiter.
    has_extra_cells: bool


@dataclass(frozen=True, slots=True)
class Table:
    rows: list[TableRow]
    # None for an XLSX file.
    delimiter: str | None


def build_lookup_key(text: str) -> str:
    """Remove case, diacritics, spaces and punctuation: `Alıcı Adı` becomes `aliciadi`."""
    return re.sub(r"[\W_]", "", fold_for_search(text))


def list_sheets(content: bytes, limits: FileLimits) -> list[Sheet]:
    """Return a workbook's visible sheets or, for a CSV file, one sheet per candidate delimiter."""
    require_at_most("byte_count", len(content), limits.max_byte_count)
    if content.startswith(ZIP_SIGNATURE):
        return list_worksheets(content, limits)
    # `steps` and `chunk_size` disable scoring, so the first encoding that decodes the file is used.
    match = from_bytes(content, cp_isolation=ENCODINGS, steps=1, chunk_size=1).best()
    if match is None or "\0" in str(match):
        raise FileUnreadableError("the file is not text in UTF-8, UTF-16 or Windows-1254")
    return [Sheet(partial(_read_csv_rows, str(match), item), delimiter=item) for item in DELIMITERS]


def read_table(content: bytes, table_format: TableFormat) -> Table:
    """Return the non-empty rows below the first header that has all required columns."""
    fewest_missing = list(table_format.required_columns)
    for sheet in list_sheets(content, table_format):
        rows = sheet.read_rows()
        for header in islice(rows, MAX_HEADER_ROW_NUMBER):
            headings = header.values[:MAX_COLUMN_COUNT]
            columns = [_find_column(table_format, heading) for heading in headings]
            missing = [name for name in table_format.required_columns if name not in columns]
            if missing:
                fewest_missing = min(fewest_missing, missing, key=len)
                continue
            check_column_count(header)
            if repeated := [name for name in columns if name and columns.count(name) > 1]:
                raise FileHeaderError(f"row {header.number}: column {repeated[0]} is repeated")
            filled_rows = list_non_empty_rows(table_format, rows)
            return Table(_build_rows(table_format, columns, filled_rows), sheet.delimiter)
    raise FileHeaderError(f"the header row lacks the columns {', '.join(fewest_missing)}")


def check_column_count(row: SheetRow) -> None:
    if any(row.values[MAX_COLUMN_COUNT:]):
        raise FileTooLargeError(f"a row has more than {MAX_COLUMN_COUNT} columns")


def list_non_empty_rows(limits: FileLimits, rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Return the non-empty `rows`. It checks `limits` before the slow normalisation of cells."""
    filled_rows = []
    text_length = 0
    for row in rows:
        require_at_most("row_number", row.number, limits.max_row_count + MAX_EMPTY_ROW_COUNT)
        if not any(row.values):
            continue
        check_column_count(row)
        texts = [str(value) for value in row.values if value]
        require_at_most("cell_length", max(map(len, texts)), MAX_CELL_LENGTH)
        text_length += sum(map(len, texts))
        require_at_most("text_length", text_length, limits.max_text_length)
        if any(text.strip() for text in texts):
            filled_rows.append(row)
            require_at_most("row_count", len(filled_rows), limits.max_row_count)
    if not filled_rows:
        raise FileEmptyError("the file has no rows below its header")
    return filled_rows


def normalize_cell(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        return value
    return "" if value is None else normalize_line(str(value))


def has_cells_beyond(row: SheetRow, column_count: int) -> bool:
    return any(normalize_cell(value) != "" for value in row.values[column_count:])


def _read_csv_rows(text: str, delimiter: str) -> Iterator[SheetRow]:
    reader = csv.reader(io.StringIO(text, None), delimiter=delimiter, skipinitialspace=True)
    number = line_count = 0
    try:
        for number, values in enumerate(reader, start=1):
            if reader.line_num > line_count + 1 and _has_enclosed_record(values, delimiter):
                raise _build_quote_error(number)
            line_count = reader.line_num
            yield SheetRow(number, values)
    except csv.Error as error:
        if reader.line_num > line_count + 1:
            raise _build_quote_error(number + 1) from error
        raise FileUnreadableError(f"the file is not valid CSV: {error}") from error


def _has_enclosed_record(values: Sequence[str], delimiter: str) -> bool:
    """Return whether a multi-line cell contains a line that looks like a record.

    This detects an unclosed quote that a later quote closes, which the `strict` mode of
    `csv.reader` accepts.
    """
    return any(
        line.count(delimiter) >= 2 and sum(map(str.isdigit, line)) >= MIN_RECORD_DIGIT_COUNT
        for value in values
        if "\n" in value
        for line in value.split("\n")
    )


def _build_quote_error(row_number: int) -> FileQuoteError:
    return FileQuoteError(
        f"row {row_number}: a quote is not closed", values={"rowNumber": str(row_number)}
    )


def _find_column(table_format: TableFormat, heading: object) -> str | None:
    if not isinstance(heading, str) or len(heading) > MAX_HEADING_LENGTH:
        return None
    return table_format.columns_by_key.get(build_lookup_key(heading))


def _build_rows(
    table_format: TableFormat, columns: list[str | None], rows: list[SheetRow]
) -> list[TableRow]:
    empty_cells: dict[str, Cell] = dict.fromkeys(table_format.columns_by_key.values(), "")
    table_rows = []
    for row in rows:
        pairs = zip(columns, row.values, strict=False)
        named_cells = {name: normalize_cell(value) for name, value in pairs if name}
        has_extra_cells = has_cells_beyond(row, len(columns))
        table_rows.append(TableRow(row.number, empty_cells | named_cells, has_extra_cells))
    return table_rows
