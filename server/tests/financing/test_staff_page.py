from decimal import Decimal

import pytest

from kervan.common.audit import AuditEvent
from kervan.financing.models import FinancingApplication
from kervan.loans.models import FinancingProduct
from kervan.staff_approvals.models import StaffApproval
from tests.support.bank import run_in_parallel
from tests.support.financing import create_application, create_loan, create_offer, set_local_time
from tests.support.staff import decide_as_second_employee, get_page_text, sign_in_staff


@pytest.fixture
def customer(bank):
    return bank.create_individual()


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)


@pytest.fixture
def path_in_review(bank, customer, staff):
    path = f"/staff/financing/{create_application(bank, customer).id}"
    staff.post(f"{path}/review")
    return path


def get_application(bank):
    [application] = bank.list_records(FinancingApplication)
    return application


def test_undecided_list_excludes_decided_applications(bank, customer, staff):
    waiting = create_application(bank, customer)
    decided = create_offer(bank, customer)

    text = get_page_text(staff.get("/staff/financing"))

    assert waiting.reference in text
    assert decided.reference not in text


def test_detail_counts_other_installments_against_income(bank, customer, staff):
    create_loan(bank, customer)
    application = create_application(bank, customer)

    text = get_page_text(staff.get(f"/staff/financing/{application.id}"))

    assert "Debt-to-income ratio 24.19%" in text


def test_detail_names_the_holder_of_a_kervan_seller_account(bank, customer, staff):
    seller = bank.create_individual(name="Kemal Usta")
    application = create_application(
        bank, customer, seller_iban=seller.account.iban, seller_name=seller.customer.name
    )

    text = get_page_text(staff.get(f"/staff/financing/{application.id}"))

    assert "Account holder Kemal Usta" in text


def test_seller_name_is_escaped(bank, customer, staff):
    application = create_application(bank, customer, seller_name="<b>A&B</b>")

    assert "&lt;b&gt;A&amp;B&lt;/b&gt;" in staff.get(f"/staff/financing/{application.id}").text


def test_approval_by_one_employee_creates_no_offer(bank, staff, path_in_review):
    staff.post(f"{path_in_review}/approve")

    assert get_application(bank).status == "reviewing"


def test_second_approval_makes_an_offer(bank, staff, path_in_review):
    staff.post(f"{path_in_review}/approve")

    decide_as_second_employee(bank)

    assert "Offer valid until 15/02/2027 10:00" in get_page_text(staff.get(path_in_review))


def test_offer_can_have_a_smaller_amount_and_another_term(bank, customer, staff, path_in_review):
    staff.post(f"{path_in_review}/approve", amount="50.000,00", term_months="1")

    decide_as_second_employee(bank)

    [offer] = bank.sign_in(customer.user).get("/financing").json()["items"]
    assert (offer["amount"], offer["termMonths"], offer["totalAmount"]) == (
        "50000.00",
        1,
        "52593.50",
    )
    assert (offer["requestedAmount"], offer["requestedTermMonths"]) == ("100000.00", 12)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"amount": "100.000,01"}, "cannot exceed the amount applied for"),
        ({"amount": "999"}, "below the minimum"),
        ({"term_months": "37"}, "term is too long"),
    ],
)
def test_offer_outside_the_limits_is_refused(staff, path_in_review, fields, expected_text):
    assert expected_text in get_page_text(staff.post(f"{path_in_review}/approve", **fields))


def test_application_above_the_share_cannot_be_offered_in_full(bank, customer, staff):
    application = create_application(bank, customer, product=FinancingProduct.VEHICLE)
    bank.update_record(FinancingApplication, application, price=Decimal(100_000))
    staff.post(f"/staff/financing/{application.id}/review")

    response = staff.post(f"/staff/financing/{application.id}/approve")

    assert "exceeds the share" in get_page_text(response)


def test_cancelled_application_leaves_the_approval_queue(bank, customer, staff, path_in_review):
    staff.post(f"{path_in_review}/approve")

    bank.sign_in(customer.user).post(f"/financing/{get_application(bank).id}/cancel")

    assert [approval.status for approval in bank.list_records(StaffApproval)] == ["withdrawn"]


def test_arrears_are_grouped_by_the_oldest_unpaid_installment(bank, customer):
    loan = create_loan(bank, customer)
    set_local_time(bank, "2027-04-02 10:00")

    text = get_page_text(sign_in_staff(bank).get("/staff/financing/arrears", age="31-60"))

    assert "1–30 days 0 0.00 TRY 31–60 days 1 22,803.70 TRY" in text
    assert f"{loan.reference} General goods 22,803.70 TRY 2 32" in text


def test_customer_page_shows_the_arrears(bank, customer):
    create_loan(bank, customer)
    set_local_time(bank, "2027-04-02 10:00")

    page = sign_in_staff(bank).get(f"/staff/customers/{customer.customer.id}")

    assert "Overdue installments: 22,803.70 TRY" in get_page_text(page)


def test_rejection_stores_its_reason(bank, staff, path_in_review):
    staff.post(f"{path_in_review}/reject", reason="Gelir belgesi\r\neksik")

    application = get_application(bank)
    assert (application.status, application.reject_reason) == ("rejected", "Gelir belgesi eksik")


@pytest.mark.parametrize("reason", [" ", "\u200b", "x" * 101])
def test_rejection_needs_a_valid_reason(bank, staff, path_in_review, reason):
    response = staff.post(f"{path_in_review}/reject", reason=reason)

    assert response.status_code == 422
    assert get_application(bank).status == "reviewing"


def test_approval_needs_a_review_first(bank, customer, staff):
    application = create_application(bank, customer)

    assert staff.post(f"/staff/financing/{application.id}/approve").status_code == 409


def test_parallel_rejections_decide_once(staff, path_in_review):
    responses = run_in_parallel(
        lambda reason: staff.post(f"{path_in_review}/reject", reason=reason), ["Gelir", "Belge"]
    )

    assert sorted(response.status_code for response in responses) == [303, 409]


def test_review_and_decision_are_audited(bank, staff, path_in_review):
    staff.post(f"{path_in_review}/approve")
    decide_as_second_employee(bank)

    events = bank.list_records(AuditEvent, AuditEvent.actor_id.is_not(None))

    assert {"financing.reviewing", "financing.approved"} <= {event.action for event in events}
