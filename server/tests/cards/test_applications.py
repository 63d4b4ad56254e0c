import pytest

from tests.support import cards
from tests.support.bank import get_error
from tests.support.staff import decide_as_second_employee, get_page_text, sign_in_staff


def submit_application(client, limit="40000.00", **fields):
    body = {"requestedLimit": limit, "monthlyIncome": "30000.00", **fields}
    return client.post("/card-applications", body)


def propose_limit(bank, application, limit="40.000", verified_income="30.000"):
    path = f"/staff/cards/{application.json()['id']}/approve"
    return sign_in_staff(bank).post(path, limit=limit, verified_income=verified_income)


def list_credit_cards(client):
    return [card for card in client.get("/cards").json()["items"] if card["kind"] == "credit"]


@pytest.fixture(autouse=True)
def set_holder_address(bank, holder):
    cards.set_address(bank, holder.customer)


def test_approval_by_two_employees_issues_an_inactive_card(bank, client):
    propose_limit(bank, submit_application(client))

    decide_as_second_employee(bank)
    bank.run_worker()

    [card] = list_credit_cards(client)
    assert (card["limit"], card["status"]) == ("40000.00", "inactive")


def test_approval_by_one_employee_issues_no_card(bank, client):
    propose_limit(bank, submit_application(client))

    bank.run_worker()

    assert list_credit_cards(client) == []


def test_approval_raises_the_limit(bank, client, credit_card):
    propose_limit(bank, submit_application(client, cardId=credit_card.id), limit="25.000")

    decide_as_second_employee(bank)

    assert cards.get_card(client, credit_card)["limit"] == "25000.00"


def test_staff_cannot_approve_more_than_the_requested_limit(bank, client):
    response = propose_limit(bank, submit_application(client), limit="40.001")

    assert "cannot be higher than the customer asked for" in get_page_text(response)


def test_verified_income_caps_the_limit(bank, client):
    response = propose_limit(bank, submit_application(client), verified_income="19.999")

    assert "would exceed the legal cap" in get_page_text(response)


@pytest.mark.parametrize(
    ("day", "expected_cap"), [("2028-01-31", "55000.00"), ("2028-02-01", "115000.00")]
)
def test_all_limits_share_a_cap_that_doubles_after_a_year(
    bank, sign_in, credit_card, day, expected_cap
):
    cards.set_date(bank, day)

    response = submit_application(sign_in(), "200000.00")

    assert response.json()["values"]["limit"] == expected_cap


def test_second_pending_application_is_refused(client):
    submit_application(client)

    assert get_error(submit_application(client)) == (409, "card_application_pending")


def test_withdrawal_removes_the_pending_staff_approval(bank, client):
    application = submit_application(client)
    approval_path = propose_limit(bank, application).headers["location"]

    client.post(f"/card-applications/{application.json()['id']}/withdraw")

    assert sign_in_staff(bank).post(f"{approval_path}/approve").status_code == 409


def test_customer_reads_the_rejection_reason(bank, client):
    path = f"/staff/cards/{submit_application(client).json()['id']}/reject"

    sign_in_staff(bank).post(path, reason="Gelir belgesi eksik")

    [application] = client.get("/card-applications").json()["items"]
    assert application["rejectionReason"] == "Gelir belgesi eksik"


def test_staff_page_lists_a_pending_application(bank, holder, client):
    submit_application(client)

    page_text = get_page_text(sign_in_staff(bank).get("/staff/cards"))

    assert f"{holder.user.name} New credit card 40,000.00 TRY" in page_text


def test_branch_application_needs_a_second_employee_too(bank, holder, client):
    form = {"holder_name": "Elif Yıldız", "limit": "9.000", "verified_income": "30.000"}
    sign_in_staff(bank).post(f"/staff/cards/new?customer_id={holder.customer.id}", **form)

    decide_as_second_employee(bank)
    bank.run_worker()

    assert [card["limit"] for card in list_credit_cards(client)] == ["9000.00"]


def test_application_page_shows_the_legal_cap(bank, client):
    path = f"/staff/cards/{submit_application(client).json()['id']}"

    page_text = get_page_text(sign_in_staff(bank).get(path))

    assert "Legal cap at this income 60,000.00 TRY" in page_text


def test_console_menu_counts_pending_applications(bank, client):
    submit_application(client)

    assert "Cards 1" in get_page_text(sign_in_staff(bank).get("/staff/cards/arrears"))
