from decimal import Decimal

import pytest
from pydantic import ValidationError

from kervan.common.settings.runtime import GatewaySettings
from kervan.gateways.billers import BillerPayment, HttpBillerGateway
from kervan.gateways.http import GatewayError
from tests.support.http_server import serve_json

PAYMENT = {
    "reference": "270201-9RT5VB3XMC",
    "billerId": "lodos",
    "subscriberNumber": "4002183765",
    "billNumber": "2027020001",
    "amount": "300.00",
    "isZakat": False,
    "payerName": "Elif Yıldız",
}
BILL = {"billNumber": "2027020001", "amount": "300.00", "dueDate": "2027-02-10"}
RELEASED_SETTINGS = {
    f"{service}_{name}": value
    for service in ("sms", "push", "core")
    for name, value in (("url", "http://127.0.0.1"), ("api_key", "key"))
}


def submit_payment(service):
    return HttpBillerGateway(service).submit_payment(BillerPayment.model_validate(PAYMENT))


def find_subscriber(service):
    return HttpBillerGateway(service).find_subscriber("lodos", "4002183765")


def test_billers_are_read_with_their_number_format():
    number_format = {"kind": "contract", "minLength": 8, "maxLength": 10}
    biller = {"id": "lodos", "name": "Lodos", "category": "electricity", "kind": "bill"}
    with serve_json({"items": [biller | {"subscriberNumberFormat": number_format}]}) as (
        service,
        _,
    ):
        [result] = HttpBillerGateway(service).list_billers()

    assert result.subscriber_number_format.max_length == 10


def test_subscriber_number_is_sent_in_the_body():
    with serve_json({"subscriber": {"holderName": "Elif", "bills": [BILL]}}) as (service, requests):
        subscriber = find_subscriber(service)

    assert subscriber.bills[0].amount == Decimal("300.00")
    assert requests[0]["path"] == "/subscribers/resolve"
    assert requests[0]["body"] == {"billerId": "lodos", "subscriberNumber": "4002183765"}


@pytest.mark.parametrize("amount", ["0.00", "-5.00", "1.005"])
def test_unusable_bill_amount_is_a_gateway_error(amount):
    subscriber = {"holderName": "Elif", "bills": [BILL | {"amount": amount}]}
    with serve_json({"subscriber": subscriber}) as (service, _), pytest.raises(GatewayError):
        find_subscriber(service)


def test_rejection_is_returned_as_a_result():
    with serve_json({"status": "rejected", "reason": "already_paid"}) as (service, requests):
        result = submit_payment(service)

    assert (result.status, result.reason) == ("rejected", "already_paid")
    assert (requests[0]["path"], requests[0]["body"]) == ("/bill-payments", PAYMENT)


@pytest.mark.parametrize("behaviour", [{"status": 500}, {"hang": True}, {"response": {}}])
def test_server_error_or_timeout_raises_gateway_error(behaviour):
    with serve_json(**behaviour) as (service, _), pytest.raises(GatewayError):
        submit_payment(service)


def test_cancellation_reports_a_payment_that_was_made():
    with serve_json({"status": "paid"}) as (service, requests):
        result = HttpBillerGateway(service).cancel_payment("R1")

    assert (result.status, requests[0]["path"]) == ("paid", "/bill-payments/R1/cancel")


def test_biller_settings_are_optional():
    assert GatewaySettings(**RELEASED_SETTINGS).biller_url is None


def test_biller_url_needs_its_own_key():
    with pytest.raises(ValidationError, match="BILLER_API_KEY"):
        GatewaySettings(**RELEASED_SETTINGS, biller_url="http://127.0.0.1")
