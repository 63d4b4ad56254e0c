from collections.abc import Iterator
from contextlib import contextmanager

from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError


@contextmanager
def roll_back_on_api_error(transaction: Transaction) -> Iterator[None]:
    """Roll back to a savepoint if the block raises an ApiError, and re-raise the error.

    `with begin_nested()` would roll back on any error. A deadlock discards the savepoint, so that
    rollback would fail and hide the deadlock error from the retry loop.
    """
    savepoint = transaction.connection.begin_nested()
    try:
        yield
    except ApiError:
        savepoint.rollback()
        raise
    savepoint.commit()
