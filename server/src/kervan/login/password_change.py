from kervan.auth.actor import Actor, load_actor, record_user_action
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
    LOGIN,
    clear_attempts,
    get_attempts_left,
    get_user_counter_id,
    reserve_attempt,
)
from kervan.login.errors import CurrentPasswordWrongError
from kervan.login.schemas import PasswordChangeRequest
from kervan.notifications.sending import Notice, enqueue_sms, notify_users

CHANGED_NOTICE = Notice(
    title=LocalizedText(tr="Şifreniz değiştirildi", en="Your password was changed"),
    body=LocalizedText(
        tr="Mobil şube şifreniz değiştirildi. Bu işlemi siz yapmadıysanız hemen bize ulaşın.",
        en="Your mobile branch password was changed. If this was not you, contact us at once.",
    ),
)


async def change_password(caller: Caller, request: PasswordChangeRequest) -> None:
    services = caller.services
    user, recent_hashes = await caller.run_action(Capability.MANAGE_SESSION, _load_passwords)
    if user.temporary_password_issued_at is None:
        await _verify_current_password(services, user, request.current_password)
    password_hash = await hash_new_password(
        services, request.new_password, user.birth_date, recent_hashes
    )
    await caller.run_action(Capability.MANAGE_SESSION, _save_password, user, password_hash)


def set_chosen_password(
    transaction: Transaction, user: User, password_hash: str, audit_action: str
) -> None:
    """Store a password that the user chose, and tell them in case it was someone else."""
    replace_password(transaction, user, password_hash)
    record_user_action(transaction, load_actor(transaction, user.id), audit_action, user.id)
    notify_users(transaction, [user.id], CHANGED_NOTICE)
    enqueue_sms(transaction, user.phone, f"Kervan: {CHANGED_NOTICE.body.get_text(user.language)}")


def _load_passwords(transaction: Transaction, actor: Actor) -> tuple[User, list[str]]:
    user = transaction.get_record(User, actor.user_id)
    return user, list_recent_password_hashes(transaction, user)


async def _verify_current_password(services: Services, user: User, password: str | None) -> None:
    """Wrong passwords count towards the sign-in lock, which also ends the session."""
    if password is None:
        raise InvalidRequestError("current_password is required", field="currentPassword")
    counter_id = get_user_counter_id(services.settings, LOGIN, user.id)
    counter = await services.run_in_transaction(reserve_attempt, counter_id)
    if await verify_password(services, user.password_hash, password):
        await services.run_in_transaction(clear_attempts, counter_id)
        return
    if counter.locked_until is not None:
        await services.run_in_transaction(revoke_access, user.id)
    raise CurrentPasswordWrongError(
        "current_password is wrong",
        field="currentPassword",
        attempts_left=get_attempts_left(services.settings, counter),
    )


def _save_password(
    transaction: Transaction, actor: Actor, verified_user: User, password_hash: str
) -> None:
    user = transaction.get_record(User, actor.user_id, lock=True)
    if user.password_hash != verified_user.password_hash:
        raise ConflictError("another request changed the password first")
    cancel_challenges(transaction, user.id)
    set_chosen_password(transaction, user, password_hash, "password.changed")
