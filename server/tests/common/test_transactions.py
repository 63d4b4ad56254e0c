"""Timeouts, lost connections and deadlocks on the async engine that serves requests."""

import asyncio
from contextlib import contextmanager

import asyncmy
import pytest
from sqlalchemy import func, select, text

from kervan.common.database.transaction import Transaction
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.models import Account
from tests.support.bank import get_error, run_in_parallel


def run_as_request(bank, function, *args):
    return bank.client.portal.call(bank.services.run_in_transaction, function, *args)


@contextmanager
def time_out_on_account_lock(bank, account, monkeypatch):
    with bank.services.engine.connect() as connection, monkeypatch.context() as patch:
        connection.execute(select(Account.id).where(Account.id == account.id).with_for_update())
        patch.setattr(bank.services.settings, "database_timeout_seconds", 0.2)
        yield


@pytest.fixture
def individual(bank):
    return bank.create_individual("1000.00")


def test_transaction_past_its_timeout_is_503(bank, individual, monkeypatch):
    client = bank.sign_in(individual.user)
    body = client.prepare_transfer(individual.account, "100.00")

    with time_out_on_account_lock(bank, individual.account, monkeypatch):
        response = client.post("/transfers", body)

    assert get_error(response) == (503, "service_unavailable")


def test_transfer_that_timed_out_is_paid_once_by_its_retry(bank, individual, monkeypatch):
    client = bank.sign_in(individual.user)
    body = client.prepare_transfer(individual.account, "100.00")
    with time_out_on_account_lock(bank, individual.account, monkeypatch):
        client.post("/transfers", body, idempotency_key="key")

    response = client.post("/transfers", body, idempotency_key="key")

    assert response.json()["status"] == "sent"
    assert bank.get_balance(individual.account) == "891.63"


def test_transaction_past_its_timeout_releases_its_connection(bank, individual, monkeypatch):
    with (
        time_out_on_account_lock(bank, individual.account, monkeypatch),
        pytest.raises(TimeoutError),
    ):
        run_as_request(bank, lock_accounts, [individual.account.id])

    assert bank.services.request_engine.pool.checkedout() == 0


def test_timeout_during_a_rollback_releases_the_connection(bank, monkeypatch):
    def fail_after_a_statement(transaction):
        transaction.execute(select(1))
        raise ValueError("the function failed")

    async def wait_forever(_):
        await asyncio.Event().wait()

    run_as_request(bank, Transaction.execute, select(1))
    monkeypatch.setattr(bank.services.settings, "database_timeout_seconds", 0.2)
    monkeypatch.setattr(asyncmy.Connection, "rollback", wait_forever)

    with pytest.raises(TimeoutError):
        run_as_request(bank, fail_after_a_statement)

    assert bank.services.request_engine.pool.checkedout() == 0


def test_failed_transaction_is_rolled_back(bank, individual):
    def rename_and_fail(transaction):
        transaction.update_record(Account, individual.account, name="Birikim")
        raise ValueError("the function failed")

    with pytest.raises(ValueError, match="the function failed"):
        run_as_request(bank, rename_and_fail)

    assert run_as_request(bank, Transaction.get_record, Account, individual.account.id).name is None


def test_request_after_a_lost_connection_succeeds(bank):
    bank.client.portal.call(bank.services.request_engine.dispose)
    connection_id = run_as_request(bank, Transaction.execute, select(func.connection_id())).scalar()
    with bank.services.engine.connect() as connection:
        connection.exec_driver_sql(f"KILL {connection_id}")

    statuses = [bank.client.get("/ready").status_code for _ in range(2)]

    assert statuses == [503, 204]


def test_connection_reset_during_its_handshake_is_503(bank, monkeypatch):
    async def fail_to_connect(**_):
        raise RuntimeError("Transport does not expose socket instance")

    bank.client.portal.call(bank.services.request_engine.dispose)
    monkeypatch.setattr(asyncmy, "connect", fail_to_connect)

    assert get_error(bank.client.get("/ready")) == (503, "service_unavailable")


def test_deadlock_in_a_request_is_retried(bank):
    account_ids = [bank.create_individual().account.id for _ in range(2)]
    attempts = []

    def lock_in_order(transaction, ordered_ids):
        lock_accounts(transaction, ordered_ids[:1])
        attempts.append(ordered_ids)
        # Each SELECT yields to the other transaction, until both hold their first lock.
        while len(attempts) < 2:
            transaction.execute(select(1))
        lock_accounts(transaction, ordered_ids[1:])

    run_in_parallel(
        lambda ordered_ids: run_as_request(bank, lock_in_order, ordered_ids),
        [account_ids, account_ids[::-1]],
    )

    assert len(attempts) > 2


def test_lock_wait_ends_before_the_request_times_out(bank):
    statement = text("SELECT @@innodb_lock_wait_timeout")

    lock_timeout_seconds = run_as_request(bank, Transaction.execute, statement).scalar_one()

    assert lock_timeout_seconds < bank.services.settings.database_timeout_seconds
