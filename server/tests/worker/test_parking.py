import pytest
from structlog.testing import capture_logs

from kervan.auth.models import Role
from kervan.common.jobs import parking
from kervan.common.jobs.outbox import OutboxMessage
from kervan.gateways.http import GatewayError
from tests.support.bulk_payments import build_payroll, submit_file
from tests.support.metrics import read_metrics


@pytest.fixture
def owner(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def transfer(bank, owner):
    return bank.sign_in(owner.user).send_transfer(owner.account, "100.00").json()


def fail_payments(bank, monkeypatch, status):
    def raise_error(*_):
        raise GatewayError("POST /payments failed", status)

    monkeypatch.setattr(type(bank.services.gateways.payments), "submit_payment", raise_error)


def run_attempts(bank, attempt_count, minutes=10):
    for _ in range(attempt_count):
        bank.run_worker()
        bank.clock.advance_time(minutes=minutes)


def list_parked(bank):
    return bank.list_records(OutboxMessage, parking.IS_PARKED)


def list_delay_notices(bank, user):
    notifications = bank.list_notifications(user)
    return [item for item in notifications if item.title["en"] == "A transaction is delayed"]


@pytest.fixture
def parked_message(bank, transfer, monkeypatch):
    with monkeypatch.context() as patch:
        fail_payments(bank, patch, 400)
        run_attempts(bank, 4)
    [message] = list_parked(bank)
    return message


def test_parked_message_stores_its_subject_id_and_error_status(parked_message, transfer):
    assert (parked_message.subject_id, parked_message.error_status) == (transfer["id"], 400)


def test_parked_message_is_not_attempted_again(bank, parked_message):
    run_attempts(bank, 2)

    assert list_parked(bank) == [parked_message]


def test_parked_payment_stays_debited(bank, owner, parked_message):
    assert bank.get_balance(owner.account) == "891.63"


def test_customer_is_notified_once(bank, owner, transfer, parked_message):
    run_attempts(bank, 2)

    [notice] = list_delay_notices(bank, owner.user)
    assert transfer["reference"] in notice.body["en"]


def test_metrics_count_parked_messages_separately(bank, parked_message):
    metrics = read_metrics(bank)

    assert (metrics["kervan_outbox_parked_messages"], metrics["kervan_outbox_messages"]) == (1, 0)


def test_log_line_has_the_status_and_reference(bank, transfer, monkeypatch):
    fail_payments(bank, monkeypatch, 400)

    with capture_logs() as lines:
        run_attempts(bank, 3)

    [line] = [line for line in lines if line["event"] == "outbox_message_parked"]
    assert (line["status"], line["reference"]) == (400, transfer["reference"])


def test_retry_delivers_the_message(bank, parked_message):
    bank.run_function(parking.retry_parked_message, parked_message.id)
    bank.run_worker()

    assert bank.list_records(OutboxMessage) == []


@pytest.mark.parametrize("status", [None, 401, 429, 503])
def test_outage_of_hours_parks_nothing(bank, transfer, monkeypatch, status):
    fail_payments(bank, monkeypatch, status)

    run_attempts(bank, 12)

    assert list_parked(bank) == []


def test_outage_of_more_than_a_day_parks_the_message(bank, transfer, monkeypatch):
    fail_payments(bank, monkeypatch, 503)

    run_attempts(bank, 10, minutes=180)

    assert len(list_parked(bank)) == 1


def test_one_timeout_after_worker_downtime_parks_nothing(bank, transfer, monkeypatch):
    fail_payments(bank, monkeypatch, None)
    bank.clock.advance_time(days=30)

    bank.run_worker()

    assert list_parked(bank) == []


def test_parked_rows_of_a_payroll_share_one_notice(bank, monkeypatch):
    company = bank.create_company()
    admin = company.users[Role.ADMIN]
    submit_file(bank.sign_in(admin), company.account, build_payroll(3))
    fail_payments(bank, monkeypatch, 400)

    run_attempts(bank, 4)

    assert (len(list_parked(bank)), len(list_delay_notices(bank, admin))) == (3, 1)
