"""Staff accounts. Only `kervan` CLI commands create or change them."""

from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints
from sqlalchemy import select

from kervan.common.audit import record_audit_event
from kervan.common.crypto import hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ConflictError, NotFoundError
from kervan.common.identifiers import Phone
from kervan.common.schemas import Name, Schema
from kervan.common.settings import Settings
from kervan.common.text import fold_for_search
from kervan.login.attempts import clear_attempts
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.sessions import end_staff_sessions

MIN_PASSWORD_LENGTH = 14
MIN_DISTINCT_CHARACTER_COUNT = 8

Username = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40), AfterValidator(fold_for_search)
]


class StaffProfile(Schema):
    username: Annotated[str, StringConstraints(pattern="^[a-z][a-z0-9._-]{2,39}$")]
    name: Name
    phone: Phone
    roles: list[StaffRole] = Field(default_factory=lambda: list(StaffRole), min_length=1)


def validate_staff_password(password: str, username: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    if len(set(password)) < MIN_DISTINCT_CHARACTER_COUNT or password.isdigit():
        raise ValueError(
            f"password must have {MIN_DISTINCT_CHARACTER_COUNT} distinct characters, not all digits"
        )
    if username in fold_for_search(password):
        raise ValueError(f"password must not contain username={username}")


def get_staff_counter_id(settings: Settings, username: str) -> str:
    return hash_with_key(settings, "staff_login", username)


def find_staff_user(transaction: Transaction, username: str) -> StaffUser | None:
    return transaction.fetch_one(select(StaffUser).where(StaffUser.username == username))


def create_staff_user(
    transaction: Transaction, profile: StaffProfile, password_hash: str
) -> StaffUser:
    if find_staff_user(transaction, profile.username) is not None:
        raise ConflictError(f"username={profile.username} is taken")
    user = transaction.insert_record(
        StaffUser(**profile.model_dump(), password_hash=password_hash, created_at=transaction.now)
    )
    _record_command(transaction, "staff_user.created", user, roles=",".join(profile.roles))
    return user


def replace_staff_password(transaction: Transaction, username: str, password_hash: str) -> None:
    """Replace the password hash, clear the sign-in lock and end the session."""
    user = _get_staff_user(transaction, username)
    transaction.update_record(StaffUser, user, password_hash=password_hash)
    clear_attempts(transaction, get_staff_counter_id(transaction.settings, username))
    end_staff_sessions(transaction, user)
    _record_command(transaction, "staff_user.password_reset", user)


def set_staff_roles(transaction: Transaction, username: str, roles: list[StaffRole]) -> None:
    user = _get_staff_user(transaction, username)
    transaction.update_record(StaffUser, user, roles=list(roles))
    _record_command(transaction, "staff_user.roles_set", user, roles=",".join(roles))


def deactivate_staff_user(transaction: Transaction, username: str) -> None:
    user = _get_staff_user(transaction, username)
    transaction.update_record(StaffUser, user, is_active=False)
    _record_command(transaction, "staff_user.deactivated", user)


def _get_staff_user(transaction: Transaction, username: str) -> StaffUser:
    user = find_staff_user(transaction, username)
    if user is None:
        raise NotFoundError("StaffUser", username)
    return user


def _record_command(transaction: Transaction, action: str, user: StaffUser, **details: str) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=None,
        customer_id=None,
        subject_id=user.id,
        details=details or None,
    )
