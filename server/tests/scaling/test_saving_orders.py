from datetime import date, timedelta

import pytest

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_errors import FailedRecords
from kervan.saving_orders.models import SavingRun, SavingRunStatus
from kervan.saving_orders.queries import LISTED_RUN_COUNT
from kervan.saving_orders.runs import execute_due_runs
from tests.scaling.read_counts import count_added_reads
from tests.support.financing import run_worker_at
from tests.support.markets import publish_prices
from tests.support.saving_orders import create_saving_order


@pytest.fixture
def saver(bank):
    return bank.create_individual("50000.00")


@pytest.fixture
def order(bank, saver):
    """A weekly order with a goal, one purchase, and more runs than its detail lists."""
    publish_prices(bank, XAU=("4900", "5000"))
    order = create_saving_order(bank.sign_in(saver.user), saver, goalQuantity="100")
    run_worker_at(bank, "2027-02-03 09:00")
    add_skipped_runs(bank, order, date(2025, 1, 1), LISTED_RUN_COUNT)
    return order


def add_skipped_runs(bank, order, first_date, run_count):
    runs = [
        SavingRun(
            order_id=order["id"],
            due_date=first_date + timedelta(weeks=index),
            status=SavingRunStatus.SKIPPED,
            trade_id=None,
            error_code=None,
            created_at=bank.clock.time,
        )
        for index in range(run_count)
    ]
    bank.run_function(Transaction.insert_records, runs)


def count_reads_of_added_runs(bank, order, function):
    def add_old_runs(_engine, run_count):
        add_skipped_runs(bank, order, date(2020, 1, 1), run_count)

    return count_added_reads(bank, function, add_old_runs)


@pytest.mark.parametrize("path", ["/saving-orders", "/saving-orders/{id}", "/upcoming-payments"])
def test_route_reads_no_old_run(bank, saver, order, path):
    client = bank.sign_in(saver.user)

    def send_request():
        client.get(path.format_map(order)).raise_for_status()

    assert count_reads_of_added_runs(bank, order, send_request) == 0


def test_collection_reads_no_old_run(bank, saver, order):
    due_dates = iter([date(2027, 2, 10), date(2027, 2, 17)])

    def execute_next_run():
        bank.run_function(execute_due_runs, saver.account.id, next(due_dates), FailedRecords())

    assert count_reads_of_added_runs(bank, order, execute_next_run) == 0
