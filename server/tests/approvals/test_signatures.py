"""Tests approval limits and dual approval."""

from decimal import Decimal

import pytest

from tests.support.bank import get_error, run_in_parallel
from tests.support.corporate import (
    decide_change,
    get_transfer_status,
    prepare_decision,
    send_decision,
)
from tests.support.transfers import create_schedule

THRESHOLD = "20000.00"


def get_approval(client, request):
    return client.get(f"/approvals/{request.id}").json()


def request_approval_code(client, request):
    return client.post(f"/approvals/{request.id}/challenge", {"decision": "approve"})


@pytest.fixture
def dual_approval_request(company):
    company.set_dual_approval(THRESHOLD)
    return company.submit_transfer("20000.01")


@pytest.mark.parametrize(
    ("limit", "expected_obstacle"), [("15000.00", None), ("14999.99", "approval_limit_exceeded")]
)
def test_approval_limit_is_inclusive(company, limit, expected_obstacle):
    company.update_permission(company.approver, approval_limit=Decimal(limit))

    item = get_approval(company.approver, company.submit_transfer("15000.00"))

    assert item["obstacle"] == expected_obstacle


def test_approval_limit_lowered_after_the_code_stops_the_decision(company):
    request = company.submit_transfer("15000.00")
    body = prepare_decision(company.approver, request)
    company.update_permission(company.approver, approval_limit=Decimal(1))

    response = company.approver.post(f"/approvals/{request.id}/decision", body)

    assert get_error(response) == (403, "approval_limit_exceeded")


def test_approver_whose_limit_is_too_low_is_not_notified(bank, company):
    company.update_permission(company.approver, approval_limit=Decimal(1))

    company.submit_transfer()

    assert bank.list_notifications(company.approver.user) == []


def test_revoked_maker_is_reported_before_a_challenge_is_sent(company):
    request = company.submit_transfer()
    company.update_permission(company.maker, can_initiate=False)

    assert get_approval(company.approver, request)["obstacle"] == "maker_not_permitted"
    assert get_error(request_approval_code(company.approver, request)) == (
        409,
        "maker_not_permitted",
    )


def test_amount_equal_to_the_threshold_needs_one_approver(company):
    company.set_dual_approval(THRESHOLD)

    item = send_decision(company.approver, company.submit_transfer(THRESHOLD)).json()

    assert item["status"] == "approved"


def test_first_signature_moves_no_money_and_is_shown(bank, company, dual_approval_request):
    send_decision(company.approver, dual_approval_request)

    item = get_approval(company.admin, dual_approval_request)

    assert [signature["name"] for signature in item["signatures"]] == ["Murat Demir"]
    assert (item["status"], bank.get_balance(company.account)) == ("pending", "100000.00")


def test_second_signature_releases_the_payment(company, dual_approval_request):
    send_decision(company.approver, dual_approval_request)

    assert (
        send_decision(company.admin, dual_approval_request).json()["transfer"]["status"] == "sent"
    )


def test_approver_cannot_sign_twice(company, dual_approval_request):
    send_decision(company.approver, dual_approval_request)

    assert get_error(request_approval_code(company.approver, dual_approval_request)) == (
        409,
        "already_signed",
    )


def test_signed_item_is_excluded_from_the_signers_pending_count(company, dual_approval_request):
    send_decision(company.approver, dual_approval_request)

    assert company.approver.get("/approvals/summary").json()["pendingCount"] == 0


def test_two_signatures_at_once_pay_once(company, dual_approval_request):
    attempts = [
        (user, prepare_decision(user, dual_approval_request))
        for user in (company.approver, company.admin)
    ]

    responses = run_in_parallel(
        lambda attempt: attempt[0].post(
            f"/approvals/{dual_approval_request.id}/decision", attempt[1]
        ),
        attempts,
    )

    assert sorted(response.json()["status"] for response in responses) == ["approved", "pending"]


def test_signature_of_an_approver_who_lost_the_right_does_not_count(company, dual_approval_request):
    send_decision(company.approver, dual_approval_request)
    company.update_permission(company.approver, can_approve=False)

    assert send_decision(company.admin, dual_approval_request).json()["status"] == "pending"


def test_new_rule_applies_to_an_already_pending_item(company):
    request = company.submit_transfer("25000.00")
    company.set_dual_approval(THRESHOLD)

    assert send_decision(company.approver, request).json()["status"] == "pending"


def test_rule_applies_to_a_maker_with_a_higher_limit(company):
    company.update_permission(company.maker, transaction_limit=Decimal(90_000))
    company.set_dual_approval(THRESHOLD)

    assert get_transfer_status(company.maker, company.account, "25000.00") == "pending_approval"


def test_payment_without_two_approvers_is_refused_at_its_draft(company):
    company.set_dual_approval(THRESHOLD)

    assert get_transfer_status(company.admin, company.account, "25000.00") == "no_eligible_approver"


@pytest.mark.parametrize(
    ("threshold", "expected_threshold"),
    [("19999.99", "19999.99"), ("20000.01", THRESHOLD), (None, THRESHOLD)],
)
def test_one_admin_can_lower_the_threshold_but_not_raise_it(company, threshold, expected_threshold):
    company.set_dual_approval(THRESHOLD)

    rule = company.set_dual_approval(threshold).json()

    assert rule["dualApprovalThreshold"] == expected_threshold


def test_second_admin_approves_the_removal_of_the_rule(company, dual_approval_request):
    second_admin = company.promote_to_admin(company.approver)

    decide_change(second_admin, company.set_dual_approval(None).json()["pendingChangeId"])

    assert send_decision(company.admin, dual_approval_request).json()["status"] == "approved"


def test_schedule_above_the_threshold_has_will_need_approval(company):
    company.set_dual_approval("1.00")

    assert create_schedule(company.maker, company.account)["willNeedApproval"]
