from decimal import Decimal

import pytest

from kervan.gateways.http import GatewayError
from kervan.gateways.payments import HttpPaymentGateway, InterbankPayment
from kervan.gateways.sms import HttpSmsGateway
from tests.support.http_server import serve_json

PAYMENT = InterbankPayment(
    reference="R1",
    type="fast",
    from_iban="TR1",
    from_name="Elif",
    to_iban="TR2",
    to_name="Mehmet",
    amount=Decimal("10.50"),
    purpose="personal",
    description="",
)


def test_sms_is_posted_with_an_international_number_and_the_api_key():
    with serve_json() as (service, requests):
        HttpSmsGateway(service).send_sms("5320000018", "Merhaba")

    assert requests == [
        {
            "method": "POST",
            "path": "/messages",
            "authorization": "Bearer test-key",
            "body": {"to": "+905320000018", "text": "Merhaba", "encoding": "gsm7-tr"},
        }
    ]


def test_payment_amount_is_sent_as_a_decimal_string():
    with serve_json({"status": "accepted"}) as (service, requests):
        HttpPaymentGateway(service).submit_payment(PAYMENT)

    assert requests[0]["body"]["amount"] == "10.50"


def test_rejected_payment_returns_its_status_and_reason():
    with serve_json({"status": "rejected", "reason": "account_closed"}) as (service, _):
        result = HttpPaymentGateway(service).submit_payment(PAYMENT)

    assert (result.status, result.reason) == ("rejected", "account_closed")


@pytest.mark.parametrize("behaviour", [{"status": 500}, {"hang": True}, {"response": {"a": 1}}])
def test_failed_or_invalid_response_raises_gateway_error(behaviour):
    with serve_json(**behaviour) as (service, _), pytest.raises(GatewayError):
        HttpPaymentGateway(service).submit_payment(PAYMENT)
