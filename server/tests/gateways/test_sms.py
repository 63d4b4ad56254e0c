from datetime import UTC, datetime

import pytest

from kervan.auth.code_messages import build_code_text
from kervan.common.text import Language, LocalizedText
from kervan.gateways.http import GatewayError
from kervan.gateways.sms import HttpSmsGateway, SimCheckError
from kervan.gateways.sms_encoding import SEPTETS_PER_PART, count_septets
from kervan.transfers.service import CHALLENGE_ACTION
from tests.support.http_server import serve_json

PHONE = "5320000018"
CHECK_START = datetime(2027, 1, 1, tzinfo=UTC)


def build_transfer_text(name, language):
    action = CHALLENGE_ACTION.fill_template(name=name, iban="2988", amount="1.250.000,00 TL")
    return build_code_text(action, "012345", language)


def test_characters_outside_the_alphabet_are_replaced():
    with serve_json() as (service, requests):
        HttpSmsGateway(service).send_sms(PHONE, "Işık Kâr (···2988) ₺5 😀")

    assert requests[0]["body"]["text"] == "Işık Kar (...2988) TL5 ?"


def test_sim_unchanged_since_is_sent_to_the_gateway():
    with serve_json() as (service, requests):
        HttpSmsGateway(service).send_sms(PHONE, "Kod", CHECK_START)

    assert requests[0]["body"]["simUnchangedSince"] == "2027-01-01T00:00:00Z"


@pytest.mark.parametrize(("status", "error_type"), [(409, SimCheckError), (500, GatewayError)])
def test_only_status_409_raises_sim_check_error(status, error_type):
    with serve_json(status=status) as (service, _), pytest.raises(GatewayError) as failure:
        HttpSmsGateway(service).send_sms(PHONE, "Kod", CHECK_START)

    assert failure.type is error_type


def test_turkish_letters_take_two_septets():
    assert count_septets("aşö") == 4


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("name", ["Ali Can", "Şükrü Işıkgöz Çağlıoğlu " * 4, "1" * 100])
def test_code_fits_one_part(name, language):
    assert count_septets(build_transfer_text(name, language)) <= SEPTETS_PER_PART


@pytest.mark.parametrize("language", Language)
def test_shortened_text_keeps_the_amount_the_iban_and_the_code(language):
    text = build_transfer_text("Şükrü Işıkgöz Çağlıoğlu " * 4, language)

    assert [part for part in ("1.250.000,00 TL", "···2988", "012345") if part not in text] == []


def test_short_text_keeps_the_warning():
    text = build_code_text(LocalizedText("Giriş", "sign in"), "012345", Language.EN)

    assert text == "Kervan: your code to sign in is 012345. Never share it."
