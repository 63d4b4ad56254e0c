from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.companies.changes import apply_change, insert_change
from kervan.companies.states import UserState
from kervan.waiting_payments import WAITING_PAYMENTS


def apply_bank_change(transaction: Transaction, user: User, old: UserState, new: UserState) -> None:
    """Apply a staff change to a company user, with the notifications and log of an admin's change.

    The caller must hold the lock on the company's row.
    """
    change = insert_change(transaction, user.customer_id, None, user.id, old, new)
    apply_change(transaction, WAITING_PAYMENTS, change)
