"""A Kolay Adres as a request field: a mobile number, an e-mail address or a national ID."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from kervan.common.identifiers import normalize_phone, validate_national_id

EMAIL_PATTERN = r"[a-z0-9._%+'\-]+@[a-z0-9\-]+(\.[a-z0-9\-]+)+"


def normalize_easy_address(text: str) -> str:
    """No mobile number has eleven digits without a leading 0, so the three kinds cannot clash."""
    if "@" in text:
        email = text.replace("İ", "i").lower()
        if not re.fullmatch(EMAIL_PATTERN, email):
            raise ValueError("e-mail address must have the form name@example.com")
        return email
    compact = "".join(text.split())
    if re.fullmatch("[1-9][0-9]{10}", compact):
        return validate_national_id(compact)
    return normalize_phone(text)


EasyAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_easy_address),
]
