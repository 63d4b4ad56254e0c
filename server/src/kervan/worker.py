"""Delivers the outbox and runs the timed jobs that each package declares in `jobs.py`."""

from concurrent.futures import Future, ThreadPoolExecutor
from datetime import datetime
from threading import Event

import structlog

from kervan.common.discovery import import_domain_modules
from kervan.common.outbox import OutboxHandler, deliver_due_messages
from kervan.common.services import Services
from kervan.common.timed_jobs import TimedJob

IDLE_SECONDS = 0.25
JOB_THREAD_COUNT = 4
logger = structlog.get_logger()


class Worker:
    def __init__(self, services: Services) -> None:
        self._services = services
        self._handlers: dict[str, OutboxHandler] = {}
        self._jobs: list[TimedJob] = []
        self._next_run_times: dict[TimedJob, datetime] = {}
        self._job_runs: dict[TimedJob, Future[None]] = {}
        for module in import_domain_modules("jobs"):
            self._handlers.update(getattr(module, "OUTBOX_HANDLERS", {}))
            self._jobs.extend(getattr(module, "TIMED_JOBS", []))

    def run_until_stopped(self, stop_event: Event) -> None:
        """Jobs run on their own threads, so a long one delays neither the outbox nor the rest."""
        with ThreadPoolExecutor(JOB_THREAD_COUNT) as executor:
            while not stop_event.is_set():
                try:
                    self._start_due_jobs(executor)
                    message_count = self.deliver_messages()
                except Exception as error:
                    logger.error("worker_cycle_failed", exc_info=error)
                    message_count = 0
                if message_count == 0:
                    stop_event.wait(IDLE_SECONDS)

    def deliver_messages(self) -> int:
        return deliver_due_messages(self._services, self._handlers)

    def run_each_job_once(self) -> None:
        for job in self._jobs:
            self._run_job(job)

    def _start_due_jobs(self, executor: ThreadPoolExecutor) -> None:
        now = self._services.clock.get_time()
        for job in self._jobs:
            is_running = job in self._job_runs and not self._job_runs[job].done()
            if not is_running and self._next_run_times.get(job, now) <= now:
                self._next_run_times[job] = now + job.interval
                self._job_runs[job] = executor.submit(self._run_job, job)

    def _run_job(self, job: TimedJob) -> None:
        try:
            job.function(self._services)
        except Exception as error:
            logger.error("job_failed", job=job.function.__name__, exc_info=error)
