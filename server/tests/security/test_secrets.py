"""Runs every flow that carries a secret, and searches all SQL parameters and log lines for it."""

import json
from dataclasses import dataclass, field

import pytest
from structlog.testing import capture_logs

from benchmarks.statement_profiles import listen_to_engines
from dev.factories import CARD_LAST_SIX_DIGITS
from dev.secrets_audit.fields import (
    JSON_STRING_FIELD,
    NATIONAL_ID_FIELD_NAMES,
    SECRET_FIELD_NAMES,
    list_sms_codes,
)
from dev.secrets_audit.public_digits import extract_words, fetch_last_digits
from dev.staff import STAFF_PASSWORD, create_staff_user
from kervan.staff.console import SESSION_COOKIE
from tests.permissions.cases import ROUTE_CASES
from tests.support import identity
from tests.support.onboarding import create_applicant
from tests.support.staff import StaffClient, get_field_value


@dataclass
class Recording:
    # Pairs of a field's name and its value, from requests, responses and SMS messages.
    fields: set = field(default_factory=set)
    sql_texts: list = field(default_factory=list)
    log_lines: list = field(default_factory=list)

    def record_response(self, response):
        request = response.request
        text = (request.read() + response.read()).decode(errors="replace")
        self.fields.update(JSON_STRING_FIELD.findall(text))
        if authorization := request.headers.get("Authorization"):
            self.fields.add(("token", authorization.removeprefix("Bearer ")))
        if request.url.path.endswith("/call-link"):
            self.fields.add(("token", response.json()["url"].partition("#")[2]))

    def record_statement(self, parameters, **_):
        rows = parameters if isinstance(parameters, list) else [parameters]
        for row in rows:
            values = row.values() if isinstance(row, dict) else row
            self.sql_texts += [str(value) for value in values if not isinstance(value, int)]

    def get_values(self, names):
        return {value for name, value in self.fields if name in names}


def run_customer_flows(scenario):
    for case in ROUTE_CASES:
        if case.method != "GET":
            request = scenario.prepare_request(case, case.owner)
            assert scenario.send_request(case, case.owner, request).is_success, case.route

    bank = scenario.bank
    user = bank.create_individual().user
    identity.post_login(bank, user.national_id, identity.WRONG_PASSWORD)
    token = identity.request_reset_token(bank, user)
    identity.answer_identity_question(bank, token, cardLastSixDigits=CARD_LAST_SIX_DIGITS)
    create_applicant(bank, "approved")


def run_staff_sign_in(bank, recording):
    browser = StaffClient(bank, create_staff_user(bank.services))
    browser.get("/staff/sign-in")
    page = browser.post("/staff/sign-in", username=browser.user.username, password=STAFF_PASSWORD)
    response = browser.post(
        "/staff/sign-in/code",
        challenge_id=get_field_value(page, "challenge_id"),
        otp_code=bank.list_sms(browser.user.phone)[0].otp_code,
    )
    assert response.status_code == 303
    recording.fields |= {("password", STAFF_PASSWORD), ("token", browser.cookies[SESSION_COOKIE])}


@pytest.fixture
def recording(bank, scenario, monkeypatch):
    recording = Recording()
    monkeypatch.setattr(bank.client, "event_hooks", {"response": [recording.record_response]})
    with (
        listen_to_engines(bank.services, "before_cursor_execute", recording.record_statement),
        capture_logs() as recording.log_lines,
    ):
        run_customer_flows(scenario)
        run_staff_sign_in(bank, recording)
        bank.run_worker()
    recording.fields.update(("otpCode", code) for code in list_sms_codes(bank.services.store))
    return recording


def test_no_secret_reaches_the_database_or_the_log(bank, recording):
    with bank.services.engine.connect() as connection:
        last_digits = fetch_last_digits(connection, bank.services.store)
    secrets = recording.get_values(SECRET_FIELD_NAMES)
    national_ids = recording.get_values(NATIONAL_ID_FIELD_NAMES)
    sql_words = extract_words(" ".join(recording.sql_texts))
    log_words = extract_words(json.dumps(recording.log_lines, default=repr))

    # First check the test itself: every kind of secret was recorded, and plain text is detected.
    assert {name for name, _ in recording.fields} >= SECRET_FIELD_NAMES
    assert national_ids & sql_words
    assert "request" in log_words

    assert (secrets - last_digits) & sql_words == set()
    assert (secrets | national_ids) & log_words == set()
