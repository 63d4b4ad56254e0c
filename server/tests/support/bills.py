from datetime import date
from decimal import Decimal

from dev import bill_factories
from kervan.bills.models import BillPayment, BillPaymentStatus
from kervan.bills.schemas import BillInstructionRequest

BILLER_ID = "lodos-elektrik"
SUBSCRIBER_NUMBER = "4002183765"


def create_subscription(
    bank, user, account=None, cap="1000.00", number=SUBSCRIBER_NUMBER, name="Ev elektrik"
):
    """Save a subscription with no bills. With `account` its bills are paid automatically."""
    instruction = account and BillInstructionRequest(account_id=account.id, cap=cap)
    return bill_factories.create_subscription(
        bank.services, user.id, BILLER_ID, number, name, instruction
    )


def create_bill(bank, amount="300.00", due_date="2027-02-10", number=SUBSCRIBER_NUMBER):
    """Issue a bill at the biller. If `number` has a subscription, store it and notify the users."""
    due_date = date.fromisoformat(str(due_date))
    return bill_factories.issue_bill(bank.services, BILLER_ID, number, Decimal(amount), due_date)


def pay_elsewhere(bank, bill, number=SUBSCRIBER_NUMBER):
    bill_factories.get_stand_in(bank.services).settle_bill(BILLER_ID, number, bill.bill_number)


def list_bill_payments(bank):
    return bank.list_records(BillPayment, BillPayment.status != BillPaymentStatus.DRAFT)


def look_up_bills(client, number=SUBSCRIBER_NUMBER, biller_id=BILLER_ID):
    return client.post("/bills/lookup", {"billerId": biller_id, "subscriberNumber": number})


def build_bill_draft(bill, number=SUBSCRIBER_NUMBER, **source):
    body = {"billerId": BILLER_ID, "subscriberNumber": number, "billNumber": bill.bill_number}
    return body | source


def prepare_bill_payment(client, body):
    """Return the body of POST /bill-payments for a new draft."""
    draft = client.post("/bill-payments/drafts", body)
    assert draft.status_code == 200, draft.text
    draft_id = draft.json()["id"]
    proof = client.request_proof(f"/bill-payments/drafts/{draft_id}/challenge")
    return {"draftId": draft_id, **proof}


def pay_bill(client, bill, number=SUBSCRIBER_NUMBER, **source):
    body = prepare_bill_payment(client, build_bill_draft(bill, number, **source))
    return client.post("/bill-payments", body)
