"""An agent's approval or rejection of their assigned case."""

from collections.abc import Awaitable
from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from kervan.accounts.service import create_account
from kervan.auth.models import Customer, CustomerKind, User
from kervan.auth.passwords import (
    TemporaryPassword,
    generate_temporary_password,
    issue_temporary_password,
)
from kervan.auth.users import create_customer, find_user, hash_id_card_serial
from kervan.cards.orders import order_new_card
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError, ServiceUnavailableError
from kervan.common.money import Currency
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.services import Services
from kervan.gateways.http import GatewayError
from kervan.onboarding import cases, notices
from kervan.onboarding.assignment import lock_agent_case, record_case_event
from kervan.onboarding.drafts import find_customer_mismatch
from kervan.onboarding.errors import AlreadyCustomerError, OnboardingStepError
from kervan.onboarding.models import (
    OnboardingCase,
    OnboardingPurpose,
    OnboardingRejection,
    OnboardingStatus,
)
from kervan.onboarding.schemas import ApplicantDetails, OnboardingStep

CUSTOMER_REASONS = {OnboardingRejection.ALREADY_CUSTOMER, OnboardingRejection.NOT_A_CUSTOMER}
RESEND_COOLDOWN = timedelta(minutes=1)


async def approve_case(services: Services, agent_id: str, case_id: str) -> bool:
    """Approve the case, and return whether the temporary password's SMS was sent."""
    temporary = await generate_temporary_password(services)
    approval = services.run_in_transaction(record_approval, agent_id, case_id, temporary)
    return await _track_password_sms(services, case_id, approval)


async def resend_temporary_password(services: Services, agent_id: str, case_id: str) -> bool:
    """Replace the temporary password, and return whether its SMS was sent."""
    temporary = await generate_temporary_password(services)
    replacement = services.run_in_transaction(_replace_password, agent_id, case_id, temporary)
    return await _track_password_sms(services, case_id, replacement)


def record_approval(
    transaction: Transaction,
    agent_id: str,
    case_id: str,
    temporary: TemporaryPassword,
) -> None:
    case, details = _lock_approvable_case(transaction, agent_id, case_id)
    try:
        customer = create_customer(
            transaction, CustomerKind.INDIVIDUAL, details.name, details.national_id
        )
    except IntegrityError as error:
        raise AlreadyCustomerError("another case with this national_id was approved") from error
    user = transaction.insert_record(
        User(
            customer_id=customer.id,
            national_id=details.national_id,
            name=details.name,
            phone=details.phone,
            language=case.language,
            birth_date=details.birth_date,
            id_card_serial_hash=hash_id_card_serial(transaction.settings, details.id_card_serial),
            created_at=transaction.now,
        )
    )
    account = create_account(transaction, customer.id, Currency.TRY)
    transaction.update_record(Customer, customer, address=details.address)
    order_new_card(transaction, account, details.name)
    issue_temporary_password(transaction, user, customer.customer_number, temporary)
    cases.close_case(transaction, case, status=OnboardingStatus.APPROVED, user_id=user.id)
    record_case_event(transaction, agent_id, "onboarding_case.approved", case, user_id=user.id)
    notices.enqueue_push(transaction, case, notices.APPROVED)


def list_rejection_reasons(
    transaction: Transaction, case: OnboardingCase
) -> list[OnboardingRejection]:
    """Return the valid reasons. One of `CUSTOMER_REASONS` is included only if it applies."""
    mismatch = find_customer_mismatch(transaction, case.purpose, case.national_id or "")
    return [
        item for item in OnboardingRejection if item not in CUSTOMER_REASONS or item is mismatch
    ]


def reject_case(
    transaction: Transaction, agent_id: str, case_id: str, reason: OnboardingRejection
) -> None:
    case = lock_agent_case(transaction, agent_id, case_id)
    if reason not in list_rejection_reasons(transaction, case):
        raise InvalidRequestError(
            f"reason={reason} does not apply to case_id={case_id}", field="reason"
        )
    cases.close_case(transaction, case, status=OnboardingStatus.REJECTED, rejection_reason=reason)
    record_case_event(transaction, agent_id, "onboarding_case.rejected", case, reason=reason)
    notices.notify_applicant(transaction, case, notices.REJECTED)


async def _track_password_sms(services: Services, case_id: str, change: Awaitable[None]) -> bool:
    """Await `change`, which commits and then sends the SMS. Flag the case if the SMS fails."""
    try:
        await change
    except (GatewayError, ServiceUnavailableError):
        statement = update(OnboardingCase).where(OnboardingCase.id == case_id)
        await services.run_in_transaction(
            Transaction.execute, statement, has_password_sms_failed=True
        )
        return False
    return True


def _replace_password(
    transaction: Transaction, agent_id: str, case_id: str, temporary: TemporaryPassword
) -> None:
    """Issue a new temporary password, unless the customer has already chosen a password."""
    case = transaction.get_record(OnboardingCase, case_id)
    user = transaction.get_record(User, case.user_id, lock=True) if case.user_id else None
    if user is None or user.temporary_password_issued_at is None:
        raise OnboardingStepError(f"case_id={case_id} has no user with a temporary password")
    consume_rate_limit(transaction, "temporary_password_resend", case_id, 1, RESEND_COOLDOWN)
    customer = transaction.get_record(Customer, user.customer_id)
    issue_temporary_password(transaction, user, customer.customer_number, temporary)
    transaction.update_record(OnboardingCase, case, has_password_sms_failed=False)
    record_case_event(transaction, agent_id, "onboarding_case.password_resent", case)


def _lock_approvable_case(
    transaction: Transaction, agent_id: str, case_id: str
) -> tuple[OnboardingCase, ApplicantDetails]:
    case = lock_agent_case(transaction, agent_id, case_id)
    cases.require_step(transaction, case, {OnboardingStep.REVIEW})
    if case.purpose is not OnboardingPurpose.NEW_CUSTOMER:
        raise OnboardingStepError(f"case_id={case_id} has purpose={case.purpose}")
    details = cases.read_details(transaction.settings, case)
    if find_user(transaction, details.national_id, None) is not None:
        raise AlreadyCustomerError(f"the national_id of case_id={case_id} has a customer")
    return case, details
