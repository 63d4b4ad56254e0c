"""Finds the sheet, the header and the columns of a payment file."""

import hashlib
import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import islice, pairwise

from kervan.bulk_payments.amounts import find_currency_code
from kervan.bulk_payments.schemas import ColumnField, ColumnIndexes
from kervan.common.files import spreadsheets
from kervan.common.files.sheets import (
    MAX_COLUMN_COUNT,
    FileEmptyError,
    FileLimits,
    Sheet,
    SheetRow,
)
from kervan.common.files.spreadsheets import MAX_HEADING_LENGTH, build_lookup_key, normalize_cell

LIMITS = FileLimits(max_row_count=5000, max_byte_count=2 * 1024 * 1024)
REQUIRED_FIELDS = (ColumnField.NAME, ColumnField.IBAN, ColumnField.AMOUNT)

_PERSON = (
    "(personel(in)?|calisan(in)?|isci|alici(nin)?|lehtar|hesapsahibi"
    "|employee|recipient|payee|beneficiary)"
)
_SURNAME = "(soyadi?|soyisim|soyismi|surname|lastname|familyname)"
_NAME = "(adi?|isim|ismi|(full|first)?name|unvani?)"
_AMOUNT = (
    "(tutari?|miktari?|maasi?|ucreti?|net|odenecek|odenen|elegecen|toplami?"
    "|amount|salary|pay|total)"
)
# Each pattern must match the whole `build_lookup_key` of a heading, so a heading with an unknown
# word, such as `Brüt`, matches none.
HEADING_PATTERNS = {
    ColumnField.IBAN: re.compile("(?!.*(gonderen|borclu|firma|sender|source)).*iban.*"),
    ColumnField.SURNAME: re.compile(f"{_PERSON}?{_SURNAME}"),
    ColumnField.MIDDLE_NAME: re.compile(
        f"{_PERSON}?((ikinci|2|orta|gobek)(adi?|isim|ismi)|middlename)"
    ),
    ColumnField.NAME: re.compile(f"{_PERSON}|{_PERSON}?{_NAME}(ve|{_SURNAME}|{_NAME}){{0,3}}"),
    ColumnField.AMOUNT: re.compile(
        f"(odeme|transfer|payment)?{_AMOUNT}{{1,4}}(tl|try|usd|eur|gr)?"
    ),
    ColumnField.CURRENCY: re.compile(
        "(doviz|para)(cinsi|birimi|kodu|turu|tipi)?|pb|currency(code)?|ccy"
    ),
    ColumnField.DESCRIPTION: re.compile("(odeme|payment)?(aciklama(si)?|description)"),
}
# Matches a title such as `USD MAAŞ LİSTESİ`, but not a company name or an exchange rate.
TITLE_CURRENCY = re.compile(r"\b(USD|EUR|GBP)\b\W*(?i:maa[şs]|bordro|[öo]deme|payroll|salar)")
IBAN_START = re.compile("tr[0-9]{10}")


@dataclass(frozen=True, slots=True)
class PaymentSheet:
    name: str | None
    delimiter: str | None
    # Every sheet that the user can choose.
    sheet_names: list[str]
    # One heading per column. It is empty for a hidden column, and if the sheet has no header row.
    headings: list[str]
    rows_above_header: list[SheetRow]
    rows: list[SheetRow]

    @property
    def headings_hash(self) -> str | None:
        """The hash that identifies the layout, or None if the sheet has no header row."""
        keys = "/".join(map(build_lookup_key, self.headings)).rstrip("/")
        return hashlib.sha256(keys.encode()).hexdigest() if keys else None


@dataclass(frozen=True, slots=True)
class _Candidate:
    sheet: Sheet
    # The rows that were searched for the header.
    top_rows: list[SheetRow]
    header: SheetRow | None
    # Ranks the sheets by: recognised required fields, presence of a payee row, most filled cells.
    score: tuple[int, bool, int]


def read_payment_sheet(content: bytes, sheet_name: str | None = None) -> PaymentSheet:
    sheets = spreadsheets.list_sheets(content, LIMITS)
    best = _choose_sheet([sheet for sheet in sheets if sheet_name in (None, sheet.name)])
    header_number = best.header.number if best.header else 0
    remaining_rows = islice(best.sheet.read_rows(), header_number, None)
    rows = list(
        map(_clear_hidden_columns, spreadsheets.list_non_empty_rows(LIMITS, remaining_rows))
    )
    if best.header is None:
        headings = [""] * min(max(len(row.values) for row in rows), MAX_COLUMN_COUNT)
    else:
        spreadsheets.check_column_count(best.header)
        headings = _list_texts(best.header)
    rows_above = [row for row in best.top_rows if row.number < header_number and any(row.values)]
    sheet_names = [sheet.name for sheet in sheets if sheet.name is not None]
    return PaymentSheet(
        best.sheet.name, best.sheet.delimiter, sheet_names, headings, rows_above, rows
    )


