"""Covers the indexes of the list filters and the paging that uses them."""

import pytest

from benchmarks.row_copies import copy_history
from benchmarks.statement_profiles import profile_statements
from kervan.auth.models import Role
from kervan.gold_orders.holdings import list_undelivered_grams
from tests.scaling.read_counts import COPY_COUNT, count_added_reads, count_added_request_reads
from tests.support import bills
from tests.support.staff import correct_entry_of

JANUARY_2020 = {"from": "2020-01-01", "to": "2020-01-31"}


@pytest.fixture
def company(bank):
    return bank.create_company()


@pytest.fixture
def admin(bank, company):
    """The company's admin, who has sent a transfer and made a donation."""
    client = bank.sign_in(company.users[Role.ADMIN])
    client.send_transfer(company.account, "10.00").raise_for_status()
    donation = {"billerId": "bir-lokma", "amount": "10.00", "accountId": company.account.id}
    client.post("/bill-payments", bills.prepare_bill_payment(client, donation)).raise_for_status()
    return client


def list_ids_of_all_pages(client, path, **params):
    page = client.get(path, **params).json()
    ids = [item["id"] for item in page["items"]]
    while page["nextCursor"]:
        page = client.get(path, **params, cursor=page["nextCursor"]).json()
        ids += [item["id"] for item in page["items"]]
    return ids


@pytest.mark.parametrize("path", ["/transfers", "/company/activity"])
def test_date_filter_reads_no_row_outside_its_range(admin, path):
    assert count_added_request_reads(admin, path, **JANUARY_2020) == 0


@pytest.mark.parametrize("text", ["Noter", "7.777,00", "TR99 9999 9999"])
def test_transfer_search_reads_no_row_that_does_not_match(admin, text):
    """The index entries that the search compares are not counted as row reads."""
    assert count_added_request_reads(admin, "/transfers", searchText=text) == 0


def test_unsuccessful_group_reads_no_uncorrected_sent_transfer(bank, company, admin):
    copy_history(bank.services.engine, COPY_COUNT)
    transfer = admin.send_transfer(company.account, "20.00").json()
    correct_entry_of(bank, transfer["id"])

    with profile_statements(bank.services) as profile:
        admin.get("/transfers", group="unsuccessful").raise_for_status()

    assert profile.read_row_count < COPY_COUNT


def test_user_filter_reads_no_event_of_another_user(company, admin):
    viewer_id = company.users[Role.VIEWER].id

    assert count_added_request_reads(admin, "/company/activity", userId=viewer_id) == 0


def test_category_filter_reads_no_event_of_another_category(admin):
    assert count_added_request_reads(admin, "/company/activity", category="approvals") == 0


def test_subscription_filter_reads_no_payment_of_another_biller(bank, admin):
    subscription = bills.create_subscription(bank, admin.user)

    assert count_added_request_reads(admin, "/bill-payments", subscriptionId=subscription.id) == 0


def test_card_order_list_reads_no_finished_order(scenario):
    assert count_added_request_reads(scenario.admin, "/card-orders") == 0


def test_undelivered_gold_reads_no_order_that_was_delivered_earlier(bank, scenario):
    def sum_grams():
        bank.run_function(list_undelivered_grams, [scenario.account], [bank.clock.time])

    assert count_added_reads(bank, sum_grams) == 0


@pytest.mark.parametrize("path", ["/transfers", "/company/activity"])
def test_pages_of_a_date_range_equal_the_unfiltered_list(bank, company, admin, path):
    copy_history(bank.services.engine, copy_count=3)
    # The clock is frozen, so these rows share their `created_at`.
    for amount in ("1.00", "2.00", "3.00"):
        admin.send_transfer(company.account, amount).raise_for_status()

    ids = list_ids_of_all_pages(admin, path, to="2027-02-01", limit=2)

    assert ids == list_ids_of_all_pages(admin, path)


def test_pages_of_a_category_equal_its_single_page(bank, admin):
    copy_history(bank.services.engine, copy_count=3)

    ids = list_ids_of_all_pages(admin, "/company/activity", category="payments", limit=1)

    assert len(ids) > 1
    assert ids == list_ids_of_all_pages(admin, "/company/activity", category="payments")


def test_unknown_cursor_of_a_date_range_returns_an_empty_page(admin):
    assert list_ids_of_all_pages(admin, "/transfers", to="2027-02-01", cursor="0" * 32) == []
