"""The applicant's steps up to a verified phone."""

from dataclasses import dataclass
from datetime import timedelta

from dateutil.relativedelta import relativedelta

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
from kervan.onboarding.errors import ApplicantUnderageError
from kervan.onboarding.models import (
    IdCardSide,
    OnboardingCase,
    OnboardingRejection,
    OnboardingStatus,
)
from kervan.onboarding.responses import describe_case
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
PURPOSE = "onboarding_phone"
VERIFY_ACTION = LocalizedText(tr="Müşteri olma başvurusu", en="apply to become a customer")
DETAIL_STEPS = {OnboardingStep.DETAILS, OnboardingStep.PHONE}
DRAFT_STEPS = {OnboardingStep.ID_FRONT, OnboardingStep.ID_BACK, *DETAIL_STEPS}


@dataclass(frozen=True, slots=True)
class _Recipient:
    phone: str
    language: Language


def start_case(
    transaction: Transaction, language: Language, client_network: str
) -> OnboardingStartResponse:
    case_limit = transaction.settings.onboarding_cases_per_hour
    consume_rate_limit(transaction, "onboarding_start", client_network, case_limit, HOUR)
    token, now = generate_token(), transaction.now
    case = transaction.insert_record(
        OnboardingCase(
            token_hash=hash_token(token), language=language, created_at=now, updated_at=now
        )
    )
    return OnboardingStartResponse(case_token=token, case=describe_case(transaction, case))


def reserve_upload(transaction: Transaction, case: OnboardingCase) -> None:
    """Run before an image is decoded, which is the costly part."""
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
    )


def send_phone_code(transaction: Transaction, case: OnboardingCase) -> ChallengeResponse:
    cases.require_step(transaction, case, {OnboardingStep.PHONE})
    phone = cases.read_details(transaction.settings, case).phone
    return send_challenge(
        transaction,
        _Recipient(phone, case.language),
        purpose=PURPOSE,
        owner_id=case.id,
        subject=phone,
        action=VERIFY_ACTION,
    )


def verify_phone(transaction: Transaction, case: OnboardingCase, proof: OtpProof) -> OnboardingCase:
    """Freeze the details. Only now is the applicant told that they are a customer already."""
    cases.require_step(transaction, case, {OnboardingStep.PHONE})
    details = cases.read_details(transaction.settings, case)
    consume_challenge(transaction, proof, purpose=PURPOSE, owner_id=case.id, subject=details.phone)
    if find_user(transaction, details.national_id, None) is None:
        return cases.update_case(transaction, case, status=OnboardingStatus.VIDEO_PENDING)
    return cases.update_case(
        transaction,
        case,
        status=OnboardingStatus.REJECTED,
        rejection_reason=OnboardingRejection.ALREADY_CUSTOMER,
        encrypted_id_card_serial=None,
    )


def save_push_device(
    transaction: Transaction, case: OnboardingCase, device: ApplicantDevice
) -> None:
    transaction.update_record(OnboardingCase, case, push_device=device.model_dump(by_alias=False))


def withdraw_case(transaction: Transaction, case: OnboardingCase) -> None:
    """Delete a case that no agent has taken."""
    cases.require_step(transaction, case, DRAFT_STEPS | SCHEDULING_STEPS)
    cases.delete_case(transaction, case)
