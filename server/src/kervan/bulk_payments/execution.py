"""Pays an authorised file. Rows commit in batches, so a restart resumes at the next batch."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import bindparam, select

from kervan.auth.actor import Actor, load_actor
from kervan.bulk_payments.drafts import get_row_problem
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, BulkPaymentStatus
from kervan.bulk_payments.payment_dates import is_dated_ahead
from kervan.common.calendar import get_local_date
from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.money import ZERO
from kervan.common.references import derive_reference
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import lock_open_account
from kervan.ledger.holds import place_hold, reduce_hold
from kervan.ledger.models import Account, SubjectType
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.limits import release_limit
from kervan.transfers.drafts import insert_draft
from kervan.transfers.execution import execute_transfer
from kervan.transfers.models import Transfer, TransferPurpose
from kervan.transfers.payroll_funds import debit_payroll, refund_payroll
from kervan.transfers.schemas import TransferDraftRequest

# Kept small because the paying account is locked for the duration of a batch.
BATCH_ROW_COUNT = 20
SELECT_UNPROCESSED_ROWS = (
    select(BulkPaymentRow)
    .where(
        BulkPaymentRow.bulk_payment_id == bindparam("bulk_payment_id"),
        BulkPaymentRow.transfer_id.is_(None),
        BulkPaymentRow.problem.is_(None),
    )
    .order_by(BulkPaymentRow.number)
    .limit(BATCH_ROW_COUNT)
)

COMPLETED_TITLE = LocalizedText(tr="Toplu ödemeniz işlendi", en="Your bulk payment was processed")
COMPLETED_BODY = LocalizedText(
    tr="{file} dosyasındaki {count} satırın sonucu hazır.",
    en="The results of the {count} rows in {file} are ready.",
)


def start_file(transaction: Transaction, bulk_payment: BulkPayment) -> BulkPayment:
    """Schedules a file with a future date, or starts paying it.

    Starting holds the total, or debits it for a payroll, so that no row can fail for lack of funds.
    """
    account = lock_open_account(transaction, bulk_payment.account_id)
    if is_dated_ahead(transaction, bulk_payment):
        return transaction.update_record(
            BulkPayment, bulk_payment, status=BulkPaymentStatus.SCHEDULED
        )
    amount, fee, file_name = bulk_payment.amount, bulk_payment.fee, bulk_payment.file_name
    hold_id = None
    if bulk_payment.is_payroll:
        debit_payroll(transaction, bulk_payment.id, account, amount, fee, file_name)
    else:
        hold_id = place_hold(
            transaction,
            SubjectType.BULK_PAYMENT,
            bulk_payment.id,
            account.id,
            amount + fee,
            file_name,
        )
    return transaction.update_record(
        BulkPayment, bulk_payment, status=BulkPaymentStatus.PROCESSING, hold_id=hold_id
    )


def get_audit_details(bulk_payment: BulkPayment) -> dict[str, str]:
    return {
        "amount": str(bulk_payment.amount),
        "currency": bulk_payment.currency,
        "counterparty": bulk_payment.file_name,
    }


def pay_next_rows(transaction: Transaction, bulk_payment_id: str) -> bool:
    """Pays one batch of rows. Returns True if the next batch should run immediately."""
    bulk_payment = transaction.get_record(BulkPayment, bulk_payment_id, lock=True)
    if bulk_payment.status is not BulkPaymentStatus.PROCESSING:
        return False
    transaction.get_record(Account, bulk_payment.account_id, lock=True)
    unprocessed_rows = transaction.fetch_all(
        SELECT_UNPROCESSED_ROWS, bulk_payment_id=bulk_payment_id
    )
    rows = _skip_rows_of_locked_accounts(transaction, unprocessed_rows)
    if not rows:
        return False
    if bulk_payment.hold_id is not None:
        reduce_hold(transaction, bulk_payment.hold_id, _sum_rows(rows))
    maker = load_actor(transaction, bulk_payment.maker_id)
    failed_rows = []
    for row in rows:
        try:
            with roll_back_on_api_error(transaction):
                _pay_row(transaction, maker, bulk_payment, row)
        except ApiError as error:
            release_limit(transaction, bulk_payment.id, row.amount)
            transaction.update_record(BulkPaymentRow, row, problem=get_row_problem(error))
            failed_rows.append(row)
    if bulk_payment.is_payroll and failed_rows:
        refund_payroll(
            transaction, bulk_payment.id, bulk_payment.account_id, _sum_rows(failed_rows)
        )
    return _record_progress(transaction, bulk_payment, len(rows))


def _sum_rows(rows: Sequence[BulkPaymentRow]) -> Decimal:
    return sum(((row.amount or ZERO) + row.fee for row in rows), ZERO)


def _skip_rows_of_locked_accounts(
    transaction: Transaction, rows: Sequence[BulkPaymentRow]
) -> list[BulkPaymentRow]:
    """Locks the recipients' accounts and returns `rows`, minus those whose account is locked.

    Waiting for another transaction's lock would keep the other accounts locked meanwhile. Skipped
    rows stay unprocessed, so a later batch pays them.
    """
    recipients = select(Account.id, Account.iban).where(
        Account.iban.in_({row.iban for row in rows})
    )
    ibans_by_id = dict(transaction.execute(recipients).all())
    lock_available = (
        select(Account.id).where(Account.id.in_(ibans_by_id)).with_for_update(skip_locked=True)
    )
    available_ids = set(transaction.execute(lock_available).scalars())
    locked_ibans = {
        iban for account_id, iban in ibans_by_id.items() if account_id not in available_ids
    }
    return [row for row in rows if row.iban not in locked_ibans]


def _pay_row(
    transaction: Transaction,
    maker: Actor,
    bulk_payment: BulkPayment,
    row: BulkPaymentRow,
) -> None:
    source = transaction.get_record(Account, bulk_payment.account_id)
    request = TransferDraftRequest(
        from_account_id=source.id,
        to_iban=row.iban,
        to_name=row.name,
        amount=row.amount or ZERO,
        description=row.description,
        purpose=TransferPurpose.EMPLOYEE if bulk_payment.is_payroll else None,
    )
    draft = insert_draft(transaction, maker, source, request, is_payroll=bulk_payment.is_payroll)
    upload_date = get_local_date(bulk_payment.created_at)
    approved = transaction.update_record(
        Transfer,
        draft,
        # The previewed fee applies, even if the tariff has changed since the preview.
        fee=row.fee,
        approver_id=bulk_payment.approver_id,
        bulk_payment_id=bulk_payment.id,
        reference=derive_reference(upload_date, bulk_payment.id, str(row.number)),
    )
    transfer = execute_transfer(transaction, approved)
    transaction.update_record(BulkPaymentRow, row, transfer_id=transfer.id)


def _record_progress(transaction: Transaction, bulk_payment: BulkPayment, row_count: int) -> bool:
    """Adds `row_count` to `processed_count`. Returns True if unprocessed rows remain."""
    processed_count = bulk_payment.processed_count + row_count
    is_complete = processed_count == bulk_payment.payment_count
    status = BulkPaymentStatus.COMPLETED if is_complete else BulkPaymentStatus.PROCESSING
    transaction.update_record(
        BulkPayment, bulk_payment, processed_count=processed_count, status=status
    )
    if is_complete:
        body = COMPLETED_BODY.fill_template(file=bulk_payment.file_name, count=str(processed_count))
        notice = Notice(COMPLETED_TITLE, body, NotificationTarget.BULK_PAYMENT, bulk_payment.id)
        notify_users(transaction, [bulk_payment.maker_id], notice)
    return not is_complete
