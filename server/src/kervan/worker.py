"""Delivers the outbox and runs the timed jobs."""

from concurrent.futures import Future, ThreadPoolExecutor
from datetime import datetime
from threading import Event

import structlog

from kervan.approvals import jobs as approvals_jobs
from kervan.bulk_payments import jobs as bulk_payments_jobs
from kervan.cards import jobs as cards_jobs
from kervan.common.jobs import clean_up
from kervan.common.jobs.outbox import OutboxHandler, deliver_due_messages
from kervan.common.jobs.timed_jobs import TimedJob
from kervan.common.services import Services
from kervan.financing import jobs as financing_jobs
from kervan.gold_orders import jobs as gold_orders_jobs
from kervan.ledger import jobs as ledger_jobs
from kervan.loans import jobs as loans_jobs
from kervan.login import jobs as login_jobs
from kervan.notifications import jobs as notifications_jobs
from kervan.onboarding import jobs as onboarding_jobs
from kervan.participation import jobs as participation_jobs
from kervan.payment_controls import jobs as payment_controls_jobs
from kervan.payment_controls.automatic_payments import AutomaticPayments, create_collection_job
from kervan.qr import jobs as qr_jobs
from kervan.rates import jobs as rates_jobs
from kervan.scheduled_transfers import jobs as scheduled_transfers_jobs
from kervan.scheduled_transfers.runs import SCHEDULED_TRANSFERS
from kervan.trading import jobs as trading_jobs
from kervan.transfers import jobs as transfers_jobs

# An account that is short of funds pays them in this order.
AUTOMATIC_PAYMENTS: list[AutomaticPayments] = [
    SCHEDULED_TRANSFERS,
]

TIMED_JOBS: list[TimedJob] = [
    create_collection_job(AUTOMATIC_PAYMENTS),
    *clean_up.TIMED_JOBS,
    *approvals_jobs.TIMED_JOBS,
    *bulk_payments_jobs.TIMED_JOBS,
    *cards_jobs.TIMED_JOBS,
    *financing_jobs.TIMED_JOBS,
    *gold_orders_jobs.TIMED_JOBS,
    *ledger_jobs.TIMED_JOBS,
    *loans_jobs.TIMED_JOBS,
    *login_jobs.TIMED_JOBS,
    *notifications_jobs.TIMED_JOBS,
    *onboarding_jobs.TIMED_JOBS,
    *participation_jobs.TIMED_JOBS,
    *payment_controls_jobs.TIMED_JOBS,
    *qr_jobs.TIMED_JOBS,
    *rates_jobs.TIMED_JOBS,
    *scheduled_transfers_jobs.TIMED_JOBS,
    *trading_jobs.TIMED_JOBS,
    *transfers_jobs.TIMED_JOBS,
]

OUTBOX_HANDLERS: dict[str, OutboxHandler] = {
    **notifications_jobs.OUTBOX_HANDLERS,
    **onboarding_jobs.OUTBOX_HANDLERS,
    **qr_jobs.OUTBOX_HANDLERS,
    **transfers_jobs.OUTBOX_HANDLERS,
}

IDLE_SECONDS = 0.25
JOB_THREAD_COUNT = 4
logger = structlog.get_logger()


class Worker:
    def __init__(self, services: Services) -> None:
        self._services = services
        self._next_run_times: dict[TimedJob, datetime] = {}
        self._job_runs: dict[TimedJob, Future[None]] = {}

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
        return deliver_due_messages(self._services, OUTBOX_HANDLERS)

    def run_each_job_once(self) -> None:
        for job in TIMED_JOBS:
            self._run_job(job)

    def _start_due_jobs(self, executor: ThreadPoolExecutor) -> None:
        now = self._services.clock.get_time()
        for job in TIMED_JOBS:
            is_running = job in self._job_runs and not self._job_runs[job].done()
            if not is_running and self._next_run_times.get(job, now) <= now:
                self._next_run_times[job] = now + job.interval
                self._job_runs[job] = executor.submit(self._run_job, job)

    def _run_job(self, job: TimedJob) -> None:
        try:
            job.function(self._services)
        except Exception as error:
            logger.error("job_failed", job=job.function.__name__, exc_info=error)
