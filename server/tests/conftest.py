import os
from datetime import UTC, datetime
from itertools import compress

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import exists, select

from dev.databases import get_database_url
from dev.store import records
from kervan.common.calendar import ISTANBUL
from kervan.ledger.verification import find_ledger_violations
from kervan.tables import load_metadata
from tests.support.bank import run_bank

# This is a Monday, within EFT hours.
START_TIME = datetime(2027, 2, 1, 10, 0, tzinfo=ISTANBUL)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def running_bank():
    url = get_database_url(f"_test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    with run_bank(url, START_TIME) as bank:
        yield bank


@pytest.fixture
def bank(running_bank):
    """An empty bank at START_TIME. The ledger is verified after the test."""
    running_bank.clock.time = START_TIME.astimezone(UTC)
    running_bank.internal_client.cookies.clear()
    delete_all_rows(running_bank.services)
    yield running_bank
    with running_bank.services.engine.connect() as connection:
        assert find_ledger_violations(connection) == []


def delete_all_rows(services):
    tables = list(load_metadata().tables.values())
    with services.engine.begin() as connection:
        has_rows = connection.execute(select(*[exists(table.select()) for table in tables])).one()
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for table in compress(tables, has_rows):
            connection.execute(table.delete())
        connection.exec_driver_sql("SET foreign_key_checks = 1")
    with services.store.engine.connect() as connection:
        connection.execute(records.delete())
