"""Maintains an order's totals. A trade is added in the transaction that completes it."""

from sqlalchemy import bindparam, select

from kervan.common.database.transaction import Transaction
from kervan.rates.prices import round_rate
from kervan.saving_orders.models import SavingOrder, SavingRun
from kervan.saving_orders.schemas import NO_PROGRESS, SavingProgress
from kervan.trading.models import FxTrade

SELECT_ORDER_ID = select(SavingRun.order_id).where(SavingRun.trade_id == bindparam("trade_id"))


def add_completed_trade(
    transaction: Transaction, order: SavingOrder, trade: FxTrade
) -> SavingOrder:
    """Returns `order` with `trade` in its totals. The caller must hold the order's row lock."""
    return transaction.update_record(
        SavingOrder,
        order,
        saved_quantity=order.saved_quantity + trade.to_amount,
        total_cost=order.total_cost + trade.from_amount + trade.tax,
    )


def add_approved_trade(transaction: Transaction, trade_id: str) -> None:
    """Adds the trade to the order whose run submitted it, if any, even if that order has ended."""
    if order := _lock_order_of_trade(transaction, trade_id):
        add_completed_trade(transaction, order, transaction.get_record(FxTrade, trade_id))


def remove_corrected_trade(transaction: Transaction, trade_id: str) -> None:
    """Subtracts the trade from its order, if any. An order that reached its goal stays ended."""
    if order := _lock_order_of_trade(transaction, trade_id):
        trade = transaction.get_record(FxTrade, trade_id)
        transaction.update_record(
            SavingOrder,
            order,
            saved_quantity=order.saved_quantity - trade.to_amount,
            total_cost=order.total_cost - trade.from_amount - trade.tax,
        )


def build_progress(order: SavingOrder) -> SavingProgress:
    if not order.saved_quantity:
        return NO_PROGRESS
    return SavingProgress(
        quantity=order.saved_quantity,
        cost=order.total_cost,
        average_cost=round_rate(order.total_cost / order.saved_quantity),
    )


def is_goal_reached(order: SavingOrder) -> bool:
    return order.goal_quantity is not None and order.saved_quantity >= order.goal_quantity


def _lock_order_of_trade(transaction: Transaction, trade_id: str) -> SavingOrder | None:
    order_id = transaction.execute(SELECT_ORDER_ID, trade_id=trade_id).scalar_one_or_none()
    return None if order_id is None else transaction.get_record(SavingOrder, order_id, lock=True)
