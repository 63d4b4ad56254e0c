"""Checks the ledger's invariants. Each check is one statement, so it is safe on a live system."""

from sqlalchemy import Connection, func, select

from kervan.ledger.models import Account, Hold, HoldStatus, Posting

_posting_total = (
    select(func.coalesce(func.sum(Posting.amount), 0))
    .where(Posting.account_id == Account.id)
    .scalar_subquery()
)
_hold_total = (
    select(func.coalesce(func.sum(Hold.amount), 0))
    .where(Hold.account_id == Account.id, Hold.status == HoldStatus.ACTIVE)
    .scalar_subquery()
)
_running_totals = (
    select(
        Posting.id,
        Posting.balance_after,
        func.sum(Posting.amount)
        .over(partition_by=Posting.account_id, order_by=Posting.posted_at, rows=(None, 0))
        .label("total"),
    )
    .where(Posting.account_id.is_not(None))
    .subquery()
)

CHECKS = {
    "entry_id={} in currency={} sums to {}": (
        select(Posting.entry_id, Posting.currency, func.sum(Posting.amount))
        .group_by(Posting.entry_id, Posting.currency)
        .having(func.sum(Posting.amount) != 0)
    ),
    "account_id={} has balance={} but its postings sum to {}": (
        select(Account.id, Account.balance, _posting_total).where(Account.balance != _posting_total)
    ),
    "account_id={} has blocked={} but its active holds sum to {}": (
        select(Account.id, Account.blocked, _hold_total).where(Account.blocked != _hold_total)
    ),
    "posting_id={} has balance_after={} but the running total is {}": (
        select(_running_totals).where(_running_totals.c.balance_after != _running_totals.c.total)
    ),
}


def find_ledger_violations(connection: Connection) -> list[str]:
    return [
        template.format(*row)
        for template, statement in CHECKS.items()
        for row in connection.execute(statement)
    ]
