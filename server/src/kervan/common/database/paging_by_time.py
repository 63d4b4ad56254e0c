"""Keyset paging by a time column, for lists that are filtered by that column."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import EntityT, Transaction


def fetch_page_by_time(
    transaction: Transaction,
    model: type[EntityT],
    time_column: InstrumentedAttribute[datetime],
    statement: Select[EntityT],
    page: PageRequest,
    index_name: str,
) -> tuple[Sequence[EntityT], str | None]:
    """Like `fetch_page`, but order by `time_column` and then by id. The cursor is still an id.

    `index_name` must end with `time_column`, so that a page reads no row outside the time range.
    """
    if page.cursor is not None:
        select_cursor_time = select(time_column).where(model.id == page.cursor)
        cursor_time = transaction.execute(select_cursor_time).scalar()
        if cursor_time is None:
            return [], None
        statement = statement.where(
            time_column <= cursor_time, or_(time_column < cursor_time, model.id < page.cursor)
        )
    first_page = page.model_copy(update={"cursor": None})
    return fetch_page(
        transaction, model, statement.order_by(time_column.desc()), first_page, index_name
    )
