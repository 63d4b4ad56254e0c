import csv
import io

import pytest

from kervan.auth.models import User
from kervan.common.audit import record_audit_event
from kervan.companies.activity_export import EXPORT_PAGE_SIZE
from tests.support.corporate import change_user, send_decision


def list_actions(company, **params):
    items = company.admin.get("/company/activity", **params).json()["items"]
    return [item["action"] for item in items]


def export_rows(company, delimiter=";", **params):
    content = company.admin.get("/company/activity/export", **params).content
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig")), delimiter=delimiter))


def test_user_change_lists_its_differences(company):
    permissions = company.admin.get(f"/company/users/{company.maker.user.id}").json()["permissions"]
    permissions[0]["perTxLimit"] = "20000.00"
    change_user(company.admin, company.maker.user.id, permissions=permissions)

    (item,) = company.admin.get("/company/activity").json()["items"]

    assert item["differences"] == [
        {
            "field": "transaction_limit",
            "accountId": company.account.id,
            "currency": "TRY",
            "before": "10000.00",
            "after": "20000.00",
        }
    ]


def test_user_filter_returns_only_that_users_events(company):
    send_decision(company.approver, company.submit_transfer())

    assert list_actions(company, userId=company.approver.user.id) == ["approval.approved"]


@pytest.mark.parametrize(
    ("category", "expected_action"),
    [
        ("payments", "transfer.pending_approval"),
        ("approvals", "approval.approved"),
        ("users", "company_user.deactivated"),
        ("products", "account.opened"),
    ],
)
def test_category_filter_returns_only_its_actions(company, category, expected_action):
    send_decision(company.approver, company.submit_transfer())
    change_user(company.admin, company.viewer.user.id, isActive=False)
    company.admin.post("/accounts", {"currency": "TRY"})

    assert list_actions(company, category=category) == [expected_action]


def test_dates_are_inclusive_istanbul_days(bank, company):
    company.submit_transfer()
    bank.clock.advance_time(hours=14)
    company.sign_in_all()
    change_user(company.admin, company.viewer.user.id, isActive=False)

    assert list_actions(company, to="2027-02-01") == ["transfer.pending_approval"]
    assert list_actions(company, **{"from": "2027-02-02"}) == ["company_user.deactivated"]


def test_export_has_the_filtered_rows_in_the_turkish_format(company):
    send_decision(company.approver, company.submit_transfer("15000.50"))

    _, row = export_rows(company, category="approvals")

    assert row[:5] == ["2027-02-01 10:00:00", "Murat Demir", "approval.approved", "15000,50", "TRY"]


def test_export_follows_the_admins_language(bank, company):
    company.submit_transfer("15000.50")
    bank.update_record(User, company.admin.user, language="en")

    headings, row = export_rows(company, delimiter=",")

    assert (headings[3], row[3]) == ("Amount", "15000.50")


def test_exported_name_cannot_become_a_formula(company):
    change_user(company.admin, company.viewer.user.id, name="=1+1")

    _, row = export_rows(company)

    assert row[5:] == ["'=1+1", "name: Selin Kaya → =1+1"]


def test_export_spans_several_pages(bank, company):
    def record_events(transaction):
        for _ in range(EXPORT_PAGE_SIZE + 1):
            customer_id = company.company.customer.id
            record_audit_event(transaction, "card.updated", actor_id=None, customer_id=customer_id)

    bank.run_function(record_events)

    assert len(export_rows(company)[1:]) == EXPORT_PAGE_SIZE + 1
