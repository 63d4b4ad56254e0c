"""Saving orders whose first run falls due while the other operations contend for the account."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

from sqlalchemy import exists, func, select, update

from kervan.common.calendar import get_local_date
from kervan.common.money import Currency
from kervan.saving_orders.models import SavingOrder, SavingRun
from kervan.trading.models import FxTrade, FxTradeStatus

QUANTITY = Decimal("0.02")
HAS_UNSTARTED_ORDER = exists().where(SavingOrder.run_count == 0)
SELECT_TRADES = select(FxTrade).join(SavingRun)
SELECT_RUN_COUNTS = (
    select(SavingOrder.id, func.count(SavingRun.id)).outerjoin(SavingRun).group_by(SavingOrder.id)
)
SELECT_STORED_TOTALS = select(
    SavingOrder.id, SavingOrder.saved_quantity, SavingOrder.total_cost
).where((SavingOrder.saved_quantity != 0) | (SavingOrder.total_cost != 0))
SELECT_TRADE_TOTALS = (
    select(
        SavingRun.order_id, func.sum(FxTrade.to_amount), func.sum(FxTrade.from_amount + FxTrade.tax)
    )
    .join(FxTrade)
    .where(FxTrade.status == FxTradeStatus.COMPLETED)
    .group_by(SavingRun.order_id)
)


async def create_saving_order(client):
    owner = client.random.choice(client.customers.individuals)
    body = {
        "fromAccountId": owner.account.id,
        "toAccountId": owner.accounts[Currency.XAU].id,
        "quantity": QUANTITY,
        "goalQuantity": QUANTITY,
        "frequency": "weekly",
        "startDate": get_local_date(datetime.now(UTC)) + timedelta(weeks=1),
    }
    await client.post_idempotent(owner.user, "/saving-orders", body)


async def backdate_saving_orders(cluster):
    """Make the first run of each new order due yesterday."""
    today = get_local_date(datetime.now(UTC))
    yesterday = today - timedelta(days=1)
    await cluster.execute_statement(
        update(SavingOrder)
        .where(SavingOrder.run_count == 0, SavingOrder.next_date > today)
        .values(start_date=yesterday, next_date=yesterday)
    )


def record_saving_runs(connection, history):
    """Expect one run of each order, and the postings of its trade if it had the funds."""
    for order_id, run_count in connection.execute(SELECT_RUN_COUNTS):
        if run_count != 1:
            history.violations.append(f"saving order_id={order_id} has run_count={run_count}")
    for trade in connection.execute(SELECT_TRADES):
        history.record_change(trade.id, trade.from_account_id, -trade.from_amount - trade.tax)
        history.record_change(trade.id, trade.to_account_id, QUANTITY)


def fetch_saving_totals(connection):
    """Return the sums of the completed trades and the stored totals, both keyed by order id."""
    return tuple(
        {order_id: (quantity, cost) for order_id, quantity, cost in connection.execute(statement)}
        for statement in (SELECT_TRADE_TOTALS, SELECT_STORED_TOTALS)
    )
