"""An admin limited to 50,000 cannot move more with any users that they create."""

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
def own_maker(company):
    return company.add_and_sign_in(canInitiate=True, perTxLimit="5000.00")


@pytest.fixture
def own_approver(company):
    return company.add_and_sign_in("approver", canApprove=True, approvalLimit=ADMIN_LIMIT)


def request_approval_code(client, request):
    return client.post(f"/approvals/{request.id}/challenge", {"decision": "approve"})


def get_user(company, client):
    return company.admin.get(f"/company/users/{client.user.id}").json()


def test_second_admin_with_a_higher_limit_cannot_sign_in(company):
    puppet = company.add_and_sign_in("admin", canInitiate=True, perTxLimit="99000000.00")

    assert puppet.create_draft(company.account, "2000000.00").status_code == 401


def test_user_shows_who_set_them_up(company, own_maker):
    user = get_user(company, own_maker)

    assert (user["addedByName"], user["phoneSetByName"]) == ("Zeynep Arslan", "Zeynep Arslan")
    assert (user["isConfirmed"], user["sponsorNames"]) == (False, ["Zeynep Arslan"])


def test_existing_user_is_confirmed(company):
    assert get_user(company, company.approver)["isConfirmed"]


def test_admin_approves_their_own_makers_payment_up_to_their_limit(company, own_maker):
    request = company.submit_transfer(ADMIN_LIMIT, own_maker)

    assert send_decision(company.admin, request).json()["status"] == "approved"


def test_admin_cannot_approve_their_own_makers_payment_above_their_limit(company, own_maker):
    request = company.submit_transfer(ABOVE_ADMIN_LIMIT, own_maker)

    assert get_error(request_approval_code(company.admin, request)) == NOT_INDEPENDENT


def test_batch_is_no_way_around(company, own_maker):
    requests = [company.submit_transfer(ABOVE_ADMIN_LIMIT, own_maker) for _ in range(2)]

    response = company.admin.post(
        "/approvals/batch-decision", prepare_batch(company.admin, requests)
    )

    assert {item["approval"]["status"] for item in response.json()["results"]} == {"pending"}


def test_bulk_payment_is_no_way_around(company, own_maker):
    bulk_payment = submit_file(own_maker, company.account, build_payroll(2, "30000.00")).json()

    response = request_approval_code(company.admin, company.find_request(bulk_payment["id"]))

    assert get_error(response) == NOT_INDEPENDENT


def test_own_approver_cannot_release_the_admins_payment(company, own_approver):
    request = company.submit_transfer(ABOVE_ADMIN_LIMIT, company.admin)

    assert get_error(request_approval_code(own_approver, request)) == NOT_INDEPENDENT


def test_independent_approver_releases_an_unconfirmed_makers_payment(company, own_maker):
    request = company.submit_transfer("2000000.00", own_maker)

    assert send_decision(company.approver, request).json()["status"] == "approved"


def test_payment_that_only_the_sponsor_could_approve_is_refused_at_once(company, own_maker):
    company.update_permission(company.approver, can_approve=False)

    assert get_transfer_status(own_maker, company.account, "60000.00") == "no_eligible_approver"


def test_lowering_the_admins_limit_lowers_that_of_their_users(company, own_maker):
    company.update_permission(company.admin, transaction_limit=Decimal(1000))

    assert get_transfer_status(own_maker, company.account, "1000.01") == "pending_approval"


def test_own_approver_releases_no_more_than_the_admin_could(company, own_approver):
    company.update_permission(company.admin, transaction_limit=Decimal(100), can_approve=False)

    response = request_approval_code(own_approver, company.submit_transfer("15000.00"))

    assert get_error(response) == (403, "approval_limit_exceeded")


def test_admin_and_their_users_share_one_daily_limit(company, own_maker):
    other_maker = company.add_and_sign_in(canInitiate=True, perTxLimit="5000.00")
    company.update_permission(company.admin, daily_limit=Decimal(9000))
    attempts = [
        (client, client.prepare_transfer(company.account, "4000.00"))
        for client in (company.admin, own_maker, other_maker)
    ]

    responses = run_in_parallel(lambda item: item[0].post("/transfers", item[1]), attempts)

    assert [response.json()["status"] for response in responses].count("sent") == 2


def test_approval_among_an_admins_users_counts_against_the_daily_limit(
    company, own_maker, own_approver
):
    company.update_permission(company.admin, daily_limit=Decimal(30_000))
    first, second = (company.submit_transfer("20000.00", own_maker) for _ in range(2))
    send_decision(own_approver, first)

    assert get_error(request_approval_code(company.admin, second)) == NOT_INDEPENDENT


def test_admin_and_their_approver_are_not_two_approvers(company, own_approver):
    company.set_dual_approval("12000.00")
    request = company.submit_transfer("15000.00")
    send_decision(company.admin, request)

    assert get_error(request_approval_code(own_approver, request)) == NOT_INDEPENDENT


def test_user_whose_phone_the_admin_replaced_counts_as_that_admin(company):
    change_user(company.admin, company.maker.user.id, phone="5551234567")
    request = company.submit_transfer(
        ABOVE_ADMIN_LIMIT, company.sign_in_user(company.maker.user.id)
    )

    assert get_error(request_approval_code(company.admin, request)) == NOT_INDEPENDENT


def test_users_of_a_removed_admin_pay_nothing_alone(bank, company, own_maker):
    second_admin = company.promote_to_admin(company.approver)
    change_user(second_admin, company.admin.user.id, isActive=False)
    decide_as_second_employee(bank)

    assert get_transfer_status(own_maker, company.account, "1.00") == "pending_approval"


def test_second_admin_confirms_a_user_at_once(company, own_maker):
    second_admin = company.promote_to_admin(company.approver)
    request = company.submit_transfer(ABOVE_ADMIN_LIMIT, own_maker)

    change_user(second_admin, own_maker.user.id, confirmsIdentity=True)

    assert send_decision(company.admin, request).json()["status"] == "approved"


def test_sponsor_cannot_confirm_their_own_user(company, own_maker):
    user = change_user(company.admin, own_maker.user.id, confirmsIdentity=True).json()

    assert not user["isConfirmed"]


def test_bank_confirms_a_user_at_the_sponsors_request(bank, company, own_maker):
    change_user(company.admin, own_maker.user.id, confirmsIdentity=True)

    decide_as_second_employee(bank)

    assert get_user(company, own_maker)["isConfirmed"]


def test_second_admins_approval_of_a_higher_limit_makes_it_usable(company, own_maker):
    second_admin = company.promote_to_admin(
        company.approver, can_initiate=True, transaction_limit=Decimal(90_000)
    )
    grants = [{"accountId": company.account.id, "canInitiate": True, "perTxLimit": "90000.00"}]
    user = change_user(company.admin, own_maker.user.id, permissions=grants).json()

    decide_change(second_admin, user["pendingChangeId"])

    assert get_transfer_status(own_maker, company.account, "90000.00") == "sent"
