from sqlalchemy import func, or_, select

from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess, get_account_access, list_account_access
from kervan.bulk_payments.access import can_view_rows, get_visible_file, require_row_access
from kervan.bulk_payments.duplicates import find_duplicate
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, BulkPaymentStatus
from kervan.bulk_payments.payments import needs_approval
from kervan.bulk_payments.schemas import (
    BulkPaymentResponse,
    BulkPaymentSummary,
    BulkRowResponse,
    BulkRowsRequest,
    FileReading,
)
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Page
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.corrections import fetch_correction_times
from kervan.payment_controls.approval_rules import ApprovalRules
from kervan.payment_controls.signers import load_signers
from kervan.transfers.corrections import IS_CORRECTED
from kervan.transfers.models import Transfer, TransferStatus

SELECT_ROWS = select(
    BulkPaymentRow,
    Transfer.status.label("transfer_status"),
    Transfer.is_awaiting_core,
    Transfer.entry_id,
).outerjoin(Transfer)
IS_UNPAID = or_(
    BulkPaymentRow.problem.is_not(None),
    Transfer.status.in_([TransferStatus.FAILED, TransferStatus.CANCELLED]),
    IS_CORRECTED,
)
COUNT_UNPAID_ROWS = select(func.count(BulkPaymentRow.id)).outerjoin(Transfer).where(IS_UNPAID)
UNSTARTED_STATUSES = (
    BulkPaymentStatus.DRAFT,
    BulkPaymentStatus.PENDING_APPROVAL,
    BulkPaymentStatus.SCHEDULED,
)


def list_bulk_payments(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[BulkPaymentSummary]:
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    statement = select(BulkPayment).where(
        BulkPayment.customer_id == actor.customer_id,
        BulkPayment.account_id.in_(account_ids),
        BulkPayment.status != BulkPaymentStatus.DRAFT,
    )
    records, next_cursor = fetch_page(
        transaction, BulkPayment, statement, page, "ix_bulk_payments_customer_id_id"
    )
    items = [_build_summary(transaction, actor, record) for record in records]
    return Page[BulkPaymentSummary](items=items, next_cursor=next_cursor)


def get_bulk_payment(
    transaction: Transaction, actor: Actor, bulk_payment_id: str
) -> BulkPaymentResponse:
    # The lock waits for a submission in progress, so a client that polls after a lost response
    # reads the committed outcome.
    bulk_payment = get_visible_file(transaction, actor, bulk_payment_id, lock=True)
    return build_bulk_response(transaction, actor, bulk_payment)


def list_rows(
    transaction: Transaction, actor: Actor, bulk_payment_id: str, request: BulkRowsRequest
) -> Page[BulkRowResponse]:
    require_row_access(transaction, actor, get_visible_file(transaction, actor, bulk_payment_id))
    statement = SELECT_ROWS.where(
        BulkPaymentRow.bulk_payment_id == bulk_payment_id,
        BulkPaymentRow.number > int(request.cursor),
    )
    if request.needs_attention:
        statement = statement.where(or_(IS_UNPAID, BulkPaymentRow.repeated_row_number.is_not(None)))
    rows = transaction.execute(
        statement.order_by(BulkPaymentRow.number).limit(request.limit + 1)
    ).all()
    correction_times = fetch_correction_times(transaction, [row.entry_id for row in rows])
    items = []
    for row in rows[: request.limit]:
        item = BulkRowResponse.model_validate(row)
        item.corrected_at = correction_times.get(row.entry_id)
        items.append(item)
    next_cursor = str(items[-1].number) if len(rows) > request.limit else None
    return Page[BulkRowResponse](items=items, next_cursor=next_cursor)


def build_bulk_response(
    transaction: Transaction, actor: Actor, bulk_payment: BulkPayment
) -> BulkPaymentResponse:
    access = get_account_access(transaction, actor, bulk_payment.account_id)
    status = bulk_payment.status
    is_draft = status is BulkPaymentStatus.DRAFT
    has_row_access = can_view_rows(transaction, actor, bulk_payment)
    total = bulk_payment.amount + bulk_payment.fee
    shortfall = total - get_available_balance(access.account)
    has_shortfall = shortfall > 0 and (is_draft or status is BulkPaymentStatus.SCHEDULED)
    will_need_approval = is_draft and needs_approval(transaction, actor, access, bulk_payment)
    duplicate = (
        find_duplicate(transaction, actor, bulk_payment) if status in UNSTARTED_STATUSES else None
    )
    reading = bulk_payment.reading if has_row_access else None
    count_unpaid = COUNT_UNPAID_ROWS.where(BulkPaymentRow.bulk_payment_id == bulk_payment.id)
    return BulkPaymentResponse(
        **dict(_build_summary(transaction, actor, bulk_payment)),
        total=total,
        unpaid_count=transaction.execute(count_unpaid).scalar_one(),
        can_cancel=can_cancel_file(actor, access, bulk_payment),
        can_view_rows=has_row_access,
        can_repeat=has_row_access and access.can_initiate and status not in UNSTARTED_STATUSES,
        reading=FileReading.model_validate(reading) if reading else None,
        duplicate_of=_build_summary(transaction, actor, duplicate) if duplicate else None,
        shortfall=shortfall if has_shortfall else None,
        edit_count=bulk_payment.edit_count,
        will_need_approval=will_need_approval,
        lacks_approvers=will_need_approval and _lacks_approvers(transaction, bulk_payment),
        next_row_number=_get_next_row_number(transaction, bulk_payment) if is_draft else None,
    )


def can_cancel_file(actor: Actor, access: AccountAccess, bulk_payment: BulkPayment) -> bool:
    """Returns whether `actor` can cancel the file.

    The maker can cancel a `pending_approval` or `scheduled` file. An approver of the account can
    cancel only a `scheduled` one.
    """
    is_maker = bulk_payment.maker_id == actor.user_id
    if bulk_payment.status is BulkPaymentStatus.SCHEDULED:
        return is_maker or access.can_approve
    return is_maker and bulk_payment.status is BulkPaymentStatus.PENDING_APPROVAL


def _build_summary(
    transaction: Transaction, actor: Actor, bulk_payment: BulkPayment
) -> BulkPaymentSummary:
    summary = BulkPaymentSummary.model_validate(bulk_payment)
    if summary.reject_reason and not can_view_rows(transaction, actor, bulk_payment):
        summary.reject_reason = None
    return summary


def _lacks_approvers(transaction: Transaction, draft: BulkPayment) -> bool:
    signers = load_signers(transaction, draft.account_id)
    return not ApprovalRules(
        transaction, signers, draft.maker_id, draft.amount
    ).has_enough_approvers()


def _get_next_row_number(transaction: Transaction, draft: BulkPayment) -> int:
    statement = select(func.max(BulkPaymentRow.number)).where(
        BulkPaymentRow.bulk_payment_id == draft.id
    )
    return (transaction.execute(statement).scalar() or 0) + 1
