"""The steps after the one-time code: the identity question, then the new password."""

from datetime import timedelta

from sqlalchemy import select

from kervan.auth.access_blocks import require_open_access
from kervan.auth.attempt_counters import clear_login_lock
from kervan.auth.models import SecurityPeriodReason, User
from kervan.auth.password_rules import hash_new_password
from kervan.auth.passwords import list_recent_password_hashes, verify_password
from kervan.auth.security_period import start_security_period
from kervan.auth.sessions import revoke_access
from kervan.auth.users import has_chosen_password, hash_id_card_serial
from kervan.cards.issuing import hash_card_digits
from kervan.cards.models import Card
from kervan.common.crypto import hash_token
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.services import Services
from kervan.login.attempts import (
    clear_attempts,
    get_attempts_left,
    get_user_counter_id,
    reserve_attempt,
)
from kervan.login.password_change import set_chosen_password
from kervan.password_reset.codes import PASSWORD_RESET, get_reset_phone
from kervan.password_reset.errors import (
    IdentityAnswerWrongError,
    PasswordResetExpiredError,
    PasswordResetLockedError,
)
from kervan.password_reset.models import PasswordReset
from kervan.password_reset.schemas import IdentityAnswerRequest, PasswordResetCompletionRequest

REPEAT_GRACE_PERIOD = timedelta(hours=1)


def verify_identity(transaction: Transaction, request: IdentityAnswerRequest) -> None:
    settings = transaction.settings
    reset, user = _lock_reset(transaction, request.reset_token)
    counter_id = get_user_counter_id(settings, PASSWORD_RESET, user.id)
    counter = reserve_attempt(transaction, counter_id, PasswordResetLockedError)
    if not _is_answer_correct(transaction, user, request):
        raise IdentityAnswerWrongError(
            "the answer does not match the user",
            field="idCardSerial" if request.id_card_serial else "cardLastSixDigits",
            attempts_left=get_attempts_left(settings, counter, PasswordResetLockedError),
        )
    clear_attempts(transaction, counter_id)
    transaction.update_record(PasswordReset, reset, is_identity_verified=True)


async def complete_reset(services: Services, request: PasswordResetCompletionRequest) -> None:
    completed_hash = await services.run_in_transaction(_find_completed_hash, request.reset_token)
    if completed_hash and await verify_password(services, completed_hash, request.new_password):
        # This is a retry of a completed reset whose response was lost.
        return
    user, recent_hashes = await services.run_in_transaction(_load_passwords, request.reset_token)
    password_hash = await hash_new_password(
        services, request.new_password, user.birth_date, recent_hashes
    )
    await services.run_in_transaction(_save_password, request.reset_token, password_hash)


def _find_completed_hash(transaction: Transaction, reset_token: str) -> str | None:
    """Return the hash that the reset stored, if it is still the user's password."""
    statement = (
        select(PasswordReset.password_hash)
        .join(User)
        .where(
            PasswordReset.id == hash_token(reset_token),
            PasswordReset.password_hash == User.password_hash,
            PasswordReset.expires_at > transaction.now - REPEAT_GRACE_PERIOD,
        )
    )
    return transaction.execute(statement).scalar()


def _lock_reset(transaction: Transaction, reset_token: str) -> tuple[PasswordReset, User]:
    reset = transaction.fetch_one(
        select(PasswordReset).where(PasswordReset.id == hash_token(reset_token)).with_for_update()
    )
    if reset is not None and reset.password_hash is None and reset.expires_at > transaction.now:
        user = transaction.get_record(User, reset.user_id, lock=True)
        if user.is_active and reset.phone == get_reset_phone(user):
            require_open_access(transaction, user.id)
            return reset, user
    raise PasswordResetExpiredError("reset_token is unknown or has expired")


def _is_answer_correct(
    transaction: Transaction, user: User, request: IdentityAnswerRequest
) -> bool:
    settings = transaction.settings
    if request.card_last_six_digits is not None:
        cards = select(Card).where(
            Card.customer_id == user.customer_id,
            Card.last_six_digits_hash == hash_card_digits(settings, request.card_last_six_digits),
        )
        if user.role is not None:
            # Only the user's own company card proves their identity; a colleague's card does not.
            cards = cards.where(Card.holder_name == user.name)
        return transaction.fetch_one(cards.limit(1)) is not None
    serial = request.id_card_serial
    return serial is not None and user.id_card_serial_hash == hash_id_card_serial(settings, serial)


def _load_passwords(transaction: Transaction, reset_token: str) -> tuple[User, list[str]]:
    reset, user = _lock_reset(transaction, reset_token)
    if not reset.is_identity_verified:
        raise ForbiddenError("reset_token has is_identity_verified=False")
    return user, list_recent_password_hashes(transaction, user)


def _save_password(transaction: Transaction, reset_token: str, password_hash: str) -> None:
    reset, user = _lock_reset(transaction, reset_token)
    transaction.update_record(PasswordReset, reset, password_hash=password_hash)
    clear_login_lock(transaction, user.id)
    revoke_access(transaction, user.id)
    if has_chosen_password(transaction, user):
        start_security_period(transaction, user.id, SecurityPeriodReason.PASSWORD_RESET)
    set_chosen_password(transaction, user, password_hash, "password.reset")
