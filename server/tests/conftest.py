import os
from datetime import UTC, datetime
from itertools import compress

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import exists, select

from dev.apps import create_dev_api
from dev.clocks import FrozenClock
from dev.databases import create_databases, get_database_url, get_stand_in_url
from dev.services import DevServices
from dev.store import StandInStore, records
from kervan.common.calendar import ISTANBUL
from kervan.common.migrations import migrate_database
from kervan.common.schema_registry import load_metadata
from kervan.internal_api import create_internal_api
from kervan.ledger.verification import find_ledger_violations
from tests.support.bank import Bank

# A Monday, within EFT hours.
START_TIME = datetime(2027, 2, 1, 10, 0, tzinfo=ISTANBUL)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def running_bank():
    url = get_database_url(f"_test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    create_databases(url, drop_existing=True)
    store = StandInStore(get_stand_in_url(url))
    clock = FrozenClock(START_TIME)
    services = DevServices(url, store, clock)
    migrate_database(services.engine)
    with (
        TestClient(create_dev_api(services, "http://testserver")) as client,
        TestClient(create_internal_api(services)) as internal_client,
    ):
        # A thread limiter belongs to one event loop, so both apps run on the same one.
        internal_client.portal = client.portal
        yield Bank(services, clock, client, internal_client)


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
