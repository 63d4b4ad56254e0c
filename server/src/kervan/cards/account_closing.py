from sqlalchemy import update

from kervan.cards.lifecycle_models import CardOrder
from kervan.cards.models import Card
from kervan.cards.statement_models import CardPaymentInstruction
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account


def move_debit_cards(transaction: Transaction, account: Account, replacement: Account) -> None:
    """Moves the debit cards, card orders and payment instructions of `account` to `replacement`."""
    for model in (Card, CardOrder, CardPaymentInstruction):
        transaction.execute(
            update(model).where(model.account_id == account.id).values(account_id=replacement.id)
        )
