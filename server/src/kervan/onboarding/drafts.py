"""The steps of a draft case: ID images, details and phone verification."""

from dataclasses import dataclass
from datetime import timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.auth.users import find_user
from kervan.common.calendar import get_local_date
from kervan.common.crypto import generate_token, hash_token
from kervan.common.database.transaction import Transaction
from kervan.common.files.storage import create_cipher, delete_file, store_file
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.text import Language, LocalizedText
from kervan.onboarding import cases
from kervan.onboarding.errors import ApplicantUnderageError, ApplicationOpenError
from kervan.onboarding.models import (
    IdCardSide,
    OnboardingCase,
    OnboardingPurpose,
    OnboardingRejection,
    OnboardingStatus,
)
from kervan.onboarding.recovery import list_person_users
from kervan.onboarding.responses import build_onboarding_response
from kervan.onboarding.scheduling import SCHEDULING_STEPS
from kervan.onboarding.schemas import (
    ApplicantDetails,
    ApplicantDevice,
    OnboardingStartResponse,
    OnboardingStep,
)

ADULT_AGE = 18
HOUR = timedelta(hours=1)
MAX_UPLOADS_PER_HOUR = 30
MAX_VERIFICATIONS_PER_HOUR = 10
CHALLENGE_PURPOSE = "onboarding_phone"
VERIFY_ACTIONS = {
    OnboardingPurpose.NEW_CUSTOMER: LocalizedText(
        tr="Müşteri olma başvurusu", en="apply to become a customer"
    ),
    OnboardingPurpose.RECOVERY: LocalizedText(
        tr="Erişim kurtarma başvurusu", en="apply to recover your access"
    ),
}
DETAIL_STEPS = {OnboardingStep.DETAILS, OnboardingStep.PHONE}
DRAFT_STEPS = {OnboardingStep.ID_FRONT, OnboardingStep.ID_BACK, *DETAIL_STEPS}


@dataclass(frozen=True, slots=True)
class _Recipient:
    phone: str
    language: Language


def start_case(
    transaction: Transaction,
    language: Language,
    client_network: str,
    purpose: OnboardingPurpose = OnboardingPurpose.NEW_CUSTOMER,
) -> OnboardingStartResponse:
    case_limit = transaction.settings.onboarding_cases_per_hour
    consume_rate_limit(transaction, "onboarding_start", client_network, case_limit, HOUR)
    token, now = generate_token(), transaction.now
    case = transaction.insert_record(
        OnboardingCase(
            token_hash=hash_token(token),
            purpose=purpose,
            language=language,
            created_at=now,
            updated_at=now,
        )
    )
    return OnboardingStartResponse(
        case_token=token, case=build_onboarding_response(transaction, case)
    )


def reserve_upload(transaction: Transaction, case: OnboardingCase) -> None:
    """Check the step and the upload rate limit. Call it before the costly image decoding."""
    cases.require_step(transaction, case, DRAFT_STEPS)
    consume_rate_limit(transaction, "onboarding_upload", case.id, MAX_UPLOADS_PER_HOUR, HOUR)


def save_id_image(
    transaction: Transaction, case: OnboardingCase, side: IdCardSide, jpeg: bytes
) -> OnboardingCase:
    cases.require_step(transaction, case, DRAFT_STEPS)
    previous_file_id = cases.get_file_ids(case).get(side)
    file_id = store_file(transaction, jpeg)
    if side is IdCardSide.FRONT:
        case = cases.update_case(transaction, case, front_file_id=file_id)
    else:
        case = cases.update_case(transaction, case, back_file_id=file_id)
    if previous_file_id is not None:
        delete_file(transaction, previous_file_id)
    return case


