import pytest

from kervan.common.identifiers import (
    build_iban,
    normalize_iban,
    normalize_phone,
    validate_national_id,
)
from kervan.common.text import fold_for_search, mask_name

IBAN = "TR330006100519786457841326"


@pytest.mark.parametrize(
    "text", [IBAN.lower(), "TR33\u00a00006 1005 1978 6457 8413 26", f"IBAN: {IBAN}", IBAN[2:]]
)
def test_pasted_iban_is_normalized(text):
    assert normalize_iban(text) == IBAN


def test_iban_with_wrong_check_digits_is_rejected():
    with pytest.raises(ValueError, match="check digits"):
        normalize_iban("TR340006100519786457841326")


def test_built_iban_has_the_published_check_digits():
    assert build_iban("00061", "0519786457841326") == IBAN


def test_national_id_with_a_negative_intermediate_sum_is_valid():
    assert validate_national_id("19090909018") == "19090909018"


@pytest.mark.parametrize("text", ["12345678901", "01234567840", "1000000014６"])
def test_invalid_national_id_is_rejected(text):
    with pytest.raises(ValueError, match="checksum"):
        validate_national_id(text)


@pytest.mark.parametrize("text", ["+90 532 000 00 18", "0 (532) 000-00-18", "5320000018"])
def test_typed_phone_is_normalized(text):
    assert normalize_phone(text) == "5320000018"


def test_name_is_masked_to_two_characters_a_word():
    assert mask_name("Elif İnci Şirketi") == "EL**** İN**** Şİ****"


def test_search_folding_ignores_turkish_case_and_diacritics():
    assert fold_for_search("İstanbul IĞDIR Iğdır") == "istanbul igdir igdir"
