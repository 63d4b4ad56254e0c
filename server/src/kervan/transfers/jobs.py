from datetime import timedelta

from sqlalchemy import delete, select

from kervan.common.calendar import get_local_date
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.jobs.timed_jobs import (
    UNUSED_DRAFT_RETENTION,
    TimedJob,
    delete_in_batches,
)
from kervan.common.services import Services
from kervan.gateways.payments import InterbankPayment
from kervan.transfers.account_closing import MOVE_EASY_ADDRESS_TOPIC, move_easy_address
from kervan.transfers.execution import (
    SUBMIT_PAYMENT_TOPIC,
    accept_transfer,
    fail_transfer,
    send_queued_transfer,
)
from kervan.transfers.models import ScannedTransferCode, Transfer, TransferStatus, TransferType
from kervan.transfers.terms import must_wait_for_eft_hours


def submit_payment(services: Services, payload: JsonObject) -> None:
    """Submits a transfer to the core service and records the result.

    After a GatewayError the status remains `sent`, and the outbox retries with the same reference.
    """
    transfer = services.run_in_transaction_sync(
        lambda transaction: transaction.get_record(Transfer, payload["transfer_id"])
    )
    payment = InterbankPayment.model_validate(transfer, from_attributes=True)
    result = services.gateways.payments.submit_payment(payment)
    if result.status == "rejected":
        services.run_in_transaction_sync(_fail_transfer_by_id, transfer.id, result.reason)
    else:
        services.run_in_transaction_sync(accept_transfer, transfer)


def _select_due_transfers(transaction: Transaction) -> DueRecords | None:
    if must_wait_for_eft_hours(transaction, TransferType.EFT):
        return None
    return select(Transfer.id, Transfer.from_account_id, Transfer.reference).where(
        Transfer.status == TransferStatus.QUEUED,
        Transfer.execution_date <= get_local_date(transaction.now),
    )


def delete_unused_transfer_drafts(services: Services) -> None:
    cutoff = get_local_date(services.clock.get_time() - UNUSED_DRAFT_RETENTION)
    is_unused = (Transfer.status == TransferStatus.DRAFT) & (Transfer.execution_date < cutoff)
    delete_in_batches(services, delete(Transfer).where(is_unused))


def delete_old_scanned_codes(services: Services) -> None:
    cutoff = services.clock.get_time() - UNUSED_DRAFT_RETENTION
    statement = delete(ScannedTransferCode).where(ScannedTransferCode.created_at < cutoff)
    delete_in_batches(services, statement)


def _fail_transfer_by_id(transaction: Transaction, transfer_id: str, reason: str | None) -> None:
    fail_transfer(transaction, transaction.get_record(Transfer, transfer_id, lock=True), reason)


def _send_queued_transfer_by_id(transaction: Transaction, transfer_id: str) -> None:
    send_queued_transfer(transaction, transaction.get_record(Transfer, transfer_id, lock=True))


OUTBOX_HANDLERS = {SUBMIT_PAYMENT_TOPIC: submit_payment, MOVE_EASY_ADDRESS_TOPIC: move_easy_address}
QUEUED_TRANSFER_JOB = RecordJob(
    "transfer.send_queued",
    _select_due_transfers,
    _send_queued_transfer_by_id,
    timedelta(seconds=15),
)
TIMED_JOBS: list[Job] = [
    QUEUED_TRANSFER_JOB,
    TimedJob(delete_old_scanned_codes, timedelta(hours=1)),
    TimedJob(delete_unused_transfer_drafts, timedelta(hours=1)),
]
