"""The maker's limit is 10,000.00, and a dollar costs 41.00."""

from decimal import Decimal

import pytest

from kervan.common.money import Currency
from tests.support.corporate import (
    change_user,
    get_transfer_status,
    preview_change,
    send_decision,
    sign_in_company,
)
from tests.support.financing import run_worker_at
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
