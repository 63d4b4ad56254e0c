from decimal import Decimal

import pytest

from kervan.auth.models import Role
from kervan.ledger.models import BankAccount
from tests.support.bank import get_error
from tests.support.financing import (
    create_loan,
    create_repayment_draft,
    list_loan_notices,
    read_loan,
    repay_loan,
    run_worker_at,
    set_local_time,
    sum_postings,
)


@pytest.fixture
def customer(bank):
    return bank.create_individual("200000.00")


@pytest.fixture
def loan(bank, customer):
    return create_loan(bank, customer)


def withdraw_from_loan(bank, customer, loan):
    return repay_loan(bank.sign_in(customer.user), loan, customer.account, isWithdrawal=True)


def get_closure_letter(bank, customer, loan):
    return bank.sign_in(customer.user).get(f"/loans/{loan.id}/closure-letter", language="en")


def test_withdrawal_on_day_14_repays_the_principal_and_the_accrued_profit(bank, customer, loan):
    set_local_time(bank, "2027-02-15 23:59")

    repayment = withdraw_from_loan(bank, customer, loan).json()

    assert (repayment["kind"], repayment["amount"]) == ("withdrawal", "102593.50")


def test_withdrawal_on_day_15_is_refused(bank, customer, loan):
    set_local_time(bank, "2027-02-16 00:00")
    client = bank.sign_in(customer.user)

    response = create_repayment_draft(client, loan, customer.account, isWithdrawal=True)

    assert get_error(response) == (409, "withdrawal_unavailable")


def test_company_cannot_withdraw(bank):
    company = bank.create_company()
    loan, admin = create_loan(bank, company), bank.sign_in(company.users[Role.ADMIN])

    response = create_repayment_draft(admin, loan, company.account, isWithdrawal=True)

    assert get_error(response) == (409, "withdrawal_unavailable")


def test_closure_letter_confirms_a_payoff(bank, customer, loan):
    repay_loan(bank.sign_in(customer.user), loan, customer.account, 12)

    [section] = get_closure_letter(bank, customer, loan).json()["sections"]

    assert f"repaid financing {loan.reference} in full on 01/02/2027" in section["text"]


def test_closure_letter_names_a_withdrawal(bank, customer, loan):
    withdraw_from_loan(bank, customer, loan)

    assert "withdrew from financing" in get_closure_letter(bank, customer, loan).text


def test_active_loan_has_no_closure_letter(bank, customer, loan):
    assert get_error(get_closure_letter(bank, customer, loan)) == (409, "loan_not_repaid")


def test_loan_is_repaid_after_collection_a_missed_month_a_prepayment_and_payoff(bank):
    customer = bank.create_individual("12000.00")
    loan = create_loan(bank, customer)
    run_worker_at(bank, "2027-02-26 10:00")
    run_worker_at(bank, "2027-03-01 10:00")
    run_worker_at(bank, "2027-04-02 10:00")
    assert read_loan(bank, customer, loan)["overdueAmount"] == "11401.85"

    bank.deposit_cash(customer.account, "188000.00")
    run_worker_at(bank, "2027-04-10 10:00")
    repay_loan(bank.sign_in(customer.user), loan, customer.account, 3)
    run_worker_at(bank, "2027-06-15 10:00")
    repay_loan(bank.sign_in(customer.user), loan, customer.account, 7)

    detail = read_loan(bank, customer, loan)
    paid_amount = 200_000 - bank.get_account(customer.account).balance
    assert detail["status"] == "repaid"
    assert sum_postings(bank, BankAccount.FINANCING_RECEIVABLE) == "0.00"
    assert loan.principal < paid_amount < Decimal(detail["totalAmount"])
    assert [title for title, _ in list_loan_notices(bank, customer.user)] == [
        "An installment is due soon",
        "Your installment was paid",
        "An installment is unpaid",
        "Your installment was paid",
        "Your financing is closed",
    ]
