"""Tests `find_leaks`, which scans the logs and database for secrets after the end-to-end tests."""

from dev.secrets_audit.__main__ import find_leaks

SECRETS = {"147258": "password", "4826": "pin"}


def test_secret_in_a_json_line_is_found():
    leaks = find_leaks("log", '{"event": "request", "body": "147258"}', SECRETS)

    assert list(leaks) == ["log holds password=147258"]


def test_card_number_is_found():
    leaks = find_leaks("log", "card 4111111111111111", SECRETS)

    assert list(leaks) == ["log holds cardNumber=4111111111111111"]


def test_masked_digits_that_equal_a_pin_are_not_a_leak():
    assert list(find_leaks("notifications.body", "Kart ···4826", SECRETS)) == []


def test_pin_after_a_separator_is_found():
    leaks = find_leaks("log", "Kervan ···· 1234 · 4826", SECRETS)

    assert list(leaks) == ["log holds pin=4826"]


def test_iban_group_that_equals_a_pin_is_not_a_leak():
    text = "IBAN TR33 0020 5000 0000 4826 2077 01"

    assert list(find_leaks("financing_contracts.documents", text, SECRETS)) == []


def test_pin_after_an_iban_is_found():
    leaks = find_leaks("log", "TR33 0020 5000 0000 8841 2077 01 4826", SECRETS)

    assert list(leaks) == ["log holds pin=4826"]


def test_request_id_that_looks_like_a_card_number_is_not_a_leak():
    assert list(find_leaks("log", '{"request_id": "4111111111111111"}', SECRETS)) == []
