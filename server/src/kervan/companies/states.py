"""Defines the states that a CompanyChange stores in `old_values` and `new_values`."""

from collections.abc import Iterable

from pydantic import Field
from sqlalchemy import exists, select

from kervan.auth.models import Permission, Role, User
from kervan.auth.policy import ROLE_CAPABILITIES, Capability
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, NonNegativeAmount
from kervan.common.schemas import Schema
from kervan.companies.schemas import PermissionGrant
from kervan.ledger.models import Account, AccountStatus
from kervan.payment_controls.models import UserSponsor

# The version of a user whose addition has not been applied.
UNAPPLIED_VERSION = 0


class UserState(Schema):
    version: int
    name: str
    phone: str
    role: Role
    is_active: bool
    is_confirmed: bool
    can_view_salaries: bool = False
    # The grants on open accounts, by account id.
    grants: dict[str, PermissionGrant]
    # `id_card_serial_hash` and `take_over_ids` are set only in `new_values`.
    id_card_serial_hash: str | None = None
    take_over_ids: list[str] = Field(default_factory=list)

    @property
    def is_new(self) -> bool:
        return self.version == UNAPPLIED_VERSION


class SigningRuleState(Schema):
    dual_approval_threshold: NonNegativeAmount | None


def build_unapplied_state(name: str, phone: str) -> UserState:
    return UserState(
        version=UNAPPLIED_VERSION,
        name=name,
        phone=phone,
        role=Role.VIEWER,
        is_active=False,
        is_confirmed=False,
        grants={},
    )


def load_user_state(transaction: Transaction, user: User) -> UserState:
    if user.role is None:
        raise ValueError(f"user_id={user.id} is not a company user")
    has_sponsor = select(exists().where(UserSponsor.user_id == user.id))
    return UserState(
        version=user.version,
        name=user.name,
        phone=user.phone,
        role=user.role,
        is_active=user.is_active,
        is_confirmed=not transaction.execute(has_sponsor).scalar_one(),
        can_view_salaries=user.can_view_salaries,
        grants=load_grants(transaction, user.id, user.role),
    )


def load_grants(transaction: Transaction, user_id: str, role: Role) -> dict[str, PermissionGrant]:
    statement = (
        select(Permission)
        .join(Account)
        .where(Permission.user_id == user_id, Account.status == AccountStatus.OPEN)
    )
    permissions = transaction.fetch_all(statement)
    return restrict_grants(map(PermissionGrant.model_validate, permissions), role)


def restrict_grants(grants: Iterable[PermissionGrant], role: Role) -> dict[str, PermissionGrant]:
    """Clears the flags and limits that `role` cannot use, so a promotion cannot activate them."""
    capabilities = ROLE_CAPABILITIES[role]

    def restrict_grant(grant: PermissionGrant) -> PermissionGrant:
        can_initiate = grant.can_initiate and Capability.PAY in capabilities
        can_approve = grant.can_approve and Capability.APPROVE in capabilities
        return PermissionGrant(
            account_id=grant.account_id,
            can_initiate=can_initiate,
            can_approve=can_approve,
            transaction_limit=grant.transaction_limit if can_initiate else ZERO,
            daily_limit=grant.daily_limit if can_initiate else None,
            approval_limit=grant.approval_limit if can_approve else None,
        )

    ordered = sorted(grants, key=lambda grant: grant.account_id)
    return {grant.account_id: restrict_grant(grant) for grant in ordered}
