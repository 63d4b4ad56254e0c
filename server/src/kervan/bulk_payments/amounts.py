"""Parses amount cells into the values that a spreadsheet displays for them."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from kervan.bulk_payments.models import RowProblem
from kervan.common.files.spreadsheets import Cell
from kervan.common.money import Currency, round_amount
from kervan.common.text import fold_for_search

MAX_ROW_AMOUNT = Decimal(10**13)
# The pattern of each ISO code's names, matched against the result of `fold_for_search`.
CURRENCY_NAMES = {
    "TRY": r"₺|tl|try|trl|turk lirasi",
    "USD": r"\$|usd|(abd |amerikan )?dolari?|(us )?dollars?",
    "EUR": "€|euro?|avro",
    "GBP": "£|gbp|sterlin",
    "CHF": "chf",
    "XAU": "xau",
    "XAG": "xag",
}
CURRENCY_PATTERN = re.compile(
    "(?<![a-z])(?:{})(?![a-z])".format(
        "|".join(f"(?P<{code}>{names})" for code, names in CURRENCY_NAMES.items())
    )
)
GRAM_UNIT = re.compile("gr?$")
AMOUNT_PATTERNS = {
    ",": re.compile(r"([0-9]+|[1-9][0-9]{0,2}(\.[0-9]{3})+)(,[0-9]{1,2})?"),
    ".": re.compile(r"([0-9]+|[1-9][0-9]{0,2}(,[0-9]{3})+)(\.[0-9]{1,2})?"),
}
LONE_SEPARATOR = re.compile(r"[0-9]{1,3}([.,])[0-9]{3}")


class RowError(Exception):
    def __init__(self, problem: RowProblem) -> None:
        super().__init__(problem)
        self.problem = problem


@dataclass(frozen=True, slots=True)
class AmountParser:
    currency: Currency
    # The decimal separators that occur in the file's unambiguous amounts.
    decimal_separators: set[str]

    def parse_amount(self, cell: Cell, number_format: str = "General") -> Decimal:
        if isinstance(cell, str):
            amount = self._parse_text(cell)
        else:
            amount = self._parse_number(cell, number_format)
        if not 0 < amount < MAX_ROW_AMOUNT or round_amount(amount) != amount:
            raise RowError(RowProblem.AMOUNT_INVALID)
        return round_amount(amount)

    def require_account_currency(self, text: str) -> None:
        """Raises if `text` names a currency other than the account's."""
        matches = CURRENCY_PATTERN.finditer(fold_for_search(text))
        if any(match.lastgroup != self.currency for match in matches):
            raise RowError(RowProblem.AMOUNT_CURRENCY)

    def _parse_number(self, number: float, number_format: str) -> Decimal:
        # A spreadsheet keeps 15 digits; the rest is floating-point noise.
        amount = Decimal(f"{number:.15g}")
        positive_format = number_format.split(";")[0]
        if not amount.is_finite() or abs(amount) >= MAX_ROW_AMOUNT or "%" in positive_format:
            raise RowError(RowProblem.AMOUNT_INVALID)
        # In a number format, `[$€-407]` displays `€`, while `_€` displays only a space of its
        # width.
        shown_format = re.sub(r"\[\$([^\]-]*)[^\]]*\]|_.|\\", r"\1", positive_format)
        self.require_account_currency(shown_format)
        digits = re.search(r"[0#][0#,]*(?:\.([0#]+))?", re.sub('"[^"]*"', "", shown_format))
        if digits is None:
            return amount
        decimal_count = min(len(digits[1] or ""), 6)
        shown = amount.quantize(Decimal(10) ** -decimal_count, ROUND_HALF_UP)
        # A trailing comma in the format divides by 1,000.
        if digits[0].endswith(",") or round_amount(shown) != round_amount(amount):
            raise RowError(RowProblem.AMOUNT_ROUNDED)
        return shown

    def _parse_text(self, cell: str) -> Decimal:
        self.require_account_currency(cell)
        text = CURRENCY_PATTERN.sub("", fold_for_search(cell)).strip()
        if GRAM_UNIT.search(text) and self.currency not in (Currency.XAU, Currency.XAG):
            raise RowError(RowProblem.AMOUNT_CURRENCY)
        text = re.sub(r"(?<=[0-9])[ '’](?=[0-9]{3}\b)", "", GRAM_UNIT.sub("", text).strip())
        # `15.000` is fifteen thousand only if the rest of the file has decimal commas.
        lone = LONE_SEPARATOR.fullmatch(text)
        if lone and self.decimal_separators != {".", ","} - {lone[1]}:
            raise RowError(RowProblem.AMOUNT_AMBIGUOUS)
        for decimal_separator, pattern in AMOUNT_PATTERNS.items():
            if pattern.fullmatch(text):
                whole, _, decimals = text.partition(decimal_separator)
                return Decimal(f"{re.sub('[.,]', '', whole)}.{decimals or 0}")
        raise RowError(RowProblem.AMOUNT_INVALID)


def create_amount_parser(currency: Currency, cells: Iterable[Cell]) -> AmountParser:
    """Creates a parser that infers the decimal separator from `cells`, the file's amount column."""
    endings = (re.search(r"([.,])[0-9]{1,2}\D*$", cell) for cell in cells if isinstance(cell, str))
    return AmountParser(currency, {ending[1] for ending in endings if ending})


def find_currency_code(text: str) -> str | None:
    """Returns the ISO code if all of `text` is a currency name, otherwise None."""
    match = CURRENCY_PATTERN.fullmatch(fold_for_search(text).replace(".", "").strip())
    return match.lastgroup if match else None
