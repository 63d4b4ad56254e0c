import pytest

from dev.gateways.rates import pin_prices
from kervan.rates.jobs import refresh_rates
from tests.support.bank import get_error, run_in_parallel
from tests.support.markets import publish_prices


@pytest.fixture
def client(bank):
    publish_prices(bank, USD=("39", "41"))
    return bank.sign_in(bank.create_individual().user)


def create_alert(client, direction, price):
    return client.post("/rate-alerts", {"currency": "USD", "direction": direction, "price": price})


def list_messages(client):
    return [item.body["tr"] for item in client.bank.list_notifications(client.user)]


def test_alert_above_notifies_when_the_mid_price_reaches_it(bank, client):
    create_alert(client, "above", "42")

    publish_prices(bank, USD=("41", "43"))

    assert list_messages(client) == ["Dolar hedefinize yükseldi: 42,00 TL. Güncel kur 42,00 TL."]


def test_alert_below_notifies_when_the_mid_price_passes_it(bank, client):
    create_alert(client, "below", "38.4050")

    publish_prices(bank, USD=("36", "38"))

    assert list_messages(client) == ["Dolar hedefinize düştü: 38,4050 TL. Güncel kur 37,00 TL."]


def test_alert_is_kept_while_its_price_is_not_reached(bank, client):
    create_alert(client, "above", "42")

    publish_prices(bank, USD=("41", "42.9"))

    assert (list_messages(client), len(client.get("/rate-alerts").json()["items"])) == ([], 1)


def test_alert_notifies_once_when_the_price_crosses_twice(bank, client):
    create_alert(client, "above", "42")

    for prices in (("42", "44"), ("39", "41"), ("42", "44")):
        publish_prices(bank, USD=prices)

    assert len(list_messages(client)) == 1


def test_parallel_workers_notify_once(bank, client):
    create_alert(client, "above", "42")
    pin_prices(bank.services.store, {"USD": ("42", "44")})

    run_in_parallel(refresh_rates, [bank.services] * 4)

    assert len(list_messages(client)) == 1


def test_deleted_alert_does_not_notify(bank, client):
    client.delete(f"/rate-alerts/{create_alert(client, 'above', '42').json()['id']}")

    publish_prices(bank, USD=("42", "44"))

    assert list_messages(client) == []


@pytest.mark.parametrize(("direction", "price"), [("above", "40"), ("below", "40.01")])
def test_price_that_is_already_reached_is_rejected(client, direction, price):
    assert get_error(create_alert(client, direction, price)) == (422, "rate_alert_already_reached")


def test_repeated_request_creates_one_alert(client):
    first, second = (create_alert(client, "above", price).json() for price in ("42", "42.00"))

    assert first["id"] == second["id"]


def test_alert_count_is_limited(bank, client, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_rate_alert_count", 1)
    create_alert(client, "above", "42")

    assert get_error(create_alert(client, "above", "43")) == (409, "rate_alert_limit_reached")


def test_another_user_cannot_delete_an_alert(bank, client):
    alert = create_alert(client, "above", "42").json()
    other_client = bank.sign_in(bank.create_individual().user)

    assert other_client.delete(f"/rate-alerts/{alert['id']}").status_code == 404


def test_gold_alert_notification_has_two_decimals(bank, client):
    publish_prices(bank, XAU=("5900", "6000"))
    client.post("/rate-alerts", {"currency": "XAU", "direction": "above", "price": "6000.1234"})

    publish_prices(bank, XAU=("6001.1462", "6050.4011"))

    assert list_messages(client) == [
        "Gram altın hedefinize yükseldi: 6.000,13 TL. Güncel kur 6.025,78 TL."
    ]
