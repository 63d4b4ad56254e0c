import pytest

from dev import qr_codes
from dev.gateways.terminals import TerminalStandIn, list_orders, record_atm_outcome
from kervan.accounts.service import create_account
from kervan.auth.models import Role
from kervan.common.money import Currency
from kervan.gateways.http import GatewayError
from kervan.gateways.terminals import OrderResult
from kervan.ledger.models import Account, AccountStatus
from tests.support.bank import get_error, run_in_parallel
from tests.support.qr import (
    confirm_cash,
    get_status,
    report_cancellation,
    report_completion,
    start_session,
)


@pytest.fixture
def session(client):
    return start_session(client, qr_codes.ATM_CODE)


@pytest.fixture
def withdrawal(customer, client, session):
    return confirm_cash(client, session, customer.account, "200.00").json()


@pytest.fixture
def deposit(customer, client, session):
    return confirm_cash(client, session, customer.account, "200.00", "atm_deposit").json()


def get_balance_and_blocked(bank, customer):
    account = bank.get_account(customer.account)
    return str(account.balance), str(account.blocked)


def run_worker_after_expiry(bank):
    bank.clock.advance_time(seconds=120)
    bank.run_worker()


def test_confirmed_withdrawal_holds_the_amount(bank, customer, withdrawal):
    assert withdrawal["status"] == "confirmed"
    assert get_balance_and_blocked(bank, customer) == ("1000.00", "200.00")


def test_worker_sends_the_order_to_the_atm(bank, withdrawal):
    bank.run_worker()

    [order] = list_orders(bank.services.store)
    assert (order.kind, order.terminal_id, str(order.amount)) == ("atm_withdraw", "34001", "200.00")


def test_order_is_not_sent_after_the_session_has_expired(bank, withdrawal):
    run_worker_after_expiry(bank)

    assert list_orders(bank.services.store) == []


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [("205.00", "atm_note_size"), ("200.50", "atm_note_size"), ("1010.00", "insufficient_funds")],
)
def test_unpayable_withdrawal_is_refused(customer, client, session, amount, expected_code):
    assert get_error(confirm_cash(client, session, customer.account, amount)) == (
        422,
        expected_code,
    )


def test_account_must_be_in_lira(customer, client, session):
    response = confirm_cash(client, session, customer.accounts[Currency.USD], "10.00")

    assert get_error(response) == (409, "account_not_usable")


def test_withdrawal_above_the_limit_of_a_maker_is_refused(bank):
    company = bank.create_company(maker_limit="100.00")
    client = bank.sign_in(company.users[Role.MAKER])

    response = confirm_cash(
        client, start_session(client, qr_codes.ATM_CODE), company.account, "110"
    )

    assert get_error(response) == (403, "limit_exceeded")


def test_parallel_confirmations_hold_once(bank, customer, client, session):
    run_in_parallel(lambda _: confirm_cash(client, session, customer.account, "100.00"), range(5))

    assert get_balance_and_blocked(bank, customer) == ("1000.00", "100.00")


def test_merchant_session_cannot_confirm_a_withdrawal(customer, client):
    session = start_session(client, qr_codes.BAKERY_CODE)

    response = confirm_cash(client, session, customer.account, "10.00")

    assert get_error(response) == (409, "qr_session_status")


def test_repeated_completion_debits_once(bank, customer, withdrawal):
    responses = run_in_parallel(lambda _: report_completion(bank, withdrawal, "200.00"), range(5))

    assert {response.status_code for response in responses} == {204}
    assert get_balance_and_blocked(bank, customer) == ("800.00", "0.00")


def test_partial_dispense_debits_what_was_dispensed(bank, customer, withdrawal):
    report_completion(bank, withdrawal, "150.00")

    assert get_balance_and_blocked(bank, customer) == ("850.00", "0.00")


def test_dispense_above_the_confirmed_amount_is_refused(bank, withdrawal):
    assert report_completion(bank, withdrawal, "210.00").status_code == 422


def test_unconfirmed_session_cannot_be_completed(bank, session):
    assert get_error(report_completion(bank, session, "10.00")) == (409, "qr_session_status")


