"""Validates and normalizes a Kolay Adres: a phone, e-mail address, national ID or tax number."""

import re
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from stdnum.tr import vkn

from kervan.common.identifiers import normalize_email, normalize_phone, validate_national_id

# Tax numbers and mobile numbers both have ten digits, so this prefix distinguishes them.
TAX_NUMBER_PREFIX = "VKN"


class EasyAddressKind(StrEnum):
    PHONE = "phone"
    EMAIL = "email"
    NATIONAL_ID = "national_id"
    TAX_NUMBER = "tax_number"


def normalize_easy_address(text: str, kind: EasyAddressKind | None = None) -> str:
    """Returns the canonical form of `text`, or raises ValueError.

    Without `kind` or the VKN prefix, ten digits that start with 5 are parsed as a mobile number.
    """
    compact = "".join(text.split())
    match kind or _infer_kind(compact):
        case EasyAddressKind.EMAIL:
            return _normalize_email(text)
        case EasyAddressKind.NATIONAL_ID:
            return validate_national_id(compact)
        case EasyAddressKind.TAX_NUMBER:
            return _normalize_tax_number(compact)
        case EasyAddressKind.PHONE:
            return normalize_phone(compact)


def _infer_kind(compact: str) -> EasyAddressKind:
    if "@" in compact:
        return EasyAddressKind.EMAIL
    if re.fullmatch("[1-9][0-9]{10}", compact):
        return EasyAddressKind.NATIONAL_ID
    if compact.upper().startswith(TAX_NUMBER_PREFIX) or re.fullmatch("(?!5)[0-9]{10}", compact):
        return EasyAddressKind.TAX_NUMBER
    return EasyAddressKind.PHONE


def _normalize_email(text: str) -> str:
    return normalize_email(text)


def _normalize_tax_number(compact: str) -> str:
    digits = compact.upper().removeprefix(TAX_NUMBER_PREFIX)
    if not re.fullmatch("[0-9]{10}", digits) or not vkn.is_valid(digits):
        raise ValueError("tax number must be 10 digits with a valid checksum")
    return f"{TAX_NUMBER_PREFIX}{digits}"


EasyAddressText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=254)]
EasyAddress = Annotated[EasyAddressText, AfterValidator(lambda text: normalize_easy_address(text))]
