import base64
import io
from datetime import timedelta

import pytest
from PIL import Image

from dev.onboarding import draw_id_card, generate_details
from kervan.common.files.storage import StoredFile
from kervan.onboarding.models import IdCardSide, OnboardingCase
from tests.support.bank import get_error, get_wrong_code
from tests.support.onboarding import create_applicant, override_settings


def start_case(bank, has_consented=True):
    return bank.client.post("/onboarding", json={"hasConsented": has_consented, "lang": "tr"})


def upload_image(applicant, side, content=None):
    encoded = base64.b64encode(content or draw_id_card(IdCardSide(side))).decode()
    return applicant.send_request("PUT", f"/id-images/{side}", {"imageBase64": encoded})


def save_details(applicant, **fields):
    body = {**applicant.case.details.model_dump(mode="json"), **fields}
    return applicant.send_request("PUT", "/details", body)


def request_proof(applicant):
    challenge = applicant.send_request("POST", "/phone/challenge")
    return applicant.bank.build_proof(challenge, applicant.case.details.phone)


def test_case_is_reachable_with_its_token(bank):
    started = start_case(bank).json()

    response = bank.client.get("/onboarding/case", headers={"X-Case-Token": started["caseToken"]})

    assert (response.json()["id"], response.json()["step"]) == (started["case"]["id"], "id_front")


def test_case_id_is_not_a_token(bank):
    case_id = start_case(bank).json()["case"]["id"]

    response = bank.client.get("/onboarding/case", headers={"X-Case-Token": case_id})

    assert get_error(response) == (404, "not_found")


