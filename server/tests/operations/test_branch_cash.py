from decimal import Decimal

import pytest

from kervan.common.money import Currency
from kervan.ledger.holds import place_hold
from kervan.ledger.models import SubjectType
from tests.support.bank import OTHER_BANK_IBAN, get_error, run_in_parallel
from tests.support.branch_cash import send_branch_cash
from tests.support.simulator import submit_simulator_form
from tests.support.transfers import list_notification_titles, mark_account_closed


@pytest.mark.parametrize(("kind", "balance"), [("deposit", "1250.50"), ("withdrawal", "749.50")])
def test_accepted_cash_changes_the_balance(bank, customer, kind, balance):
    response = send_branch_cash(bank, customer.account, kind, "250.50")

    assert response.json() == {"status": "accepted", "reason": None}
    assert bank.get_balance(customer.account) == balance


def test_foreign_currency_account_takes_its_own_currency(bank, customer):
    send_branch_cash(bank, customer.accounts[Currency.USD], "deposit", "100.00")

    assert bank.get_balance(customer.accounts[Currency.USD]) == "100.00"


def test_customer_is_notified(bank, customer):
    send_branch_cash(bank, customer.account, "withdrawal", "100.00")

    assert list_notification_titles(bank, customer.user) == ["Cash withdrawn at a branch"]


def test_parallel_repeats_post_once(bank, customer):
    responses = run_in_parallel(
        lambda _: send_branch_cash(bank, customer.account, "withdrawal", "600.00", reference="B1"),
        range(4),
    )

    assert {response.json()["status"] for response in responses} == {"accepted"}
    assert bank.get_balance(customer.account) == "400.00"


def test_rejection_is_repeated_after_funds_arrive(bank, customer):
    send_branch_cash(bank, customer.account, "withdrawal", "1500.00", reference="B1")
    bank.deposit_cash(customer.account, "1000.00")

    response = send_branch_cash(bank, customer.account, "withdrawal", "1500.00", reference="B1")

    assert response.json() == {"status": "rejected", "reason": "insufficient_funds"}


def test_reference_of_another_transaction_is_a_conflict(bank, customer):
    send_branch_cash(bank, customer.account, "deposit", "100.00", reference="B1")

    response = send_branch_cash(bank, customer.account, "withdrawal", "100.00", reference="B1")

    assert get_error(response) == (409, "conflict")


def test_held_funds_are_not_paid_out(bank, customer):
    bank.run_function(place_hold, SubjectType.TRANSFER, "T1", customer.account.id, Decimal(1), "")

    response = send_branch_cash(bank, customer.account, "withdrawal", "1000.00")

    assert response.json()["reason"] == "insufficient_funds"


@pytest.mark.parametrize(
    ("currency", "fields", "reason"),
    [
        (Currency.TRY, {"iban": OTHER_BANK_IBAN}, "account_not_found"),
        (Currency.TRY, {"currency": "USD"}, "account_not_eligible"),
        (Currency.XAU, {}, "account_not_eligible"),
    ],
)
def test_unknown_or_ineligible_account_is_rejected(bank, customer, currency, fields, reason):
    response = send_branch_cash(bank, customer.accounts[currency], "deposit", "10.00", **fields)

    assert response.json() == {"status": "rejected", "reason": reason}


def test_closed_account_is_rejected(bank, customer):
    mark_account_closed(bank, customer.account)

    response = send_branch_cash(bank, customer.account, "deposit", "10.00")

    assert response.json()["reason"] == "account_closed"


def test_simulator_deposit_credits_the_account(bank, customer):
    fields = {"iban": customer.account.iban, "kind": "deposit", "amount": "50.00"}

    submit_simulator_form(bank, "branch/cash", **fields)

    assert bank.get_balance(customer.account) == "1050.00"
