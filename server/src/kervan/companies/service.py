"""An admin's changes to the company's users, each confirmed by a one-time code."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import bindparam, select

from kervan.auth.actor import Actor, load_actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.models import Customer, Role, User
from kervan.auth.passwords import TemporaryPassword
from kervan.auth.policy import Capability, list_account_access, require_capability
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.auth.sessions import revoke_access
from kervan.auth.users import change_phone, hash_id_card_serial
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.common.text import LocalizedText
from kervan.companies import notices, users
from kervan.companies.errors import PhoneInUseError, SelfEditError, UserExistsError
from kervan.companies.schemas import (
    CompanyUserChange,
    CompanyUserCreateRequest,
    CompanyUserResponse,
    CompanyUserUpdateRequest,
    NewCompanyUser,
    PermissionResponse,
)
from kervan.ledger.models import AccountStatus

CHALLENGE_PURPOSE = "company_user"
ADD_ACTION = LocalizedText(tr="{name} adlı kullanıcıyı eklemek", en="add the user {name}")
UPDATE_ACTION = LocalizedText(tr="{name} adlı kullanıcıyı güncellemek", en="change the user {name}")

SELECT_USERS = select(User).where(User.customer_id == bindparam("customer_id")).order_by(User.id)


def list_users(transaction: Transaction, actor: Actor) -> Page[CompanyUserResponse]:
    company_users = transaction.fetch_all(SELECT_USERS, customer_id=actor.customer_id)
    return Page[CompanyUserResponse](items=_describe_users(transaction, actor, company_users))


def get_user(transaction: Transaction, actor: Actor, user_id: str) -> CompanyUserResponse:
    return _describe_users(transaction, actor, [_get_company_user(transaction, actor, user_id)])[0]


def send_creation_challenge(
    transaction: Transaction, actor: Actor, details: NewCompanyUser
) -> ChallengeResponse:
    _validate_new_user(transaction, actor, details)
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(details),
        action=ADD_ACTION.fill_template(name=details.name),
    )


def create_user(
    transaction: Transaction,
    actor: Actor,
    request: CompanyUserCreateRequest,
    temporary: TemporaryPassword,
) -> CompanyUserResponse:
    company = _validate_new_user(transaction, actor, request)
    consume_challenge(
        transaction,
        request,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(request),
    )
    user = users.insert_user(transaction, company, request, request.role, temporary)
    account_ids = _list_grantable_account_ids(transaction, actor)
    users.replace_permissions(transaction, user, account_ids, request.permissions)
    _report_change(transaction, actor, user, "company_user.added", notices.ADDED_BODY)
    return get_user(transaction, actor, user.id)


def send_update_challenge(
    transaction: Transaction, actor: Actor, user_id: str, change: CompanyUserChange
) -> ChallengeResponse:
    user = _validate_change(transaction, actor, user_id, change)
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(change, user_id),
        action=UPDATE_ACTION.fill_template(name=user.name),
    )


def update_user(
    transaction: Transaction, actor: Actor, user_id: str, request: CompanyUserUpdateRequest
) -> CompanyUserResponse:
    user = _validate_change(transaction, actor, user_id, request)
    consume_challenge(
        transaction,
        request,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(request, user_id),
    )
    if request.phone != user.phone:
        _change_phone(transaction, actor, user, request.phone)
    if request.id_card_serial is not None:
        serial_hash = hash_id_card_serial(transaction.settings, request.id_card_serial)
        transaction.update_record(User, user, id_card_serial_hash=serial_hash)
    updated = transaction.update_record(
        User, user, name=request.name, role=request.role, is_active=request.is_active
    )
    account_ids = _list_grantable_account_ids(transaction, actor)
    users.replace_permissions(transaction, updated, account_ids, request.permissions)
    if updated.role is not Role.ADMIN:
        # Only staff grant a credit card, and only to admins, so nobody could revoke it later.
        users.revoke_credit_card_permissions(transaction, updated)

    if updated.is_active == user.is_active:
        action, template = "company_user.updated", notices.UPDATED_BODY
    elif updated.is_active:
        action, template = "company_user.reactivated", notices.REACTIVATED_BODY
    else:
        action, template = "company_user.deactivated", notices.DEACTIVATED_BODY
        revoke_access(transaction, user.id)
        notices.notify_deactivation(transaction, user, actor.customer_name)
    _report_change(transaction, actor, updated, action, template)
    return get_user(transaction, actor, user_id)


def _build_subject(request: NewCompanyUser | CompanyUserChange, user_id: str = "") -> str:
    """Bind the code to every submitted value, so that it confirms no other change."""
    return user_id + request.model_dump_json(exclude=set(OtpProof.model_fields))


def _lock_company(transaction: Transaction, actor: Actor) -> Customer:
    """Serialise the company's user changes, and check the actor's role again under the lock.

    Admins cannot edit themselves, so this check is what keeps the last admin in place when two
    admins demote each other at once.
    """
    company = transaction.get_record(Customer, actor.customer_id, lock=True)
    require_capability(load_actor(transaction, actor.user_id), Capability.MANAGE_USERS)
    return company


def _validate_new_user(transaction: Transaction, actor: Actor, details: NewCompanyUser) -> Customer:
    company = _lock_company(transaction, actor)
    others = transaction.fetch_all(SELECT_USERS, customer_id=actor.customer_id)
    if any(other.national_id == details.national_id for other in others):
        raise UserExistsError("the company has a user with this national_id", field="nationalId")
    _require_unused_phone(others, details.phone)
    account_ids = _list_grantable_account_ids(transaction, actor)
    users.require_grants_within(account_ids, details.permissions)
    return company


def _validate_change(
    transaction: Transaction, actor: Actor, user_id: str, change: CompanyUserChange
) -> User:
    _lock_company(transaction, actor)
    user = _get_company_user(transaction, actor, user_id)
    if user.id == actor.user_id:
        raise SelfEditError(f"user_id={user_id} cannot edit their own record")
    if change.is_active:
        company_users = transaction.fetch_all(SELECT_USERS, customer_id=actor.customer_id)
        others = [other for other in company_users if other.id != user_id]
        _require_unused_phone(others, change.phone)
    users.require_grants_within(_list_grantable_account_ids(transaction, actor), change.permissions)
    return user


def _require_unused_phone(others: Sequence[User], phone: str) -> None:
    if any(other.is_active and other.phone == phone for other in others):
        raise PhoneInUseError("another active user of the company has this phone", field="phone")


def _get_company_user(transaction: Transaction, actor: Actor, user_id: str) -> User:
    user = transaction.get_record(User, user_id)
    if user.customer_id != actor.customer_id:
        raise NotFoundError("User", user_id)
    return user


def _list_grantable_account_ids(transaction: Transaction, actor: Actor) -> set[str]:
    """An admin grants and revokes only on the open accounts that they can see."""
    accounts = (access.account for access in list_account_access(transaction, actor))
    return {account.id for account in accounts if account.status is AccountStatus.OPEN}


def _change_phone(transaction: Transaction, actor: Actor, user: User, phone: str) -> None:
    change_phone(transaction, user, phone)
    notices.notify_old_phone(transaction, user, actor.customer_name, phone)
    record_user_action(
        transaction, actor, "company_user.phone_changed", user.id, counterparty=user.name
    )


def _report_change(
    transaction: Transaction, actor: Actor, user: User, action: str, template: LocalizedText
) -> None:
    notices.notify_user_change(transaction, user, template, actor.name, actor.user_id)
    record_user_action(
        transaction, actor, action, user.id, counterparty=user.name, role=str(user.role)
    )


def _describe_users(
    transaction: Transaction, actor: Actor, company_users: Sequence[User]
) -> list[CompanyUserResponse]:
    account_ids = _list_grantable_account_ids(transaction, actor)
    permissions = defaultdict(list)
    for permission in users.list_permissions(transaction, [user.id for user in company_users]):
        if permission.account_id in account_ids:
            permissions[permission.user_id].append(PermissionResponse.model_validate(permission))
    return [
        CompanyUserResponse.model_validate(
            {
                "id": user.id,
                "national_id": user.national_id,
                "name": user.name,
                "phone": user.phone,
                "role": user.role,
                "is_active": user.is_active,
                "has_temporary_password": user.temporary_password_issued_at is not None,
                "can_edit": user.id != actor.user_id,
                "permissions": permissions[user.id],
                "created_at": user.created_at,
            }
        )
        for user in company_users
    ]
