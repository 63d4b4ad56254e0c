from datetime import timedelta

import pytest
from sqlalchemy import delete

from kervan.auth.models import Permission, Role
from kervan.common.database.transaction import Transaction
from tests.support.bank import get_error, run_in_parallel


@pytest.fixture
def sender(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, sender):
    return bank.sign_in(sender.user)


def resolve_key(client, key, sent_at=None):
    body = {"sentAt": (sent_at or client.bank.clock.time).isoformat()}
    return client.post("/outcomes", body, idempotency_key=key).json()


def test_executed_key_returns_the_stored_response(client, sender):
    body = client.prepare_transfer(sender.account, "100.00")
    transfer = client.post("/transfers", body, idempotency_key="key").json()

    assert resolve_key(client, "key") == {"status": "executed", "response": transfer}


def test_unused_key_stays_not_executed(client):
    statuses = [resolve_key(client, "key")["status"] for _ in range(2)]

    assert statuses == ["not_executed", "not_executed"]


def test_request_after_its_key_was_closed_moves_no_money(bank, client, sender):
    body = client.prepare_transfer(sender.account, "100.00")
    resolve_key(client, "key")

    response = client.post("/transfers", body, idempotency_key="key")

    assert get_error(response) == (409, "idempotency_key_closed")
    assert bank.get_balance(sender.account) == "1000.00"


def test_draft_of_a_closed_key_can_be_sent_under_a_new_key(client, sender):
    body = client.prepare_transfer(sender.account, "100.00")
    resolve_key(client, "key")

    assert client.post("/transfers", body).json()["status"] == "sent"


def test_outcome_agrees_with_a_request_that_races_it(client, sender):
    def race_request(key):
        body = client.prepare_transfer(sender.account, "1.00")
        calls = [
            lambda: client.post("/transfers", body, idempotency_key=key).is_success,
            lambda: resolve_key(client, key)["status"] == "executed",
        ]
        return run_in_parallel(lambda call: call(), calls)

    results = [race_request(f"key-{index}") for index in range(20)]

    assert [is_sent for is_sent, _ in results] == [is_executed for _, is_executed in results]


def test_key_of_another_user_is_not_revealed(bank, client, sender):
    client.post(
        "/transfers", client.prepare_transfer(sender.account, "1.00"), idempotency_key="key"
    )

    other_client = bank.sign_in(bank.create_individual().user)

    assert resolve_key(other_client, "key") == {"status": "not_executed", "response": None}


def test_outcome_is_known_after_access_to_the_account_is_lost(bank):
    company = bank.create_company()
    maker = bank.sign_in(company.users[Role.MAKER])
    maker.post("/transfers", maker.prepare_transfer(company.account, "1.00"), idempotency_key="key")
    bank.run_function(Transaction.execute, delete(Permission))

    assert resolve_key(maker, "key")["status"] == "executed"


def test_request_older_than_the_retention_period_is_expired(bank, client):
    sent_at = bank.clock.time - timedelta(days=30)

    assert resolve_key(client, "key", sent_at)["status"] == "expired"
