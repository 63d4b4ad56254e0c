"""Tests pending changes. The admin requests a limit of 2,000,000, twice their own."""

from decimal import Decimal

import pytest

from kervan.staff_approvals.models import StaffApproval
from tests.support.bank import get_error, run_in_parallel
from tests.support.corporate import (
    add_user,
    build_new_user,
    change_user,
    decide_change,
    prepare_change_decision,
)
from tests.support.staff import (
    decide_as_second_employee,
    get_page_text,
    get_pending_approval_path,
    sign_in_staff,
)

HIGH_LIMIT = "2000000.00"


@pytest.fixture
def second_admin(company):
    return company.promote_to_admin(
        company.approver, can_initiate=True, transaction_limit=Decimal(HIGH_LIMIT)
    )


def request_higher_limit(company):
    grants = [{"accountId": company.account.id, "canInitiate": True, "perTxLimit": HIGH_LIMIT}]
    user = change_user(company.admin, company.maker.user.id, permissions=grants).json()
    return user["pendingChangeId"]


def get_maker_limit(company):
    return company.maker.get(f"/accounts/{company.account.id}").json()["perTxLimit"]


def get_change(company, change_id):
    return company.admin.get(f"/company/changes/{change_id}").json()


def list_pending_staff_approvals(bank):
    return bank.list_records(StaffApproval, StaffApproval.status == "pending")


def request_decision_code(admin, change_id):
    return admin.post(f"/company/changes/{change_id}/challenge", {"decision": "approve"})


def test_pending_change_has_no_effect(company, second_admin):
    request_higher_limit(company)

    assert get_maker_limit(company) == "10000.00"


def test_second_admins_approval_applies_the_change(company, second_admin):
    decide_change(second_admin, request_higher_limit(company))

    assert get_maker_limit(company) == HIGH_LIMIT


def test_second_admin_is_notified_and_the_bank_is_not_asked(bank, company, second_admin):
    change_id = request_higher_limit(company)

    assert [item.target_id for item in bank.list_notifications(second_admin.user)] == [change_id]
    assert list_pending_staff_approvals(bank) == []


def test_requester_cannot_approve(company, second_admin):
    response = request_decision_code(company.admin, request_higher_limit(company))

    assert get_error(response) == (403, "company_change_authority")


def test_admin_whose_limit_was_lowered_after_the_code_cannot_approve(company, second_admin):
    change_id = request_higher_limit(company)
    body = prepare_change_decision(second_admin, change_id)
    company.update_permission(second_admin, transaction_limit=Decimal(1))

    response = second_admin.post(f"/company/changes/{change_id}/decision", body)

    assert get_error(response) == (403, "company_change_authority")


def test_admin_cannot_approve_their_own_removal(company, second_admin):
    user = change_user(company.admin, second_admin.user.id, isActive=False).json()

    assert request_decision_code(second_admin, user["pendingChangeId"]).status_code == 403


def test_rejection_stores_the_reason_and_notifies_the_requester(bank, company, second_admin):
    change_id = request_higher_limit(company)

    decide_change(second_admin, change_id, "reject", reason="Çok yüksek")

    assert get_change(company, change_id)["rejectReason"] == "Çok yüksek"
    assert [item.target_id for item in bank.list_notifications(company.admin.user)] == [change_id]


def test_only_one_of_concurrent_cancellation_and_approval_succeeds(company, second_admin):
    change_id = request_higher_limit(company)
    path = f"/company/changes/{change_id}"
    attempts = [
        (second_admin, f"{path}/decision", prepare_change_decision(second_admin, change_id)),
        (company.admin, f"{path}/cancel", None),
    ]

    responses = run_in_parallel(lambda attempt: attempt[0].post(*attempt[1:]), attempts)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_later_change_to_the_user_cancels_the_pending_one(company, second_admin):
    change_id = request_higher_limit(company)

    change_user(second_admin, company.maker.user.id, isActive=False)

    assert get_change(company, change_id)["status"] == "cancelled"


def test_change_goes_to_the_bank_when_its_approver_loses_the_authority(bank, company, second_admin):
    change_id = request_higher_limit(company)

    change_user(company.admin, second_admin.user.id, permissions=[])

    assert [item.subject_id for item in list_pending_staff_approvals(bank)] == [change_id]


def test_staff_approval_applies_a_change_without_an_eligible_admin(bank, company):
    request_higher_limit(company)

    decide_as_second_employee(bank)

    assert get_maker_limit(company) == HIGH_LIMIT


def test_bank_sees_the_old_and_the_new_limit(bank, company):
    request_higher_limit(company)

    page = sign_in_staff(bank).get(get_pending_approval_path(bank))

    assert "10,000.00 TRY → 2,000,000.00 TRY" in get_page_text(page)


def test_banks_rejection_closes_the_change(bank, company):
    change_id = request_higher_limit(company)

    decide_as_second_employee(bank, "reject", reason="Sirkülerde yok")

    change = get_change(company, change_id)
    assert (change["status"], change["rejectReason"]) == ("rejected", "Sirkülerde yok")


def test_cancellation_closes_the_staff_approval(bank, company):
    company.admin.post(f"/company/changes/{request_higher_limit(company)}/cancel")

    assert list_pending_staff_approvals(bank) == []


def test_expiry_closes_the_staff_approval_and_notifies_the_requester(bank, company):
    change_id = request_higher_limit(company)
    bank.clock.advance_time(days=7)

    bank.run_worker()

    assert list_pending_staff_approvals(bank) == []
    assert [item.target_id for item in bank.list_notifications(company.admin.user)] == [change_id]


def test_approved_new_user_gets_an_invitation_sms(bank, company, second_admin):
    user = add_user(company.admin, build_new_user(company.account, role="admin")).json()

    decide_change(second_admin, user["pendingChangeId"])
    bank.run_worker()

    assert company.company.customer.customer_number in bank.list_sms(user["phone"])[0].text


def test_approved_new_user_can_choose_a_password(bank, company, second_admin):
    new_user = build_new_user(company.account, role="admin")
    decide_change(second_admin, add_user(company.admin, new_user).json()["pendingChangeId"])
    company_number = company.company.customer.customer_number
    identity = {"identifier": new_user["nationalId"], "companyNo": company_number}
    challenge = bank.client.post("/auth/password/reset", json=identity)
    proof = bank.build_proof(challenge, new_user["phone"])

    assert bank.client.post("/auth/password/reset/otp", json=proof).status_code == 200


def test_person_whose_addition_was_rejected_can_be_added_again(company, second_admin):
    new_user = build_new_user(company.account, role="admin")
    change_id = add_user(company.admin, new_user).json()["pendingChangeId"]
    decide_change(second_admin, change_id, "reject", reason="Yönetici olmasın")

    user = add_user(company.admin, {**new_user, "role": "maker"}).json()

    assert (user["isActive"], user["hasTemporaryPassword"]) == (True, True)
