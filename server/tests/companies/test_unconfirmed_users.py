"""Tests that an admin with a limit of 50,000 cannot pay more through users whom they sponsor."""

from decimal import Decimal

import pytest

from tests.support.bank import get_error, run_in_parallel
from tests.support.bulk_payments import build_payroll, submit_file
from tests.support.corporate import (
    change_user,
    decide_change,
    get_transfer_status,
    prepare_batch,
    send_decision,
    sign_in_company,
)
from tests.support.staff import decide_as_second_employee

ADMIN_LIMIT = "50000.00"
ABOVE_ADMIN_LIMIT = "50000.01"
NOT_INDEPENDENT = (403, "approver_not_independent")


@pytest.fixture
def company(bank):
    company = sign_in_company(bank, balance="5000000.00")
    company.update_permission(company.admin, transaction_limit=Decimal(ADMIN_LIMIT))
    return company


@pytest.fixture
def sponsored_maker(company):
    return company.add_and_sign_in(canInitiate=True, perTxLimit="5000.00")


@pytest.fixture
def sponsored_approver(company):
    return company.add_and_sign_in("approver", canApprove=True, approvalLimit=ADMIN_LIMIT)


def request_approval_code(client, request):
    return client.post(f"/approvals/{request.id}/challenge", {"decision": "approve"})


def get_user(company, client):
    return company.admin.get(f"/company/users/{client.user.id}").json()


def test_second_admin_with_a_higher_limit_cannot_sign_in(company):
    second_admin = company.add_and_sign_in("admin", canInitiate=True, perTxLimit="99000000.00")

    assert second_admin.create_draft(company.account, "2000000.00").status_code == 401


def test_user_added_by_one_admin_has_that_sponsor(company, sponsored_maker):
    user = get_user(company, sponsored_maker)

    assert (user["addedByName"], user["phoneSetByName"]) == ("Zeynep Arslan", "Zeynep Arslan")
    assert (user["isConfirmed"], user["sponsorNames"]) == (False, ["Zeynep Arslan"])


def test_existing_user_is_confirmed(company):
    assert get_user(company, company.approver)["isConfirmed"]


def test_sponsor_approves_a_payment_within_their_own_limit(company, sponsored_maker):
    request = company.submit_transfer(ADMIN_LIMIT, sponsored_maker)

    assert send_decision(company.admin, request).json()["status"] == "approved"


def test_sponsor_cannot_approve_a_payment_above_their_own_limit(company, sponsored_maker):
    request = company.submit_transfer(ABOVE_ADMIN_LIMIT, sponsored_maker)

    assert get_error(request_approval_code(company.admin, request)) == NOT_INDEPENDENT


def test_sponsor_cannot_approve_above_their_limit_in_a_batch(company, sponsored_maker):
    requests = [company.submit_transfer(ABOVE_ADMIN_LIMIT, sponsored_maker) for _ in range(2)]

    response = company.admin.post(
        "/approvals/batch-decision", prepare_batch(company.admin, requests)
    )

    assert {item["approval"]["status"] for item in response.json()["results"]} == {"pending"}


def test_sponsor_cannot_approve_a_bulk_payment_above_their_limit(company, sponsored_maker):
    bulk_payment = submit_file(
        sponsored_maker, company.account, build_payroll(2, "30000.00")
    ).json()

    response = request_approval_code(company.admin, company.find_request(bulk_payment["id"]))

    assert get_error(response) == NOT_INDEPENDENT


def test_sponsored_approver_cannot_approve_the_sponsors_payment(company, sponsored_approver):
    request = company.submit_transfer(ABOVE_ADMIN_LIMIT, company.admin)

    assert get_error(request_approval_code(sponsored_approver, request)) == NOT_INDEPENDENT


def test_independent_approver_releases_an_unconfirmed_makers_payment(company, sponsored_maker):
    request = company.submit_transfer("2000000.00", sponsored_maker)

    assert send_decision(company.approver, request).json()["status"] == "approved"


def test_payment_that_only_the_sponsor_could_approve_is_refused_at_once(company, sponsored_maker):
    company.update_permission(company.approver, can_approve=False)

    assert (
        get_transfer_status(sponsored_maker, company.account, "60000.00") == "no_eligible_approver"
    )


