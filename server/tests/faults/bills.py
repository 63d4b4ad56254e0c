"""Manual payments of bills that race their automatic payment."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from itertools import count

from sqlalchemy import delete, insert, select

from dev.gateways.billers import PAYMENTS, REFUSED_NUMBER_ENDING
from kervan.bills.models import BillInstruction, BillPayment, BillPaymentStatus

BILLER_ID = "lodos-elektrik"
REJECTION_PROBABILITY = 0.15
MANUAL_PAYMENT_PROBABILITY = 0.7
_bill_numbers = count()


async def pay_bill(client):
    """Create an overdue bill with automatic payment, and usually race it with a manual payment."""
    owner, index = client.random.choice(client.customers.individuals), next(_bill_numbers)
    is_rejected = client.random.random() < REJECTION_PROBABILITY
    number = f"{index:06}{REFUSED_NUMBER_ENDING if is_rejected else '2468'}"
    # The amount identifies the SMS with this payment's code. Its range, 200.00 to 299.99, is above
    # that of transfers.
    amount, now = Decimal(20_000 + index % 10_000).scaleb(-2), datetime.now(UTC)
    due_date = now.date() - timedelta(days=2)
    bill = client.cluster.core.billers.issue_bill(BILLER_ID, number, amount, due_date)
    subscriber = {"billerId": BILLER_ID, "subscriberNumber": number}
    saved = await client.post(owner.user, "/bill-subscriptions", subscriber | {"name": number})
    instruction = {"maker_id": owner.user.id, "account_id": owner.account.id, "cap": amount}
    await client.cluster.execute_statement(
        insert(BillInstruction)
        .prefix_with("IGNORE")
        .values(id=saved["id"], created_at=now, **instruction)
    )
    if client.random.random() < MANUAL_PAYMENT_PROBABILITY:
        body = subscriber | {"billNumber": bill.bill_number, "accountId": owner.account.id}
        draft = await client.post(owner.user, "/bill-payments/drafts", body)
        path, marker = f"/bill-payments/drafts/{draft['id']}/challenge", str(amount)
        proof = await client.request_proof(owner.user, path, marker.replace(".", ","))
        await client.post_idempotent(
            owner.user, "/bill-payments", {"draftId": draft["id"], **proof}
        )


async def stop_bill_instructions(cluster):
    await cluster.execute_statement(delete(BillInstruction))


def record_bill_payments(connection, history, core):
    """Expect one debit for each payment that the biller accepted, and none for any other."""
    submitted = select(BillPayment).where(BillPayment.status != BillPaymentStatus.DRAFT)
    payments = {payment.reference: payment for payment in connection.execute(submitted)}
    for received in core.billers.store.list_values(PAYMENTS):
        payment = payments.pop(received["reference"])
        if received["status"] == "accepted":
            history.record_change(payment.id, payment.account_id, -Decimal(received["amount"]))
        elif received["reason"] == "already_paid":
            history.violations.append(f"bill_id={payment.bill_id} was submitted twice")
    history.violations += [f"reference={item} never reached the biller" for item in payments]
