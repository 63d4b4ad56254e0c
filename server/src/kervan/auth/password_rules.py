"""The validation rules for a new password."""

from datetime import date
from itertools import pairwise

from kervan.auth.errors import (
    PasswordIsBirthDateError,
    PasswordRecentlyUsedError,
    PasswordTooSimpleError,
)
from kervan.auth.passwords import hash_password, verify_password
from kervan.common.services import Services

FIELD = "newPassword"
BIRTH_DATE_FORMATS = ("%d%m%y", "%m%d%y", "%y%m%d", "%m%Y", "%Y%m", "%d%Y")


async def hash_new_password(
    services: Services, password: str, birth_date: date | None, recent_hashes: list[str]
) -> str:
    """Return the hash of `password`, or raise the error of the rule that it breaks."""
    if _is_repeated(password) or _is_sequential(password):
        raise PasswordTooSimpleError("new_password is repeated or sequential digits", field=FIELD)
    if birth_date is not None and password in map(birth_date.strftime, BIRTH_DATE_FORMATS):
        raise PasswordIsBirthDateError("new_password is the birth date", field=FIELD)
    for recent_hash in recent_hashes:
        if await verify_password(services, recent_hash, password):
            raise PasswordRecentlyUsedError("new_password was used recently", field=FIELD)
    return await hash_password(services, password)


def _is_repeated(password: str) -> bool:
    """Return whether `password` repeats a block, such as 111111, 121212 or 407407."""
    return password in (password[:2] * 3, password[:3] * 2)


def _is_sequential(password: str) -> bool:
    """Return whether `password` counts up or down, such as 123456, 654321 or 567890."""
    steps = {(int(second) - int(first)) % 10 for first, second in pairwise(password)}
    return steps in ({1}, {9})
