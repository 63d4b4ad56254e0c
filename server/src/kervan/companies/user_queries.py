from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.companies import users
from kervan.companies.change_queries import get_pending_change_ids
from kervan.companies.schemas import CompanyUserResponse, PermissionResponse
from kervan.companies.states import UNAPPLIED_VERSION
from kervan.companies.user_plans import list_grantable_account_ids
from kervan.payment_controls.models import UserSponsor


def list_users(transaction: Transaction, actor: Actor) -> Page[CompanyUserResponse]:
    """Lists the users, except those whose addition has not been approved."""
    company_users = users.list_company_users(transaction, actor.customer_id)
    added_users = [user for user in company_users if user.version != UNAPPLIED_VERSION]
    return Page[CompanyUserResponse](items=_build_user_responses(transaction, actor, added_users))


def get_user(transaction: Transaction, actor: Actor, user_id: str) -> CompanyUserResponse:
    user = get_company_user(transaction, actor, user_id)
    return _build_user_responses(transaction, actor, [user])[0]


def get_company_user(transaction: Transaction, actor: Actor, user_id: str) -> User:
    user = transaction.get_record(User, user_id)
    if user.customer_id != actor.customer_id:
        raise NotFoundError("User", user_id)
    return user


def _build_user_responses(
    transaction: Transaction, actor: Actor, company_users: Sequence[User]
) -> list[CompanyUserResponse]:
    user_ids = [user.id for user in company_users]
    names = users.get_user_names(transaction, actor.customer_id)
    account_ids = list_grantable_account_ids(transaction, actor)
    pending_change_ids = get_pending_change_ids(transaction, actor.customer_id)
    permissions = defaultdict(list)
    for permission in users.list_permissions(transaction, user_ids):
        if permission.account_id in account_ids:
            permissions[permission.user_id].append(PermissionResponse.model_validate(permission))
    sponsor_names = defaultdict(list)
    for row in transaction.fetch_all(select(UserSponsor).where(UserSponsor.user_id.in_(user_ids))):
        sponsor_names[row.user_id].append(names[row.sponsor_id])
    return [
        CompanyUserResponse(
            id=user.id,
            version=user.version,
            national_id=user.national_id,
            name=user.name,
            phone=user.phone,
            role=user.role or Role.VIEWER,
            is_active=user.is_active,
            has_temporary_password=user.temporary_password_issued_at is not None,
            can_edit=user.id != actor.user_id and user.version != UNAPPLIED_VERSION,
            can_view_salaries=user.can_view_salaries,
            permissions=permissions[user.id],
            added_by_name=names.get(user.added_by_id),
            phone_set_by_name=names.get(user.phone_set_by_id),
            is_confirmed=user.version != UNAPPLIED_VERSION and not sponsor_names[user.id],
            sponsor_names=sponsor_names[user.id],
            pending_change_id=pending_change_ids.get(user.id),
            created_at=user.created_at,
        )
        for user in company_users
    ]
