"""Records a card that the core service has issued through `CardGateway.issue_card`."""

from decimal import Decimal

from kervan.accounts.service import create_account
from kervan.cards.models import Card, CardKind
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
    return _insert_card(transaction, CardKind.DEBIT, account, holder_name, issued)


def create_credit_card(
    transaction: Transaction, customer_id: str, limit: Decimal, holder_name: str, issued: IssuedCard
) -> Card:
    account = create_account(
        transaction, customer_id, Currency.TRY, account_type=AccountType.CREDIT_CARD
    )
    transaction.update_record(Account, account, credit_limit=limit)
    return _insert_card(transaction, CardKind.CREDIT, account, holder_name, issued)


def _insert_card(
    transaction: Transaction, kind: CardKind, account: Account, holder_name: str, issued: IssuedCard
) -> Card:
    return transaction.insert_record(
        Card(
            customer_id=account.customer_id,
            account_id=account.id,
            kind=kind,
            holder_name=holder_name,
            card_token=issued.card_token,
            last_four_digits=issued.last_six_digits[-4:],
            last_six_digits_hash=hash_card_digits(transaction.settings, issued.last_six_digits),
            expiry_month=issued.expiry_month,
            expiry_year=issued.expiry_year,
            created_at=transaction.now,
        )
    )
