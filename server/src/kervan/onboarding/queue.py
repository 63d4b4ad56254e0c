"""Queries for the call queue. Bookings whose slot has begun precede cases without a booking."""

from sqlalchemy import bindparam, func, select

from kervan.common.database.transaction import Transaction
from kervan.onboarding.models import OnboardingCase

IS_DUE = OnboardingCase.call_due_at <= bindparam("now")
QUEUE_ORDER = (
    OnboardingCase.booking_index.is_(None),
    OnboardingCase.call_due_at,
    OnboardingCase.id,
)

SELECT_QUEUE = select(OnboardingCase).where(IS_DUE).order_by(*QUEUE_ORDER)
COUNT_QUEUE = select(func.count()).select_from(OnboardingCase).where(IS_DUE)
_positions = (
    select(OnboardingCase.id, func.row_number().over(order_by=QUEUE_ORDER).label("position"))
    .where(IS_DUE)
    .subquery()
)
SELECT_POSITION = select(_positions.c.position).where(_positions.c.id == bindparam("case_id"))


def count_queued_cases(transaction: Transaction) -> int:
    return int(transaction.execute(COUNT_QUEUE, now=transaction.now).scalar_one())


def get_queue_position(transaction: Transaction, case: OnboardingCase) -> int:
    """Return the position of a queued `case`, starting at 1."""
    result = transaction.execute(SELECT_POSITION, now=transaction.now, case_id=case.id)
    return int(result.scalar_one())
