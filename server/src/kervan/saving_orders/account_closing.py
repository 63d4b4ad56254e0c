from sqlalchemy import exists, or_, select

from kervan.accounts.errors import AccountHasPendingItemError
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account
from kervan.saving_orders.models import SavingOrder, SavingOrderStatus


def require_no_saving_order(transaction: Transaction, account: Account) -> None:
    has_order = exists().where(
        SavingOrder.customer_id == account.customer_id,
        SavingOrder.status == SavingOrderStatus.ACTIVE,
        or_(SavingOrder.from_account_id == account.id, SavingOrder.to_account_id == account.id),
    )
    if transaction.execute(select(has_order)).scalar_one():
        raise AccountHasPendingItemError(f"account_id={account.id} has a saving order")
