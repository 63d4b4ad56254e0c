"""Handles the callback that the core service sends before a teller accepts or pays out cash."""

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from kervan.accounts.service import can_take_payments, find_account_by_iban
from kervan.branch_cash.models import BranchCashKind, BranchCashRejectReason, BranchCashTransaction
from kervan.branch_cash.schemas import BranchCashRequest, BranchCashResponse
from kervan.common.audit import record_audit_event
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ConflictError
from kervan.common.money import METALS, localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, AccountStatus, BankAccount, PostingKind, SubjectType
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users

NOTICE_TITLES = {
    BranchCashKind.DEPOSIT: LocalizedText("Şubeden para yatırıldı", "Cash deposited at a branch"),
    BranchCashKind.WITHDRAWAL: LocalizedText("Şubeden para çekildi", "Cash withdrawn at a branch"),
}
NOTICE_BODY = LocalizedText("{branch}: {amount}.", "{branch}: {amount}.")
# A repeated reference must carry the first request's values of these fields.
IDENTIFYING_FIELDS = ("kind", "iban", "amount", "currency")

INSERT_ONCE = insert(BranchCashTransaction).on_duplicate_key_update(id=BranchCashTransaction.id)
SELECT_BY_REFERENCE = select(BranchCashTransaction).where(
    BranchCashTransaction.reference == bindparam("reference")
)


def apply_branch_cash(transaction: Transaction, request: BranchCashRequest) -> BranchCashResponse:
    """Post the transaction once. A repeated `request.reference` returns the first response."""
    account = find_account_by_iban(transaction, request.iban)
    if account is not None:
        account = transaction.get_record(Account, account.id, lock=True)
    new_id = generate_id()
    transaction.execute(
        INSERT_ONCE,
        **dict(request),
        id=new_id,
        reject_reason=_find_reject_reason(account, request),
        created_at=transaction.now,
    )
    [cash] = transaction.fetch_all(SELECT_BY_REFERENCE, reference=request.reference)
    if any(getattr(cash, name) != getattr(request, name) for name in IDENTIFYING_FIELDS):
        raise ConflictError(f"reference={request.reference} was used for another transaction")
    if cash.id == new_id and cash.reject_reason is None and account is not None:
        _post_cash(transaction, account, cash)
    return BranchCashResponse(
        status="rejected" if cash.reject_reason else "accepted", reason=cash.reject_reason
    )


def _find_reject_reason(
    account: Account | None, request: BranchCashRequest
) -> BranchCashRejectReason | None:
    if account is None:
        return BranchCashRejectReason.ACCOUNT_NOT_FOUND
    if account.status is AccountStatus.CLOSED:
        return BranchCashRejectReason.ACCOUNT_CLOSED
    is_cash_currency = account.currency is request.currency and account.currency not in METALS
    if not (is_cash_currency and can_take_payments(account)):
        return BranchCashRejectReason.ACCOUNT_NOT_ELIGIBLE
    is_withdrawal = request.kind is BranchCashKind.WITHDRAWAL
    if is_withdrawal and request.amount > get_available_balance(account):
        return BranchCashRejectReason.INSUFFICIENT_FUNDS
    return None


def _post_cash(transaction: Transaction, account: Account, cash: BranchCashTransaction) -> None:
    if cash.kind is BranchCashKind.DEPOSIT:
        change, kind = cash.amount, PostingKind.CASH_DEPOSIT
    else:
        change, kind = -cash.amount, PostingKind.CASH_WITHDRAWAL
    lines = [
        Line(account.id, change, cash.currency, kind, cash.branch_name, cash.description),
        Line(BankAccount.CASH, -change, cash.currency, kind),
    ]
    post_journal_entry(transaction, SubjectType.BRANCH_CASH, cash.id, lines)
    record_audit_event(
        transaction,
        f"branch_cash.{cash.kind}",
        actor_id=None,
        customer_id=account.customer_id,
        subject_id=cash.id,
        details={"amount": str(cash.amount), "currency": cash.currency},
    )
    amount = localize_money(cash.amount, cash.currency)
    body = NOTICE_BODY.fill_template(branch=cash.branch_name, amount=amount)
    notice = Notice(NOTICE_TITLES[cash.kind], body, NotificationTarget.ACCOUNT, account.id)
    notify_account_users(transaction, account.id, notice)
