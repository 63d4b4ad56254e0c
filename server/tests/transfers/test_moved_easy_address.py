"""A Kolay Adres that moves, changes its holder or is removed after a payment was set up."""

import pytest

from dev.gateways.payments import PaymentStandIn
from kervan.common.identifiers import build_iban
from kervan.scheduled_transfers.models import ScheduledRun
from tests.support.accounts import add_account
from tests.support.bank import OTHER_BANK_IBAN, get_error
from tests.support.transfers import (
    change_schedule,
    create_schedule,
    list_core_payments,
    list_notification_titles,
    mark_account_closed,
    raise_outage,
    run_migration_statement,
    set_easy_address,
    set_local_time,
)

ADDRESS = "5321234567"
NEW_IBAN = build_iban("00064", "77")
RECIPIENT = {"toName": "ME**** IŞ****", "easyAddress": ADDRESS}


@pytest.fixture
def schedule(bank, sender, client):
    set_easy_address(bank, ADDRESS, OTHER_BANK_IBAN, "Mehmet Işık")
    return create_schedule(client, sender.account, frequency="weekly", **RECIPIENT)


@pytest.fixture
def looked_up(bank, client):
    set_easy_address(bank, ADDRESS, OTHER_BANK_IBAN, "Mehmet Işık")
    client.post("/recipients/easy-address-lookup", {"easyAddress": ADDRESS})


def run_worker_on(bank, day):
    set_local_time(bank, f"{day}T09:00")
    bank.run_worker()


def list_paid_ibans(bank):
    return [payment["toIban"] for payment in list_core_payments(bank)]


def list_error_codes(bank):
    return [run.error_code for run in bank.list_records(ScheduledRun)]


def test_draft_uses_the_same_holders_new_iban(bank, sender, client, looked_up):
    set_easy_address(bank, ADDRESS, NEW_IBAN, "MEHMET IŞIK")

    assert client.create_draft(sender.account, "1.00", **RECIPIENT).json()["toIban"] == NEW_IBAN


def test_draft_fails_for_another_holder_with_the_same_mask(bank, sender, client, looked_up):
    set_easy_address(bank, ADDRESS, NEW_IBAN, "Melek Işıl")

    response = client.create_draft(sender.account, "1.00", **RECIPIENT)

    assert get_error(response) == (422, "easy_address_holder_changed")


def test_draft_fails_for_a_removed_address(bank, sender, client, looked_up):
    set_easy_address(bank, ADDRESS, None)

    response = client.create_draft(sender.account, "1.00", **RECIPIENT)

    assert get_error(response) == (422, "easy_address_not_found")


def test_draft_takes_its_name_from_the_directory(sender, client, looked_up):
    draft = client.create_draft(sender.account, "1.00", toName="Zeynep Kaya", easyAddress=ADDRESS)

    assert draft.json()["toName"] == "ME**** IŞ****"


def test_draft_fails_for_another_kervan_customer_with_the_same_name(bank, sender, client):
    previous, namesake = bank.create_individual(), bank.create_individual()
    set_easy_address(bank, ADDRESS, namesake.account.iban, namesake.customer.name)

    response = client.create_draft(sender.account, "1.00", previous.account.iban, **RECIPIENT)

    assert get_error(response) == (422, "easy_address_holder_changed")


def test_run_pays_the_same_holders_new_iban(bank, schedule):
    set_easy_address(bank, ADDRESS, NEW_IBAN, "Mehmet Işık")

    run_worker_on(bank, "2027-02-03")

    assert list_paid_ibans(bank) == [NEW_IBAN]


def test_each_run_resolves_the_address_again(bank, schedule):
    run_worker_on(bank, "2027-02-03")
    set_easy_address(bank, ADDRESS, None)

    run_worker_on(bank, "2027-02-10")

    assert list_error_codes(bank) == [None, "easy_address_not_found"]


def test_run_for_another_holder_pays_nothing_and_notifies(bank, sender, schedule):
    set_easy_address(bank, ADDRESS, NEW_IBAN, "Deniz Aksoy")

    run_worker_on(bank, "2027-02-03")

    assert bank.get_balance(sender.account) == "500.00"
    assert list_notification_titles(bank, sender.user) == ["A scheduled transfer was not sent"]


def test_accepted_new_holder_is_paid_by_the_next_run(bank, sender, schedule):
    set_easy_address(bank, ADDRESS, NEW_IBAN, "Deniz Aksoy")
    run_worker_on(bank, "2027-02-03")

    change_schedule(bank.sign_in(sender.user), schedule, newHolderIban=NEW_IBAN)
    run_worker_on(bank, "2027-02-10")

    assert list_paid_ibans(bank) == [NEW_IBAN]


def test_change_rejects_an_iban_that_the_address_does_not_resolve_to(client, schedule):
    path = f"/scheduled-transfers/{schedule['id']}/changes/challenge"

    assert get_error(client.post(path, {"newHolderIban": NEW_IBAN})) == (409, "schedule_changed")


def test_run_waits_while_the_directory_is_down(bank, schedule, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(PaymentStandIn, "resolve_easy_address", raise_outage)
        run_worker_on(bank, "2027-02-03")
    assert list_error_codes(bank) == []

    run_worker_on(bank, "2027-02-04")

    assert list_paid_ibans(bank) == [OTHER_BANK_IBAN]


def test_closing_its_account_moves_the_address_and_notifies(bank, sender, client):
    account = add_account(bank, sender)
    client.put("/easy-address", {"accountId": account.id})

    client.post(f"/accounts/{account.id}/close")
    bank.run_worker()

    assert client.get("/easy-address").json()["accountId"] == sender.account.id
    assert list_notification_titles(bank, sender.user) == ["Your Kolay Adres was moved"]


def test_closing_another_account_does_not_move_the_address(bank, sender, client):
    linked, closed = add_account(bank, sender), add_account(bank, sender)
    client.put("/easy-address", {"accountId": linked.id})

    client.post(f"/accounts/{closed.id}/close")
    bank.run_worker()

    assert client.get("/easy-address").json()["accountId"] == linked.id


def test_migration_moves_an_address_off_an_account_closed_earlier(bank, sender, client):
    account = add_account(bank, sender)
    client.put("/easy-address", {"accountId": account.id})
    mark_account_closed(bank, account)

    run_migration_statement(bank, "ENQUEUE_ADDRESS_MOVES")
    bank.run_worker()

    assert client.get("/easy-address").json()["accountId"] == sender.account.id
