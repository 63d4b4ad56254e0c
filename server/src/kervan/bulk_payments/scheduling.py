"""Starts scheduled files.

A file holds no funds before its date, and starts only if fully funded.
"""

from datetime import date, timedelta

from sqlalchemy import Select, or_, select

from kervan.auth.actor import load_actor
from kervan.auth.policy import get_payment_access
from kervan.bulk_payments.approval import PENDING_BULK_PAYMENTS
from kervan.bulk_payments.execution import get_audit_details, start_file
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.bulk_payments.payments import build_bulk_payment
from kervan.common.audit import record_audit_event
from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.errors import InsufficientFundsError
from kervan.ledger.models import Account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.payment_controls.automatic_payments import AutomaticPayments
from kervan.payment_controls.dispatch import execute_or_request_approval
from kervan.payment_controls.limits import release_limit

# A file that starts later than this, for lack of funds or after worker downtime, fails instead,
# because the company may have paid its recipients another way.
MAX_START_DELAY = timedelta(days=3)
IS_SCHEDULED = BulkPayment.status == BulkPaymentStatus.SCHEDULED

AWAITING_FUNDS_TITLE = LocalizedText(
    tr="Toplu ödeme bakiye bekliyor", en="A bulk payment needs funds"
)
AWAITING_FUNDS_BODY = LocalizedText(
    tr="{file} için hesapta {amount} olmalı. {days} gün içinde para gelirse kendiliğinden ödenir.",
    en="{file} needs {amount} in the account. It will be paid if that arrives in {days} days.",
)
FAILED_TITLE = LocalizedText(tr="Toplu ödeme yapılamadı", en="A bulk payment was not made")
FAILED_BODY = LocalizedText(
    tr="{file} ödenemedi ve hesabınızdan para çıkmadı. Listeyi tekrarlayarak yeniden gönderin.",
    en="{file} could not be paid, and no money left your account. Repeat it to send it again.",
)


def select_due_account_ids(latest_due_date: date) -> Select[str]:
    available_balance = Account.balance - Account.blocked + Account.credit_limit
    return (
        select(BulkPayment.account_id)
        .join(Account, Account.id == BulkPayment.account_id)
        .where(
            IS_SCHEDULED,
            BulkPayment.payment_date <= latest_due_date,
            or_(
                ~BulkPayment.is_awaiting_funds,
                available_balance >= BulkPayment.amount + BulkPayment.fee,
                BulkPayment.payment_date < latest_due_date - MAX_START_DELAY,
            ),
        )
    )


def start_due_files(
    transaction: Transaction, account_id: str, latest_due_date: date, failures: FailedRecords
) -> None:
    lock_due = (
        select(BulkPayment)
        .where(
            IS_SCHEDULED,
            BulkPayment.account_id == account_id,
            BulkPayment.id.not_in(failures.ids),
            BulkPayment.payment_date <= latest_due_date,
        )
        .order_by(BulkPayment.payment_date, BulkPayment.id)
        .with_for_update()
    )
    for bulk_payment in transaction.fetch_all(lock_due):
        with failures.track_error(bulk_payment.id):
            _process_due_file(transaction, bulk_payment, latest_due_date)


DATED_BULK_PAYMENTS = AutomaticPayments(select_due_account_ids, start_due_files)


def close_scheduled_file(
    transaction: Transaction, bulk_payment: BulkPayment, status: BulkPaymentStatus
) -> BulkPayment:
    release_limit(transaction, bulk_payment.id)
    return transaction.update_record(
        BulkPayment, bulk_payment, status=status, is_awaiting_funds=False
    )


def _process_due_file(
    transaction: Transaction, bulk_payment: BulkPayment, latest_due_date: date
) -> None:
    if latest_due_date - (bulk_payment.payment_date or latest_due_date) > MAX_START_DELAY:
        _fail_file(transaction, bulk_payment)
        return
    try:
        with roll_back_on_api_error(transaction):
            _start_due_file(transaction, bulk_payment)
    except InsufficientFundsError:
        _mark_awaiting_funds(transaction, bulk_payment)
    except ApiError:
        _fail_file(transaction, bulk_payment)


def _start_due_file(transaction: Transaction, bulk_payment: BulkPayment) -> None:
    """Starts the file. Without an `approver_id`, it counts against its maker's limits for today."""
    maker = load_actor(transaction, bulk_payment.maker_id)
    access = get_payment_access(transaction, maker, bulk_payment.account_id)
    due = transaction.update_record(BulkPayment, bulk_payment, is_awaiting_funds=False)
    if due.approver_id is not None:
        started = start_file(transaction, due)
    else:
        payment = build_bulk_payment(transaction, maker, due, due.edited_at or due.created_at)
        started = execute_or_request_approval(
            transaction, maker, access, PENDING_BULK_PAYMENTS, due, payment
        )
    _record_status(transaction, started, maker.user_id)


def _mark_awaiting_funds(transaction: Transaction, bulk_payment: BulkPayment) -> None:
    if bulk_payment.is_awaiting_funds:
        return
    transaction.update_record(BulkPayment, bulk_payment, is_awaiting_funds=True)
    total = localize_money(bulk_payment.amount + bulk_payment.fee, bulk_payment.currency)
    body = AWAITING_FUNDS_BODY.fill_template(
        file=bulk_payment.file_name, amount=total, days=str(MAX_START_DELAY.days)
    )
    _notify_account(transaction, bulk_payment, AWAITING_FUNDS_TITLE, body)


def _fail_file(transaction: Transaction, bulk_payment: BulkPayment) -> None:
    failed = close_scheduled_file(transaction, bulk_payment, BulkPaymentStatus.FAILED)
    _record_status(transaction, failed, None)
    body = FAILED_BODY.fill_template(file=failed.file_name)
    _notify_account(transaction, failed, FAILED_TITLE, body)


def _record_status(
    transaction: Transaction, bulk_payment: BulkPayment, actor_id: str | None
) -> None:
    record_audit_event(
        transaction,
        f"bulk_payment.{bulk_payment.status}",
        actor_id=actor_id,
        customer_id=bulk_payment.customer_id,
        subject_id=bulk_payment.id,
        details=get_audit_details(bulk_payment),
    )


def _notify_account(
    transaction: Transaction, bulk_payment: BulkPayment, title: LocalizedText, body: LocalizedText
) -> None:
    notice = Notice(title, body, NotificationTarget.BULK_PAYMENT, bulk_payment.id)
    notify_account_users(transaction, bulk_payment.account_id, notice)
