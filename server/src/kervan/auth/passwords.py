"""Argon2id password hashes, peppered with a secret that the database does not hold."""

import hashlib
import hmac
from dataclasses import dataclass
from functools import cache

from anyio import to_thread
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from kervan.auth.models import User
from kervan.auth.sessions import end_sessions
from kervan.common.crypto import generate_digits, generate_token
from kervan.common.database import Transaction
from kervan.common.services import Services
from kervan.common.settings import Settings
from kervan.common.text import LocalizedText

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
def _get_decoy_hash() -> str:
    return HASHER.hash(generate_token())


def hash_password_sync(settings: Settings, password: str) -> str:
    return HASHER.hash(_apply_pepper(settings, password))


def _verify_password_sync(settings: Settings, password_hash: str | None, password: str) -> bool:
    try:
        return HASHER.verify(password_hash or _get_decoy_hash(), _apply_pepper(settings, password))
    except VerifyMismatchError:
        return False


async def hash_password(services: Services, password: str) -> str:
    return await to_thread.run_sync(
        hash_password_sync, services.settings, password, limiter=services.password_limiter
    )


async def verify_password(services: Services, password_hash: str | None, password: str) -> bool:
    """A missing `password_hash` takes as long as a wrong password."""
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


def issue_temporary_password(
    transaction: Transaction, user: User, customer_number: str, temporary: TemporaryPassword
) -> None:
    """Replace the user's password and send the new one by SMS after the commit."""
    transaction.update_record(
        User,
        user,
        password_hash=temporary.password_hash,
        temporary_password_issued_at=transaction.now,
    )
    end_sessions(transaction, user.id)
    text = TEMPORARY_PASSWORD_SMS.fill_template(
        customer_number=customer_number,
        password=temporary.password,
        hours=str(transaction.settings.temporary_password_ttl_hours),
    )
    transaction.send_sms_after_commit(user.phone, text.get_text(user.language))
