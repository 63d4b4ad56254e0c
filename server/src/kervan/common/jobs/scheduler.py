"""Starts each timed job at its interval."""

from collections.abc import Callable, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from datetime import datetime
from threading import Event

import structlog

from kervan.common.jobs.record_jobs import Job
from kervan.common.services import Services

TICK_SECONDS = 0.25
logger = structlog.get_logger()


def run_jobs_until_stopped(services: Services, jobs: Sequence[Job], stop_event: Event) -> None:
    """Run each job at its interval on its own thread, so that a blocked job delays no other."""
    start_times: dict[Job, datetime] = {}
    runs: dict[Job, Future[None]] = {}
    with ThreadPoolExecutor(len(jobs)) as executor:
        while not stop_event.is_set():
            now = services.clock.get_time()
            for job in jobs:
                if job not in runs or (runs[job].done() and now - start_times[job] >= job.interval):
                    start_times[job] = now
                    runs[job] = executor.submit(run_job, services, job.name, job.run)
            stop_event.wait(TICK_SECONDS)


def run_job(services: Services, name: str, function: Callable[[Services], None]) -> None:
    try:
        function(services)
    except Exception as error:
        logger.error("job_failed", job=name, exc_info=error)
