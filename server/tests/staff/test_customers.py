from decimal import Decimal

import pytest

from dev.factories import ID_CARD_SERIAL, generate_national_id, generate_phone
from kervan.auth.models import Customer, Permission, Role
from kervan.cards.models import Card, CardKind
from kervan.common.audit import AuditEvent
from kervan.common.money import Currency
from kervan.ledger.models import Account
from tests.support.bank import run_in_parallel
from tests.support.staff import StaffClient, get_field_value, get_page_text, sign_in_staff

NEW_COMPANY_PATH = "/staff/customers/new-company"


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)


@pytest.fixture
def company_fields():
    return {
        "form_id": "form-1",
        "company_name": "Çınar Gıda A.Ş.",
        "name": "Işıl Çınar",
        "national_id": generate_national_id(),
        "id_card_serial": ID_CARD_SERIAL,
        "phone": generate_phone(),
        "transaction_limit": "50.000",
    }


def issue_card(staff, customer, limit="25.000"):
    path = f"/staff/customers/{customer.id}/credit-cards"
    return staff.post(path, form_id="form-1", holder_name=customer.name, limit=limit)


def list_credit_limits(bank):
    cards = bank.list_records(Card, Card.kind == CardKind.CREDIT)
    accounts = bank.list_records(Account, Account.id.in_([card.account_id for card in cards]))
    return [str(account.credit_limit) for account in accounts]


def set_permission(staff, user, account, **fields):
    return staff.post(f"/staff/customers/admins/{user.id}/permissions/{account.id}", **fields)


def get_permissions(bank, user):
    permissions = bank.list_records(Permission, Permission.user_id == user.id)
    return {permission.account_id: permission for permission in permissions}


def test_page_needs_a_session(bank):
    assert StaffClient(bank).get("/staff/customers").headers["location"] == "/staff/sign-in"


def test_search_finds_a_customer_by_national_id(bank, staff):
    individual = bank.create_individual(name="Aranan Kişi")
    bank.create_individual(name="Başka Kişi")

    text = get_page_text(staff.get("/staff/customers", search_text=individual.user.national_id))

    assert "Aranan Kişi" in text
    assert "Başka Kişi" not in text


def test_customer_name_stays_text(bank, staff):
    customer = bank.create_individual(name="<b>A&B</b>").customer

    assert "<b>" not in staff.get(f"/staff/customers/{customer.id}").text


def test_unknown_customer_gets_an_error_page(staff):
    response = staff.get("/staff/customers/unknown")

    assert response.status_code == 404
    assert "This record was not found." in get_page_text(response)


def test_new_company_gets_the_chosen_accounts(bank, staff, company_fields):
    staff.follow_redirect(staff.post(NEW_COMPANY_PATH, **company_fields, has_usd_account="true"))

    assert {account.currency for account in bank.list_records(Account)} == {"TRY", "USD"}


def test_first_admin_gets_the_typed_limit(bank, staff, company_fields):
    staff.post(NEW_COMPANY_PATH, **company_fields)

    assert [item.transaction_limit for item in bank.list_records(Permission)] == [Decimal(50_000)]


def test_first_admin_signs_in_with_the_password_from_the_sms(bank, staff, company_fields):
    staff.post(NEW_COMPANY_PATH, **company_fields)

    credentials = {
        "companyNo": bank.list_records(Customer)[0].customer_number,
        "identifier": company_fields["national_id"],
        "password": bank.list_sms(company_fields["phone"])[0].otp_code,
    }
    assert bank.client.post("/auth/login", json=credentials).status_code == 200


def test_double_submission_creates_one_company(bank, staff, company_fields):
    run_in_parallel(lambda _: staff.post(NEW_COMPANY_PATH, **company_fields), range(2))

    assert len(bank.list_records(Customer)) == 1


def test_invalid_field_keeps_what_was_typed(staff, company_fields):
    response = staff.post(NEW_COMPANY_PATH, **{**company_fields, "national_id": "12345678901"})

    assert 'name="national_id" required aria-invalid="true"' in response.text
    assert get_field_value(response, "company_name") == "Çınar Gıda A.Ş."


def test_permission_change_leaves_the_other_accounts(bank, staff):
    company = bank.create_company()
    admin, dollar_account = company.users[Role.ADMIN], company.accounts[Currency.USD]
    before = get_permissions(bank, admin)

    response = set_permission(
        staff, admin, company.account, can_initiate="true", transaction_limit="1.250,75"
    )

    after = get_permissions(bank, admin)
    assert "Permissions saved." in get_page_text(staff.follow_redirect(response))
    assert after[company.account.id].transaction_limit == Decimal("1250.75")
    assert not after[company.account.id].can_approve
    assert after[dollar_account.id] == before[dollar_account.id]


def test_staff_set_only_an_admins_permissions(bank, staff):
    company = bank.create_company()

    response = set_permission(
        staff, company.users[Role.MAKER], company.account, transaction_limit="1"
    )

    assert response.status_code == 404


def test_permission_on_another_companys_account_is_refused(bank, staff):
    admin = bank.create_company().users[Role.ADMIN]

    response = set_permission(staff, admin, bank.create_company().account, transaction_limit="1")

    assert response.status_code == 404


@pytest.mark.parametrize("typed_limit", ["1250.75", "1.250,75 TL", "₺1.250,75", "1,250.75"])
def test_credit_card_gets_the_typed_limit(bank, staff, typed_limit):
    staff.follow_redirect(issue_card(staff, bank.create_individual().customer, typed_limit))

    assert list_credit_limits(bank) == ["1250.75"]


@pytest.mark.parametrize("typed_limit", ["990,098", "0", "-5", "1e3", " ", "9" * 16])
def test_unclear_limit_issues_no_card(bank, staff, typed_limit):
    response = issue_card(staff, bank.create_individual().customer, typed_limit)

    assert (response.status_code, list_credit_limits(bank)) == (422, [])


def test_double_submission_issues_one_card(bank, staff):
    customer = bank.create_individual().customer

    run_in_parallel(lambda _: issue_card(staff, customer), range(2))

    assert list_credit_limits(bank) == ["25000.00"]


def test_card_issue_is_audited(bank, staff):
    issue_card(staff, bank.create_individual().customer)

    [event] = bank.list_records(AuditEvent, AuditEvent.actor_id == staff.user.id)
    assert (event.action, event.details["amount"]) == ("card.issued", "25000.00")


def test_invalid_field_names_its_expected_format(staff, company_fields):
    response = staff.post(NEW_COMPANY_PATH, **{**company_fields, "phone": "212"})

    assert "Enter the mobile number as 05XX XXX XX XX." in get_page_text(response)


def test_credit_card_account_is_labelled(bank, staff):
    customer = bank.create_individual().customer
    issue_card(staff, customer)

    assert "Credit card account TR" in get_page_text(staff.get(f"/staff/customers/{customer.id}"))
