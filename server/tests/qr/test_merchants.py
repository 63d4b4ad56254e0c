from collections import Counter
from decimal import Decimal

import pytest

from dev import qr_codes
from dev.gateways.terminals import TerminalStandIn, list_orders
from kervan.auth.models import Role
from kervan.gateways.terminals import OrderResult
from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import create_credit_card, create_debit_card, get_card, send_refund
from tests.support.qr import get_status, pay_merchant, scan_code, start_session


@pytest.fixture
def sale_code():
    return qr_codes.encode_sale_code(Decimal("150.50"))


@pytest.fixture
def session(client, sale_code):
    return start_session(client, sale_code)


def test_debit_card_pays_the_amount_of_the_code(bank, customer, client, session):
    response = pay_merchant(client, session, customer.debit_card)

    assert response.json()["status"] == "completed"
    assert bank.get_balance(customer.account) == "849.50"


def test_credit_card_payment_counts_as_spending(bank, customer, client, session):
    card = create_credit_card(bank, customer.customer)

    pay_merchant(client, session, card)

    [category] = client.get(f"/cards/{card.id}/spending").json()["items"][0]["categories"]
    assert (category["category"], category["amount"]) == ("groceries", "150.50")


def test_frozen_card_is_refused(bank, customer, client, session):
    client.patch(f"/cards/{customer.debit_card.id}", {"frozen": True})

    assert get_error(pay_merchant(client, session, customer.debit_card)) == (409, "card_frozen")
    assert bank.get_balance(customer.account) == "1000.00"


def test_another_card_can_pay_after_a_refusal(bank, customer, client, session):
    credit_card = create_credit_card(bank, customer.customer)
    client.patch(f"/cards/{customer.debit_card.id}", {"frozen": True})
    pay_merchant(client, session, customer.debit_card)

    pay_merchant(client, session, credit_card)

    assert get_card(client, credit_card)["debt"] == "150.50"


def test_code_without_an_amount_takes_the_typed_one(bank, customer, client):
    session = start_session(client, qr_codes.BAKERY_CODE)

    pay_merchant(client, session, customer.debit_card, amount="42.50")

    assert bank.get_balance(customer.account) == "957.50"


def test_code_without_an_amount_needs_one(customer, client):
    response = pay_merchant(
        client, start_session(client, qr_codes.BAKERY_CODE), customer.debit_card
    )

    assert get_error(response) == (422, "invalid_request")


def test_amount_of_the_code_cannot_be_changed(customer, client, session):
    response = pay_merchant(client, session, customer.debit_card, amount="1.00")

    assert get_error(response) == (422, "invalid_request")


def test_expired_session_cannot_be_paid(bank, customer, client, session):
    bank.clock.advance_time(seconds=120)

    response = pay_merchant(client, session, customer.debit_card)

    assert get_error(response) == (409, "qr_session_expired")


def test_card_of_another_customer_is_not_found(bank, client, session):
    response = pay_merchant(client, session, bank.create_individual().debit_card)

    assert get_error(response) == (404, "not_found")


def test_session_is_paid_once_under_different_keys(bank, customer, client, session):
    run_in_parallel(lambda _: pay_merchant(client, session, customer.debit_card), range(5))

    assert bank.get_balance(customer.account) == "849.50"


def test_same_key_replays_the_receipt(customer, client, session):
    first = pay_merchant(client, session, customer.debit_card, "K1")

    assert pay_merchant(client, session, customer.debit_card, "K1").json() == first.json()


def test_paid_dynamic_code_cannot_be_scanned_again(customer, client, session, sale_code):
    pay_merchant(client, session, customer.debit_card)

    assert get_error(scan_code(client, sale_code)) == (422, "qr_code_used")


def test_two_customers_cannot_both_pay_one_dynamic_code(bank, sale_code):
    payers = [bank.create_individual("1000.00") for _ in range(2)]
    clients = [bank.sign_in(payer.user) for payer in payers]
    payments = [
        (client, start_session(client, sale_code), payer.debit_card)
        for client, payer in zip(clients, payers, strict=True)
    ]

    responses = run_in_parallel(lambda payment: pay_merchant(*payment), payments)

    assert Counter(map(get_error, responses)) == {(200, None): 1, (422, "qr_code_used"): 1}
    assert sorted(bank.get_balance(payer.account) for payer in payers) == ["1000.00", "849.50"]


def test_static_code_can_be_paid_again(bank, customer, client):
    for _ in range(2):
        session = start_session(client, qr_codes.BAKERY_CODE)
        pay_merchant(client, session, customer.debit_card, amount="10.00")

    assert bank.get_balance(customer.account) == "980.00"


def test_worker_sends_the_order_to_the_till(bank, customer, client, session):
    pay_merchant(client, session, customer.debit_card)

    bank.run_worker()

    [order] = list_orders(bank.services.store)
    assert (order.reference, str(order.amount)) == (session["reference"], "150.50")


def test_payment_that_the_till_rejects_is_refunded(bank, customer, client, session, monkeypatch):
    monkeypatch.setattr(TerminalStandIn, "submit_order", lambda *_: OrderResult(status="rejected"))
    pay_merchant(client, session, customer.debit_card)

    bank.run_worker()

    assert get_status(client, session) == "cancelled"
    assert bank.get_balance(customer.account) == "1000.00"


def test_merchant_refunds_by_the_reference_of_the_session(bank, customer, client, session):
    pay_merchant(client, session, customer.debit_card)

    send_refund(bank, session["reference"], "50.50")

    assert bank.get_balance(customer.account) == "900.00"


@pytest.mark.parametrize(
    ("role", "expected"),
    [
        (Role.ADMIN, (200, None)),
        (Role.MAKER, (403, "limit_exceeded")),
        (Role.APPROVER, (403, "forbidden")),
    ],
)
def test_company_permission_and_limit_apply(bank, sale_code, role, expected):
    company = bank.create_company(maker_limit="150.00")
    client = bank.sign_in(company.users[role])
    card = create_debit_card(bank, company.account)

    assert get_error(pay_merchant(client, start_session(client, sale_code), card)) == expected


def test_name_that_normalisation_lengthens_is_truncated(client):
    code = qr_codes.encode_merchant_code("\ufb2c" * 99, "5411", None, {"60": "\ufb2c" * 99})

    session = start_session(client, code)

    assert (len(session["name"]), len(session["city"])) == (99, 99)
