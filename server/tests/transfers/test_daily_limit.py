from collections import Counter

import pytest

from kervan.accounts.service import create_account
from kervan.auth.models import Role
from kervan.common.money import Currency
from tests.support.bank import get_error, run_in_parallel
from tests.support.markets import publish_prices
from tests.support.transfers import set_local_time

LIMIT_EXCEEDED = (422, "daily_transfer_limit_exceeded")


def set_limit(client, limit, proof=None):
    return client.put("/transfer-limit", {"limit": limit, "proof": proof})


def request_limit_proof(client, limit):
    return client.request_proof("/transfer-limit/challenge", {"limit": limit})


def test_usage_leaves_out_the_fee(sender, client):
    set_limit(client, "100.00")
    client.send_transfer(sender.account, "60.00")

    expected = {"limit": "100.00", "usedToday": "60.00", "remaining": "40.00"}
    assert client.get("/transfer-limit").json() == expected


def test_transfer_above_the_remaining_limit_is_refused(sender, client):
    set_limit(client, "100.00")
    client.send_transfer(sender.account, "60.00")

    response = client.create_draft(sender.account, "40.01")

    assert get_error(response) == LIMIT_EXCEEDED
    assert response.json()["values"]["remaining"] == "40.00"


def test_limit_set_after_the_draft_still_applies(sender, client):
    body = client.prepare_transfer(sender.account, "200.00")
    set_limit(client, "100.00")

    assert get_error(client.post("/transfers", body)) == LIMIT_EXCEEDED


def test_parallel_transfers_stay_within_the_limit(sender, client):
    set_limit(client, "100.00")
    bodies = [client.prepare_transfer(sender.account, "25.00") for _ in range(10)]

    responses = run_in_parallel(lambda body: client.post("/transfers", body), bodies)

    assert Counter(response.status_code for response in responses) == {200: 4, 422: 6}


def test_limit_starts_again_at_midnight_in_istanbul(bank, sender, client):
    set_limit(client, "100.00")
    client.send_transfer(sender.account, "100.00")
    set_local_time(bank, "2027-02-02T00:00")

    assert bank.sign_in(sender.user).send_transfer(sender.account, "100.00").status_code == 200


def test_transfer_to_an_own_account_is_free_and_not_limited(bank, sender, client):
    second_account = bank.run_function(create_account, sender.customer.id, Currency.TRY)
    set_limit(client, "100.00")

    client.send_transfer(sender.account, "500.00", second_account.iban)

    assert bank.get_balance(second_account) == "500.00"


def test_another_currency_counts_at_its_try_value(bank, sender, client):
    publish_prices(bank, USD=("50", "51"))
    bank.deposit_cash(sender.accounts[Currency.USD], "10.00")
    iban = bank.create_individual().accounts[Currency.USD].iban
    set_limit(client, "100.00")

    response = client.create_draft(sender.accounts[Currency.USD], "2.01", iban)

    assert get_error(response) == LIMIT_EXCEEDED


def test_lowering_needs_no_code(client):
    set_limit(client, "100.00")

    assert set_limit(client, "50.00").json()["limit"] == "50.00"


@pytest.mark.parametrize("limit", ["100.01", None])
def test_raising_or_removing_without_a_code_is_refused(client, limit):
    set_limit(client, "100.00")

    assert get_error(set_limit(client, limit)) == (422, "limit_code_required")


@pytest.mark.parametrize("limit", ["200.00", None])
def test_code_raises_or_removes_the_limit(client, limit):
    set_limit(client, "100.00")

    response = set_limit(client, limit, request_limit_proof(client, limit))

    assert response.json()["limit"] == limit


def test_code_for_one_limit_does_not_set_another(client):
    set_limit(client, "100.00")

    response = set_limit(client, "9000.00", request_limit_proof(client, "200.00"))

    assert get_error(response) == (422, "otp_expired")


def test_company_user_has_no_own_limit(bank):
    admin = bank.sign_in(bank.create_company().users[Role.ADMIN])

    assert get_error(set_limit(admin, "100.00")) == (403, "forbidden")
