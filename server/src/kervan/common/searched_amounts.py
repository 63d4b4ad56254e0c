"""Amounts as people type them into a search field."""

import re
from decimal import Decimal

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false

# Signs, spaces and currencies, which come along when an amount is copied from a screen.
DECORATION = re.compile(r"[\s+\-\N{MINUS SIGN}₺$€]|tl|try|usd|eur|gr?", re.IGNORECASE)
# In Turkish or English notation: a separator is decimal only before the last one or two digits.
AMOUNT = re.compile(
    "(?P<whole>[0-9]{1,12}|[0-9]{1,3}(?:[.,][0-9]{3}){1,3})(?:[.,](?P<fraction>[0-9]{1,2})?)?"
)


def build_amount_match(amount: SQLColumnExpression[Decimal], text: str) -> ColumnElement[bool]:
    """Without a fraction, `386` also matches 386.50. A text that is no amount matches nothing."""
    match = AMOUNT.fullmatch(DECORATION.sub("", text))
    if match is None:
        return false()
    whole = Decimal(re.sub("[.,]", "", match["whole"]))
    if match["fraction"]:
        return amount == Decimal(f"{whole}.{match['fraction']}")
    return and_(amount >= whole, amount < whole + 1)
