from typing import Any

from sqlalchemy import FromClause, Select, case
from sqlalchemy.orm import QueryableAttribute

from kervan.cards.models import CardTransaction
from kervan.ledger.models import SubjectType


def join_card_transactions(
    statement: Select[*tuple[Any, ...]], postings: FromClause, *columns: QueryableAttribute[Any]
) -> Select[*tuple[Any, ...]]:
    """Add `columns` of CardTransaction to `statement`. They are NULL for other `postings`."""
    # The key is NULL for any other subject type, so MySQL skips the index lookup for that row.
    card_transaction_id = case(
        (postings.c.subject_type == SubjectType.CARD_TRANSACTION, postings.c.subject_id)
    )
    return statement.add_columns(*columns).outerjoin_from(
        postings, CardTransaction, CardTransaction.id == card_transaction_id
    )
