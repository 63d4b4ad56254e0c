import pytest

from dev.factories import generate_phone
from dev.onboarding import TEMPORARY_PASSWORD
from kervan.gateways.http import GatewayError
from kervan.onboarding.models import OnboardingCase, OnboardingStatus
from tests.support.bank import get_error, run_in_parallel
from tests.support.identity import lock_identifier, post_login
from tests.support.onboarding import create_applicant
from tests.support.staff import get_page_text, sign_in_staff


def apply_again(bank, applicant, **fields):
    return create_applicant(bank, "phone", applicant.case.details.model_copy(update=fields))


def count_open_cases(bank):
    is_open = OnboardingCase.status == OnboardingStatus.VIDEO_PENDING
    return len(bank.list_records(OnboardingCase, is_open))


def test_first_sign_in_revokes_the_case_token(bank):
    applicant = create_applicant(bank, "approved")
    details = applicant.case.details
    challenge = post_login(bank, details.national_id, TEMPORARY_PASSWORD)

    bank.client.post("/auth/otp", json=bank.build_proof(challenge, details.phone))

    assert get_error(applicant.send_request("GET")) == (404, "not_found")


def test_failed_password_sms_is_shown_to_the_agent_and_the_applicant(bank, monkeypatch):
    def raise_gateway_error(*_):
        raise GatewayError("timeout")

    staff = sign_in_staff(bank)
    applicant = create_applicant(bank, "review", staff=staff)
    monkeypatch.setattr(type(bank.services.gateways.sms), "send_sms", raise_gateway_error)

    response = staff.post(f"{applicant.console_path}/approve", is_identity_confirmed="true")

    assert "temporary password failed" in get_page_text(staff.follow_redirect(response))
    assert applicant.get_case()["hasPasswordSmsFailed"]


def test_new_temporary_password_clears_the_sign_in_lock(bank):
    applicant = create_applicant(bank, "approved")
    national_id = applicant.case.details.national_id
    lock_identifier(bank, national_id)

    sign_in_staff(bank).post(f"{applicant.console_path}/temporary-password")

    assert post_login(bank, national_id, applicant.list_sms()[0].otp_code).status_code == 200


def test_non_customer_is_not_rejected_as_a_customer(bank):
    staff = sign_in_staff(bank)
    applicant = create_applicant(bank, "review", staff=staff)

    response = staff.post(f"{applicant.console_path}/reject", reason="already_customer")

    assert (response.status_code, applicant.get_case()["step"]) == (422, "review")


@pytest.mark.parametrize("step", ["schedule", "booked"])
def test_second_application_from_the_same_number_replaces_the_first(bank, step):
    first = create_applicant(bank, step)

    apply_again(bank, first).verify_phone()

    assert (first.send_request("GET").status_code, count_open_cases(bank)) == (404, 1)


def test_application_from_another_number_cannot_cancel_a_booked_call(bank):
    second = apply_again(bank, create_applicant(bank, "booked"), phone=generate_phone())

    assert get_error(second.verify_phone()) == (409, "application_already_open")


def test_parallel_applications_leave_one_open(bank):
    first = create_applicant(bank, "phone")
    others = [apply_again(bank, first, phone=generate_phone()) for _ in range(3)]

    run_in_parallel(lambda applicant: applicant.verify_phone(), [first, *others])

    assert count_open_cases(bank) == 1
