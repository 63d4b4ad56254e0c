from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from dev.seed.context import SeedContext, SeedEvent
from kervan.branch_cash.models import BranchCashKind
from kervan.branch_cash.schemas import BranchCashRequest
from kervan.branch_cash.service import apply_branch_cash
from kervan.common.calendar import get_local_date
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.loans.published_rates import PublishedRate, RateCategory

BRANCH_CASH_AGE_DAYS = {BranchCashKind.DEPOSIT: 16, BranchCashKind.WITHDRAWAL: 9}


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    for kind, age_days in BRANCH_CASH_AGE_DAYS.items():
        request = BranchCashRequest(
            reference=generate_id(),
            kind=kind,
            iban=context.relative.account.iban,
            amount=Decimal("7500.00"),
            currency=Currency.TRY,
            branch_name="Kadıköy Şubesi",
        )
        event_time = context.end_time - timedelta(days=age_days)
        yield context.create_event(event_time, apply_branch_cash, request)
    yield context.create_event(context.end_time, _publish_past_rates)


def _publish_past_rates(transaction: Transaction) -> None:
    """Inserts a history of published rates. The latest rate of each category equals its setting."""
    settings, today = transaction.settings, get_local_date(transaction.now)
    changes = [
        (RateCategory.VEHICLE, Decimal("0.0349"), 150),
        (RateCategory.HOUSING, settings.housing_profit_rate, 90),
        (RateCategory.VEHICLE, settings.vehicle_profit_rate, 45),
    ]
    transaction.insert_records(
        [
            PublishedRate(
                category=category,
                monthly_profit_rate=rate,
                effective_date=today - timedelta(days=age_days),
                created_at=transaction.now,
            )
            for category, rate, age_days in changes
        ]
    )
