"""Early withdrawal, which pays out the whole balance and closes the account."""

from kervan.auth.actor import Actor, record_user_action
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.participation import errors
from kervan.participation.models import Participation, ParticipationStatus, ParticipationTerm
from kervan.participation.payouts import (
    close_participation,
    lock_payout_account,
    require_payout_permission,
)
from kervan.participation.pools import get_unit_value
from kervan.participation.queries import build_participation_response, get_account_participation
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
    term = get_running_term(transaction, participation)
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
    require_payout_permission(transaction, actor, account_id)
    term = get_running_term(transaction, participation)
    lock_payout_account(transaction, actor, participation, request.to_account_id)

    profit = end_term(transaction, participation, term, get_local_date(transaction.now))
    amount = term.principal + profit.net
    if amount != request.payout_amount:
        raise errors.WithdrawalAmountChangedError(f"the payout is now payout_amount={amount}")
    participation = close_participation(transaction, participation, request.to_account_id, amount)
    record_user_action(
        transaction,
        actor,
        "participation.withdrawn",
        participation.id,
        amount=str(amount),
        currency=participation.currency,
    )
    return build_participation_response(transaction, participation)


def get_running_term(transaction: Transaction, participation: Participation) -> ParticipationTerm:
    if participation.status is not ParticipationStatus.OPEN:
        raise errors.ParticipationStatusError(f"participation_id={participation.id} is withdrawn")
    term = get_latest_term(transaction, participation)
    # The term has matured but the worker has not settled it. A withdrawal now would bypass the
    # settlement of its profit.
    if term.maturity_date <= get_local_date(transaction.now):
        raise errors.MaturityPendingError(f"term_id={term.id} has matured and is not settled yet")
    return term
