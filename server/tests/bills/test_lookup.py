import pytest

from tests.support.bank import get_error
from tests.support.bills import (
    BILLER_ID,
    SUBSCRIBER_NUMBER,
    create_bill,
    create_subscription,
    look_up_bills,
    pay_bill,
)


def save_subscription(client, name="Ev elektrik", number=SUBSCRIBER_NUMBER):
    body = {"billerId": BILLER_ID, "subscriberNumber": number, "name": name}
    return client.post("/bill-subscriptions", body)


def list_names(client, path, **params):
    return [item["name"] for item in client.get(path, **params).json()["items"]]


def test_billers_cover_every_category(client):
    categories = {item["category"] for item in client.get("/billers").json()["items"]}

    assert categories == {
        *("electricity", "gas", "water", "phone"),
        *("internet", "toll", "social_security", "charity"),
    }


@pytest.mark.parametrize(
    ("text", "expected"), [("SARNIC", "Sarnıç Su"), ("hgs", "Menzil Otoyol Geçiş")]
)
def test_search_matches_a_name_or_a_category(client, text, expected):
    assert list_names(client, "/billers", q=text) == [expected]


def test_lookup_shows_the_masked_holder_and_the_open_bills(bank, client):
    create_bill(bank, "412.60")

    subscriber = look_up_bills(client).json()

    assert subscriber["maskedHolderName"] == "EL**** YI****"
    assert [bill["amount"] for bill in subscriber["bills"]] == ["412.60"]


@pytest.mark.parametrize(
    ("biller_id", "text", "expected"),
    [
        (BILLER_ID, " 4002\u00a0183-765\n", SUBSCRIBER_NUMBER),
        (BILLER_ID, "0002183765", "0002183765"),
        ("turna-mobil", "+90 (532) 418 27 36", "5324182736"),
        ("turna-mobil", "0532 418 27 36", "5324182736"),
    ],
)
def test_typed_subscriber_number_is_normalized(client, biller_id, text, expected):
    assert look_up_bills(client, text, biller_id).json()["subscriberNumber"] == expected


@pytest.mark.parametrize("text", ["", "400218376", "40021837651", "400218376x", "400218376٥"])
def test_malformed_number_is_rejected(client, text):
    assert get_error(look_up_bills(client, text)) == (422, "subscriber_number_invalid")


def test_unknown_subscriber_is_rejected(client):
    assert get_error(look_up_bills(client, "4002180000")) == (422, "subscriber_not_found")


def test_lookups_are_limited(bank, client, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "bill_lookups_per_hour", 1)
    look_up_bills(client)

    assert get_error(look_up_bills(client)) == (429, "rate_limited")


def test_saved_number_lists_its_open_bills(bank, client):
    create_bill(bank, "412.60")
    save_subscription(client)

    [subscription] = client.get("/bill-subscriptions").json()["items"]

    assert [bill["amount"] for bill in subscription["bills"]] == ["412.60"]


def test_saving_a_saved_number_renames_it(client):
    save_subscription(client)

    save_subscription(client, "Yazlık")

    assert list_names(client, "/bill-subscriptions") == ["Yazlık"]


def test_subscriptions_are_limited(bank, client, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_bill_subscriptions", 1)
    save_subscription(client)

    response = save_subscription(client, number="4002183766")

    assert get_error(response) == (409, "bill_subscription_limit_reached")


def test_removing_a_subscription_keeps_its_payments(bank, customer, client):
    subscription = create_subscription(bank, customer.user, customer.account)
    pay_bill(client, create_bill(bank), accountId=customer.account.id)

    client.delete(f"/bill-subscriptions/{subscription.id}").raise_for_status()

    assert len(client.get("/bill-payments").json()["items"]) == 1
