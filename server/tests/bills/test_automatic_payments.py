from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import delete

from dev.bill_factories import get_stand_in
from kervan.accounts.service import create_account
from kervan.auth.actor import load_actor
from kervan.bills.models import BillInstruction, BillPayment
from kervan.bills.upcoming import list_upcoming_payments
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from tests.support.bank import get_error
from tests.support.bills import (
    BILLER_ID,
    SUBSCRIBER_NUMBER,
    create_bill,
    create_subscription,
    list_bill_payments,
    pay_bill,
    pay_elsewhere,
)
from tests.support.cards import list_notice_titles, run_worker_on
from tests.support.corporate import change_user, send_decision
from tests.support.identity import reset_password

DUE_DATE = "2027-02-10"
NEW_BILL = "You have a new bill"
NOT_PAID = "Your bill could not be paid"


@pytest.fixture
def subscription(bank, customer):
    return create_subscription(bank, customer.user, customer.account, cap="2000.00")


def list_amounts(bank):
    return [str(payment.amount) for payment in list_bill_payments(bank)]


def set_outage(bank, is_down):
    get_stand_in(bank.services).update_subscriber(BILLER_ID, SUBSCRIBER_NUMBER, isDown=is_down)


def prepare_instruction(client, subscription, account):
    path = f"/bill-subscriptions/{subscription.id}/automatic-payment"
    body = {"accountId": account.id, "cap": "500.00"}
    return path, body | client.request_proof(f"{path}/challenge", body)


def test_confirmed_instruction_covers_an_open_bill(bank, customer, client):
    saved = create_subscription(bank, customer.user)
    create_bill(bank)

    response = client.post(*prepare_instruction(client, saved, customer.account))

    assert response.json()["bills"][0]["willBePaidAutomatically"]


def test_code_confirms_only_the_cap_that_it_was_sent_for(bank, customer, client):
    saved = create_subscription(bank, customer.user)
    path, body = prepare_instruction(client, saved, customer.account)

    client.post(path, body | {"cap": "9000.00"})

    assert bank.list_records(BillInstruction) == []


def test_daily_check_notifies_about_a_new_bill_once(bank, customer, subscription):
    stand_in = get_stand_in(bank.services)
    stand_in.issue_bill(BILLER_ID, SUBSCRIBER_NUMBER, Decimal("300.00"), date(2027, 2, 10))

    run_worker_on(bank, "2027-02-02")
    run_worker_on(bank, "2027-02-09")

    assert (list_notice_titles(bank, customer.user), list_amounts(bank)) == ([NEW_BILL], [])


def test_bill_is_paid_once_on_its_due_date(bank, customer, subscription):
    create_bill(bank)

    run_worker_on(bank, DUE_DATE)
    run_worker_on(bank, "2027-02-11")

    assert bank.get_balance(customer.account) == "700.00"
    assert list_notice_titles(bank, customer.user) == [NEW_BILL, "Your bill was paid"]


def test_bill_above_the_cap_gets_two_notifications_and_no_payment(bank, customer, subscription):
    bank.deposit_cash(customer.account, "5000.00")
    create_bill(bank, "2000.01")

    for day in ("2027-02-08", "2027-02-09", DUE_DATE):
        run_worker_on(bank, day)

    expected_titles = ["A bill is above your cap", "A bill is due soon"]
    assert (list_notice_titles(bank, customer.user), list_amounts(bank)) == (expected_titles, [])


def test_bill_paid_elsewhere_is_not_paid_again(bank, subscription):
    pay_elsewhere(bank, create_bill(bank))

    run_worker_on(bank, DUE_DATE)

    assert list_amounts(bank) == []


def test_bill_paid_manually_is_not_paid_again(bank, customer, client, subscription):
    pay_bill(client, create_bill(bank), accountId=customer.account.id)

    run_worker_on(bank, DUE_DATE)

    assert list_amounts(bank) == ["300.00"]


def test_bill_without_funds_is_reported_once_and_blocks_nothing(bank, customer, subscription):
    create_bill(bank, "1500.00", "2027-02-09")
    create_bill(bank, "300.00")

    run_worker_on(bank, DUE_DATE)
    run_worker_on(bank, "2027-02-11")

    assert list_amounts(bank) == ["300.00"]
    assert list_notice_titles(bank, customer.user).count(NOT_PAID) == 1


