import pytest
from sqlalchemy import delete

from kervan.auth.models import Permission, Role
from kervan.common.database.transaction import Transaction
from tests.support.bank import get_error
from tests.support.cards import create_credit_card, create_debit_card, get_card


def test_list_has_the_credit_card_first_and_only_masked_numbers(client, credit_card):
    cards = client.get("/cards").json()["items"]

    assert [(card["kind"], card["maskedPan"]) for card in cards] == [
        ("credit", "•••• •••• •••• 9034"),
        ("debit", "•••• •••• •••• 4821"),
    ]


def test_debit_card_has_the_available_balance_of_its_account(client, holder):
    card = get_card(client, holder.debit_card)

    assert (card["available"], card["limit"], card["debt"]) == ("1000.00", None, None)


def test_changing_one_control_keeps_the_others(client, credit_card):
    client.patch(f"/cards/{credit_card.id}", {"abroadOn": True})
    client.patch(f"/cards/{credit_card.id}", {"frozen": True})

    card = get_card(client, credit_card)
    assert (card["frozen"], card["abroadOn"], card["onlineOn"]) == (True, True, True)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("PATCH", ""),
        ("GET", "/transactions"),
        ("GET", "/spending"),
        ("GET", "/installments"),
        ("POST", "/pin/challenge"),
    ],
)
def test_card_of_another_customer_is_not_found(bank, credit_card, method, suffix):
    other_client = bank.sign_in(bank.create_individual().user)

    response = other_client.send_request(method, f"/cards/{credit_card.id}{suffix}", json={})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [(Role.ADMIN, 200), (Role.MAKER, 403), (Role.APPROVER, 403), (Role.VIEWER, 403)],
)
def test_only_an_admin_manages_a_company_card(bank, role, expected_status):
    company = bank.create_company()
    card = create_debit_card(bank, company.account)

    response = bank.sign_in(company.users[role]).patch(f"/cards/{card.id}", {"frozen": True})

    assert response.status_code == expected_status


def test_viewer_sees_a_company_card_without_actions(bank):
    company = bank.create_company()
    card = create_debit_card(bank, company.account)

    description = get_card(bank.sign_in(company.users[Role.VIEWER]), card)

    assert (description["canPay"], description["canManage"]) == (False, False)


def test_company_user_without_a_permission_sees_no_card(bank):
    company = bank.create_company()
    create_debit_card(bank, company.account)
    create_credit_card(bank, company.customer)
    maker = company.users[Role.MAKER]
    bank.run_function(Transaction.execute, delete(Permission).where(Permission.user_id == maker.id))

    assert bank.sign_in(maker).get("/cards").json()["items"] == []
