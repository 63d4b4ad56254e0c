from datetime import timedelta

import pytest

from kervan.activity import service
from kervan.auth.models import Role
from tests.support.accounts import add_account, post_line
from tests.support.bank import get_error
from tests.support.cards import authorize_purchase, create_credit_card

AMOUNT_TEXTS = ["27500", "27.500", "27,500.00", "27.500,00 TL", "-₺27.500,00", "27 500", "27.500,"]


@pytest.fixture
def owner(bank):
    return bank.create_individual("0.00")


def list_descriptions(bank, user, path="/transactions", **query):
    """Return the descriptions of all pages, following `nextCursor`."""
    client, descriptions = bank.sign_in(user), []
    while True:
        page = client.get(path, **query).json()
        descriptions += [line["description"] for line in page["items"]]
        if page["nextCursor"] is None:
            return descriptions
        query["cursor"] = page["nextCursor"]


def post_lines(bank, account, *descriptions):
    for description in descriptions:
        bank.clock.time += timedelta(seconds=1)
        post_line(bank, account, "10.00", description)


def test_lines_of_all_accounts_are_newest_first(bank, owner):
    post_lines(bank, owner.account, "1")
    post_lines(bank, add_account(bank, owner), "2")
    post_lines(bank, owner.account, "3")

    assert list_descriptions(bank, owner.user) == ["3", "2", "1"]


def test_paging_keeps_lines_that_share_their_time(bank, owner):
    for description in "123":
        post_line(bank, add_account(bank, owner), "10.00", description)

    assert list_descriptions(bank, owner.user, limit=1) == ["3", "2", "1"]


@pytest.mark.parametrize("path", ["/transactions", "/accounts/{id}/statements"])
@pytest.mark.parametrize("text", AMOUNT_TEXTS)
def test_amount_search_accepts_each_notation(bank, owner, path, text):
    post_line(bank, owner.account, "30000.00", "Maaş")
    post_line(bank, owner.account, "-27500.00", "Kira")
    post_line(bank, owner.account, "-27.50", "Çay")

    path = path.format(id=owner.account.id)
    assert list_descriptions(bank, owner.user, path, searchText=text) == ["Kira"]


def test_whole_amount_search_matches_an_amount_with_a_fraction(bank, owner):
    post_line(bank, owner.account, "386.50", "Market")
    post_line(bank, owner.account, "387.00", "Eczane")

    assert list_descriptions(bank, owner.user, searchText="386") == ["Market"]


def test_search_matches_words_in_any_order_in_lines_of_earlier_years(bank, owner):
    post_line(bank, owner.account, "10.00", "Şubat kirası", counterparty="Mehmet Işık")
    bank.clock.time += timedelta(days=1000)

    assert list_descriptions(bank, owner.user, searchText="kira ISIK") == ["Şubat kirası"]


def test_search_continues_past_the_lines_of_one_request(bank, owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_SEARCHED_LINE_COUNT", 2)
    post_lines(bank, owner.account, "kira a", "x", "kira b")
    post_lines(bank, add_account(bank, owner), "kira c")
    post_lines(bank, owner.account, "x", "x", "x", "kira d")

    expected = ["kira d", "kira c", "kira b", "kira a"]
    assert list_descriptions(bank, owner.user, searchText="kira") == expected


def test_credit_card_purchase_has_its_card_id(bank, owner):
    card = create_credit_card(bank, owner.customer)
    authorize_purchase(bank, card, "249.90")

    [line] = bank.sign_in(owner.user).get("/transactions", searchText="249,90").json()["items"]

    assert line["cardId"] == card.id


def test_card_purchase_has_its_spending_category(bank, owner):
    authorize_purchase(bank, create_credit_card(bank, owner.customer), "249.90")

    [line] = bank.sign_in(owner.user).get("/transactions", searchText="249,90").json()["items"]

    assert line["category"] == "groceries"


def test_account_without_a_permission_is_excluded(bank):
    company = bank.create_company()
    post_lines(bank, add_account(bank, company), "gizli")

    assert list_descriptions(bank, company.users[Role.VIEWER], searchText="gizli") == []


def test_another_customers_account_is_not_found(bank, owner):
    client = bank.sign_in(bank.create_individual().user)

    assert get_error(client.get("/transactions", accountId=owner.account.id)) == (404, "not_found")
