"""Parses and encodes TR Karekod syntax. `intents.py` validates the parsed fields."""

import binascii
import re
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from kervan.qr.errors import QrChecksumError, QrFormatUnsupportedError, QrMalformedError


class CodeFormat(StrEnum):
    MERCHANT = "merchant"
    PERSON = "person"
    SHORT = "short"
    ATM = "atm"


CHECKSUM_LENGTH = 4
CHECKSUM_HEADER = "6304"
FIELD_HEADER = re.compile("([0-9]{2})([0-9]{2})")
MAX_VALUE_LENGTH = 99
# The tags whose values are themselves lists of fields.
MERCHANT_TEMPLATE_TAGS = frozenset(map(str, [*range(26, 47), 51, 62, 64, *range(80, 100)]))
PERSON_TEMPLATE_TAGS = frozenset({"61"})
SHORT_CODE = re.compile(
    "(?P<indicator>9[679])(?P<producer_code>[0-9]{4})(?P<reference>[ -~]{12})"
    "(?P<hash>[ -~]{32})(?P<crc>[0-9A-Fa-f]{4})"
)
ATM_CODE = re.compile("(?P<indicator>98)(?P<producer_code>[0-9]{4})(?P<atm_data>[ -~]+)")


@dataclass(frozen=True, slots=True)
class ParsedCode:
    """The key of a field inside a template joins both tags, as in `30.01`."""

    format: CodeFormat
    fields: Mapping[str, str]


def parse_code(payload: str) -> ParsedCode:
    match payload[:2]:
        case "00":
            return ParsedCode(CodeFormat.MERCHANT, _parse_tagged(payload, MERCHANT_TEMPLATE_TAGS))
        case "75":
            return ParsedCode(CodeFormat.PERSON, _parse_tagged(payload, PERSON_TEMPLATE_TAGS))
        case "96" | "97" | "99":
            fields = _parse_positional(payload, SHORT_CODE)
            _require_checksum(payload)
            return ParsedCode(CodeFormat.SHORT, fields)
        case "98":
            return ParsedCode(CodeFormat.ATM, _parse_positional(payload, ATM_CODE))
        case prefix:
            raise QrFormatUnsupportedError(f"prefix={prefix!a} is not a supported format")


def calculate_checksum(text: str) -> str:
    """Calculates CRC-16 (polynomial 0x1021, initial value 0xFFFF) over the UTF-8 bytes."""
    return f"{binascii.crc_hqx(text.encode(errors='replace'), 0xFFFF):04X}"


def encode_fields(fields: Mapping[str, str | None]) -> str:
    """Encodes tag, length and value. A field whose value is None is left out."""
    encoded_fields = []
    for tag, value in fields.items():
        if value is not None:
            if len(value) > MAX_VALUE_LENGTH:
                raise ValueError(f"tag={tag} has length={len(value)} above {MAX_VALUE_LENGTH}")
            encoded_fields.append(f"{tag}{len(value):02}{value}")
    return "".join(encoded_fields)


def encode_code(fields: Mapping[str, str | None]) -> str:
    body = encode_fields(fields) + CHECKSUM_HEADER
    return body + calculate_checksum(body)


def _parse_tagged(payload: str, template_tags: frozenset[str]) -> dict[str, str]:
    if not payload[:-CHECKSUM_LENGTH].endswith(CHECKSUM_HEADER):
        raise QrMalformedError("payload does not end with tag 63")
    _require_checksum(payload)
    fields: dict[str, str] = {}
    for tag, value in _split_fields(payload).items():
        if tag in template_tags:
            fields |= {f"{tag}.{inner}": text for inner, text in _split_fields(value).items()}
        else:
            fields[tag] = value
    if fields.get("63") != payload[-CHECKSUM_LENGTH:]:
        raise QrMalformedError("tag 63 is inside another field")
    return fields


def _split_fields(text: str) -> dict[str, str]:
    """Splits `text` into values by tag. A field's length counts characters, not bytes."""
    fields: dict[str, str] = {}
    offset = 0
    while offset < len(text):
        header = FIELD_HEADER.match(text, offset)
        if header is None:
            raise QrMalformedError(f"offset={offset} has no tag and length")
        tag, end_offset = header[1], header.end() + int(header[2])
        if end_offset > len(text) or tag in fields:
            raise QrMalformedError(f"tag={tag} is truncated or repeated")
        fields[tag] = text[header.end() : end_offset]
        offset = end_offset
    return fields


def _parse_positional(payload: str, pattern: re.Pattern[str]) -> dict[str, str]:
    match = pattern.fullmatch(payload)
    if match is None:
        raise QrMalformedError(f"payload does not have the layout of prefix={payload[:2]}")
    return match.groupdict()


def _require_checksum(payload: str) -> None:
    expected = calculate_checksum(payload[:-CHECKSUM_LENGTH])
    if payload[-CHECKSUM_LENGTH:].upper() != expected:
        raise QrChecksumError(f"the CRC is not expected={expected}")
