"""Adds and updates company users for an admin. Each change is confirmed by a challenge."""

from dataclasses import asdict

from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.models import Customer, Role, User
from kervan.auth.passwords import TemporaryPassword, issue_temporary_password
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.auth.users import hash_id_card_serial
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.text import LocalizedText
from kervan.companies import changes, users
from kervan.companies.authority import load_admins
from kervan.companies.errors import SelfEditError, StaleUserError, TakeOverError, UserExistsError
from kervan.companies.lost_rights import WaitingKinds, can_take_over, lock_affected_payments
from kervan.companies.schemas import (
    CompanyUserChange,
    CompanyUserCreateRequest,
    CompanyUserResponse,
    CompanyUserUpdateRequest,
    NewCompanyUser,
    UserPreviewRequest,
    UserPreviewResponse,
    WaitingPaymentResponse,
)
from kervan.companies.states import UNAPPLIED_VERSION, build_unapplied_state, load_user_state
from kervan.companies.user_plans import UserPlan, list_grantable_account_ids, plan_user_change
from kervan.companies.user_queries import get_company_user, get_user

CHALLENGE_PURPOSE = "company_user"
ADD_ACTION = LocalizedText(tr="{name} adlı kullanıcıyı eklemek", en="add the user {name}")
UPDATE_ACTION = LocalizedText(tr="{name} adlı kullanıcıyı güncellemek", en="change the user {name}")


def preview_change(
    transaction: Transaction, actor: Actor, request: UserPreviewRequest, kinds: WaitingKinds
) -> UserPreviewResponse:
    user = _get_editable_user(transaction, actor, request.user_id) if request.user_id else None
    old = load_user_state(transaction, user) if user else build_unapplied_state("", "")
    requested = old.model_copy(
        update={
            "phone": request.phone if user and request.phone else old.phone,
            "role": request.role,
            "is_active": request.is_active,
            "is_confirmed": old.is_confirmed or bool(user and request.confirms_identity),
        }
    )
    plan = plan_user_change(
        transaction, actor, user, old, requested, request.permissions, request.can_view_salaries
    )
    admins = load_admins(transaction, actor.customer_id)
    approvers = admins.list_user_approvers(actor.user_id, request.user_id, old, plan.new)
    return UserPreviewResponse(
        wait_reasons=plan.wait_reasons,
        approver_names=[admin.name for admin in approvers] if plan.wait_reasons else [],
        becomes_unconfirmed=(old.is_new or old.is_confirmed) and not plan.new.is_confirmed,
        waiting_payments=_list_waiting_payments(transaction, actor, user, plan, kinds)
        if user
        else [],
    )


def send_creation_challenge(
    transaction: Transaction, actor: Actor, details: NewCompanyUser
) -> ChallengeResponse:
    plan = _plan_creation(transaction, actor, details)
    action = ADD_ACTION.fill_template(name=details.name)
    return _send_plan_challenge(transaction, actor, details.national_id, plan, action)


def create_user(
    transaction: Transaction,
    actor: Actor,
    request: CompanyUserCreateRequest,
    temporary: TemporaryPassword,
    kinds: WaitingKinds,
) -> CompanyUserResponse:
    """Adds the user. If the addition needs approval, the user stays inactive until then."""
    plan = _plan_creation(transaction, actor, request)
    _consume_plan_challenge(transaction, actor, request.national_id, plan, request)
    user = _store_unapplied_user(transaction, actor, request)
    if not plan.wait_reasons:
        company = transaction.get_record(Customer, actor.customer_id)
        issue_temporary_password(transaction, user, company.customer_number, temporary)
    return _submit_plan(transaction, actor, user, plan, kinds)


def send_update_challenge(
    transaction: Transaction,
    actor: Actor,
    user_id: str,
    change: CompanyUserChange,
    kinds: WaitingKinds,
) -> ChallengeResponse:
    user, plan = _plan_update(transaction, actor, user_id, change, kinds)
    action = UPDATE_ACTION.fill_template(name=user.name)
    return _send_plan_challenge(transaction, actor, user_id, plan, action)


def update_user(
    transaction: Transaction,
    actor: Actor,
    user_id: str,
    request: CompanyUserUpdateRequest,
    kinds: WaitingKinds,
) -> CompanyUserResponse:
    user, plan = _plan_update(transaction, actor, user_id, request, kinds)
    _consume_plan_challenge(transaction, actor, user_id, plan, request)
    return _submit_plan(transaction, actor, user, plan, kinds)


