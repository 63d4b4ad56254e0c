from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)
