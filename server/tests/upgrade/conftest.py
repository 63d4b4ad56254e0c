import os
from pathlib import Path

import pytest
from sqlalchemy import create_engine

from dev.databases import create_databases, get_database_url
from kervan.common.database.migrations import migrate_database
from kervan.tables import load_metadata
from tests.support.transfers import set_local_time

RELEASED_REVISION = "0023"
ROWS_PATH = Path(__file__).with_name("first_release_rows.sql")
UPGRADE_TIME = "2027-03-01T18:00:30"


@pytest.fixture(scope="session")
def upgraded_database_name():
    url = get_database_url(f"_upgrade_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    create_databases(url, drop_existing=True)
    engine = create_engine(url)
    migrate_database(engine, RELEASED_REVISION)
    with engine.begin() as connection:
        for statement in ROWS_PATH.read_text("utf-8").split(";\n")[:-1]:
            connection.exec_driver_sql(statement, execution_options={"no_parameters": True})
    migrate_database(engine)
    engine.dispose()
    return url.database


@pytest.fixture
def bank(bank, upgraded_database_name):
    """A bank with a copy of the upgraded rows, and a clock 30 seconds after the last write."""
    with bank.services.engine.begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for table in load_metadata().tables.values():
            names = ", ".join(f"`{item.name}`" for item in table.columns if item.computed is None)
            connection.exec_driver_sql(
                f"INSERT INTO `{table.name}` ({names})"
                f" SELECT {names} FROM `{upgraded_database_name}`.`{table.name}`"
            )
        connection.exec_driver_sql("SET foreign_key_checks = 1")
    set_local_time(bank, UPGRADE_TIME)
    return bank
