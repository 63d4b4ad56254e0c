"""Checks access to a bulk payment and to its rows."""

from kervan.auth.actor import Actor
from kervan.auth.policy import get_account_access
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.payment_controls.salaries import can_view_payroll


def get_visible_file(
    transaction: Transaction, actor: Actor, bulk_payment_id: str, *, lock: bool = False
) -> BulkPayment:
    record = transaction.get_record(BulkPayment, bulk_payment_id, lock=lock)
    is_others_draft = record.status is BulkPaymentStatus.DRAFT and record.maker_id != actor.user_id
    if is_others_draft or record.customer_id != actor.customer_id:
        raise NotFoundError("BulkPayment", bulk_payment_id)
    get_account_access(transaction, actor, record.account_id)
    return record


def can_view_rows(transaction: Transaction, actor: Actor, bulk_payment: BulkPayment) -> bool:
    return not bulk_payment.is_payroll or can_view_payroll(
        transaction, actor, bulk_payment.id, bulk_payment.maker_id
    )


def require_row_access(transaction: Transaction, actor: Actor, bulk_payment: BulkPayment) -> None:
    if not can_view_rows(transaction, actor, bulk_payment):
        raise ForbiddenError(f"user_id={actor.user_id} cannot see the rows of this payroll")
