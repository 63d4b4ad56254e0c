import pytest

from benchmarks.servers import find_free_port
from kervan.gateways.http import GatewayError
from tests.support.http_server import serve_json


def test_slowly_streamed_response_times_out():
    with serve_json(trickle=True) as (service, _), pytest.raises(GatewayError, match="Timeout"):
        service.send_request("GET", "/rates")


def test_error_response_carries_its_status():
    with serve_json(status=400) as (service, _), pytest.raises(GatewayError) as raised:
        service.send_request("GET", "/rates")

    assert raised.value.status == 400


def test_loopback_call_ignores_the_proxy(monkeypatch):
    for name in ("NO_PROXY", "no_proxy", "http_proxy"):
        monkeypatch.delenv(name, raising=False)
    monkeypatch.setenv("HTTP_PROXY", f"http://127.0.0.1:{find_free_port()}")

    with serve_json() as (service, requests):
        service.send_request("GET", "/rates")

    assert len(requests) == 1
