from typing import Literal

from kervan.auth.actor import Actor, load_actor, record_user_action
from kervan.auth.attempt_counters import LOGIN
from kervan.auth.caller import Caller
from kervan.auth.models import User
from kervan.auth.password_rules import hash_new_password
from kervan.auth.passwords import list_recent_password_hashes, replace_password, verify_password
from kervan.auth.policy import Capability
from kervan.auth.sessions import cancel_challenges, revoke_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ConflictError, InvalidRequestError
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.login.attempts import (
    clear_attempts,
    get_attempts_left,
    get_user_counter_id,
    reserve_attempt,
)
from kervan.login.errors import CurrentPasswordWrongError
from kervan.login.schemas import PasswordChangeRequest
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, enqueue_sms, notify_users

CHANGED_NOTICE = Notice(
    title=LocalizedText(tr="Şifreniz değiştirildi", en="Your password was changed"),
    body=LocalizedText(
        tr="Mobil şube şifreniz değiştirildi. Bu işlemi siz yapmadıysanız hemen bize ulaşın.",
        en="Your mobile branch password was changed. If this was not you, contact us at once.",
    ),
    target=NotificationTarget.HELP,
    target_id="security",
)


async def change_password(caller: Caller, request: PasswordChangeRequest) -> None:
    services = caller.services
    user, recent_hashes = await caller.run_action(Capability.MANAGE_SESSION, _load_passwords)
    if user.temporary_password_issued_at is None:
        outcome = await _check_current_password(services, user, recent_hashes, request)
        if outcome == "already_changed":
            return
    password_hash = await hash_new_password(
        services, request.new_password, user.birth_date, recent_hashes
    )
    await caller.run_action(Capability.MANAGE_SESSION, _save_password, user, password_hash)


def set_chosen_password(
    transaction: Transaction, user: User, password_hash: str, audit_action: str
) -> None:
    """Store a user-chosen password, and notify the user in case the change was unauthorised."""
    replace_password(transaction, user, password_hash)
    record_user_action(transaction, load_actor(transaction, user.id), audit_action, user.id)
    notify_users(transaction, [user.id], CHANGED_NOTICE)
    enqueue_sms(transaction, user.phone, f"Kervan: {CHANGED_NOTICE.body.get_text(user.language)}")


def _load_passwords(transaction: Transaction, actor: Actor) -> tuple[User, list[str]]:
    user = transaction.get_record(User, actor.user_id)
    return user, list_recent_password_hashes(transaction, user)


async def _check_current_password(
    services: Services, user: User, recent_hashes: list[str], request: PasswordChangeRequest
) -> Literal["correct", "already_changed"]:
    """Verify `current_password`. A wrong one counts towards the lockout, which ends the session."""
    password = request.current_password
    counter_id = get_user_counter_id(services.settings, LOGIN, user.id)
    counter = await services.run_in_transaction(reserve_attempt, counter_id)
    is_correct = password and await verify_password(services, user.password_hash, password)
    if is_correct or await _is_repeated_request(services, recent_hashes, request):
        await services.run_in_transaction(clear_attempts, counter_id)
        return "correct" if is_correct else "already_changed"
    if counter.locked_until is not None:
        await services.run_in_transaction(revoke_access, user.id)
    attempts_left = get_attempts_left(services.settings, counter)
    if password is None:
        raise InvalidRequestError("current_password is required", field="currentPassword")
    raise CurrentPasswordWrongError(
        "current_password is wrong", field="currentPassword", attempts_left=attempts_left
    )


async def _is_repeated_request(
    services: Services, recent_hashes: list[str], request: PasswordChangeRequest
) -> bool:
    """Return whether `request` is a retry of the last change, whose response was lost."""
    current_hash, previous_hash = [*recent_hashes, None][:2]
    if not await verify_password(services, current_hash, request.new_password):
        return False
    password = request.current_password
    return password is None or await verify_password(services, previous_hash, password)


def _save_password(
    transaction: Transaction, actor: Actor, verified_user: User, password_hash: str
) -> None:
    user = transaction.get_record(User, actor.user_id, lock=True)
    if user.password_hash != verified_user.password_hash:
        raise ConflictError("another request changed the password first")
    cancel_challenges(transaction, user.id)
    set_chosen_password(transaction, user, password_hash, "password.changed")
