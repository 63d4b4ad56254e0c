from collections.abc import Sequence

from sqlalchemy import bindparam, select

from kervan.accounts.errors import AccountLimitError
from kervan.accounts.schemas import (
    AccountDetailResponse,
    AccountOpenRequest,
    AccountRenameRequest,
    AccountResponse,
    HoldResponse,
)
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.models import Customer, CustomerKind
from kervan.auth.policy import AccountAccess, get_account_access, list_account_access
from kervan.common.calendar import get_local_date
from kervan.common.crypto import generate_digits
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.common.money import METALS, Currency
from kervan.common.schemas import Page
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.models import Account, AccountStatus, AccountType, Hold, HoldStatus
from kervan.locations.branches import get_branch
from kervan.locations.models import Location
from kervan.payment_controls.new_accounts import grant_new_account

SELECT_ACCOUNT_BY_IBAN = select(Account).where(Account.iban == bindparam("iban"))
SELECT_OPEN_ACCOUNTS = (
    select(Account)
    .where(
        Account.customer_id == bindparam("customer_id"),
        Account.status == AccountStatus.OPEN,
        Account.type != AccountType.CREDIT_CARD,
    )
    .order_by(Account.id)
)
PAYABLE_TYPES = frozenset({AccountType.CURRENT, AccountType.METAL, AccountType.COMMERCIAL})

AccountPage = Page[AccountResponse]


def build_account_response(access: AccountAccess) -> AccountResponse:
    account = access.account
    return AccountResponse.model_validate(
        {
            "id": account.id,
            "owner_id": account.customer_id,
            "iban": account.iban,
            "type": account.type.value,
            "currency": account.currency,
            "name": account.name,
            "balance": account.balance,
            "blocked": account.blocked,
            "available": get_available_balance(account),
            "status": account.status,
            "opened_at": get_local_date(account.opened_at),
            "can_initiate": access.can_initiate and can_take_payments(account),
            "can_approve": access.can_approve,
            "transaction_limit": access.transaction_limit,
        }
    )


def list_accounts(
    transaction: Transaction, actor: Actor, status: AccountStatus = AccountStatus.OPEN
) -> Page[AccountResponse]:
    accesses = list_account_access(transaction, actor)
    return AccountPage(
        items=[
            build_account_response(access) for access in accesses if access.account.status is status
        ]
    )


def get_account(transaction: Transaction, actor: Actor, account_id: str) -> AccountDetailResponse:
    access = get_account_access(transaction, actor, account_id)
    branch_id = access.account.branch_id
    branch_name = transaction.get_record(Location, branch_id).name if branch_id else None
    return AccountDetailResponse(
        **dict(build_account_response(access)), branch_id=branch_id, branch_name=branch_name
    )


def list_holds(
    transaction: Transaction, actor: Actor, account_id: str, page: PageRequest
) -> Page[HoldResponse]:
    get_account_access(transaction, actor, account_id)
    statement = select(Hold).where(Hold.account_id == account_id, Hold.status == HoldStatus.ACTIVE)
    holds, next_cursor = fetch_page(
        transaction, Hold, statement, page, "ix_holds_account_id_status"
    )
    items = [HoldResponse.model_validate(hold) for hold in holds]
    return Page[HoldResponse](items=items, next_cursor=next_cursor)


def rename_account(
    transaction: Transaction, actor: Actor, account_id: str, request: AccountRenameRequest
) -> AccountDetailResponse:
    account = get_account_access(transaction, actor, account_id).account
    transaction.update_record(Account, account, name=request.name or None)
    record_user_action(transaction, actor, "account.renamed", account_id)
    return get_account(transaction, actor, account_id)


def open_current_account(
    transaction: Transaction, actor: Actor, request: AccountOpenRequest
) -> AccountResponse:
    account = open_account(transaction, actor, request.currency, request.branch_id)
    return build_account_response(get_account_access(transaction, actor, account.id))


def open_account(
    transaction: Transaction,
    actor: Actor,
    currency: Currency,
    branch_id: str | None,
    account_type: AccountType | None = None,
) -> Account:
    """Create an account for `actor`, enforce `max_open_account_count` and record an audit event."""
    # The customer's lock serializes parallel requests, so that they cannot exceed the limit.
    transaction.get_record(Customer, actor.customer_id, lock=True)
    accounts = list_open_accounts(transaction, actor.customer_id)
    max_count = transaction.settings.max_open_account_count
    if len(accounts) >= max_count:
        raise AccountLimitError(
            f"the customer has max_open_account_count={max_count} accounts",
            values={"maxCount": str(max_count)},
        )
    if branch_id is None:
        branch_id = next((item.branch_id for item in accounts if item.branch_id), None)
    else:
        get_branch(transaction, branch_id)
    account = create_account(
        transaction, actor.customer_id, currency, account_type=account_type, branch_id=branch_id
    )
    record_user_action(transaction, actor, "account.opened", account.id, currency=currency)
    return account


def list_open_accounts(transaction: Transaction, customer_id: str) -> Sequence[Account]:
    """Return the customer's open accounts, oldest first, without checking permissions."""
    return transaction.fetch_all(SELECT_OPEN_ACCOUNTS, customer_id=customer_id)


def can_take_payments(account: Account) -> bool:
    return account.status is AccountStatus.OPEN and account.type in PAYABLE_TYPES


def find_account_by_iban(transaction: Transaction, iban: str) -> Account | None:
    return transaction.fetch_one(SELECT_ACCOUNT_BY_IBAN, iban=iban)


def create_account(
    transaction: Transaction,
    customer_id: str,
    currency: Currency,
    *,
    account_type: AccountType | None = None,
    branch_id: str | None = None,
) -> Account:
    """Create an empty account, and for a company give each admin a Permission for it.

    `account_type` defaults to the current account type for the customer and `currency`.
    """
    customer = transaction.get_record(Customer, customer_id, lock=True)
    account = transaction.insert_record(
        Account(
            customer_id=customer_id,
            iban=_generate_iban(transaction, customer),
            type=account_type or _get_default_account_type(customer, currency),
            currency=currency,
            branch_id=branch_id,
            opened_at=transaction.now,
        )
    )
    grant_new_account(transaction, account)
    return account


def _get_default_account_type(customer: Customer, currency: Currency) -> AccountType:
    if currency in METALS:
        return AccountType.METAL
    return (
        AccountType.COMMERCIAL if customer.kind is CustomerKind.CORPORATE else AccountType.CURRENT
    )


def _generate_iban(transaction: Transaction, customer: Customer) -> str:
    """Return an unused IBAN. Its account number is the customer number and six random digits."""
    while True:
        account_number = customer.customer_number + generate_digits(6)
        iban = build_iban(transaction.settings.bank_code, account_number)
        if find_account_by_iban(transaction, iban) is None:
            return iban
