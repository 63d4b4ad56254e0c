import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from pydantic import ValidationError
from structlog.testing import capture_logs

from dev.callbacks import post_signed_callback
from kervan.api import create_api, create_production_api
from kervan.common.http.callbacks import SIGNED_CALLBACK
from kervan.common.http.problems import add_problem_handlers
from tests.support.bank import get_error


@pytest.fixture
def callback_client(bank):
    app = FastAPI()
    app.state.services = bank.services
    add_problem_handlers(app)
    app.add_api_route("/callback", lambda: {}, methods=["POST"], dependencies=[SIGNED_CALLBACK])
    return TestClient(app)


def test_readiness_returns_204_while_the_database_is_reachable(bank):
    assert bank.client.get("/ready").status_code == 204


def test_error_is_problem_json(bank):
    response = bank.client.get("/accounts")

    assert response.headers["content-type"] == "application/problem+json"
    assert get_error(response) == (401, "unauthenticated")


def test_validation_error_does_not_echo_the_input(bank):
    response = bank.client.post("/auth/login", json={"identifier": "1", "password": "secret!"})

    assert response.json()["fieldErrors"][0]["field"] == "password"
    assert "secret!" not in response.text


def test_bare_nan_in_a_body_is_rejected(bank):
    response = bank.client.post(
        "/auth/login", content='{"identifier": NaN}', headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


def test_request_log_has_the_route_template_and_no_values(bank):
    individual = bank.create_individual()
    with capture_logs() as logs:
        bank.sign_in(individual.user).get(f"/accounts/{individual.account.id}")

    assert logs[0]["route"] == "/accounts/{id}"
    assert individual.account.id not in str(logs)


def test_signed_callback_is_accepted(bank, callback_client):
    assert post_signed_callback(bank.services, callback_client, "/callback", {}).status_code == 200


def test_callback_with_a_changed_body_is_rejected(bank, callback_client):
    signed = post_signed_callback(bank.services, callback_client, "/callback", {"a": 1}).request

    response = callback_client.post("/callback", content=b'{"a": 2}', headers=signed.headers)

    assert response.status_code == 401


def test_callback_replayed_after_the_tolerance_is_rejected(bank, callback_client):
    signed = post_signed_callback(bank.services, callback_client, "/callback", {}).request
    bank.clock.advance_time(seconds=301)

    assert callback_client.send(signed).status_code == 401


def test_production_refuses_to_start_without_its_settings():
    with pytest.raises(ValidationError, match="sms_url"):
        create_production_api()


def test_production_refuses_a_plain_http_gateway(monkeypatch):
    monkeypatch.setenv("SMS_URL", "http://sms.invalid")

    with pytest.raises(ValidationError, match="sms_url\n  String should match pattern"):
        create_production_api()


def test_production_api_has_no_dev_route(bank):
    assert TestClient(create_api(bank.services)).get("/dev/sms").status_code == 404
