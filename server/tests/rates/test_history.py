from datetime import date, datetime
from decimal import Decimal

import pytest

from dev.seed.events.rates import store_rate_history
from kervan.common.calendar import ISTANBUL
from kervan.common.money import Currency
from kervan.rates.history import get_daily_valuation_rates
from kervan.rates.models import RateRange, RateSample
from tests.support.markets import publish_prices


def list_buy_prices(bank, chart_range):
    response = bank.client.get("/rates/USD/history", params={"range": chart_range})
    return [Decimal(point["buy"]) for point in response.json()["items"]]


def get_usd_valuation(bank, day):
    return bank.run_function(get_daily_valuation_rates, [day])[day].get(Currency.USD)


def test_each_period_keeps_its_last_price(bank):
    for buy in ("30", "31", "32"):
        publish_prices(bank, USD=(buy, "40"))
        bank.clock.advance_time(minutes=10)

    assert list_buy_prices(bank, "day") == [31, 32]


@pytest.mark.parametrize(
    ("chart_range", "point_count"), [("day", 96), ("week", 84), ("month", 120), ("year", 365)]
)
def test_range_has_a_bounded_number_of_points(bank, chart_range, point_count):
    bank.run_function(store_rate_history)

    assert len(list_buy_prices(bank, chart_range)) == point_count


def test_worker_deletes_expired_samples(bank):
    bank.run_worker()
    bank.clock.advance_time(days=3)

    bank.run_worker()

    assert len(bank.list_records(RateSample, RateSample.chart_range == RateRange.DAY)) == 4


@pytest.mark.parametrize("path", ["TRY/history?range=day", "USD/history?range=decade"])
def test_unknown_currency_or_range_is_rejected(bank, path):
    assert bank.client.get(f"/rates/{path}").status_code == 422


def test_day_closes_at_midnight_in_istanbul(bank):
    bank.clock.time = datetime(2027, 2, 1, 23, 59, 59, tzinfo=ISTANBUL)
    publish_prices(bank, USD=("30", "40"))
    bank.clock.advance_time(seconds=1)
    publish_prices(bank, USD=("31", "40"))

    assert get_usd_valuation(bank, date(2027, 2, 1)) == 30


def test_day_without_a_rate_uses_the_previous_close(bank):
    publish_prices(bank, USD=("30", "40"))

    assert get_usd_valuation(bank, date(2027, 2, 5)) == 30


def test_day_before_the_first_rate_has_none(bank):
    publish_prices(bank, USD=("30", "40"))

    assert get_usd_valuation(bank, date(2027, 1, 31)) is None
