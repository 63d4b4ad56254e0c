from sqlalchemy import update

from kervan.cards.models import Card
from kervan.common.database import Transaction
from kervan.ledger.models import Account


def require_closable(transaction: Transaction, account: Account) -> None:
    """A debit card does not keep its account open: `move_to_account` gives it another."""


def move_to_account(transaction: Transaction, account: Account, replacement: Account) -> None:
    statement = update(Card).where(Card.account_id == account.id).values(account_id=replacement.id)
    transaction.execute(statement)
