from sqlalchemy import exists, select

from kervan.accounts.errors import AccountHasPendingItemError
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account, AccountType
from kervan.participation.errors import AccountReceivesPayoutError
from kervan.participation.models import Participation, ParticipationStatus


def require_no_running_term(transaction: Transaction, account: Account) -> None:
    """Raises for a participation account, which closes only by withdrawal or at maturity."""
    if account.type is AccountType.PARTICIPATION:
        raise AccountHasPendingItemError(f"account_id={account.id} has a running term")


def require_no_maturity_payout(transaction: Transaction, account: Account) -> None:
    has_instruction = exists().where(
        Participation.payout_account_id == account.id,
        Participation.status == ParticipationStatus.OPEN,
    )
    if transaction.execute(select(has_instruction)).scalar_one():
        raise AccountReceivesPayoutError(f"account_id={account.id} receives a maturity payout")
