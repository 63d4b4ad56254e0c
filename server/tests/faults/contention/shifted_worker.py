"""The production worker, with a clock that starts at START_TIME, within EFT hours."""

import time
from datetime import UTC, datetime, timedelta
from threading import Event

from kervan.common.logs import configure_logging
from kervan.common.services import WorkerServices, create_production_services
from kervan.worker import Worker

START_TIME = datetime(2027, 2, 3, 7, tzinfo=UTC)


class ShiftedClock:
    def __init__(self):
        self._start_seconds = time.monotonic()

    def get_time(self):
        return START_TIME + timedelta(seconds=time.monotonic() - self._start_seconds)


if __name__ == "__main__":
    configure_logging()
    services = create_production_services(WorkerServices)
    services.clock = ShiftedClock()
    Worker(services).run_until_stopped(Event())
