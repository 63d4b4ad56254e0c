"""Records a card that the core service has issued through `CardGateway.issue_card`."""

from decimal import Decimal

from kervan.accounts.service import create_account
from kervan.cards.models import Card, CardKind, CardStatus
from kervan.cards.periods import MAX_CUT_OFF_DAY, ONE_DAY, get_cut_off_date
from kervan.common.calendar import get_local_date
from kervan.common.crypto import hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.settings import Settings
from kervan.gateways.cards import IssuedCard
from kervan.ledger.models import Account, AccountType


def hash_card_digits(settings: Settings, last_six_digits: str) -> str:
    return hash_with_key(settings, "card_digits", last_six_digits)


def create_debit_card(
    transaction: Transaction, account: Account, holder_name: str, issued: IssuedCard
) -> Card:
    """Inserts an active debit card, without an order or an activation."""
    return transaction.insert_record(build_card(transaction, account, holder_name, issued))


def create_credit_card(
    transaction: Transaction, customer_id: str, limit: Decimal, holder_name: str, issued: IssuedCard
) -> Card:
    """Inserts an active credit card and its account, without an order or an activation."""
    account = create_credit_account(transaction, customer_id, limit)
    return transaction.insert_record(build_card(transaction, account, holder_name, issued))


def create_credit_account(transaction: Transaction, customer_id: str, limit: Decimal) -> Account:
    account = create_account(
        transaction, customer_id, Currency.TRY, account_type=AccountType.CREDIT_CARD
    )
    return transaction.update_record(Account, account, credit_limit=limit)


def get_card_kind(account: Account) -> CardKind:
    return CardKind.CREDIT if account.type is AccountType.CREDIT_CARD else CardKind.DEBIT


def build_card(
    transaction: Transaction,
    account: Account,
    holder_name: str,
    issued: IssuedCard,
    status: CardStatus = CardStatus.ACTIVE,
    primary_card_id: str | None = None,
) -> Card:
    """Returns an unsaved Card.

    A credit card's first statement period lasts one month, or up to 3 days less.
    """
    today = get_local_date(transaction.now)
    card = Card(
        customer_id=account.customer_id,
        account_id=account.id,
        kind=get_card_kind(account),
        status=status,
        primary_card_id=primary_card_id,
        holder_name=holder_name,
        card_token=issued.card_token,
        last_four_digits=issued.last_six_digits[-4:],
        last_six_digits_hash="",
        expiry_month=issued.expiry_month,
        expiry_year=issued.expiry_year,
        cut_off_day=min((today - ONE_DAY).day, MAX_CUT_OFF_DAY),
        created_at=transaction.now,
    )
    if primary_card_id is None and status is CardStatus.ACTIVE:
        card.last_six_digits_hash = hash_card_digits(transaction.settings, issued.last_six_digits)
    if primary_card_id is None and card.kind is CardKind.CREDIT:
        card.period_start_date = today
        card.next_cut_off_date = get_cut_off_date(card.cut_off_day, today)
    return card
