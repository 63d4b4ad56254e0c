"""Approvals, company users, bulk payments, financing and loans."""

from kervan.auth.models import Role
from tests.permissions import access
from tests.permissions.cases import payroll, signing
from tests.permissions.route_case import RouteCase, build_request
from tests.permissions.scenario import ABOVE_MAKER_LIMIT
from tests.support import corporate, financing
from tests.support.bulk_payments import build_payroll, submit_file, upload_file


def submit_approval_request(scenario):
    return scenario.company_clients.submit_transfer(ABOVE_MAKER_LIMIT)


def prepare_decision(scenario):
    item = submit_approval_request(scenario)
    return build_request(item.id, json=corporate.prepare_decision(scenario.client, item))


def prepare_batch_decision(scenario):
    return build_request(
        json=corporate.prepare_batch(scenario.client, [submit_approval_request(scenario)])
    )


def prepare_new_user(scenario):
    body = corporate.build_new_user(scenario.account)
    proof = scenario.admin.request_proof("/company/users/challenge", body)
    return build_request(json=body | proof)


def prepare_change_challenge(scenario):
    user_id = scenario.add_user(Role.VIEWER).id
    grants = [{"accountId": scenario.account.id}]
    change = corporate.build_change(scenario.admin, user_id, permissions=grants)
    return build_request(user_id, json=change)


def prepare_change(scenario):
    user_id = scenario.add_user(Role.VIEWER).id
    grants = [{"accountId": scenario.account.id}]
    change = corporate.prepare_change(scenario.admin, user_id, permissions=grants)
    return build_request(user_id, json=change)


def prepare_bulk_payment_request(scenario):
    return build_request(scenario.bulk_payment["id"])


def prepare_upload(scenario):
    return build_request(
        data={"accountId": scenario.account.id}, files={"file": ("maaş.csv", build_payroll(2))}
    )


def create_bulk_draft(scenario):
    return upload_file(scenario.maker, scenario.account, build_payroll(2)).json()["id"]


def prepare_bulk_submission(scenario):
    draft_id = create_bulk_draft(scenario)
    proof = scenario.maker.request_proof(f"/bulk-payments/{draft_id}/challenge")
    return build_request(draft_id, json=proof)


def prepare_bulk_cancellation(scenario):
    content = build_payroll(1, ABOVE_MAKER_LIMIT)
    return build_request(submit_file(scenario.maker, scenario.account, content).json()["id"])


def prepare_offer(scenario):
    return build_request(financing.create_offer(scenario.bank, scenario.company).id)


def prepare_acceptance(scenario):
    offer = financing.create_offer(scenario.bank, scenario.company)
    proof = scenario.client.request_proof(f"/financing/{offer.id}/challenge")
    return build_request(offer.id, json=proof)


def prepare_loan_request(scenario):
    return build_request(scenario.loan.id)


def prepare_repayment_draft(scenario):
    return build_request(json={"loanId": scenario.loan.id, "accountId": scenario.account.id})


def prepare_repayment(scenario):
    loan = financing.create_loan(scenario.bank, scenario.company, amount="12000.00")
    return build_request(json=financing.prepare_repayment(scenario.maker, loan, scenario.account))


def prepare_repayment_cancellation(scenario):
    loan = financing.create_loan(scenario.bank, scenario.company, amount="240000.00")
    return build_request(financing.repay_loan(scenario.maker, loan, scenario.account).json()["id"])


