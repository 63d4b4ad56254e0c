"""Queue isolation and fairness. Slow handlers block on an Event, so no test depends on timing."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from queue import SimpleQueue
from threading import Event

from kervan.auth.models import Role
from kervan.bulk_payments.jobs import PAYMENT_JOB
from kervan.common.jobs import consumers
from kervan.common.jobs.consumers import QueueConsumer
from kervan.common.jobs.outbox import OutboxMessage, PaymentSubject, Queue, Topic, enqueue_payment
from tests.support.bank import run_in_parallel
from tests.support.bulk_payments import build_payroll, submit_file

TIMEOUT_SECONDS = 60


def enqueue_for_accounts(bank, queue, account_ids):
    for account_id in account_ids:
        subject = PaymentSubject("payment", account_id, "reference")
        bank.run_function(enqueue_payment, Topic("test", queue), subject, account_id=account_id)


def create_consumer(bank, queue, handle_account):
    handlers = {"test": lambda _, payload: handle_account(payload["account_id"])}
    return QueueConsumer(bank.services, queue, handlers)


@contextmanager
def run_consumers(queue_consumers, stop_event):
    with ThreadPoolExecutor(len(queue_consumers)) as executor:
        for consumer in queue_consumers:
            executor.submit(consumer.run_until_stopped, stop_event)
        try:
            yield
        finally:
            stop_event.set()


def deliver_while_account_is_blocked(bank, queues):
    """Return the first account id that is delivered while the handler of `blocked` hangs."""
    stop_event, delivered = Event(), SimpleQueue()

    def handle_account(account_id):
        if account_id == "blocked":
            stop_event.wait()
        delivered.put(account_id)

    with run_consumers(
        [create_consumer(bank, item, handle_account) for item in queues], stop_event
    ):
        return delivered.get(timeout=TIMEOUT_SECONDS)


def test_hung_queue_delays_no_other(bank):
    enqueue_for_accounts(bank, Queue.PUSH, ["blocked"] * 20)
    enqueue_for_accounts(bank, Queue.PAYMENTS, ["other"])

    assert deliver_while_account_is_blocked(bank, [Queue.PUSH, Queue.PAYMENTS]) == "other"


def test_blocked_account_takes_one_thread_of_a_job_queue(bank):
    enqueue_for_accounts(bank, Queue.DUE_RECORDS, [*["blocked"] * 20, "other"])

    assert deliver_while_account_is_blocked(bank, [Queue.DUE_RECORDS]) == "other"


def test_accounts_are_delivered_round_robin(bank, monkeypatch):
    monkeypatch.setitem(consumers.THREAD_COUNTS, Queue.BATCH_PAYMENTS, 1)
    monkeypatch.setattr(consumers, "MESSAGES_PER_THREAD", 1)
    enqueue_for_accounts(bank, Queue.BATCH_PAYMENTS, "aaaabbc")
    delivered = []

    create_consumer(bank, Queue.BATCH_PAYMENTS, delivered.append).deliver_due_messages()

    assert "".join(delivered) == "abcabaa"


def test_two_workers_deliver_each_message_once(bank):
    account_ids = [f"{index:02}" for index in range(60)]
    enqueue_for_accounts(bank, Queue.PAYMENTS, account_ids)
    delivered = []
    workers = [create_consumer(bank, Queue.PAYMENTS, delivered.append) for _ in range(2)]

    run_in_parallel(QueueConsumer.deliver_due_messages, workers)

    assert sorted(delivered) == account_ids


def test_message_of_an_unknown_topic_waits_for_a_newer_worker(bank):
    enqueue_for_accounts(bank, Queue.PAYMENTS, ["a"])

    bank.run_worker()

    assert [message.attempt_count for message in bank.list_records(OutboxMessage)] == [0]


def test_payment_from_the_app_and_a_payroll_row_use_different_queues(bank):
    company = bank.create_company()
    client = bank.sign_in(company.users[Role.ADMIN])
    client.send_transfer(company.account, "10.00")
    submit_file(client, company.account, build_payroll(1))

    PAYMENT_JOB.run_to_completion(bank.services)

    queues = sorted(message.queue for message in bank.list_records(OutboxMessage))
    assert queues == [Queue.BATCH_PAYMENTS, Queue.PAYMENTS]
