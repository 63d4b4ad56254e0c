"""Reads a credit card's statements and changes its cut-off day."""

from datetime import date, timedelta

from sqlalchemy import select

from kervan.auth.actor import Actor, record_user_action
from kervan.cards import arrears
from kervan.cards.access import get_card_access, get_card_record, get_credit_card_access
from kervan.cards.models import Card
from kervan.cards.periods import ONE_DAY, get_cut_off_date, get_open_period
from kervan.cards.restrictions import require_open_card
from kervan.cards.statement_lines import list_lines
from kervan.cards.statement_models import CardStatement
from kervan.cards.statement_schemas import (
    CardStatementDetailResponse,
    CardStatementResponse,
    CardStatementStatus,
    CutOffDayRequest,
)
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.common.schemas import Page

# Keeps repeated changes of the cut-off day from postponing a statement for ever.
MAX_PERIOD_LENGTH = timedelta(days=45)


def list_statements(
    transaction: Transaction, actor: Actor, card_id: str, page: PageRequest
) -> Page[CardStatementResponse]:
    get_card_access(transaction, actor, card_id)
    query = select(CardStatement).where(CardStatement.card_id == card_id)
    statements, next_cursor = fetch_page(
        transaction, CardStatement, query, page, "ix_card_statements_card_id_id"
    )
    today = get_local_date(transaction.now)
    items = [build_statement_response(statement, today) for statement in statements]
    return Page[CardStatementResponse](items=items, next_cursor=next_cursor)


def get_statement(
    transaction: Transaction, actor: Actor, statement_id: str
) -> CardStatementDetailResponse:
    statement = get_card_record(transaction, actor, CardStatement, statement_id)
    return CardStatementDetailResponse(
        **dict(build_statement_response(statement, get_local_date(transaction.now))),
        holder_name=statement.holder_name,
        address=statement.address,
        last_four_digits=statement.last_four_digits,
        credit_limit=statement.credit_limit,
        next_cut_off_date=statement.next_cut_off_date,
        next_due_date=statement.next_due_date,
        lines=list_lines(
            transaction, statement.card_id, statement.period_start_date, statement.cut_off_date
        ),
    )


def set_cut_off_day(
    transaction: Transaction, actor: Actor, card_id: str, request: CutOffDayRequest
) -> None:
    """Changes the cut-off day.

    The open period ends on the new day unless it has already ended or would exceed
    MAX_PERIOD_LENGTH. In those cases the change applies from the next period.
    """
    card = get_credit_card_access(transaction, actor, card_id).card
    require_open_card(card)
    today = get_local_date(transaction.now)
    start_date, cut_off_date = get_open_period(card, today)
    latest = arrears.find_latest_statement(transaction, card.id)
    earliest_date = today if latest is None else max(today, latest.due_date + ONE_DAY)
    new_date = get_cut_off_date(request.cut_off_day, earliest_date)
    can_move = today <= cut_off_date and new_date - start_date <= MAX_PERIOD_LENGTH
    transaction.update_record(
        Card,
        card,
        cut_off_day=request.cut_off_day,
        period_start_date=start_date,
        next_cut_off_date=new_date if can_move else cut_off_date,
    )
    record_user_action(
        transaction, actor, "card.updated", card.id, cut_off_day=str(request.cut_off_day)
    )


def build_statement_response(statement: CardStatement, today: date) -> CardStatementResponse:
    overdue = arrears.find_arrears(statement, today) if statement.is_latest else None
    return CardStatementResponse(
        id=statement.id,
        card_id=statement.card_id,
        status=CardStatementStatus.OVERDUE if overdue else _get_payment_status(statement),
        period_start_date=statement.period_start_date,
        cut_off_date=statement.cut_off_date,
        due_date=statement.due_date,
        opening_debt=statement.opening_debt,
        charge_total=statement.charge_total,
        credit_total=statement.credit_total,
        closing_debt=statement.closing_debt,
        total_due=max(ZERO, statement.closing_debt),
        minimum_payment=statement.minimum_payment,
        paid_amount=statement.paid_amount,
        remaining_due=arrears.get_remaining_debt(statement),
        remaining_minimum=arrears.get_remaining_minimum(statement),
        overdue_amount=overdue.amount if overdue else ZERO,
    )


def _get_payment_status(statement: CardStatement) -> CardStatementStatus:
    if not arrears.get_remaining_debt(statement):
        return CardStatementStatus.PAID
    if not statement.is_latest:
        return CardStatementStatus.CARRIED_OVER
    if arrears.get_remaining_minimum(statement):
        return CardStatementStatus.UNPAID
    return CardStatementStatus.MINIMUM_PAID
