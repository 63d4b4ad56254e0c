from decimal import Decimal

from dev.gateways.rates import set_feed_outage, simulate_rates
from kervan.rates.current import store_current_rates
from tests.support.markets import publish_prices


def get_usd_rate(bank):
    return bank.client.get("/rates").json()["items"][0]


def test_rates_are_public_and_list_four_pairs(bank):
    bank.run_worker()

    pairs = [rate["pair"] for rate in bank.client.get("/rates").json()["items"]]

    assert pairs == ["USD/TRY", "EUR/TRY", "XAU/TRY", "XAG/TRY"]


def test_rate_record_has_prices_as_decimal_strings(bank):
    publish_prices(bank, USD=("32.10", "32.45"))

    assert get_usd_rate(bank) == {
        "pair": "USD/TRY",
        "currency": "USD",
        "buy": "32.100000",
        "sell": "32.450000",
        "mid": "32.275000",
        "at": "2027-02-01T07:00:00Z",
        "quoteId": "USD-20270201070000",
        "expiresAt": "2027-02-01T07:00:30Z",
        "change": None,
        "isStale": False,
    }


def test_change_is_measured_from_the_previous_close(bank):
    publish_prices(bank, USD=("9", "11"))
    bank.clock.advance_time(hours=1)
    publish_prices(bank, USD=("39", "41"))
    bank.clock.advance_time(days=1)

    publish_prices(bank, USD=("38", "40"))

    assert get_usd_rate(bank)["change"] == "-0.025000"


def test_rate_from_before_today_has_no_change(bank):
    publish_prices(bank, USD=("39", "41"))

    bank.clock.advance_time(days=3)

    assert get_usd_rate(bank)["change"] is None


def test_failed_feed_keeps_the_last_values_with_their_time(bank):
    publish_prices(bank, USD=("32.10", "32.45"))
    set_feed_outage(bank.services.store, True)
    bank.clock.advance_time(seconds=61)

    bank.run_worker()

    rate = get_usd_rate(bank)
    assert (rate["buy"], rate["at"], rate["isStale"]) == ("32.100000", "2027-02-01T07:00:00Z", True)


def test_older_rate_does_not_replace_a_newer_one(bank):
    older_rates = simulate_rates(bank.clock.time)
    bank.clock.advance_time(seconds=10)
    publish_prices(bank, USD=("32.10", "32.45"))

    bank.run_function(store_current_rates, older_rates)

    assert get_usd_rate(bank)["buy"] == "32.100000"


def test_currency_that_the_bank_does_not_trade_is_ignored(bank):
    usd_rate = simulate_rates(bank.clock.time)[0]
    gbp_rate = usd_rate.model_copy(update={"currency": "GBP", "buy": Decimal(1)})

    bank.run_function(store_current_rates, [gbp_rate, usd_rate])

    assert [rate["pair"] for rate in bank.client.get("/rates").json()["items"]] == ["USD/TRY"]


def test_unchanged_rates_return_304(bank):
    bank.run_worker()
    etag = bank.client.get("/rates").headers["ETag"]

    assert bank.client.get("/rates", headers={"If-None-Match": etag}).status_code == 304


def test_changed_rates_return_200_for_an_old_etag(bank):
    bank.run_worker()
    etag = bank.client.get("/rates").headers["ETag"]

    publish_prices(bank, USD=("32.10", "32.45"))

    assert bank.client.get("/rates", headers={"If-None-Match": etag}).status_code == 200
