from kervan.common.idempotency import IdempotencyRecord
from kervan.ledger.models import Account, LedgerCheck
from tests.support.metrics import read_metrics


def test_metrics_report_the_age_of_the_outbox(bank):
    individual = bank.create_individual()
    bank.sign_in(individual.user).send_transfer(individual.account, "10.00")
    bank.clock.advance_time(seconds=42)

    assert read_metrics(bank)["kervan_outbox_age_seconds"] == 42


def test_customer_api_does_not_serve_metrics(bank):
    assert bank.client.get("/metrics").status_code == 404


def test_scheduled_check_reports_a_changed_balance(bank):
    account = bank.create_individual("0").account
    bank.update_record(Account, account, balance=1)

    bank.run_worker()

    bank.update_record(Account, account, balance=0)
    assert read_metrics(bank)["kervan_ledger_violations"] == 1


def test_ledger_is_checked_once_a_day(bank):
    bank.run_worker()
    bank.clock.advance_time(hours=1)
    bank.run_worker()

    assert len(bank.list_records(LedgerCheck)) == 1


def test_idempotency_record_is_deleted_after_its_retention(bank):
    individual = bank.create_individual()
    bank.sign_in(individual.user).send_transfer(individual.account, "10.00")
    bank.clock.advance_time(days=31)

    bank.run_worker()

    assert bank.list_records(IdempotencyRecord) == []
