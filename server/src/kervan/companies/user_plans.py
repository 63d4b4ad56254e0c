"""Calculates the effect of an admin's request on a user, without writing to the database."""

from collections.abc import Sequence
from dataclasses import dataclass

from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.auth.policy import list_account_access
from kervan.auth.security_period import require_no_security_period
from kervan.common.database.transaction import Transaction
from kervan.companies import authority, users
from kervan.companies.schemas import PermissionGrant, WaitReason
from kervan.companies.states import UserState, restrict_grants
from kervan.ledger.models import AccountStatus


@dataclass(frozen=True, slots=True)
class UserPlan:
    old: UserState
    new: UserState
    wait_reasons: list[WaitReason]


def list_grantable_account_ids(transaction: Transaction, actor: Actor) -> set[str]:
    """Returns the ids of the open accounts that `actor` can see and may grant permissions on."""
    accounts = (access.account for access in list_account_access(transaction, actor))
    return {account.id for account in accounts if account.status is AccountStatus.OPEN}


def plan_user_change(
    transaction: Transaction,
    actor: Actor,
    user: User | None,
    old: UserState,
    requested: UserState,
    grants: Sequence[PermissionGrant],
    can_view_salaries: bool | None = None,
) -> UserPlan:
    """Plans the change. `grants` replace the old ones on the accounts that `actor` can see."""
    account_ids = list_grantable_account_ids(transaction, actor)
    users.require_grants_within(account_ids, grants)
    admins = authority.load_admins(transaction, actor.customer_id)
    own_grants = admins.grants.get(actor.user_id, {})
    hidden_grants = [grant for key, grant in old.grants.items() if key not in account_ids]
    completed_grants = [
        complete_approval_limit(
            grant, old.grants.get(grant.account_id), own_grants.get(grant.account_id)
        )
        for grant in grants
    ]
    all_grants = restrict_grants([*hidden_grants, *completed_grants], requested.role)
    new = requested.model_copy(update={"grants": all_grants})
    if can_view_salaries is not None:
        new.can_view_salaries = can_view_salaries
    if authority.expands_access(old, new):
        require_no_security_period(transaction, actor)

    is_sponsor = user is not None and admins.is_sponsor(actor.user_id, user.id)
    reasons = authority.list_approval_reasons(own_grants, old, new, is_sponsor=is_sponsor)
    admin = transaction.get_record(User, actor.user_id)
    if authority.grants_salary_access(old, new) and not admin.can_view_salaries:
        reasons.append(WaitReason.SALARY_ACCESS)
    if reasons:
        new.is_confirmed = True
    elif new.phone != old.phone:
        new.is_confirmed = False
    return UserPlan(old, new, reasons)


def complete_approval_limit(
    grant: PermissionGrant, stored: PermissionGrant | None, own: PermissionGrant | None = None
) -> PermissionGrant:
    """Fills in an omitted `approval_limit`. `own` is the granting admin's grant, None for staff."""
    if "approval_limit" in grant.model_fields_set:
        return grant
    if stored is not None and stored.can_approve:
        return grant.model_copy(update={"approval_limit": stored.approval_limit})
    return grant.model_copy(update={"approval_limit": own and own.transaction_limit})
