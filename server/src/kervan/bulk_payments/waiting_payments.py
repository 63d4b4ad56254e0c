"""Cancels or reassigns the scheduled files and queued payroll EFTs of a maker who cannot pay."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, select

from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.bulk_payments.scheduling import IS_SCHEDULED, close_scheduled_file
from kervan.common.database.paging import force_index
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.payment_controls.limits import reassign_limit
from kervan.payment_controls.waiting_payments import (
    WaitingPayment,
    WaitingPaymentKind,
    WaitingPayments,
)
from kervan.transfers.execution import cancel_queued_transfer
from kervan.transfers.models import Transfer, TransferStatus


def _lock_waiting_files(transaction: Transaction, maker_id: str) -> list[WaitingPayment]:
    """Groups a payroll's queued transfers into one item, which shows no name or salary."""
    scheduled = select(BulkPayment).where(IS_SCHEDULED, BulkPayment.maker_id == maker_id)
    amounts: defaultdict[str, Decimal] = defaultdict(Decimal)
    for bulk_payment in transaction.fetch_all(scheduled.with_for_update()):
        amounts[bulk_payment.id] = bulk_payment.amount
    for transfer in _lock_queued_rows(transaction, Transfer.maker_id == maker_id):
        amounts[str(transfer.bulk_payment_id)] += transfer.amount
    files = [transaction.get_record(BulkPayment, file_id) for file_id in amounts]
    return [
        WaitingPayment(
            WaitingPaymentKind.BULK_PAYMENT,
            item.id,
            item.account_id,
            item.file_name,
            amounts[item.id],
            item.currency,
            item.payment_date,
            payroll_id=item.id if item.is_payroll else None,
        )
        for item in files
    ]


def _stop_file(transaction: Transaction, bulk_payment_id: str) -> None:
    bulk_payment = transaction.get_record(BulkPayment, bulk_payment_id)
    if bulk_payment.status is BulkPaymentStatus.SCHEDULED:
        close_scheduled_file(transaction, bulk_payment, BulkPaymentStatus.CANCELLED)
    for transfer in _lock_queued_rows(transaction, Transfer.bulk_payment_id == bulk_payment_id):
        cancel_queued_transfer(transaction, transfer)


def _reassign_file(transaction: Transaction, bulk_payment_id: str, admin_id: str) -> None:
    bulk_payment = transaction.get_record(BulkPayment, bulk_payment_id)
    transaction.update_record(BulkPayment, bulk_payment, maker_id=admin_id)
    transfers = _lock_queued_rows(transaction, Transfer.bulk_payment_id == bulk_payment_id)
    for transfer in transfers:
        transaction.update_record(Transfer, transfer, maker_id=admin_id)
    if amount := sum((transfer.amount for transfer in transfers), ZERO):
        reassign_limit(transaction, bulk_payment_id, admin_id, bulk_payment.account_id, amount)


def _lock_queued_rows(
    transaction: Transaction, condition: ColumnElement[bool]
) -> Sequence[Transfer]:
    statement = force_index(select(Transfer), Transfer, "ix_transfers_status_execution_date").where(
        Transfer.status == TransferStatus.QUEUED, Transfer.is_payroll, condition
    )
    return transaction.fetch_all(statement.with_for_update())


WAITING_BULK_PAYMENTS = WaitingPayments(_lock_waiting_files, _stop_file, _reassign_file)
