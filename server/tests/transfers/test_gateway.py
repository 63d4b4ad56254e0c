from decimal import Decimal

import pytest

from kervan.gateways.http import GatewayError
from kervan.gateways.payments import EasyAddressEntry, HttpPaymentGateway, InterbankPayment
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.http_server import serve_json

PAYMENT = InterbankPayment(
    reference="270201-ABCDEFGHJK",
    type="fast",
    from_iban="TR090999000010482730000001",
    from_name="Elif Yıldız",
    to_iban=OTHER_BANK_IBAN,
    to_name="Mehmet Işık",
    amount=Decimal("200.00"),
    purpose="personal",
    description="",
)
ENTRY = EasyAddressEntry(address="5321234567", iban=OTHER_BANK_IBAN, holder_name="Mehmet Işık")


def test_payment_is_posted_with_a_decimal_string():
    with serve_json({"status": "accepted"}) as (service, requests):
        HttpPaymentGateway(service).submit_payment(PAYMENT)

    assert (requests[0]["path"], requests[0]["body"]["amount"]) == ("/payments", "200.00")


def test_overlong_rejection_reason_is_truncated():
    with serve_json({"status": "rejected", "reason": "x" * 1000}) as (service, _):
        result = HttpPaymentGateway(service).submit_payment(PAYMENT)

    assert result.reason == "x" * 200


def test_timeout_is_not_a_rejection():
    with serve_json(hang=True) as (service, _), pytest.raises(GatewayError):
        HttpPaymentGateway(service).submit_payment(PAYMENT)


@pytest.mark.parametrize("entry", [ENTRY, None])
def test_resolving_returns_the_entry_or_none(entry):
    with serve_json({"entry": entry and entry.model_dump()}) as (service, _):
        assert HttpPaymentGateway(service).resolve_easy_address("5321234567") == entry


def test_registering_reports_a_taken_address():
    with serve_json({"status": "taken"}) as (service, _):
        assert HttpPaymentGateway(service).register_easy_address(ENTRY).status == "taken"


def test_deleting_sends_the_address_in_the_body():
    with serve_json() as (service, requests):
        HttpPaymentGateway(service).delete_easy_address("5321234567")

    expected = ("/easy-addresses/delete", {"address": "5321234567"})
    assert (requests[0]["path"], requests[0]["body"]) == expected
