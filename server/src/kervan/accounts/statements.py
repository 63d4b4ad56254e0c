"""The time range of an account's statement, and access to one of its postings."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, select

from kervan.accounts.errors import StatementRangeError
from kervan.accounts.schemas import (
    StatementFilter,
)
from kervan.auth.actor import Actor
from kervan.auth.policy import get_account_access
from kervan.common.calendar import get_local_date, get_start_of_day
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.ledger.journal import TICK
from kervan.ledger.models import Account, Posting

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_RANGE = relativedelta(years=1)
KIND_INDEX_HINT = "FORCE INDEX (ix_postings_kind)"

SELECT_POSTING = select(Posting).where(
    Posting.account_id == bindparam("account_id"), Posting.id == bindparam("line_id")
)


@dataclass(frozen=True, slots=True)
class TimeRange:
    start: datetime
    # The range excludes `end`.
    end: datetime


def get_posting(transaction: Transaction, actor: Actor, account_id: str, line_id: str) -> Posting:
    """Return the posting `line_id` of `account_id`, which `actor` must be able to see."""
    get_account_access(transaction, actor, account_id)
    posting = transaction.fetch_one(SELECT_POSTING, account_id=account_id, line_id=int(line_id))
    if posting is None:
        raise NotFoundError("StatementLine", line_id)
    return posting


def get_time_range(
    transaction: Transaction, account: Account, request: StatementFilter
) -> TimeRange:
    """Return the time range of `request`.

    Without `from`, the range starts at EPOCH, or MAX_RANGE before the last day if `search_text` is
    set.
    """
    first_day = request.first_day
    last_day = request.last_day or get_local_date(transaction.now)
    if first_day is not None and not last_day - MAX_RANGE <= first_day <= last_day:
        raise StatementRangeError(
            f"from={first_day} must be within the year up to to={last_day}", field="from"
        )
    if first_day is None and request.search_text:
        first_day = last_day - MAX_RANGE

    # The range ends at the newest posting, so a summary and its pages both exclude later postings.
    end = (account.last_posted_at or EPOCH) + TICK
    if request.last_day is not None:
        end = min(end, get_start_of_day(last_day + timedelta(days=1)))
    return TimeRange(EPOCH if first_day is None else get_start_of_day(first_day), end)
