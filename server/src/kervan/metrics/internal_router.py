"""Prometheus metrics. They are read from the database, so every process returns the same values."""

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, CollectorRegistry, Gauge, generate_latest
from sqlalchemy import func, select

from kervan.common.database.transaction import Transaction
from kervan.common.http.app import AppServices
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.jobs.parking import IS_PARKED
from kervan.ledger.models import LedgerCheck
from kervan.rates.models import CurrentRate
from kervan.support_cases.queries import count_open_cases

router = APIRouter()


@router.get("/metrics")
async def get_metrics(services: AppServices) -> Response:
    registry = await services.run_in_transaction(_collect_metrics)
    return Response(generate_latest(registry), media_type=CONTENT_TYPE_LATEST)


def _collect_metrics(transaction: Transaction) -> CollectorRegistry:
    registry = CollectorRegistry()

    def add_gauge(name: str, description: str, value: float) -> None:
        Gauge(name, description, namespace="kervan", registry=registry).set(value)

    message_count, oldest_time = transaction.execute(
        select(func.count(), func.min(OutboxMessage.created_at)).where(~IS_PARKED)
    ).one()
    outbox_age = transaction.now - (oldest_time or transaction.now)
    add_gauge("outbox_messages", "Messages not yet delivered", message_count)
    add_gauge(
        "outbox_age_seconds", "Age of the oldest undelivered message", outbox_age.total_seconds()
    )
    parked_count = transaction.execute(select(func.count()).where(IS_PARKED)).scalar_one()
    add_gauge("outbox_parked_messages", "Parked messages, which need staff action", parked_count)

    overdue_count = count_open_cases(transaction, due_before=transaction.now)
    add_gauge("support_cases_overdue", "Open cases past their deadline", overdue_count)

    quoted_at = transaction.execute(select(func.min(CurrentRate.quoted_at))).scalar()
    if quoted_at is not None:
        rate_age = transaction.now - quoted_at
        add_gauge(
            "rate_age_seconds", "Age of the oldest current exchange rate", rate_age.total_seconds()
        )

    latest = select(LedgerCheck).order_by(LedgerCheck.started_at.desc()).limit(1)
    if check := transaction.fetch_one(latest):
        check_age = transaction.now - check.started_at
        add_gauge(
            "ledger_check_age_seconds", "Age of the last ledger check", check_age.total_seconds()
        )
        add_gauge(
            "ledger_violations", "Violations in the last ledger check", check.violation_count or 0
        )
    return registry
