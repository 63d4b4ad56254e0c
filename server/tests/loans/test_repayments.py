from collections import Counter

import pytest

from kervan.common.money import Currency
from kervan.ledger.models import BankAccount
from tests.support.bank import get_error, run_in_parallel
from tests.support.financing import (
    create_loan,
    create_repayment_draft,
    prepare_repayment,
    repay_loan,
    set_local_time,
    sum_postings,
)

BALANCE_AFTER_ONE_INSTALLMENT = "188598.15"


@pytest.fixture
def customer(bank):
    return bank.create_individual("200000.00")


@pytest.fixture
def loan(bank, customer):
    """Twelve installments of 11,401.85, the last one 11,401.77. The first three are due."""
    loan = create_loan(bank, customer)
    set_local_time(bank, "2027-05-03 10:00")
    return loan


@pytest.fixture
def client(bank, customer, loan):
    return bank.sign_in(customer.user)


def test_repayment_debits_the_next_installment(bank, customer, loan, client):
    repayment = repay_loan(client, loan, customer.account).json()

    assert (repayment["status"], repayment["amount"]) == ("paid", "11401.85")
    assert bank.get_balance(customer.account) == BALANCE_AFTER_ONE_INSTALLMENT


def test_repayment_posts_profit_and_tax_to_separate_accounts(bank, customer, loan, client):
    repay_loan(client, loan, customer.account)

    assert sum_postings(bank, BankAccount.FINANCING_PROFIT) == "3990.00"
    assert sum_postings(bank, BankAccount.TAX) == "1197.00"


def test_several_installments_are_paid_at_once(customer, loan, client):
    repayment = repay_loan(client, loan, customer.account, 3).json()

    assert repayment["amount"] == "34205.55"
    assert client.get(f"/loans/{loan.id}").json()["paidInstallmentCount"] == 3


def test_last_installment_closes_the_loan(customer, loan, client):
    repay_loan(client, loan, customer.account, 12)

    detail = client.get(f"/loans/{loan.id}").json()

    assert (detail["status"], detail["remaining"], detail["nextDue"]) == ("repaid", "0.00", None)


def test_repaid_loan_leaves_no_receivable(bank, customer, loan, client):
    repay_loan(client, loan, customer.account, 5)
    repay_loan(client, loan, customer.account, 7)

    assert sum_postings(bank, BankAccount.FINANCING_RECEIVABLE) == "0.00"


def test_repayment_of_a_repaid_loan_is_rejected(customer, loan, client):
    repay_loan(client, loan, customer.account, 12)

    assert get_error(create_repayment_draft(client, loan, customer.account)) == (409, "loan_closed")


def test_more_installments_than_are_unpaid_is_refused(customer, loan, client):
    response = create_repayment_draft(client, loan, customer.account, 13)

    assert get_error(response) == (422, "installment_count_too_high")


def test_parallel_drafts_pay_an_installment_once(bank, customer, loan, client):
    bodies = [prepare_repayment(client, loan, customer.account) for _ in range(8)]

    responses = run_in_parallel(lambda body: client.post("/loan-repayments", body), bodies)

    expected = {(200, None): 1, (409, "installment_already_paid"): 7}
    assert Counter(map(get_error, responses)) == expected
    assert bank.get_balance(customer.account) == BALANCE_AFTER_ONE_INSTALLMENT


def test_repeated_idempotency_key_debits_once(bank, customer, loan, client):
    body = prepare_repayment(client, loan, customer.account)

    responses = run_in_parallel(
        lambda _: client.post("/loan-repayments", body, idempotency_key="key-1"), range(8)
    )

    assert {(item.status_code, item.text) for item in responses} == {(200, responses[0].text)}
    assert bank.get_balance(customer.account) == BALANCE_AFTER_ONE_INSTALLMENT


def test_draft_executes_once_under_any_key(customer, loan, client):
    body = prepare_repayment(client, loan, customer.account)
    client.post("/loan-repayments", body)

    assert get_error(client.post("/loan-repayments", body)) == (409, "repayment_already_processed")


def test_draft_expires_after_ten_minutes(bank, customer, loan, client):
    body = prepare_repayment(client, loan, customer.account)
    bank.clock.advance_time(minutes=10)

    response = bank.sign_in(customer.user).post("/loan-repayments", body)

    assert get_error(response) == (409, "draft_expired")


def test_funds_spent_after_the_draft_leave_the_installment_unpaid(customer, loan, client):
    body = prepare_repayment(client, loan, customer.account)
    client.send_transfer(customer.account, "190000.00")

    response = client.post("/loan-repayments", body)

    assert get_error(response) == (422, "insufficient_funds")
    assert client.get(f"/loans/{loan.id}").json()["paidInstallmentCount"] == 0


def test_account_in_another_currency_is_refused(customer, loan, client):
    response = create_repayment_draft(client, loan, customer.accounts[Currency.USD])

    assert get_error(response) == (422, "repayment_requires_try")


def test_another_customers_loan_cannot_be_repaid(bank, customer, client):
    other_loan = create_loan(bank, bank.create_individual())

    response = create_repayment_draft(client, other_loan, customer.account)

    assert get_error(response) == (404, "not_found")


def test_history_excludes_drafts(customer, loan, client):
    paid = repay_loan(client, loan, customer.account).json()
    create_repayment_draft(client, loan, customer.account)

    assert client.get(f"/loans/{loan.id}/repayments").json()["items"] == [paid]
