from contextlib import contextmanager
from datetime import date
from decimal import Decimal

import pytest

from dev import qr_codes
from dev.gateways.movements import MovementStandIn
from dev.gateways.payments import PaymentStandIn
from dev.gateways.sms import SmsStandIn
from dev.gateways.terminals import TerminalStandIn
from kervan.common.audit import AuditEvent
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.jobs.parking import IS_PARKED, MAX_PERMANENT_ATTEMPT_COUNT
from kervan.gateways.http import GatewayError
from kervan.gateways.movements import MovementChannel
from kervan.notifications.sending import enqueue_sms
from kervan.reconciliation.service import reconcile_day
from kervan.transfers import execution as transfer_execution
from kervan.transfers.models import Transfer
from tests.support.bank import run_in_parallel
from tests.support.qr import pay_merchant, start_session
from tests.support.staff import get_page_text, sign_in_staff
from tests.support.transfers import list_core_payments, list_notification_titles, set_local_time

SMS_TEXT = "Kartınız şubeye ulaştı."


@contextmanager
def fail_calls(owner, name):
    def raise_gateway_error(*_):
        raise GatewayError("the request was refused", 422)

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(owner, name, raise_gateway_error)
        yield


def park_messages(bank, owner, name):
    with fail_calls(owner, name):
        for _ in range(MAX_PERMANENT_ATTEMPT_COUNT):
            bank.run_worker()
            bank.clock.advance_time(seconds=30)
    return bank.list_records(OutboxMessage, IS_PARKED)


def send_action(staff, message, action):
    return staff.post(f"/staff/parked/{message.id}/{action}")


def list_differences(bank):
    return reconcile_day(bank.services, date(2027, 2, 1)).differences


@pytest.fixture
def payment(bank, customer, client):
    client.send_transfer(customer.account, "100.00")
    [message] = park_messages(bank, PaymentStandIn, "submit_payment")
    return message


@pytest.fixture
def sms(bank, customer):
    bank.run_function(enqueue_sms, customer.user.phone, SMS_TEXT)
    [message] = park_messages(bank, SmsStandIn, "send_sms")
    return message


def test_page_shows_a_payment_with_its_customer_and_cause(staff, payment):
    assert (
        f"{payment.reference} Elif Yıldız 100.00 TRY → Mehmet Işık Request not accepted HTTP 422"
        in get_page_text(staff.get("/staff/parked"))
    )


def test_page_omits_the_text_of_an_sms(staff, sms):
    assert SMS_TEXT not in get_page_text(staff.get("/staff/parked"))


def test_parked_payment_is_a_difference_until_it_is_retried(bank, staff, payment):
    assert [item.reference for item in list_differences(bank)] == [payment.reference]

    send_action(staff, payment, "retry")
    bank.run_worker()

    assert list_differences(bank) == []


def test_retry_all_sends_every_payment(bank, staff, customer, client):
    for _ in range(2):
        client.send_transfer(customer.account, "100.00")
    park_messages(bank, PaymentStandIn, "submit_payment")

    staff.post("/staff/parked/retry-all")
    bank.run_worker()

    assert len(list_core_payments(bank)) == 2


def test_retried_job_row_is_processed(bank, customer):
    set_local_time(bank, "2027-02-01T18:00")
    bank.sign_in(customer.user).send_transfer(customer.account, "100.00", type="eft")
    set_local_time(bank, "2027-02-02T10:00")
    [message] = park_messages(bank, transfer_execution, "capture_hold")

    send_action(sign_in_staff(bank), message, "retry")
    bank.run_worker()

    assert [transfer.status for transfer in bank.list_records(Transfer)] == ["sent"]


def test_refund_returns_the_amount_and_fee(bank, staff, customer, payment):
    send_action(staff, payment, "refund")

    assert bank.get_balance(customer.account) == "1000.00"
    assert "Your transfer was returned" in list_notification_titles(bank, customer.user)
    assert list_differences(bank) == []


def test_refund_is_audited_for_the_customer(bank, staff, customer, payment):
    send_action(staff, payment, "refund")

    [event] = bank.list_records(AuditEvent, AuditEvent.action == "parked_work.refunded")
    assert (event.actor_id, event.customer_id) == (staff.user.id, customer.customer.id)


def test_payment_that_the_core_made_is_closed_without_a_refund(bank, staff, customer, payment):
    core = bank.services.gateways.movements
    core.record_payment(payment.reference, MovementChannel.INTERBANK, Decimal("100.00"))

    page_text = get_page_text(staff.follow_redirect(send_action(staff, payment, "refund")))

    assert "it was not refunded" in page_text
    assert "Nothing is parked" in page_text
    assert bank.get_balance(customer.account) == "891.63"


def test_transfer_that_the_core_made_is_no_longer_in_progress(bank, staff, payment):
    core = bank.services.gateways.movements
    core.record_payment(payment.reference, MovementChannel.INTERBANK, Decimal("100.00"))

    send_action(staff, payment, "refund")

    assert [transfer.is_awaiting_core for transfer in bank.list_records(Transfer)] == [False]


def test_qr_payment_that_the_core_made_is_no_longer_in_progress(bank, staff, customer, client):
    session = start_session(client, qr_codes.encode_sale_code(Decimal("150.50")))
    pay_merchant(client, session, customer.debit_card)
    [message] = park_messages(bank, TerminalStandIn, "submit_order")
    core = bank.services.gateways.movements
    core.record_payment(message.reference, MovementChannel.CARD, Decimal("150.50"))

    send_action(staff, message, "refund")

    assert client.get(f"/qr/sessions/{session['id']}").json()["isAccepted"] is True


def test_nothing_is_refunded_when_the_cancellation_call_fails(bank, staff, customer, payment):
    with fail_calls(MovementStandIn, "cancel_movement"):
        page_text = get_page_text(send_action(staff, payment, "refund"))

    assert "nothing was refunded" in page_text
    assert payment.reference in page_text
    assert bank.get_balance(customer.account) == "891.63"


def test_parallel_refunds_and_retries_reconcile(bank, staff, customer, payment):
    run_in_parallel(lambda action: send_action(staff, payment, action), ["refund", "retry"] * 2)
    bank.run_worker()

    assert bank.get_balance(customer.account) in ("1000.00", "891.63")
    assert list_differences(bank) == []


def test_action_from_a_stale_page_is_explained(staff, payment):
    send_action(staff, payment, "retry")

    assert "Another employee has just dealt" in get_page_text(send_action(staff, payment, "refund"))


def test_qr_payment_is_refunded(bank, staff, customer, client):
    session = start_session(client, qr_codes.encode_sale_code(Decimal("150.50")))
    pay_merchant(client, session, customer.debit_card)
    [message] = park_messages(bank, TerminalStandIn, "submit_order")

    send_action(staff, message, "refund")

    assert bank.get_balance(customer.account) == "1000.00"
    assert list_differences(bank) == []


def test_sms_can_be_discarded(bank, staff, sms):
    send_action(staff, sms, "discard")

    assert bank.list_records(OutboxMessage) == []


def test_payment_cannot_be_discarded(staff, payment):
    assert send_action(staff, payment, "discard").status_code == 409


def test_sms_cannot_be_refunded(staff, sms):
    assert send_action(staff, sms, "refund").status_code == 409
