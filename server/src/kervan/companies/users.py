"""Writes companies, users and permissions. The caller has checked who may do so."""

from collections.abc import Collection, Sequence

from sqlalchemy import delete, select

from kervan.accounts.service import create_account
from kervan.auth.models import Customer, CustomerKind, Permission, Role, User
from kervan.auth.passwords import TemporaryPassword, issue_temporary_password
from kervan.auth.policy import ROLE_CAPABILITIES, Capability
from kervan.auth.users import create_customer, hash_id_card_serial
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import ZERO, Currency
from kervan.companies import notices
from kervan.companies.schemas import NewUserDetails, PermissionGrant
from kervan.ledger.models import Account, AccountStatus, AccountType


def create_company(
    transaction: Transaction, name: str, admin: NewUserDetails, temporary: TemporaryPassword
) -> tuple[Customer, User]:
    """Create a company with its first admin and a TRY account."""
    company = create_customer(transaction, CustomerKind.CORPORATE, name)
    user = insert_user(transaction, company, admin, Role.ADMIN, temporary)
    create_account(transaction, company.id, Currency.TRY)
    return company, user


def set_user_permissions(
    transaction: Transaction, user_id: str, grants: Sequence[PermissionGrant]
) -> None:
    """Replace, as bank staff, the user's permissions on all of the company's open accounts."""
    user = transaction.get_record(User, user_id)
    if user.role is None:
        raise NotFoundError("CompanyUser", user_id)
    transaction.get_record(Customer, user.customer_id, lock=True)
    accounts = list_company_accounts(transaction, user.customer_id)
    replace_permissions(transaction, user, {account.id for account in accounts}, grants)
    notices.notify_user_change(transaction, user, notices.UPDATED_BODY)


def list_company_accounts(transaction: Transaction, customer_id: str) -> Sequence[Account]:
    """Includes credit cards' accounts, so that staff can set an admin's limit on a card."""
    statement = select(Account).where(
        Account.customer_id == customer_id,
        Account.status == AccountStatus.OPEN,
    )
    return transaction.fetch_all(statement.order_by(Account.id))


def list_permissions(transaction: Transaction, user_ids: Collection[str]) -> Sequence[Permission]:
    statement = select(Permission).where(Permission.user_id.in_(user_ids))
    return transaction.fetch_all(statement.order_by(Permission.user_id, Permission.account_id))


def insert_user(
    transaction: Transaction,
    company: Customer,
    details: NewUserDetails,
    role: Role,
    temporary: TemporaryPassword,
) -> User:
    user = transaction.insert_record(
        User(
            customer_id=company.id,
            national_id=details.national_id,
            name=details.name,
            phone=details.phone,
            role=role,
            id_card_serial_hash=hash_id_card_serial(transaction.settings, details.id_card_serial),
            created_at=transaction.now,
        )
    )
    issue_temporary_password(transaction, user, company.customer_number, temporary)
    return user


def require_grants_within(account_ids: Collection[str], grants: Sequence[PermissionGrant]) -> None:
    for grant in grants:
        if grant.account_id not in account_ids:
            raise NotFoundError("Account", grant.account_id)


def replace_permissions(
    transaction: Transaction,
    user: User,
    account_ids: Collection[str],
    grants: Sequence[PermissionGrant],
) -> None:
    """Make `grants` the user's only permissions on `account_ids`. Other accounts keep theirs."""
    require_grants_within(account_ids, grants)
    transaction.execute(
        delete(Permission).where(
            Permission.user_id == user.id, Permission.account_id.in_(account_ids)
        )
    )
    transaction.insert_records([_build_permission(user, grant) for grant in grants])


def revoke_credit_card_permissions(transaction: Transaction, user: User) -> None:
    card_account_ids = select(Account.id).where(
        Account.customer_id == user.customer_id, Account.type == AccountType.CREDIT_CARD
    )
    transaction.execute(
        delete(Permission).where(
            Permission.user_id == user.id, Permission.account_id.in_(card_account_ids)
        )
    )


def _build_permission(user: User, grant: PermissionGrant) -> Permission:
    """Drop what the role cannot use, so that a later promotion activates no forgotten grant."""
    capabilities = ROLE_CAPABILITIES[user.role]
    can_initiate = grant.can_initiate and Capability.PAY in capabilities
    return Permission(
        user_id=user.id,
        account_id=grant.account_id,
        can_initiate=can_initiate,
        can_approve=grant.can_approve and Capability.APPROVE in capabilities,
        transaction_limit=grant.transaction_limit if can_initiate else ZERO,
        daily_limit=grant.daily_limit if can_initiate else None,
    )
