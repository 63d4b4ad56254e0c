import pytest

from kervan.common.identifiers import build_iban
from kervan.common.money import Currency
from tests.support.bank import OTHER_BANK_IBAN, get_error, run_in_parallel
from tests.support.simulator import submit_simulator_form
from tests.support.transfers import list_notification_titles, mark_account_closed

INCOMING_PATH = "/core/payments/incoming"
RETURNS_PATH = "/core/payments/returns"


def build_payment(to_iban, **fields):
    return {
        "reference": "in-1",
        "type": "fast",
        "fromIban": OTHER_BANK_IBAN,
        "fromName": "Hakan Çelik",
        "toIban": to_iban,
        "amount": "250.50",
        **fields,
    }


def return_payment(bank, transfer):
    payload = {"reference": transfer["reference"], "reason": "name_mismatch"}
    return bank.send_callback(RETURNS_PATH, payload)


def test_incoming_payment_credits_the_account(bank, sender):
    response = bank.send_callback(INCOMING_PATH, build_payment(sender.account.iban))

    assert response.json() == {"status": "accepted", "reason": None}
    assert bank.get_balance(sender.account) == "750.50"


def test_parallel_duplicate_callbacks_credit_and_notify_once(bank, sender):
    payment = build_payment(sender.account.iban)

    responses = run_in_parallel(lambda _: bank.send_callback(INCOMING_PATH, payment), range(8))

    assert {response.json()["status"] for response in responses} == {"accepted"}
    assert bank.get_balance(sender.account) == "750.50"
    assert list_notification_titles(bank, sender.user) == ["You received money"]


def test_reused_reference_returns_conflict(bank, sender):
    bank.send_callback(INCOMING_PATH, build_payment(sender.account.iban))

    response = bank.send_callback(INCOMING_PATH, build_payment(sender.account.iban, amount="1.00"))

    assert get_error(response) == (409, "payment_reference_reused")


def test_payment_to_an_unknown_account_is_rejected(bank):
    response = bank.send_callback(INCOMING_PATH, build_payment(build_iban("09990", "1")))

    assert response.json() == {"status": "rejected", "reason": "account_not_found"}


def test_payment_to_a_closed_account_is_rejected(bank):
    account = bank.create_individual("0").account
    mark_account_closed(bank, account)

    response = bank.send_callback(INCOMING_PATH, build_payment(account.iban))

    assert response.json() == {"status": "rejected", "reason": "account_closed"}


def test_payment_to_a_dollar_account_is_rejected(bank, sender):
    response = bank.send_callback(INCOMING_PATH, build_payment(sender.accounts[Currency.USD].iban))

    assert response.json() == {"status": "rejected", "reason": "account_not_eligible"}


def test_duplicate_callback_after_account_closing_is_still_accepted(bank, sender):
    payment = build_payment(sender.account.iban)
    bank.send_callback(INCOMING_PATH, payment)
    mark_account_closed(bank, sender.account)

    assert bank.send_callback(INCOMING_PATH, payment).json()["status"] == "accepted"


@pytest.mark.parametrize("path", [INCOMING_PATH, RETURNS_PATH])
def test_unsigned_callback_is_rejected(bank, sender, path):
    response = bank.internal_client.post(path, json=build_payment(sender.account.iban))

    assert get_error(response) == (401, "unauthenticated")


def test_returned_payment_is_failed_with_its_reason(bank, sender, client):
    transfer = client.send_transfer(sender.account, "200.00").json()

    return_payment(bank, transfer)

    detail = client.get(f"/transfers/{transfer['id']}").json()
    assert (detail["status"], detail["rejectReason"]) == ("failed", "name_mismatch")


def test_parallel_returns_refund_and_notify_once(bank, sender, client):
    transfer = client.send_transfer(sender.account, "200.00").json()

    responses = run_in_parallel(lambda _: return_payment(bank, transfer), range(8))

    assert {response.status_code for response in responses} == {204}
    assert bank.get_balance(sender.account) == "500.00"
    assert list_notification_titles(bank, sender.user) == ["Your transfer was returned"]


def test_return_reopens_and_credits_a_closed_source_account(bank, sender, client):
    transfer = client.send_transfer(sender.account, "491.63").json()
    mark_account_closed(bank, sender.account)

    return_payment(bank, transfer)

    account = client.get(f"/accounts/{sender.account.id}").json()
    assert (account["status"], account["available"]) == ("open", "500.00")


def test_havale_cannot_be_returned(bank, sender, client):
    iban = bank.create_individual().account.iban
    transfer = client.send_transfer(sender.account, "200.00", iban).json()

    assert get_error(return_payment(bank, transfer)) == (404, "not_found")


def test_simulator_sends_an_incoming_payment(bank, sender):
    form = {"toIban": sender.account.iban, "fromName": "Hakan", "amount": "10", "type": "eft"}

    submit_simulator_form(bank, "payments/incoming", **form)

    assert bank.get_balance(sender.account) == "510.00"


def test_simulator_returns_an_outgoing_payment(bank, sender, client):
    reference = client.send_transfer(sender.account, "200.00").json()["reference"]

    submit_simulator_form(bank, "payments/return", reference=reference, reason="account_closed")

    assert bank.get_balance(sender.account) == "500.00"
