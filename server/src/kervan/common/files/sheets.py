"""The types, limits and errors that the CSV and XLSX readers share."""

from collections.abc import Callable, Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass, field

from kervan.common.errors import InvalidRequestError

MAX_COLUMN_COUNT = 100


class FileUnreadableError(InvalidRequestError):
    code = "file_unreadable"


class FileQuoteError(InvalidRequestError):
    code = "file_quote_unclosed"


class FileHeaderError(InvalidRequestError):
    code = "file_header_invalid"


class FileEmptyError(InvalidRequestError):
    code = "file_empty"


class FileTooLargeError(InvalidRequestError):
    code = "file_too_large"


@dataclass(frozen=True, slots=True, kw_only=True)
class FileLimits:
    max_row_count: int
    max_byte_count: int

    @property
    def max_cell_count(self) -> int:
        """The limit on the total number of cells in all sheets of a workbook."""
        return 60 * self.max_row_count

    @property
    def max_unpacked_byte_count(self) -> int:
        return 16 * self.max_byte_count

    @property
    def max_text_length(self) -> int:
        """The limit on the total length of all cells, which in XLSX can repeat a shared string."""
        return 4 * self.max_byte_count


@dataclass(frozen=True, slots=True)
class SheetRow:
    # The 1-based row number that a spreadsheet application shows.
    number: int
    values: Sequence[object]
    # True if the row is hidden or filtered out.
    is_hidden: bool = False
    hidden_column_indexes: Collection[int] = ()
    # The display format of each numeric cell, by column index.
    number_formats: Mapping[int, str] = field(default_factory=dict)
    # The indexes of the non-empty cells whose font is struck through.
    struck_column_indexes: Collection[int] = ()


@dataclass(frozen=True, slots=True)
class Sheet:
    """A worksheet, which has a `name`, or a CSV file as split by one `delimiter`."""

    # Each call returns a new iterator that starts at the first row.
    read_rows: Callable[[], Iterator[SheetRow]]
    name: str | None = None
    delimiter: str | None = None


def require_at_most(name: str, value: int, limit: int) -> None:
    if value > limit:
        raise FileTooLargeError(f"{name}={value} exceeds limit={limit}")
