import pytest

from dev.factories import ID_CARD_SERIAL, PASSWORD, generate_phone
from kervan.auth.access_blocks import BlockOrigin
from kervan.auth.blocking import block_access, unblock_access
from kervan.auth.models import User
from kervan.common.audit import AuditEvent
from tests.support.bank import get_error
from tests.support.staff import decide_as_second_employee, get_page_text


@pytest.fixture
def user(individual):
    return individual.user


def change_access(staff, user, intent, reason="Fraud report"):
    return staff.post(f"/staff/users/{user.id}/access", intent=intent, reason=reason)


def submit_password(bank, user, password=PASSWORD):
    return bank.client.post(
        "/auth/login", json={"identifier": user.national_id, "password": password}
    )


def close_own_access(bank, user):
    bank.run_function(block_access, user, BlockOrigin.CUSTOMER, actor_id=user.id)


def request_reopening(staff, user):
    return staff.post(f"/staff/users/{user.id}/reopening", channel="branch", reason="New phone")


@pytest.mark.parametrize("intent", ["block", "end_sessions"])
def test_open_session_ends(bank, staff, user, intent):
    client = bank.sign_in(user)

    change_access(staff, user, intent)

    assert client.get("/accounts").status_code == 401


def test_blocked_user_cannot_sign_in(bank, staff, user):
    change_access(staff, user, "block")

    assert get_error(submit_password(bank, user)) == (403, "access_blocked")


def test_wrong_password_does_not_reveal_the_block(bank, staff, user):
    change_access(staff, user, "block")

    assert get_error(submit_password(bank, user, "902817")) == (401, "invalid_credentials")


def test_blocked_user_cannot_reset_the_password(bank, staff, user):
    change_access(staff, user, "block")
    challenge = bank.client.post("/auth/password/reset", json={"identifier": user.national_id})
    reset = bank.client.post(
        "/auth/password/reset/otp", json=bank.build_proof(challenge, user.phone)
    ).json()

    answer = {"resetToken": reset["resetToken"], "idCardSerial": ID_CARD_SERIAL}

    assert get_error(bank.client.post("/auth/password/reset/identity", json=answer)) == (
        403,
        "access_blocked",
    )


def test_unblocked_user_signs_in(bank, staff, user):
    change_access(staff, user, "block")

    change_access(staff, user, "unblock")

    assert submit_password(bank, user).status_code == 200


def test_action_needs_a_reason(bank, staff, user):
    assert change_access(staff, user, "block", reason=" ").status_code == 422
    assert submit_password(bank, user).status_code == 200


@pytest.mark.parametrize("intent", ["block", "end_sessions"])
def test_action_is_audited_and_reaches_the_user_by_sms(bank, staff, user, intent):
    change_access(staff, user, intent)
    bank.run_worker()

    [event] = bank.list_records(AuditEvent, AuditEvent.actor_id == staff.user.id)
    assert event.details["staff_reason"] == "Fraud report"
    assert "Güvenliğiniz için" in bank.list_sms(user.phone)[0].text


def test_cleared_lock_lets_the_user_sign_in(bank, staff, user):
    for _ in range(3):
        submit_password(bank, user, "902817")

    staff.follow_redirect(change_access(staff, user, "clear_lock"))

    assert submit_password(bank, user).status_code == 200


def test_staff_unblock_keeps_the_block_that_the_customer_set(bank, staff, user):
    close_own_access(bank, user)
    change_access(staff, user, "block")

    change_access(staff, user, "unblock")

    assert get_error(submit_password(bank, user)) == (403, "access_closed")


def test_closure_reopens_only_after_a_second_employee_approves(bank, staff, user):
    close_own_access(bank, user)
    staff.follow_redirect(request_reopening(staff, user))
    assert submit_password(bank, user).status_code == 403

    decide_as_second_employee(bank)

    assert submit_password(bank, user).status_code == 200


def test_earlier_request_does_not_reopen_a_later_closure(bank, staff, user):
    close_own_access(bank, user)
    request_reopening(staff, user)
    bank.run_function(unblock_access, user, BlockOrigin.CUSTOMER, actor_id=user.id)
    close_own_access(bank, user)

    assert decide_as_second_employee(bank).status_code == 409


def test_page_says_who_closed_access(bank, staff, user):
    close_own_access(bank, user)

    assert "The customer closed their own access" in get_page_text(
        staff.get(f"/staff/users/{user.id}")
    )


def test_phone_change_warns_the_previous_number(bank, staff, user):
    staff.post(f"/staff/users/{user.id}/phone", phone=generate_phone(), reason="New line")

    decide_as_second_employee(bank)
    bank.run_worker()

    assert "telefonunuz" in bank.list_sms(user.phone)[0].text


def test_phone_change_keeps_the_previous_number_as_recovery_phone(bank, staff, user):
    phone = generate_phone()
    staff.post(f"/staff/users/{user.id}/phone", phone=phone, reason="New line")

    decide_as_second_employee(bank)

    [changed] = bank.list_records(User)
    assert (changed.phone, changed.recovery_phone) == (phone, user.phone)


def test_phone_that_changed_meanwhile_is_not_overwritten(bank, staff, user):
    staff.post(f"/staff/users/{user.id}/phone", phone=generate_phone(), reason="New line")
    bank.update_record(User, user, phone=generate_phone())

    assert decide_as_second_employee(bank).status_code == 409


def test_previous_number_stops_being_an_easy_address(bank, staff, individual, user):
    assert bank.sign_in(user).put("/easy-address", {"accountId": individual.account.id}).is_success
    staff.post(f"/staff/users/{user.id}/phone", phone=generate_phone(), reason="New line")

    decide_as_second_employee(bank)
    bank.run_worker()

    assert bank.services.gateways.payments.resolve_easy_address(user.phone) is None
