from decimal import Decimal
from uuid import uuid4

from dev.factories import generate_issued_card
from kervan.cards import issuing


def create_credit_card(bank, customer, limit="5000.00"):
    issued = generate_issued_card("119034")
    return bank.run_function(
        issuing.create_credit_card, customer.id, Decimal(limit), customer.name, issued
    )


def create_debit_card(bank, account):
    issued = generate_issued_card("227710")
    return bank.run_function(issuing.create_debit_card, account, "Zeynep Arslan", issued)


def authorize_purchase(bank, card, amount, **fields):
    payload = {
        "reference": str(uuid4()),
        "cardToken": card.card_token,
        "amount": amount,
        "merchantName": "Bereket Market",
        "merchantCategoryCode": "5411",
        "channel": "chip",
    }
    return bank.send_callback("/core/card-authorizations", {**payload, **fields})


def send_refund(bank, purchase_reference, amount, reference=None):
    payload = {
        "reference": reference or str(uuid4()),
        "purchaseReference": purchase_reference,
        "amount": amount,
    }
    return bank.send_callback("/core/card-refunds", payload)


def get_card(client, card):
    return next(item for item in client.get("/cards").json()["items"] if item["id"] == card.id)


def list_installments(client, card):
    items = client.get(f"/cards/{card.id}/installments").json()["items"]
    return [(item["dueDate"], item["amount"]) for item in items]
