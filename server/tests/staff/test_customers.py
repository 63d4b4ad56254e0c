from urllib.parse import unquote

import pytest

from kervan.auth.models import Customer, Role
from kervan.common.audit import AuditEvent
from kervan.staff.templating import format_iban, format_phone
from tests.support import cards, financing
from tests.support.staff import StaffClient, get_page_text
from tests.support.support_cases import open_support_case


def search_customers(staff, text):
    return get_page_text(staff.get("/staff/customers", search_text=text))


def test_page_needs_a_session(bank):
    assert StaffClient(bank).get("/staff/customers").headers["location"] == "/staff/sign-in"


@pytest.mark.parametrize("text", ["IŞIL", "ışıl", "isil", "İŞİL", "ozturk  ISIL", "çağ"])
def test_search_finds_a_name_in_any_casing(bank, staff, individual, text):
    bank.create_individual(name="Başka Kişi")

    page = search_customers(staff, text)

    assert individual.customer.name in page
    assert "Başka Kişi" not in page


@pytest.mark.parametrize(
    "get_text",
    [
        lambda person: person.user.national_id,
        lambda person: person.customer.customer_number,
        lambda person: format_phone(person.user.phone),
        lambda person: f"+90{person.user.phone}",
        lambda person: format_iban(person.account.iban).lower(),
    ],
)
def test_search_finds_a_number_as_typed(bank, staff, individual, get_text):
    bank.create_individual(name="Başka Kişi")

    page = search_customers(staff, get_text(individual))

    assert individual.customer.name in page
    assert "Başka Kişi" not in page


def test_search_finds_a_payment_by_its_reference(bank, staff, individual):
    transfer = bank.sign_in(individual.user).send_transfer(individual.account, "200.00").json()

    page = search_customers(staff, f" {transfer['reference'].lower()} ")

    assert individual.customer.name in page
    assert "−200.00 TRY" in page


def test_search_finds_a_company_by_a_users_name(bank, staff):
    company = bank.create_company()

    assert company.customer.name in search_customers(staff, company.users[Role.MAKER].name)


def test_search_has_no_wildcards(staff, individual):
    assert "No customer matches" in search_customers(staff, "%")


def test_customer_name_is_html_escaped(bank, staff):
    customer = bank.create_individual(name="<b>A&B</b>").customer

    assert "<b>" not in staff.get(f"/staff/customers/{customer.id}").text


def test_unknown_customer_gets_an_error_page(staff):
    response = staff.get("/staff/customers/unknown")

    assert response.status_code == 404
    assert "This record was not found." in get_page_text(response)


def test_customer_page_shows_each_kind_of_record(bank, staff):
    company = bank.create_company()
    maker = bank.sign_in(company.users[Role.MAKER])
    maker.send_transfer(company.account, "200.00")
    records = [
        cards.create_credit_card(bank, company.customer, "50000.00").last_four_digits,
        financing.create_loan(bank, company, amount="12000.00").reference,
        open_support_case(maker).json()["reference"],
        format_iban(company.account.iban),
        "transfer.sent",
    ]

    page = get_page_text(staff.get(f"/staff/customers/{company.customer.id}"))

    assert [record for record in records if record not in page] == []


def test_audit_trail_names_who_viewed_the_customer(staff, individual):
    page = get_page_text(staff.get(f"/staff/customers/{individual.customer.id}/audit-trail"))

    assert f"staff.customer_viewed – {staff.user.name}" in page


def test_statement_continues_on_an_older_page(bank, staff, individual):
    for _ in range(50):
        bank.deposit_cash(individual.account, "1.00")
    first_page = staff.get(f"/staff/accounts/{individual.account.id}").text
    cursor = unquote(first_page.split("?cursor=")[1].split('"')[0])

    page = get_page_text(staff.get(f"/staff/accounts/{individual.account.id}", cursor=cursor))

    assert ("+1,000.00 TRY" in page, "+1.00 TRY" in page) == (True, False)


def test_contact_details_are_saved_and_the_customer_is_notified(bank, staff, individual):
    path = f"/staff/customers/{individual.customer.id}/contact-details"

    staff.post(path, address="Moda Cad. 12", email=" isil@example.com ", reason="Moved")

    [customer] = bank.list_records(Customer)
    assert (customer.address, customer.email) == ("Moda Cad. 12", "isil@example.com")
    assert len(bank.list_notifications(individual.user)) == 1


def test_previous_address_stays_in_the_audit_trail(bank, staff, individual):
    bank.update_record(Customer, individual.customer, address="Eski Sok. 1")

    staff.post(
        f"/staff/customers/{individual.customer.id}/contact-details",
        address="Yeni Sok. 2",
        shown_address="Eski Sok. 1",
        reason="Moved",
    )

    [event] = bank.list_records(AuditEvent, AuditEvent.action == "contact_details.changed")
    assert event.details["previous_address"] == "Eski Sok. 1"


def test_stale_form_does_not_overwrite_a_newer_address(bank, staff, individual):
    bank.update_record(Customer, individual.customer, address="Yeni Sok. 2")
    path = f"/staff/customers/{individual.customer.id}/contact-details"

    response = staff.post(path, address="Eski Sok. 1", shown_address="Eski Sok. 1", reason="E-mail")

    assert response.status_code == 409
