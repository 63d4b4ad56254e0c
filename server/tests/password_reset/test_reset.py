from collections import Counter

import pytest

from dev.factories import CARD_LAST_SIX_DIGITS, ID_CARD_SERIAL, PASSWORD, generate_issued_card
from kervan.auth.models import Role, User
from kervan.cards.issuing import create_debit_card
from tests.support.bank import get_error, run_in_parallel
from tests.support.identity import (
    NEW_PASSWORD,
    answer_identity_question,
    complete_reset,
    lock_identifier,
    post_login,
    request_reset_token,
    request_verified_token,
    reset_password,
)

WRONG_SERIAL = "Z99Z99999"


@pytest.fixture
def user(bank):
    return bank.create_individual().user


def lock_reset(bank, user):
    token = request_reset_token(bank, user)
    return [answer_identity_question(bank, token, idCardSerial=WRONG_SERIAL) for _ in range(3)]


def test_reset_sets_the_password(bank, user):
    reset_password(bank, user)

    assert post_login(bank, user.national_id, NEW_PASSWORD).status_code == 200


def test_company_user_without_a_password_gets_one(bank):
    company = bank.create_company()
    number = company.customer.customer_number
    maker = bank.update_record(User, company.users[Role.MAKER], password_hash=None)

    reset_password(bank, maker, companyNo=number)

    assert post_login(bank, maker.national_id, NEW_PASSWORD, companyNo=number).status_code == 200


@pytest.mark.parametrize(
    "answer", [{"cardLastSixDigits": CARD_LAST_SIX_DIGITS}, {"idCardSerial": " a12 b34567"}]
)
def test_either_answer_verifies_the_user(bank, user, answer):
    token = request_reset_token(bank, user)

    assert answer_identity_question(bank, token, **answer).status_code == 204


@pytest.mark.parametrize(
    "answer", [{}, {"cardLastSixDigits": "000000", "idCardSerial": ID_CARD_SERIAL}]
)
def test_exactly_one_answer_is_required(bank, user, answer):
    response = answer_identity_question(bank, request_reset_token(bank, user), **answer)

    assert get_error(response) == (422, "invalid_request")


def test_card_of_another_customer_is_a_wrong_answer(bank, user):
    other = bank.create_individual()
    bank.run_function(create_debit_card, other.account, user.name, generate_issued_card("918273"))

    token = request_reset_token(bank, user)
    response = answer_identity_question(bank, token, cardLastSixDigits="918273")

    assert get_error(response) == (422, "identity_answer_wrong")


@pytest.mark.parametrize(("role", "expected_status"), [(Role.MAKER, 204), (Role.VIEWER, 422)])
def test_company_card_verifies_only_its_holder(bank, role, expected_status):
    company = bank.create_company()
    holder_name = company.users[Role.MAKER].name
    bank.run_function(create_debit_card, company.account, holder_name, generate_issued_card())
    number = company.customer.customer_number

    token = request_reset_token(bank, company.users[role], companyNo=number)
    response = answer_identity_question(bank, token, cardLastSixDigits=CARD_LAST_SIX_DIGITS)

    assert response.status_code == expected_status


def test_third_wrong_answer_locks_the_flow(bank, user):
    assert [response.status_code for response in lock_reset(bank, user)] == [422, 422, 423]


@pytest.mark.parametrize(("seconds_early", "expected_status"), [(1, 423), (0, 204)])
def test_lock_lasts_24_hours_across_resets(bank, user, seconds_early, expected_status):
    lock_reset(bank, user)
    bank.clock.advance_time(hours=24, seconds=-seconds_early)

    token = request_reset_token(bank, user)
    response = answer_identity_question(bank, token, idCardSerial=ID_CARD_SERIAL)

    assert response.status_code == expected_status


def test_parallel_wrong_answers_get_three_guesses(bank, user):
    token = request_reset_token(bank, user)

    responses = run_in_parallel(
        lambda _: answer_identity_question(bank, token, idCardSerial=WRONG_SERIAL), range(10)
    )

    assert Counter(response.status_code for response in responses) == {422: 2, 423: 8}


def test_identity_question_cannot_be_skipped(bank, user):
    assert complete_reset(bank, request_reset_token(bank, user)).status_code == 403


def test_reset_token_is_single_use(bank, user):
    token = request_verified_token(bank, user)
    complete_reset(bank, token)

    assert get_error(complete_reset(bank, token, "739104")) == (410, "password_reset_expired")


def test_reset_token_expires_after_ten_minutes(bank, user):
    token = request_verified_token(bank, user)
    bank.clock.advance_time(minutes=10)

    assert get_error(complete_reset(bank, token)) == (410, "password_reset_expired")


def test_deactivated_user_cannot_complete_the_reset(bank, user):
    token = request_verified_token(bank, user)
    bank.update_record(User, user, is_active=False)

    assert get_error(complete_reset(bank, token)) == (410, "password_reset_expired")


def test_rejected_password_can_be_corrected(bank, user):
    token = request_verified_token(bank, user)

    assert get_error(complete_reset(bank, token, PASSWORD)) == (422, "password_recently_used")
    assert complete_reset(bank, token).status_code == 204


def test_reset_clears_the_sign_in_lock(bank, user):
    lock_identifier(bank, user.national_id)
    reset_password(bank, user)

    assert post_login(bank, user.national_id, NEW_PASSWORD).status_code == 200


def test_reset_ends_the_session(bank, user):
    client = bank.sign_in(user)
    reset_password(bank, user)

    assert client.get("/accounts").status_code == 401
