from datetime import UTC, datetime

import pytest

from kervan.ledger.models import PostingKind
from tests.support.accounts import post_line
from tests.support.bank import get_error
from tests.support.cards import authorize_purchase, create_debit_card


@pytest.fixture
def individual(bank):
    return bank.create_individual("0.00")


def get_page(bank, individual, path="statements", **query):
    return bank.sign_in(individual.user).get(f"/accounts/{individual.account.id}/{path}", **query)


def list_descriptions(bank, individual, **query):
    return [line["description"] for line in get_page(bank, individual, **query).json()["items"]]


def post_lines(bank, individual, *descriptions):
    for description in descriptions:
        post_line(bank, individual.account, "10.00", description)


def test_lines_are_newest_first_with_running_balances(bank, individual):
    post_line(bank, individual.account, "100.00")
    post_line(bank, individual.account, "-70.00")

    lines = get_page(bank, individual).json()["items"]

    assert [(line["amount"], line["balanceAfter"]) for line in lines] == [
        ("-70.00", "30.00"),
        ("100.00", "100.00"),
    ]


def test_account_without_postings_has_an_empty_statement(bank, individual):
    assert get_page(bank, individual).json() == {"items": [], "nextCursor": None}


def test_new_lines_cause_no_gap_or_duplicate_while_paging(bank, individual):
    post_lines(bank, individual, "1", "2", "3", "4")
    cursor = get_page(bank, individual, limit=2).json()["nextCursor"]
    post_lines(bank, individual, "5")

    assert list_descriptions(bank, individual, limit=2, cursor=cursor) == ["2", "1"]


def test_full_last_page_has_no_cursor(bank, individual):
    post_lines(bank, individual, "1", "2")

    assert get_page(bank, individual, limit=2).json()["nextCursor"] is None


@pytest.mark.parametrize(
    ("search_text", "expected"),
    [
        ("istanbul", ["İstanbul"]),
        ("ISTANBUL", ["İstanbul"]),
        ("igdir", ["Iğdır"]),
        (" IĞDIR ", ["Iğdır"]),
        ("100%", ["100% pamuk"]),
        ("1_0", []),
        ("\\", []),
    ],
)
def test_search_ignores_case_and_diacritics_and_has_no_wildcards(
    bank, individual, search_text, expected
):
    post_lines(bank, individual, "İstanbul", "Iğdır", "100% pamuk", "1000 adet")

    assert list_descriptions(bank, individual, searchText=search_text) == expected


def test_search_covers_the_counterparty(bank, individual):
    post_line(bank, individual.account, "10.00", "Kira", counterparty="Mehmet Işık")

    assert list_descriptions(bank, individual, searchText="isik") == ["Kira"]


def test_kind_filter_keeps_only_that_kind(bank, individual):
    post_line(bank, individual.account, "10.00", "fast", PostingKind.FAST)
    post_line(bank, individual.account, "-1.00", "fee", PostingKind.FEE)

    assert list_descriptions(bank, individual, kind="fee") == ["fee"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"from": "2027-01-01", "to": "2027-01-31"}, ["20:59:59Z"]),
        ({"from": "2027-02-01", "to": "2027-02-01"}, ["21:00:00Z"]),
    ],
)
def test_date_filter_uses_istanbul_days(bank, individual, query, expected):
    bank.clock.time = datetime(2027, 1, 31, 20, 59, 59, 999_999, tzinfo=UTC)
    post_lines(bank, individual, "20:59:59Z")
    bank.clock.time = datetime(2027, 1, 31, 21, tzinfo=UTC)
    post_lines(bank, individual, "21:00:00Z")

    assert list_descriptions(bank, individual, **query) == expected


