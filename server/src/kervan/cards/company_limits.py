"""Applies an admin's payment limits to the company debit cards that they activated or created.

Getting a debit card needs no approval, so the card would otherwise bypass those limits. A credit
card is bounded by the limit that the bank granted.
"""

from decimal import Decimal

from kervan.auth.actor import Actor
from kervan.cards.models import Card, CardKind
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.limits import can_pay_alone, record_usage
from kervan.payment_controls.signers import load_signers


def get_limit_user_id(actor: Actor, card: Card) -> str | None:
    """Returns `limit_user_id` for a `card` that `actor` activates or creates."""
    return actor.user_id if actor.is_corporate and card.kind is CardKind.DEBIT else None


def exceeds_user_limit(transaction: Transaction, card: Card, amount: Decimal) -> bool:
    """Returns whether `amount` exceeds the limits of `card.limit_user_id`.

    The caller has locked the card's account.
    """
    if card.limit_user_id is None:
        return False
    signers = load_signers(transaction, card.account_id)
    identity_ids = signers.get_signer(card.limit_user_id).identity_ids
    return not can_pay_alone(transaction, signers, identity_ids, amount)


def record_card_usage(
    transaction: Transaction, card: Card, subject_id: str, amount: Decimal
) -> None:
    if card.limit_user_id is not None:
        record_usage(transaction, subject_id, card.limit_user_id, card.account_id, amount)
