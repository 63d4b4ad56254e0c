import pytest
from sqlalchemy import delete

from kervan.auth.models import Permission, Role
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.models import ApprovalRequest
from tests.support.bank import get_error, run_in_parallel
from tests.support.corporate import prepare_decision
from tests.support.statements import record_statements
from tests.support.transfers import set_local_time


@pytest.fixture
def company(bank):
    return bank.create_company(maker_limit="10000.00")


@pytest.fixture
def maker(bank, company):
    return bank.sign_in(company.users[Role.MAKER])


@pytest.fixture
def pending(company, maker):
    return maker.send_transfer(company.account, "15000.00").json()


def list_amounts(client, **params):
    return [item["amount"] for item in client.get("/transfers", **params).json()["items"]]


def test_history_is_newest_first_without_drafts(sender, client):
    client.send_transfer(sender.account, "1.00")
    client.create_draft(sender.account, "2.00")
    client.send_transfer(sender.account, "3.00")

    assert list_amounts(client) == ["3.00", "1.00"]


def test_next_page_has_no_duplicate_after_a_new_transfer(sender, client):
    for amount in ("1.00", "2.00", "3.00"):
        client.send_transfer(sender.account, amount)
    cursor = client.get("/transfers", limit=2).json()["nextCursor"]
    client.send_transfer(sender.account, "4.00")

    assert list_amounts(client, cursor=cursor) == ["1.00"]


def test_statement_count_does_not_depend_on_the_row_count(bank, sender, client):
    for amount in ("1.00", "2.00", "3.00"):
        client.send_transfer(sender.account, amount)

    with record_statements(bank) as for_one_row:
        client.get("/transfers", limit=1)
    with record_statements(bank) as for_all_rows:
        client.get("/transfers")

    assert len(for_all_rows) == len(for_one_row)


def test_history_omits_another_customers_transfers(bank, sender, client):
    client.send_transfer(sender.account, "1.00")

    assert list_amounts(bank.sign_in(bank.create_individual().user)) == []


def test_history_omits_an_account_without_permission(bank, company, pending):
    viewer = company.users[Role.VIEWER]
    bank.run_function(
        Transaction.execute, delete(Permission).where(Permission.user_id == viewer.id)
    )

    assert list_amounts(bank.sign_in(viewer)) == []


def test_waiting_group_has_only_the_pending_item(company, maker, pending):
    maker.send_transfer(company.account, "5.00")

    assert list_amounts(maker, group="waiting") == ["15000.00"]


def test_pending_transfer_is_cancellable_for_its_maker(maker, pending):
    detail = maker.get(f"/transfers/{pending['id']}").json()

    assert (detail["canCancel"], detail["makerName"]) == (True, "Can Öztürk")


def test_maker_cancels_a_pending_item_and_its_request(bank, maker, pending):
    response = maker.post(f"/transfers/{pending['id']}/cancel")

    assert response.json()["status"] == "cancelled"
    assert bank.list_records(ApprovalRequest)[0].status == "cancelled"


def test_cancelling_locks_the_approval_request_before_the_transfer(bank, maker, pending):
    with record_statements(bank) as statements:
        maker.post(f"/transfers/{pending['id']}/cancel")

    locked_tables = [
        text.split("FROM ")[1].split()[0] for text in statements if "FOR UPDATE" in text
    ]
    assert locked_tables[-2:] == ["approval_requests", "transfers"]


def test_cancelling_during_an_approval_has_one_outcome(bank, company, maker, pending):
    [request] = bank.list_records(ApprovalRequest)
    approver = bank.sign_in(company.users[Role.APPROVER])
    decision = prepare_decision(approver, request)
    actions = [
        lambda: maker.post(f"/transfers/{pending['id']}/cancel"),
        lambda: approver.post(f"/approvals/{request.id}/decision", decision),
    ]

    responses = run_in_parallel(lambda action: action(), actions)

    outcome = (*(item.status_code for item in responses), bank.get_balance(company.account))
    assert outcome in [(200, 409, "100000.00"), (409, 200, "84983.24")]


@pytest.mark.parametrize("role", [Role.ADMIN, Role.APPROVER, Role.VIEWER])
def test_only_the_maker_cancels_a_pending_item(bank, company, pending, role):
    response = bank.sign_in(company.users[role]).post(f"/transfers/{pending['id']}/cancel")

    assert get_error(response) == (403, "forbidden")


def test_approver_cancels_a_makers_queued_eft(bank, company):
    set_local_time(bank, "2027-02-01T20:00")
    maker = bank.sign_in(company.users[Role.MAKER])
    queued = maker.send_transfer(company.account, "500.00", type="eft").json()

    response = bank.sign_in(company.users[Role.APPROVER]).post(f"/transfers/{queued['id']}/cancel")

    assert response.json()["status"] == "cancelled"