def test_range_of_one_year_is_accepted(bank, individual):
    response = get_page(bank, individual, **{"from": "2026-01-31", "to": "2027-01-31"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "query",
    [
        {"from": "2026-01-30", "to": "2027-01-31"},
        {"from": "2027-01-31", "to": "2027-01-30"},
        {"from": "2020-01-01"},
    ],
)
def test_long_or_reversed_range_is_rejected(bank, individual, query):
    assert get_error(get_page(bank, individual, **query)) == (422, "statement_range_invalid")


@pytest.mark.parametrize(
    "query", [{"cursor": "x"}, {"cursor": "9" * 30}, {"to": "9999-12-31"}, {"limit": 0}]
)
def test_malformed_query_is_rejected(bank, individual, query):
    assert get_error(get_page(bank, individual, **query)) == (422, "invalid_request")


def test_line_has_the_id_of_its_transfer(bank):
    individual = bank.create_individual()
    transfer = bank.sign_in(individual.user).send_transfer(individual.account, "100.00").json()
    line_id = get_page(bank, individual, kind="fast").json()["items"][0]["id"]

    line = get_page(bank, individual, f"statements/{line_id}").json()

    assert (line["subjectType"], line["subjectId"]) == ("transfer", transfer["id"])


def test_line_of_another_account_is_not_found(bank, individual):
    line_id = get_page(bank, bank.create_individual()).json()["items"][0]["id"]

    assert get_error(get_page(bank, individual, f"statements/{line_id}")) == (404, "not_found")


@pytest.mark.parametrize("path", ["statements", "statement-summary", "holds"])
def test_another_customers_account_is_not_readable(bank, individual, path):
    client = bank.sign_in(bank.create_individual().user)

    assert get_error(client.get(f"/accounts/{individual.account.id}/{path}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("2027-01-31", ("0.00", "0.00", 0)),
        ("2027-02-02", ("100.00", "30.00", 1)),
        ("2027-02-09", ("35.00", "35.00", 0)),
    ],
)
def test_summary_has_the_balances_at_both_ends_of_the_range(bank, individual, day, expected):
    for amount in ("100.00", "-70.00", "5.00"):
        post_line(bank, individual.account, amount)
        bank.clock.advance_time(days=1)

    summary = get_page(bank, individual, "statement-summary", **{"from": day, "to": day}).json()

    assert (summary["openingBalance"], summary["closingBalance"], summary["lineCount"]) == expected


def test_summary_cursor_excludes_later_lines(bank, individual):
    post_lines(bank, individual, "counted")
    cursor = get_page(bank, individual, "statement-summary").json()["cursor"]
    post_lines(bank, individual, "later")

    assert list_descriptions(bank, individual, cursor=cursor) == ["counted"]


def test_summary_above_the_line_limit_returns_the_limit_in_its_error(bank, individual, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_statement_export_line_count", 2)
    post_lines(bank, individual, "1", "2", "3")

    response = get_page(bank, individual, "statement-summary")

    assert get_error(response) == (422, "statement_too_long")
    assert response.json()["values"] == {"maxLineCount": "2"}


@pytest.fixture
def cardholder(bank):
    """Creates a customer whose newest line is a debit card purchase at a restaurant."""
    cardholder = bank.create_individual("500.00")
    card = create_debit_card(bank, cardholder.account)
    authorize_purchase(bank, card, "120.00", merchantCategoryCode="5812")
    return cardholder


@pytest.mark.parametrize("query", [{}, {"kind": "card_purchase"}, {"searchText": "120"}])
def test_card_purchase_has_its_spending_category(bank, cardholder, query):
    assert get_page(bank, cardholder, **query).json()["items"][0]["category"] == "dining"


def test_card_purchase_detail_has_its_spending_category(bank, cardholder):
    line_id = get_page(bank, cardholder).json()["items"][0]["id"]

    assert get_page(bank, cardholder, f"statements/{line_id}").json()["category"] == "dining"


def test_line_without_a_card_transaction_has_no_category(bank, individual):
    post_line(bank, individual.account, "100.00")

    assert get_page(bank, individual).json()["items"][0]["category"] is None
