from collections import Counter

import pytest

from kervan.auth.models import Role
from kervan.loans.models import Loan
from kervan.transfers.models import Transfer
from tests.support.bank import get_error, get_wrong_code, run_in_parallel
from tests.support.financing import accept_offer, create_application, create_offer


@pytest.fixture
def customer(bank):
    return bank.create_individual()


@pytest.fixture
def client(bank, customer):
    return bank.sign_in(customer.user)


@pytest.fixture
def offer(bank, customer):
    return create_offer(bank, customer)


def test_accepting_opens_a_loan_with_the_offered_schedule(client, offer):
    accepted = accept_offer(client, offer).json()

    loan = client.get(f"/loans/{accepted['loanId']}").json()

    offered_amounts = [row["amount"] for row in accepted["schedule"]]
    assert [row["amount"] for row in loan["schedule"]] == offered_amounts


def test_sms_names_the_amount_and_the_seller(bank, customer, client, offer):
    client.post(f"/financing/{offer.id}/challenge")

    text = bank.list_sms(customer.user.phone)[0].text
    assert "Ege Makine A.Ş. (···7735) adlı satıcıya ödenecek 100.000,00 TL" in text


def test_wrong_code_opens_no_loan(bank, client, offer):
    proof = client.request_proof(f"/financing/{offer.id}/challenge")
    wrong_proof = {**proof, "otpCode": get_wrong_code(proof["otpCode"])}

    response = client.post(f"/financing/{offer.id}/accept", wrong_proof)

    assert get_error(response) == (422, "otp_invalid")
    assert bank.list_records(Loan) == []


def test_code_of_one_offer_does_not_accept_another(bank, customer, client, offer):
    proof = client.request_proof(f"/financing/{offer.id}/challenge")

    response = client.post(f"/financing/{create_offer(bank, customer).id}/accept", proof)

    assert get_error(response) == (422, "otp_expired")


def test_parallel_acceptances_pay_the_seller_once(bank, client, offer):
    proof = client.request_proof(f"/financing/{offer.id}/challenge")

    responses = run_in_parallel(
        lambda _: client.post(f"/financing/{offer.id}/accept", proof), range(6)
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 5}
    assert len(bank.list_records(Transfer)) == 1


def test_first_offers_of_the_bank_can_be_accepted_in_parallel(bank):
    customers = [bank.create_individual() for _ in range(4)]
    pairs = [(bank.sign_in(item.user), create_offer(bank, item)) for item in customers]

    responses = run_in_parallel(lambda pair: accept_offer(*pair), pairs)

    assert [response.status_code for response in responses] == [200] * 4


def test_undecided_application_cannot_be_accepted(bank, customer, client):
    response = client.post(f"/financing/{create_application(bank, customer).id}/challenge")

    assert get_error(response) == (409, "financing_already_processed")


def test_accepted_offer_cannot_be_cancelled(client, offer):
    accept_offer(client, offer)

    response = client.post(f"/financing/{offer.id}/cancel")

    assert get_error(response) == (409, "financing_already_processed")


def test_offer_cannot_be_accepted_after_fourteen_days(bank, customer, offer):
    bank.clock.advance_time(days=14)

    response = bank.sign_in(customer.user).post(f"/financing/{offer.id}/challenge")

    assert get_error(response) == (409, "financing_offer_expired")


def test_worker_marks_an_old_offer_as_expired(bank, customer, offer):
    bank.clock.advance_time(days=14)

    bank.run_worker()

    assert bank.sign_in(customer.user).get(f"/financing/{offer.id}").json()["status"] == "expired"


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [(Role.ADMIN, 200), (Role.MAKER, 403), (Role.APPROVER, 403), (Role.VIEWER, 403)],
)
def test_only_an_admin_accepts_for_a_company(bank, role, expected_status):
    company = bank.create_company()
    offer = create_offer(bank, company)

    response = bank.sign_in(company.users[role]).post(f"/financing/{offer.id}/challenge")

    assert response.status_code == expected_status
