"""Parses an amount in a search query."""

import re
from decimal import Decimal

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false

# Matches the signs, spaces and currency names that a copied amount can contain.
NON_NUMERIC_PARTS = re.compile(r"[\s+\-\N{MINUS SIGN}₺$€]|tl|try|usd|eur|gr?", re.IGNORECASE)
# Matches Turkish and English notation: a separator is decimal only if at most two digits follow.
AMOUNT = re.compile(
    "(?P<whole>[0-9]{1,12}|[0-9]{1,3}(?:[.,][0-9]{3}){1,3})(?:[.,](?P<fraction>[0-9]{1,2})?)?"
)


def build_amount_match(amount: SQLColumnExpression[Decimal], text: str) -> ColumnElement[bool]:
    """Return a condition that `amount` equals `text`, or false if `text` is not an amount.

    Without a fraction, `386` matches 386.00 to 386.99.
    """
    match = AMOUNT.fullmatch(NON_NUMERIC_PARTS.sub("", text))
    if match is None:
        return false()
    whole = Decimal(re.sub("[.,]", "", match["whole"]))
    if match["fraction"]:
        return amount == Decimal(f"{whole}.{match['fraction']}")
    return and_(amount >= whole, amount < whole + 1)
