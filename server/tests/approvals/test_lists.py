from decimal import Decimal

from tests.support.bank import get_error
from tests.support.corporate import list_approval_ids, send_decision, sign_in_company
from tests.support.statements import record_statements


def test_approval_routing(company):
    request = company.submit_transfer("15000.00")

    assert list_approval_ids(company.approver) == [request.id]
    assert get_error(company.maker.get("/approvals")) == (403, "forbidden")


def test_item_names_its_maker_amount_and_source_balance(company):
    company.submit_transfer("15000.00")

    (item,) = company.approver.get("/approvals").json()["items"]

    assert (item["makerName"], item["counterparty"]) == ("Can Öztürk", "Mehmet Işık")
    assert (item["amount"], item["availableBalance"]) == ("15000.00", "100000.00")


def test_item_that_cannot_cover_its_fee_is_flagged(company):
    company.submit_transfer("15000.00")
    company.admin.send_transfer(company.account, "84980.00")

    (item,) = company.approver.get("/approvals").json()["items"]

    assert (item["availableBalance"], item["hasSufficientFunds"]) == ("15003.24", False)


def test_own_item_is_not_listed(company):
    company.update_permission(company.admin, transaction_limit=Decimal(0))

    company.submit_transfer(client=company.admin)

    assert list_approval_ids(company.admin) == []


def test_item_is_not_listed_without_permission_to_approve_on_its_account(company):
    company.submit_transfer()

    company.update_permission(company.approver, can_approve=False)

    assert list_approval_ids(company.approver) == []


def test_item_of_another_company_is_not_found(bank, company):
    request = company.submit_transfer()

    response = sign_in_company(bank).approver.get(f"/approvals/{request.id}")

    assert get_error(response) == (404, "not_found")


def test_decided_item_moves_to_the_history(company):
    request = company.submit_transfer()

    send_decision(company.approver, request)

    assert list_approval_ids(company.admin) == []
    assert list_approval_ids(company.admin, view="history") == [request.id]


def test_summary_counts_pending_items(company):
    requests = [company.submit_transfer() for _ in range(3)]

    send_decision(company.approver, requests[0])

    assert company.approver.get("/approvals/summary").json() == {"pendingCount": 2}


def test_list_is_paged_newest_first(company):
    oldest, middle, newest = (company.submit_transfer() for _ in range(3))

    first_page = company.approver.get("/approvals", limit=2).json()

    assert [item["id"] for item in first_page["items"]] == [newest.id, middle.id]
    assert list_approval_ids(company.approver, cursor=first_page["nextCursor"]) == [oldest.id]


def test_statement_count_does_not_depend_on_the_item_count(bank, company):
    def count_list_statements():
        with record_statements(bank) as statements:
            company.approver.get("/approvals")
        return len(statements)

    company.submit_transfer()
    single_item_count = count_list_statements()
    company.submit_transfer()
    company.submit_transfer()

    assert count_list_statements() == single_item_count


def test_new_item_notifies_the_approvers_only(bank, company):
    company.submit_transfer()

    counts = {role: len(bank.list_notifications(user)) for role, user in company.users.items()}

    assert counts == {"admin": 1, "approver": 1, "maker": 0, "viewer": 0}
