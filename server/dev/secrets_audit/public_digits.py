"""Excludes public digits from a search for secrets, because they can equal a PIN by chance."""

import re

from sqlalchemy import Connection, select, union

from kervan.cards.lifecycle_models import CardOrder
from kervan.cards.models import Card
from kervan.gold_orders.models import GoldOrder

# Matches the end of a masked number, a grouped IBAN, or a request ID, which can pass as a card
# number.
PUBLIC_DIGITS = re.compile(r'[·•*] ?[0-9]{4}\b|\bTR[0-9]{2}(?: [0-9]{4}){5}|"request_id": "[0-9]+"')
# Whole words are compared, so that digits inside an ID or an amount do not match a code.
WORD = re.compile(r"[\w!-]+(?:[.,][0-9]+)*")
SELECT_LAST_DIGITS = union(
    select(Card.last_four_digits),
    select(CardOrder.last_four_digits),
    select(GoldOrder.source_last_digits),
)


def extract_words(text: str) -> set[str]:
    """Returns the words of `text` outside the matches of PUBLIC_DIGITS."""
    return set(WORD.findall(PUBLIC_DIGITS.sub(" ", text)))


def fetch_last_digits(connection: Connection) -> set[str]:
    """Returns the card and account endings that notifications and responses hold unmasked."""
    return set(connection.scalars(SELECT_LAST_DIGITS))
