"""Writes CSV as a spreadsheet in the user's language expects it."""

import csv
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal

from kervan.common.text import Language

DELIMITERS = {Language.TR: ";", Language.EN: ","}
DECIMAL_MARKS = {Language.TR: ",", Language.EN: "."}
# Without it, Excel reads the file in the system's code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_csv_rows(rows: Iterable[Sequence[object]], language: Language) -> str:
    """A Decimal stays a number, and a text that starts like a formula stays text."""
    decimal_mark = DECIMAL_MARKS[language]

    def format_cell(value: object) -> str:
        if isinstance(value, Decimal):
            return f"{value:f}".replace(".", decimal_mark)
        text = str(value)
        return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text

    buffer = io.StringIO()
    # Quoting every cell keeps a text in one cell under the other delimiter too.
    writer = csv.writer(buffer, delimiter=DELIMITERS[language], quoting=csv.QUOTE_ALL)
    writer.writerows(map(format_cell, row) for row in rows)
    return buffer.getvalue()