def test_insufficient_funds_notification_is_sent_two_days_ahead(bank, customer, subscription):
    create_bill(bank, "1500.00")

    run_worker_on(bank, "2027-02-08")

    assert "Not enough money for a coming payment" in list_notice_titles(bank, customer.user)


def test_instruction_created_before_a_security_period_is_exempt(
    bank, customer, subscription, monkeypatch
):
    monkeypatch.setattr(bank.services.settings, "security_period_limit", 100)
    bank.clock.advance_time(minutes=1)
    reset_password(bank, customer.user)
    create_bill(bank, due_date="2027-02-01")

    bank.run_worker()

    assert list_amounts(bank) == ["300.00"]


def test_bill_without_funds_is_paid_after_a_deposit(bank, customer, subscription):
    create_bill(bank, "1500.00")
    run_worker_on(bank, DUE_DATE)
    bank.deposit_cash(customer.account, "500.00")

    bank.run_worker()

    assert bank.get_balance(customer.account) == "0.00"


def test_rejected_bill_is_refunded_and_not_retried(bank, customer):
    create_subscription(bank, customer.user, customer.account, number="4002181111")
    create_bill(bank, number="4002181111")

    run_worker_on(bank, DUE_DATE)
    run_worker_on(bank, "2027-02-11")

    assert [payment.status for payment in list_bill_payments(bank)] == ["refunded"]
    assert bank.get_balance(customer.account) == "1000.00"


def test_outage_on_the_due_date_notifies_and_delays_the_payment(bank, customer, subscription):
    create_bill(bank)
    set_outage(bank, True)
    run_worker_on(bank, DUE_DATE)
    assert (list_notice_titles(bank, customer.user), list_amounts(bank)) == (
        [NEW_BILL, NOT_PAID],
        [],
    )

    set_outage(bank, False)
    bank.clock.advance_time(minutes=10)
    bank.run_worker()

    assert list_amounts(bank) == ["300.00"]


def test_restored_database_does_not_pay_a_bill_twice(bank, customer, subscription):
    create_bill(bank)
    run_worker_on(bank, DUE_DATE)
    [first_payment] = list_bill_payments(bank)
    bank.run_function(Transaction.execute, delete(BillPayment))

    bank.run_worker()

    assert [payment.reference for payment in list_bill_payments(bank)] == [first_payment.reference]


def test_stopped_instruction_pays_nothing(bank, client, subscription):
    create_bill(bank)
    client.delete(f"/bill-subscriptions/{subscription.id}/automatic-payment").raise_for_status()

    run_worker_on(bank, DUE_DATE)

    assert list_amounts(bank) == []


def test_paying_account_cannot_close(bank, customer, client):
    account = bank.run_function(create_account, customer.customer.id, Currency.TRY)
    create_subscription(bank, customer.user, account)

    assert get_error(client.post(f"/accounts/{account.id}/close")) == (409, "account_pays_bills")


def test_company_bill_above_the_limit_waits_for_one_approval(bank, company):
    create_subscription(bank, company.maker.user, company.account, cap="20000.00")
    create_bill(bank, "15000.00")
    run_worker_on(bank, DUE_DATE)
    company.sign_in_all()
    [payment] = list_bill_payments(bank)

    send_decision(company.approver, company.find_request(payment.id), "reject", reason="Yüksek")
    run_worker_on(bank, "2027-02-11")

    assert [payment.status for payment in list_bill_payments(bank)] == ["rejected"]


@pytest.mark.parametrize(("is_taken_over", "expected"), [(False, []), (True, ["300.00"])])
def test_removed_users_instruction_pays_only_if_reassigned(bank, company, is_taken_over, expected):
    saved = create_subscription(bank, company.maker.user, company.account)
    create_bill(bank)
    take_over_ids = [saved.id] if is_taken_over else []
    change_user(company.admin, company.maker.user.id, isActive=False, takeOverIds=take_over_ids)

    run_worker_on(bank, DUE_DATE)

    assert list_amounts(bank) == expected


def test_upcoming_payments_mark_only_automatic_bills(bank, customer, subscription):
    create_bill(bank, "300.00")
    create_bill(bank, "2500.00", "2027-02-12")
    create_bill(bank, "100.00", "2027-03-01")
    actor = bank.run_function(load_actor, customer.user.id)

    payments = bank.run_function(list_upcoming_payments, actor, date(2027, 2, 28))

    amounts = [(str(payment.amount), payment.is_automatic) for payment in payments]
    assert amounts == [("300.00", True), ("2500.00", False)]
