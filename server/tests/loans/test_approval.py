from decimal import Decimal

import pytest
from sqlalchemy import delete

from kervan.auth.models import Permission, Role
from kervan.common.database.transaction import Transaction
from kervan.loans.approval import PENDING_REPAYMENTS
from kervan.loans.errors import RepaymentStatusError
from kervan.payment_controls.models import ApprovalRequest
from tests.support.bank import get_error
from tests.support.financing import (
    create_loan,
    create_repayment_draft,
    prepare_repayment,
    repay_loan,
)


@pytest.fixture
def company(bank):
    return bank.create_company("100000.00", maker_limit="10000.00")


@pytest.fixture
def loan(bank, company, monkeypatch):
    """A loan with twelve installments of 7,500.00."""
    monkeypatch.setattr(bank.services.settings, "commercial_profit_rate", Decimal(0))
    return create_loan(bank, company, amount="90000.00")


@pytest.fixture
def maker(bank, company):
    return bank.sign_in(company.users[Role.MAKER])


@pytest.fixture
def admin(bank, company):
    return bank.sign_in(company.users[Role.ADMIN])


@pytest.fixture
def pending_id(company, loan, maker):
    return repay_loan(maker, loan, company.account, 2).json()["id"]


def test_repayment_within_the_limit_is_paid(company, loan, maker):
    assert repay_loan(maker, loan, company.account).json()["status"] == "paid"


def test_draft_above_the_limit_sets_will_need_approval(company, loan, maker):
    assert create_repayment_draft(maker, loan, company.account, 2).json()["willNeedApproval"]


def test_repayment_above_the_limit_returns_pending_approval(bank, company, loan, maker):
    repayment = repay_loan(maker, loan, company.account, 2).json()

    assert (repayment["amount"], repayment["status"]) == ("15000.00", "pending_approval")
    assert bank.get_balance(company.account) == "100000.00"


def test_approval_pays_the_installments(bank, company, loan, maker, pending_id):
    bank.run_function(
        PENDING_REPAYMENTS.approve_subject, pending_id, company.users[Role.APPROVER].id
    )

    assert bank.get_balance(company.account) == "85000.00"
    assert maker.get(f"/loans/{loan.id}").json()["paidInstallmentCount"] == 2


def test_rejection_keeps_its_reason(bank, company, maker, pending_id):
    bank.run_function(
        PENDING_REPAYMENTS.reject_subject, pending_id, company.users[Role.APPROVER].id, "Erken"
    )

    repayment = maker.get(f"/loan-repayments/{pending_id}").json()

    assert (repayment["status"], repayment["rejectReason"]) == ("rejected", "Erken")


def test_expired_repayment_cannot_be_approved(bank, company, pending_id):
    bank.run_function(PENDING_REPAYMENTS.expire_subject, pending_id)

    with pytest.raises(RepaymentStatusError):
        bank.run_function(
            PENDING_REPAYMENTS.approve_subject, pending_id, company.users[Role.APPROVER].id
        )


def test_pending_repayment_blocks_an_earlier_draft(company, loan, maker, admin):
    body = prepare_repayment(admin, loan, company.account)
    repay_loan(maker, loan, company.account, 2)

    response = admin.post("/loan-repayments", body)

    assert get_error(response) == (409, "repayment_awaiting_approval")


def test_cancelling_withdraws_the_approval_request(bank, maker, pending_id):
    repayment = maker.post(f"/loan-repayments/{pending_id}/cancel").json()

    assert repayment["status"] == "cancelled"
    assert [request.status for request in bank.list_records(ApprovalRequest)] == ["cancelled"]


def test_cancelled_repayment_frees_its_installments(company, loan, maker, admin, pending_id):
    maker.post(f"/loan-repayments/{pending_id}/cancel")

    assert repay_loan(admin, loan, company.account).json()["firstInstallmentNumber"] == 1


def test_only_its_maker_cancels_a_repayment(admin, pending_id):
    assert get_error(admin.post(f"/loan-repayments/{pending_id}/cancel")) == (403, "forbidden")


def test_viewer_cannot_repay(bank, company, loan):
    viewer = bank.sign_in(company.users[Role.VIEWER])

    assert get_error(create_repayment_draft(viewer, loan, company.account)) == (403, "forbidden")


@pytest.mark.usefixtures("pending_id")
def test_history_hides_accounts_that_the_user_cannot_see(bank, company, loan):
    viewer = company.users[Role.VIEWER]
    revoke_permissions = delete(Permission).where(Permission.user_id == viewer.id)
    bank.run_function(Transaction.execute, revoke_permissions)

    assert bank.sign_in(viewer).get(f"/loans/{loan.id}/repayments").json()["items"] == []


def test_loan_list_marks_a_pending_repayment(maker, pending_id):
    [loan] = maker.get("/loans").json()["items"]

    assert loan["hasPendingRepayment"] is True
