"""Decides which user changes need a second approval, and which admins can give it.

An admin acting alone cannot grant more than their own permissions.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from kervan.auth.models import Permission, Role, User
from kervan.common.database.transaction import Transaction
from kervan.companies.models import CompanyChange, CompanyChangeKind
from kervan.companies.schemas import PermissionGrant, WaitReason
from kervan.companies.states import UserState, restrict_grants
from kervan.payment_controls.models import UserSponsor

Grants = Mapping[str, PermissionGrant]


def list_approval_reasons(
    own_grants: Grants, old: UserState, new: UserState, *, is_sponsor: bool
) -> list[WaitReason]:
    """Returns why an admin with `own_grants` cannot make the change alone."""
    raised = _list_raised_grants(old, new)
    conditions = {
        WaitReason.ADMIN_CHANGE: _is_admin_change(old, new),
        WaitReason.HIGHER_LIMIT: not all(_can_grant_alone(own_grants, item) for item in raised),
        WaitReason.OWN_DAILY_LIMIT: any(_has_daily_limit(own_grants, item) for item in raised),
        WaitReason.USER_HAS_MORE: not all(
            _can_grant_alone(own_grants, item) for item in _list_grants_of_new_holder(old, new)
        ),
        WaitReason.CONFIRMATION: is_sponsor and new.is_confirmed and not old.is_confirmed,
    }
    return [reason for reason, applies in conditions.items() if applies]


def expands_access(old: UserState, new: UserState) -> bool:
    """Returns whether the change gives anyone access or rights that they did not have."""
    return (
        bool(_list_raised_grants(old, new))
        or grants_salary_access(old, new)
        or new.phone != old.phone
        or (new.is_active and not old.is_active)
        or (new.is_confirmed and not old.is_confirmed)
        or (new.role is Role.ADMIN and old.role is not Role.ADMIN)
    )


def grants_salary_access(old: UserState, new: UserState) -> bool:
    """Returns whether the change gives salary access to a person who did not have it.

    After a phone change or a reactivation, a different person may sign in as the user, so both
    count as giving the user's existing access.
    """
    has_new_holder = new.phone != old.phone or (new.is_active and not old.is_active)
    return new.can_view_salaries and (has_new_holder or not old.can_view_salaries)


def is_looser_limit(old_limit: Decimal | None, new_limit: Decimal | None) -> bool:
    """Returns whether `new_limit` is above `old_limit`. None means unlimited."""
    return old_limit is not None and (new_limit is None or new_limit > old_limit)


@dataclass(frozen=True, slots=True)
class CompanyAdmins:
    """A company's active admins and their grants. Staff decide a change that none can approve."""

    admins: Sequence[User]
    # Maps each admin's id to that admin's grants.
    grants: Mapping[str, Grants]
    # Maps a user's id to the ids of that user's sponsors.
    sponsor_ids: Mapping[str | None, Collection[str]]

    def list_change_approvers(self, change: CompanyChange) -> list[User]:
        if change.kind is CompanyChangeKind.SIGNING_RULE:
            return self.list_rule_approvers(change.requester_id, change.subject_id)
        old, new = map(UserState.model_validate, (change.old_values, change.new_values))
        return self.list_user_approvers(change.requester_id, change.subject_id, old, new)

    def list_user_approvers(
        self, requester_id: str | None, user_id: str | None, old: UserState, new: UserState
    ) -> list[User]:
        """Returns the admins who can approve the change.

        Approval also confirms the user's identity, so if the requester is a sponsor of that user,
        the other sponsors are excluded.
        """
        excluded_ids = {requester_id, user_id}
        if self.is_sponsor(requester_id, user_id):
            excluded_ids.update(self.sponsor_ids[user_id])
        needed = [*_list_raised_grants(old, new), *_list_grants_of_new_holder(old, new)]
        return [
            admin
            for admin in self.admins
            if admin.id not in excluded_ids
            and (admin.can_view_salaries or not grants_salary_access(old, new))
            and all(_can_approve_grant(self.grants[admin.id], grant) for grant in needed)
        ]

    def list_rule_approvers(self, requester_id: str | None, account_id: str) -> list[User]:
        return [
            admin
            for admin in self.admins
            if admin.id != requester_id
            and (grant := self.grants[admin.id].get(account_id))
            and grant.can_approve
        ]

    def is_sponsor(self, admin_id: str | None, user_id: str | None) -> bool:
        return admin_id in self.sponsor_ids.get(user_id, ())


