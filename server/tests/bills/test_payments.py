from datetime import date

import pytest

from dev.gateways.billers import PAYMENTS, BillerStandIn
from dev.gateways.movements import MovementStandIn
from kervan.cards.models import Card
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.jobs.parking import IS_PARKED, MAX_PERMANENT_ATTEMPT_COUNT
from kervan.common.money import Currency
from kervan.gateways.http import GatewayError
from kervan.gateways.movements import MovementChannel
from kervan.ledger.models import Account
from kervan.reconciliation.service import reconcile_day
from tests.support.bank import get_error, run_in_parallel
from tests.support.bills import (
    build_bill_draft,
    create_bill,
    list_bill_payments,
    look_up_bills,
    pay_bill,
    pay_elsewhere,
    prepare_bill_payment,
)
from tests.support.cards import create_credit_card, create_debit_card, list_notice_titles
from tests.support.corporate import send_decision
from tests.support.identity import reset_password
from tests.support.staff import sign_in_staff

REJECTED_NUMBER = "4002181111"
FAILING_NUMBER = "4002189999"
TOP_UP = {"billerId": "turna-hazir", "subscriberNumber": "5324182736"}


def list_statuses(bank):
    return [payment.status for payment in list_bill_payments(bank)]


def get_card_balance(bank, card):
    return str(bank.list_records(Account, Account.id == card.account_id)[0].balance)


def park_payment(bank):
    for _ in range(MAX_PERMANENT_ATTEMPT_COUNT):
        bank.run_worker()
        bank.clock.advance_time(seconds=30)
    return bank.list_records(OutboxMessage, IS_PARKED)[0]


def test_payment_is_in_progress_until_the_biller_accepts(bank, customer, client):
    response = pay_bill(client, create_bill(bank), accountId=customer.account.id)
    assert response.json()["status"] == "in_progress"

    bank.run_worker()

    assert (list_statuses(bank), bank.get_balance(customer.account)) == (["paid"], "700.00")


def test_paid_bill_is_no_longer_open(bank, customer, client):
    pay_bill(client, create_bill(bank), accountId=customer.account.id)
    bank.run_worker()

    assert look_up_bills(client).json()["bills"] == []


def test_credit_card_pays_a_bill(bank, customer, client):
    card = create_credit_card(bank, customer.customer)

    pay_bill(client, create_bill(bank), cardId=card.id)

    assert get_card_balance(bank, card) == "-300.00"


def test_rejected_payment_is_refunded_with_a_notice(bank, customer, client):
    bill = create_bill(bank, number=REJECTED_NUMBER)
    pay_bill(client, bill, REJECTED_NUMBER, accountId=customer.account.id)

    bank.run_worker()

    assert bank.get_balance(customer.account) == "1000.00"
    assert list_notice_titles(bank, customer.user) == ["Your payment was refunded"]


def test_bill_paid_elsewhere_after_the_debit_is_refunded_to_the_card(bank, customer, client):
    card, bill = create_credit_card(bank, customer.customer), create_bill(bank)
    pay_bill(client, bill, cardId=card.id)
    pay_elsewhere(bank, bill)

    bank.run_worker()

    assert (list_statuses(bank), get_card_balance(bank, card)) == (["refunded"], "0.00")


def test_draft_for_a_bill_paid_elsewhere_is_rejected(bank, customer, client):
    bill = create_bill(bank)
    pay_elsewhere(bank, bill)

    response = client.post(
        "/bill-payments/drafts", build_bill_draft(bill, accountId=customer.account.id)
    )

    assert get_error(response) == (409, "bill_not_open")


def test_parallel_payments_of_one_bill_debit_once(bank, company):
    draft = build_bill_draft(create_bill(bank), accountId=company.account.id)
    requests = [
        (user, prepare_bill_payment(user, draft)) for user in (company.maker, company.admin)
    ]

    responses = run_in_parallel(lambda item: item[0].post("/bill-payments", item[1]), requests)

    assert sorted(map(get_error, responses)) == [(200, None), (409, "bill_has_payment")]
    assert bank.get_balance(company.account) == "99700.00"


def test_lost_gateway_response_pays_once(bank, customer, client, monkeypatch):
    submit_payment = BillerStandIn.submit_payment

    def submit_and_time_out(stand_in, payment):
        submit_payment(stand_in, payment)
        raise GatewayError("POST /bill-payments failed with TimeoutError")

    pay_bill(client, create_bill(bank), accountId=customer.account.id)
    with monkeypatch.context() as patch:
        patch.setattr(BillerStandIn, "submit_payment", submit_and_time_out)
        bank.run_worker()
    bank.clock.advance_time(minutes=1)
    bank.run_worker()

    assert (list_statuses(bank), bank.get_balance(customer.account)) == (["paid"], "700.00")


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("1000.01", Currency.TRY, "insufficient_funds"),
        ("49.99", Currency.TRY, "biller_amount_out_of_range"),
        ("5000.01", Currency.TRY, "biller_amount_out_of_range"),
        (None, Currency.TRY, "invalid_request"),
        ("100.00", Currency.USD, "account_not_usable"),
    ],
)
def test_invalid_top_up_is_rejected(customer, client, amount, currency, expected):
    body = TOP_UP | {"amount": amount, "accountId": customer.accounts[currency].id}

    assert client.post("/bill-payments/drafts", body).json()["errorCode"] == expected


