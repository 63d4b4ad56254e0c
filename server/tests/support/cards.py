from datetime import UTC, date, datetime, time
from decimal import Decimal
from uuid import uuid4

from dev.factories import generate_issued_card
from dev.time_skips import close_all_periods_on_time
from kervan.auth.models import Customer
from kervan.cards import issuing
from kervan.cards.models import Card
from kervan.common.calendar import ISTANBUL
from kervan.ledger.models import Account
from tests.support.bank import OTHER_BANK_IBAN

ADDRESS = "Moda Caddesi 12, Kadıköy, İstanbul"


def create_credit_card(bank, customer, limit="5000.00"):
    issued = generate_issued_card("119034")
    return bank.run_function(
        issuing.create_credit_card, customer.id, Decimal(limit), customer.name, issued
    )


def create_debit_card(bank, account):
    issued = generate_issued_card("227710")
    return bank.run_function(issuing.create_debit_card, account, "Zeynep Arslan", issued)


def build_purchase(card, amount, **fields):
    return {
        "reference": str(uuid4()),
        "cardToken": card.card_token,
        "amount": amount,
        "merchantName": "Bereket Market",
        "merchantCategoryCode": "5411",
        "channel": "chip",
        **fields,
    }


def authorize_purchase(bank, card, amount, **fields):
    return bank.send_callback("/core/card-authorizations", build_purchase(card, amount, **fields))


def get_decline_reason(bank, card, amount="10.00", **fields):
    return authorize_purchase(bank, card, amount, **fields).json()["declineReason"]


def send_capture(bank, card, amount, reference, **fields):
    payload = build_purchase(card, amount, reference=reference, **fields)
    return bank.send_callback("/core/card-captures", payload)


def send_reversal(bank, card, purchase_reference):
    payload = {
        "reference": f"V{purchase_reference}",
        "purchaseReference": purchase_reference,
        "cardToken": card.card_token,
    }
    return bank.send_callback("/core/card-reversals", payload)


def send_refund(bank, purchase_reference, amount, reference=None, **fields):
    payload = {
        "reference": reference or str(uuid4()),
        "purchaseReference": purchase_reference,
        "amount": amount,
    }
    return bank.send_callback("/core/card-refunds", payload | fields)


def get_card(client, card):
    return next(item for item in client.get("/cards").json()["items"] if item["id"] == card.id)


def list_installments(client, card):
    items = client.get(f"/cards/{card.id}/installments").json()["items"]
    return [(item["dueDate"], item["amount"]) for item in items]


def list_statements(client, card):
    return client.get(f"/cards/{card.id}/statements").json()["items"]


def list_transactions(client, card, **query):
    return client.get(f"/cards/{card.id}/transactions", **query).json()["items"]


def pay_card(client, card, account, amount):
    body = {"cardId": card.id, "fromAccountId": account.id, "amount": str(amount)}
    draft = client.post("/card-payments/drafts", body).raise_for_status()
    client.post("/card-payments", {"draftId": draft.json()["id"]}).raise_for_status()


def set_date(bank, iso_date):
    day = date.fromisoformat(str(iso_date))
    bank.clock.time = datetime.combine(day, time(10), ISTANBUL).astimezone(UTC)


def run_worker_on(bank, iso_date):
    set_date(bank, iso_date)
    bank.run_worker()


def skip_to_date(bank, iso_date):
    """Move the clock to `iso_date`, closing each card period in between on its cut-off date."""
    set_date(bank, iso_date)
    close_all_periods_on_time(bank.services, bank.clock.time)


def set_address(bank, customer, address=ADDRESS):
    bank.update_record(Customer, customer, address=address)


def get_newest_issued_card(bank):
    return bank.services.store.list_values("cards")[0]


def activate_newest_card(bank, client, card_id):
    """Activate the card that the core service issued last, and return the card's record."""
    digits = get_newest_issued_card(bank)["lastSixDigits"]
    client.post(f"/cards/{card_id}/activate", {"lastSixDigits": digits}).raise_for_status()
    return bank.list_records(Card, Card.id == card_id)[0]


def create_virtual_card(bank, client, card, monthly_limit="500.00"):
    body = {"name": "Abonelikler", "monthlyLimit": monthly_limit}
    response = client.post(f"/cards/{card.id}/virtual-cards", body).raise_for_status()
    return bank.list_records(Card, Card.id == response.json()["id"])[0]


def list_notice_titles(bank, user):
    return [notice.title["en"] for notice in bank.list_notifications(user)]


def pay_from_other_bank(bank, card, amount):
    [account] = bank.list_records(Account, Account.id == card.account_id)
    payload = {
        "reference": str(uuid4()),
        "type": "fast",
        "toIban": account.iban,
        "fromIban": OTHER_BANK_IBAN,
        "fromName": "Mehmet Işık",
        "amount": amount,
    }
    return bank.send_callback("/core/payments/incoming", payload).raise_for_status()
