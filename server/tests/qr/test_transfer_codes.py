from collections import Counter
from decimal import Decimal

import pytest

from dev import qr_codes
from kervan.common.identifiers import build_iban
from kervan.qr.karekod import encode_code, encode_fields
from tests.support.bank import OTHER_BANK_IBAN, get_error, run_in_parallel
from tests.support.qr import scan_code, start_session
from tests.support.transfers import list_core_payments

SALE_CODE = qr_codes.encode_fast_sale_code(OTHER_BANK_IBAN, "Usta Mobilya", Decimal(100))


@pytest.fixture
def session(client):
    return start_session(client, SALE_CODE)


def prepare_payment(client, account, session):
    return client.prepare_transfer(account, session["amount"], qrSessionId=session["id"])


def pay_code(client, account, session):
    return client.post("/transfers", prepare_payment(client, account, session))


def test_session_returns_both_references(session):
    assert session["saleReference"] in SALE_CODE
    assert session["invoiceReference"] == "FTR2027000412"


def test_payment_carries_both_references(bank, customer, client, session):
    pay_code(client, customer.account, session)

    bank.run_worker()

    [payment] = list_core_payments(bank)
    assert payment["saleReference"] == session["saleReference"]
    assert payment["invoiceReference"] == "FTR2027000412"


def test_paid_code_cannot_be_scanned_by_anyone(bank, customer, client, session):
    pay_code(client, customer.account, session)

    response = scan_code(bank.sign_in(bank.create_individual().user), SALE_CODE)

    assert get_error(response) == (422, "qr_code_used")


def test_parallel_payments_of_one_code_pay_once(bank):
    payers = [bank.create_individual() for _ in range(4)]
    clients = [(payer.account, bank.sign_in(payer.user)) for payer in payers]
    requests = [
        (client, prepare_payment(client, account, start_session(client, SALE_CODE)))
        for account, client in clients
    ]

    responses = run_in_parallel(lambda item: item[0].post("/transfers", item[1]), requests)

    assert Counter(map(get_error, responses)) == {(200, None): 1, (422, "qr_code_used"): 3}


def test_code_can_be_paid_again_after_a_return(bank, customer, client, session):
    transfer = pay_code(client, customer.account, session).json()
    bank.send_callback("/core/payments/returns", {"reference": transfer["reference"]})

    assert pay_code(client, customer.account, start_session(client, SALE_CODE)).status_code == 200


def test_static_code_can_be_paid_twice(customer, client):
    pay_code(client, customer.account, start_session(client, qr_codes.PERSON_CODE))

    response = pay_code(client, customer.account, start_session(client, qr_codes.PERSON_CODE))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("amount", "iban"), [("99.00", OTHER_BANK_IBAN), ("100.00", build_iban("00064", "7"))]
)
def test_draft_that_differs_from_the_sale_is_refused(customer, client, session, amount, iban):
    response = client.create_draft(customer.account, amount, iban, qrSessionId=session["id"])

    assert get_error(response) == (422, "qr_code_mismatch")


def test_another_users_session_is_not_found(bank, session):
    other = bank.create_individual()

    response = bank.sign_in(other.user).create_draft(
        other.account, "100.00", qrSessionId=session["id"]
    )

    assert get_error(response) == (404, "not_found")


def test_wallet_code_without_an_iban_is_unsupported(client):
    wallet = encode_fields({"04": "T", "05": "905321234567", "07": "HASAN YILDIZ"})

    response = scan_code(client, encode_code({"75": "10", "01": "11", "61": wallet}))

    assert get_error(response) == (422, "qr_format_unsupported")
