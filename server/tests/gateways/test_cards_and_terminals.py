from decimal import Decimal
from traceback import format_exception

import pytest

from kervan.gateways.cards import HttpCardGateway
from kervan.gateways.http import GatewayError
from kervan.gateways.terminals import HttpTerminalGateway, TerminalOrder
from tests.support.http_server import serve_json


def get_request_parts(request):
    return request["method"], request["path"], request["body"]


def test_pin_is_sent_in_the_body():
    with serve_json() as (service, requests):
        HttpCardGateway(service).set_pin("T1", "7395")

    assert get_request_parts(requests[0]) == ("PUT", "/cards/T1/pin", {"pin": "7395"})


def test_failed_pin_change_does_not_quote_the_pin():
    with serve_json(status=500) as (service, _), pytest.raises(GatewayError) as error:
        HttpCardGateway(service).set_pin("T1", "7395")

    assert "7395" not in str(error.value)


def test_unknown_short_code_returns_a_null_payload():
    with serve_json({"payload": None}) as (service, requests):
        result = HttpTerminalGateway(service).resolve_short_code("99")

    assert get_request_parts(requests[0]) == ("POST", "/short-codes/resolve", {"payload": "99"})
    assert result.payload is None


def test_atm_code_resolves_to_its_terminal():
    atm = {"terminalId": "34001", "name": "Moda ATM", "acceptsDeposit": True}
    with serve_json({"atm": atm}) as (service, _):
        result = HttpTerminalGateway(service).resolve_atm_code("98")

    assert result.atm.model_dump() == atm


def test_order_amount_is_sent_as_a_decimal_string():
    order = TerminalOrder(
        reference="R1", kind="merchant", terminal_id="K1", payload="00", amount=Decimal("10.50")
    )
    with serve_json({"status": "accepted"}) as (service, requests):
        HttpTerminalGateway(service).submit_order(order)

    assert (requests[0]["path"], requests[0]["body"]["amount"]) == ("/terminal-orders", "10.50")


def test_unknown_cancellation_status_raises_gateway_error():
    with serve_json({"status": "pending"}) as (service, _), pytest.raises(GatewayError):
        HttpTerminalGateway(service).cancel_atm_session("R1")


def test_closure_path_contains_the_card_token():
    with serve_json() as (service, requests):
        HttpCardGateway(service).close_card("T1")

    assert (requests[0]["method"], requests[0]["path"]) == ("POST", "/cards/T1/closure")


def test_card_secrets_come_from_the_core_service():
    with serve_json({"cardNumber": "9792000000000003", "securityCode": "042"}) as (service, _):
        secrets = HttpCardGateway(service).fetch_secrets("T1")

    assert (secrets.card_number, secrets.security_code) == ("9792000000000003", "042")


def test_malformed_card_secrets_stay_out_of_the_traceback():
    response_body = {"cardNumber": "9792000000000003"}
    with serve_json(response_body) as (service, _), pytest.raises(GatewayError) as error:
        HttpCardGateway(service).fetch_secrets("T1")

    assert "9792" not in "".join(format_exception(error.value))
