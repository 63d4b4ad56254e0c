"""Stores the stand-ins' state in a separate database that all development processes share."""

from typing import Any

from sqlalchemy import (
    JSON,
    URL,
    BigInteger,
    Column,
    MetaData,
    String,
    Table,
    UniqueConstraint,
    create_engine,
    select,
)
from sqlalchemy.dialects.mysql import insert

from kervan.common.database.models import JsonObject

metadata = MetaData()
records = Table(
    "records",
    metadata,
    Column("id", BigInteger, primary_key=True),
    Column("collection", String(100), nullable=False),
    Column("name", String(200), nullable=False),
    Column("value", JSON, nullable=False),
    UniqueConstraint("collection", "name"),
    mysql_collate="utf8mb4_bin",
)
_insert = insert(records)
SAVE_RECORD = _insert.on_duplicate_key_update(value=_insert.inserted.value)
ADD_RECORD = _insert.prefix_with("IGNORE")


class StandInStore:
    """Named JSON values, grouped into collections."""

    def __init__(self, url: URL) -> None:
        self.engine = create_engine(
            url, isolation_level="AUTOCOMMIT", pool_size=8, max_overflow=32, pool_pre_ping=True
        )
        metadata.create_all(self.engine)

    def save_value(self, collection: str, name: str, value: JsonObject) -> None:
        with self.engine.connect() as connection:
            connection.execute(
                SAVE_RECORD, {"collection": collection, "name": name, "value": value}
            )

    def add_value(self, collection: str, name: str, value: JsonObject) -> JsonObject:
        """Stores `value` unless `name` exists, and returns the stored value."""
        with self.engine.connect() as connection:
            connection.execute(ADD_RECORD, {"collection": collection, "name": name, "value": value})
        return self.find_value(collection, name) or value

    def find_value(self, collection: str, name: str) -> JsonObject | None:
        values = self._select_values(records.c.collection == collection, records.c.name == name)
        return values[0] if values else None

    def list_values(self, collection: str) -> list[JsonObject]:
        """Returns the values of `collection`, most recently inserted first."""
        return self._select_values(records.c.collection == collection)

    def _select_values(self, *conditions: Any) -> list[JsonObject]:
        statement = select(records.c.value).where(*conditions).order_by(records.c.id.desc())
        with self.engine.connect() as connection:
            return list(connection.scalars(statement))
