"""Tests drafts for a scanned code that omit `qrSessionId`, as older app versions do."""

from decimal import Decimal

import pytest

from dev import qr_codes
from tests.support.bank import OTHER_BANK_IBAN, get_error
from tests.support.qr import scan_code, start_session

SALE_CODE = qr_codes.encode_fast_sale_code(OTHER_BANK_IBAN, "Usta Mobilya", Decimal(100))


@pytest.fixture
def session(client):
    return start_session(client, SALE_CODE)


def test_draft_after_a_scan_carries_the_references(customer, client, session):
    draft = client.create_draft(customer.account, "100.00").json()

    assert draft["saleReference"] == session["saleReference"]
    assert draft["invoiceReference"] == session["invoiceReference"]


def test_paid_code_cannot_be_scanned_again(customer, client, session):
    client.send_transfer(customer.account, "100.00")

    assert get_error(scan_code(client, SALE_CODE)) == (422, "qr_code_used")


def test_paid_sale_reference_is_refused(customer, client, session):
    client.send_transfer(customer.account, "100.00", saleReference=session["saleReference"])

    response = client.create_draft(
        customer.account, "100.00", saleReference=session["saleReference"]
    )

    assert get_error(response) == (422, "qr_code_used")


def test_unscanned_sale_reference_is_refused(customer, client, session):
    response = client.create_draft(customer.account, "100.00", saleReference="OTHER")

    assert get_error(response) == (422, "qr_code_mismatch")


def test_paid_code_does_not_block_an_ordinary_transfer(customer, client, session):
    client.send_transfer(customer.account, "100.00")

    assert client.send_transfer(customer.account, "100.00").json()["saleReference"] is None


def test_draft_for_another_amount_is_an_ordinary_transfer(customer, client, session):
    assert client.create_draft(customer.account, "99.00").json()["saleReference"] is None


def test_draft_long_after_the_scan_is_an_ordinary_transfer(bank, customer, session):
    bank.clock.advance_time(seconds=601)

    draft = bank.sign_in(customer.user).create_draft(customer.account, "100.00").json()

    assert draft["saleReference"] is None