def test_lowering_the_admins_limit_lowers_that_of_their_users(company, sponsored_maker):
    company.update_permission(company.admin, transaction_limit=Decimal(1000))

    assert get_transfer_status(sponsored_maker, company.account, "1000.01") == "pending_approval"


def test_sponsored_approver_is_capped_at_the_sponsors_limits(company, sponsored_approver):
    company.update_permission(company.admin, transaction_limit=Decimal(100), can_approve=False)

    response = request_approval_code(sponsored_approver, company.submit_transfer("15000.00"))

    assert get_error(response) == (403, "approval_limit_exceeded")


def test_admin_and_their_users_share_one_daily_limit(company, sponsored_maker):
    other_maker = company.add_and_sign_in(canInitiate=True, perTxLimit="5000.00")
    company.update_permission(company.admin, daily_limit=Decimal(9000))
    attempts = [
        (client, client.prepare_transfer(company.account, "4000.00"))
        for client in (company.admin, sponsored_maker, other_maker)
    ]

    responses = run_in_parallel(lambda item: item[0].post("/transfers", item[1]), attempts)

    assert [response.json()["status"] for response in responses].count("sent") == 2


def test_approval_among_an_admins_users_counts_against_the_daily_limit(
    company, sponsored_maker, sponsored_approver
):
    company.update_permission(company.admin, daily_limit=Decimal(30_000))
    first, second = (company.submit_transfer("20000.00", sponsored_maker) for _ in range(2))
    send_decision(sponsored_approver, first)

    assert get_error(request_approval_code(company.admin, second)) == NOT_INDEPENDENT


def test_admin_and_their_approver_are_not_two_approvers(company, sponsored_approver):
    company.set_dual_approval("12000.00")
    request = company.submit_transfer("15000.00")
    send_decision(company.admin, request)

    assert get_error(request_approval_code(sponsored_approver, request)) == NOT_INDEPENDENT


def test_user_whose_phone_the_admin_replaced_counts_as_that_admin(company):
    change_user(company.admin, company.maker.user.id, phone="5551234567")
    request = company.submit_transfer(
        ABOVE_ADMIN_LIMIT, company.sign_in_user(company.maker.user.id)
    )

    assert get_error(request_approval_code(company.admin, request)) == NOT_INDEPENDENT


def test_every_payment_needs_approval_after_the_sponsor_is_removed(bank, company, sponsored_maker):
    second_admin = company.promote_to_admin(company.approver)
    change_user(second_admin, company.admin.user.id, isActive=False)
    decide_as_second_employee(bank)

    assert get_transfer_status(sponsored_maker, company.account, "1.00") == "pending_approval"


def test_second_admin_confirms_a_user_at_once(company, sponsored_maker):
    second_admin = company.promote_to_admin(company.approver)
    request = company.submit_transfer(ABOVE_ADMIN_LIMIT, sponsored_maker)

    change_user(second_admin, sponsored_maker.user.id, confirmsIdentity=True)

    assert send_decision(company.admin, request).json()["status"] == "approved"


def test_sponsor_cannot_confirm_their_own_user(company, sponsored_maker):
    user = change_user(company.admin, sponsored_maker.user.id, confirmsIdentity=True).json()

    assert not user["isConfirmed"]


def test_bank_confirms_a_user_at_the_sponsors_request(bank, company, sponsored_maker):
    change_user(company.admin, sponsored_maker.user.id, confirmsIdentity=True)

    decide_as_second_employee(bank)

    assert get_user(company, sponsored_maker)["isConfirmed"]


def test_second_admins_approval_of_a_higher_limit_makes_it_usable(company, sponsored_maker):
    second_admin = company.promote_to_admin(
        company.approver, can_initiate=True, transaction_limit=Decimal(90_000)
    )
    grants = [{"accountId": company.account.id, "canInitiate": True, "perTxLimit": "90000.00"}]
    user = change_user(company.admin, sponsored_maker.user.id, permissions=grants).json()

    decide_change(second_admin, user["pendingChangeId"])

    assert get_transfer_status(sponsored_maker, company.account, "90000.00") == "sent"
