import pytest

from kervan.auth.models import Role, UserSession
from kervan.auth.signatures import verify_signature
from kervan.common.audit import AuditEvent
from kervan.notifications.models import PushDevice
from tests.support.bank import get_error
from tests.support.devices import (
    Phone,
    activate_phone,
    prepare_activation,
    request_transfer_challenge,
    sign_in_with_phone,
    sign_in_with_sms,
)
from tests.support.identity import post_login


@pytest.fixture
def owner(bank):
    return bank.create_individual()


@pytest.fixture
def client(bank, owner):
    return bank.sign_in(owner.user)


@pytest.fixture
def phone(client):
    return activate_phone(client)


def send_signed_transfer(client, phone, account):
    draft_id, challenge = request_transfer_challenge(client, account, "200.00")
    return client.post("/transfers", {"draftId": draft_id, **phone.sign_challenge(challenge)})


def test_sign_in_and_transfer_from_the_active_phone_send_no_sms(bank, owner, phone):
    sms_before = bank.list_sms(owner.user.phone)

    client = sign_in_with_phone(bank, owner.user, phone)
    response = send_signed_transfer(client, phone, owner.account)

    assert (response.json()["status"], bank.list_sms(owner.user.phone)) == ("sent", sms_before)


def test_approval_is_confirmed_with_a_signature(bank):
    company = bank.create_company()
    bank.sign_in(company.users[Role.MAKER]).send_transfer(company.account, "15000.00")
    approver = bank.sign_in(company.users[Role.APPROVER])
    phone = activate_phone(approver)
    path = f"/approvals/{approver.get('/approvals').json()['items'][0]['id']}"
    proof = phone.sign_challenge(approver.post(f"{path}/challenge", {"decision": "approve"}))

    response = approver.post(f"{path}/decision", {"decision": "approve", **proof})

    assert response.json()["status"] == "approved"


def test_signing_text_names_the_action_amount_and_recipient(owner, client, phone):
    challenge = request_transfer_challenge(client, owner.account, "200.00")[1].json()

    assert challenge["signingText"].splitlines() == [
        "Kervan transfer",
        "Mehmet Işık (···2988) adlı alıcıya 200,00 TL transferi",
        challenge["challengeId"],
    ]


def test_signature_of_another_key_returns_otp_invalid(owner, client, phone):
    assert get_error(send_signed_transfer(client, Phone(), owner.account)) == (422, "otp_invalid")


def test_signature_of_another_challenge_returns_otp_invalid(owner, client, phone):
    signed_proof = phone.sign_challenge(request_transfer_challenge(client, owner.account, "1")[1])
    draft_id, challenge = request_transfer_challenge(client, owner.account, "1")
    body = signed_proof | {"draftId": draft_id, "challengeId": challenge.json()["challengeId"]}

    assert get_error(client.post("/transfers", body)) == (422, "otp_invalid")


def test_code_for_a_signing_challenge_returns_otp_invalid(owner, client, phone):
    draft_id, challenge = request_transfer_challenge(client, owner.account, "1")
    body = {"draftId": draft_id, "challengeId": challenge.json()["challengeId"]}

    response = client.post("/transfers", body | {"otpCode": "000000"})

    assert get_error(response) == (422, "otp_invalid")


def test_sign_in_signature_is_single_use(bank, owner, phone):
    proof = phone.sign_challenge(post_login(bank, owner.user.national_id, deviceId=phone.id))
    bank.client.post("/auth/otp", json=proof)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_audit_event_of_the_transfer_has_a_verifiable_signature(bank, owner, client, phone):
    transfer_id = send_signed_transfer(client, phone, owner.account).json()["id"]

    (event,) = bank.list_records(
        AuditEvent, AuditEvent.subject_id == transfer_id, AuditEvent.action == "confirmation.signed"
    )

    details = event.details
    assert verify_signature(details["publicKey"], details["signingText"], details["signature"])


def test_device_of_another_user_gets_an_sms_challenge(bank, phone):
    response = post_login(bank, bank.create_individual().user.national_id, deviceId=phone.id)

    assert response.json()["signingText"] is None


def test_signature_of_a_removed_phone_returns_otp_expired(owner, client, phone):
    draft_id, challenge = request_transfer_challenge(client, owner.account, "1")
    client.delete(f"/devices/{phone.id}")

    response = client.post("/transfers", {"draftId": draft_id, **phone.sign_challenge(challenge)})

    assert get_error(response) == (422, "otp_expired")


def test_session_continues_with_sms_after_its_phone_is_removed(owner, client, phone):
    client.delete(f"/devices/{phone.id}")

    assert client.send_transfer(owner.account, "1").json()["status"] == "sent"


def test_new_phone_replaces_the_active_one(client, phone):
    new_phone = activate_phone(client)

    assert [item["id"] for item in client.get("/devices").json()["items"]] == [new_phone.id]


def test_repeated_activation_returns_the_same_device(client):
    body = prepare_activation(client, Phone())

    assert client.post("/devices", body).json() == client.post("/devices", body).json()


def test_code_for_one_key_does_not_activate_another(client):
    body = prepare_activation(client, Phone()) | Phone().registration

    assert get_error(client.post("/devices", body)) == (422, "otp_expired")


@pytest.mark.parametrize("public_key", ["", "AAAA", "not base64"])
def test_invalid_public_key_is_rejected(client, public_key):
    response = client.post("/devices/challenge", {"name": "Phone", "publicKey": public_key})

    assert get_error(response) == (422, "invalid_request")


def test_sign_in_from_another_phone_notifies_the_user(bank, owner, phone):
    sign_in_with_sms(bank, owner.user)

    titles = [item.title["en"] for item in bank.list_notifications(owner.user)]
    assert "Sign-in from another phone" in titles


def test_another_phone_does_not_replace_the_push_token(bank, owner, client, phone):
    client.put("/notifications/device", {"platform": "ios", "deviceToken": "active"})

    other_client = sign_in_with_sms(bank, owner.user)
    other_client.put("/notifications/device", {"platform": "ios", "deviceToken": "other"})

    assert [device.device_token for device in bank.list_records(PushDevice)] == ["active"]


def test_renewed_session_ends_after_12_hours(bank, owner, client):
    (session,) = bank.list_records(UserSession)
    bank.clock.advance_time(hours=12)
    bank.update_record(UserSession, session, renewed_at=bank.clock.get_time())

    assert get_error(client.get("/auth/user")) == (401, "unauthenticated")
