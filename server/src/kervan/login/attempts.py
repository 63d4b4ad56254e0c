"""The lockout after repeated failed attempts.

An attempt is counted before the password is checked, so that parallel requests get no more guesses
than sequential ones.
"""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from kervan.auth.attempt_counters import AttemptCounter
from kervan.auth.models import User
from kervan.common.crypto import hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.settings import Settings
from kervan.login.errors import LoginLockedError
from kervan.login.schemas import Identity

ENSURE_COUNTER = insert(AttemptCounter).on_duplicate_key_update(id=AttemptCounter.id)


def get_counter_id(settings: Settings, flow: str, identity: Identity, user: User | None) -> str:
    """Return the counter's id. An unknown identity has one too, so it locks like a known user."""
    if user is not None:
        return get_user_counter_id(settings, flow, user.id)
    return hash_with_key(settings, flow, f"{identity.company_number}/{identity.identifier}")


def get_user_counter_id(settings: Settings, flow: str, user_id: str) -> str:
    return hash_with_key(settings, flow, user_id)


def reserve_attempt(
    transaction: Transaction, counter_id: str, locked_error: type[ApiError] = LoginLockedError
) -> AttemptCounter:
    """Count an attempt as failed in advance, or raise `locked_error` while locked.

    After a successful attempt, the caller must call `clear_attempts`.
    """
    now, settings = transaction.now, transaction.settings
    transaction.execute(ENSURE_COUNTER, id=counter_id, attempt_count=0, updated_at=now)
    counter = transaction.get_record(AttemptCounter, counter_id, lock=True)
    if counter.locked_until is not None and counter.locked_until > now:
        raise locked_error("too many failed attempts", locked_until=counter.locked_until)

    attempt_count = 1 if counter.locked_until else counter.attempt_count + 1
    is_last_attempt = attempt_count >= settings.max_failed_login_count
    return transaction.update_record(
        AttemptCounter,
        counter,
        attempt_count=attempt_count,
        locked_until=now + timedelta(hours=settings.login_lock_hours) if is_last_attempt else None,
        updated_at=now,
    )


def get_attempts_left(
    settings: Settings, counter: AttemptCounter, locked_error: type[ApiError] = LoginLockedError
) -> int:
    """Return the number of attempts left after a failure. Raise `locked_error` if none is left."""
    if counter.locked_until is not None:
        raise locked_error("too many failed attempts", locked_until=counter.locked_until)
    return settings.max_failed_login_count - counter.attempt_count


def clear_attempts(transaction: Transaction, counter_id: str) -> None:
    transaction.execute(delete(AttemptCounter).where(AttemptCounter.id == counter_id))
