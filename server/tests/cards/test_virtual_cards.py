from unittest.mock import Mock

import pytest
from stdnum import luhn

from dev.gateways.cards import CardStandIn
from kervan.gateways.http import GatewayError
from tests.support import cards
from tests.support.bank import get_error, get_wrong_code
from tests.support.cards import authorize_purchase, get_card, get_decline_reason


@pytest.fixture
def virtual_card(bank, client, credit_card):
    return cards.create_virtual_card(bank, client, credit_card, "500.00")


def test_virtual_card_is_billed_to_its_primary_card(bank, sign_in, credit_card, virtual_card):
    authorize_purchase(bank, virtual_card, "400.00", channel="online")

    cards.run_worker_on(bank, "2027-03-02")

    card = get_card(sign_in(), credit_card)
    assert (card["billing"]["latestStatement"]["charges"], card["rewardPoints"]) == (
        "400.00",
        "1.00",
    )


@pytest.mark.parametrize(
    ("day", "expected"), [("2027-02-28", "spending_limit_exceeded"), ("2027-03-01", None)]
)
def test_spending_limit_is_monthly(bank, virtual_card, day, expected):
    authorize_purchase(bank, virtual_card, "400.00", channel="online")
    cards.set_date(bank, day)

    assert get_decline_reason(bank, virtual_card, "100.01", channel="online") == expected


def test_changed_limit_applies_at_once(bank, client, virtual_card):
    body = {"name": "Oyun", "monthlyLimit": "5.00"}
    client.put(f"/cards/{virtual_card.id}/virtual-settings", body)

    assert get_decline_reason(bank, virtual_card, channel="online") == "spending_limit_exceeded"


def test_chip_purchase_with_a_virtual_card_is_declined(bank, virtual_card):
    assert get_decline_reason(bank, virtual_card) == "channel_unavailable"


def test_virtual_card_closes_with_its_primary_card(bank, client, credit_card, virtual_card):
    client.post(f"/cards/{credit_card.id}/close")

    assert get_decline_reason(bank, virtual_card, channel="online") == "card_closed"


def test_repeated_request_issues_one_card(bank, client, credit_card):
    body = {"name": "Oyun", "monthlyLimit": "5.00"}

    for _ in range(2):
        client.post(f"/cards/{credit_card.id}/virtual-cards", body, idempotency_key="K1")

    assert len(bank.services.store.list_values("cards")) == 1


def test_confirmed_request_returns_the_number_uncached(client, virtual_card):
    proof = client.request_proof(f"/cards/{virtual_card.id}/number/challenge")

    response = client.post(f"/cards/{virtual_card.id}/number", proof)

    assert luhn.is_valid(response.json()["cardNumber"])
    assert response.headers["cache-control"] == "no-store"


def test_wrong_code_returns_no_number(client, virtual_card):
    proof = client.request_proof(f"/cards/{virtual_card.id}/number/challenge")
    proof["otpCode"] = get_wrong_code(proof["otpCode"])

    assert get_error(client.post(f"/cards/{virtual_card.id}/number", proof)) == (422, "otp_invalid")


def test_physical_cards_number_is_never_shown(client, credit_card):
    response = client.post(f"/cards/{credit_card.id}/number/challenge")

    assert get_error(response) == (409, "card_feature_unavailable")


def test_code_stays_usable_when_the_core_service_fails(monkeypatch, client, virtual_card):
    path = f"/cards/{virtual_card.id}/number"
    proof = client.request_proof(f"{path}/challenge")
    with monkeypatch.context() as patch:
        patch.setattr(CardStandIn, "fetch_secrets", Mock(side_effect=GatewayError("timeout")))
        failure = client.post(path, proof)

    assert (failure.status_code, client.post(path, proof).status_code) == (503, 200)
