"""Reads and writes company users and permissions. The caller has authorised the action."""

from collections.abc import Collection, Iterable, Sequence

from sqlalchemy import bindparam, delete, select

from kervan.auth.models import Permission, Role, User
from kervan.auth.users import hash_id_card_serial
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.companies.errors import PhoneInUseError
from kervan.companies.schemas import NewUserDetails, PermissionGrant
from kervan.companies.states import restrict_grants
from kervan.ledger.models import Account, AccountStatus, AccountType

SELECT_USERS = select(User).where(User.customer_id == bindparam("customer_id")).order_by(User.id)


def build_user(
    transaction: Transaction, customer_id: str, details: NewUserDetails, role: Role
) -> User:
    return User(
        customer_id=customer_id,
        national_id=details.national_id,
        name=details.name,
        phone=details.phone,
        role=role,
        id_card_serial_hash=hash_id_card_serial(transaction.settings, details.id_card_serial),
        created_at=transaction.now,
    )


def list_company_users(transaction: Transaction, customer_id: str) -> Sequence[User]:
    return transaction.fetch_all(SELECT_USERS, customer_id=customer_id)


def get_user_names(transaction: Transaction, customer_id: str) -> dict[str | None, str]:
    """Maps user ids to names. The key type allows `.get` with an optional id."""
    return {user.id: user.name for user in list_company_users(transaction, customer_id)}


def list_company_accounts(transaction: Transaction, customer_id: str) -> Sequence[Account]:
    """Returns the company's open accounts.

    Credit card accounts are included, so that staff can set an admin's limit on a card.
    """
    statement = select(Account).where(
        Account.customer_id == customer_id,
        Account.status == AccountStatus.OPEN,
    )
    return transaction.fetch_all(statement.order_by(Account.id))


def list_permissions(transaction: Transaction, user_ids: Collection[str]) -> Sequence[Permission]:
    statement = select(Permission).where(Permission.user_id.in_(user_ids))
    return transaction.fetch_all(statement.order_by(Permission.user_id, Permission.account_id))


def require_unused_phone(
    transaction: Transaction, customer_id: str, user_id: str | None, phone: str
) -> None:
    for other in list_company_users(transaction, customer_id):
        if other.id != user_id and other.is_active and other.phone == phone:
            raise PhoneInUseError(f"user_id={other.id} is active with this phone", field="phone")


def require_grants_within(account_ids: Collection[str], grants: Iterable[PermissionGrant]) -> None:
    for grant in grants:
        if grant.account_id not in account_ids:
            raise NotFoundError("Account", grant.account_id)


def replace_permissions(
    transaction: Transaction,
    user: User,
    account_ids: Collection[str],
    grants: Collection[PermissionGrant],
) -> None:
    """Replaces the user's permissions on `account_ids` with `grants`, and keeps all others."""
    require_grants_within(account_ids, grants)
    transaction.execute(
        delete(Permission).where(
            Permission.user_id == user.id, Permission.account_id.in_(account_ids)
        )
    )
    usable_grants = restrict_grants(grants, user.role or Role.VIEWER).values()
    transaction.insert_records(
        [Permission(user_id=user.id, **dict(grant)) for grant in usable_grants]
    )


def revoke_credit_card_permissions(transaction: Transaction, user: User) -> None:
    card_account_ids = select(Account.id).where(
        Account.customer_id == user.customer_id, Account.type == AccountType.CREDIT_CARD
    )
    transaction.execute(
        delete(Permission).where(
            Permission.user_id == user.id, Permission.account_id.in_(card_account_ids)
        )
    )
