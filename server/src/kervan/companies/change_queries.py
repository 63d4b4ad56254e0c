from collections.abc import Sequence

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.auth.policy import list_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import Currency
from kervan.common.schemas import Page
from kervan.companies.authority import load_admins
from kervan.companies.changes import get_current_status, select_pending_changes
from kervan.companies.differences import list_differences
from kervan.companies.models import CompanyChange, CompanyChangeStatus
from kervan.companies.schemas import ChangedUser, CompanyChangeResponse
from kervan.companies.states import UserState
from kervan.companies.users import list_company_users

MAX_HISTORY_COUNT = 50


def list_pending_changes(transaction: Transaction, actor: Actor) -> Page[CompanyChangeResponse]:
    return _build_page(transaction, actor, _fetch_pending_changes(transaction, actor.customer_id))


def get_pending_change_ids(transaction: Transaction, customer_id: str) -> dict[str, str]:
    """Maps `subject_id` to the id of the subject's pending change."""
    return {item.subject_id: item.id for item in _fetch_pending_changes(transaction, customer_id)}


def list_user_changes(
    transaction: Transaction, actor: Actor, user_id: str, since_version: int
) -> Page[CompanyChangeResponse]:
    """Returns the changes applied since the user's `version` was `since_version`, oldest first."""
    user = transaction.get_record(User, user_id)
    if user.customer_id != actor.customer_id:
        raise NotFoundError("User", user_id)
    change_count = min(max(user.version - since_version, 0), MAX_HISTORY_COUNT)
    statement = select(CompanyChange).where(
        CompanyChange.subject_id == user_id, CompanyChange.status == CompanyChangeStatus.APPLIED
    )
    newest = transaction.fetch_all(statement.order_by(CompanyChange.id.desc()).limit(change_count))
    return _build_page(transaction, actor, newest[::-1])


def get_change(transaction: Transaction, actor: Actor, change_id: str) -> CompanyChangeResponse:
    change = get_company_change(transaction, actor, change_id)
    return _build_page(transaction, actor, [change]).items[0]


def get_company_change(transaction: Transaction, actor: Actor, change_id: str) -> CompanyChange:
    change = transaction.get_record(CompanyChange, change_id)
    if change.customer_id != actor.customer_id:
        raise NotFoundError("CompanyChange", change_id)
    return change


def get_visible_currencies(transaction: Transaction, actor: Actor) -> dict[str, Currency]:
    accesses = list_account_access(transaction, actor, with_credit_cards=True)
    return {access.account.id: access.account.currency for access in accesses}


def build_changed_user(change: CompanyChange, user: User) -> ChangedUser:
    new = UserState.model_validate(change.new_values)
    return ChangedUser(
        name=new.name, national_id=user.national_id, phone=new.phone, is_new=new.is_new
    )


def _fetch_pending_changes(transaction: Transaction, customer_id: str) -> Sequence[CompanyChange]:
    statement = select_pending_changes(transaction).where(CompanyChange.customer_id == customer_id)
    return transaction.fetch_all(statement.order_by(CompanyChange.id))


def _build_page(
    transaction: Transaction, actor: Actor, changes: Sequence[CompanyChange]
) -> Page[CompanyChangeResponse]:
    users = {user.id: user for user in list_company_users(transaction, actor.customer_id)}
    names: dict[str | None, str] = {user.id: user.name for user in users.values()}
    admins = load_admins(transaction, actor.customer_id)
    currencies = get_visible_currencies(transaction, actor)

    def build_response(change: CompanyChange) -> CompanyChangeResponse:
        status = get_current_status(transaction, change)
        is_pending = status is CompanyChangeStatus.PENDING
        approvers = admins.list_change_approvers(change) if is_pending else []
        user = users.get(change.subject_id)
        return CompanyChangeResponse(
            id=change.id,
            kind=change.kind,
            subject_id=change.subject_id,
            status=status,
            user=build_changed_user(change, user) if user else None,
            differences=list_differences(change, currencies),
            requester_name=names.get(change.requester_id),
            decider_name=names.get(change.decider_id),
            approver_names=[admin.name for admin in approvers],
            can_decide=any(admin.id == actor.user_id for admin in approvers),
            can_cancel=is_pending and change.requester_id == actor.user_id,
            reject_reason=change.reject_reason,
            created_at=change.created_at,
            expires_at=change.expires_at,
            decided_at=change.decided_at,
        )

    return Page[CompanyChangeResponse](items=[build_response(change) for change in changes])
