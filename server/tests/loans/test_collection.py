from datetime import date
from decimal import Decimal

import pytest

from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.money import Currency
from kervan.ledger.holds import place_hold
from kervan.ledger.models import SubjectType
from kervan.loans.collection import collect_installments, select_due_account_ids
from kervan.loans.upcoming import list_upcoming_payments
from tests.support.bank import get_error, run_in_parallel
from tests.support.financing import (
    accept_offer,
    build_application_body,
    create_loan,
    create_offer,
    list_loan_notices,
    prepare_repayment,
    read_loan,
    repay_loan,
    run_worker_at,
    set_local_time,
)

FIRST_DUE_DATE = date(2027, 3, 1)
FIRST_DUE_TIME = "2027-03-01 10:00"


@pytest.fixture
def customer(bank):
    """A customer whose balance covers two installments of 11,401.85."""
    return bank.create_individual("25000.00")


@pytest.fixture
def loan(bank, customer):
    return create_loan(bank, customer)


def get_paid_count(bank, owner, loan):
    return read_loan(bank, owner, loan)["paidInstallmentCount"]


def change_collection(client, loan, account_id):
    return client.put(f"/loans/{loan.id}/collection", {"accountId": account_id})


def test_accepted_offer_is_collected_from_the_oldest_try_account(bank, customer):
    client = bank.sign_in(customer.user)

    loan_id = accept_offer(client, create_offer(bank, customer)).json()["loanId"]

    assert client.get(f"/loans/{loan_id}").json()["collectionAccountId"] == customer.account.id


def test_offer_can_be_accepted_without_collection(bank, customer):
    client, offer = bank.sign_in(customer.user), create_offer(bank, customer)

    loan_id = accept_offer(client, offer, collectAutomatically=False).json()["loanId"]

    assert client.get(f"/loans/{loan_id}").json()["collectionStatus"] == "off"


def test_installment_is_collected_once_on_its_due_date(bank, customer, loan):
    run_worker_at(bank, FIRST_DUE_TIME)
    bank.run_worker()

    assert bank.get_balance(customer.account) == "13598.15"


def test_nothing_is_collected_before_the_due_date(bank, customer, loan):
    run_worker_at(bank, "2027-02-28 23:59")

    assert get_paid_count(bank, customer, loan) == 0


def test_installments_due_during_downtime_are_collected_up_to_the_balance(bank, customer, loan):
    run_worker_at(bank, "2027-06-10 10:00")

    assert bank.get_balance(customer.account) == "2196.30"


def test_oldest_installment_of_two_loans_is_collected_first(bank, customer, loan):
    set_local_time(bank, "2027-02-10 10:00")
    later_loan = create_loan(bank, customer)

    run_worker_at(bank, "2027-04-15 10:00")

    assert [get_paid_count(bank, customer, item) for item in (loan, later_loan)] == [1, 1]


def test_blocked_funds_are_not_collected(bank, customer, loan):
    hold = (SubjectType.TRANSFER, "subject", customer.account.id, Decimal(20_000), "")
    bank.run_function(place_hold, *hold)

    run_worker_at(bank, FIRST_DUE_TIME)

    assert get_paid_count(bank, customer, loan) == 0


def test_account_without_funds_is_not_selected_again(bank):
    create_loan(bank, bank.create_individual("0.00"))
    run_worker_at(bank, FIRST_DUE_TIME)

    statement = select_due_account_ids(FIRST_DUE_DATE)

    assert bank.run_function(lambda transaction: transaction.execute(statement).all()) == []


def test_collection_and_a_manual_repayment_pay_an_installment_once(bank, customer, loan):
    set_local_time(bank, FIRST_DUE_TIME)
    client = bank.sign_in(customer.user)
    body = prepare_repayment(client, loan, customer.account)

    def run_collection():
        bank.run_function(
            collect_installments, customer.account.id, FIRST_DUE_DATE, FailedRecords()
        )

    run_in_parallel(
        lambda task: task(),
        [run_collection, lambda: client.post("/loan-repayments", body), run_collection],
    )

    assert bank.get_balance(customer.account) == "13598.15"


