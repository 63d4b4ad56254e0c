import pytest

from kervan.common.audit import record_audit_event
from tests.support.bank import get_error
from tests.support.corporate import change_user, send_decision, sign_in_company


def list_activity(client, **params):
    return client.get("/company/activity", **params).json()["items"]


def test_activity_lists_actor_action_and_amount_newest_first(company):
    send_decision(company.approver, company.submit_transfer("15000.00"))

    rows = [
        (item["actorName"], item["action"], item["amount"]) for item in list_activity(company.admin)
    ]

    assert rows == [
        ("Murat Demir", "approval.approved", "15000.00"),
        ("Can Öztürk", "transfer.pending_approval", "15000.00"),
    ]


def test_user_change_names_the_changed_user(company):
    change_user(company.admin, company.viewer.user.id, isActive=False)

    (item,) = list_activity(company.admin)

    assert (item["action"], item["counterparty"]) == ("company_user.deactivated", "Selin Kaya")


def test_activity_of_another_company_is_not_listed(bank, company):
    company.submit_transfer()

    assert list_activity(sign_in_company(bank).admin) == []


def test_staff_views_are_not_listed(bank, company):
    customer_id = company.company.customer.id

    bank.run_function(
        record_audit_event, "staff.customer_viewed", actor_id="staff", customer_id=customer_id
    )

    assert list_activity(company.admin) == []


def test_activity_is_paged(company):
    company.submit_transfer("11000.00")
    company.submit_transfer("12000.00")
    cursor = company.admin.get("/company/activity", limit=1).json()["nextCursor"]

    assert [item["amount"] for item in list_activity(company.admin, cursor=cursor)] == ["11000.00"]


@pytest.mark.parametrize("role", ["maker", "approver", "viewer"])
def test_only_an_admin_reads_the_activity(company, role):
    assert get_error(getattr(company, role).get("/company/activity")) == (403, "forbidden")
