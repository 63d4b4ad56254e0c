from contextlib import suppress
from datetime import datetime
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.qr_codes import encode_merchant_code, encode_short_code
from kervan.common.calendar import ISTANBUL
from kervan.qr import errors
from kervan.qr.intents import read_intent
from kervan.qr.karekod import calculate_checksum, encode_code, encode_fields, parse_code
from kervan.qr.receiving import encode_person_code
from kervan.transfers.errors import QrCodeExpiredError
from tests.support.bank import OTHER_BANK_IBAN

NOW = datetime(2027, 2, 1, 10, 0, tzinfo=ISTANBUL)
FAST_TEMPLATE = encode_fields({"00": "TR.GOV.TCMB.FAST", "01": OTHER_BANK_IBAN, "02": "01"})


def build_code(overrides=None):
    return encode_merchant_code("Çiçekçi Işıl", "5992", Decimal("150.50"), overrides)


def read_payload(payload):
    return read_intent(parse_code(payload), NOW)


def append_checksum(body):
    return body + calculate_checksum(body)


def test_checksum_matches_the_check_value_of_crc_16_ccitt_false():
    assert calculate_checksum("123456789") == "29B1"


def test_lengths_count_characters():
    code = parse_code(append_checksum("0002015904Işıl6304"))

    assert code.fields["59"] == "Işıl"


def test_checksum_is_accepted_in_lower_case():
    payload = build_code()

    assert read_payload(payload[:-4] + payload[-4:].lower()).amount == Decimal("150.50")


def test_card_template_leads_to_a_card_payment():
    intent = read_payload(build_code({"30": FAST_TEMPLATE}))

    assert (intent.kind, intent.name, str(intent.amount)) == ("merchant", "Çiçekçi Işıl", "150.50")


def test_fast_template_alone_leads_to_a_transfer():
    intent = read_payload(build_code({"26": None, "30": FAST_TEMPLATE}))

    assert (intent.kind, intent.to_iban) == ("transfer", OTHER_BANK_IBAN)


@pytest.mark.parametrize("amount_text", [None, "000000000000"])
def test_missing_or_zero_amount_is_read_as_none(amount_text):
    assert read_payload(build_code({"54": amount_text})).amount is None


def test_expiry_is_in_istanbul_time():
    intent = read_payload(build_code({"51": encode_fields({"07": "270201100001"})}))

    assert intent.kind == "merchant"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"51": encode_fields({"07": "270201100000"})}, QrCodeExpiredError),
        ({"51": encode_fields({"07": "271301100000"})}, errors.QrMalformedError),
        ({"53": "840"}, errors.QrCurrencyUnsupportedError),
        ({"54": "150"}, errors.QrMalformedError),
        ({"54": "-00000015050"}, errors.QrMalformedError),
        ({"59": " "}, errors.QrMalformedError),
        ({"26": None}, errors.QrFormatUnsupportedError),
        ({"26": None, "30": encode_fields({"01": "TR" + "1" * 24})}, errors.QrIbanInvalidError),
        ({"26": None, "30": FAST_TEMPLATE[:-2] + "04"}, errors.QrRefundUnsupportedError),
        ({"26": encode_fields({"00": "TR.COM.BKM", "06": "4"})}, errors.QrRefundUnsupportedError),
    ],
)
def test_unpayable_code_is_refused_with_its_cause(overrides, expected_error):
    with pytest.raises(expected_error):
        read_payload(build_code(overrides))


@pytest.mark.parametrize(
    ("payload", "expected_error"),
    [
        ("", errors.QrFormatUnsupportedError),
        ("https://example.com", errors.QrFormatUnsupportedError),
        (encode_code({"85": "10"}), errors.QrFormatUnsupportedError),
        (append_checksum("0002015904Işıl6304").replace("ş", "s"), errors.QrChecksumError),
        (encode_short_code("1").replace("AAA", "BBB", 1), errors.QrChecksumError),
        (encode_short_code("1")[:-1], errors.QrMalformedError),
        ("000201", errors.QrMalformedError),
        (append_checksum("0002015999A6304"), errors.QrMalformedError),
        (append_checksum("0002015901A5901B6304"), errors.QrMalformedError),
        (append_checksum("00020159086304"), errors.QrMalformedError),
        ("989990", errors.QrMalformedError),
    ],
    ids=range(11),
)
def test_unreadable_payload_is_refused_with_its_cause(payload, expected_error):
    with pytest.raises(expected_error):
        parse_code(payload)


values = st.one_of(st.text(max_size=12), st.text("0123456789.", max_size=14))
templates = st.dictionaries(st.sampled_from(["00", "01", "02", "06", "07"]), values).map(
    encode_fields
)
tags = st.sampled_from(["01", "07", "26", "30", "51", "52", "53", "54", "59", "60", "61"])
field_overrides = st.dictionaries(tags, st.one_of(st.none(), values, templates), max_size=3)
fuzzed_payloads = st.one_of(
    st.tuples(st.sampled_from(["00", "75", "96", "98"]), st.text()).map("".join),
    st.text("0123456789").map(lambda body: append_checksum(f"00{body}6304")),
    field_overrides.map(build_code),
    field_overrides.map(lambda overrides: encode_code({"75": "10", **overrides})),
)


@settings(max_examples=1000)
@given(fuzzed_payloads)
def test_any_payload_returns_an_intent_or_raises_qr_code_error(payload):
    with suppress(errors.QrCodeError):
        intent = read_payload(payload)

        assert intent.name
        assert intent.amount is None or intent.amount > 0


@given(st.decimals("0.01", "9999999999.99", places=2))
def test_person_code_round_trips_its_amount(amount):
    intent = read_payload(encode_person_code(OTHER_BANK_IBAN, "Şule Çağrı", amount))

    assert (intent.name, intent.to_iban, intent.amount) == ("Şule Çağrı", OTHER_BANK_IBAN, amount)
