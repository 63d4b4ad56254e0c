"""Past balances, read from `balance_after` at a cost that does not grow with the postings."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from functools import lru_cache
from typing import Any

from sqlalchemy import Select, bindparam, select

from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.ledger.models import Account, Posting

# Left to itself, the optimizer sometimes reads the whole account through another index.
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
        parameters: dict[str, object] = {
            **{f"account_{index}": account_id for index, account_id in enumerate(changed_ids)},
            **{f"time_{index}": time for index, time in enumerate(times)},
        }
        statement = _build_balance_select(len(changed_ids), len(times))
        values = iter(transaction.execute(statement, **parameters).one())
        for account_id in changed_ids:
            balances[account_id] = [next(values) or ZERO for _ in times]
    return balances


@lru_cache(maxsize=64)
def _build_balance_select(account_count: int, time_count: int) -> Select[*tuple[Any, ...]]:
    """One subquery per account and time. MySQL seeks only if both values are constants."""
    return select(
        *(
            select(Posting.balance_after)
            .with_hint(Posting, STATEMENT_INDEX_HINT)
            .where(
                Posting.account_id == bindparam(f"account_{account_index}"),
                Posting.posted_at < bindparam(f"time_{time_index}"),
            )
            .order_by(Posting.posted_at.desc())
            .limit(1)
            .scalar_subquery()
            for account_index in range(account_count)
            for time_index in range(time_count)
        )
    )
