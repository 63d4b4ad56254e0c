from collections.abc import Iterable
from decimal import Decimal

from sqlalchemy import bindparam, select

from kervan.common.database.transaction import Transaction
from kervan.ledger.errors import AccountClosedError, InsufficientFundsError
from kervan.ledger.models import Account, AccountStatus

LOCK_ACCOUNTS = (
    select(Account)
    .where(Account.id.in_(bindparam("account_ids", expanding=True)))
    .order_by(Account.id)
    .with_for_update()
)


def lock_accounts(transaction: Transaction, account_ids: Iterable[str]) -> dict[str, Account]:
    """Lock the accounts in id order, which prevents deadlocks between transactions."""
    accounts = transaction.fetch_all(LOCK_ACCOUNTS, account_ids=list(account_ids))
    return {account.id: account for account in accounts}


def lock_open_account(transaction: Transaction, account_id: str) -> Account:
    """Lock the account, or raise if it is closed.

    Call this before attaching a record to the account, to prevent a concurrent closing.
    """
    account = transaction.get_record(Account, account_id, lock=True)
    require_open_account(account)
    return account


def get_available_balance(account: Account) -> Decimal:
    return account.balance - account.blocked + account.credit_limit


def require_open_account(account: Account) -> None:
    if account.status is not AccountStatus.OPEN:
        raise AccountClosedError(f"account_id={account.id} is closed")


def require_funds(account: Account, amount: Decimal) -> None:
    available_balance = get_available_balance(account)
    if amount > available_balance:
        raise InsufficientFundsError(
            f"amount={amount} exceeds available_balance={available_balance}",
            field="amount",
            values={"shortfall": str(amount - available_balance), "currency": account.currency},
        )
