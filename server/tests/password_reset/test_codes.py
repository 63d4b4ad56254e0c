import pytest

from kervan.auth.models import Role, User
from kervan.auth.users import change_phone
from kervan.gateways.http import GatewayError
from tests.support.bank import get_error, get_wrong_code
from tests.support.identity import RESET_PATH, post_login, start_reset

UNKNOWN_NUMBER = "999"
NEW_PHONE = "5550001122"


@pytest.fixture
def user(bank):
    return bank.create_individual().user


@pytest.fixture
def company(bank):
    return bank.create_company()


def normalize_response(response):
    return response.status_code, {**response.json(), "challengeId": None}


def start_company_reset(bank, company, user):
    return start_reset(bank, user.national_id, companyNo=company.customer.customer_number)


def test_unknown_identifier_gets_the_same_challenge(bank, user):
    known, unknown = start_reset(bank, user.national_id), start_reset(bank, UNKNOWN_NUMBER)

    assert normalize_response(unknown) == normalize_response(known)


def test_unknown_identifier_sends_no_sms(bank):
    start_reset(bank, UNKNOWN_NUMBER)

    assert bank.list_sms(None) == []


def test_unknown_identifier_gets_the_same_response_to_a_wrong_code(bank, user):
    proof = bank.build_proof(start_reset(bank, user.national_id), user.phone)
    unknown_id = start_reset(bank, UNKNOWN_NUMBER).json()["challengeId"]
    wrong_code = get_wrong_code(proof["otpCode"])

    known, unknown = (
        bank.client.post(f"{RESET_PATH}/otp", json={"challengeId": item, "otpCode": wrong_code})
        for item in (proof["challengeId"], unknown_id)
    )

    assert normalize_response(unknown) == normalize_response(known)


def test_unknown_identifier_has_the_same_cooldown_and_limit(bank, user):
    known, unknown = [], []
    for _ in range(12):
        known.append(normalize_response(start_reset(bank, user.national_id)))
        unknown.append(normalize_response(start_reset(bank, UNKNOWN_NUMBER)))
        bank.clock.advance_time(seconds=15)

    assert unknown == known
    assert [status for status, _ in known] == [200, 429] * 5 + [429, 429]


def test_sms_outage_does_not_reveal_a_known_identifier(bank, user, monkeypatch):
    def raise_gateway_error(*_):
        raise GatewayError

    monkeypatch.setattr(type(bank.services.gateways.sms), "send_sms", raise_gateway_error)

    assert start_reset(bank, user.national_id).status_code == 200


def test_reset_code_does_not_sign_in(bank, user):
    proof = bank.build_proof(start_reset(bank, user.national_id), user.phone)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_code_goes_to_the_verified_phone_after_two_admin_changes(bank, company):
    maker = company.users[Role.MAKER]
    changed_maker = bank.run_function(change_phone, maker, "5550009999")
    bank.run_function(change_phone, changed_maker, NEW_PHONE)

    start_company_reset(bank, company, maker)

    assert (len(bank.list_sms(maker.phone)), len(bank.list_sms(NEW_PHONE))) == (1, 0)


def test_code_goes_to_the_new_phone_after_a_sign_in_on_it(bank, company):
    maker = bank.run_function(change_phone, company.users[Role.MAKER], NEW_PHONE)
    challenge = post_login(bank, maker.national_id, companyNo=company.customer.customer_number)
    bank.client.post("/auth/otp", json=bank.build_proof(challenge, NEW_PHONE))

    start_company_reset(bank, company, maker)

    assert "Yeni şifre" in bank.list_sms(NEW_PHONE)[0].text


def test_user_without_a_password_gets_the_code_on_a_corrected_phone(bank, company):
    maker = bank.update_record(User, company.users[Role.MAKER], password_hash=None)
    bank.run_function(change_phone, maker, NEW_PHONE)

    start_company_reset(bank, company, maker)

    assert len(bank.list_sms(NEW_PHONE)) == 1


def test_invited_user_gets_the_code_on_a_corrected_phone(bank, company):
    maker = company.users[Role.MAKER]
    maker = bank.update_record(User, maker, temporary_password_issued_at=bank.clock.time)
    bank.run_function(change_phone, maker, NEW_PHONE)

    start_company_reset(bank, company, maker)

    assert len(bank.list_sms(NEW_PHONE)) == 1
