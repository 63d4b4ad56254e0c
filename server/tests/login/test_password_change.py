import pytest

from dev.factories import PASSWORD
from kervan.auth.models import Role
from tests.support.bank import get_error
from tests.support.identity import NEW_PASSWORD, WRONG_PASSWORD, post_login, request_login_proof


@pytest.fixture
def individual(bank):
    return bank.create_individual()


@pytest.fixture
def client(bank, individual):
    return bank.sign_in(individual.user)


def change_password(client, new_password=NEW_PASSWORD, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password", body)


def test_new_password_replaces_the_old_one(bank, client):
    change_password(client)

    assert post_login(bank, client.user.national_id, PASSWORD).status_code == 401
    assert post_login(bank, client.user.national_id, NEW_PASSWORD).status_code == 200


def test_session_stays_valid_after_the_change(client):
    change_password(client)

    assert client.get("/accounts").status_code == 200


def test_viewer_changes_their_own_password(bank):
    viewer = bank.sign_in(bank.create_company().users[Role.VIEWER])

    assert change_password(viewer).status_code == 204


def test_current_password_is_required(client):
    assert get_error(change_password(client, current_password=None)) == (422, "invalid_request")


def test_wrong_current_password_reports_the_attempts_left(client):
    problem = change_password(client, current_password=WRONG_PASSWORD).json()

    assert (problem["errorCode"], problem["attemptsLeft"]) == ("current_password_wrong", 2)


def test_third_wrong_current_password_locks_sign_in_and_ends_the_session(bank, client):
    for _ in range(3):
        change_password(client, current_password=WRONG_PASSWORD)

    assert client.get("/accounts").status_code == 401
    assert post_login(bank, client.user.national_id).status_code == 423


@pytest.mark.parametrize("password", ["000000", "121212", "407407", "123456", "654321", "567890"])
def test_repeated_or_sequential_digits_are_rejected(client, password):
    assert get_error(change_password(client, password)) == (422, "password_too_simple")


@pytest.mark.parametrize("password", ["230490", "900423", "041990"])
def test_birth_date_is_rejected(client, password):
    assert get_error(change_password(client, password)) == (422, "password_is_birth_date")


@pytest.mark.parametrize("password", ["12345", "5839201", "58392a", "٥٨٣٩٢٠"])
def test_password_must_be_six_ascii_digits(client, password):
    assert get_error(change_password(client, password)) == (422, "invalid_request")


@pytest.mark.parametrize(("change_count", "expected_status"), [(0, 422), (2, 422), (3, 204)])
def test_only_the_last_three_passwords_are_rejected(client, change_count, expected_status):
    current_password = PASSWORD
    for new_password in ["583921", "583922", "583923"][:change_count]:
        change_password(client, new_password, current_password)
        current_password = new_password

    assert change_password(client, PASSWORD, current_password).status_code == expected_status


def test_change_cancels_a_sign_in_begun_with_the_old_password(bank, individual, client):
    proof = request_login_proof(bank, individual)
    change_password(client)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_change_sends_an_sms_to_the_user(bank, client):
    change_password(client)
    bank.run_worker()

    assert "şifreniz değiştirildi" in bank.list_sms(client.user.phone)[0].text