def test_expiry_releases_the_hold_once_the_core_service_cancels(bank, customer, client, withdrawal):
    run_worker_after_expiry(bank)

    assert get_status(client, withdrawal) == "expired"
    assert get_balance_and_blocked(bank, customer) == ("1000.00", "0.00")


def test_hold_stays_while_the_core_service_is_unreachable(bank, customer, withdrawal, monkeypatch):
    def raise_timeout(*_):
        raise GatewayError("timeout")

    monkeypatch.setattr(TerminalStandIn, "cancel_atm_session", raise_timeout)

    run_worker_after_expiry(bank)

    assert get_balance_and_blocked(bank, customer) == ("1000.00", "200.00")


def test_hold_stays_if_the_cash_was_dispensed_before_expiry(bank, customer, withdrawal):
    record_atm_outcome(bank.services.store, withdrawal["reference"], "completed")

    run_worker_after_expiry(bank)

    assert get_balance_and_blocked(bank, customer) == ("1000.00", "200.00")


def test_completion_after_expiry_still_debits_once(bank, customer, withdrawal):
    run_worker_after_expiry(bank)

    for _ in range(2):
        report_completion(bank, withdrawal, "200.00")

    assert get_balance_and_blocked(bank, customer) == ("800.00", "0.00")


@pytest.mark.parametrize("attempt_index", range(5))
def test_completion_racing_with_expiry_debits_once(bank, customer, withdrawal, attempt_index):
    bank.clock.advance_time(seconds=120)
    actions = [
        lambda: report_completion(bank, withdrawal, "200.00"),
        lambda: report_cancellation(bank, withdrawal),
        bank.run_worker,
    ]

    run_in_parallel(lambda action: action(), actions * 2)

    assert get_balance_and_blocked(bank, customer) == ("800.00", "0.00")


def test_cancellation_by_the_atm_releases_the_hold(bank, customer, client, withdrawal):
    report_cancellation(bank, withdrawal)

    assert get_status(client, withdrawal) == "cancelled"
    assert get_balance_and_blocked(bank, customer) == ("1000.00", "0.00")


def test_order_that_the_atm_rejects_releases_the_hold(bank, customer, withdrawal, monkeypatch):
    monkeypatch.setattr(TerminalStandIn, "submit_order", lambda *_: OrderResult(status="rejected"))

    bank.run_worker()

    assert get_balance_and_blocked(bank, customer) == ("1000.00", "0.00")


@pytest.mark.parametrize(
    ("atm_outcome", "expected_status"), [("cancelled", "cancelled"), ("completed", "confirmed")]
)
def test_customer_cancels_only_if_the_core_service_agrees(
    bank, client, withdrawal, atm_outcome, expected_status
):
    record_atm_outcome(bank.services.store, withdrawal["reference"], atm_outcome)

    response = client.post(f"/qr/sessions/{withdrawal['id']}/cancel")

    assert response.json()["status"] == expected_status


def test_deposit_credits_what_the_atm_counted(bank, customer, deposit):
    report_completion(bank, deposit, "250.00")

    assert bank.get_balance(customer.account) == "1250.00"


def test_late_and_repeated_deposit_credits_once(bank, customer, deposit):
    run_worker_after_expiry(bank)
    bank.clock.advance_time(days=3)

    run_in_parallel(lambda _: report_completion(bank, deposit, "200.00"), range(5))

    assert bank.get_balance(customer.account) == "1200.00"


def test_atm_without_a_deposit_slot_refuses_a_deposit(customer, client):
    session = start_session(client, qr_codes.WITHDRAWAL_ONLY_ATM_CODE)

    response = confirm_cash(client, session, customer.account, "10.00", "atm_deposit")

    assert get_error(response) == (422, "atm_deposit_unavailable")


def test_unsigned_completion_is_refused(bank, withdrawal):
    path = f"/core/atm-sessions/{withdrawal['reference']}/completed"

    assert bank.internal_client.post(path, json={"amount": "200.00"}).status_code == 401


def test_late_deposit_reopens_a_closed_account(bank, customer, client, session):
    account = bank.run_function(create_account, customer.customer.id, Currency.TRY)
    confirm_cash(client, session, account, "200.00", "atm_deposit")
    bank.update_record(Account, account, status=AccountStatus.CLOSED)

    report_completion(bank, session, "200.00")

    assert bank.get_balance(account) == "200.00"
