from kervan.accounts.errors import AccountHasPendingItemError
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account, AccountType


def require_no_running_term(transaction: Transaction, account: Account) -> None:
    """Only a withdrawal ends the running term, even if losses have left no balance."""
    if account.type is AccountType.PARTICIPATION:
        raise AccountHasPendingItemError(f"account_id={account.id} has a running term")
