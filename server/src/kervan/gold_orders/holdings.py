"""Gold that is paid for but undelivered. It is in no account, but counts as a customer asset."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

from sqlalchemy import bindparam, or_, select

from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.gold_orders.models import OPEN_STATUSES, GoldOrder
from kervan.ledger.models import Account

SELECT_ORDERS_OPEN_SINCE = select(GoldOrder).where(
    GoldOrder.account_id.in_(bindparam("account_ids", expanding=True)),
    or_(
        GoldOrder.status.in_(OPEN_STATUSES),
        GoldOrder.delivered_at > bindparam("since"),
        GoldOrder.cancelled_at > bindparam("since"),
    ),
)


def list_undelivered_grams(
    transaction: Transaction, accounts: Sequence[Account], times: Sequence[datetime]
) -> list[Decimal]:
    """Return, for each of `times`, the grams that `accounts` had paid for and not received."""
    orders = transaction.fetch_all(
        SELECT_ORDERS_OPEN_SINCE, account_ids=[account.id for account in accounts], since=min(times)
    )
    return [
        ZERO + sum(order.bar_grams * order.quantity for order in orders if _is_open(order, time))
        for time in times
    ]


def _is_open(order: GoldOrder, time: datetime) -> bool:
    closed_at = order.delivered_at or order.cancelled_at
    is_placed = order.placed_at is not None and order.placed_at <= time
    return is_placed and (closed_at is None or time < closed_at)
