"""Excludes public digits from a search for secrets, because they can equal a PIN by chance."""

import re

from sqlalchemy import Connection, select

from dev.store import StandInStore
from kervan.gateways.cards import IssuedCard
from kervan.gold_orders.models import GoldOrder

# Matches the end of a masked number, a grouped IBAN, or a request ID, which can pass as a card
# number.
PUBLIC_DIGITS = re.compile(
    r'[·•*]{2} ?[0-9]{4}\b|\bTR[0-9]{2}(?: [0-9]{4}){5}|"request_id": "[0-9]+"'
)
# Whole words are compared, so that digits inside an ID or an amount do not match a code.
WORD = re.compile(r"[\w!-]+(?:[.,][0-9]+)*")


def extract_words(text: str) -> set[str]:
    """Returns the words of `text` outside the matches of PUBLIC_DIGITS."""
    return set(WORD.findall(PUBLIC_DIGITS.sub(" ", text)))


def fetch_last_digits(connection: Connection, store: StandInStore) -> set[str]:
    """Returns the random card and account endings that the database holds unmasked.

    Card endings come from the issuer's `store`, so that a PIN written to `cards` is still found.
    """
    cards = map(IssuedCard.model_validate, store.list_values("cards"))
    card_endings = {card.last_six_digits[-4:] for card in cards}
    return card_endings | set(connection.scalars(select(GoldOrder.source_last_digits)))
