"""Fetches each subscription's open bills once a day, and notifies about new and changed ones."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime, timedelta

import structlog
from sqlalchemy import delete, select, update

from kervan.bills import notices
from kervan.bills.models import (
    Bill,
    BillInstruction,
    BillPayment,
    BillSubscription,
    derive_bill_id,
)
from kervan.bills.open_bills import BillState, fetch_bills, fetch_instructions, load_bill_states
from kervan.common.calendar import ISTANBUL, get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ServiceUnavailableError
from kervan.common.jobs.parking import is_transient_error
from kervan.common.jobs.record_errors import suppress_record_error
from kervan.common.services import Services
from kervan.gateways.billers import OpenBill
from kervan.gateways.http import GatewayError
from kervan.payment_controls.automatic_payments import get_latest_due_date

# The check runs this long before automatic payments, so that an account's bills are confirmed in
# time to be paid before its scheduled transfers.
CHECK_LEAD_TIME = timedelta(hours=1)
CHECK_RETRY_DELAY = timedelta(minutes=10)
CHECK_BATCH_SIZE = 100
CHECK_THREAD_COUNT = 4
logger = structlog.get_logger()


def check_due_subscriptions(services: Services) -> None:
    def check_in_isolation(subscription: BillSubscription) -> None:
        with suppress_record_error(subscription.id):
            check_subscription(services, subscription)

    with ThreadPoolExecutor(CHECK_THREAD_COUNT) as executor:
        while subscriptions := services.run_in_transaction_sync(_lease_due_subscriptions):
            list(executor.map(check_in_isolation, subscriptions))


def check_subscription(services: Services, subscription: BillSubscription) -> None:
    try:
        subscriber = services.gateways.billers.find_subscriber(
            subscription.biller_id, subscription.subscriber_number
        )
        open_bills = subscriber.bills if subscriber else []
        services.run_in_transaction_sync(record_check, subscription.id, open_bills)
    except GatewayError as error:
        logger.warning("bill_check_failed", subscription_id=subscription.id, error=str(error))
        services.run_in_transaction_sync(_record_failed_check, subscription.id)
    except Exception as error:
        if not is_transient_error(error):
            services.run_in_transaction_sync(_record_failed_check, subscription.id)
        raise


def request_bill_check(transaction: Transaction, payment_id: str) -> None:
    """Schedules an immediate check after a rejected payment, since the stored bill may be stale."""
    subscription_id = transaction.execute(
        select(Bill.subscription_id)
        .join(BillPayment, BillPayment.bill_id == Bill.id)
        .where(BillPayment.id == payment_id)
    ).scalar_one_or_none()
    if subscription_id and (subscription := find_locked_subscription(transaction, subscription_id)):
        transaction.update_record(BillSubscription, subscription, next_check_at=transaction.now)


def record_check(
    transaction: Transaction, subscription_id: str, open_bills: Sequence[OpenBill]
) -> None:
    """Stores `open_bills`, notifies about new and changed bills, and sends due date reminders."""
    subscription = find_locked_subscription(transaction, subscription_id)
    if subscription is None:
        return
    changed_ids = store_open_bills(transaction, subscription, open_bills)
    instruction, states = _load_unpaid_states(transaction, subscription)
    reminder_period = timedelta(days=transaction.settings.bill_reminder_days)
    reminder_end_date = get_local_date(transaction.now) + reminder_period
    for state in states:
        bill = state.bill
        needs_reminder = (
            bill.due_date <= reminder_end_date
            and not bill.is_reminded
            and not state.will_be_paid_automatically
        )
        if needs_reminder:
            transaction.update_record(Bill, bill, is_reminded=True)
        if bill.id in changed_ids:
            template = _select_new_bill_notice(state, instruction)
            notices.notify_about_bill(transaction, subscription, instruction, bill, template)
        elif needs_reminder:
            notices.notify_about_bill(
                transaction, subscription, instruction, bill, notices.REMINDER
            )


def store_open_bills(
    transaction: Transaction, subscription: BillSubscription, open_bills: Sequence[OpenBill]
) -> set[str]:
    """Replaces the locked subscription's bills, and returns the ids of the new and changed ones."""
    stored_bills = {bill.id: bill for bill in fetch_bills(transaction, [subscription.id])}
    bills = {
        bill.id: bill for bill in (build_bill(subscription, open_bill) for open_bill in open_bills)
    }
    unchanged_ids = {
        bill.id
        for bill in bills.values()
        if (stored := stored_bills.get(bill.id))
        and (stored.amount, stored.due_date) == (bill.amount, bill.due_date)
    }
    if outdated_ids := stored_bills.keys() - unchanged_ids:
        transaction.execute(delete(Bill).where(Bill.id.in_(outdated_ids)))
    changed_ids = bills.keys() - unchanged_ids
    transaction.insert_records([bills[bill_id] for bill_id in changed_ids])

    check_date = _get_check_date(transaction)
    next_payment_time = datetime.combine(
        check_date + timedelta(days=1), transaction.settings.scheduled_transfer_time, ISTANBUL
    )
    transaction.update_record(
        BillSubscription,
        subscription,
        checked_date=check_date,
        next_check_at=next_payment_time - CHECK_LEAD_TIME,
    )
    return changed_ids


