from sqlalchemy import exists, select

from kervan.accounts.errors import AccountHasPendingItemError
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account


def require_no_open_bulk_payment(transaction: Transaction, account: Account) -> None:
    has_open_file = exists().where(
        BulkPayment.account_id == account.id,
        BulkPayment.status.in_([BulkPaymentStatus.SCHEDULED, BulkPaymentStatus.PROCESSING]),
    )
    if transaction.execute(select(has_open_file)).scalar_one():
        raise AccountHasPendingItemError(f"account_id={account.id} has an unpaid bulk payment")
