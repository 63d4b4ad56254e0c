"""The reference printed on a receipt."""

import secrets
from datetime import datetime

from kervan.common.calendar import get_local_date

# Without 0, 1, I and O, which are confused when a reference is read out.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
REFERENCE_SUFFIX_LENGTH = 10


def generate_reference(now: datetime) -> str:
    suffix = "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_SUFFIX_LENGTH))
    return f"{get_local_date(now):%y%m%d}-{suffix}"
