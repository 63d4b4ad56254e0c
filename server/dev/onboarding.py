"""Creates an onboarding case at a given step, for the seed, the /dev routes and the tests."""

import io
from dataclasses import dataclass
from functools import cache

from PIL import Image, ImageDraw

from dev import factories
from kervan.auth.passwords import TemporaryPassword, hash_password_sync
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.services import Services
from kervan.common.text import Language
from kervan.onboarding import assignment, cases, decisions, drafts, recovery, scheduling
from kervan.onboarding.models import (
    IdCardSide,
    OnboardingPurpose,
    OnboardingRejection,
    OnboardingStatus,
)
from kervan.onboarding.schemas import ApplicantDetails, OnboardingStep

TEMPORARY_PASSWORD = "380417"
ORDERED_STEPS = list(OnboardingStep)


@dataclass(frozen=True, slots=True)
class SampleCase:
    id: str
    token: str
    details: ApplicantDetails


@cache
def draw_id_card(side: IdCardSide) -> bytes:
    """Return a JPEG of a generic specimen card, which resembles no real ID card."""
    image = Image.new("RGB", (856, 540), "#DCE8EC")
    draw = ImageDraw.Draw(image)
    draw.text((48, 36), f"SPECIMEN / {side.upper()}", "#566664", font_size=40)
    if side is IdCardSide.FRONT:
        draw.rounded_rectangle((48, 130, 308, 480), 16, "#B4C6CC")
        draw.ellipse((118, 190, 238, 320), "#7F969E")
        draw.pieslice((68, 345, 288, 615), 180, 360, "#7F969E")
    left = 350 if side is IdCardSide.FRONT else 48
    for index, right in enumerate((760, 640, 700, 580)):
        draw.rounded_rectangle((left, 160 + index * 84, right, 190 + index * 84), 8, "#9DB2B9")
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def generate_details(name: str = "Mert Aydın") -> ApplicantDetails:
    return ApplicantDetails(
        national_id=factories.generate_national_id(),
        name=name,
        birth_date=factories.BIRTH_DATE,
        id_card_serial=factories.ID_CARD_SERIAL,
        phone=factories.generate_phone(),
        address="Caferağa Mah. Moda Cad. 12/4, Kadıköy, İstanbul",
    )


def create_case(
    services: Services,
    step: OnboardingStep,
    details: ApplicantDetails | None = None,
    agent_id: str | None = None,
    language: Language = Language.TR,
    purpose: OnboardingPurpose = OnboardingPurpose.NEW_CUSTOMER,
) -> SampleCase:
    """Create a case at `step` through the domain functions, skipping the SMS code and call."""
    details = details or generate_details()
    agent_id = agent_id or generate_id()
    temporary = _get_temporary_password(services)

    def is_past(earlier_step: OnboardingStep) -> bool:
        return ORDERED_STEPS.index(step) > ORDERED_STEPS.index(earlier_step)

    def advance_case(transaction: Transaction) -> SampleCase:
        token = drafts.start_case(transaction, language, generate_id(), purpose).case_token
        case = cases.lock_case_by_token(transaction, token)
        for side in IdCardSide:
            if is_past(OnboardingStep(f"id_{side}")):
                case = drafts.save_id_image(transaction, case, side, draw_id_card(side))
        if is_past(OnboardingStep.DETAILS):
            case = drafts.save_details(transaction, case, details)
        if is_past(OnboardingStep.PHONE):
            case = cases.update_case(transaction, case, status=OnboardingStatus.VIDEO_PENDING)
        if step is OnboardingStep.BOOKED:
            slot_times = scheduling.list_slot_times(transaction.settings, transaction.now)
            scheduling.book_slot(transaction, case, slot_times[len(slot_times) // 4])
        if is_past(OnboardingStep.BOOKED):
            case = scheduling.join_queue(transaction, case)
        if is_past(OnboardingStep.QUEUED):
            assignment.take_case(transaction, agent_id, case.id)
        if is_past(OnboardingStep.CALL_READY):
            cases.update_case(transaction, case, call_connected_at=transaction.now)
        if step is OnboardingStep.SECOND_REVIEW:
            recovery.submit_recovery(transaction, agent_id, case.id)
        if step is OnboardingStep.APPROVED:
            decisions.record_approval(transaction, agent_id, case.id, temporary)
        if step is OnboardingStep.REJECTED:
            decisions.reject_case(transaction, agent_id, case.id, OnboardingRejection.ID_UNREADABLE)
        return SampleCase(case.id, token, details)

    return services.run_in_transaction_sync(advance_case)


@cache
def _get_temporary_password(services: Services) -> TemporaryPassword:
    password_hash = hash_password_sync(services.settings, TEMPORARY_PASSWORD)
    return TemporaryPassword(TEMPORARY_PASSWORD, password_hash)
