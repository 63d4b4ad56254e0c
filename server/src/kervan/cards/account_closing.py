from sqlalchemy import update

from kervan.cards.models import Card
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account


def move_debit_cards(transaction: Transaction, account: Account, replacement: Account) -> None:
    """A debit card outlives its account."""
    statement = update(Card).where(Card.account_id == account.id).values(account_id=replacement.id)
    transaction.execute(statement)
