from datetime import timedelta

import pytest

from dev.onboarding import generate_details
from kervan.auth.models import Customer, User
from kervan.cards.lifecycle_models import CardOrder
from kervan.common.audit import AuditEvent
from kervan.ledger.models import Account
from tests.support.bank import get_error, run_in_parallel
from tests.support.onboarding import create_applicant
from tests.support.staff import get_page_text, sign_in_staff

DEVICE = {"platform": "ios", "deviceToken": "device-1"}


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)


@pytest.fixture
def applicant(bank, staff):
    return create_applicant(bank, "review", staff=staff)


def take_next_case(staff):
    return staff.post("/staff/onboarding/take").headers["location"]


def approve_case(staff, applicant):
    return staff.post(f"{applicant.console_path}/approve", is_identity_confirmed="true")


def post_login(applicant, password):
    credentials = {"identifier": applicant.case.details.national_id, "password": password}
    return applicant.bank.client.post("/auth/login", json=credentials)


def list_push_titles(bank):
    bank.run_worker()
    return [push["title"] for push in bank.services.store.list_values("push")]


def test_page_lists_waiting_booked_and_decided_cases(bank, staff):
    names = {"queued": "Sıra Bekleyen", "booked": "Randevu Alan", "rejected": "Ret Alan"}
    for step, name in names.items():
        create_applicant(bank, step, generate_details(name))

    text = get_page_text(staff.get("/staff/onboarding"))

    assert [name for name in names.values() if name not in text] == []


def test_agent_gets_the_longest_waiting_case(bank, staff):
    first, _ = create_applicant(bank, "queued"), create_applicant(bank, "queued")

    assert take_next_case(staff) == first.console_path


def test_future_booking_is_not_taken(bank, staff):
    create_applicant(bank, "booked")

    assert take_next_case(staff) == "/staff/onboarding"


def test_parallel_agents_never_share_a_case(bank):
    paths = [create_applicant(bank, "queued").console_path for _ in range(3)]

    taken_paths = run_in_parallel(take_next_case, [sign_in_staff(bank) for _ in range(5)])

    assert sorted(taken_paths) == sorted([*paths, "/staff/onboarding", "/staff/onboarding"])


def test_double_click_takes_one_case(bank, staff):
    first, _ = create_applicant(bank, "queued"), create_applicant(bank, "queued")

    assert set(run_in_parallel(take_next_case, [staff] * 2)) == {first.console_path}


def test_applicant_is_notified_when_an_agent_takes_the_case(bank, staff):
    applicant = create_applicant(bank, "queued")
    applicant.send_request("PUT", "/device", DEVICE)

    take_next_case(staff)

    assert list_push_titles(bank) == ["Sıra sizde. Görüntülü görüşmeye uygulamadan katılın."]
    assert "Sıra sizde" in applicant.list_sms()[0].text


def test_case_page_shows_the_details(staff, applicant):
    text = get_page_text(staff.get(applicant.console_path))

    assert f"Card serial A12B34567 National ID {applicant.case.details.national_id}" in text


@pytest.mark.parametrize("path", ["", "/id-images/front"])
def test_another_agent_cannot_see_an_open_case(bank, applicant, path):
    assert sign_in_staff(bank).get(applicant.console_path + path).status_code == 404


def test_id_images_are_forbidden_after_the_decision(staff, applicant):
    approve_case(staff, applicant)

    assert staff.get(f"{applicant.console_path}/id-images/front").status_code == 403


def test_every_view_of_an_image_is_audited(bank, staff, applicant):
    for side in ("front", "front", "back"):
        image = staff.get(f"{applicant.console_path}/id-images/{side}")

    events = bank.list_records(AuditEvent, AuditEvent.action == "id_image.viewed")
    assert [(event.actor_id, event.details["side"]) for event in events] == [
        (staff.user.id, side) for side in ("front", "front", "back")
    ]
    assert image.headers["cache-control"] == "no-store"


def test_parallel_approvals_create_one_customer_account_and_card(bank, staff, applicant):
    run_in_parallel(lambda _: approve_case(staff, applicant), range(3))

    assert [len(bank.list_records(model)) for model in (Customer, Account, CardOrder)] == [1, 1, 1]
    assert len(applicant.list_sms()) == 1


def test_approved_case_shows_the_customer_number(bank, staff, applicant):
    page = staff.follow_redirect(approve_case(staff, applicant))

    customer_number = bank.list_records(Customer)[0].customer_number
    assert applicant.get_case()["customerNo"] == customer_number
    assert customer_number in get_page_text(page)


def test_approval_is_announced_by_push(bank, staff, applicant):
    applicant.send_request("PUT", "/device", DEVICE)

    approve_case(staff, applicant)

    assert list_push_titles(bank) == ["Başvurunuz onaylandı."]


def test_password_from_the_sms_signs_in(staff, applicant):
    approve_case(staff, applicant)

    assert post_login(applicant, applicant.list_sms()[0].otp_code).status_code == 200


def test_password_of_a_case_approved_37_hours_ago_has_expired(bank, staff, applicant):
    approve_case(staff, applicant)
    bank.clock.time += timedelta(hours=37)

    response = post_login(applicant, applicant.list_sms()[0].otp_code)

    assert get_error(response) == (401, "temporary_password_expired")


def test_approval_needs_a_connected_call(bank, staff):
    response = approve_case(staff, create_applicant(bank, "call_ready", staff=staff))

    assert "whose call has connected" in get_page_text(response)
    assert bank.list_records(Customer) == []


def test_approval_needs_the_agents_confirmation(staff, applicant):
    assert staff.post(f"{applicant.console_path}/approve").status_code == 422


def test_another_agent_cannot_approve(bank, applicant):
    approve_case(sign_in_staff(bank), applicant)

    assert applicant.get_case()["status"] == "video_pending"


def test_two_cases_of_one_person_create_one_customer(bank):
    details = generate_details()
    agents = [sign_in_staff(bank) for _ in range(2)]
    pairs = [(agent, create_applicant(bank, "review", details, agent)) for agent in agents]

    responses = run_in_parallel(lambda pair: approve_case(*pair), pairs)

    assert sorted(response.status_code for response in responses) == [303, 409]


def test_debit_card_is_ordered_to_the_applicants_address(bank, staff, applicant):
    approve_case(staff, applicant)

    assert bank.list_records(CardOrder)[0].address == applicant.case.details.address


def test_rejection_gives_the_applicant_the_reason(staff, applicant):
    staff.follow_redirect(staff.post(f"{applicant.console_path}/reject", reason="details_mismatch"))

    case = applicant.get_case()
    assert (case["status"], case["rejectionReason"]) == ("rejected", "details_mismatch")


def test_released_case_needs_a_new_call(staff, applicant):
    staff.post(f"{applicant.console_path}/release")
    applicant.send_request("POST", "/queue")

    take_next_case(staff)

    assert applicant.get_case()["step"] == "call_ready"


def test_resent_password_replaces_an_expired_one(bank):
    applicant = create_applicant(bank, "approved")
    bank.clock.time += timedelta(hours=37)

    sign_in_staff(bank).post(f"{applicant.console_path}/temporary-password")

    assert post_login(applicant, applicant.list_sms()[0].otp_code).status_code == 200


def test_password_that_the_customer_chose_is_not_replaced(bank, staff):
    applicant = create_applicant(bank, "approved")
    bank.update_record(User, bank.list_records(User)[0], temporary_password_issued_at=None)

    response = staff.post(f"{applicant.console_path}/temporary-password")

    assert (response.status_code, len(applicant.list_sms())) == (409, 1)
