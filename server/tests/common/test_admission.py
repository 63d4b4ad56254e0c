import pytest

from tests.support.bank import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def post_login_body(bank, content):
    return bank.client.post("/auth/login", content=content, headers=JSON_HEADERS)


def test_body_above_the_limit_is_rejected(bank):
    assert get_error(post_login_body(bank, b" " * 65_537)) == (413, "request_too_large")


def test_chunked_body_above_the_limit_is_rejected(bank):
    chunks = (b" " * 1024 for _ in range(65))

    assert get_error(post_login_body(bank, chunks)) == (413, "request_too_large")


def test_deeply_nested_json_is_rejected(bank):
    assert get_error(post_login_body(bank, b"[" * 30_000 + b"]" * 30_000))[1] == "invalid_request"


def test_request_beyond_the_in_flight_limit_gets_503(bank, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_in_flight_requests", 0)

    response = bank.client.get("/configuration")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")


def test_full_password_queue_does_not_affect_signed_in_users(bank, monkeypatch):
    client = bank.sign_in(bank.create_individual().user)
    monkeypatch.setattr(bank.services.settings, "max_in_flight_password_requests", 0)

    assert post_login_body(bank, b"{}").status_code == 503
    assert client.get("/accounts").status_code == 200


def test_address_above_its_request_rate_gets_429(bank, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "address_requests_per_second", 0)

    assert get_error(bank.client.get("/configuration")) == (429, "rate_limited")


def test_customer_data_is_never_cached(bank):
    response = bank.sign_in(bank.create_individual().user).get("/accounts")

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/configuration", "/rates", "/locations"])
def test_unchanged_public_response_returns_304(bank, path):
    entity_tag = bank.client.get(path).headers["ETag"]

    assert bank.client.get(path, headers={"If-None-Match": entity_tag}).status_code == 304


def test_unexpected_error_is_a_500_that_hides_its_message(bank, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("19090909018")

    monkeypatch.setattr("kervan.auth.caller.authorize_token", raise_error)

    response = bank.sign_in(bank.create_individual().user).get("/accounts")

    assert get_error(response) == (500, "internal_error")
    assert "19090909018" not in response.text
