"""The maker's limit is 10,000.00, and a dollar costs 41.00."""

from datetime import date
from decimal import Decimal
from functools import partial
from operator import call

import pytest

from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.money import Currency
from kervan.saving_orders.models import SavingOrder
from kervan.saving_orders.runs import execute_due_runs
from tests.support.bank import run_in_parallel
from tests.support.corporate import (
    change_user,
    get_transfer_status,
    preview_change,
    send_decision,
    sign_in_company,
)
from tests.support.financing import run_worker_at
from tests.support.markets import publish_prices
from tests.support.saving_orders import create_saving_order, read_order


@pytest.fixture
def company(bank):
    return sign_in_company(bank)


def create_order(company, **fields):
    return create_saving_order(company.maker, company.company, Currency.USD, **fields)


def execute_run(bank, company, order, local_time="2027-02-03 09:00"):
    """Runs the worker at `local_time`, and returns the updated order."""
    run_worker_at(bank, local_time)
    company.sign_in_all()
    return company.admin.get(f"/saving-orders/{order['id']}").json()


def approve_latest_run(company, order):
    request = company.find_request(order["runs"][0]["tradeId"])
    quote = company.approver.post(f"/approvals/{request.id}/quote").json()
    send_decision(company.approver, request, quoteId=quote["quoteId"]).raise_for_status()


def test_run_above_the_limit_waits_for_approval(bank, company):
    order = execute_run(bank, company, create_order(company, quantity="500"))

    assert order["runs"][0]["tradeStatus"] == "pending_approval"
    assert bank.get_balance(company.account) == "100000.00"


def test_approved_run_counts_towards_the_goal(bank, company):
    order = execute_run(bank, company, create_order(company, quantity="500"))

    approve_latest_run(company, order)

    assert read_order(bank, company.admin.user, order)["progress"]["quantity"] == "500.00"


def test_pending_run_is_not_in_the_progress(bank, company):
    order = execute_run(bank, company, create_order(company, quantity="500"))

    assert order["progress"] == {"quantity": "0.00", "cost": "0.00", "averageCost": None}


def test_approved_run_is_added_at_the_approvers_price(bank, company):
    order = execute_run(bank, company, create_order(company, quantity="500"))
    publish_prices(bank, USD=("41", "42"))

    approve_latest_run(company, order)

    assert read_order(bank, company.admin.user, order)["progress"]["cost"] == "21042.00"


def test_run_approved_after_the_order_was_cancelled_is_in_the_progress(bank, company):
    order = execute_run(bank, company, create_order(company, quantity="500"))
    company.maker.post(f"/saving-orders/{order['id']}/cancel").raise_for_status()

    approve_latest_run(company, order)

    assert read_order(bank, company.admin.user, order)["progress"]["quantity"] == "500.00"


def test_approval_during_the_next_run_keeps_both_trades_in_the_progress(bank, company):
    order = execute_run(bank, company, create_order(company, quantity="500"))
    bank.update_record(SavingOrder, bank.list_records(SavingOrder)[0], quantity=Decimal(1))
    collect = partial(
        bank.run_function, execute_due_runs, company.account.id, date(2027, 2, 10), FailedRecords()
    )

    run_in_parallel(call, [collect, partial(approve_latest_run, company, order)])

    assert read_order(bank, company.admin.user, order)["progress"]["quantity"] == "501.00"


def test_nothing_is_bought_after_an_approval_reached_the_goal(bank, company):
    order = create_order(company, quantity="500", goalQuantity="500")
    approve_latest_run(company, execute_run(bank, company, order))

    order = execute_run(bank, company, order, "2027-02-10 09:00")

    assert (order["status"], len(order["runs"])) == ("completed", 1)


def test_run_counts_against_the_makers_daily_limit(bank, company):
    company.update_permission(company.maker, daily_limit=Decimal(5000))

    execute_run(bank, company, create_order(company, quantity="100"))

    assert get_transfer_status(company.maker, company.account, "1000.00") == "pending_approval"


def test_order_is_listed_before_its_maker_is_removed(company):
    create_order(company)

    preview = preview_change(company.admin, company.maker.user.id, isActive=False)

    assert [payment["kind"] for payment in preview["waitingPayments"]] == ["saving_order"]


def test_removed_makers_order_is_cancelled(bank, company):
    order = create_order(company)

    change_user(company.admin, company.maker.user.id, isActive=False)

    assert read_order(bank, company.admin.user, order)["status"] == "cancelled"


def test_reassigned_order_continues_to_run(bank, company):
    order = create_order(company)
    change_user(company.admin, company.maker.user.id, isActive=False, takeOverIds=[order["id"]])

    run_worker_at(bank, "2027-02-03 09:00")

    assert read_order(bank, company.admin.user, order)["progress"]["quantity"] == "1.00"
