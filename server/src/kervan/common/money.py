"""Amounts and rates: Decimal in Python, decimal strings in JSON, never floats."""

import re
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, PlainSerializer, PlainValidator, WithJsonSchema

from kervan.common.text import Language, LocalizedText, localize_text

MINOR_UNIT = Decimal("0.01")
ZERO = Decimal("0.00")
AMOUNT_PATTERN = r"^[0-9]{1,15}(\.[0-9]{1,2})?$"
RATE_PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,6})?$"


class Currency(StrEnum):
    TRY = "TRY"
    USD = "USD"
    EUR = "EUR"
    XAU = "XAU"
    XAG = "XAG"


METALS = frozenset({Currency.XAU, Currency.XAG})
_UNIT_NAMES = {
    Language.TR: {Currency.TRY: "TL", Currency.XAU: "gr altın", Currency.XAG: "gr gümüş"},
    Language.EN: {Currency.XAU: "g of gold", Currency.XAG: "g of silver"},
}
_TURKISH_SEPARATORS = str.maketrans(",.", ".,")


def round_amount(value: Decimal, rounding: str = ROUND_HALF_UP) -> Decimal:
    return value.quantize(MINOR_UNIT, rounding)


def format_money(
    amount: Decimal, currency: Currency, language: Language, decimal_places: int = 2
) -> str:
    """Format `amount` for a customer to read, as in `1.234,56 TL`."""
    number = f"{amount:,.{decimal_places}f}"
    if language is Language.TR:
        number = number.translate(_TURKISH_SEPARATORS)
    return f"{number} {_UNIT_NAMES[language].get(currency, currency)}"


def localize_money(amount: Decimal, currency: Currency, decimal_places: int = 2) -> LocalizedText:
    return localize_text(lambda language: format_money(amount, currency, language, decimal_places))


def _parse_decimal(value: object, pattern: str) -> Decimal:
    text = f"{value:f}" if isinstance(value, Decimal) else value
    if not isinstance(text, str) or not re.fullmatch(pattern, text):
        raise ValueError(f"value must be a string that matches {pattern}")
    return Decimal(text)


def _require_positive(value: Decimal) -> Decimal:
    if value <= 0:
        raise ValueError("value must be greater than 0")
    return value


_DecimalText = PlainSerializer(lambda value: f"{value:f}", return_type=str, when_used="json")

# Response fields.
Amount = Annotated[Decimal, _DecimalText]
Rate = Annotated[Decimal, _DecimalText]

# Request fields.
NonNegativeAmount = Annotated[
    Decimal,
    PlainValidator(lambda value: round_amount(_parse_decimal(value, AMOUNT_PATTERN))),
    _DecimalText,
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
PositiveAmount = Annotated[NonNegativeAmount, AfterValidator(_require_positive)]
NonNegativeRate = Annotated[
    Decimal,
    PlainValidator(lambda value: _parse_decimal(value, RATE_PATTERN)),
    _DecimalText,
    WithJsonSchema({"type": "string", "pattern": RATE_PATTERN}),
]
PositiveRate = Annotated[NonNegativeRate, AfterValidator(_require_positive)]
