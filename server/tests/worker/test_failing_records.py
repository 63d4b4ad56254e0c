"""A record that raises an unexpected error does not stop other records of its kind."""

from datetime import date

import pytest

from kervan.auth.models import Role
from kervan.bills import automatic_payments as automatic_bills
from kervan.bills import checks
from kervan.bills.models import BillSubscription
from kervan.bulk_payments import scheduling
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.cards import automatic_payments as automatic_statements
from kervan.cards.models import Card, DebtPayment
from kervan.common.jobs.outbox import OutboxMessage
from kervan.common.jobs.parking import IS_PARKED
from kervan.loans import collection
from kervan.loans.models import LoanRepayment
from kervan.saving_orders import runs as saving_runs
from kervan.saving_orders.models import SavingRun
from kervan.scheduled_transfers import easy_addresses
from kervan.scheduled_transfers import runs as scheduled_runs
from kervan.scheduled_transfers.models import ScheduledRun
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.bills import create_bill, create_subscription, list_bill_payments
from tests.support.bulk_payments import build_payroll, submit_dated_payroll
from tests.support.cards import authorize_purchase, create_credit_card, list_notice_titles
from tests.support.financing import create_loan, run_worker_at
from tests.support.markets import publish_prices
from tests.support.saving_orders import create_saving_order
from tests.support.transfers import create_schedule, set_easy_address

DUE_TIME = "2027-02-03 09:00"


@pytest.fixture
def owner(bank):
    return bank.create_individual("100000.00")


@pytest.fixture
def client(bank, owner):
    return bank.sign_in(owner.user)


@pytest.fixture
def inject_error(monkeypatch):
    """Make a function raise after it has run, if its second argument is the record or its id."""

    def patch_function(module, function_name, record_id, error_type=RuntimeError):
        function = getattr(module, function_name)

        def run_and_raise(transaction, record, *arguments):
            result = function(transaction, record, *arguments)
            if getattr(record, "id", record) == record_id:
                raise error_type
            return result

        monkeypatch.setattr(module, function_name, run_and_raise)

    return patch_function


@pytest.fixture
def schedule_ids(owner, client):
    return [create_schedule(client, owner.account)["id"] for _ in range(3)]


def list_paid_schedule_ids(bank):
    return sorted(run.schedule_id for run in bank.list_records(ScheduledRun) if run.transfer_id)


def test_other_schedules_of_the_account_are_paid(bank, schedule_ids, inject_error):
    inject_error(scheduled_runs, "_execute_run", schedule_ids[1])

    run_worker_at(bank, DUE_TIME)

    assert list_paid_schedule_ids(bank) == [schedule_ids[0], schedule_ids[2]]


def test_failing_schedule_parks_the_collection(bank, schedule_ids, inject_error):
    inject_error(scheduled_runs, "_execute_run", schedule_ids[1])

    for minute in range(3):
        run_worker_at(bank, f"2027-02-03 09:0{minute}")

    [message] = bank.list_records(OutboxMessage, IS_PARKED)
    assert message.error_type == "RuntimeError"


def test_later_schedules_wait_for_one_with_a_transient_error(bank, schedule_ids, inject_error):
    inject_error(scheduled_runs, "_execute_run", schedule_ids[0], ConnectionResetError)

    run_worker_at(bank, DUE_TIME)

    assert list_paid_schedule_ids(bank) == []


def test_other_saving_order_of_the_account_runs(bank, owner, client, inject_error):
    publish_prices(bank)
    failing, other = (create_saving_order(client, owner) for _ in range(2))
    inject_error(saving_runs, "_execute_run", failing["id"])

    run_worker_at(bank, DUE_TIME)

    assert [run.order_id for run in bank.list_records(SavingRun)] == [other["id"]]


def test_other_loan_of_the_account_is_collected(bank, owner, inject_error):
    failing, other = (create_loan(bank, owner, amount="10000.00") for _ in range(2))
    inject_error(collection, "_collect_next_installment", failing.id)

    run_worker_at(bank, "2027-03-01 10:00")

    assert [item.loan_id for item in bank.list_records(LoanRepayment)] == [other.id]


