"""Collects what falls due without a tap. An account pays its items in one fixed order."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import Select, select, union

from kervan.common.calendar import ISTANBUL
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, RecordJob
from kervan.common.settings import Settings


@dataclass(frozen=True, slots=True)
class AutomaticPayments:
    """One kind of automatic payment. Both functions take the latest date that is due."""

    # Selects the paying accounts that `collect` would change something for. An item that failed
    # for lack of funds is selected again only once its account can pay it.
    select_account_ids: Callable[[date], Select[str]]
    # Pays one account's due items, oldest first. It records a refused item and goes on.
    collect: Callable[[Transaction, str, date], None]


def get_latest_due_date(settings: Settings, now: datetime) -> date:
    """Every kind falls due at the same time of day, so that their order decides who is paid."""
    local = now.astimezone(ISTANBUL)
    is_today_due = local.time() >= settings.scheduled_transfer_time
    return local.date() if is_today_due else local.date() - timedelta(days=1)


def create_collection_job(kinds: Sequence[AutomaticPayments]) -> RecordJob:
    def select_due_accounts(transaction: Transaction) -> DueRecords:
        due_date = get_latest_due_date(transaction.settings, transaction.now)
        accounts = union(*(kind.select_account_ids(due_date) for kind in kinds)).subquery()
        return select(accounts.c[0].label("record_id"), accounts.c[0]).distinct()

    def collect_from_account(transaction: Transaction, account_id: str) -> None:
        due_date = get_latest_due_date(transaction.settings, transaction.now)
        for kind in kinds:
            kind.collect(transaction, account_id, due_date)

    return RecordJob(
        "automatic_payments.collect",
        select_due_accounts,
        collect_from_account,
        timedelta(seconds=30),
    )
