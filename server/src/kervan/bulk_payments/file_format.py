"""Parses a payment sheet into rows, each with its values and any RowProblem."""

import re
from contextlib import suppress
from dataclasses import dataclass
from decimal import Decimal

from kervan.bulk_payments.amounts import RowError, create_amount_parser, find_currency_code
from kervan.bulk_payments.layouts import PaymentSheet, find_stated_currency, get_cell, has_iban
from kervan.bulk_payments.models import RowProblem
from kervan.bulk_payments.schemas import (
    ColumnField,
    ColumnIndexes,
    FileReading,
    ReadColumn,
    SkippedRow,
    SkipReason,
)
from kervan.common.files.sheets import SheetRow
from kervan.common.files.spreadsheets import build_lookup_key, has_cells_beyond, normalize_cell
from kervan.common.identifiers import normalize_iban
from kervan.common.money import ZERO, Currency

MAX_NAME_LENGTH = 100
MAX_DESCRIPTION_LENGTH = 200
MAX_SHOWN_IBAN_LENGTH = 64
MAX_LISTED_SKIPPED_ROW_COUNT = 100
MAX_CURRENCY_NAME_LENGTH = 20
NAME_FIELDS = (ColumnField.NAME, ColumnField.MIDDLE_NAME, ColumnField.SURNAME)
TOTAL_LABEL = re.compile("(genel|ara|sayfa|grand|sub|net)?(toplam|total|yekun).{0,20}")
# Matches U+FFFD, and Turkish letters in UTF-8 that were decoded as Windows-1252 or 1254.
GARBLED_TEXT = re.compile("\ufffd|[ÃÄÅ][§‡±°Ÿ¶–¼œ]")


@dataclass(slots=True)
class ParsedRow:
    number: int
    name: str
    iban: str
    description: str
    amount: Decimal | None = None
    problem: RowProblem | None = None


def parse_payment_rows(
    sheet: PaymentSheet, columns: ColumnIndexes, currency: Currency
) -> tuple[list[ParsedRow], FileReading]:
    parser = _RowParser(sheet, columns, currency)
    rows: list[ParsedRow] = []
    skipped = [(row, SkipReason.ABOVE_HEADER) for row in sheet.rows_above_header]
    total, stated_total = ZERO, None
    for row in sheet.rows:
        reason = parser.find_skip_reason(row, total)
        if reason is None:
            rows.append(parser.parse_row(row))
            total += rows[-1].amount or ZERO
            stated_total = None
            continue
        skipped.append((row, reason))
        if reason is SkipReason.TOTAL:
            stated_total = parser.find_amount(row) or stated_total
    read_columns = [
        ReadColumn(field=field, index=columns[field], heading=sheet.headings[columns[field]])
        for field in ColumnField
        if field in columns
    ]
    # Hidden rows sort first, so that truncating the list drops titles and notes before payees.
    listed = sorted(skipped, key=lambda item: item[1] is not SkipReason.HIDDEN)
    return rows, FileReading(
        sheet_name=sheet.name,
        unread_sheet_names=[name for name in sheet.sheet_names if name != sheet.name],
        columns=read_columns,
        unread_headings=[
            heading
            for index, heading in enumerate(sheet.headings)
            if heading and index not in columns.values()
        ],
        skipped_rows=[
            SkippedRow(number=row.number, reason=reason, text=_summarize_row(row))
            for row, reason in listed[:MAX_LISTED_SKIPPED_ROW_COUNT]
        ],
        skipped_row_count=len(skipped),
        hidden_row_count=sum(reason is SkipReason.HIDDEN for _, reason in skipped),
        stated_total=stated_total,
    )


