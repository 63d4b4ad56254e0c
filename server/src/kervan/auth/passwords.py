"""Argon2id password hashes, peppered with a secret that the database does not hold."""

import hashlib
import hmac
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from anyio import to_thread
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, select

from kervan.auth.attempt_counters import clear_login_lock
from kervan.auth.models import PreviousPassword, User
from kervan.auth.sessions import revoke_access
from kervan.common.crypto import generate_digits, generate_token
from kervan.common.database.transaction import Transaction
from kervan.common.services import Services
from kervan.common.settings import Settings
from kervan.common.text import LocalizedText

RECENT_PASSWORD_COUNT = 3
HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
TEMPORARY_PASSWORD_SMS = LocalizedText(
    tr="Kervan: Müşteri numaranız {customer_number}, geçici şifreniz {password}. "
    "Şifre {hours} saat geçerlidir; ilk girişte değiştirmeniz istenecek.",
    en="Kervan: your customer number is {customer_number} and your temporary password is "
    "{password}. It is valid for {hours} hours; you will change it at first sign-in.",
)


@dataclass(frozen=True, slots=True, repr=False)
class TemporaryPassword:
    password: str
    password_hash: str


def _apply_pepper(settings: Settings, password: str) -> bytes:
    pepper = settings.password_pepper.get_secret_value().encode()
    return hmac.digest(pepper, password.encode(), hashlib.sha256)


@cache
def _get_dummy_hash() -> str:
    return HASHER.hash(generate_token())


def hash_password_sync(settings: Settings, password: str) -> str:
    return HASHER.hash(_apply_pepper(settings, password))


def _verify_password_sync(settings: Settings, password_hash: str | None, password: str) -> bool:
    try:
        return HASHER.verify(password_hash or _get_dummy_hash(), _apply_pepper(settings, password))
    except VerifyMismatchError:
        return False


async def hash_password(services: Services, password: str) -> str:
    return await to_thread.run_sync(
        hash_password_sync, services.settings, password, limiter=services.password_limiter
    )


async def verify_password(services: Services, password_hash: str | None, password: str) -> bool:
    """Verify `password`. If `password_hash` is None, check a dummy hash to take equal time."""
    return await to_thread.run_sync(
        _verify_password_sync,
        services.settings,
        password_hash,
        password,
        limiter=services.password_limiter,
    )


async def generate_temporary_password(services: Services) -> TemporaryPassword:
    password = generate_digits(6)
    return TemporaryPassword(password, await hash_password(services, password))


def list_recent_password_hashes(transaction: Transaction, user: User) -> list[str]:
    """Return the hashes of the current password and the latest user-chosen ones, newest first."""
    hashes = [user.password_hash] if user.password_hash else []
    hashes += [previous.password_hash for previous in _list_previous_passwords(transaction, user)]
    is_temporary = user.temporary_password_issued_at is not None
    return hashes[: RECENT_PASSWORD_COUNT + 1 if is_temporary else RECENT_PASSWORD_COUNT]


def replace_password(
    transaction: Transaction, user: User, password_hash: str, *, is_temporary: bool = False
) -> None:
    if user.password_hash is not None and user.temporary_password_issued_at is None:
        transaction.insert_record(
            PreviousPassword(user_id=user.id, password_hash=user.password_hash)
        )
        excess_passwords = _list_previous_passwords(transaction, user)[RECENT_PASSWORD_COUNT:]
        excess_ids = [previous.id for previous in excess_passwords]
        transaction.execute(delete(PreviousPassword).where(PreviousPassword.id.in_(excess_ids)))
    transaction.update_record(
        User,
        user,
        password_hash=password_hash,
        temporary_password_issued_at=transaction.now if is_temporary else None,
    )


def issue_temporary_password(
    transaction: Transaction, user: User, customer_number: str, temporary: TemporaryPassword
) -> None:
    """Replace the user's password and send the new one by SMS after the commit."""
    replace_password(transaction, user, temporary.password_hash, is_temporary=True)
    revoke_access(transaction, user.id)
    clear_login_lock(transaction, user.id)
    text = TEMPORARY_PASSWORD_SMS.fill_template(
        customer_number=customer_number,
        password=temporary.password,
        hours=str(transaction.settings.temporary_password_ttl_hours),
    )
    transaction.send_sms_after_commit(user.phone, text.get_text(user.language))


def _list_previous_passwords(transaction: Transaction, user: User) -> Sequence[PreviousPassword]:
    """Return the user's previous passwords, newest first."""
    statement = select(PreviousPassword).where(PreviousPassword.user_id == user.id)
    return transaction.fetch_all(statement.order_by(PreviousPassword.id.desc()))
