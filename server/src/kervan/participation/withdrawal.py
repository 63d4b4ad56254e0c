"""Early withdrawal: the whole balance leaves, and the account closes."""

from kervan.accounts.service import can_take_payments
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import get_account_access
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.money import ZERO
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, AccountStatus, PostingKind, SubjectType
from kervan.participation import errors
from kervan.participation.models import Participation, ParticipationStatus, ParticipationTerm
from kervan.participation.pools import get_unit_value
from kervan.participation.queries import describe_participation, get_account_participation
from kervan.participation.rules import forfeit_profit
from kervan.participation.schemas import (
    ParticipationResponse,
    WithdrawalQuoteResponse,
    WithdrawalRequest,
)
from kervan.participation.terms import calculate_term_profit, end_term, get_latest_term, get_pool


def quote_withdrawal(
    transaction: Transaction, actor: Actor, account_id: str
) -> WithdrawalQuoteResponse:
    participation = get_account_participation(transaction, actor, account_id)
    term = _get_withdrawable_term(transaction, participation)
    today = get_local_date(transaction.now)
    profit = calculate_term_profit(
        term, get_unit_value(transaction, get_pool(participation), today)
    )
    loss = abs(forfeit_profit(profit).gross)
    return WithdrawalQuoteResponse(
        principal=term.principal,
        forfeited_profit=max(profit.net, ZERO),
        loss=loss,
        payout_amount=term.principal - loss,
    )


def withdraw_participation(
    transaction: Transaction, actor: Actor, account_id: str, request: WithdrawalRequest
) -> ParticipationResponse:
    participation = get_account_participation(transaction, actor, account_id, lock=True)
    if not get_account_access(transaction, actor, account_id).can_initiate:
        raise ForbiddenError(f"user_id={actor.user_id} cannot initiate on account_id={account_id}")
    get_account_access(transaction, actor, request.to_account_id)
    accounts = lock_accounts(transaction, [account_id, request.to_account_id])
    target, currency = accounts[request.to_account_id], participation.currency
    term = _get_withdrawable_term(transaction, participation)
    if not can_take_payments(target) or target.currency is not currency:
        raise errors.WithdrawalAccountError(
            f"to_account_id={target.id} is not an open current account in currency={currency}",
            field="toAccountId",
        )

    profit = end_term(transaction, participation, term, get_local_date(transaction.now))
    amount = term.principal + profit.net
    if amount != request.payout_amount:
        raise errors.WithdrawalAmountChangedError(f"the payout is now payout_amount={amount}")
    kind = PostingKind.PARTICIPATION_WITHDRAWAL
    lines = [Line(account_id, -amount, currency, kind), Line(target.id, amount, currency, kind)]
    post_journal_entry(transaction, SubjectType.PARTICIPATION, participation.id, lines)
    transaction.update_record(Account, accounts[account_id], status=AccountStatus.CLOSED)
    participation = transaction.update_record(
        Participation,
        participation,
        status=ParticipationStatus.WITHDRAWN,
        to_account_id=target.id,
        payout_amount=amount,
    )
    record_user_action(
        transaction,
        actor,
        "participation.withdrawn",
        participation.id,
        amount=str(amount),
        currency=currency,
    )
    return describe_participation(transaction, participation)


def _get_withdrawable_term(
    transaction: Transaction, participation: Participation
) -> ParticipationTerm:
    if participation.status is not ParticipationStatus.OPEN:
        raise errors.ParticipationStatusError(f"participation_id={participation.id} is withdrawn")
    term = get_latest_term(transaction, participation)
    # The customer has earned this term's profit, and must not forfeit it to a late worker.
    if term.maturity_date <= get_local_date(transaction.now):
        raise errors.MaturityPendingError(f"term_id={term.id} has matured and is not settled yet")
    return term
