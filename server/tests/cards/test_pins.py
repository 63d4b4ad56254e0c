import pytest
from structlog.testing import capture_logs

from dev.gateways.cards import CardStandIn
from kervan.gateways.http import GatewayError
from kervan.tables import load_metadata
from tests.support.bank import get_error, get_wrong_code

PIN = "7395"


@pytest.fixture
def sent_pins(monkeypatch):
    pins = []
    monkeypatch.setattr(CardStandIn, "set_pin", lambda _, *arguments: pins.append(arguments))
    return pins


@pytest.fixture
def proof(client, credit_card):
    return client.request_proof(f"/cards/{credit_card.id}/pin/challenge")


def set_pin(client, card, proof, pin=PIN):
    return client.post(f"/cards/{card.id}/pin", {**proof, "pin": pin})


def list_stored_values(bank):
    with bank.services.engine.connect() as connection:
        for table in load_metadata().tables.values():
            for row in connection.execute(table.select()):
                yield from row


def test_pin_is_sent_to_the_core_service(client, credit_card, proof, sent_pins):
    response = set_pin(client, credit_card, proof)

    assert response.status_code == 204
    assert sent_pins == [(credit_card.card_token, PIN)]


@pytest.mark.parametrize("pin", ["0000", "7777", "0123", "1234", "7890", "4321", "9876", "3210"])
def test_equal_or_consecutive_digits_are_refused(client, credit_card, proof, pin):
    assert get_error(set_pin(client, credit_card, proof, pin)) == (422, "weak_pin")


@pytest.mark.parametrize("pin", ["739", "73955", "73a5", "٧٣٩٥", "7395\n", 7395])
def test_pin_must_be_four_ascii_digits(client, credit_card, proof, pin):
    assert get_error(set_pin(client, credit_card, proof, pin)) == (422, "invalid_request")


def test_refused_pin_leaves_the_code_usable(client, credit_card, proof):
    set_pin(client, credit_card, proof, "1111")

    assert set_pin(client, credit_card, proof).status_code == 204


def test_wrong_code_sends_no_pin(client, credit_card, proof, sent_pins):
    response = set_pin(client, credit_card, {**proof, "otpCode": get_wrong_code(proof["otpCode"])})

    assert get_error(response) == (422, "otp_invalid")
    assert sent_pins == []


def test_code_for_one_card_is_invalid_for_another(client, holder, proof):
    assert get_error(set_pin(client, holder.debit_card, proof)) == (422, "otp_expired")


def test_change_notifies_the_holder(bank, holder, client, credit_card, proof):
    set_pin(client, credit_card, proof)

    [notification] = bank.list_notifications(holder.user)
    assert notification.title["tr"] == "Kart şifreniz değişti"


def test_core_service_outage_reports_no_change(
    bank, holder, client, credit_card, proof, monkeypatch
):
    def raise_timeout(*_):
        raise GatewayError("timeout")

    monkeypatch.setattr(CardStandIn, "set_pin", raise_timeout)

    assert get_error(set_pin(client, credit_card, proof)) == (503, "service_unavailable")
    assert bank.list_notifications(holder.user) == []


def test_code_still_works_after_a_core_service_outage(client, credit_card, proof, monkeypatch):
    def raise_timeout(*_):
        raise GatewayError("timeout")

    with monkeypatch.context() as outage:
        outage.setattr(CardStandIn, "set_pin", raise_timeout)
        set_pin(client, credit_card, proof)

    assert set_pin(client, credit_card, proof).is_success


def test_pin_is_in_neither_the_database_nor_the_logs(bank, client, credit_card, proof):
    with capture_logs() as log_entries:
        set_pin(client, credit_card, proof)

    # The quotes prevent a match with the same digits inside a random id.
    recorded_text = repr([*list_stored_values(bank), *log_entries])
    assert log_entries
    assert f"'{PIN}'" not in recorded_text
    assert f'"{PIN}"' not in recorded_text
