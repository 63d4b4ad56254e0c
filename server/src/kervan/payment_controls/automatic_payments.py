"""Collects automatic payments when they fall due, in a fixed order for each account."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import lru_cache

from sqlalchemy import Select, bindparam, func, select, union

from kervan.common.calendar import ISTANBUL
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.parking import is_transient_error
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.jobs.record_jobs import DueRecords, RecordJob
from kervan.common.services import Services
from kervan.common.settings import Settings


@dataclass(frozen=True, slots=True)
class AutomaticPayments:
    """One kind of automatic payment. Both functions take the latest date that is due."""

    # Selects the accounts for which `collect_payments` has work. An item that failed for lack of
    # funds is selected again only when its account can cover it.
    select_account_ids: Callable[[date], Select[str]]
    # Pays an account's due items, oldest first. It records a refused item and continues. It leaves
    # out the ids in `FailedRecords`, and processes each other item inside its `track_error`.
    collect_payments: Callable[[Transaction, str, date, FailedRecords], None]


def get_latest_due_date(settings: Settings, now: datetime) -> date:
    """Returns today's date from `scheduled_transfer_time` on, and yesterday's before that time.

    Every kind of automatic payment becomes due at this time, so that only the order of the kinds
    decides which is paid first.
    """
    local = now.astimezone(ISTANBUL)
    is_today_due = local.time() >= settings.scheduled_transfer_time
    return local.date() if is_today_due else local.date() - timedelta(days=1)


@dataclass(frozen=True)
class CollectionJob(RecordJob):
    """Collects every kind of automatic payment of an account in one transaction.

    After a non-transient error, it retries each kind in a separate transaction, without the
    records that raise, and then re-raises the error so that the message is parked.
    """

    kinds: tuple[AutomaticPayments, ...] = ()

    def handle_message(self, services: Services, payload: JsonObject) -> bool | None:
        try:
            return super().handle_message(services, payload)
        except Exception as error:
            if not is_transient_error(error):
                for kind in self.kinds:
                    _collect_kind_alone(services, kind, payload["record_id"])
            raise


def create_collection_job(kinds: Sequence[AutomaticPayments]) -> RecordJob:
    def select_due_accounts(transaction: Transaction) -> DueRecords:
        due_date = get_latest_due_date(transaction.settings, transaction.now)
        accounts = union(*(kind.select_account_ids(due_date) for kind in kinds)).subquery()
        # The id includes the date, so that a parked collection does not block the next day's.
        record_id = func.concat(accounts.c[0], f"/{due_date}")
        return select(record_id, accounts.c[0]).distinct()

    return CollectionJob(
        "automatic_payments.collect",
        select_due_accounts,
        lambda transaction, record_id: _collect_kinds(
            transaction, kinds, record_id, FailedRecords()
        ),
        timedelta(seconds=30),
        kinds=tuple(kinds),
    )


def _collect_kinds(
    transaction: Transaction,
    kinds: Sequence[AutomaticPayments],
    record_id: str,
    failures: FailedRecords,
) -> None:
    transaction.is_batch = True
    account_id, _, _ = record_id.partition("/")
    due_date = get_latest_due_date(transaction.settings, transaction.now)
    for kind in _list_due_kinds(transaction, kinds, account_id, due_date):
        kind.collect_payments(transaction, account_id, due_date, failures)


def _collect_kind_alone(services: Services, kind: AutomaticPayments, record_id: str) -> None:
    """Collects one kind, and starts again without each record that raises a non-transient error.

    A transient error is raised, because a later payment must not spend this one's funds first.
    """
    failures = FailedRecords()
    while True:
        failed_count = len(failures.ids)
        try:
            services.run_in_transaction_sync(_collect_kinds, [kind], record_id, failures)
        except Exception as error:
            if is_transient_error(error):
                raise
        # The kind succeeded, or its error belongs to no record.
        if len(failures.ids) == failed_count:
            return


def _list_due_kinds(
    transaction: Transaction, kinds: Sequence[AutomaticPayments], account_id: str, due_date: date
) -> list[AutomaticPayments]:
    """Finds the kinds that are due in one statement, since most accounts have only one."""
    statement = _select_due_flags(tuple(kinds), due_date)
    due_flags = transaction.execute(statement, paying_account_id=account_id).one()
    return [kind for kind, is_due in zip(kinds, due_flags, strict=True) if is_due]


@lru_cache(maxsize=1)
def _select_due_flags(
    kinds: tuple[AutomaticPayments, ...], due_date: date
) -> Select[*tuple[bool, ...]]:
    due_flags = []
    for kind in kinds:
        account_ids = kind.select_account_ids(due_date)
        is_paying_account = account_ids.selected_columns[0] == bindparam("paying_account_id")
        due_flags.append(account_ids.where(is_paying_account).exists())
    return select(*due_flags)