def _plan_creation(transaction: Transaction, actor: Actor, details: NewCompanyUser) -> UserPlan:
    changes.lock_company(transaction, actor)
    existing = _find_user(transaction, actor, details.national_id)
    if existing is not None and existing.version != UNAPPLIED_VERSION:
        raise UserExistsError("the company has a user with this national_id", field="nationalId")
    users.require_unused_phone(transaction, actor.customer_id, None, details.phone)
    old = build_unapplied_state(details.name, details.phone)
    serial_hash = hash_id_card_serial(transaction.settings, details.id_card_serial)
    requested = old.model_copy(
        update={"role": details.role, "is_active": True, "id_card_serial_hash": serial_hash}
    )
    return plan_user_change(
        transaction, actor, None, old, requested, details.permissions, details.can_view_salaries
    )


def _plan_update(
    transaction: Transaction,
    actor: Actor,
    user_id: str,
    change: CompanyUserChange,
    kinds: WaitingKinds,
) -> tuple[User, UserPlan]:
    changes.lock_company(transaction, actor)
    user = _get_editable_user(transaction, actor, user_id)
    if change.version not in (None, user.version):
        raise StaleUserError(f"version={change.version} is not the stored version={user.version}")
    if change.is_active:
        users.require_unused_phone(transaction, actor.customer_id, user_id, change.phone)
    old = load_user_state(transaction, user)
    serial = change.id_card_serial
    requested = old.model_copy(
        update={
            "name": change.name,
            "phone": change.phone,
            "role": change.role,
            "is_active": change.is_active,
            "is_confirmed": old.is_confirmed or bool(change.confirms_identity),
            "id_card_serial_hash": serial and hash_id_card_serial(transaction.settings, serial),
            "take_over_ids": change.take_over_ids or [],
        }
    )
    plan = plan_user_change(
        transaction, actor, user, old, requested, change.permissions, change.can_view_salaries
    )
    for payment in _list_waiting_payments(transaction, actor, user, plan, kinds):
        if payment.subject_id in plan.new.take_over_ids and not payment.can_take_over:
            raise TakeOverError(f"subject_id={payment.subject_id} cannot be taken over")
    return user, plan


def _submit_plan(
    transaction: Transaction, actor: Actor, user: User, plan: UserPlan, kinds: WaitingKinds
) -> CompanyUserResponse:
    change = changes.insert_change(
        transaction, actor.customer_id, actor.user_id, user.id, plan.old, plan.new
    )
    if plan.wait_reasons:
        changes.request_approval(transaction, change)
    else:
        changes.apply_change(transaction, kinds, change)
    return get_user(transaction, actor, user.id)


def _store_unapplied_user(transaction: Transaction, actor: Actor, details: NewCompanyUser) -> User:
    """Stores the user as inactive, reusing the row of an earlier addition that was not approved."""
    user = _find_user(transaction, actor, details.national_id) or transaction.insert_record(
        users.build_user(transaction, actor.customer_id, details, Role.VIEWER)
    )
    return transaction.update_record(
        User,
        user,
        version=UNAPPLIED_VERSION,
        is_active=False,
        name=details.name,
        phone=details.phone,
        added_by_id=actor.user_id,
        phone_set_by_id=actor.user_id,
    )


def _list_waiting_payments(
    transaction: Transaction, actor: Actor, user: User, plan: UserPlan, kinds: WaitingKinds
) -> list[WaitingPaymentResponse]:
    """Returns the waiting payments of `user` that `plan` would stop.

    Payments on accounts that `actor` cannot see are omitted, although they are stopped too.
    """
    account_ids = list_grantable_account_ids(transaction, actor)
    return [
        WaitingPaymentResponse(
            **asdict(payment),
            can_take_over=can_take_over(transaction, actor.user_id, user.id, payment),
        )
        for _, payment in lock_affected_payments(transaction, kinds, user.id, plan.old, plan.new)
        if payment.account_id in account_ids
    ]


def _find_user(transaction: Transaction, actor: Actor, national_id: str) -> User | None:
    company_users = users.list_company_users(transaction, actor.customer_id)
    return next((user for user in company_users if user.national_id == national_id), None)


def _get_editable_user(transaction: Transaction, actor: Actor, user_id: str) -> User:
    user = get_company_user(transaction, actor, user_id)
    if user.id == actor.user_id:
        raise SelfEditError(f"user_id={user_id} cannot edit their own record")
    if user.version == UNAPPLIED_VERSION:
        raise NotFoundError("User", user_id)
    return user


def _send_plan_challenge(
    transaction: Transaction, actor: Actor, person_id: str, plan: UserPlan, action: LocalizedText
) -> ChallengeResponse:
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(person_id, plan),
        action=action,
    )


def _consume_plan_challenge(
    transaction: Transaction, actor: Actor, person_id: str, plan: UserPlan, proof: OtpProof
) -> None:
    subject = _build_subject(person_id, plan)
    consume_challenge(
        transaction, proof, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=subject
    )


def _build_subject(person_id: str, plan: UserPlan) -> str:
    """Returns the challenge subject.

    It includes every new value and the stored version, so the code confirms no other change.
    """
    return person_id + plan.new.model_dump_json()
