"""The permission policy. It denies every action that it does not grant."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Any, cast

from sqlalchemy import Row, and_, bindparam, select

from kervan.auth.actor import Actor
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.models import Permission, Role
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.ledger.accounts import require_open_account
from kervan.ledger.models import Account, AccountType


class Capability(StrEnum):
    # The only capability of a user whose password is temporary.
    MANAGE_SESSION = "manage_session"
    MANAGE_PROFILE = "manage_profile"
    VIEW = "view"
    PAY = "pay"
    APPROVE = "approve"
    MANAGE_ACCOUNTS = "manage_accounts"
    MANAGE_CARDS = "manage_cards"
    MANAGE_USERS = "manage_users"
    APPLY_FOR_FINANCING = "apply_for_financing"
    ACCEPT_FINANCING = "accept_financing"


_VIEWER = frozenset({Capability.MANAGE_SESSION, Capability.MANAGE_PROFILE, Capability.VIEW})
_MAKER = _VIEWER | {Capability.PAY, Capability.APPLY_FOR_FINANCING}
_INDIVIDUAL = _MAKER | {
    Capability.MANAGE_ACCOUNTS,
    Capability.MANAGE_CARDS,
    Capability.ACCEPT_FINANCING,
}
ROLE_CAPABILITIES: dict[Role | None, frozenset[Capability]] = {
    None: _INDIVIDUAL,
    Role.VIEWER: _VIEWER,
    Role.MAKER: _MAKER,
    Role.APPROVER: _VIEWER | {Capability.PAY, Capability.APPROVE},
    Role.ADMIN: _INDIVIDUAL | {Capability.APPROVE, Capability.MANAGE_USERS},
}


@dataclass(frozen=True, slots=True)
class AccountAccess:
    """An account that the actor can see. A limit of None means no limit."""

    account: Account
    can_initiate: bool
    can_approve: bool
    transaction_limit: Decimal | None
    daily_limit: Decimal | None


SELECT_ACCOUNTS_AND_CARDS = (
    select(
        Account,
        Permission.can_initiate,
        Permission.can_approve,
        Permission.transaction_limit,
        Permission.daily_limit,
    )
    .outerjoin(
        Permission,
        and_(Permission.account_id == Account.id, Permission.user_id == bindparam("user_id")),
    )
    .where(Account.customer_id == bindparam("customer_id"))
    .order_by(Account.id)
)
SELECT_ACCOUNTS = SELECT_ACCOUNTS_AND_CARDS.where(Account.type != AccountType.CREDIT_CARD)
SELECT_ACCOUNT = SELECT_ACCOUNTS.where(Account.id == bindparam("account_id"))


def has_capability(actor: Actor, capability: Capability) -> bool:
    return actor.is_active and capability in ROLE_CAPABILITIES[actor.role]


def require_capability(actor: Actor, capability: Capability) -> None:
    if not has_capability(actor, capability):
        raise ForbiddenError(f"role={actor.role} lacks capability={capability}")


def list_account_access(
    transaction: Transaction, actor: Actor, *, with_credit_cards: bool = False
) -> list[AccountAccess]:
    """Return every account that `actor` can see, closed ones included, oldest first."""
    statement = SELECT_ACCOUNTS_AND_CARDS if with_credit_cards else SELECT_ACCOUNTS
    rows = transaction.execute(statement, user_id=actor.user_id, customer_id=actor.customer_id)
    return [access for row in rows if (access := _build_access(actor, row))]


def get_account_access(transaction: Transaction, actor: Actor, account_id: str) -> AccountAccess:
    row = transaction.execute(
        SELECT_ACCOUNT, user_id=actor.user_id, customer_id=actor.customer_id, account_id=account_id
    ).one_or_none()
    access = None if row is None else _build_access(actor, row)
    if access is None:
        raise NotFoundError("Account", account_id)
    return access


def get_payment_access(transaction: Transaction, actor: Actor, account_id: str) -> AccountAccess:
    """Return the access to an open account that `actor` may pay from, or raise."""
    access = get_account_access(transaction, actor, account_id)
    if not access.can_initiate:
        raise ForbiddenError(f"user_id={actor.user_id} cannot initiate on account_id={account_id}")
    require_open_account(access.account)
    if access.account.type is AccountType.PARTICIPATION:
        raise AccountNotUsableError(f"account_id={account_id} is a participation account")
    return access


def _build_access(actor: Actor, row: Row[*tuple[Any, ...]]) -> AccountAccess | None:
    account = cast(Account, row)
    can_pay = has_capability(actor, Capability.PAY)
    if not actor.is_corporate:
        return AccountAccess(account, can_pay, False, None, None)
    if row.can_initiate is None:
        return None
    return AccountAccess(
        account,
        can_initiate=can_pay and row.can_initiate,
        can_approve=has_capability(actor, Capability.APPROVE) and row.can_approve,
        transaction_limit=row.transaction_limit,
        daily_limit=row.daily_limit,
    )
