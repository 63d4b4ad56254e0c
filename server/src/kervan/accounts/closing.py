"""Closes an account, and reopens a closed account that receives a return or a refund."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy import exists, select

from kervan.accounts import errors
from kervan.accounts.schemas import AccountDetailResponse
from kervan.accounts.service import can_take_payments, get_account, list_open_accounts
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import get_account_access
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.models import Account, AccountStatus
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.payment_controls.models import ApprovalRequest, ApprovalStatus

REOPENED_TITLE = LocalizedText(tr="Hesabınız yeniden açıldı", en="Your account was reopened")
REOPENED_BODY = LocalizedText(
    tr="Kapattığınız ···{iban} hesabına para döndüğü için hesap yeniden açıldı.",
    en="Money came back to the account ···{iban} that you closed, so it is open again.",
)


@dataclass(frozen=True, slots=True)
class ClosingRules:
    """Callbacks of the packages whose records refer to an account. `close_account` runs them."""

    # Each raises an ApiError if its package's records prevent the account from closing.
    checks: Sequence[Callable[[Transaction, Account], None]]
    # Each moves its package's records from the closing TRY account to its replacement.
    moves: Sequence[Callable[[Transaction, Account, Account], None]]


def close_account(
    transaction: Transaction, actor: Actor, account_id: str, rules: ClosingRules
) -> AccountDetailResponse:
    """Close the account. The request is idempotent: an already closed account is no error."""
    get_account_access(transaction, actor, account_id)
    # Lock every open account, so that two requests cannot close the last two TRY accounts.
    open_ids = {account.id for account in list_open_accounts(transaction, actor.customer_id)}
    accounts = lock_accounts(transaction, open_ids | {account_id})
    account = accounts.pop(account_id)
    if account.status is AccountStatus.OPEN:
        replacement = _find_replacement(account, accounts.values())
        _require_empty_and_idle(transaction, account)
        for check in rules.checks:
            check(transaction, account)
        if replacement is not None:
            for move in rules.moves:
                move(transaction, account, replacement)
        transaction.update_record(Account, account, status=AccountStatus.CLOSED)
        record_user_action(
            transaction, actor, "account.closed", account_id, currency=account.currency
        )
    return get_account(transaction, actor, account_id)


def reopen_account(transaction: Transaction, account_id: str) -> None:
    """Reopen the account if it is closed.

    Call this before posting a returned transfer or a refund, which can arrive after the closure.
    """
    account = transaction.get_record(Account, account_id, lock=True)
    if account.status is AccountStatus.OPEN:
        return
    transaction.update_record(Account, account, status=AccountStatus.OPEN)
    record_audit_event(
        transaction,
        "account.reopened",
        actor_id=None,
        customer_id=account.customer_id,
        subject_id=account_id,
    )
    body = REOPENED_BODY.fill_template(iban=account.iban[-4:])
    notice = Notice(REOPENED_TITLE, body, NotificationTarget.ACCOUNT, account_id)
    notify_account_users(transaction, account_id, notice)


def _find_replacement(account: Account, other_accounts: Iterable[Account]) -> Account | None:
    """Return the oldest other TRY payment account, or None if `account` needs no replacement."""
    if not _is_try_payment_account(account):
        return None
    replacement = next(filter(_is_try_payment_account, other_accounts), None)
    if replacement is None:
        raise errors.LastTryAccountError(f"account_id={account.id} is the last TRY account")
    return replacement


def _is_try_payment_account(account: Account) -> bool:
    return account.currency is Currency.TRY and can_take_payments(account)


def _require_empty_and_idle(transaction: Transaction, account: Account) -> None:
    if account.blocked:
        raise errors.AccountHasHoldError(f"account_id={account.id} has blocked={account.blocked}")
    if account.balance:
        raise errors.AccountHasBalanceError(
            f"account_id={account.id} has balance={account.balance}"
        )
    has_pending_item = exists().where(
        ApprovalRequest.account_id == account.id, ApprovalRequest.status == ApprovalStatus.PENDING
    )
    if transaction.execute(select(has_pending_item)).scalar_one():
        raise errors.AccountHasPendingItemError(f"account_id={account.id} has a pending approval")
