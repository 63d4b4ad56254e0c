from datetime import datetime

import pytest

from kervan.login.models import SignInEvent
from tests.support.bank import get_wrong_code
from tests.support.identity import WRONG_PASSWORD, complete_login, post_login, request_login_proof


@pytest.fixture
def individual(bank):
    return bank.create_individual()


def test_first_sign_in_has_no_previous_one(bank, individual):
    session = complete_login(bank, individual).json()

    assert (session["lastSignInAt"], session["failedAttemptCount"]) == (None, 0)


def test_sign_in_reports_the_time_of_the_previous_one(bank, individual):
    complete_login(bank, individual)
    expected_time = bank.clock.time
    bank.clock.advance_time(hours=5)

    session = complete_login(bank, individual).json()

    assert datetime.fromisoformat(session["lastSignInAt"]) == expected_time


def test_only_failures_since_the_previous_sign_in_are_counted(bank, individual):
    post_login(bank, individual.user.national_id, WRONG_PASSWORD)
    complete_login(bank, individual)
    post_login(bank, individual.user.national_id, WRONG_PASSWORD)
    post_login(bank, individual.user.national_id, WRONG_PASSWORD)

    assert complete_login(bank, individual).json()["failedAttemptCount"] == 2


def test_history_lists_each_outcome_newest_first(bank, individual):
    post_login(bank, individual.user.national_id, WRONG_PASSWORD)
    proof = request_login_proof(bank, individual)
    bank.client.post("/auth/otp", json={**proof, "otpCode": get_wrong_code(proof["otpCode"])})
    bank.client.post("/auth/otp", json=proof)

    items = bank.sign_in(individual.user).get("/auth/sign-ins").json()["items"]

    assert [item["outcome"] for item in items] == ["succeeded", "wrong_code", "wrong_password"]


def test_history_excludes_other_users(bank, individual):
    complete_login(bank, bank.create_individual())

    assert bank.sign_in(individual.user).get("/auth/sign-ins").json()["items"] == []


@pytest.mark.parametrize(("day_count", "expected_event_count"), [(365, 1), (366, 0)])
def test_history_is_kept_for_a_year(bank, individual, day_count, expected_event_count):
    complete_login(bank, individual)
    bank.clock.advance_time(days=day_count)
    bank.run_worker()

    assert len(bank.list_records(SignInEvent)) == expected_event_count
