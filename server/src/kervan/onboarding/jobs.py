from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_, select

from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.services import Services
from kervan.gateways.push import PushMessage
from kervan.onboarding.assignment import end_missed_call, record_case_event
from kervan.onboarding.cases import delete_case
from kervan.onboarding.models import OnboardingCase, OnboardingStatus
from kervan.onboarding.notices import PUSH_TOPIC
from kervan.onboarding.recovery import APPROVAL_KIND_NAME
from kervan.staff_approvals.queue import withdraw_pending_approval

# A case that is queued, or assigned and unchanged, for this long returns to the `schedule` step.
CALL_TIMEOUT = timedelta(hours=2)
DELETABLE_STATUSES = sorted(set(OnboardingStatus) - {OnboardingStatus.APPROVED})


def deliver_push(services: Services, payload: JsonObject) -> None:
    services.gateways.push.send_push(PushMessage.model_validate(payload))


def _build_timed_out_condition(transaction: Transaction) -> ColumnElement[bool]:
    cutoff = transaction.now - CALL_TIMEOUT
    return or_(
        OnboardingCase.call_due_at <= cutoff,
        and_(OnboardingCase.agent_id.is_not(None), OnboardingCase.updated_at <= cutoff),
    )


def _select_timed_out_calls(transaction: Transaction) -> DueRecords:
    return select(OnboardingCase.id).where(_build_timed_out_condition(transaction))


def _end_timed_out_call(transaction: Transaction, case_id: str) -> None:
    if case := _lock_matching_case(transaction, case_id, _build_timed_out_condition(transaction)):
        end_missed_call(transaction, None, case)


def _build_abandoned_condition(transaction: Transaction) -> ColumnElement[bool]:
    """Match the cases in DELETABLE_STATUSES that are unchanged for `onboarding_retention_days`.

    Approved cases are kept as the bank's record of the customer's identification.
    """
    retention = timedelta(days=transaction.settings.onboarding_retention_days)
    return and_(
        OnboardingCase.status.in_(DELETABLE_STATUSES),
        OnboardingCase.updated_at <= transaction.now - retention,
    )


def _select_abandoned_cases(transaction: Transaction) -> DueRecords:
    return select(OnboardingCase.id).where(_build_abandoned_condition(transaction))


def _delete_abandoned_case(transaction: Transaction, case_id: str) -> None:
    if case := _lock_matching_case(transaction, case_id, _build_abandoned_condition(transaction)):
        withdraw_pending_approval(transaction, APPROVAL_KIND_NAME, case.id, None)
        delete_case(transaction, case)
        record_case_event(transaction, None, "onboarding_case.deleted", case)


def _lock_matching_case(
    transaction: Transaction, case_id: str, condition: ColumnElement[bool]
) -> OnboardingCase | None:
    statement = select(OnboardingCase).where(OnboardingCase.id == case_id, condition)
    return transaction.fetch_one(statement.with_for_update())


OUTBOX_HANDLERS = {PUSH_TOPIC: deliver_push}
TIMED_JOBS: list[Job] = [
    RecordJob(
        "onboarding.end_call", _select_timed_out_calls, _end_timed_out_call, timedelta(minutes=1)
    ),
    RecordJob(
        "onboarding.delete_case",
        _select_abandoned_cases,
        _delete_abandoned_case,
        timedelta(minutes=10),
    ),
]
