import pytest

from dev.gateways.sms import record_sim_change
from dev.onboarding import generate_details
from tests.support.bank import get_error
from tests.support.devices import activate_phone
from tests.support.identity import post_login, start_reset
from tests.support.onboarding import create_applicant
from tests.support.staff import decide_as_second_employee, get_page_text, sign_in_staff


@pytest.fixture
def user(bank):
    return bank.create_individual().user


def submit_recovery(bank, user, **fields):
    staff = sign_in_staff(bank)
    details = generate_details().model_copy(update={"national_id": user.national_id, **fields})
    applicant = create_applicant(bank, "review", details, staff, purpose="recovery")
    response = staff.post(f"{applicant.console_path}/recover", is_identity_confirmed="true")
    assert response.status_code == 303, get_page_text(response)
    return applicant


def change_sim(bank, user):
    bank.clock.advance_time(days=1)
    record_sim_change(bank.services.store, user.phone, bank.clock.get_time())
    bank.clock.advance_time(minutes=1)


def has_code(messages):
    return any(message.otp_code for message in messages)


def test_second_employee_moves_sign_in_codes_to_the_new_number(bank, user):
    applicant = submit_recovery(bank, user)
    decide_as_second_employee(bank)

    post_login(bank, user.national_id)

    assert (has_code(applicant.list_sms()), has_code(bank.list_sms(user.phone))) == (True, False)


def test_number_is_unchanged_before_the_second_approval(bank, user):
    applicant = submit_recovery(bank, user)

    post_login(bank, user.national_id)

    assert (applicant.get_case()["step"], applicant.list_sms()) == ("second_review", [])


def test_second_employee_sees_the_id_card_and_the_records(bank, user):
    applicant = submit_recovery(bank, user)
    staff = sign_in_staff(bank)

    image = staff.get(f"{applicant.console_path}/id-images/front")

    assert image.status_code == 200
    assert user.name in get_page_text(staff.get(applicant.console_path))


def test_rejection_by_the_second_employee_closes_the_case(bank, user):
    applicant = submit_recovery(bank, user)

    decide_as_second_employee(bank, "reject", reason="The photo does not match")

    assert applicant.get_case()["rejectionReason"] == "identity_unverified"


def test_recovery_removes_the_active_phone(bank, user):
    phone = activate_phone(bank.sign_in(user))
    submit_recovery(bank, user)
    decide_as_second_employee(bank)

    assert post_login(bank, user.national_id, deviceId=phone.id).json()["signingText"] is None


def test_recovery_starts_a_security_period(bank):
    owner = bank.create_individual("20000.00")
    submit_recovery(bank, owner.user)
    decide_as_second_employee(bank)

    response = bank.sign_in(owner.user).create_draft(owner.account, "10000.01")

    assert get_error(response) == (422, "security_period_limit_exceeded")


def test_recovery_of_an_unknown_person_ends_after_the_phone_code(bank):
    applicant = create_applicant(bank, "phone", purpose="recovery")

    assert applicant.verify_phone().json()["rejectionReason"] == "not_a_customer"


def test_recovery_cannot_be_approved_as_a_new_customer(bank):
    staff = sign_in_staff(bank)
    applicant = create_applicant(bank, "review", staff=staff, purpose="recovery")

    response = staff.post(f"{applicant.console_path}/approve", is_identity_confirmed="true")

    assert response.status_code == 409


def test_changed_sim_gets_no_sign_in_code(bank, user):
    change_sim(bank, user)

    response = post_login(bank, user.national_id)

    assert (get_error(response), bank.list_sms(user.phone)) == ((409, "sim_changed"), [])


def test_changed_sim_gets_no_reset_code_and_an_unchanged_response(bank, user):
    change_sim(bank, user)

    response = start_reset(bank, user.national_id)

    assert (response.status_code, bank.list_sms(user.phone)) == (200, [])


def test_changed_sim_is_trusted_after_90_days(bank, user):
    change_sim(bank, user)
    bank.clock.advance_time(days=90)

    assert post_login(bank, user.national_id).status_code == 200


def test_video_call_confirms_a_changed_sim(bank, user):
    change_sim(bank, user)
    submit_recovery(bank, user, phone=user.phone)
    decide_as_second_employee(bank)

    assert post_login(bank, user.national_id).status_code == 200
