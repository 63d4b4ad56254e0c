"""Keyset paging, newest first."""

from collections.abc import Sequence
from typing import Annotated

from fastapi import Query
from pydantic import Field
from sqlalchemy import Select

from kervan.common.database.transaction import EntityT, Transaction
from kervan.common.schemas import Id, Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class PageRequest(Schema):
    cursor: Id | None = None
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageRequest, Query()]


def force_index(
    statement: Select[EntityT], model: type[EntityT], index_name: str
) -> Select[EntityT]:
    """Add a FORCE INDEX hint, for a query of one customer's rows with `ORDER BY id LIMIT`.

    Without it, MySQL scans the primary key across all customers if that customer has many rows.
    """
    return statement.with_hint(model, f"FORCE INDEX ({index_name})")


def fetch_page(
    transaction: Transaction,
    model: type[EntityT],
    statement: Select[EntityT],
    page: PageRequest,
    index_name: str | None = None,
) -> tuple[Sequence[EntityT], str | None]:
    """Return one page of `statement` and the cursor of the next."""
    if index_name is not None:
        statement = force_index(statement, model, index_name)
    if page.cursor is not None:
        statement = statement.where(model.id < page.cursor)
    records = transaction.fetch_all(statement.order_by(model.id.desc()).limit(page.limit + 1))
    has_next_page = len(records) > page.limit
    return records[: page.limit], records[page.limit - 1].id if has_next_page else None
