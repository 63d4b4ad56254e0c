"""Posts, queues and refunds transfers.

The caller must hold the lock on `transfer`, unless a function's docstring says otherwise.
"""

from decimal import Decimal

from sqlalchemy import bindparam, update

from kervan.accounts.closing import reopen_account
from kervan.common.audit import record_audit_event
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import PaymentSubject, Queue, Topic, enqueue_payment
from kervan.ledger.corrections import fetch_correction_times
from kervan.ledger.holds import capture_hold, place_hold, release_hold
from kervan.ledger.journal import Line, post_journal_entry, reverse_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.payment_controls.limits import release_limit
from kervan.transfers import notices, terms
from kervan.transfers.models import Transfer, TransferStatus
from kervan.transfers.payroll_funds import refund_payroll

SUBMIT_PAYMENT_TOPIC = Topic("transfer.submit", Queue.PAYMENTS)
RECORD_ACCEPTANCE = (
    update(Transfer)
    .where(Transfer.id == bindparam("transfer_id"), Transfer.is_awaiting_core)
    .values(is_awaiting_core=False)
)


def execute_transfer(transaction: Transaction, transfer: Transfer) -> Transfer:
    """Posts the transfer, or queues it if it is an EFT outside EFT hours."""
    if not terms.must_wait_for_eft_hours(transaction, transfer.type):
        return _post_transfer(transaction, transfer)

    hold_id = None
    if not transfer.is_payroll:
        hold_id = place_hold(
            transaction,
            SubjectType.TRANSFER,
            transfer.id,
            transfer.from_account_id,
            transfer.amount + transfer.fee,
            transfer.to_name,
        )
    return transaction.update_record(
        Transfer,
        transfer,
        status=TransferStatus.QUEUED,
        hold_id=hold_id,
        execution_date=terms.get_execution_date(transaction, transfer.type),
    )


def send_queued_transfer(transaction: Transaction, transfer: Transfer) -> None:
    if transfer.status is not TransferStatus.QUEUED:
        return
    if transfer.hold_id is None:
        _post_transfer(transaction, transfer)
    else:
        entry_id = capture_hold(transaction, transfer.hold_id, _build_lines(transfer))
        _mark_as_sent(transaction, transfer, entry_id)


def cancel_queued_transfer(transaction: Transaction, transfer: Transfer) -> Transfer:
    if transfer.hold_id is not None:
        release_hold(transaction, transfer.hold_id)
    _refund_payroll_row(transaction, transfer)
    release_transfer_limit(transaction, transfer)
    return transaction.update_record(Transfer, transfer, status=TransferStatus.CANCELLED)


def accept_transfer(transaction: Transaction, transfer: Transfer) -> None:
    """Records the core service's acceptance, and notifies the customer if the EFT was queued.

    `transfer` needs no lock: the UPDATE matches no row once `is_awaiting_core` is false.
    """
    was_awaiting_core = transaction.execute(RECORD_ACCEPTANCE, transfer_id=transfer.id).rowcount
    if was_awaiting_core and transfer.hold_id is not None:
        notices.notify_queued_transfer_sent(transaction, transfer)


def fail_transfer(transaction: Transaction, transfer: Transfer, reason: str | None) -> None:
    """Refunds the amount and the fee of a rejected or returned transfer. Idempotent."""
    if transfer.status is not TransferStatus.SENT or transfer.entry_id is None:
        return
    reopen_account(transaction, transfer.from_account_id)
    reverse_journal_entry(transaction, transfer.entry_id)
    _refund_payroll_row(transaction, transfer)
    # A correction has already released the daily limits.
    if not fetch_correction_times(transaction, [transfer.entry_id]):
        release_transfer_limit(transaction, transfer)
    transaction.update_record(
        Transfer,
        transfer,
        status=TransferStatus.FAILED,
        reject_reason=reason,
        is_awaiting_core=False,
    )
    record_audit_event(
        transaction,
        "transfer.failed",
        actor_id=None,
        customer_id=transfer.customer_id,
        subject_id=transfer.id,
        details=get_audit_details(transfer),
    )
    notices.notify_transfer_failed(transaction, transfer)


def release_transfer_limit(transaction: Transaction, transfer: Transfer) -> None:
    release_limit(transaction, *get_limit_usage(transfer))


def get_limit_usage(transfer: Transfer) -> tuple[str, Decimal | None]:
    """Returns the `subject_id` and `amount` to release. A bulk row is part of its file's usage."""
    if transfer.bulk_payment_id is None:
        return transfer.id, None
    return transfer.bulk_payment_id, transfer.amount


def get_audit_details(transfer: Transfer) -> dict[str, str]:
    if transfer.is_payroll:
        return {}
    return {
        "amount": str(transfer.amount),
        "currency": transfer.currency,
        "counterparty": transfer.to_name,
    }


def _refund_payroll_row(transaction: Transaction, transfer: Transfer) -> None:
    if transfer.is_payroll:
        total = transfer.amount + transfer.fee
        refund_payroll(transaction, str(transfer.bulk_payment_id), transfer.from_account_id, total)


def _post_transfer(transaction: Transaction, transfer: Transfer) -> Transfer:
    lines = _build_lines(transfer)
    entry_id = post_journal_entry(transaction, SubjectType.TRANSFER, transfer.id, lines)
    return _mark_as_sent(transaction, transfer, entry_id)


def _build_lines(transfer: Transfer) -> list[Line]:
    kind = PostingKind(transfer.type)
    source = BankAccount.PAYROLL if transfer.is_payroll else transfer.from_account_id
    destination = transfer.to_account_id or BankAccount.CLEARING
    currency, description = transfer.currency, transfer.description
    return [
        Line(source, -transfer.amount, currency, kind, transfer.to_name, description),
        Line(destination, transfer.amount, currency, kind, transfer.from_name, description),
        Line(source, -transfer.fee, currency, PostingKind.FEE, transfer.to_name),
        Line(BankAccount.FEES, transfer.fee, currency, PostingKind.FEE),
    ]


def _mark_as_sent(transaction: Transaction, transfer: Transfer, entry_id: str) -> Transfer:
    if transfer.to_account_id is None:
        subject = PaymentSubject(transfer.id, transfer.from_account_id, transfer.reference)
        enqueue_payment(transaction, SUBMIT_PAYMENT_TOPIC, subject, transfer_id=transfer.id)
    elif not transfer.is_own_account:
        notices.notify_money_received(
            transaction,
            transfer.to_account_id,
            transfer.from_name,
            transfer.amount,
            transfer.currency,
        )
    return transaction.update_record(
        Transfer,
        transfer,
        status=TransferStatus.SENT,
        entry_id=entry_id,
        sent_at=transaction.now,
        is_awaiting_core=transfer.to_account_id is None,
        execution_date=get_local_date(transaction.now),
    )
