from datetime import datetime

import pytest

from kervan.accounts.service import create_account
from kervan.auth.models import Role
from kervan.common.calendar import ISTANBUL
from kervan.common.identifiers import build_iban
from kervan.common.money import Currency
from kervan.financing.seller_payments import SETTLEMENT_ACCOUNT_ID
from kervan.gateways.http import GatewayError
from kervan.ledger.models import Account, AccountStatus, BankAccount
from kervan.loans.models import Loan
from kervan.transfers.models import Transfer
from tests.support.bank import get_error
from tests.support.financing import (
    accept_offer,
    create_loan,
    create_offer,
    repay_loan,
    sum_postings,
)

REJECTED_IBAN = build_iban("00062", "1000000")
SATURDAY = datetime(2027, 2, 6, 11, 0, tzinfo=ISTANBUL)
MONDAY = datetime(2027, 2, 8, 8, 30, tzinfo=ISTANBUL)
ABOVE_FAST_LIMIT = "120000.00"


@pytest.fixture
def customer(bank):
    return bank.create_individual("50000.00")


def list_core_payments(bank):
    payments = bank.services.store.list_values("payments")
    return [(payment["reference"], payment["amount"]) for payment in payments]


def get_settlement_account(bank):
    return bank.list_records(Account, Account.id == SETTLEMENT_ACCOUNT_ID)[0]


def process_rejection(bank):
    """Runs the worker twice: to submit the payment, and then to cancel the sale."""
    bank.run_worker()
    bank.run_worker()


def test_seller_at_kervan_receives_the_whole_amount(bank, customer):
    seller = bank.create_company("0")

    create_loan(bank, customer, seller_iban=seller.account.iban, seller_name=seller.customer.name)

    assert bank.get_balance(seller.account) == "100000.00"


def test_seller_at_another_bank_is_paid_through_the_core_service(bank, customer):
    loan = create_loan(bank, customer)

    bank.run_worker()

    assert list_core_payments(bank) == [(loan.reference, "100000.00")]


def test_gateway_timeout_is_retried_with_the_same_reference(bank, customer, monkeypatch):
    def raise_timeout(payment):
        raise GatewayError("timeout")

    loan = create_loan(bank, customer)
    with monkeypatch.context() as patch:
        patch.setattr(bank.services.gateways.payments, "submit_payment", raise_timeout)
        bank.run_worker()
    bank.clock.advance_time(seconds=1)

    bank.run_worker()

    assert list_core_payments(bank) == [(loan.reference, "100000.00")]


def test_payment_is_pending_until_the_core_service_accepts_it(bank, customer):
    path = f"/financing/{create_loan(bank, customer).contract_id}"
    client = bank.sign_in(customer.user)
    assert client.get(path).json()["isSellerPaymentPending"]

    bank.run_worker()

    assert not client.get(path).json()["isSellerPaymentPending"]


def test_closed_seller_account_opens_no_loan(bank, customer):
    seller = bank.create_company("0")
    offer = create_offer(
        bank, customer, seller_iban=seller.account.iban, seller_name=seller.customer.name
    )
    bank.update_record(Account, seller.account, status=AccountStatus.CLOSED)

    response = accept_offer(bank.sign_in(customer.user), offer)

    assert get_error(response) == (422, "seller_account_unusable")
    assert bank.list_records(Loan) == []


def test_queued_payment_names_its_date(bank, customer):
    bank.clock.time = SATURDAY
    offer = create_offer(bank, customer, amount=ABOVE_FAST_LIMIT)

    accepted = accept_offer(bank.sign_in(customer.user), offer).json()

    assert accepted["sellerPaymentDate"] == "2027-02-08"


def test_queued_payment_is_sent_in_eft_hours(bank, customer):
    bank.clock.time = SATURDAY
    loan = create_loan(bank, customer, amount=ABOVE_FAST_LIMIT)
    bank.clock.time = MONDAY

    bank.run_worker()

    assert list_core_payments(bank) == [(loan.reference, ABOVE_FAST_LIMIT)]


