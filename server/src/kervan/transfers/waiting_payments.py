"""Lists, cancels and reassigns the queued EFTs of a maker who loses payment permission."""

from sqlalchemy import select

from kervan.common.database.transaction import Transaction
from kervan.payment_controls.limits import reassign_limit
from kervan.payment_controls.waiting_payments import (
    WaitingPayment,
    WaitingPaymentKind,
    WaitingPayments,
)
from kervan.transfers.execution import cancel_queued_transfer
from kervan.transfers.models import Transfer, TransferStatus


def _lock_queued_transfers(transaction: Transaction, maker_id: str) -> list[WaitingPayment]:
    statement = (
        select(Transfer)
        .with_hint(Transfer, "FORCE INDEX (ix_transfers_status_execution_date)")
        .where(
            Transfer.status == TransferStatus.QUEUED,
            Transfer.maker_id == maker_id,
            ~Transfer.is_payroll,
        )
    )
    return [
        WaitingPayment(
            WaitingPaymentKind.QUEUED_TRANSFER,
            transfer.id,
            transfer.from_account_id,
            transfer.to_name,
            transfer.amount,
            transfer.currency,
            transfer.execution_date,
        )
        for transfer in transaction.fetch_all(statement.with_for_update())
    ]


def _cancel_queued_transfer(transaction: Transaction, transfer_id: str) -> None:
    cancel_queued_transfer(transaction, transaction.get_record(Transfer, transfer_id))


def _reassign_queued_transfer(transaction: Transaction, transfer_id: str, admin_id: str) -> None:
    transfer = transaction.get_record(Transfer, transfer_id)
    reassign_limit(transaction, transfer_id, admin_id, transfer.from_account_id, transfer.amount)
    transaction.update_record(Transfer, transfer, maker_id=admin_id)


QUEUED_TRANSFERS = WaitingPayments(
    _lock_queued_transfers, _cancel_queued_transfer, _reassign_queued_transfer
)
