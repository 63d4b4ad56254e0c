from datetime import timedelta

from sqlalchemy import ColumnElement, Select, and_, or_, select

from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.timed_jobs import TimedJob, process_each_record
from kervan.common.services import Services
from kervan.gateways.push import PushMessage
from kervan.onboarding.assignment import end_missed_call, record_case_event
from kervan.onboarding.cases import delete_case
from kervan.onboarding.models import OnboardingCase, OnboardingStatus
from kervan.onboarding.notices import PUSH_TOPIC

# How long a case may wait in the queue, or stay with an agent, before it goes back to scheduling.
CALL_TIMEOUT = timedelta(hours=2)
BATCH_SIZE = 500
DELETABLE_STATUSES = sorted(set(OnboardingStatus) - {OnboardingStatus.APPROVED})


def deliver_push(services: Services, payload: JsonObject) -> None:
    services.gateways.push.send_push(PushMessage.model_validate(payload))


def end_timed_out_calls(services: Services) -> None:
    cutoff = services.clock.get_time() - CALL_TIMEOUT
    condition = or_(
        OnboardingCase.call_due_at <= cutoff,
        and_(OnboardingCase.agent_id.is_not(None), OnboardingCase.updated_at <= cutoff),
    )

    def end_call(transaction: Transaction, case_id: str) -> None:
        if case := _lock_matching_case(transaction, case_id, condition):
            end_missed_call(transaction, None, case)

    process_each_record(services, _select_case_ids(condition), end_call)


def delete_abandoned_cases(services: Services) -> None:
    """An approved case stays, as the bank's record of how the customer was identified."""
    retention = timedelta(days=services.settings.onboarding_retention_days)
    condition = and_(
        OnboardingCase.status.in_(DELETABLE_STATUSES),
        OnboardingCase.updated_at <= services.clock.get_time() - retention,
    )

    def delete_abandoned_case(transaction: Transaction, case_id: str) -> None:
        if case := _lock_matching_case(transaction, case_id, condition):
            delete_case(transaction, case)
            record_case_event(transaction, None, "onboarding_case.deleted", case)

    process_each_record(services, _select_case_ids(condition), delete_abandoned_case)


def _select_case_ids(condition: ColumnElement[bool]) -> Select[str]:
    return select(OnboardingCase.id).where(condition).limit(BATCH_SIZE)


def _lock_matching_case(
    transaction: Transaction, case_id: str, condition: ColumnElement[bool]
) -> OnboardingCase | None:
    statement = select(OnboardingCase).where(OnboardingCase.id == case_id, condition)
    return transaction.fetch_one(statement.with_for_update())


OUTBOX_HANDLERS = {PUSH_TOPIC: deliver_push}
TIMED_JOBS = [
    TimedJob(end_timed_out_calls, timedelta(minutes=1)),
    TimedJob(delete_abandoned_cases, timedelta(minutes=10)),
]
