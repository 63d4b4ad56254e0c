"""A submitted form with its errors, and the field types that parse staff input."""

import re
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Annotated

from pydantic import BeforeValidator, Field

from kervan.common.database.transaction import Transaction
from kervan.common.errors import ConflictError, RateLimitedError
from kervan.common.money import NonNegativeAmount, PositiveAmount
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.schemas import NormalizedLine, Schema
from kervan.common.text import LocalizedText


@dataclass(slots=True)
class FormState:
    """The submitted values and errors with which a page renders an invalid form again."""

    action: str = ""
    values: dict[str, str] = field(default_factory=dict)
    field_errors: dict[str, LocalizedText] = field(default_factory=dict)
    error: LocalizedText | None = None
    status: int = 200


def consume_form_id(transaction: Transaction, form_id: str) -> None:
    """Mark `form_id` as used, and raise ConflictError if it was already submitted."""
    try:
        consume_rate_limit(transaction, "staff_form", form_id, 1, timedelta(days=1))
    except RateLimitedError as error:
        raise ConflictError(f"form_id={form_id} was already submitted") from error


def normalize_typed_amount(text: str) -> str:
    """Convert `1.250,75 TL`, `1,250.75` or `12,5` to a decimal string.

    An ambiguous `990,098` becomes `990.098`, which then fails validation.
    """
    number = re.sub(r"\s|₺|TL|TRY", "", text.upper())
    if re.fullmatch(r"[1-9][0-9]{0,2}(\.[0-9]{3})+(,[0-9]{1,2})?", number):
        number = number.replace(".", "")
    elif re.fullmatch(r"[1-9][0-9]{0,2}(,[0-9]{3})+\.[0-9]{1,2}", number):
        number = number.replace(",", "")
    return number.replace(",", ".")


TypedAmount = Annotated[NonNegativeAmount, BeforeValidator(normalize_typed_amount)]
TypedPositiveAmount = Annotated[PositiveAmount, BeforeValidator(normalize_typed_amount)]
Reason = Annotated[NormalizedLine, Field(min_length=1, max_length=200)]


class ReasonForm(Schema):
    reason: Reason
