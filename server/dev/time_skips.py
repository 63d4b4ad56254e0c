"""Advances the development clock, and closes the card periods that end in the skipped time."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from dev.clocks import OffsetClock
from dev.services import DevServices
from kervan.cards.models import Card
from kervan.cards.periods import ONE_DAY
from kervan.cards.statement_cycle import close_ended_periods
from kervan.common.calendar import ISTANBUL, get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.services import Services


def skip_time(services: DevServices, seconds: int) -> None:
    close_all_periods_on_time(services, services.clock.get_time() + timedelta(seconds=seconds))
    OffsetClock(services.store).advance_time(seconds)


def close_periods_on_time(transaction: Transaction, card_id: str, end_time: datetime) -> None:
    """Closes each period on the morning after its cut-off, to keep its due date unchanged."""
    while cut_off_date := transaction.get_record(Card, card_id, lock=True).next_cut_off_date:
        closing_time = datetime.combine(
            cut_off_date + ONE_DAY, transaction.settings.scheduled_transfer_time, ISTANBUL
        )
        if closing_time > end_time:
            return
        close_ended_periods(replace(transaction, now=closing_time.astimezone(UTC)), card_id)


def close_all_periods_on_time(services: Services, end_time: datetime) -> None:
    """Closes every card's periods up to `end_time`.

    Call it before advancing the clock. Otherwise the worker closes them late, as after downtime,
    and postpones their due dates.
    """
    query = select(Card.id).where(Card.next_cut_off_date < get_local_date(end_time))
    with services.engine.connect() as connection:
        card_ids = connection.scalars(query).all()
    for card_id in card_ids:
        services.run_in_transaction_sync(close_periods_on_time, card_id, end_time)
