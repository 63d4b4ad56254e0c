from functools import partial

import pytest

from benchmarks.row_copies import copy_customers
from kervan.cards.jobs import TIMED_JOBS
from kervan.cards.orders import cancel_open_order
from tests.scaling.read_counts import count_added_reads
from tests.support import cards

[DISPATCH_JOB] = [job for job in TIMED_JOBS if job.name == "cards.dispatch"]


@pytest.fixture
def holder(bank):
    """A customer without an address, whose replacement card waits for one."""
    holder = bank.create_individual()
    path = f"/cards/{holder.debit_card.id}/loss-reports"
    bank.sign_in(holder.user).post(path, {"reason": "stolen"}).raise_for_status()
    return holder


def count_added_poll_reads(bank):
    return count_added_reads(bank, partial(DISPATCH_JOB.run, bank.services), copy_customers)


def test_poll_reads_no_order_that_waits_for_an_address(bank, holder):
    assert count_added_poll_reads(bank) == 0


def test_poll_reads_no_customer_whose_order_was_dispatched(bank, holder):
    cards.set_address(bank, holder.customer)
    DISPATCH_JOB.run_to_completion(bank.services)

    assert count_added_poll_reads(bank) == 0


def test_poll_reads_no_customer_whose_order_was_cancelled(bank, holder):
    bank.run_function(cancel_open_order, holder.debit_card)
    cards.set_address(bank, holder.customer)

    assert count_added_poll_reads(bank) == 0
