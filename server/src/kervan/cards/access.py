"""Who may see and use a card. A company user needs a Permission for the card's account."""

from dataclasses import dataclass

from sqlalchemy import bindparam, select

from kervan.auth.actor import Actor
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.policy import AccountAccess, get_payment_access, list_account_access
from kervan.cards.errors import CardFrozenError
from kervan.cards.models import Card
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.money import Currency
from kervan.ledger.models import AccountStatus

SELECT_CARDS = (
    select(Card).where(Card.customer_id == bindparam("customer_id")).order_by(Card.kind, Card.id)
)


@dataclass(frozen=True, slots=True)
class CardAccess:
    card: Card
    account_access: AccountAccess


def list_card_access(transaction: Transaction, actor: Actor) -> list[CardAccess]:
    """Return the cards of open accounts that `actor` can see, credit cards first."""
    accesses = _get_access_by_account_id(transaction, actor)
    cards = transaction.fetch_all(SELECT_CARDS, customer_id=actor.customer_id)
    return [
        CardAccess(card, accesses[card.account_id]) for card in cards if card.account_id in accesses
    ]


def get_card_access(
    transaction: Transaction, actor: Actor, card_id: str, *, lock: bool = False
) -> CardAccess:
    card = transaction.get_record(Card, card_id, lock=lock)
    account_access = _get_access_by_account_id(transaction, actor).get(card.account_id)
    if account_access is None:
        raise NotFoundError("Card", card_id)
    return CardAccess(card, account_access)


def get_card_payment_access(transaction: Transaction, actor: Actor, card_id: str) -> CardAccess:
    """Lock and return a card that `actor` may pay with, or raise."""
    access = get_card_access(transaction, actor, card_id, lock=True)
    if not access.account_access.can_initiate:
        raise ForbiddenError(f"user_id={actor.user_id} cannot pay with card_id={card_id}")
    if access.card.is_frozen:
        raise CardFrozenError(f"card_id={card_id} is frozen")
    return access


def get_lira_payment_access(
    transaction: Transaction, actor: Actor, account_id: str
) -> AccountAccess:
    """`get_payment_access` for card debt and ATM cash, which are always in TRY."""
    access = get_payment_access(transaction, actor, account_id)
    if access.account.currency is not Currency.TRY:
        raise AccountNotUsableError(f"account_id={account_id} is not in TRY")
    return access


def _get_access_by_account_id(transaction: Transaction, actor: Actor) -> dict[str, AccountAccess]:
    accesses = list_account_access(transaction, actor, with_credit_cards=True)
    return {item.account.id: item for item in accesses if item.account.status is AccountStatus.OPEN}
