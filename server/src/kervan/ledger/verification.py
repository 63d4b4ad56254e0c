"""Checks the ledger's invariants. Each check is one statement, so it is safe on a live system."""

from sqlalchemy import Connection, bindparam, func, select
from sqlalchemy.orm import aliased

from kervan.ledger.models import Account, Hold, HoldStatus, Posting

IS_UNCHECKED = Posting.id > bindparam("checked_posting_id")

_earlier = aliased(Posting)
# Without the hint and an ORDER BY on both index columns, MySQL sorts all of an account's postings.
_select_latest_balance = (
    select(_earlier.balance_after)
    .with_hint(_earlier, "FORCE INDEX (uq_postings_statement)")
    .order_by(_earlier.account_id.desc(), _earlier.posted_at.desc())
    .limit(1)
)
_posted_balance = func.coalesce(
    _select_latest_balance.where(_earlier.account_id == Account.id).scalar_subquery(), 0
)
_hold_total = (
    select(func.coalesce(func.sum(Hold.amount), 0))
    .where(Hold.account_id == Account.id, Hold.status == HoldStatus.ACTIVE)
    .scalar_subquery()
)
_unchecked = (
    select(
        Posting.id,
        Posting.account_id,
        Posting.amount,
        Posting.balance_after,
        func.lag(Posting.balance_after)
        .over(partition_by=Posting.account_id, order_by=Posting.posted_at)
        .label("balance_before"),
    )
    .with_hint(Posting, "FORCE INDEX (PRIMARY)")
    .where(IS_UNCHECKED, Posting.account_id.is_not(None))
    .subquery()
)
_checked_balance = _select_latest_balance.where(
    _earlier.account_id == _unchecked.c.account_id, _earlier.id <= bindparam("checked_posting_id")
).scalar_subquery()
_running_total = (
    func.coalesce(_unchecked.c.balance_before, _checked_balance, 0) + _unchecked.c.amount
)
_unchecked_entries = (
    select(Posting.entry_id)
    .with_hint(Posting, "FORCE INDEX (PRIMARY)")
    .where(IS_UNCHECKED)
    .distinct()
    .subquery()
)

CHECKS = {
    "entry_id={} in currency={} sums to {}": (
        select(Posting.entry_id, Posting.currency, func.sum(Posting.amount))
        .join(_unchecked_entries, _unchecked_entries.c.entry_id == Posting.entry_id)
        .group_by(Posting.entry_id, Posting.currency)
        .having(func.sum(Posting.amount) != 0)
    ),
    "posting_id={} has balance_after={} but the running total is {}": (
        select(_unchecked.c.id, _unchecked.c.balance_after, _running_total).where(
            _unchecked.c.balance_after.is_distinct_from(_running_total)
        )
    ),
    # If the check above passes, the latest `balance_after` equals the sum of the postings.
    "account_id={} has balance={} but its postings sum to {}": (
        select(Account.id, Account.balance, _posted_balance).where(
            Account.balance != _posted_balance
        )
    ),
    "account_id={} has blocked={} but its active holds sum to {}": (
        select(Account.id, Account.blocked, _hold_total).where(Account.blocked != _hold_total)
    ),
}


def find_ledger_violations(connection: Connection, checked_posting_id: int = 0) -> list[str]:
    """Check every account, and the postings after `checked_posting_id`."""
    return [
        template.format(*row)
        for template, statement in CHECKS.items()
        for row in connection.execute(statement, {"checked_posting_id": checked_posting_id})
    ]
