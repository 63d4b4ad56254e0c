from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.companies.changes import apply_change, insert_change
from kervan.companies.states import UserState
from kervan.waiting_payments import WAITING_PAYMENTS


def apply_bank_change(transaction: Transaction, user: User, old: UserState, new: UserState) -> None:
    """Change a user of a locked company as an admin's change would, with its notices and log."""
    change = insert_change(transaction, user.customer_id, None, user.id, old, new)
    apply_change(transaction, WAITING_PAYMENTS, change)
