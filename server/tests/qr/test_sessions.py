from decimal import Decimal

import pytest

from dev import qr_codes
from dev.gateways.terminals import TerminalStandIn
from kervan.auth.models import Role
from kervan.common.money import Currency
from kervan.gateways.terminals import ResolvedAtm
from tests.support.bank import OTHER_BANK_IBAN, get_error
from tests.support.qr import get_status, scan_code, start_session


def test_person_code_prefills_a_transfer(client):
    session = start_session(client, qr_codes.PERSON_CODE)

    prefill = (session["kind"], session["toIban"], session["name"], session["amount"])
    assert prefill == ("transfer", OTHER_BANK_IBAN, "Mehmet Işık", "250.00")


def test_trailing_line_break_from_a_scanner_is_ignored(client):
    assert start_session(client, f"{qr_codes.BAKERY_CODE}\r\n")["kind"] == "merchant"


def test_short_code_is_resolved_by_the_core_service(client):
    assert start_session(client, qr_codes.BAKERY_SHORT_CODE)["name"] == "Çınaraltı Fırını"


def test_unknown_short_code_is_refused(client):
    response = scan_code(client, qr_codes.encode_short_code("2"))

    assert get_error(response) == (422, "qr_code_unknown")


def test_unknown_atm_is_refused(client, monkeypatch):
    monkeypatch.setattr(TerminalStandIn, "resolve_atm_code", lambda *_: ResolvedAtm(atm=None))

    assert get_error(scan_code(client, qr_codes.ATM_CODE)) == (422, "qr_code_unknown")


@pytest.mark.parametrize(("seconds", "expected_status"), [(119, "scanned"), (120, "expired")])
def test_session_lasts_120_seconds(bank, client, seconds, expected_status):
    session = start_session(client, qr_codes.ATM_CODE)

    bank.clock.advance_time(seconds=seconds)

    assert get_status(client, session) == expected_status


def test_session_of_another_user_is_not_found(bank, client):
    session = start_session(client, qr_codes.ATM_CODE)

    response = bank.sign_in(bank.create_individual().user).get(f"/qr/sessions/{session['id']}")

    assert get_error(response) == (404, "not_found")


def test_viewer_is_refused_before_the_code_is_read(bank):
    viewer_client = bank.sign_in(bank.create_company().users[Role.VIEWER])

    assert get_error(scan_code(viewer_client, "not a code")) == (403, "forbidden")


def test_refused_scans_count_towards_the_rate_limit(bank, client):
    for _ in range(bank.services.settings.max_qr_scans_per_minute):
        scan_code(client, "not a code")

    assert get_error(scan_code(client, qr_codes.ATM_CODE)) == (429, "rate_limited")


@pytest.mark.parametrize("query", [{}, {"amount": "1250.75"}])
def test_receive_code_scans_back_to_its_account(bank, client, query):
    recipient = bank.create_individual(name="Ayşe Çağrı Yıldız")
    response = bank.sign_in(recipient.user).get(
        "/qr/receive-code", accountId=recipient.account.id, **query
    )

    session = start_session(client, response.json()["payload"])

    prefill = (session["toIban"], session["name"], session["amount"])
    assert prefill == (recipient.account.iban, "Ayşe Çağrı Yıldız", query.get("amount"))


def test_receive_code_fits_a_long_name(bank, client):
    recipient = bank.create_individual(name="Ş" * 100)
    response = bank.sign_in(recipient.user).get("/qr/receive-code", accountId=recipient.account.id)

    assert start_session(client, response.json()["payload"])["name"] == "Ş" * 26


def test_receive_code_needs_a_lira_account(customer, client):
    response = client.get("/qr/receive-code", accountId=customer.accounts[Currency.USD].id)

    assert get_error(response) == (409, "account_not_usable")


def test_receive_code_refuses_more_than_twelve_digits(customer, client):
    response = client.get("/qr/receive-code", accountId=customer.account.id, amount=Decimal(10**10))

    assert get_error(response) == (422, "invalid_request")