def build_bill(subscription: BillSubscription, open_bill: OpenBill) -> Bill:
    return Bill(
        id=derive_bill_id(
            subscription.customer_id,
            subscription.biller_id,
            subscription.subscriber_number,
            open_bill.bill_number,
        ),
        subscription_id=subscription.id,
        bill_number=open_bill.bill_number,
        amount=open_bill.amount,
        due_date=open_bill.due_date,
    )


def find_locked_subscription(
    transaction: Transaction, subscription_id: str
) -> BillSubscription | None:
    """Locks and returns the subscription, or returns None if it was deleted.

    The lock also guards the subscription's instruction and bills.
    """
    statement = select(BillSubscription).where(BillSubscription.id == subscription_id)
    return transaction.fetch_one(statement.with_for_update())


def _get_check_date(transaction: Transaction) -> date:
    return get_latest_due_date(transaction.settings, transaction.now + CHECK_LEAD_TIME)


def _lease_due_subscriptions(transaction: Transaction) -> Sequence[BillSubscription]:
    subscriptions = transaction.fetch_all(
        select(BillSubscription)
        .where(BillSubscription.next_check_at <= transaction.now)
        .order_by(BillSubscription.next_check_at)
        .limit(CHECK_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    if subscriptions:
        transaction.execute(
            update(BillSubscription)
            .where(BillSubscription.id.in_([item.id for item in subscriptions]))
            .values(next_check_at=transaction.now + CHECK_RETRY_DELAY)
        )
    return subscriptions


def _record_failed_check(transaction: Transaction, subscription_id: str) -> None:
    """Notifies once about each due automatic bill of a subscription whose check failed.

    Such a bill is not paid until a later check succeeds.
    """
    subscription = find_locked_subscription(transaction, subscription_id)
    if subscription is None:
        return
    due_date = get_latest_due_date(transaction.settings, transaction.now)
    instruction, states = _load_unpaid_states(transaction, subscription)
    for state in states:
        bill = state.bill
        if state.will_be_paid_automatically and bill.due_date <= due_date and not bill.error_code:
            transaction.update_record(Bill, bill, error_code=ServiceUnavailableError.code)
            template = notices.BILLER_UNAVAILABLE
            notices.notify_about_bill(transaction, subscription, instruction, bill, template)


def _load_unpaid_states(
    transaction: Transaction, subscription: BillSubscription
) -> tuple[BillInstruction | None, list[BillState]]:
    instructions = fetch_instructions(transaction, [subscription.id])
    states = load_bill_states(
        transaction, fetch_bills(transaction, [subscription.id]), instructions
    )
    return instructions.get(subscription.id), [item for item in states if not item.active_payment]


def _select_new_bill_notice(
    state: BillState, instruction: BillInstruction | None
) -> notices.BillNotice:
    if state.will_be_paid_automatically:
        return notices.NEW_AUTOMATIC_BILL
    is_above_cap = instruction is not None and state.bill.amount > instruction.cap
    return notices.ABOVE_CAP if is_above_cap else notices.NEW_BILL