class _RowParser:
    def __init__(self, sheet: PaymentSheet, columns: ColumnIndexes, currency: Currency) -> None:
        self._sheet = sheet
        self._columns = columns
        self._amount_index = columns[ColumnField.AMOUNT]
        amount_cells = (get_cell(row, self._amount_index) for row in sheet.rows)
        self._amounts = create_amount_parser(currency, amount_cells)
        # A currency in the amount heading, as in `Net (TL)`, overrides any in the unread columns.
        heading_words = re.split(r"[\s()]", sheet.headings[self._amount_index])
        self._has_currency_heading = any(map(find_currency_code, heading_words))
        self._stated_currency = find_stated_currency(sheet)

    def find_skip_reason(self, row: SheetRow, running_total: Decimal) -> SkipReason | None:
        """Returns why `row` is skipped, or None. A visible row with an IBAN is never skipped."""
        if row.is_hidden:
            return SkipReason.HIDDEN
        iban = self._get_text(row, ColumnField.IBAN)
        if has_iban(iban):
            return None
        texts = [str(value) for value in row.values if value]
        if any(map(has_iban, texts)):
            return None
        if iban and self._repeats_header(row):
            return SkipReason.REPEATED_HEADER
        name, amount = (
            self._get_text(row, item) for item in (ColumnField.NAME, ColumnField.AMOUNT)
        )
        # If the row has a name, only its name, IBAN and first non-empty cell are matched against
        # TOTAL_LABEL, because a payee's description may start with `Toplam`.
        labels = [name, iban, texts[0]] if name and texts else texts
        if any(TOTAL_LABEL.fullmatch(build_lookup_key(label)) for label in labels):
            return SkipReason.TOTAL
        # A row with a foreign currency in the amount column, such as `(USD)` below the header, is
        # not skipped as a note, because that currency applies to every amount below it.
        if not iban and not re.search("[0-9]", amount) and not self._is_foreign_currency(amount):
            return SkipReason.NOTE
        is_unlabelled_total = not name and not iban and self.find_amount(row) == running_total
        return SkipReason.TOTAL if is_unlabelled_total else None

    def find_amount(self, row: SheetRow) -> Decimal | None:
        with suppress(RowError):
            return self._parse_amount(row)
        return None

    def parse_row(self, row: SheetRow) -> ParsedRow:
        name, iban = self._get_full_name(row), self._get_text(row, ColumnField.IBAN)
        description = self._get_text(row, ColumnField.DESCRIPTION)
        parsed = ParsedRow(
            row.number,
            name[:MAX_NAME_LENGTH],
            iban[:MAX_SHOWN_IBAN_LENGTH],
            description[:MAX_DESCRIPTION_LENGTH],
        )
        try:
            self._check_cell_boundaries(row)
            self._check_currency(row)
            parsed.amount = self._parse_amount(row)
            _check_texts(name, description)
            parsed.iban = normalize_iban(iban)
        except RowError as error:
            parsed.problem = error.problem
        except ValueError:
            parsed.problem = RowProblem.IBAN_INVALID
        # STRUCK_THROUGH overrides any other problem. Otherwise the user could correct that problem
        # and pay a row that was struck through to cancel it.
        if any(index in self._columns.values() for index in row.struck_column_indexes):
            parsed.problem = RowProblem.STRUCK_THROUGH
        return parsed

    def _get_text(self, row: SheetRow, field: ColumnField) -> str:
        return str(get_cell(row, self._columns.get(field)))

    def _repeats_header(self, row: SheetRow) -> bool:
        """Returns whether `row` has the header's text in every column that is read.

        A second table's header with a different heading, such as `Tutar (USD)`, does not match.
        """
        return all(
            build_lookup_key(self._get_text(row, field))
            == build_lookup_key(self._sheet.headings[index])
            for field, index in self._columns.items()
        )

    def _is_foreign_currency(self, text: str) -> bool:
        if len(text) > MAX_CURRENCY_NAME_LENGTH:
            return False
        return find_currency_code(text.strip("() ")) not in (None, self._amounts.currency)

    def _get_full_name(self, row: SheetRow) -> str:
        name, middle_name, surname = (self._get_text(row, field) for field in NAME_FIELDS)
        return _join_name_parts(name, middle_name, surname)

    def _parse_amount(self, row: SheetRow) -> Decimal:
        number_format = row.number_formats.get(self._amount_index, "General")
        return self._amounts.parse_amount(get_cell(row, self._amount_index), number_format)

    def _check_cell_boundaries(self, row: SheetRow) -> None:
        if has_cells_beyond(row, len(self._sheet.headings)):
            raise RowError(RowProblem.EXTRA_CELLS)
        if self._sheet.delimiter != ",":
            return
        # In a comma-delimited file, an unquoted `1250,75` is split across two columns.
        joined = f"{get_cell(row, self._amount_index)},{get_cell(row, self._amount_index + 1)}"
        if re.fullmatch("[0-9.]+,[0-9]{1,2}", joined) and not re.search(r"\.[0-9]{1,2},", joined):
            raise RowError(RowProblem.AMOUNT_AMBIGUOUS)

    def _check_currency(self, row: SheetRow) -> None:
        self._amounts.require_account_currency(self._sheet.headings[self._amount_index])
        text = self._get_text(row, ColumnField.CURRENCY)
        if text and find_currency_code(text) != self._amounts.currency:
            raise RowError(RowProblem.AMOUNT_CURRENCY)
        if not text and not self._has_currency_heading:
            unread_texts = (
                value
                for index, value in enumerate(row.values)
                if value and isinstance(value, str) and index not in self._columns.values()
            )
            if any(map(self._is_foreign_currency, (self._stated_currency, *unread_texts))):
                raise RowError(RowProblem.AMOUNT_CURRENCY)


def _join_name_parts(name: str, middle_name: str, surname: str) -> str:
    """Adds `middle_name` and `surname` to `name`, unless it already contains them."""
    given_names = name.removesuffix(f" {surname}")
    if not surname and " " in name:
        given_names, surname = name.rsplit(" ", 1)
    # A placeholder such as `-` means that there is no middle name.
    if not any(map(str.isalpha, middle_name)) or given_names.endswith(f" {middle_name}"):
        middle_name = ""
    return " ".join(filter(None, [given_names, middle_name, surname]))


def _check_texts(name: str, description: str) -> None:
    if GARBLED_TEXT.search(f"{name} {description}"):
        raise RowError(RowProblem.TEXT_UNREADABLE)
    if not name:
        raise RowError(RowProblem.NAME_MISSING)
    if len(name) > MAX_NAME_LENGTH:
        raise RowError(RowProblem.NAME_TOO_LONG)
    if len(description) > MAX_DESCRIPTION_LENGTH:
        raise RowError(RowProblem.DESCRIPTION_TOO_LONG)


def _summarize_row(row: SheetRow) -> str:
    text = " · ".join(str(value) for value in row.values if value)
    return str(normalize_cell(text[:MAX_DESCRIPTION_LENGTH]))
