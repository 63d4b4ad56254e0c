"""Holds reserve funds. An account's `blocked` is the sum of its active holds."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import bindparam, update

from kervan.common.database.transaction import Transaction
from kervan.ledger.accounts import lock_accounts, require_funds, require_open_account
from kervan.ledger.errors import LedgerInvariantError
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, BankAccount, Hold, HoldStatus, SubjectType

REDUCE_BLOCKED = (
    update(Account)
    .where(Account.id == bindparam("account_id"))
    .values(blocked=Account.blocked - bindparam("amount"))
)


def place_hold(
    transaction: Transaction,
    subject_type: SubjectType,
    subject_id: str,
    account_id: str,
    amount: Decimal,
    counterparty: str,
) -> str:
    """Reserve `amount` and return the hold's id."""
    account = transaction.get_record(Account, account_id, lock=True)
    require_open_account(account)
    require_funds(account, amount)
    transaction.update_record(Account, account, blocked=account.blocked + amount)
    hold = Hold(
        account_id=account_id,
        subject_type=subject_type,
        subject_id=subject_id,
        amount=amount,
        counterparty=counterparty,
        created_at=transaction.now,
    )
    return transaction.insert_record(hold).id


def release_hold(transaction: Transaction, hold_id: str) -> None:
    _close_hold(transaction, hold_id, HoldStatus.RELEASED)


def reduce_hold(transaction: Transaction, hold_id: str, amount: Decimal) -> None:
    """Release `amount` of a hold. Releasing all that is left closes it."""
    hold = transaction.get_record(Hold, hold_id, lock=True)
    if hold.status is not HoldStatus.ACTIVE or amount > hold.amount:
        raise LedgerInvariantError(f"hold_id={hold_id} does not cover amount={amount}")
    if amount == hold.amount:
        release_hold(transaction, hold_id)
        return
    transaction.execute(REDUCE_BLOCKED, account_id=hold.account_id, amount=amount)
    transaction.update_record(Hold, hold, amount=hold.amount - amount)


def capture_hold(transaction: Transaction, hold_id: str, lines: Sequence[Line]) -> str:
    """Replace the hold with a journal entry of `lines`, and return the entry's id."""
    account_ids = {line.account for line in lines if not isinstance(line.account, BankAccount)}
    lock_accounts(transaction, account_ids)
    hold = _close_hold(transaction, hold_id, HoldStatus.CAPTURED)
    return post_journal_entry(transaction, hold.subject_type, hold.subject_id, lines)


def _close_hold(transaction: Transaction, hold_id: str, status: HoldStatus) -> Hold:
    hold = transaction.get_record(Hold, hold_id, lock=True)
    if hold.status is not HoldStatus.ACTIVE:
        raise LedgerInvariantError(f"hold_id={hold_id} already has status={hold.status}")
    transaction.execute(REDUCE_BLOCKED, account_id=hold.account_id, amount=hold.amount)
    return transaction.update_record(Hold, hold, status=status)
