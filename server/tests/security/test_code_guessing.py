import pytest

from tests.support.bank import get_error, get_wrong_code
from tests.support.identity import RESET_PATH, start_reset
from tests.support.onboarding import override_settings


@pytest.fixture
def individual(bank, monkeypatch):
    override_settings(monkeypatch, bank, daily_wrong_otp_limit=2)
    return bank.create_individual()


def replace_code(body):
    return body | {"otpCode": get_wrong_code(body["otpCode"])}


def guess_transfer_codes(client, account, guess_count):
    """Send `guess_count` wrong codes, each for a new draft."""
    for _ in range(guess_count):
        body = replace_code(client.prepare_transfer(account, "10.00"))
        assert get_error(client.post("/transfers", body)) == (422, "otp_invalid")


@pytest.mark.parametrize(("guess_count", "expected_status"), [(2, 200), (3, 401)])
def test_wrong_code_beyond_the_daily_limit_ends_the_session(
    bank, individual, guess_count, expected_status
):
    client = bank.sign_in(individual.user)

    guess_transfer_codes(client, individual.account, guess_count)

    assert client.get("/accounts").status_code == expected_status


def test_wrong_reset_codes_without_a_session_end_no_session(bank, individual):
    client = bank.sign_in(individual.user)
    proof = bank.build_proof(start_reset(bank, individual.user.national_id), individual.user.phone)

    for _ in range(3):
        bank.client.post(f"{RESET_PATH}/otp", json=replace_code(proof))

    assert client.get("/accounts").status_code == 200
