"""Tests that an admin in a security period can revoke rights but cannot grant them."""

import pytest

from kervan.auth.models import SecurityPeriodReason
from kervan.auth.security_period import start_security_period
from tests.support.corporate import build_new_user, change_user


@pytest.fixture(autouse=True)
def start_period(bank, company):
    reason = next(iter(SecurityPeriodReason))
    bank.run_function(start_security_period, company.admin.user.id, reason)


def test_admin_cannot_add_a_user(company):
    response = company.admin.post("/company/users/challenge", build_new_user(company.account))

    assert response.json()["errorCode"] == "security_period_active"


def test_admin_cannot_remove_a_signing_rule(company):
    company.set_dual_approval("20000.00")
    path = f"/company/signing-rules/{company.account.id}/challenge"

    response = company.admin.post(path, {"dualApprovalThreshold": None})

    assert response.json()["errorCode"] == "security_period_active"


def test_admin_can_deactivate_a_user(company):
    assert not change_user(company.admin, company.maker.user.id, isActive=False).json()["isActive"]
