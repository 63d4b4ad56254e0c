"""Opening hours, slots, bookings and joining the queue."""

from collections import Counter
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from kervan.common.calendar import ISTANBUL, get_local_date, get_start_of_day
from kervan.common.database.transaction import Transaction
from kervan.common.settings import Settings
from kervan.onboarding import cases
from kervan.onboarding.errors import CallCenterClosedError, CallSlotUnavailableError
from kervan.onboarding.models import OnboardingCase
from kervan.onboarding.queue import count_queued_cases
from kervan.onboarding.schemas import (
    CallSlotResponse,
    OnboardingAvailabilityResponse,
    OnboardingStep,
)

SCHEDULING_STEPS = {OnboardingStep.SCHEDULE, OnboardingStep.BOOKED, OnboardingStep.QUEUED}
SELECT_BOOKING_TIMES = select(OnboardingCase.call_due_at).where(
    OnboardingCase.call_due_at > bindparam("now")
)


def is_call_center_open(settings: Settings, moment: datetime) -> bool:
    hour = moment.astimezone(ISTANBUL).hour
    return settings.call_center_opening_hour <= hour < settings.call_center_closing_hour


def list_slot_times(settings: Settings, now: datetime) -> list[datetime]:
    """Return the start of each future slot that ends within opening hours."""
    slot_minutes = settings.call_slot_minutes
    last_minute = settings.call_center_closing_hour * 60 - slot_minutes
    midnight = get_start_of_day(get_local_date(now))
    times = (
        midnight + timedelta(days=day_index, minutes=minute)
        for day_index in range(settings.call_booking_days)
        for minute in range(settings.call_center_opening_hour * 60, last_minute + 1, slot_minutes)
    )
    return [time.astimezone(now.tzinfo) for time in times if time > now]


def get_availability(transaction: Transaction) -> OnboardingAvailabilityResponse:
    settings, now = transaction.settings, transaction.now
    booking_counts = Counter(transaction.execute(SELECT_BOOKING_TIMES, now=now).scalars())
    return OnboardingAvailabilityResponse(
        opening_hour=settings.call_center_opening_hour,
        closing_hour=settings.call_center_closing_hour,
        is_open=is_call_center_open(settings, now),
        waiting_count=count_queued_cases(transaction),
        slots=[
            CallSlotResponse(
                starts_at=time, is_available=booking_counts[time] < settings.call_slot_capacity
            )
            for time in list_slot_times(settings, now)
        ],
        retention_days=settings.onboarding_retention_days,
    )


def book_slot(
    transaction: Transaction, case: OnboardingCase, starts_at: datetime
) -> OnboardingCase:
    """Replace the case's booking or queue entry. A unique key limits concurrent bookings."""
    cases.require_step(transaction, case, SCHEDULING_STEPS)
    if starts_at not in list_slot_times(transaction.settings, transaction.now):
        raise CallSlotUnavailableError(f"starts_at={starts_at} is not the start of a future slot")
    for booking_index in range(transaction.settings.call_slot_capacity):
        try:
            return cases.update_case(
                transaction,
                case,
                call_due_at=starts_at,
                booking_index=booking_index,
                has_missed_call=False,
            )
        except IntegrityError:
            continue
    raise CallSlotUnavailableError(f"the slot at starts_at={starts_at} is full")


def join_queue(transaction: Transaction, case: OnboardingCase) -> OnboardingCase:
    """Queue the case and cancel its booking. An already queued case keeps its position."""
    cases.require_step(transaction, case, SCHEDULING_STEPS)
    if cases.get_step(transaction, case) is OnboardingStep.QUEUED:
        return case
    if not is_call_center_open(transaction.settings, transaction.now):
        raise CallCenterClosedError(f"now={transaction.now} is outside opening hours")
    return cases.clear_call(transaction, case, call_due_at=transaction.now, has_missed_call=False)


def cancel_call(transaction: Transaction, case: OnboardingCase) -> OnboardingCase:
    cases.require_step(transaction, case, SCHEDULING_STEPS)
    return cases.clear_call(transaction, case)
