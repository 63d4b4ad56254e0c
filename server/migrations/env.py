from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, Enum, event, inspect, text
from sqlalchemy.schema import CreateIndex

from kervan.common.engines import create_database_engine
from kervan.common.models import ExactNumeric, UtcDateTime
from kervan.common.schema_registry import load_metadata
from kervan.common.settings.runtime import DatabaseSettings


def render_column_type(kind: str, item: object, autogen: AutogenContext) -> str | Literal[False]:
    """Write plain SQL types, so that a revision never imports application code."""
    if isinstance(item, UtcDateTime):
        autogen.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, ExactNumeric):
        return f"sa.Numeric({item.precision}, {item.scale})"
    if isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


def skip_existing_index(
    connection: Connection, statement: object, multiparams: object, params: object, _options: object
) -> tuple[object, object, object]:
    """Let an interrupted revision run again. MySQL has no CREATE INDEX IF NOT EXISTS."""
    if isinstance(statement, CreateIndex):
        index = statement.element
        if inspect(connection).has_index(str(index.table), str(index.name)):
            statement = text("DO 0")
    return statement, multiparams, params


engine = context.config.attributes.get("engine") or create_database_engine(DatabaseSettings())
with engine.connect() as connection:
    event.listen(connection, "before_execute", skip_existing_index, retval=True)
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        render_item=render_column_type,
        transaction_per_migration=True,
    )
    context.run_migrations()