def test_zakat_flag_is_sent_to_the_biller(bank, customer, client):
    body = {"billerId": "bir-lokma", "amount": "250.00", "isZakat": True}
    draft = body | {"accountId": customer.account.id}
    client.post("/bill-payments", prepare_bill_payment(client, draft))

    bank.run_worker()

    [received] = bank.services.store.list_values(PAYMENTS)
    assert received.items() >= body.items()


def test_security_period_limits_a_top_up(bank, monkeypatch):
    owner = bank.create_individual("5000.00")
    monkeypatch.setattr(bank.services.settings, "security_period_limit", 100)
    reset_password(bank, owner.user)
    body = TOP_UP | {"amount": "250.00", "accountId": owner.account.id}

    response = bank.sign_in(owner.user).post("/bill-payments/drafts", body)

    assert get_error(response) == (422, "security_period_limit_exceeded")


def test_bill_above_the_limit_is_paid_once_approved(bank, company):
    bill = create_bill(bank, "15000.00")
    payment = pay_bill(company.maker, bill, accountId=company.account.id).json()
    assert (payment["status"], bank.get_balance(company.account)) == (
        "pending_approval",
        "100000.00",
    )

    send_decision(company.approver, company.find_request(payment["id"])).raise_for_status()

    assert bank.get_balance(company.account) == "85000.00"


def test_approval_fails_if_the_card_was_frozen_while_pending(bank, company):
    card = create_debit_card(bank, company.account)
    payment = pay_bill(company.maker, create_bill(bank, "15000.00"), cardId=card.id).json()
    bank.update_record(Card, card, is_frozen=True)

    response = send_decision(company.approver, company.find_request(payment["id"]))

    assert response.json()["errorCode"] == "card_frozen"


def test_bill_is_payable_after_its_pending_payment_is_cancelled(bank, company):
    bill = create_bill(bank, "15000.00")
    payment = pay_bill(company.maker, bill, accountId=company.account.id).json()

    company.maker.post(f"/bill-payments/{payment['id']}/cancel").raise_for_status()

    response = pay_bill(company.admin, bill, accountId=company.account.id)
    assert response.json()["status"] == "in_progress"


def test_refund_releases_the_daily_limit(bank, company):
    company.update_permission(company.maker, daily_limit=300)
    rejected_bill = create_bill(bank, number=REJECTED_NUMBER)
    pay_bill(company.maker, rejected_bill, REJECTED_NUMBER, accountId=company.account.id)
    bank.run_worker()

    response = pay_bill(company.maker, create_bill(bank), accountId=company.account.id)

    assert response.json()["status"] == "in_progress"


def test_staff_refund_a_parked_payment(bank, customer, client):
    bill = create_bill(bank, number=FAILING_NUMBER)
    pay_bill(client, bill, FAILING_NUMBER, accountId=customer.account.id)
    message = park_payment(bank)

    sign_in_staff(bank).post(f"/staff/parked/{message.id}/refund")

    assert (list_statuses(bank), bank.get_balance(customer.account)) == (["refunded"], "1000.00")


def test_parked_payment_that_the_biller_accepted_becomes_paid(bank, customer, client):
    bill = create_bill(bank, number=FAILING_NUMBER)
    pay_bill(client, bill, FAILING_NUMBER, accountId=customer.account.id)
    message = park_payment(bank)
    core = MovementStandIn(bank.services.store, bank.clock)
    core.record_payment(message.reference, MovementChannel.BILL, bill.amount)

    sign_in_staff(bank).post(f"/staff/parked/{message.id}/refund")

    assert (list_statuses(bank), bank.get_balance(customer.account)) == (["paid"], "700.00")


@pytest.mark.parametrize("number", ["4002183765", REJECTED_NUMBER])
@pytest.mark.parametrize("is_card", [False, True])
def test_payment_reconciles(bank, customer, client, number, is_card):
    source = {"cardId": customer.debit_card.id} if is_card else {"accountId": customer.account.id}
    pay_bill(client, create_bill(bank, number=number), number, **source).raise_for_status()
    bank.run_worker()

    assert reconcile_day(bank.services, date(2027, 2, 1)).differences == []
