"""The queries of the Onboarding page. Each view of a case or an ID image is audited."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from kervan.auth.models import User
from kervan.auth.users import find_user
from kervan.common.database.paging import DEFAULT_PAGE_SIZE, PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.files.storage import read_file
from kervan.onboarding import assignment
from kervan.onboarding.cases import get_file_ids
from kervan.onboarding.decisions import list_rejection_reasons
from kervan.onboarding.models import (
    IdCardSide,
    OnboardingCase,
    OnboardingPurpose,
    OnboardingRejection,
    OnboardingStatus,
)
from kervan.onboarding.queue import SELECT_QUEUE, count_queued_cases
from kervan.onboarding.recovery import list_person_users
from kervan.onboarding.responses import build_onboarding_response
from kervan.onboarding.schemas import OnboardingCaseResponse
from kervan.staff.models import StaffUser

DECIDED_STATUSES = (OnboardingStatus.APPROVED, OnboardingStatus.REJECTED)


@dataclass(frozen=True, slots=True)
class QueueOverview:
    held_case: OnboardingCase | None
    waiting_count: int
    waiting_cases: Sequence[OnboardingCase]
    booked_cases: Sequence[OnboardingCase]
    decided_cases: Sequence[OnboardingCase]
    next_cursor: str | None


@dataclass(frozen=True, slots=True)
class CaseOverview:
    case: OnboardingCaseResponse
    # The user with the case's national ID, whether or not this case created the user.
    user: User | None
    # For a recovery, the users whose phone it would change.
    recovering_users: Sequence[User]
    rejection_reasons: list[OnboardingRejection]


def get_queue_overview(
    transaction: Transaction, agent: StaffUser, national_id: str, page: PageRequest
) -> QueueOverview:
    select_booked = select(OnboardingCase).where(OnboardingCase.call_due_at > transaction.now)
    select_decided = select(OnboardingCase).where(OnboardingCase.status.in_(DECIDED_STATUSES))
    if national_id:
        select_decided = select_decided.where(OnboardingCase.national_id == national_id)
    decided_cases, next_cursor = fetch_page(transaction, OnboardingCase, select_decided, page)
    return QueueOverview(
        held_case=assignment.find_agent_case(transaction, agent.id),
        waiting_count=count_queued_cases(transaction),
        waiting_cases=transaction.fetch_all(
            SELECT_QUEUE.limit(DEFAULT_PAGE_SIZE), now=transaction.now
        ),
        booked_cases=transaction.fetch_all(
            select_booked.order_by(OnboardingCase.call_due_at).limit(DEFAULT_PAGE_SIZE)
        ),
        decided_cases=decided_cases,
        next_cursor=next_cursor,
    )


def take_case(
    transaction: Transaction, agent: StaffUser, case_id: str | None
) -> OnboardingCase | None:
    # Locking the agent's row prevents a double click from assigning two cases.
    transaction.get_record(StaffUser, agent.id, lock=True)
    return assignment.take_case(transaction, agent.id, case_id)


def view_case(transaction: Transaction, agent: StaffUser, case_id: str) -> CaseOverview:
    case = _get_visible_case(transaction, agent, case_id)
    assignment.record_case_event(transaction, agent.id, "onboarding_case.viewed", case)
    user = find_user(transaction, case.national_id, None) if case.national_id else None
    is_recovery = case.purpose is OnboardingPurpose.RECOVERY
    return CaseOverview(
        build_onboarding_response(transaction, case),
        user,
        list_person_users(transaction, case.national_id or "") if is_recovery else [],
        list_rejection_reasons(transaction, case),
    )


def view_id_image(
    transaction: Transaction, agent: StaffUser, case_id: str, side: IdCardSide
) -> bytes:
    case = _get_visible_case(transaction, agent, case_id)
    if case.status in DECIDED_STATUSES:
        raise ForbiddenError(f"case_id={case_id} is decided, so its ID images are unavailable")
    assignment.record_case_event(transaction, agent.id, "id_image.viewed", case, side=side)
    return read_file(transaction, get_file_ids(case)[side])


def _get_visible_case(transaction: Transaction, agent: StaffUser, case_id: str) -> OnboardingCase:
    """Return the case if it is assigned to `agent`, submitted for second review, or decided."""
    case = transaction.get_record(OnboardingCase, case_id)
    is_own_or_submitted = case.agent_id == agent.id or case.submitted_at is not None
    if not is_own_or_submitted and case.status not in DECIDED_STATUSES:
        raise NotFoundError("OnboardingCase", case_id)
    return case
