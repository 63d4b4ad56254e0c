from sqlalchemy import bindparam, select

from kervan.accounts.schemas import AccountResponse
from kervan.auth.actor import Actor
from kervan.auth.models import Customer, CustomerKind, Permission, Role, User
from kervan.auth.policy import AccountAccess, get_account_access, list_account_access
from kervan.common.calendar import get_local_date
from kervan.common.crypto import generate_digits
from kervan.common.database import Transaction
from kervan.common.identifiers import build_iban
from kervan.common.money import METALS, Currency
from kervan.common.schemas import Page
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.models import Account, AccountStatus, AccountType

SELECT_ACCOUNT_BY_IBAN = select(Account).where(Account.iban == bindparam("iban"))
PAYABLE_TYPES = frozenset({AccountType.CURRENT, AccountType.METAL, AccountType.COMMERCIAL})


def describe_account(access: AccountAccess) -> AccountResponse:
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


def list_accounts(transaction: Transaction, actor: Actor) -> Page[AccountResponse]:
    accesses = list_account_access(transaction, actor)
    open_accesses = [item for item in accesses if item.account.status is AccountStatus.OPEN]
    return Page[AccountResponse](items=[describe_account(access) for access in open_accesses])


def get_account(transaction: Transaction, actor: Actor, account_id: str) -> AccountResponse:
    return describe_account(get_account_access(transaction, actor, account_id))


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
    """Create an empty account, by default the current kind for its customer and currency.

    Each admin of a company gets a Permission for it, with the default limit of zero.
    """
    customer = transaction.get_record(Customer, customer_id, lock=True)
    account = transaction.insert_record(
        Account(
            customer_id=customer_id,
            iban=_generate_iban(transaction, customer),
            type=account_type or _get_current_type(customer, currency),
            currency=currency,
            branch_id=branch_id,
            opened_at=transaction.now,
        )
    )
    admins = transaction.fetch_all(
        select(User).where(User.customer_id == customer_id, User.role == Role.ADMIN)
    )
    transaction.insert_records(
        [
            Permission(user_id=admin.id, account_id=account.id, can_initiate=True, can_approve=True)
            for admin in admins
        ]
    )
    return account


def _get_current_type(customer: Customer, currency: Currency) -> AccountType:
    if currency in METALS:
        return AccountType.METAL
    return (
        AccountType.COMMERCIAL if customer.kind is CustomerKind.CORPORATE else AccountType.CURRENT
    )


def _generate_iban(transaction: Transaction, customer: Customer) -> str:
    """The account number is the customer number and six random digits."""
    while True:
        account_number = customer.customer_number + generate_digits(6)
        iban = build_iban(transaction.settings.bank_code, account_number)
        if find_account_by_iban(transaction, iban) is None:
            return iban
