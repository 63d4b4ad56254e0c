"""Finds, changes and deletes a case."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import bindparam, delete, select, update

from kervan.common.crypto import hash_token
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.files.storage import create_cipher, delete_file
from kervan.common.settings import Settings
from kervan.onboarding.errors import OnboardingStepError
from kervan.onboarding.models import CallPeer, IdCardSide, OnboardingCase, OnboardingStatus
from kervan.onboarding.schemas import ApplicantDetails, OnboardingStep

LOCK_CASE_BY_TOKEN = (
    select(OnboardingCase)
    .where(OnboardingCase.token_hash == bindparam("token_hash"))
    .with_for_update()
)
REVOKE_DECIDED_TOKENS = (
    update(OnboardingCase)
    .where(
        OnboardingCase.national_id == bindparam("applicant_national_id"),
        OnboardingCase.status.in_([OnboardingStatus.APPROVED, OnboardingStatus.REJECTED]),
    )
    .values(token_hash=None)
)


def revoke_decided_case_tokens(transaction: Transaction, national_id: str) -> None:
    """Revoke the tokens of `national_id`'s decided cases.

    Sign-in calls this, so that the phone's next user cannot read those cases.
    """
    transaction.execute(REVOKE_DECIDED_TOKENS, applicant_national_id=national_id)


def lock_case_by_token(transaction: Transaction, token: str) -> OnboardingCase:
    """Lock and return the case of `token`.

    An unknown `token` raises 404, because the app treats 401 as an ended session.
    """
    case = transaction.fetch_one(LOCK_CASE_BY_TOKEN, token_hash=hash_token(token))
    if case is None:
        raise NotFoundError("OnboardingCase", "X-Case-Token")
    return case


def get_step(transaction: Transaction, case: OnboardingCase) -> OnboardingStep:
    if case.status is OnboardingStatus.DRAFT:
        if case.front_file_id is None:
            return OnboardingStep.ID_FRONT
        if case.back_file_id is None:
            return OnboardingStep.ID_BACK
        return OnboardingStep.PHONE if case.phone else OnboardingStep.DETAILS
    if case.status is OnboardingStatus.VIDEO_PENDING:
        if case.submitted_at is not None:
            return OnboardingStep.SECOND_REVIEW
        if case.agent_id is not None:
            return OnboardingStep.REVIEW if case.call_connected_at else OnboardingStep.CALL_READY
        if case.call_due_at is None:
            return OnboardingStep.SCHEDULE
        is_due = case.call_due_at <= transaction.now
        return OnboardingStep.QUEUED if is_due else OnboardingStep.BOOKED
    return OnboardingStep(case.status)


def require_step(
    transaction: Transaction, case: OnboardingCase, allowed_steps: Collection[OnboardingStep]
) -> None:
    step = get_step(transaction, case)
    if step not in allowed_steps:
        raise OnboardingStepError(f"step={step} is not one of {', '.join(sorted(allowed_steps))}")


def get_file_ids(case: OnboardingCase) -> dict[IdCardSide, str]:
    file_ids = {IdCardSide.FRONT: case.front_file_id, IdCardSide.BACK: case.back_file_id}
    return {side: file_id for side, file_id in file_ids.items() if file_id is not None}


def read_id_card_serial(settings: Settings, case: OnboardingCase) -> str | None:
    encrypted = case.encrypted_id_card_serial
    return encrypted and create_cipher(settings).decrypt(encrypted).decode()


def read_details(settings: Settings, case: OnboardingCase) -> ApplicantDetails:
    """Return the applicant's details. `case` must be past the `details` step and undecided."""
    return ApplicantDetails.model_validate(
        {
            "national_id": case.national_id,
            "name": case.name,
            "birth_date": case.birth_date,
            "id_card_serial": read_id_card_serial(settings, case),
            "phone": case.phone,
            "address": case.address,
        }
    )


def update_case(transaction: Transaction, case: OnboardingCase, **values: Any) -> OnboardingCase:
    return transaction.update_record(OnboardingCase, case, updated_at=transaction.now, **values)


def clear_call(transaction: Transaction, case: OnboardingCase, **values: object) -> OnboardingCase:
    """Clear the case's queue entry, booking, agent and call, and also write `values`."""
    transaction.execute(delete(CallPeer).where(CallPeer.case_id == case.id))
    cleared = dict.fromkeys(
        ["call_due_at", "booking_index", "agent_id", "call_token_hash", "call_link_expires_at"]
    )
    return update_case(transaction, case, **{**cleared, **values})


def close_case(transaction: Transaction, case: OnboardingCase, **values: object) -> OnboardingCase:
    """Write the decision in `values`, and erase the card serial and the push device."""
    return clear_call(transaction, case, encrypted_id_card_serial=None, push_device=None, **values)


def delete_case(transaction: Transaction, case: OnboardingCase) -> None:
    clear_call(transaction, case)
    transaction.execute(delete(OnboardingCase).where(OnboardingCase.id == case.id))
    for file_id in get_file_ids(case).values():
        delete_file(transaction, file_id)
