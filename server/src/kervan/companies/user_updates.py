"""Writes an authorised change to a user. The caller has locked the company."""

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from kervan.auth.models import Customer, Role, User
from kervan.auth.sessions import revoke_access
from kervan.auth.users import change_phone
from kervan.common.database.transaction import Transaction
from kervan.companies import notices, users
from kervan.companies.errors import TakeOverError
from kervan.companies.lost_rights import WaitingKinds, settle_waiting_payments
from kervan.companies.models import CompanyChange
from kervan.companies.states import UserState, load_user_state
from kervan.devices.service import delete_device
from kervan.payment_controls.models import UserSponsor


def apply_user_change(transaction: Transaction, kinds: WaitingKinds, change: CompanyChange) -> None:
    old, new = map(UserState.model_validate, (change.old_values, change.new_values))
    company = transaction.get_record(Customer, change.customer_id)
    user = transaction.get_record(User, change.subject_id)
    if new.is_active:
        users.require_unused_phone(transaction, company.id, user.id, new.phone)
    current = load_user_state(transaction, user)

    user = _update_details(transaction, company, user, change, new)
    _update_permissions(transaction, user, current, old, new)
    _update_sponsors(transaction, change, old, new)
    if new.phone != old.phone and not old.is_confirmed:
        # The activated device may belong to a sponsor, who could still sign in with it.
        delete_device(transaction, user.id)
    updated = load_user_state(transaction, user).model_copy(
        update={"take_over_ids": new.take_over_ids}
    )
    stopped_ids = settle_waiting_payments(transaction, kinds, change, current, updated)
    # If the change needed approval, the admin's limit may have been used up meanwhile. The payments
    # are then stopped without an error, so that the user's removal still applies.
    if change.decider_id is None and not stopped_ids.isdisjoint(new.take_over_ids):
        raise TakeOverError("take_over_ids together exceed the admin's daily limit")

    if old.is_active and not new.is_active:
        revoke_access(transaction, user.id)
        notices.notify_deactivation(transaction, user, company.name)
    elif new.is_active and not old.is_active and user.password_hash is None:
        notices.notify_invitation(transaction, user, company)


def get_user_action(old: UserState, new: UserState) -> str:
    if old.is_new:
        return "added"
    if old.is_active != new.is_active:
        return "reactivated" if new.is_active else "deactivated"
    return "phone_changed" if old.phone != new.phone else "updated"


def _update_details(
    transaction: Transaction, company: Customer, user: User, change: CompanyChange, new: UserState
) -> User:
    phone_set_by_id = user.phone_set_by_id
    if new.phone != user.phone:
        notices.notify_old_phone(transaction, user, company.name, new.phone)
        user, phone_set_by_id = change_phone(transaction, user, new.phone), change.requester_id
    return transaction.update_record(
        User,
        user,
        version=user.version + 1,
        name=new.name,
        role=new.role,
        is_active=new.is_active,
        can_view_salaries=new.can_view_salaries,
        phone_set_by_id=phone_set_by_id,
        id_card_serial_hash=new.id_card_serial_hash or user.id_card_serial_hash,
    )


def _update_permissions(
    transaction: Transaction, user: User, current: UserState, old: UserState, new: UserState
) -> None:
    """Applies the new grants, and keeps any that were added while the change was pending."""
    later_grants = {key: grant for key, grant in current.grants.items() if key not in old.grants}
    grants = later_grants | new.grants
    users.replace_permissions(transaction, user, current.grants | grants, grants.values())
    if new.role is not Role.ADMIN:
        # Only staff can set a permission on a credit card, and only for an admin. It is revoked on
        # demotion, because nobody could revoke it later.
        users.revoke_credit_card_permissions(transaction, user)


def _update_sponsors(
    transaction: Transaction, change: CompanyChange, old: UserState, new: UserState
) -> None:
    if new.is_confirmed:
        transaction.execute(delete(UserSponsor).where(UserSponsor.user_id == change.subject_id))
    elif change.requester_id and (old.is_new or old.phone != new.phone):
        statement = insert(UserSponsor).values(
            user_id=change.subject_id, sponsor_id=change.requester_id
        )
        transaction.execute(statement.on_duplicate_key_update(user_id=change.subject_id))
