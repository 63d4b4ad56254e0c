import pytest

from kervan.common.audit import AuditEvent
from kervan.financing.models import FinancingApplication
from tests.support.bank import run_in_parallel
from tests.support.financing import create_application, create_loan, create_offer
from tests.support.staff import get_page_text, sign_in_staff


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


def test_waiting_list_leaves_out_decided_applications(bank, customer, staff):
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


def test_approval_makes_an_offer(staff, path_in_review):
    staff.post(f"{path_in_review}/approve")

    assert "Offer valid until 15/02/2027 10:00" in get_page_text(staff.get(path_in_review))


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


def test_parallel_decisions_decide_once(staff, path_in_review):
    responses = run_in_parallel(
        lambda action: staff.post(f"{path_in_review}/{action}", reason="Gelir yetersiz"),
        ["approve", "reject"],
    )

    assert sorted(response.status_code for response in responses) == [303, 409]


def test_review_and_decision_are_audited(bank, staff, path_in_review):
    staff.post(f"{path_in_review}/approve")

    events = bank.list_records(AuditEvent, AuditEvent.actor_id == staff.user.id)

    assert {"financing.reviewing", "financing.approved"} <= {event.action for event in events}
