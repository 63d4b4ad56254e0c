from datetime import timedelta

from kervan.auth.models import Customer, User
from kervan.common.database.transaction import Transaction
from kervan.onboarding.cases import get_file_ids, get_step, read_id_card_serial
from kervan.onboarding.models import OnboardingCase
from kervan.onboarding.queue import get_queue_position
from kervan.onboarding.schemas import OnboardingCaseResponse, OnboardingStep


def build_onboarding_response(
    transaction: Transaction, case: OnboardingCase
) -> OnboardingCaseResponse:
    step = get_step(transaction, case)
    is_queued = step is OnboardingStep.QUEUED
    response = OnboardingCaseResponse(
        id=case.id,
        purpose=case.purpose,
        status=case.status,
        step=step,
        id_images=list(get_file_ids(case)),
        national_id=case.national_id,
        name=case.name,
        birth_date=case.birth_date,
        id_card_serial=read_id_card_serial(transaction.settings, case),
        phone=case.phone,
        address=case.address,
        booked_at=None if case.booking_index is None else case.call_due_at,
        queue_position=get_queue_position(transaction, case) if is_queued else None,
        has_missed_call=case.has_missed_call,
        has_password_sms_failed=case.has_password_sms_failed,
        rejection_reason=case.rejection_reason,
    )
    if case.user_id is not None:
        user = transaction.get_record(User, case.user_id)
        issued_at = user.temporary_password_issued_at
        lifetime = timedelta(hours=transaction.settings.temporary_password_ttl_hours)
        response.customer_number = transaction.get_record(
            Customer, user.customer_id
        ).customer_number
        response.temporary_password_issued_at = issued_at
        response.temporary_password_expires_at = issued_at and issued_at + lifetime
    return response
