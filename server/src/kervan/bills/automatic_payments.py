"""Pays a bill on its due date, once the daily check in `checks.py` finds it still unpaid."""

from datetime import date

from sqlalchemy import Select, or_, select

from kervan.auth.actor import load_actor
from kervan.bills import notices
from kervan.bills.checks import find_locked_subscription
from kervan.bills.execution import dispatch_payment
from kervan.bills.models import Bill, BillInstruction, BillPayment, BillSubscription
from kervan.bills.open_bills import HAS_BLOCKING_PAYMENT
from kervan.cards.access import get_lira_payment_access
from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError, ServiceUnavailableError
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.references import derive_reference
from kervan.ledger.errors import InsufficientFundsError
from kervan.ledger.models import Account
from kervan.payment_controls.automatic_payments import AutomaticPayments


def _select_due_account_ids(latest_due_date: date) -> Select[str]:
    return (
        select(BillInstruction.account_id)
        .select_from(Bill)
        .join(BillInstruction, BillInstruction.id == Bill.subscription_id)
        .join(BillSubscription, BillSubscription.id == Bill.subscription_id)
        .join(Account, Account.id == BillInstruction.account_id)
        .where(
            Bill.due_date <= latest_due_date,
            Bill.amount <= BillInstruction.cap,
            BillSubscription.checked_date >= latest_due_date,
            ~HAS_BLOCKING_PAYMENT,
            or_(
                Bill.error_code.is_(None),
                Bill.error_code == ServiceUnavailableError.code,
                (Bill.error_code == InsufficientFundsError.code)
                & (Bill.amount <= Account.balance - Account.blocked),
            ),
        )
    )


def _collect_bills(
    transaction: Transaction, account_id: str, latest_due_date: date, failures: FailedRecords
) -> None:
    select_due_bills = (
        _select_due_account_ids(latest_due_date)
        .with_only_columns(Bill.id, Bill.subscription_id)
        .where(BillInstruction.account_id == account_id, Bill.id.not_in(failures.ids))
        .order_by(Bill.due_date, Bill.subscription_id, Bill.bill_number)
    )
    for bill_id, subscription_id in transaction.execute(select_due_bills).all():
        subscription = find_locked_subscription(transaction, subscription_id)
        is_still_due = transaction.execute(select_due_bills.where(Bill.id == bill_id)).first()
        if subscription is not None and is_still_due:
            with failures.track_error(bill_id):
                _collect_bill(transaction, subscription, transaction.get_record(Bill, bill_id))


AUTOMATIC_BILLS = AutomaticPayments(_select_due_account_ids, _collect_bills)


def _collect_bill(transaction: Transaction, subscription: BillSubscription, bill: Bill) -> None:
    instruction = transaction.get_record(BillInstruction, subscription.id)
    error_code = None
    try:
        with roll_back_on_api_error(transaction):
            _submit_payment(transaction, subscription, instruction, bill)
    except ApiError as error:
        error_code = error.code
    if error_code == bill.error_code:
        return
    transaction.update_record(Bill, bill, error_code=error_code)
    if error_code is not None:
        is_insufficient_funds = error_code == InsufficientFundsError.code
        template = notices.INSUFFICIENT_FUNDS if is_insufficient_funds else notices.NOT_PAID
        notices.notify_about_bill(transaction, subscription, instruction, bill, template)


def _submit_payment(
    transaction: Transaction,
    subscription: BillSubscription,
    instruction: BillInstruction,
    bill: Bill,
) -> None:
    """Submits the payment as the instruction's maker, with that user's permissions and limits."""
    maker = load_actor(transaction, instruction.maker_id)
    access = get_lira_payment_access(transaction, maker, instruction.account_id)
    draft = BillPayment(
        customer_id=subscription.customer_id,
        maker_id=maker.user_id,
        account_id=instruction.account_id,
        biller_id=subscription.biller_id,
        biller_name=subscription.biller_name,
        category=subscription.category,
        kind=subscription.kind,
        subscriber_number=subscription.subscriber_number,
        masked_holder_name=subscription.masked_holder_name,
        bill_id=bill.id,
        bill_number=bill.bill_number,
        due_date=bill.due_date,
        amount=bill.amount,
        is_automatic=True,
        reference=derive_reference(bill.due_date, bill.id),
        created_at=transaction.now,
    )
    transaction.insert_record(draft)
    dispatch_payment(transaction, maker, access, draft, instruction.created_at)
