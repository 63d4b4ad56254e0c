"""Creates the development and test databases on the server that DATABASE_URL names."""

import os
import sys

from sqlalchemy import URL, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/kervan_dev"


def get_database_url(name_suffix: str = "") -> URL:
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(drivername="mysql+pymysql", database=f"{url.database}{name_suffix}")


def get_stand_in_url(url: URL) -> URL:
    return url.set(database=f"{url.database}_stand_ins")


def create_databases(url: URL, *, drop_existing: bool) -> None:
    """Creates the product's database at `url`, and the stand-in database on the same server."""
    engine = create_engine(url._replace(database=None), poolclass=NullPool)
    with engine.connect() as connection:
        for database_url in (url, get_stand_in_url(url)):
            name = engine.dialect.identifier_preparer.quote_identifier(str(database_url.database))
            if drop_existing:
                connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")
            connection.exec_driver_sql(
                f"CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4"
            )


def exit_unless_reachable(url: URL) -> None:
    try:
        create_engine(url._replace(database=None), poolclass=NullPool).connect().close()
    except OperationalError as error:
        sys.exit(f"MySQL is not reachable at {url}; start it or set DATABASE_URL. {error.orig}")


if __name__ == "__main__":
    exit_unless_reachable(get_database_url())
