import pytest

from dev import qr_codes
from tests.support.bank import get_error
from tests.support.identity import reset_password
from tests.support.qr import confirm_cash, pay_merchant, start_session


@pytest.fixture
def customer(bank):
    return bank.create_individual("100000.00")


def request_proof(client, session, amount):
    return client.request_proof(f"/qr/sessions/{session['id']}/challenge", {"amount": amount})


def withdraw_cash(client, account, amount, confirmed_amount=None):
    session = start_session(client, qr_codes.ATM_CODE)
    proof = request_proof(client, session, confirmed_amount or amount)
    body = {"kind": "atm_withdraw", "accountId": account.id, "amount": amount, "proof": proof}
    return client.post(f"/qr/sessions/{session['id']}/cash", body)


@pytest.mark.parametrize(
    ("kind", "amount", "expected"),
    [
        ("atm_withdraw", "5000.00", (200, None)),
        ("atm_withdraw", "5010.00", (422, "confirmation_required")),
        ("atm_withdraw", "25010.00", (422, "cash_limit_exceeded")),
        ("atm_deposit", "30000.00", (200, None)),
    ],
)
def test_only_a_withdrawal_above_the_threshold_needs_a_confirmation(
    customer, client, kind, amount, expected
):
    session = start_session(client, qr_codes.ATM_CODE)

    assert get_error(confirm_cash(client, session, customer.account, amount, kind)) == expected


def test_confirmed_withdrawals_count_against_the_daily_cash_limit(customer, client):
    withdraw_cash(client, customer.account, "25000.00")
    session = start_session(client, qr_codes.ATM_CODE)

    response = confirm_cash(client, session, customer.account, "10.00")

    assert get_error(response) == (422, "cash_limit_exceeded")


def test_code_for_one_amount_does_not_withdraw_another(customer, client):
    response = withdraw_cash(client, customer.account, "9000.00", confirmed_amount="6000.00")

    assert get_error(response) == (422, "otp_expired")


def test_large_merchant_payment_needs_a_confirmation(customer, client):
    session = start_session(client, qr_codes.BAKERY_CODE)

    response = pay_merchant(client, session, customer.debit_card, amount="5000.01")

    assert get_error(response) == (422, "confirmation_required")


def test_confirmed_merchant_payment_counts_in_a_security_period(bank, customer):
    reset_password(bank, customer.user)
    client = bank.sign_in(customer.user)
    session = start_session(client, qr_codes.BAKERY_CODE)
    proof = request_proof(client, session, "6000.00")

    pay_merchant(client, session, customer.debit_card, amount="6000.00", proof=proof)

    problem = client.create_draft(customer.account, "4000.01").json()
    assert problem["values"]["remaining"] == "4000.00"
