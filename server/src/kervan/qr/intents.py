"""Validates a parsed merchant or person-to-person code, and extracts its payment details."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal

from kervan.cards.categories import SpendingCategory, get_spending_category
from kervan.common.calendar import ISTANBUL
from kervan.common.identifiers import normalize_iban
from kervan.common.money import round_amount
from kervan.common.schemas import normalize_line
from kervan.qr import errors
from kervan.qr.karekod import MAX_VALUE_LENGTH, CodeFormat, ParsedCode
from kervan.qr.models import QrSessionKind
from kervan.transfers.errors import QrCodeExpiredError

LIRA_CURRENCY_CODE = "949"
CARD_SCHEME_ID = "TR.COM.BKM"
FAST_SCHEME_ID = "TR.GOV.TCMB.FAST"
DYNAMIC_CODE = "12"
FAST_REFUND_FLOW = "04"
CARD_REFUND_TYPE = "4"
MAX_TERMINAL_ID_LENGTH = 64

Fields = Mapping[str, str]


@dataclass(frozen=True, slots=True, kw_only=True)
class Intent:
    """The payment details of a scanned code. `name` is the merchant, the recipient or the ATM."""

    kind: QrSessionKind
    name: str
    terminal_id: str = ""
    amount: Decimal | None = None
    city: str | None = None
    category: SpendingCategory | None = None
    to_iban: str | None = None
    accepts_deposit: bool = False
    # True for a dynamic code, which identifies one sale.
    is_single_use: bool = False
    sale_reference: str | None = None
    invoice_reference: str | None = None
    code_expires_at: datetime | None = None


def read_intent(code: ParsedCode, now: datetime) -> Intent:
    fields = code.fields
    if code.format is CodeFormat.PERSON:
        expires_at = _read_expiry(fields.get("07"), now)
        intent = _read_transfer(fields, iban_tag="61.01", name_tag="61.07")
        return _add_sale_details(intent, fields, reference_tag="03", expires_at=expires_at)
    if code.format is not CodeFormat.MERCHANT:
        raise errors.QrFormatUnsupportedError(f"format={code.format} names no payee")

    if fields.get("53") != LIRA_CURRENCY_CODE:
        raise errors.QrCurrencyUnsupportedError(f"tag 53 is not {LIRA_CURRENCY_CODE}")
    if fields.get("30.02") == FAST_REFUND_FLOW or fields.get("26.06") == CARD_REFUND_TYPE:
        raise errors.QrRefundUnsupportedError("the code is for a refund")
    expires_at = _read_expiry(fields.get("51.07"), now)
    if fields.get("26.00") == CARD_SCHEME_ID:
        intent = _read_card_payment(fields)
    elif fields.get("30.00", FAST_SCHEME_ID) == FAST_SCHEME_ID:
        intent = _read_transfer(fields, iban_tag="30.01", name_tag="59")
    else:
        raise errors.QrFormatUnsupportedError("the code has neither a card nor a FAST template")
    return _add_sale_details(intent, fields, reference_tag="51.03", expires_at=expires_at)


def read_amount(fields: Fields) -> Decimal | None:
    """Reads tag 54 as twelve digits of kuruş, or in EMVCo's form if it has a decimal point."""
    text = fields.get("54")
    if text is None:
        return None
    if re.fullmatch("[0-9]{12}", text):
        amount = Decimal(text) / 100
    elif re.fullmatch(r"[0-9]{1,10}\.[0-9]{1,2}", text):
        amount = Decimal(text)
    else:
        raise errors.QrMalformedError("tag 54 is not twelve digits")
    return round_amount(amount) or None


def encode_amount(amount: Decimal | None) -> str | None:
    return None if amount is None else f"{int(amount * 100):012}"


def _read_card_payment(fields: Fields) -> Intent:
    category_code = fields.get("52", "0000")
    if not re.fullmatch("[0-9]{4}", category_code):
        raise errors.QrMalformedError("tag 52 is not four digits")
    terminal_id = normalize_line(fields.get("51.05") or fields.get("49", ""))
    return Intent(
        kind=QrSessionKind.MERCHANT,
        name=_read_name(fields, "59"),
        terminal_id=terminal_id[:MAX_TERMINAL_ID_LENGTH],
        amount=read_amount(fields),
        city=_read_text(fields, "60") or None,
        category=get_spending_category(int(category_code)),
    )


def _read_transfer(fields: Fields, *, iban_tag: str, name_tag: str) -> Intent:
    if iban_tag not in fields:
        raise errors.QrFormatUnsupportedError(f"tag={iban_tag} is absent, as in a wallet's code")
    try:
        iban = normalize_iban(fields[iban_tag])
    except ValueError as error:
        raise errors.QrIbanInvalidError(f"tag={iban_tag} has no valid IBAN") from error
    name, amount = _read_name(fields, name_tag), read_amount(fields)
    return Intent(kind=QrSessionKind.TRANSFER, name=name, amount=amount, to_iban=iban)


def _add_sale_details(
    intent: Intent, fields: Fields, *, reference_tag: str, expires_at: datetime | None
) -> Intent:
    return replace(
        intent,
        is_single_use=fields.get("01") == DYNAMIC_CODE,
        sale_reference=_read_text(fields, reference_tag) or None,
        invoice_reference=_read_text(fields, "62.01") or None,
        code_expires_at=expires_at,
    )


def _read_text(fields: Fields, tag: str) -> str:
    """Truncates after normalising, because Unicode normalisation can lengthen a value."""
    return normalize_line(fields.get(tag, ""))[:MAX_VALUE_LENGTH]


def _read_name(fields: Fields, tag: str) -> str:
    name = _read_text(fields, tag)
    if not name:
        raise errors.QrMalformedError(f"tag={tag} has no name")
    return name


def _read_expiry(expiry_text: str | None, now: datetime) -> datetime | None:
    """Parses `expiry_text` as Istanbul time. Raises QrCodeExpiredError unless it is after `now`."""
    if expiry_text is None:
        return None
    # `strptime` alone would accept one-digit months and days.
    if not re.fullmatch("[0-9]{12}", expiry_text):
        raise errors.QrMalformedError("the expiry is not twelve digits")
    try:
        expires_at = datetime.strptime(f"20{expiry_text}", "%Y%m%d%H%M%S").replace(tzinfo=ISTANBUL)
    except ValueError as error:
        raise errors.QrMalformedError(f"expiry={expiry_text} is not a time") from error
    if expires_at <= now:
        raise QrCodeExpiredError(f"the code expired at {expires_at.isoformat()}")
    return expires_at
