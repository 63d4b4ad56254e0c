"""A transfer that staff reversed with a correction has `correctedAt` wherever it is read."""

import pytest

from kervan.transfers.models import Transfer
from tests.support.bank import get_error
from tests.support.identity import reset_password
from tests.support.staff import correct_entry_of, sign_in_staff
from tests.support.statements import record_statements
from tests.support.transfers import create_schedule, set_local_time


@pytest.fixture
def transfer(bank, sender, client):
    sent = client.send_transfer(sender.account, "200.00").json()
    bank.run_worker()
    return sent


def request_correction(bank, transfer_id):
    [transfer] = bank.list_records(Transfer, Transfer.id == transfer_id)
    sign_in_staff(bank).post(f"/staff/entries/{transfer.entry_id}/correction", reason="Fraud")


def get_transfer(client, transfer_id):
    return client.get(f"/transfers/{transfer_id}").json()


def test_detail_has_the_correction_time_and_keeps_its_status(bank, client, transfer):
    set_local_time(bank, "2027-02-03T12:30")

    correct_entry_of(bank, transfer["id"])

    detail = get_transfer(bank.sign_in(client.user), transfer["id"])
    assert (detail["status"], detail["correctedAt"]) == ("sent", "2027-02-03T09:30:00Z")


def test_havale_has_a_correction_time(bank, sender, client):
    recipient_iban = bank.create_individual().account.iban
    havale = client.send_transfer(sender.account, "200.00", recipient_iban).json()

    correct_entry_of(bank, havale["id"])

    assert get_transfer(client, havale["id"])["correctedAt"] is not None


def test_history_marks_only_the_corrected_transfer(bank, sender, client, transfer):
    client.send_transfer(sender.account, "1.00")

    correct_entry_of(bank, transfer["id"])

    items = client.get("/transfers").json()["items"]
    assert [item["id"] for item in items if item["correctedAt"]] == [transfer["id"]]


@pytest.mark.parametrize(("group", "expected"), [("sent", ["1.00"]), ("unsuccessful", ["200.00"])])
def test_corrected_transfer_moves_to_the_unsuccessful_group(
    bank, sender, client, transfer, group, expected
):
    client.send_transfer(sender.account, "1.00")

    correct_entry_of(bank, transfer["id"])

    items = client.get("/transfers", group=group).json()["items"]
    assert [item["amount"] for item in items] == expected


def test_corrected_transfer_does_not_count_against_the_daily_limit(bank, sender, client, transfer):
    client.send_transfer(sender.account, "1.00")

    correct_entry_of(bank, transfer["id"])

    assert client.get("/transfer-limit").json()["usedToday"] == "1.00"


def test_corrected_transfer_adds_no_recent_recipient(bank, client, transfer):
    correct_entry_of(bank, transfer["id"])

    assert client.get("/recipients").json()["items"] == []


def test_unapproved_correction_does_not_mark_the_transfer(bank, client, transfer):
    request_correction(bank, transfer["id"])

    assert get_transfer(client, transfer["id"])["correctedAt"] is None


def test_returned_transfer_is_not_marked_as_corrected(bank, client, transfer):
    bank.send_callback("/core/payments/returns", {"reference": transfer["reference"]})

    detail = get_transfer(client, transfer["id"])
    assert (detail["status"], detail["correctedAt"]) == ("failed", None)


def test_scheduled_run_has_its_transfers_correction_time(bank, sender, client):
    schedule = create_schedule(client, sender.account)
    set_local_time(bank, "2027-02-03T09:00")
    bank.run_worker()
    [transfer] = bank.list_records(Transfer)

    correct_entry_of(bank, transfer.id)

    detail = bank.sign_in(sender.user).get(f"/scheduled-transfers/{schedule['id']}").json()
    assert detail["runs"][0]["correctedAt"] is not None


def test_sending_a_transfer_does_not_query_corrections(bank, sender, client):
    with record_statements(bank) as statements:
        client.send_transfer(sender.account, "200.00").raise_for_status()

    assert [text for text in statements if "corrected_at" in text] == []


def test_recipient_of_a_corrected_transfer_is_not_exempt_in_a_security_period(bank):
    owner = bank.create_individual("100000.00")
    client = bank.sign_in(owner.user)
    client.send_transfer(owner.account, "1.00")
    fraudulent = client.send_transfer(owner.account, "200.00").json()
    bank.run_worker()
    correct_entry_of(bank, fraudulent["id"])
    bank.clock.advance_time(minutes=1)
    reset_password(bank, owner.user)

    response = bank.sign_in(owner.user).create_draft(owner.account, "10000.01")

    assert get_error(response) == (422, "security_period_limit_exceeded")


def get_latest_havale_line(bank, individual):
    client = bank.sign_in(individual.user)
    path = f"/accounts/{individual.account.id}/statements"
    line = next(item for item in client.get(path).json()["items"] if item["kind"] == "havale")
    return client.get(f"{path}/{line['id']}").json()


def test_corrected_credit_is_marked_and_cannot_be_sent_back(bank, sender, client):
    recipient = bank.create_individual()
    havale = client.send_transfer(sender.account, "200.00", recipient.account.iban).json()

    correct_entry_of(bank, havale["id"])

    line = get_latest_havale_line(bank, recipient)
    assert (line["correctedAt"] is not None, line["isCounterpartyPayable"]) == (True, False)


def test_correction_does_not_mark_another_line_of_the_account(bank, sender, client):
    recipient = bank.create_individual()
    havale = client.send_transfer(sender.account, "200.00", recipient.account.iban).json()
    client.send_transfer(sender.account, "1.00", recipient.account.iban)

    correct_entry_of(bank, havale["id"])

    assert get_latest_havale_line(bank, recipient)["correctedAt"] is None
