from decimal import Decimal

import pytest

from dev.factories import ID_CARD_SERIAL, generate_national_id, generate_phone
from kervan.auth.models import Customer, Permission, Role, User
from kervan.common.money import Currency
from kervan.ledger.models import Account
from kervan.staff_approvals.models import StaffApproval
from tests.support.bank import run_in_parallel
from tests.support.staff import decide_as_second_employee, get_field_value, get_page_text

NEW_COMPANY_PATH = "/staff/customers/new-company"
NEW_INDIVIDUAL_PATH = "/staff/customers/new-individual"
TAX_NUMBER = "4540536920"


@pytest.fixture
def person():
    return {
        "name": "Işıl Çınar",
        "national_id": generate_national_id(),
        "id_card_serial": ID_CARD_SERIAL,
        "phone": generate_phone(),
    }


@pytest.fixture
def individual_fields(person):
    return {**person, "birth_date": "1990-05-17", "address": "Moda Cad. 12, Kadıköy"}


@pytest.fixture
def company_fields(person):
    return {
        **person,
        "company_name": "Çınar Gıda A.Ş.",
        "tax_number": TAX_NUMBER,
        "address": "Sanayi Cad. 4, Konya",
        "transaction_limit": "50.000",
    }


def submit_and_approve(bank, staff, path, **fields):
    staff.follow_redirect(staff.post(path, **fields))
    staff.follow_redirect(decide_as_second_employee(bank))


def get_permission_path(user, account):
    return f"/staff/customers/admins/{user.id}/permissions/{account.id}"


def get_permissions(bank, user):
    permissions = bank.list_records(Permission, Permission.user_id == user.id)
    return {permission.account_id: permission for permission in permissions}


def sign_in_with_sms_password(bank, person):
    credentials = {
        "companyNo": bank.list_records(Customer)[0].customer_number,
        "identifier": person["national_id"],
        "password": next(sms.otp_code for sms in bank.list_sms(person["phone"]) if sms.otp_code),
    }
    return bank.client.post("/auth/login", json=credentials)


def test_unapproved_request_creates_no_customer(bank, staff, individual_fields, company_fields):
    staff.post(NEW_INDIVIDUAL_PATH, **individual_fields)
    staff.post(NEW_COMPANY_PATH, **company_fields)

    assert (len(bank.list_records(StaffApproval)), bank.list_records(Customer)) == (2, [])


def test_new_individual_gets_a_lira_account_and_their_number(bank, staff, individual_fields):
    submit_and_approve(bank, staff, NEW_INDIVIDUAL_PATH, **individual_fields)
    bank.run_worker()

    [customer], [account] = bank.list_records(Customer), bank.list_records(Account)
    assert (customer.address, account.currency) == ("Moda Cad. 12, Kadıköy", "TRY")
    assert customer.customer_number in bank.list_sms(individual_fields["phone"])[0].text


def test_request_does_not_store_the_id_card_serial(bank, staff, individual_fields):
    staff.post(NEW_INDIVIDUAL_PATH, **individual_fields)

    assert ID_CARD_SERIAL not in str(bank.list_records(StaffApproval))


def test_minor_is_rejected(staff, individual_fields):
    response = staff.post(NEW_INDIVIDUAL_PATH, **{**individual_fields, "birth_date": "2009-02-02"})

    assert "must be 18 or older" in get_page_text(response)


def test_person_who_became_a_customer_meanwhile_is_not_created(bank, staff, individual_fields):
    staff.post(NEW_INDIVIDUAL_PATH, **individual_fields)
    customer = bank.create_individual().customer
    bank.update_record(Customer, customer, national_id=individual_fields["national_id"])

    assert "already belongs to a customer" in get_page_text(decide_as_second_employee(bank))


def test_new_company_gets_the_chosen_accounts(bank, staff, company_fields):
    submit_and_approve(bank, staff, NEW_COMPANY_PATH, **company_fields, has_usd_account="true")

    assert {account.currency for account in bank.list_records(Account)} == {"TRY", "USD"}


@pytest.mark.parametrize("typed_limit", ["1250.75", "1.250,75 TL", "₺1.250,75", "1,250.75"])
def test_first_admin_gets_the_typed_limit(bank, staff, company_fields, typed_limit):
    fields = {**company_fields, "transaction_limit": typed_limit}

    submit_and_approve(bank, staff, NEW_COMPANY_PATH, **fields)

    assert [item.transaction_limit for item in bank.list_records(Permission)] == [
        Decimal("1250.75")
    ]


