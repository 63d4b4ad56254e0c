from collections import Counter
from datetime import timedelta

import pytest

from kervan.auth.models import Role, User, UserSession
from tests.support.bank import get_error, get_wrong_code, run_in_parallel
from tests.support.identity import WRONG_PASSWORD, lock_identifier, post_login, request_login_proof


@pytest.fixture
def individual(bank):
    return bank.create_individual()


def test_password_and_code_return_a_valid_token(bank, individual):
    token = bank.client.post("/auth/otp", json=request_login_proof(bank, individual)).json()[
        "token"
    ]

    response = bank.client.get("/auth/user", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["customerNo"] == individual.customer.customer_number


def test_individual_signs_in_with_national_id(bank, individual):
    assert post_login(bank, individual.user.national_id).status_code == 200


def test_corporate_user_signs_in_with_company_number(bank):
    company = bank.create_company()
    maker = company.users[Role.MAKER]
    challenge = post_login(bank, maker.national_id, companyNo=company.customer.customer_number)

    response = bank.client.post("/auth/otp", json=bank.build_proof(challenge, maker.phone))

    assert response.json()["user"]["role"] == "maker"


def test_corporate_user_cannot_sign_in_as_an_individual(bank):
    maker = bank.create_company().users[Role.MAKER]

    assert get_error(post_login(bank, maker.national_id)) == (401, "invalid_credentials")


def test_third_wrong_password_locks_sign_in(bank, individual):
    responses = lock_identifier(bank, individual.customer.customer_number)

    assert [response.status_code for response in responses] == [401, 401, 423]


def test_lock_rejects_the_correct_password_under_either_identifier(bank, individual):
    lock_identifier(bank, individual.customer.customer_number)

    assert get_error(post_login(bank, individual.user.national_id)) == (423, "login_locked")


@pytest.mark.parametrize(("seconds_early", "expected_status"), [(1, 423), (0, 200)])
def test_lock_lasts_24_hours(bank, individual, seconds_early, expected_status):
    lock_identifier(bank, individual.customer.customer_number)
    bank.clock.time += timedelta(hours=24, seconds=-seconds_early)

    assert post_login(bank, individual.customer.customer_number).status_code == expected_status


def test_correct_password_resets_the_failed_attempt_count(bank, individual):
    number = individual.customer.customer_number
    post_login(bank, number, WRONG_PASSWORD)
    post_login(bank, number, WRONG_PASSWORD)
    post_login(bank, number)

    assert post_login(bank, number, WRONG_PASSWORD).json()["attemptsLeft"] == 2


def test_unknown_identifier_gets_the_same_responses_as_a_known_one(bank, individual):
    known = lock_identifier(bank, individual.customer.customer_number)
    unknown = lock_identifier(bank, "999")

    assert [response.json() for response in unknown] == [response.json() for response in known]


def test_20_parallel_wrong_passwords_get_three_guesses(bank, individual, monkeypatch):
    guesses = []

    async def record_guess(services, password_hash, password):
        guesses.append(password)
        return False

    monkeypatch.setattr("kervan.login.service.verify_password", record_guess)
    number = individual.customer.customer_number

    responses = run_in_parallel(lambda _: post_login(bank, number, WRONG_PASSWORD), range(20))

    assert len(guesses) == 3
    assert Counter(response.status_code for response in responses) == {401: 2, 423: 18}


def test_code_is_single_use(bank, individual):
    proof = request_login_proof(bank, individual)
    bank.client.post("/auth/otp", json=proof)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_code_expires_after_180_seconds(bank, individual):
    proof = request_login_proof(bank, individual)
    bank.clock.advance_time(seconds=180)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_three_wrong_codes_invalidate_the_challenge(bank, individual):
    proof = request_login_proof(bank, individual)
    for _ in range(3):
        bank.client.post("/auth/otp", json={**proof, "otpCode": get_wrong_code(proof["otpCode"])})

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_session_token_is_stored_hashed(bank, individual):
    token = bank.sign_in(individual.user).token

    assert token not in str(bank.list_records(UserSession))


def test_new_sign_in_ends_the_previous_session(bank, individual):
    first_client = bank.sign_in(individual.user)
    bank.client.post("/auth/otp", json=request_login_proof(bank, individual))

    assert get_error(first_client.get("/accounts")) == (401, "unauthenticated")


def test_polling_does_not_extend_a_session(bank, individual):
    client = bank.sign_in(individual.user)
    bank.clock.advance_time(seconds=200)
    client.get("/accounts")
    bank.clock.advance_time(seconds=100)

    assert client.get("/accounts").status_code == 401


def test_renewal_extends_a_session(bank, individual):
    client = bank.sign_in(individual.user)
    bank.clock.advance_time(seconds=200)
    client.post("/auth/session/renew")
    bank.clock.advance_time(seconds=299)

    assert client.get("/accounts").status_code == 200


def test_logout_ends_the_session(bank, individual):
    client = bank.sign_in(individual.user)
    client.post("/auth/logout")

    assert client.get("/accounts").status_code == 401


def test_user_deactivated_after_the_password_step_gets_no_session(bank, individual):
    proof = request_login_proof(bank, individual)
    bank.update_record(User, individual.user, is_active=False)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_user_without_a_password_gets_the_response_of_an_unknown_one(bank, individual):
    bank.update_record(User, individual.user, password_hash=None)

    known = post_login(bank, individual.customer.customer_number)

    assert known.json() == post_login(bank, "999").json()


def test_national_id_with_a_wrong_checksum_is_rejected(bank):
    assert get_error(post_login(bank, "10000000147")) == (422, "invalid_request")
