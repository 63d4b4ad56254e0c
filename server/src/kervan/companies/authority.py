"""Nobody creates authority that they lack: which changes wait, and who can approve them."""

from collections.abc import Collection, Mapping
from decimal import Decimal

from sqlalchemy import select

from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.companies.models import CompanyChange, CompanyChangeKind
from kervan.companies.schemas import PermissionGrant, WaitReason
from kervan.companies.states import UserState, load_grants
from kervan.payment_controls.models import UserSponsor
from kervan.payment_controls.signers import load_signers

Grants = Mapping[str, PermissionGrant]


def list_wait_reasons(
    own_grants: Grants, old: UserState, new: UserState, *, is_sponsor: bool
) -> list[WaitReason]:
    """Return why an admin with `own_grants` cannot make the change alone."""
    raised = _list_raised_grants(old, new)
    conditions = {
        WaitReason.ADMIN_CHANGE: _is_admin_change(old, new),
        WaitReason.HIGHER_LIMIT: not all(_can_grant_alone(own_grants, item) for item in raised),
        WaitReason.OWN_DAILY_LIMIT: any(_has_daily_limit(own_grants, item) for item in raised),
        WaitReason.USER_HAS_MORE: not all(
            _can_grant_alone(own_grants, item) for item in _list_handed_over_grants(old, new)
        ),
        WaitReason.CONFIRMATION: is_sponsor and new.is_confirmed and not old.is_confirmed,
    }
    return [reason for reason, applies in conditions.items() if applies]


def is_widening(old: UserState, new: UserState) -> bool:
    """Whether the change gives anyone access or rights that they did not have."""
    return (
        bool(_list_raised_grants(old, new))
        or new.phone != old.phone
        or (new.is_active and not old.is_active)
        or (new.is_confirmed and not old.is_confirmed)
        or (new.role is Role.ADMIN and old.role is not Role.ADMIN)
    )


def is_looser_limit(old_limit: Decimal | None, new_limit: Decimal | None) -> bool:
    """None means no limit."""
    return old_limit is not None and (new_limit is None or new_limit > old_limit)


def list_change_approvers(transaction: Transaction, change: CompanyChange) -> list[User]:
    """Return the admins who can approve `change`. Without any, bank staff decide it."""
    requester = transaction.get_record(User, str(change.requester_id))
    if change.kind is CompanyChangeKind.SIGNING_RULE:
        return list_rule_approvers(transaction, requester, change.subject_id)
    old, new = map(UserState.model_validate, (change.old_values, change.new_values))
    return list_user_approvers(transaction, requester, change.subject_id, old, new)


def list_user_approvers(
    transaction: Transaction, requester: User, user_id: str | None, old: UserState, new: UserState
) -> list[User]:
    """Approval confirms the user, so one of the two admins must not be their sponsor."""
    sponsor_ids = list_sponsor_ids(transaction, user_id)
    excluded_ids = {user_id, *sponsor_ids} if requester.id in sponsor_ids else {user_id}
    needed = [*_list_raised_grants(old, new), *_list_handed_over_grants(old, new)]

    def holds_authority(admin: User) -> bool:
        own_grants = load_grants(transaction, admin.id, Role.ADMIN)
        return all(_holds_grant(own_grants, grant) for grant in needed)

    admins = _list_other_admins(transaction, requester)
    return [admin for admin in admins if admin.id not in excluded_ids and holds_authority(admin)]


def list_rule_approvers(transaction: Transaction, requester: User, account_id: str) -> list[User]:
    signers = load_signers(transaction, account_id)
    admins = _list_other_admins(transaction, requester)
    return [admin for admin in admins if signers.get_signer(admin.id).can_approve]


def list_sponsor_ids(transaction: Transaction, user_id: str | None) -> Collection[str]:
    statement = select(UserSponsor.sponsor_id).where(UserSponsor.user_id == user_id)
    return set(transaction.execute(statement).scalars())


def _list_other_admins(transaction: Transaction, admin: User) -> Collection[User]:
    statement = select(User).where(
        User.customer_id == admin.customer_id,
        User.role == Role.ADMIN,
        User.is_active,
        User.id != admin.id,
    )
    return transaction.fetch_all(statement.order_by(User.id))


def _is_admin_change(old: UserState, new: UserState) -> bool:
    """An admin's new phone counts too: whoever holds it can lock that admin out."""
    is_admin = Role.ADMIN in (old.role, new.role)
    return is_admin and (old.role, old.is_active, old.phone) != (new.role, new.is_active, new.phone)


def _list_raised_grants(old: UserState, new: UserState) -> list[PermissionGrant]:
    """Return each grant that gains something, with only the flags whose part has risen."""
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


def _list_handed_over_grants(old: UserState, new: UserState) -> list[PermissionGrant]:
    """A new phone or a reactivation hands all that the user has to whoever holds the phone."""
    is_reactivation = new.is_active and not old.is_active and not old.is_new
    return list(new.grants.values()) if is_reactivation or new.phone != old.phone else []


def _can_grant_alone(own_grants: Grants, grant: PermissionGrant) -> bool:
    own = own_grants.get(grant.account_id)
    return (
        own is not None
        and _can_grant_payments(own, grant)
        and (not grant.can_approve or _could_pay_approvals(own, grant))
    )


def _holds_grant(own_grants: Grants, grant: PermissionGrant) -> bool:
    """A second admin also passes on the approval limit that they hold themselves."""
    own = own_grants.get(grant.account_id)
    return (
        own is not None
        and _can_grant_payments(own, grant)
        and (
            not grant.can_approve
            or _could_pay_approvals(own, grant)
            or _covers_approvals(own, grant)
        )
    )


def _has_daily_limit(own_grants: Grants, grant: PermissionGrant) -> bool:
    own = own_grants.get(grant.account_id)
    return own is not None and own.daily_limit is not None


def _can_grant_payments(own: PermissionGrant, grant: PermissionGrant) -> bool:
    """With a limit of zero, a user only prepares payments."""
    return not (grant.can_initiate and grant.transaction_limit) or _covers_payments(own, grant)


def _could_pay_approvals(own: PermissionGrant, grant: PermissionGrant) -> bool:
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
