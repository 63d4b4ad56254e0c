"""Tests the waiting payments of a user who loses the right to pay."""

from decimal import Decimal

import pytest

from tests.support.bank import get_error
from tests.support.corporate import (
    build_change,
    change_user,
    get_transfer_status,
    list_approval_ids,
    prepare_change,
    preview_change,
    send_decision,
)
from tests.support.transfers import create_schedule

REVOCATIONS = [{"isActive": False}, {"role": "viewer"}, {"permissions": []}]


@pytest.fixture
def queued_eft(bank, company):
    bank.clock.advance_time(hours=9)
    company.sign_in_all()
    return company.maker.send_transfer(company.account, "4000.00", type="eft").json()


def deactivate_maker(company, *take_over_ids):
    user_id = company.maker.user.id
    return change_user(company.admin, user_id, isActive=False, takeOverIds=list(take_over_ids))


def run_next_morning(bank, company):
    bank.clock.advance_time(hours=15)
    bank.run_worker()
    company.sign_in_all()


def test_preview_lists_each_kind_of_waiting_payment(company, queued_eft):
    company.submit_transfer("15000.00")
    create_schedule(company.maker, company.account)

    preview = preview_change(company.admin, company.maker.user.id, isActive=False)

    kinds = [payment["kind"] for payment in preview["waitingPayments"]]
    assert kinds == ["pending_approval", "queued_transfer", "scheduled_transfer"]


@pytest.mark.parametrize("fields", REVOCATIONS)
def test_revocation_cancels_a_queued_eft(bank, company, queued_eft, fields):
    change_user(company.admin, company.maker.user.id, **fields)

    run_next_morning(bank, company)

    account = bank.get_account(company.account)
    assert (account.balance, account.blocked) == (100_000, 0)


def test_change_that_keeps_the_right_stops_nothing(company, queued_eft):
    change_user(company.admin, company.maker.user.id, name="Can Yılmaz")

    assert company.admin.get(f"/transfers/{queued_eft['id']}").json()["status"] == "queued"


def test_deactivation_cancels_a_schedule(company):
    schedule = create_schedule(company.maker, company.account)

    deactivate_maker(company)

    assert (
        company.admin.get(f"/scheduled-transfers/{schedule['id']}").json()["status"] == "cancelled"
    )


def test_deactivation_cancels_a_pending_approval(company):
    request = company.submit_transfer()

    deactivate_maker(company)

    assert list_approval_ids(company.approver) == []
    assert company.get_transfer(request)["status"] == "cancelled"


def test_taken_over_eft_is_sent(bank, company, queued_eft):
    deactivate_maker(company, queued_eft["id"])

    run_next_morning(bank, company)

    assert company.admin.get(f"/transfers/{queued_eft['id']}").json()["status"] == "sent"


def test_taken_over_eft_counts_against_the_admins_daily_limit(company, queued_eft):
    company.update_permission(company.admin, daily_limit=Decimal(5000))

    deactivate_maker(company, queued_eft["id"])

    assert get_transfer_status(company.admin, company.account, "1000.01") == "pending_approval"


def test_taken_over_schedule_stays_active(company):
    schedule = create_schedule(company.maker, company.account)

    deactivate_maker(company, schedule["id"])

    assert company.admin.get(f"/scheduled-transfers/{schedule['id']}").json()["status"] == "active"


def test_taken_over_item_is_approved_by_someone_else(company):
    request = company.submit_transfer()

    deactivate_maker(company, request.id)

    item = send_decision(company.approver, request).json()
    assert (item["status"], item["makerName"]) == ("approved", "Zeynep Arslan")


def test_payment_above_the_admins_limit_cannot_be_taken_over(company, queued_eft):
    company.update_permission(company.admin, transaction_limit=Decimal(3999))
    user_id = company.maker.user.id
    change = build_change(company.admin, user_id, isActive=False, takeOverIds=[queued_eft["id"]])

    response = company.admin.post(f"/company/users/{user_id}/challenge", change)

    assert get_error(response) == (403, "take_over_exceeds_limit")


def test_payments_that_together_exceed_the_daily_limit_cannot_be_taken_over(company, queued_eft):
    company.update_permission(company.admin, daily_limit=Decimal(5000))
    second_eft = company.maker.send_transfer(company.account, "4000.00", type="eft").json()

    response = deactivate_maker(company, queued_eft["id"], second_eft["id"])

    assert get_error(response) == (403, "take_over_exceeds_limit")


def test_payment_made_after_the_admin_saw_the_list_is_stopped(company):
    user_id = company.maker.user.id
    body = prepare_change(company.admin, user_id, isActive=False)
    request = company.submit_transfer()

    company.admin.put(f"/company/users/{user_id}", body)

    assert company.get_transfer(request)["status"] == "cancelled"
