"""The worker completes the pending work that the first release stored."""

from unittest.mock import Mock

from dev.gateways.terminals import list_orders
from kervan.auth.models import Role
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.common.jobs import scheduler
from kervan.common.jobs.outbox import OutboxMessage
from kervan.ledger.models import Account, AccountStatus, AccountType
from kervan.qr.models import QrSession, QrSessionKind
from kervan.scheduled_transfers.models import ScheduledRun
from kervan.transfers.models import Transfer, TransferStatus
from tests.support.financing import run_worker_at
from tests.support.qr import report_completion
from tests.support.transfers import list_core_payments
from tests.support.upgrade import (
    find_record,
    get_balance_and_blocked,
    sign_in_by_name,
    sign_in_by_role,
)


def list_core_amounts(bank, sender_name):
    transfers = bank.list_records(Transfer, Transfer.from_name == sender_name)
    references = {transfer.reference for transfer in transfers}
    payments = [item for item in list_core_payments(bank) if item["reference"] in references]
    return sorted(payment["amount"] for payment in payments)


def test_outbox_is_empty_after_two_months_of_jobs(bank, monkeypatch):
    logger = Mock()
    monkeypatch.setattr(scheduler, "logger", logger)

    for local_time in (
        "2027-03-01 18:01",
        "2027-03-02 09:00",
        "2027-04-05 09:00",
        "2027-05-05 09:00",
    ):
        run_worker_at(bank, local_time)
    bank.run_worker()

    assert bank.list_records(OutboxMessage) == []
    logger.error.assert_not_called()


def test_undelivered_fast_is_not_shown_as_accepted(bank):
    transfer = find_record(bank, Transfer, Transfer.from_name == "FAST sender")

    response = sign_in_by_name(bank, "FAST sender").get(f"/transfers/{transfer.id}")

    assert (response.json()["status"], response.json()["isAccepted"]) == ("sent", False)


def test_undelivered_fast_reaches_the_core(bank):
    bank.run_worker()

    assert list_core_amounts(bank, "FAST sender") == ["250.00"]
    assert get_balance_and_blocked(sign_in_by_name(bank, "FAST sender")) == ("741.63", "0.00")


def test_queued_eft_is_sent_when_eft_hours_begin(bank):
    run_worker_at(bank, "2027-03-02 08:30")

    assert list_core_amounts(bank, "EFT sender") == ["150000.00"]
    assert get_balance_and_blocked(sign_in_by_name(bank, "EFT sender")) == ("49983.24", "0.00")


def test_queued_eft_can_be_cancelled(bank):
    transfer = find_record(bank, Transfer, Transfer.status == TransferStatus.QUEUED)
    client = sign_in_by_name(bank, "EFT sender")

    client.post(f"/transfers/{transfer.id}/cancel")

    assert get_balance_and_blocked(client) == ("200000.00", "0.00")


def test_half_processed_bulk_payment_pays_each_row_once(bank):
    bulk = find_record(bank, BulkPayment, BulkPayment.status == BulkPaymentStatus.PROCESSING)

    bank.run_worker()

    admin = sign_in_by_role(bank, Role.ADMIN)
    assert admin.get(f"/bulk-payments/{bulk.id}").json()["status"] == "completed"
    assert list_core_amounts(bank, "Anadolu Tekstil A.Ş.") == ["100.00"] * 4
    assert get_balance_and_blocked(admin) == ("99566.52", "0.00")


def test_due_schedule_runs_at_once(bank):
    bank.run_worker()

    assert list_core_amounts(bank, "Schedule owner") == ["100.00"]


def test_active_schedule_runs_on_its_date(bank):
    bank.run_worker()

    run_worker_at(bank, "2027-03-05 09:00")

    assert list_core_amounts(bank, "Schedule owner") == ["100.00", "200.00"]
    assert {run.status for run in bank.list_records(ScheduledRun)} == {"submitted"}


def test_terminal_orders_are_delivered(bank):
    bank.run_worker()

    orders = sorted((item.kind, str(item.amount)) for item in list_orders(bank.services.store))
    assert orders == [("atm_withdraw", "200.00"), ("merchant", "150.50")]


def test_qr_payment_awaits_the_till_until_it_is_delivered(bank):
    is_merchant = QrSession.kind == QrSessionKind.MERCHANT
    was_awaiting_till = find_record(bank, QrSession, is_merchant).is_awaiting_till

    bank.run_worker()

    assert was_awaiting_till
    assert not find_record(bank, QrSession, is_merchant).is_awaiting_till


def test_confirmed_atm_withdrawal_is_debited_on_completion(bank):
    session = find_record(bank, QrSession, QrSession.kind == QrSessionKind.ATM_WITHDRAW)

    report_completion(bank, {"reference": session.reference}, "200.00")

    assert get_balance_and_blocked(sign_in_by_name(bank, "ATM user")) == ("800.00", "0.00")


def test_confirmed_atm_withdrawal_is_released_on_expiry(bank):
    run_worker_at(bank, "2027-03-01 18:03")

    assert get_balance_and_blocked(sign_in_by_name(bank, "ATM user")) == ("1000.00", "0.00")


def test_due_participation_earns_its_profit(bank):
    bank.run_worker()

    is_open = Account.status == AccountStatus.OPEN
    account = find_record(bank, Account, Account.type == AccountType.PARTICIPATION, is_open)
    assert str(account.balance) == "10365.00"


def test_pending_sms_is_sent(bank):
    bank.run_worker()

    phone = sign_in_by_name(bank, "FAST sender").user.phone
    assert [sms.text for sms in bank.list_sms(phone)] == ["Kervan: Şifreniz değişti."]


def test_pending_push_is_sent(bank):
    bank.run_worker()

    assert [push["deviceToken"] for push in bank.services.store.list_values("push")] == ["apns-1"]
