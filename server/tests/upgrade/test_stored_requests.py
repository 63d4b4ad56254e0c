"""An idempotency key that the first release stored replays its response without executing again."""

import json
from pathlib import Path

import pytest

from kervan.auth.models import User
from kervan.ledger.models import Posting
from tests.support.upgrade import find_record

REQUESTS_PATH = Path(__file__).with_name("stored_requests.jsonl")
STORED_REQUESTS = [json.loads(line) for line in REQUESTS_PATH.read_text("utf-8").splitlines()]


def replay_request(bank, stored):
    client = bank.sign_in(find_record(bank, User, User.id == stored["userId"]))
    return client.post(stored["path"], stored["body"], idempotency_key=stored["key"])


def select_released_fields(actual, expected):
    """Return `actual` without the fields that were added since `expected` was written."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: select_released_fields(actual.get(key), expected[key]) for key in expected}
    return actual


@pytest.mark.parametrize("stored", STORED_REQUESTS, ids=lambda stored: stored["path"].split("/")[1])
def test_stored_key_replays_its_response(bank, stored):
    response = replay_request(bank, stored)

    assert response.status_code == 200, response.text
    assert select_released_fields(response.json(), stored["response"]) == stored["response"]


def test_replays_move_no_money(bank):
    expected_count = len(bank.list_records(Posting))

    for stored in STORED_REQUESTS:
        replay_request(bank, stored)

    assert len(bank.list_records(Posting)) == expected_count
