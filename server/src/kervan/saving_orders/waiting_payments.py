"""Lists, cancels and reassigns the saving orders of a maker who loses payment permission."""

from sqlalchemy import select

from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.payment_controls.waiting_payments import (
    WaitingPayment,
    WaitingPaymentKind,
    WaitingPayments,
)
from kervan.rates.current import get_current_rates
from kervan.saving_orders.estimates import estimate_debit, format_counterparty
from kervan.saving_orders.models import SavingOrder, SavingOrderStatus
from kervan.saving_orders.runs import end_order


def _lock_active_orders(transaction: Transaction, maker_id: str) -> list[WaitingPayment]:
    statement = select(SavingOrder).where(
        SavingOrder.customer_id == transaction.get_record(User, maker_id).customer_id,
        SavingOrder.status == SavingOrderStatus.ACTIVE,
        SavingOrder.maker_id == maker_id,
    )
    rates = get_current_rates(transaction)
    return [
        WaitingPayment(
            WaitingPaymentKind.SAVING_ORDER,
            order.id,
            order.from_account_id,
            format_counterparty(order),
            estimate_debit(transaction.settings, order, rates[order.currency]),
            Currency.TRY,
            order.next_date,
        )
        for order in transaction.fetch_all(statement.with_for_update())
    ]


def _cancel_order(transaction: Transaction, order_id: str) -> None:
    order = transaction.get_record(SavingOrder, order_id)
    end_order(transaction, order, SavingOrderStatus.CANCELLED)


def _reassign_order(transaction: Transaction, order_id: str, admin_id: str) -> None:
    order = transaction.get_record(SavingOrder, order_id)
    transaction.update_record(SavingOrder, order, maker_id=admin_id)


ACTIVE_SAVING_ORDERS = WaitingPayments(_lock_active_orders, _cancel_order, _reassign_order)
