import pytest
from fastapi.testclient import TestClient

from dev.call_server import CallRedirectMiddleware


@pytest.fixture
def client(bank):
    return TestClient(CallRedirectMiddleware(bank.client.app, 8443), follow_redirects=False)


def test_call_page_on_a_network_address_redirects_to_https(client):
    response = client.get("http://192.168.1.20:8000/onboarding/call?language=en")

    assert response.headers["location"] == "https://192.168.1.20:8443/onboarding/call?language=en"


@pytest.mark.parametrize("host", ["localhost", "127.0.0.1"])
def test_call_page_on_loopback_is_not_redirected(client, host):
    assert client.get(f"http://{host}:8000/onboarding/call").status_code == 200


def test_other_routes_on_a_network_address_are_not_redirected(client):
    assert client.get("http://192.168.1.20:8000/health").status_code == 204
