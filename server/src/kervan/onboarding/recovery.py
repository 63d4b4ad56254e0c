"""Changes a user's phone number after a video call and the approval of two employees."""

from collections.abc import Sequence

from sqlalchemy import select

from kervan.auth.attempt_counters import clear_login_lock
from kervan.auth.models import User
from kervan.auth.sessions import revoke_access
from kervan.auth.users import hash_id_card_serial
from kervan.common.database.transaction import Transaction
from kervan.devices.service import delete_device
from kervan.onboarding import cases, notices
from kervan.onboarding.assignment import lock_agent_case, record_case_event
from kervan.onboarding.errors import OnboardingStepError
from kervan.onboarding.models import (
    OnboardingCase,
    OnboardingPurpose,
    OnboardingRejection,
    OnboardingStatus,
)
from kervan.onboarding.schemas import OnboardingStep
from kervan.profiles.phone_change import set_verified_phone

APPROVAL_KIND_NAME = "access_recovery"


def list_person_users(transaction: Transaction, national_id: str) -> Sequence[User]:
    """Return the active users of `national_id`: an individual's, and one for each company."""
    statement = select(User).where(User.national_id == national_id, User.is_active)
    return transaction.fetch_all(statement.order_by(User.id))


def submit_recovery(transaction: Transaction, agent_id: str, case_id: str) -> OnboardingCase:
    """Move the case to `second_review`. The caller requests the second employee's approval."""
    case = lock_agent_case(transaction, agent_id, case_id)
    cases.require_step(transaction, case, {OnboardingStep.REVIEW})
    if case.purpose is not OnboardingPurpose.RECOVERY:
        raise OnboardingStepError(f"case_id={case_id} has purpose={case.purpose}")
    record_case_event(transaction, agent_id, "onboarding_case.submitted", case)
    return cases.clear_call(transaction, case, submitted_at=transaction.now)


def approve_recovery(transaction: Transaction, decider_id: str, case_id: str) -> None:
    """Set the new number, and revoke the device and sessions, as the phone may be stolen."""
    case = _lock_submitted_case(transaction, case_id)
    details = cases.read_details(transaction.settings, case)
    users = list_person_users(transaction, details.national_id)
    if not users:
        raise OnboardingStepError(f"the national_id of case_id={case_id} has no active user")
    serial_hash = hash_id_card_serial(transaction.settings, details.id_card_serial)
    for user_id in [user.id for user in users]:
        user = transaction.get_record(User, user_id, lock=True)
        set_verified_phone(transaction, user, details.phone)
        transaction.update_record(User, user, id_card_serial_hash=serial_hash)
        delete_device(transaction, user_id)
        revoke_access(transaction, user_id)
        clear_login_lock(transaction, user_id)
    cases.close_case(transaction, case, status=OnboardingStatus.APPROVED)
    record_case_event(transaction, decider_id, "onboarding_case.approved", case)
    notices.notify_applicant(transaction, case, notices.APPROVED)


def reject_recovery(transaction: Transaction, decider_id: str, case_id: str) -> None:
    case = _lock_submitted_case(transaction, case_id)
    reason = OnboardingRejection.IDENTITY_UNVERIFIED
    cases.close_case(transaction, case, status=OnboardingStatus.REJECTED, rejection_reason=reason)
    record_case_event(transaction, decider_id, "onboarding_case.rejected", case, reason=reason)
    notices.notify_applicant(transaction, case, notices.REJECTED)


def _lock_submitted_case(transaction: Transaction, case_id: str) -> OnboardingCase:
    case = transaction.get_record(OnboardingCase, case_id, lock=True)
    cases.require_step(transaction, case, {OnboardingStep.SECOND_REVIEW})
    return case
