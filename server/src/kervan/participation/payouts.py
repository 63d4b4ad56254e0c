"""Moves money out of a participation account, which its caller has locked."""

from decimal import Decimal

from kervan.accounts.service import can_take_payments
from kervan.auth.actor import Actor
from kervan.auth.policy import get_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, AccountStatus, PostingKind, SubjectType
from kervan.participation.errors import WithdrawalAccountError
from kervan.participation.models import Participation, ParticipationStatus


def require_payout_permission(transaction: Transaction, actor: Actor, account_id: str) -> None:
    if not get_account_access(transaction, actor, account_id).can_initiate:
        raise ForbiddenError(f"user_id={actor.user_id} cannot initiate on account_id={account_id}")


def lock_payout_account(
    transaction: Transaction, actor: Actor, participation: Participation, to_account_id: str
) -> None:
    """Locks the participation's account and `to_account_id`.

    Raises unless `to_account_id` is visible to `actor` and is an open current account in the
    participation's currency.
    """
    get_account_access(transaction, actor, to_account_id)
    target = lock_accounts(transaction, [str(participation.account_id), to_account_id])[
        to_account_id
    ]
    if not can_take_payments(target) or target.currency is not participation.currency:
        raise WithdrawalAccountError(
            f"to_account_id={target.id} is not an open current account in {participation.currency}",
            field="toAccountId",
        )


def post_payout(
    transaction: Transaction, participation: Participation, to_account_id: str, amount: Decimal
) -> None:
    kind, currency = PostingKind.PARTICIPATION_WITHDRAWAL, participation.currency
    lines = [
        Line(str(participation.account_id), -amount, currency, kind),
        Line(to_account_id, amount, currency, kind),
    ]
    post_journal_entry(transaction, SubjectType.PARTICIPATION, participation.id, lines)


def close_participation(
    transaction: Transaction, participation: Participation, to_account_id: str, balance: Decimal
) -> Participation:
    post_payout(transaction, participation, to_account_id, balance)
    account = transaction.get_record(Account, str(participation.account_id), lock=True)
    transaction.update_record(Account, account, status=AccountStatus.CLOSED)
    return transaction.update_record(
        Participation,
        participation,
        status=ParticipationStatus.WITHDRAWN,
        to_account_id=to_account_id,
        payout_amount=balance,
    )
