from datetime import date, timedelta

from sqlalchemy import Select, and_, delete, func, select

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.money import Currency
from kervan.common.services import Services
from kervan.participation.maturity import settle_matured_term
from kervan.participation.models import (
    Participation,
    ParticipationStatus,
    ParticipationTerm,
    ParticipationTermStatus,
    UnitValue,
)
from kervan.participation.pools import store_unit_values
from kervan.participation.rules import ParticipationTermMonths

POOL_COUNT = len(Currency) * len(ParticipationTermMonths)
IMPORT_INTERVAL = timedelta(seconds=15)
# Shorter than IMPORT_INTERVAL, so that a term is settled soon after its unit value is imported.
SETTLEMENT_INTERVAL = timedelta(seconds=5)
DRAFT_RETENTION = timedelta(days=1)


def import_unit_values(services: Services) -> None:
    for day in services.run_in_transaction_sync(_list_missing_days):
        values = services.gateways.pools.fetch_unit_values(day)
        services.run_in_transaction_sync(store_unit_values, {day: values})


def _select_matured_terms(transaction: Transaction) -> DueRecords:
    """Selects the matured terms for whose maturity date a unit value is stored."""
    return (
        _select_due_terms(get_local_date(transaction.now))
        .with_only_columns(ParticipationTerm.participation_id, Participation.account_id)
        .join_from(ParticipationTerm, Participation)
        .join(
            UnitValue,
            and_(
                UnitValue.currency == Participation.currency,
                UnitValue.term_months == Participation.term_months,
                UnitValue.day == ParticipationTerm.maturity_date,
            ),
        )
    )


def delete_abandoned_drafts(services: Services) -> None:
    statement = delete(Participation).where(
        Participation.status == ParticipationStatus.DRAFT,
        Participation.created_at < services.clock.get_time() - DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


def _select_due_terms(today: date) -> Select[ParticipationTerm]:
    return select(ParticipationTerm).where(
        ParticipationTerm.status == ParticipationTermStatus.ACTIVE,
        ParticipationTerm.maturity_date <= today,
    )


def _list_missing_days(transaction: Transaction) -> list[date]:
    """Returns the days whose unit values are needed and incomplete, newest first.

    Deposits need today's values, estimates the first day of the rate window, and payouts their
    maturity date.
    """
    today = get_local_date(transaction.now)
    window_start = today - timedelta(days=transaction.settings.pool_rate_window_days)
    maturity_dates = _select_due_terms(today).with_only_columns(ParticipationTerm.maturity_date)
    days = {today, window_start, *transaction.execute(maturity_dates.distinct()).scalars()}
    complete_days = (
        select(UnitValue.day)
        .where(UnitValue.day.in_(days))
        .group_by(UnitValue.day)
        .having(func.count() >= POOL_COUNT)
    )
    return sorted(days - set(transaction.execute(complete_days).scalars()), reverse=True)


MATURITY_JOB = RecordJob(
    "participation.settle", _select_matured_terms, settle_matured_term, SETTLEMENT_INTERVAL
)
TIMED_JOBS: list[Job] = [
    TimedJob(import_unit_values, IMPORT_INTERVAL),
    MATURITY_JOB,
    TimedJob(delete_abandoned_drafts, timedelta(hours=1)),
]
