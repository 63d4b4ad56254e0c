from sqlalchemy import ColumnElement, Select, or_, select

from kervan.auth.actor import Actor
from kervan.auth.models import Permission, Role
from kervan.auth.policy import Capability, has_capability
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.gold_orders.delivery_codes import derive_delivery_code
from kervan.gold_orders.models import GoldOrder, GoldOrderStatus
from kervan.gold_orders.schemas import GoldOrderResponse


def list_orders(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[GoldOrderResponse]:
    statement = _select_visible_orders(actor, GoldOrder.status != GoldOrderStatus.DRAFT)
    orders, next_cursor = fetch_page(
        transaction, GoldOrder, statement, page, "ix_gold_orders_customer_id_id"
    )
    items = [build_gold_order_response(actor, order) for order in orders]
    return Page[GoldOrderResponse](items=items, next_cursor=next_cursor)


def get_order(transaction: Transaction, actor: Actor, order_id: str) -> GoldOrderResponse:
    # The lock waits for a submission in progress, so a client that lost the response reads the
    # final status.
    order = lock_visible_order(transaction, actor, order_id)
    response = build_gold_order_response(actor, order)
    if order.status is GoldOrderStatus.READY and order.user_id == actor.user_id:
        response.delivery_code = derive_delivery_code(transaction.settings, order)
    return response


def lock_visible_order(transaction: Transaction, actor: Actor, order_id: str) -> GoldOrder:
    statement = _select_visible_orders(actor, GoldOrder.id == order_id)
    order = transaction.fetch_one(statement.with_for_update())
    if order is None:
        raise NotFoundError("GoldOrder", order_id)
    return order


def can_manage_order(actor: Actor, order: GoldOrder) -> bool:
    is_responsible = order.user_id == actor.user_id or actor.role is Role.ADMIN
    return is_responsible and has_capability(actor, Capability.PAY)


def build_gold_order_response(actor: Actor, order: GoldOrder) -> GoldOrderResponse:
    response = GoldOrderResponse.model_validate(order)
    response.source_id = order.card_id or order.account_id
    response.can_cancel = order.status is GoldOrderStatus.PLACED and can_manage_order(actor, order)
    return response


def _select_visible_orders(actor: Actor, condition: ColumnElement[bool]) -> Select[GoldOrder]:
    """Select the customer's orders that match `condition` and are visible to `actor`.

    A company user sees their own orders and those paid from an account that they can see.
    """
    statement = select(GoldOrder).where(GoldOrder.customer_id == actor.customer_id, condition)
    if not actor.is_corporate:
        return statement
    account_ids = select(Permission.account_id).where(Permission.user_id == actor.user_id)
    return statement.where(
        or_(GoldOrder.user_id == actor.user_id, GoldOrder.account_id.in_(account_ids))
    )
