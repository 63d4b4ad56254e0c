"""Delivers the outbox and runs the timed jobs."""

import gc
from concurrent.futures import ThreadPoolExecutor
from threading import Event

from kervan.approvals import jobs as approvals_jobs
from kervan.bills import jobs as bills_jobs
from kervan.bills.automatic_payments import AUTOMATIC_BILLS
from kervan.bulk_payments import jobs as bulk_payments_jobs
from kervan.bulk_payments.scheduling import DATED_BULK_PAYMENTS
from kervan.cards import jobs as cards_jobs
from kervan.cards.automatic_payments import CARD_STATEMENTS
from kervan.cards.balances import CARD_SHORTFALLS
from kervan.common.jobs import clean_up
from kervan.common.jobs.consumers import OutboxHandler, QueueConsumer
from kervan.common.jobs.outbox import Queue, Topic
from kervan.common.jobs.record_jobs import Job, RecordJob
from kervan.common.jobs.scheduler import run_job, run_jobs_until_stopped
from kervan.common.services import Services
from kervan.companies import jobs as companies_jobs
from kervan.financing import jobs as financing_jobs
from kervan.gold_orders import jobs as gold_orders_jobs
from kervan.ledger import jobs as ledger_jobs
from kervan.loans import jobs as loans_jobs
from kervan.loans.collection import LOAN_INSTALLMENTS
from kervan.login import jobs as login_jobs
from kervan.notifications import jobs as notifications_jobs
from kervan.onboarding import jobs as onboarding_jobs
from kervan.participation import jobs as participation_jobs
from kervan.payment_controls import jobs as payment_controls_jobs
from kervan.payment_controls.automatic_payments import AutomaticPayments, create_collection_job
from kervan.profiles import jobs as profiles_jobs
from kervan.qr import jobs as qr_jobs
from kervan.rates import jobs as rates_jobs
from kervan.saving_orders.runs import SAVING_ORDERS
from kervan.scheduled_transfers import jobs as scheduled_transfers_jobs
from kervan.scheduled_transfers.runs import SCHEDULED_TRANSFERS
from kervan.trading import jobs as trading_jobs
from kervan.transfers import jobs as transfers_jobs
from kervan.trial_balance import jobs as trial_balance_jobs
from kervan.upcoming_payments import jobs as upcoming_payments_jobs

# An account's due payments are collected in this order, which matters when funds are insufficient.
AUTOMATIC_PAYMENTS: list[AutomaticPayments] = [
    LOAN_INSTALLMENTS,
    CARD_SHORTFALLS,
    CARD_STATEMENTS,
    AUTOMATIC_BILLS,
    SCHEDULED_TRANSFERS,
    DATED_BULK_PAYMENTS,
    SAVING_ORDERS,
]

TIMED_JOBS: list[Job] = [
    # Rates are refreshed before the collection job, because saving orders need a current rate.
    *rates_jobs.TIMED_JOBS,
    scheduled_transfers_jobs.ADDRESS_RESOLUTION_JOB,
    bills_jobs.BILL_CHECK_JOB,
    create_collection_job(AUTOMATIC_PAYMENTS),
    *clean_up.TIMED_JOBS,
    *approvals_jobs.TIMED_JOBS,
    *bills_jobs.TIMED_JOBS,
    *bulk_payments_jobs.TIMED_JOBS,
    *cards_jobs.TIMED_JOBS,
    *companies_jobs.TIMED_JOBS,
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
    *scheduled_transfers_jobs.TIMED_JOBS,
    *trading_jobs.TIMED_JOBS,
    *transfers_jobs.TIMED_JOBS,
    *trial_balance_jobs.TIMED_JOBS,
    *upcoming_payments_jobs.TIMED_JOBS,
]

OUTBOX_HANDLERS: dict[Topic, OutboxHandler] = {
    **bills_jobs.OUTBOX_HANDLERS,
    **cards_jobs.OUTBOX_HANDLERS,
    **notifications_jobs.OUTBOX_HANDLERS,
    **onboarding_jobs.OUTBOX_HANDLERS,
    **profiles_jobs.OUTBOX_HANDLERS,
    **qr_jobs.OUTBOX_HANDLERS,
    **transfers_jobs.OUTBOX_HANDLERS,
}


class Worker:
    def __init__(self, services: Services) -> None:
        self._services = services
        handlers = {topic.name: handler for topic, handler in OUTBOX_HANDLERS.items()}
        handlers |= {
            job.name: job.handle_message for job in TIMED_JOBS if isinstance(job, RecordJob)
        }
        self._consumers = [QueueConsumer(services, queue, handlers) for queue in Queue]

    def run_until_stopped(self, stop_event: Event) -> None:
        # Exclude the objects created at import from garbage collection, which shortens its pauses.
        gc.freeze()
        with ThreadPoolExecutor(len(self._consumers)) as executor:
            for consumer in self._consumers:
                executor.submit(consumer.run_until_stopped, stop_event)
            run_jobs_until_stopped(self._services, TIMED_JOBS, stop_event)

    def deliver_messages(self) -> int:
        """Deliver the due messages of each queue in turn, and return the number of attempts."""
        return sum(consumer.deliver_due_messages() for consumer in self._consumers)

    def run_each_job_once(self) -> None:
        for job in TIMED_JOBS:
            run = job.run_to_completion if isinstance(job, RecordJob) else job.run
            run_job(self._services, job.name, run)
