"""Selects and changes the account that a loan's installments are collected from."""

from sqlalchemy import exists, select

from kervan.accounts.service import can_take_payments
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import AccountAccess, get_payment_access, list_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.ledger.accounts import lock_open_account
from kervan.ledger.models import Account
from kervan.loans import errors, queries
from kervan.loans.execution import require_active_loan
from kervan.loans.models import Loan, LoanStatus
from kervan.loans.schemas import CollectionRequest, LoanDetailResponse
from kervan.loans.service import get_loan
from kervan.payment_controls.limits import always_exceeds_limit


def get_repayment_access(transaction: Transaction, actor: Actor, account_id: str) -> AccountAccess:
    access = get_payment_access(transaction, actor, account_id)
    if access.account.currency is not Currency.TRY:
        raise errors.RepaymentCurrencyError(
            f"the account has currency={access.account.currency}", field="accountId"
        )
    return access


def find_default_account_id(transaction: Transaction, actor: Actor, loan: Loan) -> str | None:
    """Returns the oldest TRY account from which `actor` can pay an installment of `loan` alone."""
    for access in list_account_access(transaction, actor):
        account = access.account
        is_usable = account.currency is Currency.TRY and can_take_payments(account)
        if (
            is_usable
            and access.can_initiate
            and not _needs_approval(transaction, actor, loan, account.id)
        ):
            return account.id
    return None


def change_collection(
    transaction: Transaction, actor: Actor, loan_id: str, request: CollectionRequest
) -> LoanDetailResponse:
    loan = queries.get_own_loan(transaction, actor, loan_id, lock=True)
    require_active_loan(loan)
    set_collection_account(transaction, actor, loan, request.account_id)
    action = "loan.collection_started" if request.account_id else "loan.collection_stopped"
    record_user_action(transaction, actor, action, loan.id, counterparty=loan.seller_name)
    return get_loan(transaction, actor, loan.id)


def set_collection_account(
    transaction: Transaction, actor: Actor, loan: Loan, account_id: str | None
) -> None:
    """Sets the collection account.

    An `account_id` of None turns collection off. The setting belongs to the customer, so it stays
    in effect if `actor` is deactivated.
    """
    if account_id is not None:
        get_repayment_access(transaction, actor, account_id)
        lock_open_account(transaction, account_id)
        if _needs_approval(transaction, actor, loan, account_id):
            raise errors.CollectionLimitError(
                f"an installment of loan_id={loan.id} exceeds the limit of user_id={actor.user_id}"
            )
    transaction.update_record(
        Loan, loan, collection_account_id=account_id, collection_user_id=actor.user_id
    )


def require_no_collection(transaction: Transaction, account: Account) -> None:
    has_loan = exists().where(
        Loan.collection_account_id == account.id, Loan.status == LoanStatus.ACTIVE
    )
    if transaction.execute(select(has_loan)).scalar_one():
        raise errors.CollectionAccountError(f"account_id={account.id} pays a loan's installments")


def _needs_approval(transaction: Transaction, actor: Actor, loan: Loan, account_id: str) -> bool:
    amount = max(row.amount for row in queries.quote_loan(transaction, loan).unpaid_installments)
    return always_exceeds_limit(transaction, actor, account_id, amount)
