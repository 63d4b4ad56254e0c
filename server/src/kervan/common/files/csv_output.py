"""Writes CSV with the delimiter and decimal separator of the user's language."""

import csv
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal

from kervan.common.text import Language

DELIMITERS = {Language.TR: ";", Language.EN: ","}
DECIMAL_MARKS = {Language.TR: ",", Language.EN: "."}
# Without a byte order mark, Excel decodes the file with the system's code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_csv_rows(rows: Iterable[Sequence[object]], language: Language) -> str:
    """Format `rows` as CSV. Text that starts like a formula is escaped with an apostrophe."""
    decimal_mark = DECIMAL_MARKS[language]

    def format_cell(value: object) -> str:
        if isinstance(value, Decimal):
            return f"{value:f}".replace(".", decimal_mark)
        text = str(value)
        return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text

    buffer = io.StringIO()
    # Every cell is quoted, so that a reader that assumes the other delimiter splits no text.
    writer = csv.writer(buffer, delimiter=DELIMITERS[language], quoting=csv.QUOTE_ALL)
    writer.writerows(map(format_cell, row) for row in rows)
    return buffer.getvalue()
