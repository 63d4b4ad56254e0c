from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from dev.store import StandInStore


@dataclass(slots=True)
class FrozenClock:
    """A clock for tests and the seed, whose `time` changes only when it is set or advanced."""

    time: datetime

    def get_time(self) -> datetime:
        return self.time

    def advance_time(self, **duration: float) -> None:
        self.time += timedelta(**duration)


@dataclass(frozen=True, slots=True)
class OffsetClock:
    """The system time plus an offset that all development processes share."""

    store: StandInStore

    def get_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._get_offset_seconds())

    def advance_time(self, seconds: int) -> None:
        self.store.save_value("clock", "offset", {"seconds": self._get_offset_seconds() + seconds})

    def _get_offset_seconds(self) -> int:
        offset = self.store.find_value("clock", "offset")
        return int(offset["seconds"]) if offset else 0
