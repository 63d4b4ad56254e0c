"""Access checks for cards. A company user needs a Permission for the card's account."""

from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import bindparam, select

from kervan.auth.actor import Actor
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.policy import AccountAccess, get_payment_access, list_account_access
from kervan.cards.errors import CardFeatureUnavailableError
from kervan.cards.models import Card, CardKind, CardStatus, CardTransaction
from kervan.cards.restrictions import require_usable_card
from kervan.cards.statement_models import CardStatement
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.money import Currency
from kervan.ledger.models import Account, AccountStatus

CardRecordT = TypeVar("CardRecordT", CardStatement, CardTransaction)

SELECT_CARDS = (
    select(Card)
    .where(Card.customer_id == bindparam("customer_id"))
    .order_by(Card.primary_card_id.is_not(None), Card.kind, Card.id)
)


@dataclass(frozen=True, slots=True)
class CardAccess:
    card: Card
    account_access: AccountAccess


def list_card_access(transaction: Transaction, actor: Actor) -> list[CardAccess]:
    """Returns the cards that `actor` can see, credit cards first and virtual cards last."""
    accesses = _get_access_by_account_id(transaction, actor)
    cards = transaction.fetch_all(SELECT_CARDS, customer_id=actor.customer_id)
    return [
        CardAccess(card, accesses[card.account_id])
        for card in cards
        if card.account_id in accesses and _is_listed(card, accesses[card.account_id].account)
    ]


def get_card_access(
    transaction: Transaction, actor: Actor, card_id: str, *, lock: bool = False
) -> CardAccess:
    card = lock_card(transaction, card_id) if lock else transaction.get_record(Card, card_id)
    account_access = _get_access_by_account_id(transaction, actor).get(card.account_id)
    if account_access is None:
        raise NotFoundError("Card", card_id)
    return CardAccess(card, account_access)


def get_card_record(
    transaction: Transaction, actor: Actor, model: type[CardRecordT], record_id: str
) -> CardRecordT:
    """Returns a record of a card that `actor` can see.

    The NotFoundError names `record_id`, so it does not reveal another customer's card id.
    """
    record = transaction.get_record(model, record_id)
    card = transaction.get_record(Card, record.card_id)
    if card.account_id not in _get_access_by_account_id(transaction, actor):
        raise NotFoundError(model.__name__, record_id)
    return record


def get_card_payment_access(transaction: Transaction, actor: Actor, card_id: str) -> CardAccess:
    """Locks and returns the card. Raises unless `actor` may pay with it and it is unrestricted."""
    access = get_card_access(transaction, actor, card_id, lock=True)
    if not access.account_access.can_initiate:
        raise ForbiddenError(f"user_id={actor.user_id} cannot pay with card_id={card_id}")
    require_usable_card(transaction, access.card)
    return access


def get_credit_card_access(transaction: Transaction, actor: Actor, card_id: str) -> CardAccess:
    """Locks and returns the card. Raises unless it is a primary credit card."""
    access = get_card_access(transaction, actor, card_id, lock=True)
    if not is_primary_credit_card(access.card):
        raise CardFeatureUnavailableError(f"card_id={card_id} is not a primary credit card")
    return access


def is_primary_credit_card(card: Card) -> bool:
    return card.kind is CardKind.CREDIT and card.primary_card_id is None


def lock_card(transaction: Transaction, card_id: str) -> Card:
    """Locks the card and then its primary card, if any. The caller locks accounts afterwards."""
    card = transaction.get_record(Card, card_id, lock=True)
    if card.primary_card_id is not None:
        transaction.get_record(Card, card.primary_card_id, lock=True)
    return card


def get_primary_card(transaction: Transaction, card: Card) -> Card:
    """Reloads the card that `card` is billed to: its primary card, or `card` itself."""
    return transaction.get_record(Card, card.primary_card_id or card.id)


def get_lira_payment_access(
    transaction: Transaction, actor: Actor, account_id: str
) -> AccountAccess:
    """Returns the payment access to a TRY account, which card debt and ATM cash require."""
    access = get_payment_access(transaction, actor, account_id)
    if access.account.currency is not Currency.TRY:
        raise AccountNotUsableError(f"account_id={account_id} is not in TRY")
    return access


def _is_listed(card: Card, account: Account) -> bool:
    """Returns False for a closed card, unless a late capture or refund left it a balance."""
    has_balance = is_primary_credit_card(card) and account.balance != 0
    return card.status is not CardStatus.CLOSED or has_balance


def _get_access_by_account_id(transaction: Transaction, actor: Actor) -> dict[str, AccountAccess]:
    accesses = list_account_access(transaction, actor, with_credit_cards=True)
    return {item.account.id: item for item in accesses if item.account.status is AccountStatus.OPEN}