def test_case_token_is_not_a_session(bank):
    token = start_case(bank).json()["caseToken"]

    response = bank.client.get("/accounts", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_case_needs_consent(bank):
    assert start_case(bank, has_consented=False).status_code == 422


def test_new_cases_are_limited_per_address(bank, monkeypatch):
    override_settings(monkeypatch, bank, onboarding_cases_per_hour=2)

    assert [start_case(bank).status_code for _ in range(3)] == [200, 200, 429]


def test_both_images_advance_the_step_to_details(bank):
    applicant = create_applicant(bank, "id_front")

    steps = [upload_image(applicant, side).json()["step"] for side in ("front", "back")]

    assert steps == ["id_back", "details"]


def test_retake_deletes_the_previous_image(bank):
    applicant = create_applicant(bank, "id_back")

    upload_image(applicant, "front")

    assert len(bank.list_records(StoredFile)) == 1


def test_non_image_content_is_rejected(bank):
    response = upload_image(create_applicant(bank, "id_front"), "front", b"not an image")

    assert get_error(response) == (422, "image_unreadable")


@pytest.mark.parametrize("value", ["abc", "ğ", 5, None])
def test_value_that_is_not_base64_is_rejected(bank, value):
    applicant = create_applicant(bank, "id_front")

    response = applicant.send_request("PUT", "/id-images/front", {"imageBase64": value})

    assert response.status_code == 422


def test_details_need_both_images(bank):
    response = save_details(create_applicant(bank, "id_back"))

    assert get_error(response) == (409, "onboarding_step_mismatch")


def test_formatted_details_are_normalized(bank):
    applicant = create_applicant(bank, "details")

    case = save_details(
        applicant, name="  Işıl   Çınar ", idCardSerial="a12b 34567", phone="+90 (532) 111 22 33"
    ).json()

    assert case["name"] == "Işıl Çınar"
    assert (case["idCardSerial"], case["phone"]) == ("A12B34567", "5321112233")


@pytest.mark.parametrize(
    "fields",
    [
        {"nationalId": "10000000147"},
        {"idCardSerial": "123456789"},
        {"birthDate": "1899-12-31"},
        {"phone": "2121112233"},
        {"name": " "},
    ],
)
def test_invalid_detail_names_its_field(bank, fields):
    response = save_details(create_applicant(bank, "details"), **fields)

    assert [error["field"] for error in response.json()["fieldErrors"]] == list(fields)


def test_applicant_is_an_adult_on_their_eighteenth_birthday(bank):
    assert (
        save_details(create_applicant(bank, "details"), birthDate="2009-02-01").status_code == 200
    )


@pytest.mark.parametrize("birth_date", ["2009-02-02", "9999-12-31"])
def test_minor_is_rejected(bank, birth_date):
    response = save_details(create_applicant(bank, "details"), birthDate=birth_date)

    assert get_error(response) == (422, "applicant_underage")


def test_card_serial_is_not_stored_in_plaintext(bank):
    applicant = create_applicant(bank, "phone")

    assert applicant.case.details.id_card_serial not in str(bank.list_records(OnboardingCase))


def test_code_verifies_the_phone(bank):
    applicant = create_applicant(bank, "phone")

    case = applicant.send_request("POST", "/phone", request_proof(applicant)).json()

    assert (case["status"], case["step"]) == ("video_pending", "schedule")


def test_wrong_code_does_not_verify_the_phone(bank):
    applicant = create_applicant(bank, "phone")
    proof = request_proof(applicant)

    applicant.send_request("POST", "/phone", {**proof, "otpCode": get_wrong_code(proof["otpCode"])})

    assert applicant.get_case()["step"] == "phone"


def test_code_does_not_verify_a_changed_phone(bank):
    applicant = create_applicant(bank, "phone")
    proof = request_proof(applicant)
    save_details(applicant, phone="5321112233")

    assert get_error(applicant.send_request("POST", "/phone", proof)) == (422, "otp_expired")


def test_codes_to_one_phone_are_limited_across_cases(bank, monkeypatch):
    override_settings(monkeypatch, bank, hourly_signed_out_sms_limit=5)
    details = generate_details()
    applicants = [create_applicant(bank, "phone", details) for _ in range(6)]

    statuses = [item.send_request("POST", "/phone/challenge").status_code for item in applicants]

    assert statuses == [200] * 5 + [429]


def test_verified_details_cannot_change(bank):
    response = save_details(create_applicant(bank, "schedule"), name="Başka Biri")

    assert get_error(response) == (409, "onboarding_step_mismatch")


def test_existing_customer_is_told_only_after_the_phone_is_verified(bank):
    national_id = bank.create_individual().user.national_id
    applicant = create_applicant(bank, "details")

    before = save_details(applicant, nationalId=national_id).json()
    after = applicant.send_request("POST", "/phone", request_proof(applicant)).json()

    assert (before["step"], before["rejectionReason"]) == ("phone", None)
    assert (after["rejectionReason"], after["customerNo"]) == ("already_customer", None)


def test_withdrawal_deletes_the_case_and_its_images(bank):
    create_applicant(bank, "queued").send_request("DELETE")

    assert (bank.list_records(OnboardingCase), bank.list_records(StoredFile)) == ([], [])


@pytest.mark.parametrize("step", ["call_ready", "approved", "rejected"])
def test_case_that_reached_an_agent_cannot_be_withdrawn(bank, step):
    assert create_applicant(bank, step).send_request("DELETE").status_code == 409


@pytest.mark.parametrize("step", ["id_back", "schedule", "rejected"])
def test_abandoned_case_is_deleted_with_its_images_after_thirty_days(bank, step):
    create_applicant(bank, step)
    bank.clock.time += timedelta(days=30)

    bank.run_worker()

    assert (bank.list_records(OnboardingCase), bank.list_records(StoredFile)) == ([], [])


def test_activity_postpones_deletion(bank):
    applicant = create_applicant(bank, "id_back")
    bank.clock.time += timedelta(days=29)
    upload_image(applicant, "back")
    bank.clock.time += timedelta(days=29)

    bank.run_worker()

    assert applicant.get_case()["step"] == "details"


def test_approved_case_is_kept(bank):
    applicant = create_applicant(bank, "approved")
    bank.clock.time += timedelta(days=31)

    bank.run_worker()

    assert applicant.get_case()["idImages"] == ["front", "back"]


def test_id_image_of_a_real_camera_size_is_accepted(bank):
    photo = io.BytesIO()
    Image.effect_noise((1600, 1000), 64).save(photo, "JPEG", quality=85)

    response = upload_image(create_applicant(bank, "id_front"), "front", photo.getvalue())

    assert response.status_code == 200
