from collections import Counter

import pytest

from kervan.accounts.service import create_account
from kervan.auth.models import Role
from kervan.common.money import Currency
from tests.support.bank import get_error, run_in_parallel
from tests.support.devices import activate_phone
from tests.support.identity import reset_password
from tests.support.markets import publish_prices
from tests.support.transfers import set_local_time

LIMIT_EXCEEDED = (422, "daily_transfer_limit_exceeded")


def set_limit(client, limit, proof=None):
    return client.put("/transfer-limit", {"limit": limit, "proof": proof})


def request_limit_proof(client, limit):
    return client.request_proof("/transfer-limit/challenge", {"limit": limit})


def test_usage_excludes_the_fee(sender, client):
    set_limit(client, "100.00")
    client.send_transfer(sender.account, "60.00")

    expected = {"limit": "100.00", "usedToday": "60.00", "remaining": "40.00"}
    assert client.get("/transfer-limit").json() == expected


def test_transfer_above_the_remaining_limit_is_rejected(sender, client):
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


def test_usage_resets_at_midnight_in_istanbul(bank, sender, client):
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


def test_decreasing_the_limit_requires_no_code(client):
    set_limit(client, "100.00")

    assert set_limit(client, "50.00").json()["limit"] == "50.00"


@pytest.mark.parametrize("limit", ["100.01", None])
def test_increasing_the_limit_without_a_code_is_rejected(client, limit):
    set_limit(client, "100.00")

    assert get_error(set_limit(client, limit)) == (422, "limit_code_required")


def increase_limit(client, limit):
    return set_limit(client, limit, request_limit_proof(client, limit))


def increase_limit_with_phone(client, limit):
    phone = activate_phone(client)
    challenge = client.post("/transfer-limit/challenge", {"limit": limit})
    return set_limit(client, limit, phone.sign_challenge(challenge))


def get_limit_after(bank, user, hours):
    bank.clock.advance_time(hours=hours)
    return bank.sign_in(user).get("/transfer-limit").json()["limit"]


def test_transfer_above_the_default_limit_is_rejected(bank):
    sender = bank.create_individual("600000.00")

    response = bank.sign_in(sender.user).create_draft(sender.account, "500000.01")

    assert get_error(response) == LIMIT_EXCEEDED


@pytest.mark.parametrize(("hours", "expected"), [(23.9, "500000.00"), (24, "600000.00")])
def test_increase_by_sms_takes_effect_after_24_hours(bank, sender, client, hours, expected):
    increase_limit(client, "600000.00")

    assert get_limit_after(bank, sender.user, hours) == expected


def test_increase_from_the_active_phone_takes_effect_immediately(client):
    assert increase_limit_with_phone(client, "600000.00").json()["limit"] == "600000.00"


def test_increase_from_the_active_phone_is_delayed_by_a_security_period(bank, sender):
    reset_password(bank, sender.user)

    response = increase_limit_with_phone(bank.sign_in(sender.user), "600000.00")

    assert response.json()["limit"] == "500000.00"


def test_pending_increase_is_delayed_by_a_later_security_period(bank, sender, client):
    increase_limit(client, "600000.00")
    bank.clock.advance_time(hours=12)
    reset_password(bank, sender.user)

    assert get_limit_after(bank, sender.user, hours=13) == "500000.00"


def test_decreasing_the_limit_cancels_a_pending_increase(bank, sender, client):
    increase_limit(client, "600000.00")
    set_limit(client, "100.00")

    assert get_limit_after(bank, sender.user, hours=25) == "100.00"


def test_null_requests_the_maximum_limit(client):
    assert increase_limit(client, None).json()["pendingRise"]["limit"] == "5000000.00"


def test_limit_above_the_maximum_is_rejected(client):
    response = client.post("/transfer-limit/challenge", {"limit": "5000000.01"})

    assert get_error(response) == (422, "limit_above_maximum")


def test_code_for_one_limit_does_not_set_another(client):
    set_limit(client, "100.00")

    response = set_limit(client, "9000.00", request_limit_proof(client, "200.00"))

    assert get_error(response) == (422, "otp_expired")


def test_company_user_has_no_own_limit(bank):
    admin = bank.sign_in(bank.create_company().users[Role.ADMIN])

    assert get_error(set_limit(admin, "100.00")) == (403, "forbidden")
