from sqlalchemy import exists, select

from kervan.accounts.errors import AccountHasPendingItemError
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus


def require_no_active_schedule(transaction: Transaction, account: Account) -> None:
    has_schedule = exists().where(
        ScheduledTransfer.customer_id == account.customer_id,
        ScheduledTransfer.from_account_id == account.id,
        ScheduledTransfer.status == ScheduleStatus.ACTIVE,
    )
    if transaction.execute(select(has_schedule)).scalar_one():
        raise AccountHasPendingItemError(f"account_id={account.id} has a scheduled transfer")
