"""Reads a table from a CSV or XLSX file, as people and spreadsheets save it."""

import csv
import io
import re
import zipfile
from collections.abc import Collection, Iterable, Iterator, Mapping
from dataclasses import dataclass
from itertools import islice

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from kervan.common.errors import InvalidRequestError
from kervan.common.schemas import normalize_line
from kervan.common.text import fold_for_search

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
ZIP_SIGNATURE = b"PK\x03\x04"
# Above any file limit, so that a file somewhat too large gets the error that names its limit.
MAX_SPREADSHEET_UPLOAD_BYTE_COUNT = 7 * 1024 * 1024
MAX_HEADER_ROW_NUMBER = 50
MAX_SHEET_COLUMN_COUNT = 50
MAX_SHEET_ROW_NUMBER = 100_000

# A number in an XLSX cell stays a number, because its decimal separator is not in doubt.
Cell = str | float | int


class FileUnreadableError(InvalidRequestError):
    code = "file_unreadable"


class FileHeaderError(InvalidRequestError):
    code = "file_header_invalid"


class FileEmptyError(InvalidRequestError):
    code = "file_empty"


class FileTooLargeError(InvalidRequestError):
    code = "file_too_large"


@dataclass(frozen=True, slots=True)
class TableFormat:
    # Column names by the `build_key` of each heading that they accept.
    columns_by_key: Mapping[str, str]
    required_columns: Collection[str]
    max_row_count: int
    max_byte_count: int


@dataclass(frozen=True, slots=True)
class TableRow:
    # As a spreadsheet numbers it.
    number: int
    cells: dict[str, Cell]
    # True if it has more cells than the header, as an unquoted delimiter causes.
    has_extra_cells: bool


@dataclass(frozen=True, slots=True)
class Table:
    rows: list[TableRow]
    # None for an XLSX file.
    delimiter: str | None


def build_key(text: str) -> str:
    """Ignore case, diacritics, spaces and punctuation: `Alıcı Adı` is `aliciadi`."""
    return re.sub(r"[\W_]", "", fold_for_search(text))


def read_table(content: bytes, table_format: TableFormat) -> Table:
    """Skip whatever is above the header, and empty rows. The header decides the delimiter."""
    _require_size(len(content), table_format)
    if content.startswith(ZIP_SIGNATURE):
        return _build_table(table_format, {None: iter(_read_sheet(content, table_format))})
    # Windows-1254 accepts almost any bytes, so it is right only when the others are not.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    match = min(matches, key=lambda item: item.encoding == "cp1254", default=None)
    if match is None or "\0" in str(match):
        raise FileUnreadableError("the file is not text in UTF-8, UTF-16 or Windows-1254")
    readers: dict[str | None, Iterator[Iterable[object]]] = {
        item: csv.reader(io.StringIO(str(match), None), delimiter=item, skipinitialspace=True)
        for item in DELIMITERS
    }
    try:
        return _build_table(table_format, readers)
    except csv.Error as error:
        raise FileUnreadableError(f"the file is not valid CSV: {error}") from error


def _require_size(byte_count: int, table_format: TableFormat) -> None:
    if byte_count > table_format.max_byte_count:
        raise FileTooLargeError(f"byte_count={byte_count} exceeds {table_format.max_byte_count}")


def _read_sheet(content: bytes, table_format: TableFormat) -> list[tuple[object, ...]]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            _require_size(sum(item.file_size for item in archive.infolist()), table_format)
        sheet = load_workbook(io.BytesIO(content), read_only=True, data_only=True).worksheets[0]
        # The file's own dimension record can be too small, which would drop rows.
        sheet.reset_dimensions()
        rows = sheet.iter_rows(max_col=MAX_SHEET_COLUMN_COUNT, values_only=True)
        values: list[tuple[object, ...]] = list(islice(rows, MAX_SHEET_ROW_NUMBER + 1))
    except FileTooLargeError:
        raise
    except Exception as error:
        # openpyxl has no error type of its own for a damaged file.
        raise FileUnreadableError("the file is not a readable XLSX workbook") from error
    if len(values) > MAX_SHEET_ROW_NUMBER:
        raise FileTooLargeError(f"the sheet goes past row {MAX_SHEET_ROW_NUMBER}")
    return values


def _build_table(
    table_format: TableFormat, readers: Mapping[str | None, Iterator[Iterable[object]]]
) -> Table:
    fewest_missing = list(table_format.required_columns)
    for delimiter, reader in readers.items():
        rows = enumerate(map(_normalize_cells, reader), start=1)
        for number, cells in islice(rows, MAX_HEADER_ROW_NUMBER):
            columns = [table_format.columns_by_key.get(build_key(str(cell))) for cell in cells]
            missing = [name for name in table_format.required_columns if name not in columns]
            if missing:
                fewest_missing = min(fewest_missing, missing, key=len)
            elif repeated := [name for name in columns if name and columns.count(name) > 1]:
                raise FileHeaderError(f"row {number}: column {repeated[0]} is repeated")
            else:
                return Table(_collect_rows(table_format, columns, rows), delimiter)
    raise FileHeaderError(f"the header row lacks the columns {', '.join(fewest_missing)}")


def _normalize_cells(values: Iterable[object]) -> list[Cell]:
    return [_normalize_cell(value) for value in values]


def _normalize_cell(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        return value
    return "" if value is None else normalize_line(str(value))


def _collect_rows(
    table_format: TableFormat, columns: list[str | None], rows: Iterator[tuple[int, list[Cell]]]
) -> list[TableRow]:
    empty_cells: dict[str, Cell] = dict.fromkeys(table_format.columns_by_key.values(), "")
    table_rows: list[TableRow] = []
    for number, cells in rows:
        if all(cell == "" for cell in cells):
            continue
        if len(table_rows) == table_format.max_row_count:
            raise FileTooLargeError(f"the file has more than {table_format.max_row_count} rows")
        named_cells = {name: cell for name, cell in zip(columns, cells, strict=False) if name}
        has_extra_cells = any(cell != "" for cell in cells[len(columns) :])
        table_rows.append(TableRow(number, empty_cells | named_cells, has_extra_cells))
    if not table_rows:
        raise FileEmptyError("the file has no rows below its header")
    return table_rows
