"""The `Transaction` that service functions receive."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from types import SimpleNamespace
from typing import Any, TypeVar, cast

from pymysql.constants import ER
from sqlalchemy import (
    Connection,
    CursorResult,
    Executable,
    Insert,
    Select,
    Table,
    Update,
    bindparam,
    inspect,
    select,
)
from sqlalchemy.exc import DBAPIError

from kervan.common.database.models import Base, Entity
from kervan.common.errors import NotFoundError
from kervan.common.settings import Settings

ModelT = TypeVar("ModelT", bound=Base)
EntityT = TypeVar("EntityT", bound=Entity)


def is_deadlock(error: DBAPIError) -> bool:
    return error.orig is not None and error.orig.args[0] == ER.LOCK_DEADLOCK


def is_duplicate_key(error: DBAPIError) -> bool:
    return error.orig is not None and error.orig.args[0] == ER.DUP_ENTRY


@dataclass(frozen=True, slots=True)
class SmsMessage:
    phone: str
    text: str
    sim_unchanged_since: datetime | None = None


@dataclass(slots=True)
class Transaction:
    """One database transaction. `now` is read once, when it begins.

    There is no ORM session. A fetched record is a read-only Core row, typed as its model because
    it has the same attributes; write through `insert_record` and `update_record`.
    """

    connection: Connection
    settings: Settings
    now: datetime
    sms_messages: list[SmsMessage] = field(default_factory=list)
    has_written_records: bool = False
    # True when a job runs this transaction. Its payments then use the `batch_payments` queue.
    is_batch: bool = False

    def execute(
        self, statement: Executable, /, **parameters: object
    ) -> CursorResult[*tuple[Any, ...]]:
        return self.connection.execute(statement, parameters)

    def execute_many(self, statement: Executable, rows: Sequence[Mapping[str, object]]) -> None:
        """Run `statement` for each of `rows`, in one call to the driver."""
        if rows:
            self.connection.execute(statement, rows)

    def fetch_all(self, statement: Select[ModelT], /, **parameters: object) -> Sequence[ModelT]:
        return cast(Sequence[ModelT], self.execute(statement, **parameters).all())

    def fetch_one(self, statement: Select[ModelT], /, **parameters: object) -> ModelT | None:
        return cast(ModelT | None, self.execute(statement, **parameters).one_or_none())

    def get_record(self, model: type[EntityT], record_id: str, *, lock: bool = False) -> EntityT:
        """Return the record, locked until the commit if `lock`. The caller must check ownership."""
        record = self.fetch_one(_build_select(model, lock), record_id=record_id)
        if record is None:
            raise NotFoundError(model.__name__, record_id)
        return cast(EntityT, record)

    def insert_record(self, record: ModelT) -> ModelT:
        self.insert_records([record])
        return record

    def insert_records(self, records: Sequence[Base]) -> None:
        """Insert `records`, all of one model, with one statement."""
        if records:
            self.has_written_records = True
            rows = [_get_values(type(record), record) for record in records]
            self.connection.execute(_build_insert(type(records[0])), rows)

    def update_record(self, model: type[EntityT], record: EntityT, /, **values: object) -> EntityT:
        """Write `values` to the row of `record` and return an updated copy.

        The copy is a plain object, because an instance of `model` would add the overhead of ORM
        attribute tracking.
        """
        self.has_written_records = True
        self.execute(_build_update(model), record_id=record.id, **values)
        return cast(EntityT, SimpleNamespace(**_get_values(model, record) | values))

    def require_no_written_records(self) -> None:
        """Raise if this transaction has inserted or updated a record.

        Call it before a check that can raise FailedAttemptError, which commits earlier writes.
        """
        if self.has_written_records:
            raise RuntimeError("a record was written before a check that commits on failure")

    def send_sms_after_commit(self, phone: str, text: str) -> None:
        """Send an SMS after the commit without storing it.

        Use the outbox unless `text` is secret.
        """
        self.sms_messages.append(SmsMessage(phone, text))


def _get_table(model: type[Base]) -> Table:
    return cast(Table, inspect(model).local_table)


@cache
def _list_column_names(model: type[Base]) -> list[str]:
    return _get_table(model).columns.keys()


def _get_values(model: type[Base], record: Base) -> dict[str, Any]:
    return {name: getattr(record, name) for name in _list_column_names(model)}


@cache
def _build_select(model: type[Entity], lock: bool) -> Select[Any]:
    table = _get_table(model)
    statement = select(table).where(table.c.id == bindparam("record_id"))
    return statement.with_for_update() if lock else statement


@cache
def _build_insert(model: type[Base]) -> Insert:
    return _get_table(model).insert()


@cache
def _build_update(model: type[Entity]) -> Update:
    table = _get_table(model)
    return table.update().where(table.c.id == bindparam("record_id"))
