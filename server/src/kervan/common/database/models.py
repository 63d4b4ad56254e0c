"""The declarative base and the column types of every table."""

import secrets
import time
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from sqlalchemy import JSON, Dialect, Enum, MetaData, Numeric, String, TypeDecorator
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedAsDataclass, mapped_column


class UtcDateTime(TypeDecorator[datetime]):
    """A DATETIME(6) column that accepts only timezone-aware values and returns them in UTC."""

    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value={value} has no time zone")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class ExactNumeric(TypeDecorator[Decimal]):
    """A DECIMAL column that raises on excess decimal places, which MySQL would round silently."""

    impl = Numeric
    cache_ok = True

    def __init__(self, precision: int, scale: int) -> None:
        super().__init__(precision, scale)
        self.precision = precision
        self.scale = scale

    def process_bind_param(self, value: Decimal | None, dialect: Dialect) -> Decimal | None:
        if value is not None and round(value, self.scale) != value:
            raise ValueError(f"value has more than scale={self.scale} decimal places")
        return value


# Every table compares text by its bytes (utf8mb4_bin), so `aBc` never equals `AbC`.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

# A bare `Decimal` column is an amount, and a bare `str` column holds an id, hash or code.
RateColumn = Annotated[Decimal, mapped_column(ExactNumeric(20, 6))]
TextColumn = Annotated[str, mapped_column(String(255))]
JsonObject = dict[str, Any]


def generate_id() -> str:
    """Return a unique id. Ids sort by creation time, so they also serve as page cursors."""
    return f"{time.time_ns():016x}{secrets.token_hex(8)}"


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[object, object]] = {
        str: String(64),
        Decimal: ExactNumeric(20, 2),
        datetime: UtcDateTime,
        JsonObject: JSON(none_as_null=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    def __init_subclass__(cls, **arguments: Any) -> None:
        super().__init_subclass__(**arguments)
        if hasattr(cls, "__table__"):
            cls.metadata.tables[cls.__tablename__].dialect_kwargs.update(TABLE_OPTIONS)


class Entity(Base, kw_only=True):
    """A table whose primary key is a generated `id`."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, default_factory=generate_id, sort_order=-1)
