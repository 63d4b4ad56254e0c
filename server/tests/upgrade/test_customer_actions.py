"""Users complete, through the API, the drafts and requests that the first release stored."""

import pytest

from kervan.auth.models import Role
from kervan.bulk_payments.models import BulkPayment
from kervan.cards.models import Card, CardKind, DebtPayment
from kervan.common.money import Currency
from kervan.financing.models import FinancingApplication, FinancingStatus
from kervan.gold_orders.models import GoldOrder
from kervan.loans.models import Loan, LoanRepayment
from kervan.participation.models import Participation
from kervan.payment_controls.models import ApprovalRequest
from kervan.scheduled_transfers.models import ScheduledTransfer
from kervan.transfers.models import Transfer
from tests.support.cards import get_card, send_refund
from tests.support.corporate import send_decision
from tests.support.financing import accept_offer, repay_loan, run_worker_at
from tests.support.staff import sign_in_staff
from tests.support.transfers import list_core_payments
from tests.support.upgrade import (
    find_current_account,
    find_record,
    get_balance_and_blocked,
    sign_in_by_name,
    sign_in_by_role,
)

IS_PENDING = ApprovalRequest.status == "pending"
# The company's balance after the half-processed bulk payment has finished.
COMPANY_BALANCE = "99566.52"


def find_credit_card(bank):
    return find_record(bank, Card, Card.kind == CardKind.CREDIT)


def find_loan(client):
    return find_record(client.bank, Loan, Loan.customer_id == client.user.customer_id)


def submit_draft(client, path, draft):
    proof = client.request_proof(f"{path}/drafts/{draft.id}/challenge")
    return client.post(path, {"draftId": draft.id, **proof})


@pytest.mark.parametrize("kind", ["transfer", "loan_repayment", "bulk_payment"])
def test_approval_debits_the_amount_and_fee(bank, kind):
    bank.run_worker()
    request = find_record(bank, ApprovalRequest, ApprovalRequest.kind == kind, IS_PENDING)
    approver = sign_in_by_role(bank, Role.APPROVER)
    expected_balance = find_current_account(approver).balance - request.amount - request.fee

    response = send_decision(approver, request)
    bank.run_worker()

    assert response.status_code == 200, response.text
    assert get_balance_and_blocked(approver) == (str(expected_balance), "0.00")


def test_rejections_debit_nothing(bank):
    approver = sign_in_by_role(bank, Role.APPROVER)

    for request in bank.list_records(ApprovalRequest, IS_PENDING):
        send_decision(approver, request, "reject", reason="Eksik")
    bank.run_worker()

    assert {request.status for request in bank.list_records(ApprovalRequest)} == {"rejected"}
    assert get_balance_and_blocked(approver) == (COMPANY_BALANCE, "0.00")


def test_placed_gold_order_is_refunded_on_cancellation(bank):
    order = find_record(bank, GoldOrder, GoldOrder.status == "placed")
    client = sign_in_by_name(bank, "Gold buyer")

    client.post(f"/gold-orders/{order.id}/cancel")

    assert get_balance_and_blocked(client, Currency.XAU) == ("20.00", "0.00")


def test_ready_gold_order_is_delivered_with_its_code(bank):
    order = find_record(bank, GoldOrder, GoldOrder.status == "ready")
    client, path = sign_in_by_name(bank, "Gold buyer"), f"/gold-orders/{order.id}"
    code = client.get(path).json()["deliveryCode"]

    sign_in_staff(bank).post(f"/staff{path}", status="delivered", delivery_code=code)

    assert client.get(path).json()["status"] == "delivered"


def test_approved_offer_pays_its_seller(bank):
    is_approved = FinancingApplication.status == FinancingStatus.APPROVED
    offer = find_record(bank, FinancingApplication, is_approved)

    accept_offer(sign_in_by_name(bank, "Applicant"), offer)
    bank.run_worker()

    assert [payment["amount"] for payment in list_core_payments(bank)].count("50000.00") == 1


def test_loan_in_arrears_is_not_collected_without_an_instruction(bank):
    run_worker_at(bank, "2027-03-04 09:00")

    assert get_balance_and_blocked(sign_in_by_name(bank, "Borrower")) == ("50000.00", "0.00")


def test_loan_in_arrears_is_repaid_at_its_agreed_installment(bank):
    bank.run_worker()
    client = sign_in_by_name(bank, "Borrower")

    repayment = repay_loan(client, find_loan(client), find_current_account(client)).json()

    assert (repayment["status"], repayment["amount"]) == ("paid", "11401.85")


def test_credit_card_keeps_its_debt(bank):
    bank.run_worker()

    card = get_card(sign_in_by_name(bank, "Card holder"), find_credit_card(bank))

    assert (card["debt"], card["available"]) == ("950.00", "4050.00")


def test_statements_bill_the_whole_stored_debt(bank):
    for local_time in ("2027-03-01 18:01", "2027-04-05 09:00", "2027-05-05 09:00"):
        run_worker_at(bank, local_time)
    client = sign_in_by_name(bank, "Card holder")

    statements = client.get(f"/cards/{find_credit_card(bank).id}/statements").json()["items"]

    assert statements[0]["closingDebt"] == "950.00"


def test_stored_installment_purchase_is_refunded(bank):
    send_refund(bank, "installment-purchase", "900.00")

    card = get_card(sign_in_by_name(bank, "Card holder"), find_credit_card(bank))
    assert (card["debt"], card["dueDebt"]) == ("50.00", "50.00")


def test_card_payment_draft_is_paid(bank):
    draft = find_record(bank, DebtPayment, DebtPayment.amount == 150)
    client = sign_in_by_name(bank, "Card holder")

    client.post("/card-payments", {"draftId": draft.id})

    assert get_card(client, find_credit_card(bank))["debt"] == "800.00"


def test_repayment_draft_is_paid(bank):
    draft = find_record(bank, LoanRepayment, LoanRepayment.status == "draft")
    client = sign_in_by_name(bank, "Borrower")

    client.post("/loan-repayments", {"draftId": draft.id})

    assert get_balance_and_blocked(client) == ("38598.15", "0.00")


def test_participation_draft_is_opened(bank):
    draft = find_record(bank, Participation, Participation.account_id.is_(None))

    response = sign_in_by_name(bank, "Draft owner").post("/participations", {"draftId": draft.id})

    assert response.status_code == 200, response.text


@pytest.mark.parametrize(
    ("user_name", "model", "path", "expected_status"),
    [
        ("Draft owner", Transfer, "/transfers", "sent"),
        ("Draft owner", ScheduledTransfer, "/scheduled-transfers", "active"),
        ("Gold buyer", GoldOrder, "/gold-orders", "placed"),
    ],
)
def test_draft_is_submitted_with_a_code(bank, user_name, model, path, expected_status):
    draft = find_record(bank, model, model.status == "draft")

    response = submit_draft(sign_in_by_name(bank, user_name), path, draft)

    assert response.json().get("status") == expected_status, response.text


def test_bulk_payment_draft_is_paid(bank):
    draft = find_record(bank, BulkPayment, BulkPayment.status == "draft")
    admin, path = sign_in_by_role(bank, Role.ADMIN), f"/bulk-payments/{draft.id}"

    admin.post(f"{path}/submit", admin.request_proof(f"{path}/challenge"))
    bank.run_worker()

    assert [payment["amount"] for payment in list_core_payments(bank)].count("70.00") == 2
