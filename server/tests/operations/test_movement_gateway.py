from datetime import date
from decimal import Decimal

import pytest

from kervan.gateways.http import GatewayError
from kervan.gateways.movements import HttpMovementGateway
from tests.support.http_server import serve_json

DAY = date(2027, 2, 1)
MOVEMENT = {"reference": "R1", "channel": "card", "amount": "-10.50", "currency": "TRY"}


def test_list_follows_the_cursor_to_the_last_page():
    first_page = {"items": [MOVEMENT], "nextCursor": "a b"}
    with serve_json(first_page) as (service, requests):
        send_request = service.send_request

        def send_and_end_list(*arguments):
            content = send_request(*arguments)
            first_page["nextCursor"] = None
            return content

        service.send_request = send_and_end_list
        movements = HttpMovementGateway(service).list_movements(DAY)

    assert [item.amount for item in movements] == [Decimal("-10.50")] * 2
    assert [item["path"] for item in requests] == [
        "/movements/2027-02-01",
        "/movements/2027-02-01?cursor=a+b",
    ]


@pytest.mark.parametrize(
    "server_options",
    [
        {"status": 404},
        {"status": 500},
        {"hang": True},
        {"response": {"items": [MOVEMENT | {"amount": "0.001"}]}},
        {"response": {"items": [], "nextCursor": "endless"}},
    ],
)
def test_failed_or_invalid_list_response_raises_gateway_error(server_options):
    with serve_json(**server_options) as (service, _), pytest.raises(GatewayError):
        HttpMovementGateway(service).list_movements(DAY)


def test_search_sends_its_references_in_the_body():
    with serve_json({"items": [MOVEMENT]}) as (service, requests):
        HttpMovementGateway(service).search_movements(["R1"])

    assert (requests[0]["path"], requests[0]["body"]) == (
        "/movements/search",
        {"references": ["R1"]},
    )


def test_cancellation_path_contains_the_reference():
    with serve_json({"status": "paid"}) as (service, requests):
        result = HttpMovementGateway(service).cancel_movement("R1")

    assert (requests[0]["path"], result.status) == ("/movements/R1/cancel", "paid")