def detect_columns(sheet: PaymentSheet) -> ColumnIndexes:
    """Returns each field's column. Omits an ambiguous field, which several headings match."""
    fields = list(map(find_field, sheet.headings))
    columns = {
        field: index
        for index, field in enumerate(fields)
        if field is not None and fields.count(field) == 1
    }
    if ColumnField.CURRENCY not in fields:
        for index, field in enumerate(fields):
            if field is None and _has_only_currencies(sheet.rows, index):
                columns.setdefault(ColumnField.CURRENCY, index)
    return columns


def list_unresolved_fields(sheet: PaymentSheet, columns: ColumnIndexes) -> list[ColumnField]:
    """Returns the required or ambiguous fields that `columns` lacks."""
    needed = {*REQUIRED_FIELDS, *map(find_field, sheet.headings)}
    if ColumnField.NAME in columns and _has_unheaded_text(sheet, columns[ColumnField.NAME] + 1):
        # One merged heading can span the name and the surname.
        needed.add(ColumnField.SURNAME)
    return [field for field in ColumnField if field in needed and field not in columns]


def find_stated_currency(sheet: PaymentSheet) -> str:
    """Returns the currency after a label such as `Döviz Cinsi:`, or in the title, if any."""
    visible_rows = [row for row in sheet.rows_above_header if not row.is_hidden]
    for row in visible_rows:
        texts = [text for text in ":".join(_list_texts(row)).split(":") if text.strip()]
        for label, text in pairwise(texts):
            if find_field(label) is ColumnField.CURRENCY:
                return text
    cells = (text for row in visible_rows for text in _list_texts(row))
    return next((match[1] for text in cells if (match := TITLE_CURRENCY.search(text))), "")


def find_field(heading: str) -> ColumnField | None:
    key = build_lookup_key(heading)
    return next((field for field, item in HEADING_PATTERNS.items() if item.fullmatch(key)), None)


def has_iban(text: str) -> bool:
    return IBAN_START.search(build_lookup_key(text)) is not None


def get_cell(row: SheetRow, index: int | None) -> spreadsheets.Cell:
    return (
        normalize_cell(row.values[index]) if index is not None and index < len(row.values) else ""
    )


def _choose_sheet(sheets: Sequence[Sheet]) -> _Candidate:
    candidates = []
    for sheet in sheets:
        candidate = _find_header(sheet)
        field_count, has_payee, _ = candidate.score
        # The active worksheet comes first, and is chosen if it has a payee, even with unknown
        # headings. A CSV file has one Sheet per candidate delimiter, so its Sheet must also have
        # the required headings, which confirms the delimiter.
        if has_payee and (sheet.name is not None or field_count == len(REQUIRED_FIELDS)):
            return candidate
        candidates.append(candidate)
    if not candidates:
        raise FileEmptyError("the file has no such visible sheet")
    return max(candidates, key=lambda candidate: candidate.score)


def _find_header(sheet: Sheet) -> _Candidate:
    """Finds the row with the most known headings, or else the row before the first payee."""
    top_rows = list(islice(sheet.read_rows(), spreadsheets.MAX_HEADER_ROW_NUMBER + 1))
    for row in top_rows:
        spreadsheets.check_column_count(row)
    top_rows = list(map(_clear_hidden_columns, top_rows))
    filled = [(row, texts) for row in top_rows if any(texts := _list_texts(row))]
    header, field_count = None, 0
    for row, texts in filled:
        count = len({*map(find_field, filter(None, texts))}.intersection(REQUIRED_FIELDS))
        if count > field_count and not any(map(has_iban, texts)):
            header, field_count = row, count
    payee_index = next(
        (index for index, (_, texts) in enumerate(filled) if _is_payee_row(texts)), None
    )
    if field_count < 2 and payee_index is not None:
        previous_row, previous_texts = filled[max(payee_index - 1, 0)]
        header = (
            None
            if re.search("[0-9]{6}", build_lookup_key("".join(previous_texts)))
            else previous_row
        )
    width = max((sum(map(bool, texts)) for _, texts in filled), default=0)
    return _Candidate(sheet, top_rows, header, (field_count, payee_index is not None, width))


def _is_payee_row(texts: list[str]) -> bool:
    return sum(map(bool, texts)) >= len(REQUIRED_FIELDS) and any(map(has_iban, texts))


def _list_texts(row: SheetRow) -> list[str]:
    return [
        "" if value is None else str(normalize_cell(str(value)[:MAX_HEADING_LENGTH]))
        for value in row.values[:MAX_COLUMN_COUNT]
    ]


def _clear_hidden_columns(row: SheetRow) -> SheetRow:
    if not row.hidden_column_indexes:
        return row
    hidden_indexes = row.hidden_column_indexes
    values = [None if index in hidden_indexes else value for index, value in enumerate(row.values)]
    return replace(row, values=values)


def _has_unheaded_text(sheet: PaymentSheet, index: int) -> bool:
    is_unheaded = index < len(sheet.headings) and not sheet.headings[index]
    return is_unheaded and any(str(get_cell(row, index)).isalpha() for row in sheet.rows)


def _has_only_currencies(rows: Sequence[SheetRow], index: int) -> bool:
    values = (row.values[index] for row in rows if index < len(row.values) and row.values[index])
    first_value = next(values, None)
    return first_value is not None and all(
        find_currency_code(str(value)) for items in ([first_value], values) for value in items
    )
