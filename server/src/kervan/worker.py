"""Delivers the outbox and runs the timed jobs that each package declares in `jobs.py`."""

from datetime import datetime
from threading import Event

import structlog

from kervan.common.discovery import import_domain_modules
from kervan.common.outbox import OutboxHandler, deliver_due_messages
from kervan.common.services import Services
from kervan.common.timed_jobs import TimedJob

IDLE_SECONDS = 0.25
logger = structlog.get_logger()


class Worker:
    def __init__(self, services: Services) -> None:
        self._services = services
        self._handlers: dict[str, OutboxHandler] = {}
        self._jobs: list[TimedJob] = []
        self._next_run_times: dict[TimedJob, datetime] = {}
        for module in import_domain_modules("jobs"):
            self._handlers.update(getattr(module, "OUTBOX_HANDLERS", {}))
            self._jobs.extend(getattr(module, "TIMED_JOBS", []))

    def run_until_stopped(self, stop_event: Event) -> None:
        while not stop_event.is_set():
            try:
                self.run_due_jobs()
                message_count = self.deliver_messages()
            except Exception as error:
                logger.error("worker_cycle_failed", exc_info=error)
                message_count = 0
            if message_count == 0:
                stop_event.wait(IDLE_SECONDS)

    def deliver_messages(self) -> int:
        return deliver_due_messages(self._services, self._handlers)

    def run_due_jobs(self) -> None:
        now = self._services.clock.get_time()
        for job in self._jobs:
            if self._next_run_times.get(job, now) <= now:
                self._next_run_times[job] = now + job.interval
                try:
                    job.function(self._services)
                except Exception as error:
                    logger.error("job_failed", job=job.function.__name__, exc_info=error)
