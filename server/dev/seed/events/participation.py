from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from functools import partial

from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import User
from kervan.common.calendar import get_local_date, get_start_of_day
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account
from kervan.participation.jobs import MATURITY_JOB
from kervan.participation.opening import create_draft, open_participation
from kervan.participation.pools import store_unit_values
from kervan.participation.rules import ParticipationTermMonths, get_maturity_date
from kervan.participation.schemas import (
    ParticipationDraftRequest,
    ParticipationOpenRequest,
    ParticipationResponse,
)

# Each tuple is (days after `SeedContext.start_time`, amount, term).
DEPOSITS = [
    (12, Decimal(250_000), ParticipationTermMonths.ONE),
    (160, Decimal(100_000), ParticipationTermMonths.THREE),
]


def open_deposit(
    transaction: Transaction,
    user: User,
    account: Account,
    amount: Decimal,
    term_months: ParticipationTermMonths,
) -> ParticipationResponse:
    actor = load_actor(transaction, user.id)
    request = ParticipationDraftRequest(
        from_account_id=account.id, amount=amount, term_months=term_months
    )
    draft = create_draft(transaction, actor, request)
    return open_participation(transaction, actor, ParticipationOpenRequest(draft_id=draft.id))


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    services, individual = context.services, context.individual
    first_day, last_day = get_local_date(context.start_time), get_local_date(context.end_time)
    offsets = range(-services.settings.pool_rate_window_days, (last_day - first_day).days + 1)
    days = [first_day + timedelta(days=offset) for offset in offsets]
    values = {day: services.gateways.pools.fetch_unit_values(day) for day in days}
    yield context.create_event(context.start_time, store_unit_values, values)

    for day_offset, amount, term_months in DEPOSITS:
        day = first_day + timedelta(days=day_offset)
        opening_time = get_start_of_day(day) + timedelta(hours=14, minutes=20)
        yield context.create_event(
            opening_time, open_deposit, individual.user, individual.account, amount, term_months
        )
        while (day := get_maturity_date(day, term_months)) <= last_day:
            payout_time = get_start_of_day(day) + timedelta(minutes=1)
            yield SeedEvent(payout_time, partial(MATURITY_JOB.run_to_completion, services))
