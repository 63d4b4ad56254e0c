"""Payment references, which receipts show and the core service uses to detect duplicates."""

import hashlib
import secrets
from datetime import date, datetime

from kervan.common.calendar import get_local_date

# It omits 0, 1, I and O, which are easily confused.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
REFERENCE_SUFFIX_LENGTH = 10


def generate_reference(now: datetime) -> str:
    return _format_reference(get_local_date(now), secrets.token_bytes(REFERENCE_SUFFIX_LENGTH))


def derive_reference(day: date, *keys: str) -> str:
    """Return the reference of an automatic payment, which is the same after a database restore.

    `day` and `keys` come from the stored record that is paid, never from the clock.
    """
    digest = hashlib.sha256("/".join(keys).encode()).digest()
    return _format_reference(day, digest[:REFERENCE_SUFFIX_LENGTH])


def _format_reference(day: date, suffix_bytes: bytes) -> str:
    suffix = "".join(REFERENCE_ALPHABET[byte % len(REFERENCE_ALPHABET)] for byte in suffix_bytes)
    return f"{day:%y%m%d}-{suffix}"
