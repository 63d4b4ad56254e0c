from datetime import timedelta
from urllib.parse import urlsplit

import pytest

from tests.support.bank import get_error
from tests.support.onboarding import create_applicant, override_settings
from tests.support.staff import sign_in_staff


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)


@pytest.fixture
def applicant(bank, staff):
    return create_applicant(bank, "call_ready", staff=staff)


def request_link_token(applicant):
    return urlsplit(applicant.send_request("POST", "/call-link").json()["url"]).fragment


def post_call(bank, path, token, **signal):
    return bank.client.post(
        f"/onboarding/call/{path}", headers={"X-Call-Token": token}, json=signal
    )


def join_call(applicant):
    return post_call(applicant.bank, "join", request_link_token(applicant)).json()["callToken"]


def post_agent_signal(staff, applicant, **signal):
    path = f"{applicant.console_path}/call/signal"
    return staff.send_request("POST", path, {"X-CSRF-Token": staff.csrf_token}, json=signal)


def test_no_link_is_given_before_the_applicants_turn(bank):
    response = create_applicant(bank, "queued").send_request("POST", "/call-link")

    assert get_error(response) == (409, "onboarding_step_mismatch")


def test_link_opens_a_page_that_loads_only_its_own_files(bank, applicant):
    page = bank.client.get(applicant.send_request("POST", "/call-link").json()["url"])

    assert "Görüntülü görüşme" in page.text
    assert "default-src 'none'; script-src 'self'" in page.headers["content-security-policy"]


def test_link_works_once(bank, applicant):
    token = request_link_token(applicant)

    assert [post_call(bank, "join", token).status_code for _ in range(2)] == [200, 404]


def test_link_expires_after_two_minutes(bank, applicant):
    token = request_link_token(applicant)
    bank.clock.time += timedelta(seconds=120)

    assert post_call(bank, "join", token).status_code == 404


def test_link_token_cannot_signal(bank, applicant):
    assert post_call(bank, "signal", request_link_token(applicant)).status_code == 404


def test_new_link_closes_the_previous_page(bank, applicant):
    token = join_call(applicant)

    request_link_token(applicant)

    assert post_call(bank, "signal", token).status_code == 404


def test_no_ice_server_is_used_by_default(bank, applicant):
    assert post_call(bank, "join", request_link_token(applicant)).json()["iceServers"] == []


def test_page_gets_the_configured_ice_servers(bank, applicant, monkeypatch):
    ice_servers = [{"urls": ["turns:turn.example:5349"], "username": "a", "credential": "b"}]
    override_settings(monkeypatch, bank, call_ice_servers=ice_servers)

    assert (
        post_call(bank, "join", request_link_token(applicant)).json()["iceServers"] == ice_servers
    )


def test_each_peer_receives_the_others_description(bank, staff, applicant):
    token = join_call(applicant)
    post_call(bank, "signal", token, attemptId="a", sdp="offer")

    received_by_agent = post_agent_signal(staff, applicant, attemptId="b", sdp="answer")
    received_by_applicant = post_call(bank, "signal", token, attemptId="a", sdp="offer")

    assert received_by_agent.json()["sdp"] == "offer"
    assert received_by_applicant.json()["sdp"] == "answer"


def test_signal_does_not_reach_another_call(bank, staff, applicant):
    post_call(bank, "signal", join_call(create_applicant(bank, "call_ready")), sdp="offer")

    assert post_agent_signal(staff, applicant).json()["sdp"] is None


def test_peer_is_absent_after_the_timeout(bank, staff, applicant):
    post_call(bank, "signal", join_call(applicant), attemptId="a")
    bank.clock.time += timedelta(seconds=15)

    assert post_agent_signal(staff, applicant).json()["attemptId"] is None


def test_another_agent_cannot_signal(bank, applicant):
    assert post_agent_signal(sign_in_staff(bank), applicant).status_code == 409


def test_call_is_recorded_once_both_peers_are_connected(bank, staff, applicant):
    post_agent_signal(staff, applicant, isConnected=True)
    step_with_one_side = applicant.get_case()["step"]

    post_call(bank, "signal", join_call(applicant), isConnected=True)
    post_agent_signal(staff, applicant, isConnected=True)

    assert (step_with_one_side, applicant.get_case()["step"]) == ("call_ready", "review")


def test_decision_closes_the_call(bank, staff, applicant):
    token = join_call(applicant)

    staff.post(f"{applicant.console_path}/reject", reason="id_invalid")

    assert post_call(bank, "signal", token).status_code == 404
