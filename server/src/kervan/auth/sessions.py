from datetime import timedelta

from sqlalchemy import bindparam, delete, update

from kervan.auth.access_blocks import require_open_access
from kervan.auth.actor import SELECT_ACTORS, Actor, build_actor
from kervan.auth.errors import PasswordChangeRequiredError
from kervan.auth.models import Challenge, User, UserSession
from kervan.auth.policy import Capability, require_capability
from kervan.common.crypto import generate_token, hash_token
from kervan.common.database.transaction import Transaction
from kervan.common.errors import UnauthenticatedError

SELECT_SESSION = (
    SELECT_ACTORS.add_columns(User.temporary_password_issued_at, UserSession.device_id)
    .join(UserSession)
    .where(
        UserSession.id == bindparam("token_hash"),
        UserSession.renewed_at > bindparam("idle_cutoff"),
        UserSession.created_at > bindparam("age_cutoff"),
        User.is_active,
    )
)


def start_session(transaction: Transaction, user_id: str, device_id: str | None = None) -> str:
    """End the user's previous session and return the token of a new one."""
    transaction.get_record(User, user_id, lock=True)
    require_open_access(transaction, user_id)
    end_sessions(transaction, user_id)
    token = generate_token()
    now = transaction.now
    transaction.insert_record(
        UserSession(
            id=hash_token(token),
            user_id=user_id,
            created_at=now,
            renewed_at=now,
            device_id=device_id,
        )
    )
    return token


def end_sessions(transaction: Transaction, user_id: str) -> None:
    transaction.execute(delete(UserSession).where(UserSession.user_id == user_id))


def cancel_challenges(transaction: Transaction, user_id: str) -> None:
    transaction.execute(delete(Challenge).where(Challenge.owner_id == user_id))


def revoke_access(transaction: Transaction, user_id: str) -> None:
    """End the user's session and delete their challenges, including that of a pending sign-in."""
    end_sessions(transaction, user_id)
    cancel_challenges(transaction, user_id)


def renew_session(transaction: Transaction, actor: Actor) -> None:
    statement = update(UserSession).where(UserSession.user_id == actor.user_id)
    transaction.execute(statement, renewed_at=transaction.now)


def authorize_token(transaction: Transaction, token: str, capability: Capability) -> Actor:
    """Return the Actor of the session `token`. Raise if it expired or lacks `capability`."""
    now, settings = transaction.now, transaction.settings
    row = transaction.execute(
        SELECT_SESSION,
        token_hash=hash_token(token),
        idle_cutoff=now - timedelta(seconds=settings.session_idle_seconds),
        age_cutoff=now - timedelta(seconds=settings.session_max_seconds),
    ).one_or_none()
    if row is None:
        raise UnauthenticatedError("the session token is unknown or has expired")
    if row.temporary_password_issued_at and capability is not Capability.MANAGE_SESSION:
        raise PasswordChangeRequiredError("the temporary password must be changed first")
    actor = build_actor(row, row.device_id)
    require_capability(actor, capability)
    return actor
