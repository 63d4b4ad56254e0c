"""Fixed-window rate limits, counted in the database so that they hold across processes."""

import math
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.crypto import hash_with_key
from kervan.common.database.models import Entity
from kervan.common.database.transaction import Transaction
from kervan.common.errors import RateLimitedError


class RateLimitWindow(Entity, kw_only=True):
    """The use count of one window. `id` is a keyed hash of the limit's name and subject."""

    __tablename__ = "rate_limit_windows"

    use_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


INSERT_WINDOW_IF_MISSING = insert(RateLimitWindow).on_duplicate_key_update(id=RateLimitWindow.id)
SELECT_WINDOW = select(RateLimitWindow).where(RateLimitWindow.id == bindparam("window_id"))


def consume_rate_limit(
    transaction: Transaction, name: str, subject: str, limit: int, period: timedelta
) -> None:
    """Count one use of `name` by `subject`. Raise if that exceeds `limit` uses per `period`."""
    now = transaction.now
    window_id = hash_with_key(transaction.settings, name, subject)
    transaction.execute(
        INSERT_WINDOW_IF_MISSING, id=window_id, use_count=0, expires_at=now + period
    )
    window = transaction.get_record(RateLimitWindow, window_id, lock=True)
    if window.expires_at <= now:
        transaction.update_record(RateLimitWindow, window, use_count=1, expires_at=now + period)
    elif window.use_count < limit:
        transaction.update_record(RateLimitWindow, window, use_count=window.use_count + 1)
    else:
        raise _build_error(name, limit, window.expires_at - now)


def require_unused_rate_limit(
    transaction: Transaction, name: str, subject: str, limit: int
) -> None:
    """Raise if `limit` is exhausted, without counting a use."""
    window_id = hash_with_key(transaction.settings, name, subject)
    window = transaction.fetch_one(SELECT_WINDOW, window_id=window_id)
    if window is not None and window.expires_at > transaction.now and window.use_count >= limit:
        raise _build_error(name, limit, window.expires_at - transaction.now)


def _build_error(name: str, limit: int, remaining_time: timedelta) -> RateLimitedError:
    return RateLimitedError(
        f"name={name} reached limit={limit}",
        retry_after_seconds=math.ceil(remaining_time.total_seconds()),
    )
