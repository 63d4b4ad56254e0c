"""Reads a table from a CSV or XLSX file, as people and spreadsheets save it."""

import csv
import io
import re
import zipfile
from collections import Counter
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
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
MAX_COLUMN_COUNT = 100
MAX_HEADING_LENGTH = 100
MAX_CELL_LENGTH = 5000
# A sheet that is formatted in advance has many of these.
MAX_EMPTY_ROW_COUNT = 100_000
# A cell with a formula, or with a text of its own, takes this many XML tags.
TAGS_PER_CELL = 8
STYLES_PATH = "xl/styles.xml"
MAX_STYLE_TAG_COUNT = 100_000
UNPACK_CHUNK_BYTE_COUNT = 256 * 1024

# A number in an XLSX cell stays a number, because its decimal separator is not in doubt.
Cell = str | float | int
RawRows = Iterable[Sequence[object]]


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

    @property
    def max_cell_count(self) -> int:
        """For all the sheets of a workbook."""
        return 60 * self.max_row_count

    @property
    def max_unpacked_byte_count(self) -> int:
        return 16 * self.max_byte_count

    @property
    def max_text_length(self) -> int:
        """For all cells. Those of a workbook can share one stored text."""
        return 4 * self.max_byte_count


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
    _require_at_most("byte_count", len(content), table_format.max_byte_count)
    if content.startswith(ZIP_SIGNATURE):
        return _build_table(table_format, {None: _read_sheet(content, table_format)})
    # With no sample to score, the first encoding that decodes every byte is chosen.
    match = from_bytes(content, cp_isolation=ENCODINGS, steps=1, chunk_size=1).best()
    if match is None or "\0" in str(match):
        raise FileUnreadableError("the file is not text in UTF-8, UTF-16 or Windows-1254")
    readers: dict[str | None, RawRows] = {
        item: csv.reader(io.StringIO(str(match), None), delimiter=item, skipinitialspace=True)
        for item in DELIMITERS
    }
    try:
        return _build_table(table_format, readers)
    except csv.Error as error:
        raise FileUnreadableError(f"the file is not valid CSV: {error}") from error


def _require_at_most(name: str, value: int, limit: int) -> None:
    if value > limit:
        raise FileTooLargeError(f"{name}={value} exceeds limit={limit}")


def _read_sheet(content: bytes, table_format: TableFormat) -> Iterator[Sequence[object]]:
    try:
        _check_workbook_size(content, table_format)
        sheet = load_workbook(io.BytesIO(content), read_only=True, data_only=True).worksheets[0]
        # The file's own dimension record can be too small, which would drop rows.
        sheet.reset_dimensions()
        yield from sheet.iter_rows(max_col=MAX_COLUMN_COUNT + 1, values_only=True)
    except FileTooLargeError:
        raise
    except Exception as error:
        # openpyxl has no error type of its own for a damaged file.
        raise FileUnreadableError("the file is not a readable XLSX workbook") from error


def _check_workbook_size(content: bytes, table_format: TableFormat) -> None:
    """Counting tags takes a hundredth of the time that parsing them does."""
    tag_counts: Counter[str] = Counter()
    cell_count = 0
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        byte_count = sum(item.file_size for item in archive.infolist())
        _require_at_most("unpacked_byte_count", byte_count, table_format.max_unpacked_byte_count)
        for item in archive.infolist():
            with archive.open(item) as part:
                previous_end = b""
                while chunk := part.read(UNPACK_CHUNK_BYTE_COUNT):
                    tag_counts[item.filename] += chunk.count(b"<")
                    cell_count += (previous_end + chunk).count(b"</c>")
                    previous_end = chunk[-3:]
    _require_at_most("cell_count", cell_count, table_format.max_cell_count)
    _require_at_most("tag_count", tag_counts.total(), TAGS_PER_CELL * table_format.max_cell_count)
    _require_at_most("style_tag_count", tag_counts[STYLES_PATH], MAX_STYLE_TAG_COUNT)


def _build_table(table_format: TableFormat, readers: Mapping[str | None, RawRows]) -> Table:
    fewest_missing = list(table_format.required_columns)
    for delimiter, reader in readers.items():
        rows = enumerate(reader, start=1)
        for number, values in islice(rows, MAX_HEADER_ROW_NUMBER):
            columns = [_find_column(table_format, value) for value in values[:MAX_COLUMN_COUNT]]
            missing = [name for name in table_format.required_columns if name not in columns]
            if missing:
                fewest_missing = min(fewest_missing, missing, key=len)
                continue
            _check_column_count(values)
            if repeated := [name for name in columns if name and columns.count(name) > 1]:
                raise FileHeaderError(f"row {number}: column {repeated[0]} is repeated")
            filled_rows = _list_filled_rows(table_format, rows)
            return Table(_build_rows(table_format, columns, filled_rows), delimiter)
    raise FileHeaderError(f"the header row lacks the columns {', '.join(fewest_missing)}")


def _find_column(table_format: TableFormat, heading: object) -> str | None:
    if not isinstance(heading, str) or len(heading) > MAX_HEADING_LENGTH:
        return None
    return table_format.columns_by_key.get(build_key(heading))


def _check_column_count(values: Sequence[object]) -> None:
    if any(values[MAX_COLUMN_COUNT:]):
        raise FileTooLargeError(f"a row has more than {MAX_COLUMN_COUNT} columns")


def _list_filled_rows(
    table_format: TableFormat, rows: Iterator[tuple[int, Sequence[object]]]
) -> list[tuple[int, Sequence[object]]]:
    """Check every limit before any cell is normalised, which is the slow step."""
    filled_rows = []
    text_length = 0
    for number, values in rows:
        _require_at_most("row_number", number, table_format.max_row_count + MAX_EMPTY_ROW_COUNT)
        if not any(values):
            continue
        _check_column_count(values)
        texts = [str(value) for value in values if value]
        _require_at_most("cell_length", max(map(len, texts)), MAX_CELL_LENGTH)
        text_length += sum(map(len, texts))
        _require_at_most("text_length", text_length, table_format.max_text_length)
        if any(text.strip() for text in texts):
            filled_rows.append((number, values))
            _require_at_most("row_count", len(filled_rows), table_format.max_row_count)
    if not filled_rows:
        raise FileEmptyError("the file has no rows below its header")
    return filled_rows


def _build_rows(
    table_format: TableFormat,
    columns: list[str | None],
    rows: list[tuple[int, Sequence[object]]],
) -> list[TableRow]:
    empty_cells: dict[str, Cell] = dict.fromkeys(table_format.columns_by_key.values(), "")
    table_rows = []
    for number, values in rows:
        pairs = zip(columns, values, strict=False)
        named_cells = {name: _normalize_cell(value) for name, value in pairs if name}
        has_extra_cells = any(_normalize_cell(value) != "" for value in values[len(columns) :])
        table_rows.append(TableRow(number, empty_cells | named_cells, has_extra_cells))
    return table_rows


def _normalize_cell(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        return value
    return "" if value is None else normalize_line(str(value))