def test_customer_can_neither_see_nor_cancel_the_queued_payment(bank, customer):
    bank.clock.time = SATURDAY
    create_loan(bank, customer, amount=ABOVE_FAST_LIMIT)
    [transfer] = bank.list_records(Transfer)
    client = bank.sign_in(customer.user)

    assert client.get("/transfers").json()["items"] == []
    assert get_error(client.get(f"/transfers/{transfer.id}")) == (404, "not_found")
    assert get_error(client.post(f"/transfers/{transfer.id}/cancel")) == (404, "not_found")


def test_transfer_to_the_settlement_account_is_rejected(bank, customer):
    create_loan(bank, customer)
    client = bank.sign_in(customer.user)

    response = client.create_draft(customer.account, "1.00", get_settlement_account(bank).iban)

    assert get_error(response) == (422, "recipient_not_found")


def test_rejected_payment_never_reaches_the_customer(bank, customer):
    create_loan(bank, customer, seller_iban=REJECTED_IBAN)

    bank.run_worker()

    assert bank.get_balance(customer.account) == "50000.00"


def test_rejected_payment_cancels_the_sale(bank, customer):
    create_loan(bank, customer, seller_iban=REJECTED_IBAN)

    process_rejection(bank)

    client = bank.sign_in(customer.user)
    assert client.get("/loans").json()["items"][0]["status"] == "cancelled"
    assert client.get("/financing").json()["items"][0]["status"] == "payment_failed"


def test_cancelled_sale_restores_every_balance(bank, customer):
    loan = create_loan(bank, customer, seller_iban=REJECTED_IBAN)
    repay_loan(bank.sign_in(customer.user), loan, customer.account, 2)

    process_rejection(bank)
    bank.run_worker()

    assert bank.get_balance(customer.account) == "50000.00"
    assert get_settlement_account(bank).balance == 0
    assert {sum_postings(bank, item) for item in set(BankAccount) - {BankAccount.CASH}} == {"0.00"}


def test_refund_goes_to_another_account_if_the_paying_one_is_closed(bank, customer):
    loan = create_loan(bank, customer, seller_iban=REJECTED_IBAN)
    paying_account = bank.run_function(create_account, customer.customer.id, Currency.TRY)
    bank.deposit_cash(paying_account, "10839.60")
    repay_loan(bank.sign_in(customer.user), loan, paying_account)
    bank.update_record(Account, paying_account, status=AccountStatus.CLOSED)

    process_rejection(bank)

    assert bank.get_balance(customer.account) == "60839.60"


def test_cancelled_sale_withdraws_a_pending_repayment(bank):
    company = bank.create_company(maker_limit="0")
    loan = create_loan(bank, company, seller_iban=REJECTED_IBAN)
    maker = bank.sign_in(company.users[Role.MAKER])
    pending = repay_loan(maker, loan, company.account).json()

    process_rejection(bank)

    assert maker.get(f"/loan-repayments/{pending['id']}").json()["status"] == "cancelled"


def test_payment_returned_days_later_cancels_the_sale(bank, customer):
    loan = create_loan(bank, customer)
    bank.run_worker()
    bank.clock.advance_time(days=3)

    bank.send_callback("/core/payments/returns", {"reference": loan.reference})
    bank.run_worker()

    assert bank.list_records(Loan)[0].status == "cancelled"
    assert sum_postings(bank, BankAccount.FINANCING_RECEIVABLE) == "0.00"


def test_buyer_is_notified_once_when_the_payment_to_the_seller_is_parked(
    bank, customer, monkeypatch
):
    def raise_gateway_error(*_):
        raise GatewayError("POST /payments failed with status=400", 400)

    monkeypatch.setattr(
        type(bank.services.gateways.payments), "submit_payment", raise_gateway_error
    )
    create_loan(bank, customer)

    for _ in range(6):
        bank.run_worker()
        bank.clock.advance_time(minutes=10)

    titles = [item.title["en"] for item in bank.list_notifications(customer.user)]
    assert titles.count("A transaction is delayed") == 1
