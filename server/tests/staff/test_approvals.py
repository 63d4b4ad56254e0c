"""The rules that every kind of request shares, tested with a kind that renames a customer."""

import pytest
from pydantic import BaseModel

from kervan.auth.models import Customer
from kervan.common.audit import AuditEvent
from kervan.common.errors import ConflictError
from kervan.common.text import LocalizedText
from kervan.internal_api import APPROVAL_KINDS
from kervan.staff.approvals.kinds import ApprovalKind
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff_approvals.models import StaffApproval
from kervan.staff_approvals.queue import ApprovalPendingError, request_staff_approval
from tests.support.bank import run_in_parallel
from tests.support.staff import (
    decide_as_second_employee,
    get_page_text,
    get_pending_approval_path,
    sign_in_staff,
)


class Renaming(BaseModel):
    suffix: str


def append_suffix(transaction, decision):
    customer = transaction.get_record(Customer, decision.approval.customer_id)
    if customer.email:
        raise ConflictError("the customer changed")
    transaction.update_record(Customer, customer, name=customer.name + decision.payload.suffix)


RENAMING = ApprovalKind(
    name="renaming",
    title=LocalizedText("Ad değişikliği", "Renaming"),
    role=StaffRole.SUPPORT,
    payload_type=Renaming,
    list_rows=lambda _, payload: [(LocalizedText("Ek", "Suffix"), payload.suffix)],
    apply=append_suffix,
    error_texts={"conflict": LocalizedText("Müşteri değişti.", "The customer changed.")},
)


@pytest.fixture(autouse=True)
def _register_kind():
    APPROVAL_KINDS.append(RENAMING)
    yield
    APPROVAL_KINDS.remove(RENAMING)


@pytest.fixture
def individual(bank):
    return bank.create_individual(name="Ayşe")


@pytest.fixture
def requester(bank, individual):
    staff = sign_in_staff(bank)
    request_renaming(bank, staff, individual.customer)
    return staff


def request_renaming(bank, staff, customer):
    bank.run_function(
        RENAMING.request_approval,
        staff.user,
        Renaming(suffix=" Kaya"),
        subject_id=customer.id,
        customer_id=customer.id,
    )


def get_name(bank):
    return bank.list_records(Customer)[0].name


def test_second_employee_applies_the_change(bank, requester):
    decide_as_second_employee(bank)

    assert get_name(bank) == "Ayşe Kaya"


def test_requester_cannot_approve(bank, requester):
    response = requester.post(f"{get_pending_approval_path(bank)}/approve")

    assert (response.status_code, get_name(bank)) == (403, "Ayşe")


@pytest.mark.parametrize("role", [StaffRole.CREDIT, StaffRole.AUDITOR])
def test_approver_needs_the_role_of_the_kind(bank, requester, role):
    response = sign_in_staff(bank, role).post(f"{get_pending_approval_path(bank)}/approve")

    assert (response.status_code, get_name(bank)) == (403, "Ayşe")


@pytest.mark.parametrize("change", [{"is_active": False}, {"roles": ["credit"]}])
def test_request_of_an_employee_without_access_is_not_applied(bank, requester, change):
    bank.update_record(StaffUser, requester.user, **change)

    assert (decide_as_second_employee(bank).status_code, get_name(bank)) == (409, "Ayşe")


def test_parallel_approvals_apply_once(bank, requester):
    path = f"{get_pending_approval_path(bank)}/approve"

    run_in_parallel(lambda staff: staff.post(path), [sign_in_staff(bank) for _ in range(3)])

    assert get_name(bank) == "Ayşe Kaya"


def test_failed_check_leaves_the_request_pending(bank, individual, requester):
    bank.update_record(Customer, individual.customer, email="ayse@example.com")

    assert "The customer changed." in get_page_text(decide_as_second_employee(bank))
    assert bank.list_records(StaffApproval)[0].status == "pending"


def test_rejected_request_cannot_be_approved(bank, requester):
    path = get_pending_approval_path(bank)
    decide_as_second_employee(bank, "reject", reason="No signed form")

    text = get_page_text(sign_in_staff(bank).post(f"{path}/approve"))

    assert "closed in the meantime" in text
    assert "No signed form" in text


def test_only_the_requester_withdraws(bank, requester):
    assert decide_as_second_employee(bank, "withdraw").status_code == 403
    assert requester.post(f"{get_pending_approval_path(bank)}/withdraw").status_code == 303


def test_subject_has_one_pending_request(bank, individual, requester):
    with pytest.raises(ApprovalPendingError):
        request_renaming(bank, requester, individual.customer)


def test_one_employee_approves_a_customers_request(bank, individual):
    customer_id = individual.customer.id
    bank.run_function(
        request_staff_approval,
        RENAMING.name,
        Renaming(suffix=" Kaya"),
        subject_id=customer_id,
        customer_id=customer_id,
        user_id=individual.user.id,
    )

    decide_as_second_employee(bank)

    assert get_name(bank) == "Ayşe Kaya"


def test_queue_lists_only_the_kinds_of_the_role(bank, requester):
    support, credit = (sign_in_staff(bank, role) for role in (StaffRole.SUPPORT, StaffRole.CREDIT))

    assert "Renaming Ayşe" in get_page_text(support.get("/staff/approvals"))
    assert "Renaming" not in get_page_text(credit.get("/staff/approvals"))


def test_both_employees_are_audited(bank, requester):
    decide_as_second_employee(bank)

    events = bank.list_records(AuditEvent, AuditEvent.action.startswith("staff.approval_"))
    assert len({event.actor_id for event in events}) == 2


def test_menu_counts_only_the_requests_that_the_employee_can_decide(bank, requester):
    assert "Approvals 1 waiting" in get_page_text(sign_in_staff(bank).get("/staff/customers"))
    assert "Approvals 1 waiting" not in get_page_text(requester.get("/staff/customers"))
