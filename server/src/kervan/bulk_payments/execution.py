"""Pays an authorised file. Each row commits alone, so a restart resumes at the next one."""

from kervan.auth.actor import load_actor
from kervan.bulk_payments.drafts import get_row_problem
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, BulkPaymentStatus
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.money import ZERO
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.ledger.holds import place_hold, reduce_hold
from kervan.ledger.models import Account, SubjectType
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.errors import DraftChangedError
from kervan.payment_controls.limits import release_limit
from kervan.transfers.drafts import insert_draft
from kervan.transfers.execution import execute_transfer
from kervan.transfers.models import Transfer
from kervan.transfers.schemas import TransferDraftRequest

COMPLETED_TITLE = LocalizedText(tr="Toplu ödemeniz işlendi", en="Your bulk payment was processed")
COMPLETED_BODY = LocalizedText(
    tr="{file} dosyasındaki {count} satırın sonucu hazır.",
    en="The results of the {count} rows in {file} are ready.",
)


def start_processing(transaction: Transaction, bulk_payment: BulkPayment) -> BulkPayment:
    """Hold the whole total, so that no row can run out of funds."""
    hold_id = place_hold(
        transaction,
        SubjectType.BULK_PAYMENT,
        bulk_payment.id,
        bulk_payment.account_id,
        bulk_payment.amount + bulk_payment.fee,
        bulk_payment.file_name,
    )
    return transaction.update_record(
        BulkPayment, bulk_payment, status=BulkPaymentStatus.PROCESSING, hold_id=hold_id
    )


def process_row(services: Services, row_id: str) -> None:
    try:
        services.run_in_transaction_sync(_pay_row, row_id)
    except ApiError as error:
        services.run_in_transaction_sync(_fail_row, row_id, error)


def _pay_row(transaction: Transaction, row_id: str) -> None:
    claim = _claim_row(transaction, row_id)
    if claim is None:
        return
    bulk_payment, row = claim
    request = TransferDraftRequest(
        from_account_id=bulk_payment.account_id,
        to_iban=row.iban,
        to_name=row.name,
        amount=row.amount or ZERO,
        description=row.description,
    )
    maker = load_actor(transaction, bulk_payment.maker_id)
    source = transaction.get_record(Account, bulk_payment.account_id)
    draft = insert_draft(transaction, maker, source, request)
    if draft.fee > row.fee:
        raise DraftChangedError(f"fee={draft.fee} exceeds the previewed fee={row.fee}")
    approved = transaction.update_record(Transfer, draft, approver_id=bulk_payment.approver_id)
    transfer = execute_transfer(transaction, approved)
    transaction.update_record(BulkPaymentRow, row, transfer_id=transfer.id)


def _fail_row(transaction: Transaction, row_id: str, error: ApiError) -> None:
    if claim := _claim_row(transaction, row_id):
        bulk_payment, row = claim
        release_limit(transaction, bulk_payment.id, row.amount)
        transaction.update_record(BulkPaymentRow, row, problem=get_row_problem(error))


def _claim_row(transaction: Transaction, row_id: str) -> tuple[BulkPayment, BulkPaymentRow] | None:
    """Free the row's share of the hold and count it. None if another worker has processed it."""
    row = transaction.get_record(BulkPaymentRow, row_id, lock=True)
    if row.transfer_id is not None or row.problem is not None:
        return None
    bulk_payment = transaction.get_record(BulkPayment, row.bulk_payment_id, lock=True)
    reduce_hold(transaction, str(bulk_payment.hold_id), (row.amount or ZERO) + row.fee)
    processed_count = bulk_payment.processed_count + 1
    is_last_row = processed_count == bulk_payment.payment_count
    status = BulkPaymentStatus.COMPLETED if is_last_row else BulkPaymentStatus.PROCESSING
    transaction.update_record(
        BulkPayment, bulk_payment, processed_count=processed_count, status=status
    )
    if is_last_row:
        body = COMPLETED_BODY.fill_template(file=bulk_payment.file_name, count=str(processed_count))
        notice = Notice(COMPLETED_TITLE, body, NotificationTarget.BULK_PAYMENT, bulk_payment.id)
        notify_users(transaction, [bulk_payment.maker_id], notice)
    return bulk_payment, row
