from contextlib import suppress
from datetime import date, datetime, time
from decimal import Decimal
from itertools import chain

import pytest
from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import JSON, MetaData, Table, create_engine, event, literal, select, update

from dev.databases import create_databases, get_database_url
from kervan.auth.models import Customer
from kervan.common.audit import (
    BANK_ONLY_ACTION_PREFIXES,
    CATEGORY_PREFIXES,
    AuditEvent,
    get_action_category,
)
from kervan.common.database.migrations import ALEMBIC_CONFIG_PATH, migrate_database
from kervan.common.jobs.outbox import OutboxMessage
from kervan.saving_orders.models import SavingOrder
from kervan.scheduled_transfers.models import ScheduledTransfer

# Every key is "1" or 1, so a row satisfies its foreign keys.
VALUES_BY_TYPE = {
    str: "1",
    bytes: b"1",
    date: date(2027, 2, 1),
    time: time(10),
    datetime: datetime.fromisoformat("2027-02-01T10:00"),
}


class InterruptedMigrationError(Exception):
    pass


@pytest.fixture
def engine():
    url = get_database_url("_migrations")
    create_databases(url, drop_existing=True)
    engine = create_engine(url)
    yield engine
    engine.dispose()


def list_revisions():
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    return [script.revision for script in scripts][::-1]


def build_row(table):
    return {
        column.name: 1
        if isinstance(column.type, JSON)
        else VALUES_BY_TYPE.get(column.type.python_type, 1)
        for column in table.columns
        if not column.nullable and column.computed is None
    }


def populate_new_tables(engine, rows_by_table):
    """Insert a row into each table missing from `rows_by_table`, and record it in that dict."""
    known_names = {"alembic_version", *(table.name for table in rows_by_table)}
    metadata = MetaData()
    metadata.reflect(engine, only=lambda name, _: name not in known_names)
    with engine.begin() as connection:
        for table in metadata.sorted_tables:
            if table.name not in known_names:
                connection.execute(table.insert(), build_row(table))
                rows_by_table[table] = connection.execute(table.select()).all()


def insert_rows(engine, table_name, rows):
    """Insert `rows` at the current revision, with a default for each other required column."""
    table = Table(table_name, MetaData(), autoload_with=engine)
    with engine.begin() as connection:
        for row in rows:
            connection.execute(table.insert(), build_row(table) | row)


def test_populated_database_keeps_its_rows_from_the_first_revision_to_the_last(engine):
    expected_rows = {}

    for revision in list_revisions():
        migrate_database(engine, revision)
        populate_new_tables(engine, expected_rows)

    with engine.connect() as connection:
        actual_rows = {table: connection.execute(table.select()).all() for table in expected_rows}
    assert actual_rows == expected_rows
    assert "postings" in {table.name for table in actual_rows}


def test_migration_interrupted_after_any_statement_can_be_run_again(engine):
    interrupted_statements = set()

    @event.listens_for(engine, "after_cursor_execute")
    def interrupt_once(connection, cursor, statement, *_):
        is_ddl = statement.lstrip().startswith(("CREATE", "ALTER", "DROP"))
        if is_ddl and statement not in interrupted_statements:
            interrupted_statements.add(statement)
            raise InterruptedMigrationError

    while True:
        with suppress(InterruptedMigrationError):
            migrate_database(engine)
            break

    assert len(interrupted_statements) >= len(list_revisions())
    # Raises if the schema differs from the models.
    command.check(Config(ALEMBIC_CONFIG_PATH, attributes={"engine": engine}))


