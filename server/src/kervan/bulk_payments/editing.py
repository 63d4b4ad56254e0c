"""Copies an earlier file into a new draft, and edits drafts. Every edit is safe to retry."""

from collections.abc import Sequence

from sqlalchemy import bindparam, delete, select, update

from kervan.auth.actor import Actor
from kervan.bulk_payments import drafts
from kervan.bulk_payments.access import get_visible_file, require_row_access
from kervan.bulk_payments.errors import BulkPaymentStatusError
from kervan.bulk_payments.file_format import ParsedRow
from kervan.bulk_payments.layouts import LIMITS
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, BulkPaymentStatus
from kervan.bulk_payments.payment_dates import require_payment_date
from kervan.bulk_payments.queries import build_bulk_response
from kervan.bulk_payments.schemas import BulkOptionsRequest, BulkPaymentResponse, BulkRowRequest
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.files.sheets import FileEmptyError, require_at_most

SELECT_FILE_ROWS = (
    select(BulkPaymentRow)
    .where(BulkPaymentRow.bulk_payment_id == bindparam("bulk_payment_id"))
    .order_by(BulkPaymentRow.number)
)
UPDATE_ROW = update(BulkPaymentRow).where(BulkPaymentRow.id == bindparam("row_id"))


def repeat_file(
    transaction: Transaction, actor: Actor, bulk_payment_id: str
) -> BulkPaymentResponse:
    """Copies all rows, failed ones included, and validates and prices them again."""
    earlier = get_visible_file(transaction, actor, bulk_payment_id)
    require_row_access(transaction, actor, earlier)
    if earlier.status is BulkPaymentStatus.DRAFT:
        raise BulkPaymentStatusError(f"bulk_payment_id={bulk_payment_id} is still a draft")
    rows = [
        ParsedRow(row.number, row.name, row.iban, row.description, row.amount)
        for row in _list_rows(transaction, earlier)
    ]
    content = drafts.DraftContent(earlier.account_id, earlier.file_name, rows, earlier.is_payroll)
    return drafts.insert_draft(transaction, actor, content)


def set_options(
    transaction: Transaction, actor: Actor, draft_id: str, request: BulkOptionsRequest
) -> BulkPaymentResponse:
    draft = _lock_editable_draft(transaction, actor, draft_id)
    if request.payment_date != draft.payment_date:
        require_payment_date(transaction, request.payment_date)
    changed = transaction.update_record(
        BulkPayment, draft, is_payroll=request.is_payroll, payment_date=request.payment_date
    )
    return _record_edit(transaction, actor, changed)


def put_row(
    transaction: Transaction, actor: Actor, draft_id: str, number: int, request: BulkRowRequest
) -> BulkPaymentResponse:
    draft = _lock_editable_draft(transaction, actor, draft_id)
    source = drafts.get_source_account(transaction, actor, draft.account_id)
    parsed = ParsedRow(number, request.name, request.iban, request.description, request.amount)
    rows = drafts.build_rows(transaction, actor, source, draft.id, [parsed])
    _delete_row(transaction, draft, number)
    transaction.insert_records(rows)
    return _record_edit(transaction, actor, _update_totals(transaction, draft))


def remove_row(
    transaction: Transaction, actor: Actor, draft_id: str, number: int
) -> BulkPaymentResponse:
    draft = _lock_editable_draft(transaction, actor, draft_id)
    _delete_row(transaction, draft, number)
    return _record_edit(transaction, actor, _update_totals(transaction, draft))


def _lock_editable_draft(transaction: Transaction, actor: Actor, draft_id: str) -> BulkPayment:
    """Locks and returns `actor`'s draft, even an expired one: an edit restarts its expiry time."""
    draft = transaction.get_record(BulkPayment, draft_id, lock=True)
    if draft.maker_id != actor.user_id:
        raise NotFoundError("BulkPayment", draft_id)
    if draft.status is not BulkPaymentStatus.DRAFT:
        raise BulkPaymentStatusError(f"draft_id={draft_id} is already submitted")
    return draft


def _list_rows(transaction: Transaction, bulk_payment: BulkPayment) -> Sequence[BulkPaymentRow]:
    return transaction.fetch_all(SELECT_FILE_ROWS, bulk_payment_id=bulk_payment.id)


def _delete_row(transaction: Transaction, draft: BulkPayment, number: int) -> None:
    transaction.execute(
        delete(BulkPaymentRow).where(
            BulkPaymentRow.bulk_payment_id == draft.id, BulkPaymentRow.number == number
        )
    )


def _update_totals(transaction: Transaction, draft: BulkPayment) -> BulkPayment:
    rows = _list_rows(transaction, draft)
    if not rows:
        raise FileEmptyError(f"draft_id={draft.id} would have no row left")
    require_at_most("row_count", len(rows), LIMITS.max_row_count)
    repeated_numbers = drafts.find_repeated_rows(rows)
    changes = [
        {"row_id": row.id, "repeated_row_number": repeated_numbers.get(row.number)}
        for row in rows
        if row.repeated_row_number != repeated_numbers.get(row.number)
    ]
    transaction.execute_many(UPDATE_ROW, changes)
    return transaction.update_record(BulkPayment, draft, **drafts.calculate_totals(rows))


def _record_edit(transaction: Transaction, actor: Actor, draft: BulkPayment) -> BulkPaymentResponse:
    edited = transaction.update_record(
        BulkPayment, draft, edit_count=draft.edit_count + 1, edited_at=transaction.now
    )
    return build_bulk_response(transaction, actor, edited)
