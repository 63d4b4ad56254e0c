import pytest

from dev.factories import generate_phone
from kervan.auth.models import User
from tests.support.bank import get_error
from tests.support.devices import activate_phone
from tests.support.identity import post_login, reset_password
from tests.support.profiles import (
    CONTACT_DETAILS,
    prepare_contact_change,
    prepare_new_phone_code,
    prepare_phone_change,
)


@pytest.fixture
def owner(bank):
    return bank.create_individual("20000.00")


@pytest.fixture
def client(bank, owner):
    return bank.sign_in(owner.user)


def test_confirmed_details_are_saved(client):
    client.put("/profile/contact", prepare_contact_change(client))

    assert client.get("/profile/contact").json() == CONTACT_DETAILS


def test_address_and_email_are_normalized(client):
    typed = {"address": " Moda Cad. 12/4,\nKadıköy, İstanbul", "email": " ELİF@example.com "}

    response = client.put("/profile/contact", prepare_contact_change(client, typed))

    assert response.json() == CONTACT_DETAILS


def test_code_for_one_address_does_not_save_another(client):
    body = prepare_contact_change(client) | {"address": "Başka Sokak 1, Ankara"}

    assert get_error(client.put("/profile/contact", body)) == (422, "otp_expired")


def test_address_change_in_a_security_period_returns_409(bank, owner):
    reset_password(bank, owner.user)

    response = bank.sign_in(owner.user).post("/profile/contact/challenge", CONTACT_DETAILS)

    assert get_error(response) == (409, "security_period_active")


def test_both_codes_change_the_phone(bank, owner, client):
    body = prepare_phone_change(client)

    client.put("/profile/phone", body)

    assert bank.list_records(User, User.id == owner.user.id)[0].phone == body["phone"]


def test_repeated_phone_change_succeeds(client):
    body = prepare_phone_change(client)
    client.put("/profile/phone", body)

    assert client.put("/profile/phone", body).status_code == 200


def test_new_number_gets_no_code_before_the_confirmation(client):
    response = client.post("/profile/phone/verification", {"phone": generate_phone()})

    assert get_error(response) == (422, "otp_expired")


def test_code_to_the_new_number_is_sent_again_without_a_confirmation(bank, client):
    body = prepare_new_phone_code(client)
    client.post("/profile/phone/verification", body)
    bank.clock.advance_time(seconds=30)

    client.post("/profile/phone/verification", {"phone": body["phone"]})

    assert len(bank.list_sms(body["phone"])) == 2


def test_active_phone_confirms_and_the_new_number_still_gets_an_sms(bank, client):
    body = {"phone": generate_phone()}
    proof = activate_phone(client).sign_challenge(client.post("/profile/phone/challenge", body))

    client.post("/profile/phone/verification", body | {"proof": proof})

    assert len(bank.list_sms(body["phone"])) == 1


def test_phone_change_starts_a_security_period(owner, client):
    client.put("/profile/phone", prepare_phone_change(client))

    problem = client.create_draft(owner.account, "10000.01").json()

    assert problem["values"]["securityReason"] == "phone_change"


def test_phone_change_sends_an_sms_to_the_former_number(bank, owner, client):
    client.put("/profile/phone", prepare_phone_change(client))
    bank.run_worker()

    assert "numaranız değiştirildi" in bank.list_sms(owner.user.phone)[0].text


def test_phone_change_deletes_the_former_easy_address(bank, owner, client):
    assert client.put("/easy-address", {"accountId": owner.account.id}).status_code == 200
    client.put("/profile/phone", prepare_phone_change(client))
    bank.run_worker()

    assert bank.services.gateways.payments.resolve_easy_address(owner.user.phone) is None


def test_closed_access_ends_the_session_and_rejects_sign_in(bank, owner, client):
    client.post("/profile/access/closure")

    assert client.get("/auth/user").status_code == 401
    assert get_error(post_login(bank, owner.user.national_id)) == (403, "access_closed")
