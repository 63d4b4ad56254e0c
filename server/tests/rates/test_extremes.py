from datetime import timedelta
from decimal import Decimal

import pytest
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import update

from kervan.common.database.migrations import ALEMBIC_CONFIG_PATH
from kervan.common.database.transaction import Transaction
from kervan.rates.models import RateRange, RateSample
from tests.support.markets import publish_prices


def publish_mids(bank, mids, step):
    for mid in mids:
        bank.clock.time += step
        publish_prices(bank, USD=(str(mid - 1), str(mid + 1)))


def get_extremes(bank, chart_range):
    points = bank.client.get("/rates/USD/history", params={"range": chart_range}).json()["items"]
    return min(Decimal(item["low"]) for item in points), max(
        Decimal(item["high"]) for item in points
    )


@pytest.mark.parametrize("chart_range", RateRange)
def test_extremes_include_prices_between_two_points(bank, chart_range):
    publish_mids(bank, [40, 55, 35, 41], timedelta(seconds=30))

    assert get_extremes(bank, chart_range) == (35, 55)


def test_migration_backfills_month_extremes_from_day_samples(bank):
    publish_mids(bank, [55, 35, 41], timedelta(minutes=15))
    bank.run_function(Transaction.execute, update(RateSample).values(low=0, high=0))
    revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_revision("0026").module

    for name, minutes in revision.PERIOD_MINUTES.items():
        bank.run_function(
            Transaction.execute, revision.WIDEN_EXTREMES, chart_range=name, minutes=minutes
        )

    assert get_extremes(bank, "month") == (35, 55)