CASES = [
    RouteCase("GET /approvals", access.APPROVING_ROLES),
    RouteCase("GET /approvals/summary", access.APPROVING_ROLES),
    RouteCase(
        "GET /approvals/{id}",
        access.ACCOUNT_APPROVERS,
        lambda scenario: build_request(scenario.approval.id),
    ),
    RouteCase(
        "POST /approvals/{id}/challenge",
        access.ACCOUNT_APPROVERS,
        lambda scenario: build_request(scenario.approval.id, json={"decision": "approve"}),
    ),
    RouteCase("POST /approvals/{id}/decision", access.ACCOUNT_APPROVERS, prepare_decision),
    RouteCase(
        "GET /approvals/batch",
        access.ACCOUNT_APPROVERS,
        lambda scenario: build_request(params={"approvalIds": [scenario.approval.id]}),
    ),
    RouteCase(
        "POST /approvals/batch-challenge",
        access.ACCOUNT_APPROVERS,
        lambda scenario: build_request(
            json={"decision": "approve", "approvalIds": [scenario.approval.id]}
        ),
    ),
    RouteCase("POST /approvals/batch-decision", access.ACCOUNT_APPROVERS, prepare_batch_decision),
    *signing.CASES,
    RouteCase("GET /company/users", access.ADMIN_ROLE),
    RouteCase("GET /company/activity", access.ADMIN_ROLE),
    RouteCase(
        "POST /company/users/challenge",
        access.ACCOUNT_GRANTORS,
        lambda scenario: build_request(json=corporate.build_new_user(scenario.account)),
    ),
    RouteCase("POST /company/users", access.ACCOUNT_GRANTORS, prepare_new_user),
    RouteCase(
        "GET /company/users/{id}",
        access.COMPANY_ADMINS,
        lambda scenario: build_request(scenario.maker.user.id),
    ),
    RouteCase(
        "POST /company/users/{id}/challenge", access.ACCOUNT_GRANTORS, prepare_change_challenge
    ),
    RouteCase("PUT /company/users/{id}", access.ACCOUNT_GRANTORS, prepare_change),
    *payroll.CASES,
    RouteCase("GET /bulk-payments", access.SIGNED_IN),
    RouteCase("GET /bulk-payments/{id}", access.ACCOUNT_READERS, prepare_bulk_payment_request),
    RouteCase("GET /bulk-payments/{id}/rows", access.ACCOUNT_READERS, prepare_bulk_payment_request),
    RouteCase("POST /bulk-payments/drafts", access.ACCOUNT_BULK_PAYERS, prepare_upload),
    RouteCase(
        "POST /bulk-payments/{id}/challenge",
        access.MAKER_CHANGES,
        lambda scenario: build_request(create_bulk_draft(scenario)),
    ),
    RouteCase("POST /bulk-payments/{id}/submit", access.MAKER_CHANGES, prepare_bulk_submission),
    RouteCase("POST /bulk-payments/{id}/cancel", access.MAKER_CHANGES, prepare_bulk_cancellation),
    RouteCase(
        "GET /calculators/financing",
        access.PUBLIC,
        lambda _: build_request(
            params={"product": "general_goods", "amount": "10000.00", "termMonths": 12}
        ),
    ),
    RouteCase("GET /financing", access.SIGNED_IN),
    RouteCase(
        "POST /financing",
        access.APPLYING_ROLES,
        lambda _: build_request(json=financing.build_application_body()),
    ),
    RouteCase(
        "GET /financing/{id}",
        access.COMPANY_READERS,
        lambda scenario: build_request(scenario.application.id),
    ),
    RouteCase("POST /financing/{id}/cancel", access.COMPANY_APPLICANTS, prepare_offer),
    RouteCase("POST /financing/{id}/challenge", access.COMPANY_SIGNATORIES, prepare_offer),
    RouteCase("POST /financing/{id}/accept", access.COMPANY_SIGNATORIES, prepare_acceptance),
    RouteCase("GET /loans", access.SIGNED_IN),
    RouteCase("GET /loans/{id}", access.COMPANY_READERS, prepare_loan_request),
    RouteCase("GET /loans/{id}/repayments", access.COMPANY_READERS, prepare_loan_request),
    RouteCase("POST /loan-repayments/drafts", access.ACCOUNT_PAYERS, prepare_repayment_draft),
    RouteCase("POST /loan-repayments", access.MAKER_CHANGES, prepare_repayment),
    RouteCase(
        "GET /loan-repayments/{id}",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(scenario.repayment["id"]),
    ),
    RouteCase(
        "POST /loan-repayments/{id}/cancel", access.MAKER_CANCELS, prepare_repayment_cancellation
    ),
]
