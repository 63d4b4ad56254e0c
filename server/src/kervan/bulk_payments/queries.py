from sqlalchemy import func, or_, select

from kervan.auth.actor import Actor
from kervan.auth.policy import get_account_access, list_account_access
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, BulkPaymentStatus
from kervan.bulk_payments.schemas import (
    BulkPaymentResponse,
    BulkPaymentSummary,
    BulkRowResponse,
    BulkRowsRequest,
)
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.ledger.accounts import get_available_balance
from kervan.payment_controls.limits import exceeds_limit
from kervan.transfers.models import Transfer, TransferStatus

SELECT_ROWS = select(
    BulkPaymentRow, Transfer.status.label("transfer_status"), Transfer.is_awaiting_core
).outerjoin(Transfer)
IS_UNPAID = or_(
    BulkPaymentRow.problem.is_not(None),
    Transfer.status.in_([TransferStatus.FAILED, TransferStatus.CANCELLED]),
)
COUNT_UNPAID_ROWS = select(func.count(BulkPaymentRow.id)).outerjoin(Transfer).where(IS_UNPAID)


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
    items = [BulkPaymentSummary.model_validate(record) for record in records]
    return Page[BulkPaymentSummary](items=items, next_cursor=next_cursor)


def get_bulk_payment(
    transaction: Transaction, actor: Actor, bulk_payment_id: str
) -> BulkPaymentResponse:
    # The lock waits for a submission in progress, so a lost response is resolved correctly.
    bulk_payment = _get_visible_record(transaction, actor, bulk_payment_id, lock=True)
    return describe_bulk_payment(transaction, actor, bulk_payment)


def list_rows(
    transaction: Transaction, actor: Actor, bulk_payment_id: str, request: BulkRowsRequest
) -> Page[BulkRowResponse]:
    _get_visible_record(transaction, actor, bulk_payment_id, lock=False)
    statement = SELECT_ROWS.where(
        BulkPaymentRow.bulk_payment_id == bulk_payment_id,
        BulkPaymentRow.number > int(request.cursor),
    )
    if request.needs_attention:
        statement = statement.where(or_(IS_UNPAID, BulkPaymentRow.repeated_row_number.is_not(None)))
    rows = transaction.execute(
        statement.order_by(BulkPaymentRow.number).limit(request.limit + 1)
    ).all()
    items = [BulkRowResponse.model_validate(row) for row in rows[: request.limit]]
    next_cursor = str(items[-1].number) if len(rows) > request.limit else None
    return Page[BulkRowResponse](items=items, next_cursor=next_cursor)


def describe_bulk_payment(
    transaction: Transaction, actor: Actor, bulk_payment: BulkPayment
) -> BulkPaymentResponse:
    access = get_account_access(transaction, actor, bulk_payment.account_id)
    is_draft = bulk_payment.status is BulkPaymentStatus.DRAFT
    is_waiting = bulk_payment.status is BulkPaymentStatus.PENDING_APPROVAL
    total = bulk_payment.amount + bulk_payment.fee
    shortfall = total - get_available_balance(access.account)
    count_unpaid = COUNT_UNPAID_ROWS.where(BulkPaymentRow.bulk_payment_id == bulk_payment.id)
    return BulkPaymentResponse(
        **dict(BulkPaymentSummary.model_validate(bulk_payment)),
        total=total,
        unpaid_count=transaction.execute(count_unpaid).scalar_one(),
        can_cancel=is_waiting and bulk_payment.maker_id == actor.user_id,
        will_need_approval=is_draft
        and exceeds_limit(transaction, actor, access, bulk_payment.amount),
        shortfall=shortfall if is_draft and shortfall > 0 else None,
    )


def _get_visible_record(
    transaction: Transaction, actor: Actor, bulk_payment_id: str, *, lock: bool
) -> BulkPayment:
    record = transaction.get_record(BulkPayment, bulk_payment_id, lock=lock)
    is_others_draft = record.status is BulkPaymentStatus.DRAFT and record.maker_id != actor.user_id
    visible_ids = {access.account.id for access in list_account_access(transaction, actor)}
    if is_others_draft or record.account_id not in visible_ids:
        raise NotFoundError("BulkPayment", bulk_payment_id)
    return record
