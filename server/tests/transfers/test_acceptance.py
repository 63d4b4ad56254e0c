"""A payment is `sent` or `completed` immediately, and `isAccepted` once its gateway responds."""

import pytest
from sqlalchemy import update

from dev import qr_codes
from dev.gateways.payments import PaymentStandIn
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.transfers.models import Transfer
from tests.support.qr import pay_merchant, start_session
from tests.support.transfers import (
    list_notification_titles,
    raise_outage,
    run_migration_statement,
    set_local_time,
)


@pytest.fixture
def core_outage(monkeypatch):
    monkeypatch.setattr(PaymentStandIn, "submit_payment", raise_outage)
    return monkeypatch


def get_status_and_acceptance(client, transfer):
    current = client.get(f"/transfers/{transfer['id']}").json()
    return current["status"], current["isAccepted"]


def test_havale_is_accepted_immediately(bank, sender, client):
    response = client.send_transfer(sender.account, "1.00", bank.create_individual().account.iban)

    assert response.json()["isAccepted"] is True


def test_fast_is_unaccepted_while_the_core_is_down(bank, sender, client, core_outage):
    transfer = client.send_transfer(sender.account, "1.00").json()

    bank.run_worker()

    assert get_status_and_acceptance(client, transfer) == ("sent", False)


def test_fast_is_accepted_once_the_core_recovers(bank, sender, client, core_outage):
    transfer = client.send_transfer(sender.account, "1.00").json()
    bank.run_worker()
    core_outage.undo()
    bank.clock.advance_time(seconds=60)

    bank.run_worker()

    assert get_status_and_acceptance(client, transfer) == ("sent", True)


def test_rejected_fast_is_never_accepted(bank, sender, client):
    transfer = client.send_transfer(sender.account, "1.00", build_iban("00062", "1000000")).json()

    bank.run_worker()

    assert get_status_and_acceptance(client, transfer) == ("failed", False)


def test_queued_eft_sends_no_notification_before_acceptance(bank, sender, core_outage):
    set_local_time(bank, "2027-03-08T14:00")
    bank.sign_in(sender.user).send_transfer(sender.account, "1.00", type="eft")
    set_local_time(bank, "2027-03-12T08:30")

    bank.run_worker()

    assert "Your queued EFT was sent" not in list_notification_titles(bank, sender.user)


def test_merchant_payment_is_accepted_when_the_terminal_responds(bank, sender, client):
    session = start_session(client, qr_codes.encode_sale_code())
    paid = pay_merchant(client, session, sender.debit_card).json()

    bank.run_worker()

    answered = client.get(f"/qr/sessions/{session['id']}").json()
    assert (paid["isAccepted"], answered["isAccepted"]) == (False, True)


def test_migration_marks_only_the_payment_that_is_still_in_the_outbox(bank, sender, client):
    accepted = client.send_transfer(sender.account, "1.00").json()
    bank.run_worker()
    unanswered = client.send_transfer(sender.account, "2.00").json()
    bank.run_function(Transaction.execute, update(Transfer).values(is_awaiting_core=False))

    run_migration_statement(bank, "MARK_UNANSWERED_TRANSFERS")

    assert (
        get_status_and_acceptance(client, accepted),
        get_status_and_acceptance(client, unanswered),
    ) == (
        ("sent", True),
        ("sent", False),
    )
