"""The credit cards whose minimum payment is overdue."""

from dataclasses import dataclass

from sqlalchemy import select, true

from kervan.cards import arrears
from kervan.cards.models import Card
from kervan.cards.statement_models import CardStatement
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction


@dataclass(frozen=True, slots=True)
class OverdueCard:
    customer_id: str
    statement: CardStatement
    overdue: arrears.Arrears
    overdue_day_count: int
    is_suspended: bool


def list_overdue_cards(
    transaction: Transaction, page: PageRequest, customer_id: str | None = None
) -> tuple[list[OverdueCard], str | None]:
    today = get_local_date(transaction.now)
    query = (
        select(CardStatement)
        .join(Card)
        .where(
            CardStatement.is_latest == true(),
            (CardStatement.paid_amount < CardStatement.carried_arrears)
            | (
                (CardStatement.due_date < today)
                & (CardStatement.paid_amount < CardStatement.minimum_payment)
            ),
        )
    )
    if customer_id is not None:
        query = query.where(Card.customer_id == customer_id)
    statements, next_cursor = fetch_page(transaction, CardStatement, query, page)
    owners = select(Card.id, Card.customer_id).where(
        Card.id.in_([row.card_id for row in statements])
    )
    customer_ids = {row.id: row.customer_id for row in transaction.execute(owners)}
    cards = [
        OverdueCard(
            customer_id=customer_ids[statement.card_id],
            statement=statement,
            overdue=overdue,
            overdue_day_count=(today - overdue.due_date).days,
            is_suspended=arrears.is_suspended(transaction.settings, statement, today),
        )
        for statement in statements
        if (overdue := arrears.find_arrears(statement, today))
    ]
    return cards, next_cursor
