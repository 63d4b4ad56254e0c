"""Starts and ends terms. Callers hold the lock of the participation."""

from datetime import date
from decimal import Decimal

from sqlalchemy import bindparam, select

from kervan.common.database.transaction import Transaction
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.participation import rules
from kervan.participation.models import Participation, ParticipationTerm, ParticipationTermStatus
from kervan.participation.pools import get_unit_value
from kervan.participation.rules import Pool, Profit

SELECT_LATEST_TERM = (
    select(ParticipationTerm)
    .where(ParticipationTerm.participation_id == bindparam("participation_id"))
    .order_by(ParticipationTerm.start_date.desc())
    .limit(1)
)


def get_pool(participation: Participation) -> Pool:
    return Pool(participation.currency, participation.term_months)


def get_latest_term(transaction: Transaction, participation: Participation) -> ParticipationTerm:
    [term] = transaction.fetch_all(SELECT_LATEST_TERM, participation_id=participation.id)
    return term


def calculate_term_profit(term: ParticipationTerm, unit_value: Decimal) -> Profit:
    gross_profit = rules.calculate_claim(term.units, unit_value) - term.principal
    return rules.apply_withholding(gross_profit, term.withholding_rate)


def start_term(
    transaction: Transaction, participation: Participation, principal: Decimal, start_date: date
) -> None:
    pool = get_pool(participation)
    conditions = rules.get_conditions(transaction.settings, pool)
    unit_value = get_unit_value(transaction, pool, start_date)
    transaction.insert_record(
        ParticipationTerm(
            participation_id=participation.id,
            start_date=start_date,
            maturity_date=rules.get_maturity_date(start_date, pool.term_months),
            principal=principal,
            sharing_ratio=conditions.sharing_ratio,
            withholding_rate=conditions.withholding_rate,
            opening_unit_value=unit_value,
            units=rules.calculate_units(principal, unit_value),
        )
    )


def end_term(
    transaction: Transaction,
    participation: Participation,
    term: ParticipationTerm,
    closing_date: date,
) -> Profit:
    """Ends `term` and posts its profit or loss. Before maturity, only a loss is posted."""
    unit_value = get_unit_value(transaction, get_pool(participation), closing_date)
    is_mature = closing_date >= term.maturity_date
    profit = calculate_term_profit(term, unit_value)
    if not is_mature:
        profit = rules.forfeit_profit(profit)

    account_id, currency = str(participation.account_id), participation.currency
    kind = PostingKind.PROFIT_SHARE if profit.gross > 0 else PostingKind.PARTICIPATION_LOSS
    lines = [
        Line(account_id, profit.gross, currency, kind),
        Line(BankAccount.PARTICIPATION_POOL, -profit.gross, currency, kind),
        Line(account_id, -profit.withholding, currency, PostingKind.TAX),
        Line(BankAccount.TAX, profit.withholding, currency, PostingKind.TAX),
    ]
    post_journal_entry(transaction, SubjectType.PARTICIPATION, participation.id, lines)
    transaction.update_record(
        ParticipationTerm,
        term,
        status=ParticipationTermStatus.MATURED if is_mature else ParticipationTermStatus.WITHDRAWN,
        closing_date=closing_date,
        closing_unit_value=unit_value,
        gross_profit=profit.gross,
        withholding=profit.withholding,
    )
    return profit
