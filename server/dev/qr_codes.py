"""Builds the QR payloads of the simulator's ATMs and shop tills."""

from decimal import Decimal

from dev.store import StandInStore
from kervan.common.crypto import generate_digits
from kervan.common.identifiers import build_iban
from kervan.qr.intents import (
    CARD_SCHEME_ID,
    DYNAMIC_CODE,
    FAST_SCHEME_ID,
    LIRA_CURRENCY_CODE,
    encode_amount,
)
from kervan.qr.karekod import calculate_checksum, encode_code, encode_fields
from kervan.qr.receiving import STATIC_CODE, encode_person_code

PRODUCER_CODE = "9990"
FAST_MERCHANT_IBAN = build_iban("00064", "4482019375")
DEFAULT_SALE_AMOUNT = Decimal("348.90")


def encode_merchant_code(
    name: str,
    category_code: str,
    amount: Decimal | None,
    overrides: dict[str, str | None] | None = None,
) -> str:
    """Encodes a static code or, with `amount`, a dynamic one. `overrides` replaces tags."""
    reference = None if amount is None else generate_digits(12)
    fields = {
        "00": "01",
        "01": STATIC_CODE if amount is None else DYNAMIC_CODE,
        "26": encode_fields({"00": CARD_SCHEME_ID, "06": "1"}),
        "51": encode_fields({"00": "10", "02": PRODUCER_CODE, "03": reference, "05": "KASA01"}),
        "52": category_code,
        "53": LIRA_CURRENCY_CODE,
        "54": encode_amount(amount),
        "58": "TR",
        "59": name,
        "60": "İstanbul",
    }
    return encode_code(fields | (overrides or {}))


def encode_short_code(reference: str, prefix: str = "99") -> str:
    body = f"{prefix}{PRODUCER_CODE}{reference:0>12}{'A' * 32}"
    return body + calculate_checksum(body)


def encode_sale_code(amount: Decimal = DEFAULT_SALE_AMOUNT) -> str:
    return encode_merchant_code("Bereket Market", "5411", amount)


def encode_fast_sale_code(iban: str, name: str, amount: Decimal) -> str:
    """Encodes a dynamic code that is paid by FAST and has a sale and an invoice reference."""
    overrides = {
        "26": None,
        "30": encode_fields({"00": FAST_SCHEME_ID, "01": iban, "02": "01"}),
        "62": encode_fields({"01": "FTR2027000412"}),
    }
    return encode_merchant_code(name, "5712", amount, overrides)


def save_sale_amount(store: StandInStore, amount: Decimal) -> None:
    store.save_value("till", "sale", {"amount": str(amount)})


def get_sale_amount(store: StandInStore) -> Decimal:
    sale = store.find_value("till", "sale")
    return Decimal(sale["amount"]) if sale else DEFAULT_SALE_AMOUNT


ATM_CODE = f"98{PRODUCER_CODE}KADIKOY34001"
WITHDRAWAL_ONLY_ATM_CODE = f"98{PRODUCER_CODE}MODA34002"
BAKERY_CODE = encode_merchant_code("Çınaraltı Fırını", "5462", None)
BAKERY_SHORT_CODE = encode_short_code("1")
PERSON_CODE = encode_person_code(build_iban("00062", "4710062988"), "Mehmet Işık", Decimal(250))
EXPIRED_CODE = encode_merchant_code(
    "Bereket Market", "5411", None, {"51": encode_fields({"07": "200101000000"})}
)


def list_sample_codes(store: StandInStore) -> dict[str, str]:
    """Returns payloads by label. Dynamic codes are single-use, so each call generates new ones."""
    return {
        "ATM": ATM_CODE,
        "ATM without deposits": WITHDRAWAL_ONLY_ATM_CODE,
        "Shop till": encode_sale_code(get_sale_amount(store)),
        "Shop sticker without an amount": BAKERY_CODE,
        "FAST invoice": encode_fast_sale_code(FAST_MERCHANT_IBAN, "Usta Mobilya", Decimal(1850)),
        "Short code": BAKERY_SHORT_CODE,
        "Person": PERSON_CODE,
        "Expired code": EXPIRED_CODE,
    }
