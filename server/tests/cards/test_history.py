from datetime import UTC, datetime

import pytest

from kervan.cards.categories import get_spending_category
from tests.support.cards import authorize_purchase, send_refund


def list_spending(client, card):
    return client.get(f"/cards/{card.id}/spending").json()["items"]


def list_transactions(client, card, **params):
    return client.get(f"/cards/{card.id}/transactions", **params).json()


def test_spending_lists_categories_largest_first(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "100.00")
    authorize_purchase(bank, credit_card, "50.25")
    authorize_purchase(bank, credit_card, "400.00", merchantCategoryCode="5541")

    assert list_spending(client, credit_card)[0] == {
        "month": "2027-02-01",
        "total": "550.25",
        "categories": [
            {"category": "transport", "amount": "400.00", "transactionCount": 1},
            {"category": "groceries", "amount": "150.25", "transactionCount": 2},
        ],
    }


def test_spending_excludes_refunds_and_declined_purchases(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "100.00", reference="P1")
    authorize_purchase(bank, credit_card, "9000.00")
    send_refund(bank, "P1", "30.00")

    assert list_spending(client, credit_card)[0]["total"] == "70.00"


def test_spending_month_ends_at_midnight_in_istanbul(bank, holder, credit_card):
    bank.clock.time = datetime(2027, 2, 28, 20, 59, 59, tzinfo=UTC)
    authorize_purchase(bank, credit_card, "10.00")
    bank.clock.advance_time(seconds=1)
    authorize_purchase(bank, credit_card, "20.00")

    months = list_spending(bank.sign_in(holder.user), credit_card)

    assert [month["total"] for month in months[:3]] == ["20.00", "10.00", "0.00"]


def test_transactions_are_paged_newest_first(bank, client, credit_card):
    for amount in ("1.00", "2.00", "3.00"):
        authorize_purchase(bank, credit_card, amount)

    first = list_transactions(client, credit_card, limit=2)
    second = list_transactions(client, credit_card, limit=2, cursor=first["nextCursor"])

    assert [item["amount"] for item in first["items"] + second["items"]] == ["3.00", "2.00", "1.00"]


def test_transactions_filter_by_month_and_category(bank, holder, credit_card):
    authorize_purchase(bank, credit_card, "1.00")
    authorize_purchase(bank, credit_card, "2.00", merchantCategoryCode="5812")
    bank.clock.advance_time(days=30)
    authorize_purchase(bank, credit_card, "3.00")

    client = bank.sign_in(holder.user)
    page = list_transactions(client, credit_card, month="2027-02-15", category="groceries")

    assert [item["amount"] for item in page["items"]] == ["1.00"]


def test_declined_purchase_is_listed_with_its_reason(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "5.00", countryCode="DE")

    [item] = list_transactions(client, credit_card)["items"]

    assert (item["kind"], item["declineReason"]) == ("declined", "abroad_disabled")


def test_installment_names_its_purchase_and_position(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "200.00", installmentCount=2)

    [item] = client.get(f"/cards/{credit_card.id}/installments").json()["items"]

    assert (item["merchantName"], item["index"], item["of"]) == ("Bereket Market", 2, 2)


@pytest.mark.parametrize(
    ("code", "expected"),
    [(5411, "groceries"), (5912, "health"), (5651, "shopping"), (3050, "travel"), (9399, "other")],
)
def test_merchant_category_code_selects_the_category(code, expected):
    assert get_spending_category(code) == expected
