"""Closing an account concurrently with another request leaves no active record on the account."""

import pytest

from dev import qr_codes
from dev.gateways.payments import PaymentStandIn
from kervan.ledger.models import AccountStatus
from tests.support import qr
from tests.support.accounts import add_account
from tests.support.bank import get_error, run_in_parallel
from tests.support.corporate import sign_in_company
from tests.support.transfers import mark_account_closed, prepare_schedule

RACE_COUNT = 8


def count_successes_in_closing_race(client, account, submit):
    """Runs `submit` and the account closing concurrently, and returns the number that succeeded."""
    requests = [submit, lambda: client.post(f"/accounts/{account.id}/close")]
    responses = run_in_parallel(lambda send_request: send_request(), requests)
    return sum(response.status_code == 200 for response in responses)


@pytest.mark.parametrize("race_index", range(RACE_COUNT))
def test_either_the_schedule_or_the_closing_succeeds(bank, sender, client, race_index):
    account = add_account(bank, sender)
    body = prepare_schedule(client, account)

    assert (
        count_successes_in_closing_race(
            client, account, lambda: client.post("/scheduled-transfers", body)
        )
        == 1
    )


@pytest.mark.parametrize("race_index", range(RACE_COUNT))
def test_either_the_pending_approval_or_the_closing_succeeds(bank, race_index):
    company = sign_in_company(bank, balance="20000.00")
    other_account = add_account(bank, company.company)
    body = company.maker.prepare_transfer(company.account, "15000.00")
    company.admin.send_transfer(company.account, "20000.00", other_account.iban)

    success_count = count_successes_in_closing_race(
        company.admin, company.account, lambda: company.maker.post("/transfers", body)
    )

    assert success_count == 1


def test_schedule_drafted_before_the_closing_is_rejected(bank, sender, client):
    account = add_account(bank, sender)
    body = prepare_schedule(client, account)
    client.post(f"/accounts/{account.id}/close")

    assert get_error(client.post("/scheduled-transfers", body))[1] == "account_closed"


def test_address_registered_during_the_closing_is_moved(bank, sender, client, monkeypatch):
    account = add_account(bank, sender)
    register_address = PaymentStandIn.register_easy_address

    def close_then_register(gateway, entry):
        mark_account_closed(bank, account)
        return register_address(gateway, entry)

    monkeypatch.setattr(PaymentStandIn, "register_easy_address", close_then_register)
    client.put("/easy-address", {"accountId": account.id})
    bank.run_worker()

    assert client.get("/easy-address").json()["accountId"] == sender.account.id


def test_deposit_confirmed_before_the_closing_reopens_the_account(bank, sender, client):
    account = add_account(bank, sender)
    session = qr.start_session(client, qr_codes.ATM_CODE)
    qr.confirm_cash(client, session, account, "200.00", "atm_deposit")
    client.post(f"/accounts/{account.id}/close")

    qr.report_completion(bank, session, "200.00")

    assert bank.get_account(account).status is AccountStatus.OPEN