def save_details(
    transaction: Transaction, case: OnboardingCase, details: ApplicantDetails
) -> OnboardingCase:
    cases.require_step(transaction, case, DETAIL_STEPS)
    if relativedelta(get_local_date(transaction.now), details.birth_date).years < ADULT_AGE:
        raise ApplicantUnderageError(
            f"birth_date gives an age below {ADULT_AGE}", field="birthDate"
        )
    cipher = create_cipher(transaction.settings)
    return cases.update_case(
        transaction,
        case,
        national_id=details.national_id,
        name=details.name,
        birth_date=details.birth_date,
        encrypted_id_card_serial=cipher.encrypt(details.id_card_serial.encode()).decode(),
        phone=details.phone,
        address=details.address,
    )


def send_phone_code(transaction: Transaction, case: OnboardingCase) -> ChallengeResponse:
    cases.require_step(transaction, case, {OnboardingStep.PHONE})
    phone = cases.read_details(transaction.settings, case).phone
    return send_challenge(
        transaction,
        _Recipient(phone, case.language),
        purpose=CHALLENGE_PURPOSE,
        owner_id=case.id,
        subject=phone,
        action=VERIFY_ACTIONS[case.purpose],
    )


def verify_phone(transaction: Transaction, case: OnboardingCase, proof: OtpProof) -> OnboardingCase:
    """Verify `proof` and move the draft to `video_pending`, or reject it on a customer mismatch.

    The mismatch is checked after `proof`, because it reveals whether the national ID is a
    customer's.
    """
    cases.require_step(transaction, case, {OnboardingStep.PHONE})
    details = cases.read_details(transaction.settings, case)
    consume_challenge(
        transaction, proof, purpose=CHALLENGE_PURPOSE, owner_id=case.id, subject=details.phone
    )
    if reason := find_customer_mismatch(transaction, case.purpose, details.national_id):
        return cases.close_case(
            transaction, case, status=OnboardingStatus.REJECTED, rejection_reason=reason
        )
    _replace_open_cases(transaction, details)
    return cases.update_case(transaction, case, status=OnboardingStatus.VIDEO_PENDING)


def find_customer_mismatch(
    transaction: Transaction, purpose: OnboardingPurpose, national_id: str
) -> OnboardingRejection | None:
    """Return ALREADY_CUSTOMER or NOT_A_CUSTOMER if `national_id` conflicts with `purpose`."""
    if purpose is OnboardingPurpose.RECOVERY:
        is_user = bool(list_person_users(transaction, national_id))
        return None if is_user else OnboardingRejection.NOT_A_CUSTOMER
    is_customer = find_user(transaction, national_id, None) is not None
    return OnboardingRejection.ALREADY_CUSTOMER if is_customer else None


def _replace_open_cases(transaction: Transaction, details: ApplicantDetails) -> None:
    """Delete the national ID's other `video_pending` case, or raise if it cannot be replaced.

    A case with another phone is replaced only at the `schedule` step, so that a third party who
    knows the national ID cannot cancel a booked or queued call.
    """
    # The rate limit's row lock also serialises parallel verifications of the national ID.
    consume_rate_limit(
        transaction, "onboarding_person", details.national_id, MAX_VERIFICATIONS_PER_HOUR, HOUR
    )
    statement = select(OnboardingCase).where(
        OnboardingCase.national_id == details.national_id,
        OnboardingCase.status == OnboardingStatus.VIDEO_PENDING,
    )
    for other in transaction.fetch_all(statement.with_for_update()):
        steps = SCHEDULING_STEPS if other.phone == details.phone else {OnboardingStep.SCHEDULE}
        if cases.get_step(transaction, other) not in steps:
            raise ApplicationOpenError("national_id has another case with status=video_pending")
        cases.delete_case(transaction, other)


def save_push_device(
    transaction: Transaction, case: OnboardingCase, device: ApplicantDevice
) -> None:
    transaction.update_record(OnboardingCase, case, push_device=device.model_dump(by_alias=False))


def withdraw_case(transaction: Transaction, case: OnboardingCase) -> None:
    """Delete a case that no agent has taken."""
    cases.require_step(transaction, case, DRAFT_STEPS | SCHEDULING_STEPS)
    cases.delete_case(transaction, case)
