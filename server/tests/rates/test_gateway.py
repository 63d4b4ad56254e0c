from decimal import Decimal

import pytest

from kervan.gateways.http import GatewayError
from kervan.gateways.rates import HttpRateGateway
from tests.support.http_server import serve_json

RATE = {"currency": "USD", "buy": "32.10", "sell": "32.45", "quotedAt": "2025-01-10T09:30:00Z"}


def test_rates_are_read_as_decimals():
    with serve_json({"items": [RATE]}) as (service, requests):
        [rate] = HttpRateGateway(service).fetch_rates()

    assert (requests[0]["path"], rate.buy) == ("/rates", Decimal("32.10"))


@pytest.mark.parametrize(
    "fields",
    [{"buy": "0"}, {"buy": "32.46"}, {"buy": "32.1234567"}, {"quotedAt": "2025-01-10T09:30:00"}],
)
def test_unusable_rate_raises_gateway_error(fields):
    with serve_json({"items": [RATE | fields]}) as (service, _), pytest.raises(GatewayError):
        HttpRateGateway(service).fetch_rates()
