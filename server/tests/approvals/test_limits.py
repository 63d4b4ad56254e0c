from decimal import Decimal

import pytest

from tests.support.bank import get_error, run_in_parallel
from tests.support.corporate import send_decision


def get_transfer_status(company, amount):
    return company.maker.send_transfer(company.account, amount).json()["status"]


@pytest.mark.parametrize(
    ("amount", "expected_status"), [("10000.00", "sent"), ("10000.01", "pending_approval")]
)
def test_limit_is_inclusive(company, amount, expected_status):
    assert get_transfer_status(company, amount) == expected_status


def test_daily_limit_sends_a_split_payment_to_approval(company):
    company.update_permission(company.maker, daily_limit=Decimal(12000))

    statuses = [get_transfer_status(company, "7500.00") for _ in range(2)]

    assert statuses == ["sent", "pending_approval"]


def test_parallel_payments_cannot_exceed_the_daily_limit(company):
    company.update_permission(company.maker, daily_limit=Decimal(12000))
    bodies = [company.maker.prepare_transfer(company.account, "7500.00") for _ in range(4)]

    responses = run_in_parallel(lambda body: company.maker.post("/transfers", body), bodies)

    assert [response.json()["status"] for response in responses].count("sent") == 1


def test_daily_limit_restarts_at_istanbul_midnight(bank, company):
    company.update_permission(company.maker, daily_limit=Decimal(12000))
    get_transfer_status(company, "7500.00")
    bank.clock.advance_time(hours=14)
    company.sign_in_all()

    assert get_transfer_status(company, "7500.00") == "sent"


def test_approved_payment_does_not_use_the_daily_limit(company):
    company.update_permission(company.maker, daily_limit=Decimal(12000))
    send_decision(company.approver, company.submit_transfer("15000.00"))

    assert get_transfer_status(company, "7500.00") == "sent"


def test_limit_lowered_after_the_draft_applies(company):
    body = company.maker.prepare_transfer(company.account, "7500.00")
    company.update_permission(company.maker, transaction_limit=Decimal(1000))

    assert company.maker.post("/transfers", body).json()["status"] == "pending_approval"


def test_submission_without_an_eligible_approver_is_refused(company):
    company.update_permission(company.approver, can_approve=False)
    company.update_permission(company.admin, can_approve=False)

    response = company.maker.create_draft(company.account, "15000.00")

    assert get_error(response) == (409, "no_eligible_approver")


def test_viewer_restrictions(company):
    company.update_permission(company.viewer, can_initiate=True, transaction_limit=Decimal(1000))

    response = company.viewer.create_draft(company.account, "100.00")

    assert get_error(response) == (403, "forbidden")
