from datetime import timedelta

from sqlalchemy import literal, select, union_all

from kervan.auth.models import Role
from kervan.bulk_payments.jobs import PAYMENT_JOB
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.jobs.parking import IS_PARKED
from kervan.common.jobs.record_jobs import RecordJob
from kervan.ledger.models import Account
from tests.support.bulk_payments import HEADER, submit_file


def create_job(record_ids, process_record):
    due_records = union_all(*(select(literal(item)) for item in record_ids))
    return RecordJob(
        "test", lambda _: due_records, lambda _, item: process_record(item), timedelta(0)
    )


def test_record_that_two_workers_find_is_queued_once(bank):
    job = create_job("ab", print)

    job.run(bank.services)
    job.run(bank.services)

    assert sorted(message.subject_id for message in bank.list_records(OutboxMessage)) == ["a", "b"]


def test_failing_record_is_parked_and_stops_no_other(bank):
    attempts = []

    def process_record(record_id):
        attempts.append(record_id)
        if record_id == "a":
            raise RuntimeError("a defect")

    for _ in range(5):
        create_job("ab", process_record).run_to_completion(bank.services)
        bank.clock.advance_time(minutes=1)

    assert (attempts.count("a"), attempts.count("b")) == (3, 5)
    assert [item.subject_id for item in bank.list_records(OutboxMessage, IS_PARKED)] == ["a"]


def test_partly_processed_record_is_processed_again(bank):
    results = [False, True, True]

    create_job("a", lambda _: results.pop()).run_to_completion(bank.services)

    assert results == []


def test_locked_recipient_delays_only_its_own_payroll_row(bank):
    company = bank.create_company()
    locked, free = (bank.create_individual("0").account for _ in range(2))
    rows = "".join(f"Elif Yıldız,{account.iban},100.00,\n" for account in (locked, free))
    submit_file(bank.sign_in(company.users[Role.ADMIN]), company.account, (HEADER + rows).encode())

    with bank.services.engine.connect() as connection:
        connection.execute(select(Account.id).where(Account.id == locked.id).with_for_update())
        PAYMENT_JOB.run_to_completion(bank.services)
        balances_while_locked = [bank.get_balance(account) for account in (locked, free)]
    PAYMENT_JOB.run_to_completion(bank.services)

    assert (balances_while_locked, bank.get_balance(locked)) == (["0.00", "100.00"], "100.00")