def test_collection_is_skipped_while_a_repayment_is_pending(bank):
    company = bank.create_company()
    loan = create_loan(bank, company)
    set_local_time(bank, "2027-02-28 10:00")
    repay_loan(bank.sign_in(company.users[Role.MAKER]), loan, company.account, 2)

    run_worker_at(bank, FIRST_DUE_TIME)

    assert bank.get_balance(company.account) == "100000.00"


def test_collection_continues_after_its_admin_is_deactivated(bank):
    company = bank.create_company()
    create_loan(bank, company, amount="12000.00")
    bank.update_record(User, company.users[Role.ADMIN], is_active=False)

    run_worker_at(bank, FIRST_DUE_TIME)

    assert bank.get_account(company.account).balance < 100_000


def test_undecided_loan_is_not_collected(bank, customer):
    loan = create_loan(bank, customer, has_collection=False)

    run_worker_at(bank, FIRST_DUE_TIME)

    detail = read_loan(bank, customer, loan)
    assert (detail["collectionStatus"], detail["paidInstallmentCount"]) == ("undecided", 0)


def test_turning_collection_on_collects_the_arrears(bank, customer):
    loan = create_loan(bank, customer, has_collection=False)
    run_worker_at(bank, "2027-04-10 10:00")

    change_collection(bank.sign_in(customer.user), loan, customer.account.id)
    bank.run_worker()

    assert get_paid_count(bank, customer, loan) == 2


def test_collection_can_be_turned_off(bank, customer, loan):
    change_collection(bank.sign_in(customer.user), loan, None)

    run_worker_at(bank, FIRST_DUE_TIME)

    assert get_paid_count(bank, customer, loan) == 0


def test_collection_account_must_be_in_try(bank, customer, loan):
    usd_account = customer.accounts[Currency.USD]

    response = change_collection(bank.sign_in(customer.user), loan, usd_account.id)

    assert get_error(response) == (422, "repayment_requires_try")


def test_collection_account_cannot_be_closed(bank, customer, loan):
    client = bank.sign_in(customer.user)
    account_id = client.post("/accounts", {"type": "current", "currency": "TRY"}).json()["id"]
    change_collection(client, loan, account_id)

    response = client.post(f"/accounts/{account_id}/close")

    assert get_error(response) == (409, "account_collects_financing")


def test_reminder_is_sent_once_three_days_before_the_due_date(bank, customer, loan):
    run_worker_at(bank, "2027-02-25 10:00")
    assert list_loan_notices(bank, customer.user) == []

    run_worker_at(bank, "2027-02-26 10:00")
    run_worker_at(bank, "2027-02-27 10:00")

    [(_, body)] = list_loan_notices(bank, customer.user)
    assert "11,401.85 TRY" in body
    assert "01/03/2027" in body


def test_missed_installments_without_collection_send_one_notification(bank, customer):
    create_loan(bank, customer, has_collection=False)

    run_worker_at(bank, "2027-04-02 10:00")
    run_worker_at(bank, "2027-04-03 10:00")

    [(_, body)] = list_loan_notices(bank, customer.user)
    assert body.startswith("22,803.70 TRY for Ege Makine A.Ş. is overdue")


def test_arrears_block_a_new_application(bank, customer, loan):
    set_local_time(bank, "2027-03-02 10:00")

    response = bank.sign_in(customer.user).post("/financing", build_application_body())

    assert get_error(response) == (409, "financing_in_arrears")


def test_upcoming_payments_list_each_unpaid_installment(bank, customer, loan):
    actor = bank.run_function(load_actor, customer.user.id)

    payments = bank.run_function(list_upcoming_payments, actor, date(2027, 4, 1))

    assert [(item.due_date, item.account_id) for item in payments] == [
        (FIRST_DUE_DATE, customer.account.id),
        (date(2027, 4, 1), customer.account.id),
    ]
