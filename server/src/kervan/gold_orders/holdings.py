"""Gold that is paid for but undelivered. It is in no account, but counts as a customer asset."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from itertools import accumulate

from sqlalchemy import bindparam, func, select, union

from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.gold_orders.models import OPEN_STATUSES, GoldOrder
from kervan.ledger.models import Account

CONDITIONS_BY_INDEX = {
    "ix_gold_orders_account_id_status": GoldOrder.status.in_(OPEN_STATUSES),
    "ix_gold_orders_account_id_delivered_at": GoldOrder.delivered_at > bindparam("since"),
    "ix_gold_orders_account_id_cancelled_at": GoldOrder.cancelled_at > bindparam("since"),
}
_select_placed_orders = select(
    GoldOrder.id,
    (GoldOrder.bar_grams * GoldOrder.quantity).label("grams"),
    GoldOrder.placed_at,
    func.coalesce(GoldOrder.delivered_at, GoldOrder.cancelled_at).label("closed_at"),
).where(
    GoldOrder.account_id.in_(bindparam("account_ids", expanding=True)),
    GoldOrder.placed_at.is_not(None),
)
# With OR instead of UNION, MySQL reads every order of the accounts.
SELECT_ORDERS_OPEN_SINCE = union(
    *(
        _select_placed_orders.with_hint(GoldOrder, f"FORCE INDEX ({index_name})").where(condition)
        for index_name, condition in CONDITIONS_BY_INDEX.items()
    )
)


def list_undelivered_grams(
    transaction: Transaction, accounts: Sequence[Account], times: Sequence[datetime]
) -> list[Decimal]:
    """Return, for each of `times`, the grams that `accounts` had paid for and not received."""
    orders = transaction.execute(
        SELECT_ORDERS_OPEN_SINCE, account_ids=[account.id for account in accounts], since=min(times)
    ).all()
    changes = sorted(
        [(order.placed_at, order.grams) for order in orders]
        + [(order.closed_at, -order.grams) for order in orders if order.closed_at is not None]
    )
    change_times = [time for time, _ in changes]
    # `totals[n]` is the undelivered amount after the first n changes.
    totals = list(accumulate((grams for _, grams in changes), initial=ZERO))
    return [totals[bisect_right(change_times, time)] for time in times]
