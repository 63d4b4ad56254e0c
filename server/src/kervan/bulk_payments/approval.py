"""What an approver's decision does to a bulk payment in `pending_approval`."""

from kervan.bulk_payments.errors import BulkPaymentStatusError
from kervan.bulk_payments.execution import start_processing
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.common.database import Transaction


def approve_bulk_payment(transaction: Transaction, bulk_payment_id: str, approver_id: str) -> None:
    waiting = lock_pending_bulk_payment(transaction, bulk_payment_id)
    start_processing(
        transaction, transaction.update_record(BulkPayment, waiting, approver_id=approver_id)
    )


def reject_bulk_payment(
    transaction: Transaction, bulk_payment_id: str, approver_id: str, reason: str
) -> None:
    transaction.update_record(
        BulkPayment,
        lock_pending_bulk_payment(transaction, bulk_payment_id),
        status=BulkPaymentStatus.REJECTED,
        approver_id=approver_id,
        reject_reason=reason,
    )


def expire_bulk_payment(transaction: Transaction, bulk_payment_id: str) -> None:
    waiting = lock_pending_bulk_payment(transaction, bulk_payment_id)
    transaction.update_record(BulkPayment, waiting, status=BulkPaymentStatus.EXPIRED)


def lock_pending_bulk_payment(transaction: Transaction, bulk_payment_id: str) -> BulkPayment:
    record = transaction.get_record(BulkPayment, bulk_payment_id, lock=True)
    if record.status is not BulkPaymentStatus.PENDING_APPROVAL:
        raise BulkPaymentStatusError(f"bulk_payment_id={record.id} has status={record.status}")
    return record
