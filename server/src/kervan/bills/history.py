"""Reads submitted payments, and cancels one that is pending approval."""

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.policy import Capability, has_capability, list_account_access
from kervan.bills.errors import BillPaymentStatusError
from kervan.bills.execution import PENDING_BILL_PAYMENTS, record_payment_action
from kervan.bills.models import BillPayment, BillPaymentStatus
from kervan.bills.schemas import BillPaymentListRequest, BillPaymentResponse
from kervan.bills.subscriptions import get_own_subscription
from kervan.common.database.paging import fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.schemas import Page
from kervan.payment_controls.approval_requests import cancel_approval_request


def list_payments(
    transaction: Transaction, actor: Actor, request: BillPaymentListRequest
) -> Page[BillPaymentResponse]:
    statement = select(BillPayment).where(
        BillPayment.customer_id == actor.customer_id,
        BillPayment.account_id.in_(_list_visible_account_ids(transaction, actor)),
        BillPayment.status != BillPaymentStatus.DRAFT,
    )
    index_name = "ix_bill_payments_customer_id_id"
    if request.subscription_id is not None:
        index_name = "ix_bill_payments_customer_id_biller_id_subscriber_number"
        subscription = get_own_subscription(transaction, actor, request.subscription_id)
        statement = statement.where(
            BillPayment.biller_id == subscription.biller_id,
            BillPayment.subscriber_number == subscription.subscriber_number,
        )
    payments, cursor = fetch_page(transaction, BillPayment, statement, request, index_name)
    items = [build_payment_response(actor, payment) for payment in payments]
    return Page(items=items, next_cursor=cursor)


def get_payment(transaction: Transaction, actor: Actor, payment_id: str) -> BillPaymentResponse:
    return build_payment_response(actor, _get_visible_payment(transaction, actor, payment_id))


def cancel_payment(transaction: Transaction, actor: Actor, payment_id: str) -> BillPaymentResponse:
    """Cancels a payment that is pending approval. Idempotent."""
    payment = _get_visible_payment(transaction, actor, payment_id)
    if payment.maker_id != actor.user_id:
        raise ForbiddenError(f"user_id={actor.user_id} cannot cancel payment_id={payment_id}")
    if payment.status is BillPaymentStatus.PENDING_APPROVAL:
        cancel_approval_request(transaction, payment_id)
        payment = PENDING_BILL_PAYMENTS.cancel_subject(transaction, payment_id)
        record_payment_action(transaction, actor, payment)
    elif payment.status is not BillPaymentStatus.CANCELLED:
        raise BillPaymentStatusError(f"payment_id={payment_id} has status={payment.status}")
    return build_payment_response(actor, payment)


def build_payment_response(actor: Actor, payment: BillPayment) -> BillPaymentResponse:
    response = BillPaymentResponse.model_validate(payment)
    response.can_cancel = (
        payment.status is BillPaymentStatus.PENDING_APPROVAL
        and payment.maker_id == actor.user_id
        and has_capability(actor, Capability.PAY)
    )
    return response


def _get_visible_payment(transaction: Transaction, actor: Actor, payment_id: str) -> BillPayment:
    payment = transaction.get_record(BillPayment, payment_id)
    is_other_users_draft = (
        payment.status is BillPaymentStatus.DRAFT and payment.maker_id != actor.user_id
    )
    account_ids = _list_visible_account_ids(transaction, actor)
    if is_other_users_draft or payment.account_id not in account_ids:
        raise NotFoundError("BillPayment", payment_id)
    return payment


def _list_visible_account_ids(transaction: Transaction, actor: Actor) -> list[str]:
    accesses = list_account_access(transaction, actor, with_credit_cards=True)
    return [access.account.id for access in accesses]
