from collections import Counter
from decimal import Decimal

import pytest

from dev.financing_factories import decide_application
from kervan.auth.models import Role
from kervan.common.identifiers import build_iban
from kervan.common.money import Currency
from tests.support.bank import get_error, run_in_parallel
from tests.support.financing import build_application_body, create_application


@pytest.fixture
def customer(bank):
    return bank.create_individual()


@pytest.fixture
def client(bank, customer):
    return bank.sign_in(customer.user)


def submit_application(client, **fields):
    return client.post("/financing", build_application_body(**fields))


def test_application_is_priced_at_the_published_rate(client):
    application = submit_application(client).json()

    assert (application["status"], application["installmentAmount"]) == ("submitted", "11401.85")


def test_company_application_is_priced_as_commercial(bank):
    maker = bank.sign_in(bank.create_company().users[Role.MAKER])

    first_row = submit_application(maker).json()["schedule"][0]

    assert (first_row["profit"], first_row["kkdf"], first_row["bsmv"]) == (
        "3450.00",
        "0.00",
        "172.50",
    )


def test_application_keeps_its_rate_when_the_published_one_changes(bank, client, monkeypatch):
    submitted = submit_application(client).json()
    monkeypatch.setattr(bank.services.settings, "general_goods_profit_rate", Decimal("0.05"))

    assert client.get(f"/financing/{submitted['id']}").json()["schedule"] == submitted["schedule"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"amount": "999.99"}, "financing_amount_too_low"),
        ({"amount": "120000.01"}, "financing_amount_above_price"),
        ({"termMonths": 37}, "financing_term_too_long"),
        ({"product": "vehicle", "price": "900000", "termMonths": 25}, "financing_term_too_long"),
        ({"product": "vehicle", "price": "2000000.01"}, "financing_price_too_high"),
        ({"sellerIban": build_iban("09990", "404")}, "seller_account_unusable"),
        ({"sellerName": "  "}, "invalid_request"),
        ({"income": 60000}, "invalid_request"),
    ],
)
def test_invalid_application_is_refused(client, fields, expected_code):
    assert get_error(submit_application(client, **fields)) == (422, expected_code)


def test_largest_amount_is_stored(client):
    largest = "999999999999999.99"

    response = submit_application(client, price=largest, amount=largest)

    assert response.json()["amount"] == largest


def test_applicant_cannot_be_the_seller(customer, client):
    response = submit_application(client, sellerIban=customer.account.iban)

    assert get_error(response) == (422, "seller_is_applicant")


def test_seller_account_in_another_currency_is_refused(bank, client):
    seller_iban = bank.create_individual().accounts[Currency.USD].iban

    response = submit_application(client, sellerIban=seller_iban)

    assert get_error(response) == (422, "seller_account_unusable")


def test_repeated_idempotency_key_submits_once(client):
    for _ in range(2):
        client.post("/financing", build_application_body(), idempotency_key="key-1")

    assert len(client.get("/financing").json()["items"]) == 1


def test_parallel_submissions_stop_at_three_open_applications(client):
    responses = run_in_parallel(lambda _: submit_application(client), range(6))

    expected = {(200, None): 3, (409, "too_many_financing_applications"): 3}
    assert Counter(map(get_error, responses)) == expected


def test_application_can_be_withdrawn(bank, customer, client):
    application = create_application(bank, customer)

    assert client.post(f"/financing/{application.id}/cancel").json()["status"] == "cancelled"


def test_rejection_notifies_the_applicant_of_its_reason(bank, customer):
    application = create_application(bank, customer)

    bank.run_function(decide_application, application.id, "Gelir {belgesi} eksik")

    bodies = [item.body["tr"] for item in bank.list_notifications(customer.user)]
    assert any(body.endswith("onaylanmadı: Gelir {belgesi} eksik") for body in bodies)


def test_offer_to_a_maker_also_notifies_the_admin(bank):
    company = bank.create_company()
    application = submit_application(bank.sign_in(company.users[Role.MAKER])).json()

    bank.run_function(decide_application, application["id"])

    notified_roles = {role for role, user in company.users.items() if bank.list_notifications(user)}
    assert notified_roles == {Role.MAKER, Role.ADMIN}


def test_another_customers_application_is_not_found(bank, client):
    application = create_application(bank, bank.create_individual())

    assert get_error(client.get(f"/financing/{application.id}")) == (404, "not_found")
