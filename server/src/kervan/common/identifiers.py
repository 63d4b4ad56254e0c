"""IBANs, national IDs, phone numbers and card serials, as request field types."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from stdnum.iso7064 import mod_97_10
from stdnum.tr import tckimlik

EMAIL_PATTERN = r"[a-z0-9._%+'\-]+@[a-z0-9\-]+(\.[a-z0-9\-]+)+"


def normalize_email(text: str) -> str:
    email = text.strip().replace("İ", "i").lower()
    if not re.fullmatch(EMAIL_PATTERN, email):
        raise ValueError("e-mail address must have the form name@example.com")
    return email


def build_iban(bank_code: str, account_number: str) -> str:
    bban = f"{bank_code}0{account_number:0>16}"
    return f"TR{mod_97_10.calc_check_digits(f'{bban}TR')}{bban}"


def get_bank_code(iban: str) -> str:
    return iban[4:9]


def normalize_iban(text: str) -> str:
    """Return the compact IBAN.

    `text` may have any case or spacing, an `IBAN:` prefix or no `TR`.
    """
    compact = re.sub(r"[\s:.\-\u200b-\u200f\u202a-\u202e\ufeff]", "", text).upper()
    iban = "TR" + compact.replace("İ", "I").removeprefix("IBAN").removeprefix("TR")
    if not re.fullmatch("TR[0-9]{7}0[0-9A-Z]{16}", iban):
        raise ValueError(
            "iban must be TR, 2 check digits, a 5-digit bank code, 0 and 16 characters"
        )
    if not mod_97_10.is_valid(iban[4:] + iban[:4]):
        raise ValueError("iban has wrong check digits")
    return iban


def validate_national_id(text: str) -> str:
    if not re.fullmatch("[0-9]{11}", text) or not tckimlik.is_valid(text):
        raise ValueError("national ID must be 11 digits with a valid checksum")
    return text


def normalize_phone(text: str) -> str:
    """Return the ten digits of a Turkish mobile number."""
    match = re.fullmatch(r"(?:(?:\+|00)?90)?0?(5[0-9]{9})", re.sub(r"[\s()\-.]", "", text))
    if match is None:
        raise ValueError("phone must be 5xxxxxxxxx after an optional +90, 0090 or 0")
    return match[1]


def mask_phone(phone: str) -> str:
    return f"0{phone[:3]} ··· ·· {phone[-2:]}"


def normalize_id_card_serial(text: str) -> str:
    serial = re.sub(r"\s", "", text).upper().replace("İ", "I")
    if not re.fullmatch("[A-Z][0-9]{2}[A-Z][0-9]{5}", serial):
        raise ValueError("ID card serial must have the form A12B34567")
    return serial


_ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=64)]

Iban = Annotated[_ShortText, AfterValidator(normalize_iban)]
NationalId = Annotated[_ShortText, AfterValidator(validate_national_id)]
Phone = Annotated[_ShortText, AfterValidator(normalize_phone)]
IdCardSerial = Annotated[_ShortText, AfterValidator(normalize_id_card_serial)]
