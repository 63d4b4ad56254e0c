"""A statement's unpaid amounts, its arrears, and the card's suspension after missed minimums."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import bindparam, select, true

from kervan.cards.statement_models import CardStatement
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.common.settings import Settings

SELECT_LATEST_STATEMENTS = select(CardStatement).where(
    CardStatement.card_id.in_(bindparam("card_ids", expanding=True)),
    CardStatement.is_latest == true(),
)


@dataclass(frozen=True, slots=True)
class Arrears:
    amount: Decimal
    # The oldest due date that was missed.
    due_date: date


def get_latest_statements(
    transaction: Transaction, card_ids: Iterable[str]
) -> dict[str, CardStatement]:
    statements = transaction.fetch_all(SELECT_LATEST_STATEMENTS, card_ids=list(card_ids))
    return {statement.card_id: statement for statement in statements}


def find_latest_statement(transaction: Transaction, card_id: str) -> CardStatement | None:
    return get_latest_statements(transaction, [card_id]).get(card_id)


def get_remaining_debt(statement: CardStatement) -> Decimal:
    return max(ZERO, statement.closing_debt - statement.paid_amount)


def get_remaining_minimum(statement: CardStatement) -> Decimal:
    return max(ZERO, statement.minimum_payment - statement.paid_amount)


def find_arrears(statement: CardStatement, today: date) -> Arrears | None:
    is_past_due = today > statement.due_date
    required_amount = statement.minimum_payment if is_past_due else statement.carried_arrears
    if statement.paid_amount >= required_amount:
        return None
    carried_date = statement.carried_arrears_date
    if carried_date is not None and statement.paid_amount < statement.carried_arrears:
        return Arrears(required_amount - statement.paid_amount, carried_date)
    return Arrears(required_amount - statement.paid_amount, statement.due_date)


def count_missed_minimums(settings: Settings, statement: CardStatement, today: date) -> int:
    """Returns the number of consecutive missed minimum payments.

    Once the count reaches `card_suspension_missed_count`, it is reset only by paying the
    statement's whole debt.
    """
    paid_date = statement.minimum_paid_date
    is_paid_on_time = paid_date is not None and paid_date <= statement.due_date
    is_missed = today > statement.due_date and not is_paid_on_time
    missed_count = statement.carried_missed_count + is_missed
    if missed_count >= settings.card_suspension_missed_count:
        return missed_count if get_remaining_debt(statement) else 0
    return 0 if is_paid_on_time else missed_count


def is_suspended(settings: Settings, statement: CardStatement, today: date) -> bool:
    missed_count = count_missed_minimums(settings, statement, today)
    return missed_count >= settings.card_suspension_missed_count


def is_statement_credit(statement: CardStatement, purchase_date: date | None) -> bool:
    """Returns whether a credit counts as a payment of `statement`.

    Every credit counts, except the refund of a purchase made after `cut_off_date`. `purchase_date`
    is None for a credit that is not a refund.
    """
    return purchase_date is None or purchase_date <= statement.cut_off_date


def record_statement_payment(
    transaction: Transaction, statement: CardStatement, amount: Decimal, payment_date: date
) -> CardStatement:
    paid_amount = statement.paid_amount + amount
    paid_date = payment_date if paid_amount >= statement.minimum_payment else None
    return transaction.update_record(
        CardStatement,
        statement,
        paid_amount=paid_amount,
        minimum_paid_date=statement.minimum_paid_date or paid_date,
    )
