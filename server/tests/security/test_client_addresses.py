"""Calls the app in process, behind uvicorn's proxy middleware, with documentation IP addresses."""

from types import SimpleNamespace

import pytest
import uvicorn
from fastapi.testclient import TestClient

from dev.factories import PASSWORD
from kervan.api import create_api
from kervan.common.http import admission
from tests.support.onboarding import override_settings

PROXY_ADDRESS = "192.0.2.1"
CLIENT_ADDRESS = "198.51.100.7"
FORGED_ADDRESS = "203.0.113.9"


@pytest.fixture
def served_app(bank, monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", PROXY_ADDRESS)
    config = uvicorn.Config(create_api(bank.services), log_config=None)
    config.load()
    return config.loaded_app


def connect_client(bank, app, peer_address):
    client = TestClient(app, client=(peer_address, 50000))
    client.portal = bank.client.portal
    return client


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for"),
    [
        (PROXY_ADDRESS, CLIENT_ADDRESS),
        (PROXY_ADDRESS, f"{FORGED_ADDRESS}, {CLIENT_ADDRESS}"),
        (CLIENT_ADDRESS, FORGED_ADDRESS),
    ],
)
def test_forwarded_for_is_trusted_only_from_a_configured_proxy(
    bank, served_app, peer_address, forwarded_for
):
    user = bank.create_individual().user
    client = connect_client(bank, served_app, peer_address)
    client.headers["X-Forwarded-For"] = forwarded_for

    challenge = client.post(
        "/auth/login", json={"identifier": user.national_id, "password": PASSWORD}
    )
    client.post("/auth/otp", json=bank.build_proof(challenge, user.phone))

    [sign_in] = bank.sign_in(user).get("/auth/sign-ins").json()["items"]
    assert sign_in["clientAddress"] == CLIENT_ADDRESS


def test_addresses_of_one_ipv6_subscriber_share_the_request_rate(bank, served_app, monkeypatch):
    override_settings(monkeypatch, bank, address_requests_per_second=1)
    monkeypatch.setattr(admission, "time", SimpleNamespace(monotonic=lambda: 0))

    statuses = [
        connect_client(bank, served_app, f"2001:db8::{index}").get("/health").status_code
        for index in range(admission.RATE_WINDOW_SECONDS + 1)
    ]

    assert statuses[-2:] == [204, 429]
