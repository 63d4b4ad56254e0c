from datetime import timedelta

from sqlalchemy import bindparam, delete, select, update

from kervan.common.crypto import generate_token, hash_token
from kervan.common.database.transaction import Transaction
from kervan.common.errors import UnauthenticatedError
from kervan.staff.models import StaffSession, StaffUser

SELECT_SESSION_USER = (
    select(StaffUser)
    .join(StaffSession)
    .where(
        StaffSession.id == bindparam("token_hash"),
        StaffSession.renewed_at > bindparam("idle_cutoff"),
        StaffSession.created_at > bindparam("age_cutoff"),
        StaffUser.is_active,
    )
)
RENEW_SESSION = update(StaffSession).where(StaffSession.id == bindparam("token_hash"))


def start_staff_session(transaction: Transaction, user: StaffUser) -> str:
    """End the user's previous session and return the token of a new one."""
    transaction.get_record(StaffUser, user.id, lock=True)
    end_staff_sessions(transaction, user)
    token, now = generate_token(), transaction.now
    transaction.insert_record(
        StaffSession(id=hash_token(token), staff_user_id=user.id, created_at=now, renewed_at=now)
    )
    return token


def end_staff_sessions(transaction: Transaction, user: StaffUser) -> None:
    transaction.execute(delete(StaffSession).where(StaffSession.staff_user_id == user.id))


def renew_staff_session(transaction: Transaction, token: str) -> StaffUser:
    """Return the user of a live session and restart its idle timer."""
    settings, now, token_hash = transaction.settings, transaction.now, hash_token(token)
    user = transaction.fetch_one(
        SELECT_SESSION_USER,
        token_hash=token_hash,
        idle_cutoff=now - timedelta(minutes=settings.staff_session_idle_minutes),
        age_cutoff=now - timedelta(hours=settings.staff_session_max_hours),
    )
    if user is None:
        raise UnauthenticatedError("the staff session is unknown or has expired")
    transaction.execute(RENEW_SESSION, token_hash=token_hash, renewed_at=now)
    return user
