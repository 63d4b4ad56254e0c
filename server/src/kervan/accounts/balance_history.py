"""Reads past balances from `balance_after`, in a time that does not depend on the posting count."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import CompoundSelect, and_, bindparam, func, literal, select, union_all

from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.ledger.models import Account, Posting

# Without this hint, the optimizer sometimes reads all of an account's postings via another index.
STATEMENT_INDEX_HINT = "FORCE INDEX (uq_postings_statement)"


def get_balances_before(
    transaction: Transaction, accounts: Sequence[Account], times: Sequence[datetime]
) -> dict[str, list[Decimal]]:
    """Return, by account id, the balance just before each of `times`, with one statement."""
    balances = {account.id: [account.balance] * len(times) for account in accounts}
    changed_ids = [
        account.id
        for account in accounts
        if account.last_posted_at is not None and account.last_posted_at >= min(times)
    ]
    if changed_ids:
        balances |= {account_id: [ZERO] * len(times) for account_id in changed_ids}
        parameters = {f"time_{index}": time for index, time in enumerate(times)}
        statement = _build_balance_select(len(times))
        rows = transaction.execute(statement, account_ids=changed_ids, **parameters)
        for time_index, account_id, balance in rows:
            balances[account_id][time_index] = balance
    return balances


@cache
def _build_balance_select(time_count: int) -> CompoundSelect[*tuple[Any, ...]]:
    """Build a UNION with one branch per time. Each `max` takes one index seek per account."""
    is_selected = Posting.account_id.in_(bindparam("account_ids", expanding=True))
    branches = []
    for index in range(time_count):
        latest = (
            select(Posting.account_id, func.max(Posting.posted_at).label("posted_at"))
            .with_hint(Posting, STATEMENT_INDEX_HINT)
            .where(is_selected, Posting.posted_at < bindparam(f"time_{index}"))
            .group_by(Posting.account_id)
            .subquery()
        )
        is_latest = and_(
            Posting.account_id == latest.c.account_id, Posting.posted_at == latest.c.posted_at
        )
        branches.append(
            select(literal(index), Posting.account_id, Posting.balance_after).join(
                latest, is_latest
            )
        )
    return union_all(*branches)