def test_stored_outbox_messages_get_their_queue_and_payment(engine):
    migrate_database(engine, "0023")
    rows_by_table = {}
    populate_new_tables(engine, rows_by_table)
    [table] = [table for table in rows_by_table if table.name == "outbox_messages"]
    messages = [
        {"id": "push", "topic": "push.send", "payload": '{"notification_id": "1"}'},
        {"id": "transfer", "topic": "transfer.submit", "payload": '{"transfer_id": "1"}'},
    ]
    with engine.begin() as connection:
        connection.execute(table.delete())
        for message in messages:
            payload = literal(message["payload"])
            connection.execute(
                table.insert().values(build_row(table) | message | {"payload": payload})
            )

    migrate_database(engine)

    columns = select(OutboxMessage.queue, OutboxMessage.subject_id, OutboxMessage.account_id)
    with engine.connect() as connection:
        rows = connection.execute(columns.order_by(OutboxMessage.id)).all()
    assert rows == [("push", None, ""), ("payments", "1", "1")]


@pytest.mark.parametrize(("status", "expected"), [("active", True), ("draft", False)])
def test_only_a_running_schedule_is_exempt_from_the_default_limit(engine, status, expected):
    migrate_database(engine, "0023")
    populate_new_tables(engine, {})
    with engine.begin() as connection:
        connection.execute(update(ScheduledTransfer).values(status=status))

    migrate_database(engine)

    with engine.connect() as connection:
        assert connection.scalar(select(ScheduledTransfer.is_exempt_from_default_limit)) is expected


def test_saving_order_gets_the_totals_of_its_completed_uncorrected_trades(engine):
    migrate_database(engine, "0064")
    populate_new_tables(engine, {})
    statuses = {"first": "completed", "second": "completed", "third": "pending_approval"}
    statuses |= {"corrected": "completed"}
    original = {"id": 2, "entry_id": "entry", "subject_id": "corrected"}
    correction = {"id": 3, "subject_type": "correction", "subject_id": "entry"}
    insert_rows(engine, "postings", [original, correction])
    amounts = {"from_amount": 5000, "tax": 10, "to_amount": Decimal("1.25")}
    insert_rows(engine, "saving_orders", [{"id": "order"}])
    for day, (trade_id, status) in enumerate(statuses.items(), start=1):
        run = {"id": trade_id, "order_id": "order", "trade_id": trade_id}
        insert_rows(engine, "fx_trades", [{"id": trade_id, "status": status, **amounts}])
        insert_rows(engine, "saving_runs", [{**run, "due_date": date(2027, 3, day)}])

    migrate_database(engine)

    columns = select(SavingOrder.id, SavingOrder.saved_quantity, SavingOrder.total_cost)
    with engine.connect() as connection:
        rows = connection.execute(columns.order_by(SavingOrder.id)).all()
    assert rows == [("1", 0, 0), ("order", Decimal("2.50"), 10020)]


@pytest.mark.parametrize(
    ("order", "expected"),
    [
        ({"status": "requested"}, True),
        ({"status": "requested", "address": "Moda Cad. 12"}, False),
        ({"status": "cancelled"}, False),
    ],
)
def test_customer_is_flagged_if_a_card_order_waits_for_an_address(engine, order, expected):
    migrate_database(engine, "0064")
    populate_new_tables(engine, {})
    insert_rows(engine, "card_orders", [{"id": "order", **order}])

    migrate_database(engine)

    with engine.connect() as connection:
        assert connection.scalar(select(Customer.has_unaddressed_card_order)) is expected


def test_stored_audit_event_gets_the_category_of_a_new_one(engine):
    migrate_database(engine, "0064")
    prefixes = chain(BANK_ONLY_ACTION_PREFIXES, *CATEGORY_PREFIXES.values())
    actions = [f"{prefix}changed" if prefix.endswith(".") else prefix for prefix in prefixes]
    actions += ["account.opened", "card.activated", "transfer_limit.changed", "bill_payment.paid"]
    insert_rows(engine, "audit_events", [{"id": action, "action": action} for action in actions])

    migrate_database(engine)

    with engine.connect() as connection:
        categories = dict(connection.execute(select(AuditEvent.action, AuditEvent.category)).all())
    assert categories == {action: get_action_category(action) for action in actions}
