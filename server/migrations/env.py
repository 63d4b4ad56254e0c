from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from alembic.ddl.base import AddColumn
from sqlalchemy import Connection, Enum, Inspector, event, inspect, text
from sqlalchemy.schema import AddConstraint, CreateIndex, DropIndex

from kervan.common.database.engines import create_database_engine
from kervan.common.database.models import ExactNumeric, UtcDateTime
from kervan.common.settings.runtime import DatabaseSettings
from kervan.tables import load_metadata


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


def is_applied(inspector: Inspector, statement: object) -> bool:
    match statement:
        case CreateIndex(element=index):
            return inspector.has_index(str(index.table), str(index.name))
        case DropIndex(element=index):
            return not inspector.has_index(str(index.table), str(index.name))
        case AddColumn(table_name=table_name, column=column):
            return column.name in (item["name"] for item in inspector.get_columns(table_name))
        case AddConstraint(element=constraint):
            table_name = constraint.table.name
            constraints = [
                *inspector.get_foreign_keys(table_name),
                *inspector.get_unique_constraints(table_name),
            ]
            return str(constraint.name) in (item["name"] for item in constraints)
    return False


def skip_applied_statement(
    connection: Connection, statement: object, multiparams: object, params: object, _options: object
) -> tuple[object, object, object]:
    """Skip applied DDL, so that a revision can rerun. MySQL has IF NOT EXISTS only for tables."""
    if is_applied(inspect(connection), statement):
        statement = text("DO 0")
    return statement, multiparams, params


engine = context.config.attributes.get("engine") or create_database_engine(DatabaseSettings())
with engine.connect() as connection:
    event.listen(connection, "before_execute", skip_applied_statement, retval=True)
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        render_item=render_column_type,
        transaction_per_migration=True,
    )
    context.run_migrations()
