"""Claims and delivers the messages of one outbox queue, round-robin by account."""

from collections.abc import Callable, Collection, Mapping, Sequence
from concurrent.futures import Future, ThreadPoolExecutor, wait
from datetime import timedelta
from threading import Event

import structlog
from sqlalchemy import bindparam, delete, select, update

from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import OutboxMessage, Queue
from kervan.common.jobs.parking import record_failure
from kervan.common.services import Services

# A handler must be idempotent. If it raises, its message is retried. It returns True if work
# remains, and is then called again in the next round.
OutboxHandler = Callable[[Services, JsonObject], bool | None]
Deliveries = dict[Future[bool | None], OutboxMessage]

THREAD_COUNTS = {
    Queue.PAYMENTS: 16,
    Queue.BATCH_PAYMENTS: 16,
    Queue.SMS: 4,
    Queue.PUSH: 8,
    Queue.DUE_RECORDS: 8,
    Queue.BULK_FILES: 3,
}
# The handlers of these queues lock the account row. Each account runs one message at a time, so
# that a locked account cannot occupy every thread.
SERIAL_QUEUES = (Queue.DUE_RECORDS, Queue.BULK_FILES)
# Messages are claimed in batches to save queries. A thread must finish this many within
# `LEASE_DURATION`.
MESSAGES_PER_THREAD = 3
# A claimed message becomes available again after this time, in case its worker has crashed.
LEASE_DURATION = timedelta(seconds=30)
POLL_SECONDS = 0.2

IS_DUE = (
    OutboxMessage.parked_at.is_(None),
    OutboxMessage.queue == bindparam("queue"),
    OutboxMessage.available_at <= bindparam("now"),
    OutboxMessage.topic.in_(bindparam("topics", expanding=True)),
)
SELECT_DUE_MESSAGE = select(OutboxMessage).where(*IS_DUE).limit(1)
LOCK_DUE_MESSAGES = (
    select(OutboxMessage)
    # Without this index MySQL sorts the rows, which locks every due message and leaves none for
    # other workers.
    .with_hint(OutboxMessage, "FORCE INDEX (ix_outbox_due)")
    .where(
        *IS_DUE,
        OutboxMessage.account_id >= bindparam("first_account_id"),
        OutboxMessage.account_id.not_in(bindparam("excluded_account_ids", expanding=True)),
    )
    .order_by(OutboxMessage.account_id, OutboxMessage.available_at)
    .limit(bindparam("limit"))
    .with_for_update(skip_locked=True)
)
HAS_MESSAGE_ID = OutboxMessage.id.in_(bindparam("message_ids", expanding=True))
UPDATE_MESSAGES = update(OutboxMessage).where(HAS_MESSAGE_ID)
DELETE_MESSAGES = delete(OutboxMessage).where(HAS_MESSAGE_ID)
logger = structlog.get_logger()


class QueueConsumer:
    def __init__(
        self, services: Services, queue: Queue, handlers: Mapping[str, OutboxHandler]
    ) -> None:
        self._services = services
        self._queue = queue
        self._handlers = handlers
        self._last_account_id: str | None = None

    def run_until_stopped(self, stop_event: Event) -> None:
        deliveries: Deliveries = {}
        with ThreadPoolExecutor(THREAD_COUNTS[self._queue]) as executor:
            while not stop_event.is_set():
                try:
                    message_count = self._run_cycle(executor, deliveries)
                except Exception as error:
                    logger.error("worker_cycle_failed", queue=self._queue, exc_info=error)
                    stop_event.wait(POLL_SECONDS)
                    continue
                if deliveries and not self._should_accumulate(message_count):
                    wait(deliveries, POLL_SECONDS)
                else:
                    stop_event.wait(POLL_SECONDS)
        self._services.run_in_transaction_sync(_record_results, deliveries)

    def deliver_due_messages(self) -> int:
        """Deliver messages sequentially until none is due, and return the number of attempts."""
        deliveries: Deliveries = {}
        message_count = 0
        with ThreadPoolExecutor(1) as executor:
            while self._run_cycle(executor, deliveries) or self._has_due_message():
                message_count += len(wait(deliveries).done)
        return message_count

    def _has_due_message(self) -> bool:
        """Return whether a message is due.

        The query takes no lock, since SKIP LOCKED can miss a message during a concurrent claim.
        """
        message = self._services.run_in_transaction_sync(
            Transaction.fetch_one,
            SELECT_DUE_MESSAGE,
            queue=self._queue,
            topics=list(self._handlers),
            now=self._services.clock.get_time(),
        )
        return message is not None

    def _should_accumulate(self, message_count: int) -> bool:
        """Return whether to sleep until more batch payments are queued.

        Claiming them one by one would slow the job that creates them, and their latency is not
        critical.
        """
        return self._queue is Queue.BATCH_PAYMENTS and message_count < THREAD_COUNTS[self._queue]

    def _run_cycle(self, executor: ThreadPoolExecutor, deliveries: Deliveries) -> int:
        """Record finished deliveries, start a new batch, and return the batch's size."""
        finished = {future: message for future, message in deliveries.items() if future.done()}
        running = [message for future, message in deliveries.items() if future not in finished]

        def record_and_claim(transaction: Transaction) -> Sequence[OutboxMessage]:
            _record_results(transaction, finished)
            return self._claim_messages(transaction, running)

        messages = self._services.run_in_transaction_sync(record_and_claim)
        for future in finished:
            del deliveries[future]
        for message in messages:
            handler = self._handlers[message.topic]
            deliveries[executor.submit(handler, self._services, message.payload)] = message
        return len(messages)

    def _claim_messages(
        self, transaction: Transaction, running: Collection[OutboxMessage]
    ) -> Sequence[OutboxMessage]:
        """Lease due messages, starting after the last claimed account id and wrapping around."""
        is_serial = self._queue in SERIAL_QUEUES
        excluded_ids = {message.account_id for message in running} if is_serial else set()
        free_count = MESSAGES_PER_THREAD * THREAD_COUNTS[self._queue] - len(running)
        if free_count == 0:
            return []

        def lock_messages(first_id: str, excluded: set[str]) -> Sequence[OutboxMessage]:
            return transaction.fetch_all(
                LOCK_DUE_MESSAGES,
                queue=self._queue,
                topics=list(self._handlers),
                first_account_id=first_id,
                excluded_account_ids=list(excluded),
                now=transaction.now,
                limit=free_count,
            )

        messages: Sequence[OutboxMessage] = []
        if (last_id := self._last_account_id) is not None:
            messages = lock_messages(last_id, excluded_ids | {last_id})
        messages = messages or lock_messages("", excluded_ids)
        self._last_account_id = messages[-1].account_id if messages else None
        if is_serial:
            messages = list({item.account_id: item for item in reversed(messages)}.values())
        if messages:
            message_ids = [message.id for message in messages]
            lease_end = transaction.now + LEASE_DURATION
            transaction.execute(UPDATE_MESSAGES, message_ids=message_ids, available_at=lease_end)
        return messages


def _record_results(transaction: Transaction, finished: Deliveries) -> None:
    delivered_ids = []
    for future, message in finished.items():
        if error := future.exception():
            record_failure(transaction, message, error)
        elif future.result() is True:
            transaction.update_record(
                OutboxMessage, message, attempt_count=0, available_at=transaction.now
            )
        else:
            delivered_ids.append(message.id)
    if delivered_ids:
        transaction.execute(DELETE_MESSAGES, message_ids=delivered_ids)
