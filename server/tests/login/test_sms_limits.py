from collections import Counter

import pytest

from kervan.common.http.networks import get_subscriber_network
from tests.support.bank import get_error, run_in_parallel
from tests.support.identity import complete_login, post_login, start_reset


@pytest.fixture
def individual(bank):
    return bank.create_individual()


@pytest.fixture
def set_limit(bank, monkeypatch):
    return lambda name, limit: monkeypatch.setattr(bank.services.settings, name, limit)


def test_resend_within_the_cooldown_returns_retry_after(bank, individual):
    post_login(bank, individual.user.national_id)
    bank.clock.advance_time(seconds=10)

    response = post_login(bank, individual.user.national_id)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "20")


def test_resend_cancels_the_previous_code(bank, individual):
    proof = bank.build_proof(post_login(bank, individual.user.national_id), individual.user.phone)
    bank.clock.advance_time(seconds=30)
    post_login(bank, individual.user.national_id)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_phone_over_its_limit_gets_no_sms(bank, individual, set_limit):
    set_limit("hourly_signed_out_sms_limit", 1)
    complete_login(bank, individual)

    response = post_login(bank, individual.user.national_id)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
    assert len(bank.list_sms(individual.user.phone)) == 1


def test_phone_limit_ends_after_an_hour(bank, individual, set_limit):
    set_limit("hourly_signed_out_sms_limit", 1)
    complete_login(bank, individual)
    bank.clock.advance_time(hours=1)

    assert post_login(bank, individual.user.national_id).status_code == 200


def test_address_over_its_limit_is_rejected_for_any_phone(bank, individual, set_limit):
    set_limit("hourly_address_sms_limit", 1)
    complete_login(bank, bank.create_individual())

    assert get_error(post_login(bank, individual.user.national_id)) == (429, "rate_limited")


def test_reset_codes_do_not_count_towards_the_sign_in_limit(bank, individual, set_limit):
    set_limit("hourly_signed_out_sms_limit", 1)
    start_reset(bank, individual.user.national_id)

    assert post_login(bank, individual.user.national_id).status_code == 200


def test_parallel_requests_cannot_exceed_the_signed_in_limit(bank, individual, set_limit):
    set_limit("hourly_signed_in_sms_limit", 3)
    client = bank.sign_in(individual.user)
    draft_ids = [client.create_draft(individual.account, "1.00").json()["id"] for _ in range(8)]

    responses = run_in_parallel(
        lambda draft_id: client.post(f"/transfers/drafts/{draft_id}/challenge"), draft_ids
    )

    assert Counter(response.status_code for response in responses) == {200: 3, 429: 5}


@pytest.mark.parametrize(
    ("address", "expected_network"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:a:b:c:d", "2001:db8:1:2::/64"),
    ],
)
def test_addresses_of_one_subscriber_share_a_limit(address, expected_network):
    assert get_subscriber_network(address) == expected_network
