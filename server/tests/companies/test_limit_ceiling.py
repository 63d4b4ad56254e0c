"""Tests that an admin cannot exceed their limits by signing in as the users they sponsor."""

from decimal import Decimal

import pytest

from tests.support.corporate import change_user, sign_in_company

BALANCE = Decimal("5000000.00")
LIMIT = "50000.00"
HIGHEST_GRANT = {
    "canInitiate": True,
    "perTxLimit": LIMIT,
    "canApprove": True,
    "approvalLimit": LIMIT,
}


@pytest.fixture
def company(bank):
    company = sign_in_company(bank, balance=BALANCE)
    company.update_permission(company.admin, transaction_limit=Decimal(LIMIT))
    return company


@pytest.fixture
def logins(company):
    """The admin, two new approvers, and the maker after the admin replaced their phone."""
    maker_id = company.maker.user.id
    grants = [{"accountId": company.account.id, **HIGHEST_GRANT}]
    change_user(company.admin, maker_id, role="approver", phone="5551234567", permissions=grants)
    new_approvers = [company.add_and_sign_in("approver", **HIGHEST_GRANT) for _ in range(2)]
    return [company.admin, company.sign_in_user(maker_id), *new_approvers]


def pay_with_every_login(company, logins, recipient, amount):
    """Sends `amount` from each login, then tries to approve every pending request with each."""
    for client in logins:
        if client.create_draft(company.account, amount, recipient.iban).status_code == 200:
            client.send_transfer(company.account, amount, recipient.iban)
    for client in logins:
        for item in client.get("/approvals").json()["items"]:
            body = {"decision": "approve", "approvalIds": [item["id"]]}
            challenge = client.post("/approvals/batch-challenge", body)
            if challenge.status_code == 200:
                proof = company.bank.build_proof(challenge, client.user.phone)
                client.post("/approvals/batch-decision", body | proof)


@pytest.fixture
def recipient(bank):
    return bank.create_individual("0.00").account


@pytest.mark.parametrize(("amount", "expected_total"), [(LIMIT, "200000.00"), ("50000.01", "0.00")])
def test_no_payment_above_the_admins_limit_is_executed(
    bank, company, logins, recipient, amount, expected_total
):
    pay_with_every_login(company, logins, recipient, amount)

    assert bank.get_balance(recipient) == expected_total


def test_total_paid_stays_within_the_admins_daily_limit(bank, company, logins, recipient):
    company.update_permission(company.admin, daily_limit=Decimal(100_000))

    pay_with_every_login(company, logins, recipient, "40000.00")

    assert bank.get_balance(recipient) == "80000.00"


def test_no_payment_that_needs_two_approvers_is_executed(bank, company, logins, recipient):
    company.promote_to_admin(company.viewer, can_approve=True)
    company.set_dual_approval("20000.00")

    pay_with_every_login(company, logins, recipient, "20000.01")

    assert bank.get_balance(recipient) == "0.00"


@pytest.mark.parametrize("role", ["maker", "approver"])
def test_non_admin_cannot_raise_their_own_limit(company, role):
    client = getattr(company, role)
    body = company.admin.get(f"/company/users/{client.user.id}").json()

    assert client.post(f"/company/users/{client.user.id}/challenge", body).status_code == 403
