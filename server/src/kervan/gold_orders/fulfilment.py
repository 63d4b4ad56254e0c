"""Staff actions on an order: prepare it, deliver it against the delivery code, or cancel it."""

from collections.abc import Sequence

from sqlalchemy import select

from kervan.common.audit import record_audit_event
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.gold_orders.delivery_codes import verify_delivery_code
from kervan.gold_orders.errors import GoldOrderStatusError
from kervan.gold_orders.models import OPEN_STATUSES, GoldOrder, GoldOrderStatus
from kervan.gold_orders.service import refund_order
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users

PREVIOUS_STATUSES = {
    GoldOrderStatus.PREPARING: GoldOrderStatus.PLACED,
    GoldOrderStatus.READY: GoldOrderStatus.PREPARING,
    GoldOrderStatus.DELIVERED: GoldOrderStatus.READY,
}
TITLES = {
    GoldOrderStatus.PREPARING: LocalizedText(
        tr="Siparişiniz hazırlanıyor", en="Your order is being prepared"
    ),
    GoldOrderStatus.READY: LocalizedText(tr="Siparişiniz hazır", en="Your order is ready"),
    GoldOrderStatus.DELIVERED: LocalizedText(
        tr="Siparişiniz teslim edildi", en="Your order was delivered"
    ),
}
BODIES = {
    GoldOrderStatus.PREPARING: LocalizedText(
        tr="{grams} gr külçe altınınız kasadan çıkarılıyor.",
        en="Your {grams} g of gold is being taken from the vault.",
    ),
    GoldOrderStatus.READY: LocalizedText(
        tr="{grams} gr külçe altınınızı uygulamadaki teslimat koduyla alabilirsiniz.",
        en="Show the delivery code in the app to receive your {grams} g of gold.",
    ),
    GoldOrderStatus.DELIVERED: LocalizedText(
        tr="{grams} gr külçe altınınız teslim edildi.", en="You received your {grams} g of gold."
    ),
}
CANCELLED_TITLE = LocalizedText(tr="Siparişiniz iptal edildi", en="Your order was cancelled")
CANCELLED_BODY = LocalizedText(
    tr="Külçe altın siparişinizi iptal ettik ve ödediğiniz {amount} tutarını iade ettik.",
    en="We cancelled your order for gold bars and refunded the {amount} that you paid.",
)


def list_orders(
    transaction: Transaction, reference: str, page: PageRequest
) -> tuple[Sequence[GoldOrder], str | None]:
    """Return the open orders, or the order that has `reference` whatever its status."""
    conditions = (
        (GoldOrder.reference == reference, GoldOrder.status != GoldOrderStatus.DRAFT)
        if reference
        else (GoldOrder.status.in_(OPEN_STATUSES),)
    )
    return fetch_page(transaction, GoldOrder, select(GoldOrder).where(*conditions), page)


def get_placed_order(transaction: Transaction, order_id: str) -> GoldOrder:
    order = transaction.get_record(GoldOrder, order_id)
    if order.status is GoldOrderStatus.DRAFT:
        raise NotFoundError("GoldOrder", order_id)
    return order


def advance_order(
    transaction: Transaction,
    staff_user_id: str | None,
    order_id: str,
    status: GoldOrderStatus,
    delivery_code: str = "",
) -> None:
    """Advance the order to `status`, its next one. Only `delivered` requires `delivery_code`."""
    order = transaction.get_record(GoldOrder, order_id, lock=True)
    if order.status is not PREVIOUS_STATUSES.get(status):
        raise GoldOrderStatusError(f"status={order.status} cannot change to status={status}")
    if status is GoldOrderStatus.DELIVERED:
        verify_delivery_code(transaction, order, delivery_code)

    _store_status(transaction, order, status)
    record_audit_event(
        transaction,
        f"gold_order.{status}",
        actor_id=staff_user_id,
        customer_id=order.customer_id,
        subject_id=order.id,
    )
    body = BODIES[status].fill_template(grams=str(order.bar_grams * order.quantity))
    notice = Notice(TITLES[status], body, NotificationTarget.GOLD_ORDER, order.id)
    notify_users(transaction, [order.user_id], notice)


def cancel_open_order(
    transaction: Transaction, staff_user_id: str, order_id: str, reason: str
) -> None:
    order = transaction.get_record(GoldOrder, order_id, lock=True)
    if order.status not in OPEN_STATUSES:
        raise GoldOrderStatusError(f"order_id={order_id} has status={order.status}")
    refund_order(transaction, order)
    record_audit_event(
        transaction,
        "gold_order.cancelled",
        actor_id=staff_user_id,
        customer_id=order.customer_id,
        subject_id=order.id,
        details={"amount": str(order.amount), "currency": order.currency, "staff_reason": reason},
    )
    body = CANCELLED_BODY.fill_template(amount=localize_money(order.amount, order.currency))
    notice = Notice(CANCELLED_TITLE, body, NotificationTarget.GOLD_ORDER, order.id)
    notify_users(transaction, [order.user_id], notice)


def _store_status(transaction: Transaction, order: GoldOrder, status: GoldOrderStatus) -> None:
    if status is GoldOrderStatus.PREPARING:
        transaction.update_record(GoldOrder, order, status=status, preparing_at=transaction.now)
    elif status is GoldOrderStatus.READY:
        transaction.update_record(GoldOrder, order, status=status, ready_at=transaction.now)
    else:
        transaction.update_record(GoldOrder, order, status=status, delivered_at=transaction.now)
