"""Assigns each queued case to one agent. An agent has at most one case at a time."""

from sqlalchemy import bindparam, select

from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.onboarding import cases, notices
from kervan.onboarding.errors import OnboardingStepError
from kervan.onboarding.models import OnboardingCase
from kervan.onboarding.queue import SELECT_QUEUE
from kervan.onboarding.schemas import OnboardingStep

# Several candidates are read, because concurrent agents can take the first ones before the lock.
CANDIDATE_COUNT = 50
SELECT_AGENT_CASE = select(OnboardingCase).where(OnboardingCase.agent_id == bindparam("agent_id"))


def find_agent_case(transaction: Transaction, agent_id: str) -> OnboardingCase | None:
    return transaction.fetch_one(SELECT_AGENT_CASE, agent_id=agent_id)


def take_case(
    transaction: Transaction, agent_id: str, case_id: str | None = None
) -> OnboardingCase | None:
    """Return the agent's current case, or else assign `case_id` or the next case, if queued."""
    if assigned_case := find_agent_case(transaction, agent_id):
        return assigned_case
    statement = SELECT_QUEUE.where(OnboardingCase.id == case_id) if case_id else SELECT_QUEUE
    for candidate in transaction.fetch_all(statement.limit(CANDIDATE_COUNT), now=transaction.now):
        case = transaction.fetch_one(
            select(OnboardingCase).where(OnboardingCase.id == candidate.id).with_for_update()
        )
        if case is not None and cases.get_step(transaction, case) is OnboardingStep.QUEUED:
            record_case_event(transaction, agent_id, "onboarding_case.taken", case)
            notices.notify_applicant(transaction, case, notices.CALL_READY)
            return cases.clear_call(transaction, case, agent_id=agent_id)
    return None


def lock_agent_case(transaction: Transaction, agent_id: str, case_id: str) -> OnboardingCase:
    case = transaction.get_record(OnboardingCase, case_id, lock=True)
    if case.agent_id != agent_id:
        raise OnboardingStepError(f"case_id={case_id} is not assigned to agent_id={agent_id}")
    return case


def release_case(transaction: Transaction, agent_id: str, case_id: str) -> None:
    end_missed_call(transaction, agent_id, lock_agent_case(transaction, agent_id, case_id))


def end_missed_call(transaction: Transaction, agent_id: str | None, case: OnboardingCase) -> None:
    """Return the case to the `schedule` step. `agent_id` is None for a timeout."""
    cases.clear_call(transaction, case, has_missed_call=True, call_connected_at=None)
    record_case_event(transaction, agent_id, "onboarding_case.released", case)
    notices.notify_applicant(transaction, case, notices.CALL_MISSED)


def record_case_event(
    transaction: Transaction,
    agent_id: str | None,
    action: str,
    case: OnboardingCase,
    **details: str,
) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=agent_id,
        customer_id=None,
        subject_id=case.id,
        details=details or None,
    )
