"""Sums postings by day ahead of time, so that a trial balance reads only the newest ones."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Date, Select, String, bindparam, func, select, type_coerce
from sqlalchemy.dialects.mysql import insert

from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account, AccountType, Posting
from kervan.trial_balance.models import AggregationCursor, DailyTotal

CURSOR_ID = "postings"
BATCH_SIZE = 50_000
# Posting ids commit out of order. By this age, every lower id has committed or rolled back.
MIN_POSTING_AGE = timedelta(hours=1)
# A named zone needs MySQL's time zone tables. Istanbul has had this offset all year since 2016.
ISTANBUL_OFFSET = "+03:00"

INSERT_CURSOR_ONCE = insert(AggregationCursor).on_duplicate_key_update(id=AggregationCursor.id)
_batch = (
    select(Posting.id, Posting.posted_at)
    .where(Posting.id > bindparam("last_posting_id"))
    .order_by(Posting.id)
    .limit(BATCH_SIZE)
    .subquery()
)
SELECT_BATCH_END = select(func.max(_batch.c.id)).where(_batch.c.posted_at < bindparam("cutoff"))
_insert_totals = insert(DailyTotal)
ADD_TOTALS = _insert_totals.on_duplicate_key_update(
    debit_total=DailyTotal.debit_total + _insert_totals.inserted.debit_total,
    credit_total=DailyTotal.credit_total + _insert_totals.inserted.credit_total,
)


def select_posting_totals(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Return a statement with the columns of DailyTotal, for the postings of `condition`."""
    local_time = func.convert_tz(Posting.posted_at, "+00:00", ISTANBUL_OFFSET)
    ledger_account = func.coalesce(Posting.bank_account, Account.type)
    is_customer_total = Posting.bank_account.is_(None) & (Account.type != AccountType.SETTLEMENT)
    keys = (
        func.date(local_time, type_=Date).label("day"),
        is_customer_total.label("is_customer_total"),
        type_coerce(ledger_account, String).label("ledger_account"),
        Posting.currency,
    )
    return (
        select(
            *keys,
            func.sum(func.greatest(-Posting.amount, 0)).label("debit_total"),
            func.sum(func.greatest(Posting.amount, 0)).label("credit_total"),
        )
        .outerjoin_from(Posting, Account)
        .where(condition)
        .group_by(*keys)
    )


def aggregate_next_batch(transaction: Transaction) -> bool:
    """Add the next postings to the daily totals, and return whether there were any."""
    transaction.execute(INSERT_CURSOR_ONCE, id=CURSOR_ID, last_posting_id=0)
    cursor = transaction.get_record(AggregationCursor, CURSOR_ID, lock=True)
    end_id = transaction.execute(
        SELECT_BATCH_END,
        last_posting_id=cursor.last_posting_id,
        cutoff=transaction.now - MIN_POSTING_AGE,
    ).scalar_one()
    if end_id is None:
        return False
    totals = select_posting_totals(Posting.id.between(cursor.last_posting_id + 1, end_id))
    transaction.execute_many(ADD_TOTALS, [row._asdict() for row in transaction.execute(totals)])
    transaction.update_record(AggregationCursor, cursor, last_posting_id=end_id)
    return True