def load_admins(transaction: Transaction, customer_id: str) -> CompanyAdmins:
    is_admin = (User.customer_id == customer_id) & (User.role == Role.ADMIN) & User.is_active
    admins = transaction.fetch_all(select(User).where(is_admin).order_by(User.id))
    grants: dict[str, dict[str, PermissionGrant]] = {admin.id: {} for admin in admins}
    for permission in transaction.fetch_all(
        select(Permission).where(Permission.user_id.in_(grants))
    ):
        grants[permission.user_id] |= restrict_grants(
            [PermissionGrant.model_validate(permission)], Role.ADMIN
        )
    sponsor_ids: dict[str | None, set[str]] = defaultdict(set)
    select_sponsors = select(UserSponsor).join(User, User.id == UserSponsor.user_id)
    for row in transaction.fetch_all(select_sponsors.where(User.customer_id == customer_id)):
        sponsor_ids[row.user_id].add(row.sponsor_id)
    return CompanyAdmins(admins, grants, sponsor_ids)


def _is_admin_change(old: UserState, new: UserState) -> bool:
    """Returns whether the change affects an admin's role, active status or phone.

    The phone counts because the holder of the new number can lock that admin out.
    """
    is_admin = Role.ADMIN in (old.role, new.role)
    return is_admin and (old.role, old.is_active, old.phone) != (new.role, new.is_active, new.phone)


def _list_raised_grants(old: UserState, new: UserState) -> list[PermissionGrant]:
    """Returns the new or raised grants. Each keeps only the flags that were added or raised."""
    raised = []
    for account_id, grant in new.grants.items():
        before = old.grants.get(account_id, PermissionGrant(account_id=account_id))
        gains = {
            "can_initiate": grant.can_initiate and not _covers_payments(before, grant),
            "can_approve": grant.can_approve and not _covers_approvals(before, grant),
        }
        if account_id not in old.grants or any(gains.values()):
            raised.append(grant.model_copy(update=gains))
    return raised


def _list_grants_of_new_holder(old: UserState, new: UserState) -> list[PermissionGrant]:
    """Returns all of the user's grants if the phone changes or the user is reactivated.

    In both cases the holder of the phone gains every permission of the user.
    """
    is_reactivation = new.is_active and not old.is_active and not old.is_new
    return list(new.grants.values()) if is_reactivation or new.phone != old.phone else []


def _can_grant_alone(own_grants: Grants, grant: PermissionGrant) -> bool:
    own = own_grants.get(grant.account_id)
    return (
        own is not None
        and _can_grant_payments(own, grant)
        and (not grant.can_approve or _can_pay_approval_limit(own, grant))
    )


def _can_approve_grant(own_grants: Grants, grant: PermissionGrant) -> bool:
    """Returns whether an admin with `own_grants` can approve `grant` as the second admin.

    Unlike in `_can_grant_alone`, the admin's own `approval_limit` also counts.
    """
    own = own_grants.get(grant.account_id)
    return (
        own is not None
        and _can_grant_payments(own, grant)
        and (
            not grant.can_approve
            or _can_pay_approval_limit(own, grant)
            or _covers_approvals(own, grant)
        )
    )


def _has_daily_limit(own_grants: Grants, grant: PermissionGrant) -> bool:
    own = own_grants.get(grant.account_id)
    return own is not None and own.daily_limit is not None


def _can_grant_payments(own: PermissionGrant, grant: PermissionGrant) -> bool:
    """Returns whether an admin whose grant is `own` can give the payment rights in `grant`.

    A `transaction_limit` of zero is always allowed, because every payment then needs approval.
    """
    return not (grant.can_initiate and grant.transaction_limit) or _covers_payments(own, grant)


def _can_pay_approval_limit(own: PermissionGrant, grant: PermissionGrant) -> bool:
    return own.daily_limit is None and not is_looser_limit(
        own.transaction_limit, grant.approval_limit
    )


def _covers_payments(own: PermissionGrant, grant: PermissionGrant) -> bool:
    return (
        own.can_initiate
        and grant.transaction_limit <= own.transaction_limit
        and not is_looser_limit(own.daily_limit, grant.daily_limit)
    )


def _covers_approvals(own: PermissionGrant, grant: PermissionGrant) -> bool:
    return own.can_approve and not is_looser_limit(own.approval_limit, grant.approval_limit)
