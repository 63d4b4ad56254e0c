import pytest

from tests.support.bank import get_error
from tests.support.identity import (
    NEW_PASSWORD,
    TEMPORARY_PASSWORD,
    WRONG_PASSWORD,
    assign_temporary_password,
    complete_login,
    post_login,
    reset_password,
)


@pytest.fixture
def individual(bank):
    individual = bank.create_individual()
    assign_temporary_password(bank, individual)
    return individual


def test_sign_in_just_before_36_hours_requires_a_change(bank, individual):
    bank.clock.advance_time(hours=36, seconds=-1)

    response = complete_login(bank, individual, TEMPORARY_PASSWORD)

    assert response.json()["user"]["mustChangePassword"] is True


def test_password_expires_at_36_hours(bank, individual):
    bank.clock.advance_time(hours=36)

    response = post_login(bank, individual.user.national_id, TEMPORARY_PASSWORD)

    assert get_error(response) == (401, "temporary_password_expired")


def test_wrong_password_does_not_reveal_the_expiry(bank, individual):
    bank.clock.advance_time(hours=37)

    response = post_login(bank, individual.user.national_id, WRONG_PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize("path", ["/accounts", "/notifications", "/auth/sign-ins"])
def test_other_routes_return_403_before_the_change(bank, individual, path):
    response = bank.sign_in(individual.user).get(path)

    assert get_error(response) == (403, "password_change_required")


def test_other_routes_are_allowed_after_the_change(bank, individual):
    client = bank.sign_in(individual.user)
    client.post("/auth/password", {"newPassword": NEW_PASSWORD})

    assert client.get("/accounts").status_code == 200


def test_temporary_password_cannot_be_the_new_password(bank, individual):
    client = bank.sign_in(individual.user)

    response = client.post("/auth/password", {"newPassword": TEMPORARY_PASSWORD})

    assert get_error(response) == (422, "password_recently_used")


def test_reset_replaces_an_expired_password(bank, individual):
    bank.clock.advance_time(hours=37)
    reset_password(bank, individual.user)

    response = complete_login(bank, individual, NEW_PASSWORD)

    assert response.json()["user"]["mustChangePassword"] is False
