"""An admin's permission and limits on one of the company's accounts."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from pydantic import BaseModel

from kervan.auth.models import Customer, Permission, Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import localize_money
from kervan.common.schemas import Schema
from kervan.common.text import LocalizedText
from kervan.companies import users as company_users
from kervan.companies.bank_changes import set_user_permissions
from kervan.companies.schemas import PermissionGrant
from kervan.ledger.models import Account
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.errors import ActionConflictError
from kervan.staff.forms import TypedAmount
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.support import labels
from kervan.staff.templating import format_iban
from kervan.staff_approvals.models import StaffApproval
from kervan.waiting_payments import WAITING_PAYMENTS

PERMISSION_CHANGED = LocalizedText(
    "Yönetici, hesap veya yetki bu arada değişti. Talebi reddedin.",
    "The admin, the account or the permission changed in the meantime. Reject the request.",
)
UNLIMITED = LocalizedText("Sınırsız", "No limit")
TRANSITION = LocalizedText("{before} → {after}", "{before} → {after}")
FIELD_NAMES = {
    "can_initiate": LocalizedText("Ödeme yapabilir", "Can make payments"),
    "can_approve": LocalizedText("Onay verebilir", "Can approve"),
    "transaction_limit": labels.TRANSACTION_LIMIT,
    "daily_limit": LocalizedText("Günlük limit", "Daily limit"),
    "approval_limit": LocalizedText("Onay limiti", "Approval limit"),
}


class PermissionForm(Schema):
    can_initiate: bool = False
    can_approve: bool = False
    transaction_limit: TypedAmount
    daily_limit: TypedAmount | None = None
    approval_limit: TypedAmount | None = None


class AdminLimits(BaseModel):
    user_id: str
    # None if the admin had no permission on the account.
    previous: PermissionGrant | None
    grant: PermissionGrant


@dataclass(frozen=True, slots=True)
class AdminOverview:
    admin: User
    company: Customer
    accounts: Sequence[Account]
    permissions_by_account_id: dict[str, Permission]


def get_admin_overview(transaction: Transaction, user_id: str) -> AdminOverview:
    admin = transaction.get_record(User, user_id)
    if admin.role is not Role.ADMIN:
        raise NotFoundError("Admin", user_id)
    permissions = company_users.list_permissions(transaction, [user_id])
    return AdminOverview(
        admin=admin,
        company=transaction.get_record(Customer, admin.customer_id),
        accounts=company_users.list_company_accounts(transaction, admin.customer_id),
        permissions_by_account_id={item.account_id: item for item in permissions},
    )


def request_admin_limits(
    transaction: Transaction,
    staff_user: StaffUser,
    user_id: str,
    account_id: str,
    form: PermissionForm,
) -> StaffApproval:
    overview = get_admin_overview(transaction, user_id)
    grants = _get_grants(overview)
    if account_id not in grants:
        raise NotFoundError("Account", account_id)
    grant = PermissionGrant(account_id=account_id, **dict(form))
    return ADMIN_LIMITS.request_approval(
        transaction,
        staff_user,
        AdminLimits(user_id=user_id, previous=grants[account_id], grant=grant),
        subject_id=user_id + account_id,
        customer_id=overview.company.id,
    )


def _get_grants(overview: AdminOverview) -> dict[str, PermissionGrant | None]:
    """Return the admin's grant on each open account."""
    permissions = overview.permissions_by_account_id
    return {
        account.id: PermissionGrant.model_validate(permissions[account.id])
        if account.id in permissions
        else None
        for account in overview.accounts
    }


def _list_limit_rows(transaction: Transaction, payload: AdminLimits) -> DetailRows:
    account = transaction.get_record(Account, payload.grant.account_id)

    def format_value(grant: PermissionGrant, name: str) -> LocalizedText:
        value = getattr(grant, name)
        if isinstance(value, Decimal):
            return localize_money(value, account.currency)
        return UNLIMITED if value is None else labels.YES_OR_NO[value]

    def format_change(name: str) -> LocalizedText:
        after = format_value(payload.grant, name)
        before = format_value(payload.previous, name) if payload.previous else after
        return after if before == after else TRANSITION.fill_template(before=before, after=after)

    return [
        (labels.NAME, transaction.get_record(User, payload.user_id).name),
        (LocalizedText("Hesap", "Account"), format_iban(account.iban)),
        *((label, format_change(name)) for name, label in FIELD_NAMES.items()),
    ]


def _set_limits(transaction: Transaction, decision: Decision[AdminLimits]) -> None:
    """Change the admin's permission on one account, leaving the other accounts unchanged."""
    payload, account_id = decision.payload, decision.payload.grant.account_id
    transaction.get_record(Customer, str(decision.approval.customer_id), lock=True)
    admin = transaction.get_record(User, payload.user_id)
    is_admin = admin.is_active and admin.role is Role.ADMIN
    grants = _get_grants(get_admin_overview(transaction, admin.id)) if is_admin else {}
    if account_id not in grants or grants[account_id] != payload.previous:
        raise ActionConflictError(
            f"the grant on account_id={account_id} changed", PERMISSION_CHANGED
        )
    grants[account_id] = payload.grant
    set_user_permissions(
        transaction, WAITING_PAYMENTS, admin.id, list(filter(None, grants.values()))
    )


ADMIN_LIMITS = ApprovalKind(
    name="admin_limits",
    title=LocalizedText("Yönetici yetki ve limitleri", "An admin's permissions and limits"),
    role=StaffRole.ONBOARDING,
    payload_type=AdminLimits,
    list_rows=_list_limit_rows,
    apply=_set_limits,
)
