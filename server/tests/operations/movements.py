"""Creates one money movement of each kind that reconciliation compares."""

from decimal import Decimal

from dev import qr_codes
from dev.merchants import MERCHANTS, build_authorization
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.branch_cash import send_branch_cash
from tests.support.cards import authorize_purchase, send_refund
from tests.support.qr import confirm_cash, pay_merchant, report_completion, start_session


def send_payment(bank, customer, to_iban=OTHER_BANK_IBAN):
    client = bank.sign_in(customer.user)
    reference = client.send_transfer(customer.account, "100.00", to_iban).json()["reference"]
    bank.run_worker()
    return reference


def receive_payment(bank, customer):
    sender = {"fromIban": OTHER_BANK_IBAN, "fromName": "Hakan Çelik"}
    payload = {"reference": "IN1", "type": "fast", "toIban": customer.account.iban}
    bank.send_callback("/core/payments/incoming", payload | sender | {"amount": "100.00"})
    return "IN1"


def purchase_by_card(bank, customer):
    authorize_purchase(bank, customer.debit_card, "100.00", reference="C1")
    return "C1"


def refund_card_purchase(bank, customer):
    send_refund(bank, purchase_by_card(bank, customer), "40.00", "C2")
    return "C2"


def capture_pre_authorization(bank, customer):
    authorize_purchase(bank, customer.debit_card, "300.00", reference="C1", isPreAuthorization=True)
    capture = build_authorization(customer.debit_card.card_token, MERCHANTS["fuel"], Decimal(100))
    bank.send_callback("/core/card-captures", capture | {"reference": "C1"})
    return "C1"


def reverse_card_purchase(bank, customer):
    reversal = {"reference": "C2", "cardToken": customer.debit_card.card_token}
    purchase_reference = purchase_by_card(bank, customer)
    bank.send_callback("/core/card-reversals", reversal | {"purchaseReference": purchase_reference})
    return "C2"


def withdraw_by_card(bank, customer):
    fields = {"reference": "C1", "channel": "atm", "merchantCategoryCode": "6011"}
    authorize_purchase(bank, customer.debit_card, "100.00", **fields)
    return "C1"


def start_qr_payment(bank, customer):
    client = bank.sign_in(customer.user)
    session = start_session(client, qr_codes.encode_sale_code(Decimal("100.00")))
    pay_merchant(client, session, customer.debit_card)
    return session["reference"]


def pay_by_qr(bank, customer):
    reference = start_qr_payment(bank, customer)
    bank.run_worker()
    return reference


def withdraw_at_atm(bank, customer, kind="atm_withdraw"):
    client = bank.sign_in(customer.user)
    session = start_session(client, qr_codes.ATM_CODE)
    confirm_cash(client, session, customer.account, "100.00", kind)
    bank.run_worker()
    report_completion(bank, session, "100.00")
    return session["reference"]


def deposit_at_atm(bank, customer):
    return withdraw_at_atm(bank, customer, "atm_deposit")


def withdraw_at_branch(bank, customer):
    send_branch_cash(bank, customer.account, "withdrawal", "100.00", reference="B1")
    return "B1"
