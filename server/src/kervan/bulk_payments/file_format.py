"""Turns a payment file into rows, each with its values or the cause of its problem."""

import re
from dataclasses import dataclass
from decimal import Decimal

from kervan.bulk_payments.models import RowProblem
from kervan.common.files.spreadsheets import Cell, TableFormat, TableRow, build_key, read_table
from kervan.common.identifiers import normalize_iban
from kervan.common.money import Currency, round_amount

MAX_NAME_LENGTH = 100
MAX_DESCRIPTION_LENGTH = 200
MAX_SHOWN_IBAN_LENGTH = 64
MAX_ROW_AMOUNT = Decimal(10**13)
HEADINGS = {
    "name": [
        "name",
        "recipient",
        "full name",
        "ad",
        "adı",
        "isim",
        "ad soyad",
        "adı soyadı",
        "alıcı",
        "alıcı adı",
        "unvan",
        "ad soyad unvan",
    ],
    "iban": ["iban", "iban no", "alıcı iban", "recipient iban"],
    "amount": ["amount", "tutar", "tutarı", "tutar tl", "tutar try", "amount try", "miktar"],
    "description": ["description", "açıklama"],
}
PAYMENT_FILE = TableFormat(
    columns_by_key={build_key(item): name for name, items in HEADINGS.items() for item in items},
    required_columns=["name", "iban", "amount"],
    max_row_count=5000,
    max_byte_count=2 * 1024 * 1024,
)
TOTAL_ROW_KEYS = {"toplam", "geneltoplam", "total"}
CURRENCY_MARKS = {
    Currency.TRY: "₺|TL|TRY",
    Currency.USD: r"\$|USD",
    Currency.EUR: "€|EUR",
    Currency.XAU: "GR?|XAU",
    Currency.XAG: "GR?|XAG",
}
ANY_CURRENCY_MARK = re.compile("|".join(CURRENCY_MARKS.values()))
# The replacement character, and what UTF-8 Turkish letters become when read as Windows text.
GARBLED_TEXT = re.compile("\ufffd|[ÃÄÅ][§‡±°Ÿ¶–¼œ]")
AMOUNT_PATTERNS = {
    ",": re.compile(r"([0-9]+|[1-9][0-9]{0,2}(\.[0-9]{3})+)(,[0-9]{1,2})?"),
    ".": re.compile(r"([0-9]+|[1-9][0-9]{0,2}(,[0-9]{3})+)(\.[0-9]{1,2})?"),
}
LONE_SEPARATOR = re.compile(r"[0-9]{1,3}([.,])[0-9]{3}")


class RowError(Exception):
    def __init__(self, problem: RowProblem) -> None:
        super().__init__(problem)
        self.problem = problem


@dataclass(slots=True)
class ParsedRow:
    number: int
    name: str
    iban: str
    description: str
    amount: Decimal | None = None
    problem: RowProblem | None = None


@dataclass(frozen=True, slots=True)
class FileConventions:
    currency: Currency
    is_comma_delimited: bool
    # The separators that the file's unambiguous amounts put before their decimals.
    decimal_separators: set[str]


def parse_payment_file(content: bytes, currency: Currency) -> list[ParsedRow]:
    table = read_table(content, PAYMENT_FILE)
    amount_texts = (row.cells["amount"] for row in table.rows)
    endings = (
        re.search(r"([.,])[0-9]{1,2}\D*$", text) for text in amount_texts if isinstance(text, str)
    )
    conventions = FileConventions(
        currency, table.delimiter == ",", {item[1] for item in endings if item}
    )
    return [_parse_row(row, conventions) for row in table.rows if not _is_total_row(row)]


def _is_total_row(row: TableRow) -> bool:
    return build_key(f"{row.cells['name']}{row.cells['iban']}") in TOTAL_ROW_KEYS


def _parse_row(row: TableRow, conventions: FileConventions) -> ParsedRow:
    name, iban, description = (str(row.cells[key]) for key in ("name", "iban", "description"))
    parsed = ParsedRow(
        row.number,
        name[:MAX_NAME_LENGTH],
        iban[:MAX_SHOWN_IBAN_LENGTH],
        description[:MAX_DESCRIPTION_LENGTH],
    )
    try:
        if row.has_extra_cells:
            raise RowError(RowProblem.EXTRA_CELLS)
        # `1250,75` without quotes, in a comma-delimited file, spills into the next column.
        spills = re.fullmatch("[0-9.]+,[0-9]{1,2}", f"{row.cells['amount']},{description}")
        if spills and conventions.is_comma_delimited and not re.search(r"\.[0-9]{1,2},", spills[0]):
            raise RowError(RowProblem.AMOUNT_AMBIGUOUS)
        parsed.amount = _parse_amount(row.cells["amount"], conventions)
        _check_texts(name, description)
        parsed.iban = normalize_iban(iban)
    except RowError as error:
        parsed.problem = error.problem
    except ValueError:
        parsed.problem = RowProblem.IBAN_INVALID
    return parsed


def _check_texts(name: str, description: str) -> None:
    if GARBLED_TEXT.search(f"{name} {description}"):
        raise RowError(RowProblem.TEXT_UNREADABLE)
    if not name:
        raise RowError(RowProblem.NAME_MISSING)
    if len(name) > MAX_NAME_LENGTH:
        raise RowError(RowProblem.NAME_TOO_LONG)
    if len(description) > MAX_DESCRIPTION_LENGTH:
        raise RowError(RowProblem.DESCRIPTION_TOO_LONG)


def _parse_amount(cell: Cell, conventions: FileConventions) -> Decimal:
    # A spreadsheet keeps 15 digits; the rest is floating-point noise.
    amount = (
        _parse_amount_text(cell, conventions) if isinstance(cell, str) else Decimal(f"{cell:.15g}")
    )
    if not amount.is_finite() or not 0 < amount < MAX_ROW_AMOUNT or round_amount(amount) != amount:
        raise RowError(RowProblem.AMOUNT_INVALID)
    return round_amount(amount)


def _parse_amount_text(cell: str, conventions: FileConventions) -> Decimal:
    text = re.sub(CURRENCY_MARKS[conventions.currency], "", cell.upper()).strip()
    text = re.sub(r"(?<=[0-9])[ '’](?=[0-9]{3}\b)", "", text)
    if ANY_CURRENCY_MARK.fullmatch(text.strip("0123456789., ")):
        raise RowError(RowProblem.AMOUNT_CURRENCY)
    # `15.000` is fifteen thousand only if the rest of the file writes its decimals with a comma.
    lone = LONE_SEPARATOR.fullmatch(text)
    if lone and conventions.decimal_separators != {".", ","} - {lone[1]}:
        raise RowError(RowProblem.AMOUNT_AMBIGUOUS)
    for decimal_separator, pattern in AMOUNT_PATTERNS.items():
        if pattern.fullmatch(text):
            whole, _, decimals = text.partition(decimal_separator)
            return Decimal(f"{re.sub('[.,]', '', whole)}.{decimals or 0}")
    raise RowError(RowProblem.AMOUNT_INVALID)
