from collections.abc import Sequence
from dataclasses import asdict, dataclass

from sqlalchemy import Connection, select, update
from sqlalchemy.dialects.mysql import insert

from kervan.locations.models import Location

_INSERT = insert(Location)
# `id` is not updated, because accounts and gold orders refer to it.
UPSERT_LOCATION = _INSERT.on_duplicate_key_update(
    {column.name: column for column in _INSERT.inserted if column.name not in ("id", "code")}
)


@dataclass(frozen=True, slots=True)
class ImportResult:
    added_count: int
    updated_count: int
    deactivated_count: int


def save_locations(
    connection: Connection, locations: Sequence[Location], *, deactivate_missing: bool
) -> ImportResult:
    """Add or update `locations`, matched by `code`."""
    codes = {location.code for location in locations}
    existing_codes = codes & set(connection.execute(select(Location.code)).scalars())
    connection.execute(UPSERT_LOCATION, [asdict(location) for location in locations])
    deactivated_count = 0
    if deactivate_missing:
        statement = update(Location).where(Location.is_active, Location.code.not_in(codes))
        deactivated_count = connection.execute(statement.values(is_active=False)).rowcount
    return ImportResult(len(codes - existing_codes), len(existing_codes), deactivated_count)