@pytest.mark.parametrize(
    "change",
    [
        {"tax_number": "4540536921"},
        {"email": "cinar"},
        *({"transaction_limit": text} for text in ["990,098", "-5", "1e3", " ", "9" * 16]),
    ],
)
def test_invalid_value_creates_no_approval_request(bank, staff, company_fields, change):
    response = staff.post(NEW_COMPANY_PATH, **{**company_fields, **change})

    assert (response.status_code, bank.list_records(StaffApproval)) == (422, [])


def test_first_admin_signs_in_with_the_password_from_the_sms(bank, staff, company_fields):
    submit_and_approve(bank, staff, NEW_COMPANY_PATH, **company_fields)

    assert sign_in_with_sms_password(bank, company_fields).status_code == 200


def test_first_admin_with_a_mistyped_phone_signs_in_after_its_correction(
    bank, staff, company_fields
):
    submit_and_approve(bank, staff, NEW_COMPANY_PATH, **company_fields)
    [admin], phone = bank.list_records(User), generate_phone()

    submit_and_approve(bank, staff, f"/staff/users/{admin.id}/phone", phone=phone, reason="Typo")

    assert sign_in_with_sms_password(bank, {**company_fields, "phone": phone}).status_code == 200


def test_double_submission_requests_one_company(bank, staff, company_fields):
    run_in_parallel(lambda _: staff.post(NEW_COMPANY_PATH, **company_fields), range(2))

    assert len(bank.list_records(StaffApproval)) == 1


def test_tax_number_belongs_to_one_company(bank, staff, company_fields):
    staff.post(NEW_COMPANY_PATH, **company_fields)
    bank.update_record(Customer, bank.create_company().customer, tax_number=TAX_NUMBER)

    assert "belongs to another customer" in get_page_text(decide_as_second_employee(bank))


def test_invalid_field_keeps_what_was_typed(staff, company_fields):
    response = staff.post(NEW_COMPANY_PATH, **{**company_fields, "national_id": "12345678901"})

    assert 'name="national_id" required aria-invalid="true"' in response.text
    assert get_field_value(response, "company_name") == "Çınar Gıda A.Ş."


def test_invalid_field_names_its_expected_format(staff, company_fields):
    response = staff.post(NEW_COMPANY_PATH, **{**company_fields, "phone": "212"})

    assert "Enter the mobile number as 05XX XXX XX XX." in get_page_text(response)


def test_added_admin_signs_in(bank, staff, person):
    path = f"/staff/customers/{bank.create_company().customer.id}/new-admin"

    submit_and_approve(bank, staff, path, **person, transaction_limit="10", reason="Circular")

    assert sign_in_with_sms_password(bank, person).status_code == 200


def test_existing_user_is_not_added_as_an_admin(bank, staff, person):
    company = bank.create_company()
    fields = {**person, "national_id": company.users[Role.MAKER].national_id}

    response = staff.post(
        f"/staff/customers/{company.customer.id}/new-admin",
        **fields,
        transaction_limit="1",
        reason="x",
    )

    assert "already has a user" in get_page_text(response)


def test_permission_change_does_not_affect_other_accounts(bank, staff):
    company = bank.create_company()
    admin, dollar_account = company.users[Role.ADMIN], company.accounts[Currency.USD]
    before, path = get_permissions(bank, admin), get_permission_path(admin, company.account)

    submit_and_approve(bank, staff, path, can_initiate="true", transaction_limit="1.250,75")

    after = get_permissions(bank, admin)
    assert after[company.account.id].transaction_limit == Decimal("1250.75")
    assert not after[company.account.id].can_approve
    assert after[dollar_account.id] == before[dollar_account.id]


def test_limit_change_for_a_demoted_admin_returns_409(bank, staff):
    company = bank.create_company()
    admin = company.users[Role.ADMIN]
    staff.post(get_permission_path(admin, company.account), transaction_limit="1")
    bank.update_record(User, admin, role=Role.MAKER)

    assert decide_as_second_employee(bank).status_code == 409


def test_staff_set_only_an_admins_permissions(bank, staff):
    company = bank.create_company()
    path = get_permission_path(company.users[Role.MAKER], company.account)

    assert staff.post(path, transaction_limit="1").status_code == 404


def test_permission_on_another_companys_account_is_rejected(bank, staff):
    path = get_permission_path(
        bank.create_company().users[Role.ADMIN], bank.create_company().account
    )

    assert staff.post(path, transaction_limit="1").status_code == 404