def test_other_bill_of_the_account_is_paid(bank, owner, inject_error):
    failing = create_subscription(bank, owner.user, owner.account)
    create_subscription(bank, owner.user, owner.account, number="4002183766", name="Yazlık")
    create_bill(bank, "300.00", "2027-02-03")
    create_bill(bank, "200.00", "2027-02-03", number="4002183766")
    inject_error(automatic_bills, "_collect_bill", failing.id)

    run_worker_at(bank, DUE_TIME)

    assert [str(payment.amount) for payment in list_bill_payments(bank)] == ["200.00"]


def test_other_card_statement_of_the_account_is_paid(bank, owner, client, inject_error):
    failing, other = (create_credit_card(bank, owner.customer, "5000.00") for _ in range(2))
    for card in (failing, other):
        bank.update_record(Card, card, cut_off_day=1, next_cut_off_date=date(2027, 3, 1))
        authorize_purchase(bank, card, "1000.00", reference=card.id)
        body = {"mode": "full", "accountId": owner.account.id}
        client.put(f"/cards/{card.id}/automatic-payment", body).raise_for_status()
    run_worker_at(bank, "2027-03-02 10:00")
    inject_error(automatic_statements, "_collect_statement", failing.id)

    run_worker_at(bank, "2027-03-12 10:00")

    assert [payment.card_id for payment in bank.list_records(DebtPayment)] == [other.id]


def test_other_dated_bulk_payment_of_the_account_starts(bank, inject_error):
    company = bank.create_company("100000.00")
    admin = bank.sign_in(company.users[Role.ADMIN])
    failing, _ = (
        submit_dated_payroll(admin, company.account, build_payroll(1, amount), "2027-02-03")
        for amount in ("100.00", "200.00")
    )
    inject_error(scheduling, "_start_due_file", failing["id"])

    run_worker_at(bank, DUE_TIME)

    waiting = bank.list_records(BulkPayment, BulkPayment.status == BulkPaymentStatus.SCHEDULED)
    assert [bulk_payment.id for bulk_payment in waiting] == [failing["id"]]


def test_failing_address_resolution_does_not_stop_another_customer(bank, inject_error):
    set_easy_address(bank, "5321234567", OTHER_BANK_IBAN, "Mehmet Işık")
    recipient = {"toName": "ME**** IŞ****", "easyAddress": "5321234567"}
    failing, other = (
        create_schedule(bank.sign_in(owner.user), owner.account, **recipient)
        for owner in (bank.create_individual("500.00"), bank.create_individual("500.00"))
    )
    inject_error(easy_addresses, "_apply_resolution", failing["id"])

    run_worker_at(bank, DUE_TIME)

    assert list_paid_schedule_ids(bank) == [other["id"]]


def test_failing_bill_check_does_not_stop_another_customer(bank, owner, inject_error, monkeypatch):
    monkeypatch.setattr(checks, "CHECK_BATCH_SIZE", 1)
    failing = create_subscription(bank, owner.user)
    other = create_subscription(bank, bank.create_individual().user, number="4002183766")
    inject_error(checks, "record_check", failing.id)

    run_worker_at(bank, DUE_TIME)

    checked = bank.list_records(BillSubscription, BillSubscription.checked_date == "2027-02-03")
    assert [subscription.id for subscription in checked] == [other.id]


def test_customer_is_told_once_that_a_failing_check_delays_a_due_bill(bank, owner, inject_error):
    subscription = create_subscription(bank, owner.user, owner.account)
    create_bill(bank, "300.00", "2027-02-03")
    run_worker_at(bank, "2027-02-02 09:00")
    inject_error(checks, "record_check", subscription.id)

    run_worker_at(bank, DUE_TIME)
    run_worker_at(bank, "2027-02-03 09:30")

    assert list_notice_titles(bank, owner.user).count("Your bill could not be paid") == 1
