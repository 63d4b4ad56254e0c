from sqlalchemy import bindparam, select

from kervan.accounts.errors import AccountHasGoldOrderError
from kervan.common.database.transaction import Transaction
from kervan.gold_orders.models import OPEN_STATUSES, GoldOrder
from kervan.ledger.models import Account

SELECT_OPEN_ORDER = (
    select(GoldOrder)
    .where(GoldOrder.account_id == bindparam("account_id"), GoldOrder.status.in_(OPEN_STATUSES))
    .limit(1)
)


def require_no_open_gold_order(transaction: Transaction, account: Account) -> None:
    if order := transaction.fetch_one(SELECT_OPEN_ORDER, account_id=account.id):
        raise AccountHasGoldOrderError(f"account_id={account.id} paid for order_id={order.id}")
