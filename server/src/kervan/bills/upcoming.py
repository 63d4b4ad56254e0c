from datetime import date

from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.bills.models import DEBITED_STATUSES
from kervan.bills.open_bills import fetch_bills, fetch_instructions, load_bill_states
from kervan.bills.subscriptions import fetch_subscriptions
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.payment_controls.upcoming_payments import UpcomingPayment, UpcomingPaymentKind


def list_upcoming_payments(
    transaction: Transaction, actor: Actor, end_date: date
) -> list[UpcomingPayment]:
    """Returns the subscriptions' bills due by `end_date`. `subject_id` is the subscription's id."""
    names = {item.id: item.name for item in fetch_subscriptions(transaction, actor)}
    if not names:
        return []
    instructions = fetch_instructions(transaction, names.keys())
    bills = [bill for bill in fetch_bills(transaction, names.keys()) if bill.due_date <= end_date]
    visible_ids = {access.account.id for access in list_account_access(transaction, actor)}
    payments = []
    for state in load_bill_states(transaction, bills, instructions):
        bill, payment = state.bill, state.active_payment
        instruction = instructions.get(bill.subscription_id)
        is_debited = payment is not None and payment.status in DEBITED_STATUSES
        if is_debited or (instruction and instruction.account_id not in visible_ids):
            continue
        payments.append(
            UpcomingPayment(
                kind=UpcomingPaymentKind.BILL,
                subject_id=bill.subscription_id,
                counterparty=names[bill.subscription_id],
                due_date=bill.due_date,
                amount=bill.amount,
                currency=Currency.TRY,
                account_id=instruction.account_id if instruction else None,
                is_automatic=state.will_be_paid_automatically,
            )
        )
    return payments
