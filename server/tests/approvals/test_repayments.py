import pytest

from tests.support.bank import get_error
from tests.support.corporate import send_decision
from tests.support.financing import create_loan, repay_loan


@pytest.fixture
def loan(bank, company):
    return create_loan(bank, company.company, amount="90000.00")


@pytest.fixture
def approval_request(company, loan):
    """The request for a repayment of two installments, which together exceed the maker's limit."""
    return company.find_request(repay_loan(company.maker, loan, company.account, 2).json()["id"])


def get_repayment_status(company, approval_request):
    return company.maker.get(f"/loan-repayments/{approval_request.subject_id}").json()["status"]


def test_approval_pays_the_repayment(bank, company, approval_request):
    send_decision(company.approver, approval_request)

    assert get_repayment_status(company, approval_request) == "paid"
    assert bank.get_account(company.account).balance == 100000 - approval_request.amount


def test_rejection_notice_opens_the_loan(bank, company, loan, approval_request):
    send_decision(company.approver, approval_request, "reject", reason="Vadesi gelmedi")

    assert bank.list_notifications(company.maker.user)[-1].target_id == loan.id


def test_repayment_expires(bank, company, approval_request):
    bank.clock.advance_time(days=7)
    bank.run_worker()
    company.sign_in_all()

    assert get_repayment_status(company, approval_request) == "expired"


def test_cancelled_repayment_cannot_be_approved(company, approval_request):
    company.maker.post(f"/loan-repayments/{approval_request.subject_id}/cancel")

    path = f"/approvals/{approval_request.id}/challenge"
    response = company.approver.post(path, {"decision": "approve"})

    assert get_error(response) == (409, "approval_not_pending")


def test_daily_limit_is_shared_by_transfers_and_repayments(company, loan):
    company.update_permission(company.maker, transaction_limit=20000, daily_limit=20000)
    company.maker.send_transfer(company.account, "15000.00")

    repayment = repay_loan(company.maker, loan, company.account).json()

    assert repayment["status"] == "pending_approval"
