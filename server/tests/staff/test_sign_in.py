from datetime import timedelta

import pytest

from dev.staff import STAFF_PASSWORD, create_staff_user
from kervan.common.audit import AuditEvent
from kervan.staff.console import SESSION_COOKIE
from kervan.staff.users import deactivate_staff_user
from tests.support.bank import get_wrong_code
from tests.support.staff import StaffClient, get_field_value, get_page_text, sign_in_staff


@pytest.fixture
def browser(bank):
    client = StaffClient(bank, create_staff_user(bank.services))
    client.get("/staff/sign-in")
    return client


def submit_password(browser, password=STAFF_PASSWORD, username=None):
    return browser.post(
        "/staff/sign-in", username=username or browser.user.username, password=password
    )


def request_proof(browser):
    challenge_id = get_field_value(submit_password(browser), "challenge_id")
    otp_code = browser.bank.list_sms(browser.user.phone)[0].otp_code
    return {"challenge_id": challenge_id, "otp_code": otp_code}


def is_signed_in(browser):
    return browser.get("/staff").headers["location"] != "/staff/sign-in"


def test_password_and_code_start_a_session(browser):
    browser.post("/staff/sign-in/code", **request_proof(browser))

    assert is_signed_in(browser)


def test_password_alone_starts_no_session(browser):
    submit_password(browser)

    assert not is_signed_in(browser)


def test_username_ignores_case_and_spaces(browser):
    response = submit_password(browser, username=f" {browser.user.username.upper()} ")

    assert "Enter the 6-digit code" in get_page_text(response)


def test_wrong_code_shows_the_code_form_again(browser):
    proof = request_proof(browser)

    response = browser.post(
        "/staff/sign-in/code", **{**proof, "otp_code": get_wrong_code(proof["otp_code"])}
    )

    assert "The code is wrong." in get_page_text(response)
    assert get_field_value(response, "challenge_id") == proof["challenge_id"]


def test_wrong_password_is_not_echoed(browser):
    response = submit_password(browser, "a-wrong-password")

    assert response.status_code == 401
    assert "a-wrong-password" not in response.text


def test_three_wrong_passwords_lock_sign_in(browser):
    for _ in range(3):
        submit_password(browser, "wrong")

    assert submit_password(browser).status_code == 423


def test_unknown_username_locks_like_a_known_one(browser):
    statuses = [submit_password(browser, "wrong", "nobody").status_code for _ in range(3)]

    assert statuses == [401, 401, 423]


def test_sign_in_replaces_the_cookie(browser):
    anonymous_token = browser.cookies[SESSION_COOKIE]

    browser.post("/staff/sign-in/code", **request_proof(browser))

    assert browser.cookies[SESSION_COOKIE] != anonymous_token


def test_session_cookie_is_http_only_secure_and_same_site(browser):
    response = browser.post("/staff/sign-in/code", **request_proof(browser))

    attributes = set(response.headers["set-cookie"].split("; "))
    assert {"HttpOnly", "Secure", "SameSite=strict"} <= attributes


def test_sign_in_is_audited(bank, browser):
    browser.post("/staff/sign-in/code", **request_proof(browser))

    events = bank.list_records(AuditEvent, AuditEvent.actor_id == browser.user.id)
    assert [event.action for event in events] == ["staff_session.started"]


def test_sign_out_ends_the_session(bank):
    staff = sign_in_staff(bank)

    staff.post("/staff/sign-out")

    assert not is_signed_in(staff)


def test_idle_session_ends(bank):
    staff = sign_in_staff(bank)

    bank.clock.time += timedelta(minutes=30)

    assert not is_signed_in(staff)


def test_active_session_ends_after_twelve_hours(bank):
    staff = sign_in_staff(bank)
    states = []

    for _ in range(36):
        bank.clock.time += timedelta(minutes=20)
        states.append(is_signed_in(staff))

    assert states == [True] * 35 + [False]


def test_deactivation_ends_the_session(bank):
    staff = sign_in_staff(bank)

    bank.run_function(deactivate_staff_user, staff.user.username)

    assert not is_signed_in(staff)


def test_form_with_the_csrf_token_of_another_session_is_rejected(bank):
    staff, other = sign_in_staff(bank), sign_in_staff(bank)

    response = staff.post("/staff/sign-out", csrf_token=other.csrf_token)

    assert response.status_code == 403
    assert is_signed_in(staff)


def test_pages_allow_no_script(browser):
    policy = browser.get("/staff/sign-in").headers["content-security-policy"]

    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy


def test_language_switch_translates_the_page(browser):
    response = browser.post("/staff/language", language="tr", return_path="/staff/sign-in")

    assert "Personel girişi" in get_page_text(browser.follow_redirect(response))


def test_language_switch_returns_only_to_the_console(browser):
    response = browser.post("/staff/language", language="tr", return_path="/elsewhere")

    assert response.status_code == 422
