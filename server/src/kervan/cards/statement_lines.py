"""Statement lines: the transactions and installments billed to a primary credit card."""

from datetime import date
from typing import Any

from sqlalchemy import CompoundSelect, Date, String, bindparam, null, select, union_all

from kervan.cards.models import Card, CardTransaction, Installment
from kervan.cards.statement_schemas import CardStatementLineResponse
from kervan.common.database.transaction import Transaction

_card_id = bindparam("card_id", type_=String)
_dates = (bindparam("first_date", type_=Date), bindparam("last_date", type_=Date))
_purchase_columns = (
    CardTransaction.id.label("transaction_id"),
    CardTransaction.kind,
    CardTransaction.purchase_date,
    CardTransaction.merchant_name,
    CardTransaction.category,
    CardTransaction.installment_count,
    CardTransaction.original_amount,
    CardTransaction.original_currency,
)
SELECT_BILLED_CARD_IDS = union_all(
    select(Card.id).where(Card.id == _card_id),
    select(Card.id).where(Card.primary_card_id == _card_id),
)
SELECT_LINES: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(
        *_purchase_columns,
        CardTransaction.billing_date.label("date"),
        CardTransaction.billed_amount.label("amount"),
        null().label("installment_index"),
    ).where(
        CardTransaction.card_id.in_(bindparam("card_ids", expanding=True)),
        CardTransaction.billing_date.between(*_dates),
        CardTransaction.billed_amount != 0,
    ),
    select(*_purchase_columns, Installment.due_date, Installment.amount, Installment.index)
    .join(CardTransaction)
    .where(
        Installment.card_id == _card_id,
        Installment.due_date.between(*_dates),
        Installment.amount > 0,
    ),
).order_by("date", "transaction_id", "installment_index")


def list_lines(
    transaction: Transaction, card_id: str, first_date: date, last_date: date = date.max
) -> list[CardStatementLineResponse]:
    """Returns the lines in the date range, oldest first. A closed period's lines never change."""
    card_ids = transaction.execute(SELECT_BILLED_CARD_IDS, card_id=card_id).scalars().all()
    rows = transaction.execute(
        SELECT_LINES, card_id=card_id, card_ids=card_ids, first_date=first_date, last_date=last_date
    )
    return [CardStatementLineResponse.model_validate(row) for row in rows]
