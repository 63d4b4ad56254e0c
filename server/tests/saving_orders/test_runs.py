from datetime import date

import pytest

from dev.gateways.rates import set_feed_outage
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.money import Currency
from kervan.common.references import derive_reference
from kervan.saving_orders.runs import execute_due_runs
from kervan.trading.models import FxTrade
from tests.support.bank import run_in_parallel
from tests.support.financing import run_worker_at, set_local_time
from tests.support.markets import publish_prices
from tests.support.saving_orders import create_saving_order, list_saving_notices, read_order
from tests.support.staff import correct_entry_of

FIRST_RUN, SECOND_RUN, THIRD_RUN = "2027-02-03 09:00", "2027-02-10 09:00", "2027-02-17 09:00"


def test_quantity_is_bought_at_the_price_of_the_run(bank, client, saver, gold):
    create_saving_order(client, saver)
    publish_prices(bank, XAU=("5900", "6000"))

    run_worker_at(bank, FIRST_RUN)

    assert (bank.get_balance(saver.account), bank.get_balance(gold)) == ("13988.00", "1.00")


def test_amount_includes_the_tax(bank, client, saver, gold):
    create_saving_order(client, saver, amount="5000.00")

    run_worker_at(bank, FIRST_RUN)

    assert (bank.get_balance(saver.account), bank.get_balance(gold)) == ("15040.10", "0.99")


def test_currency_is_bought(bank, client, saver):
    create_saving_order(client, saver, Currency.USD, quantity="100")

    run_worker_at(bank, FIRST_RUN)

    assert bank.get_balance(saver.accounts[Currency.USD]) == "100.00"


def test_nothing_is_bought_before_the_run_time(bank, client, saver, gold):
    create_saving_order(client, saver)

    run_worker_at(bank, "2027-02-03 08:59")

    assert bank.get_balance(gold) == "0.00"


def test_parallel_workers_buy_once(bank, client, saver, gold):
    create_saving_order(client, saver)
    set_local_time(bank, FIRST_RUN)
    publish_prices(bank)

    run_in_parallel(
        lambda _: bank.run_function(
            execute_due_runs, saver.account.id, date(2027, 2, 3), FailedRecords()
        ),
        range(4),
    )

    assert bank.get_balance(gold) == "1.00"


def test_reference_is_derived_from_the_order_and_its_due_date(bank, client, saver):
    order = create_saving_order(client, saver)

    run_worker_at(bank, "2027-02-04 10:00")

    [trade] = bank.list_records(FxTrade)
    assert trade.reference == derive_reference(date(2027, 2, 3), order["id"])


def test_monthly_order_returns_to_the_31st(bank, client, saver):
    order = create_saving_order(client, saver, frequency="monthly", startDate="2027-03-31")

    run_worker_at(bank, "2027-04-30 09:00")

    assert read_order(bank, saver.user, order)["nextDate"] == "2027-05-31"


@pytest.mark.parametrize(("max_price", "expected"), [("5000", "1.00"), ("4999.9999", "0.00")])
def test_max_price_is_inclusive(bank, client, saver, gold, max_price, expected):
    create_saving_order(client, saver, maxPrice=max_price)

    run_worker_at(bank, FIRST_RUN)

    assert bank.get_balance(gold) == expected


def test_run_above_max_price_sends_a_notification(bank, client, saver):
    create_saving_order(client, saver, name="Umre", maxPrice="4800")

    run_worker_at(bank, FIRST_RUN)

    assert list_saving_notices(bank, saver.user) == [
        "Umre: the price was 5,000.00 TRY, above your highest price of 4,800.00 TRY."
    ]


def test_currency_price_in_a_notification_has_four_decimals(bank, client, saver):
    create_saving_order(client, saver, Currency.USD, name="Tatil", maxPrice="40.9875")

    run_worker_at(bank, FIRST_RUN)

    assert list_saving_notices(bank, saver.user) == [
        "Tatil: the price was 41.0000 TRY, above your highest price of 40.9875 TRY."
    ]


def test_run_waits_during_a_stale_feed(bank, client, saver):
    order = create_saving_order(client, saver)
    set_feed_outage(bank.services.store, True)

    run_worker_at(bank, FIRST_RUN)

    order = read_order(bank, saver.user, order)
    assert (order["isWaitingForRate"], order["runs"]) == (True, [])


def test_waiting_run_trades_at_the_first_fresh_price(bank, client, saver):
    create_saving_order(client, saver)
    set_feed_outage(bank.services.store, True)
    run_worker_at(bank, FIRST_RUN)
    set_feed_outage(bank.services.store, False)
    publish_prices(bank, XAU=("5900", "6000"))

    run_worker_at(bank, "2027-02-06 23:00")

    assert bank.get_balance(saver.account) == "13988.00"


def test_run_is_skipped_after_three_days_of_stale_feed(bank, client, saver):
    create_saving_order(client, saver, name="Umre")
    set_feed_outage(bank.services.store, True)

    run_worker_at(bank, "2027-02-07 00:00")

    assert list_saving_notices(bank, saver.user) == [
        "Umre: the purchase due on 03.02.2027 was over three days late, so it was skipped."
    ]


def test_only_the_latest_run_is_made_after_downtime(bank, client, saver):
    create_saving_order(client, saver, name="Umre")

    run_worker_at(bank, "2027-03-04 10:00")

    assert list_saving_notices(bank, saver.user) == [
        "Umre: 4 purchases since 03.02.2027 were over three days late, so they were skipped.",
        "Umre: 5,010.00 TRY bought 1.00 g of gold.",
    ]


def test_run_without_funds_notifies_once(bank, client, saver):
    create_saving_order(client, saver, name="Umre", quantity="4.00")

    run_worker_at(bank, FIRST_RUN)
    bank.run_worker()

    assert list_saving_notices(bank, saver.user) == [
        "Umre: There was not enough money in the account."
    ]


def test_orders_run_oldest_first_and_continue_after_a_failure(bank, client, saver, gold):
    for quantity in ("3.00", "2.00", "0.50"):
        create_saving_order(client, saver, quantity=quantity)

    run_worker_at(bank, FIRST_RUN)

    assert bank.get_balance(gold) == "3.50"


def test_progress_has_the_average_cost_with_tax(bank, client, saver):
    order = create_saving_order(client, saver, goalQuantity="10")
    run_worker_at(bank, FIRST_RUN)
    publish_prices(bank, XAU=("5900", "6000"))

    run_worker_at(bank, SECOND_RUN)

    expected = {"quantity": "2.00", "cost": "11022.00", "averageCost": "5511.000000"}
    assert read_order(bank, saver.user, order)["progress"] == expected


def test_order_ends_at_its_goal(bank, client, saver, gold):
    order = create_saving_order(client, saver, goalQuantity="2")

    for run_time in (FIRST_RUN, SECOND_RUN, THIRD_RUN):
        run_worker_at(bank, run_time)

    status = read_order(bank, saver.user, order)["status"]
    assert (status, bank.get_balance(gold)) == ("completed", "2.00")


@pytest.fixture
def corrected_order(bank, client, saver):
    """An order with two runs of 1 g, of which staff reversed the first."""
    order = create_saving_order(client, saver)
    run_worker_at(bank, FIRST_RUN)
    correct_entry_of(bank, bank.list_records(FxTrade)[0].id)
    run_worker_at(bank, SECOND_RUN)
    return read_order(bank, saver.user, order)


def test_corrected_trade_is_not_part_of_the_progress(corrected_order):
    progress = corrected_order["progress"]

    assert (progress["quantity"], progress["cost"]) == ("1.00", "5010.00")


def test_only_the_run_of_a_corrected_trade_is_marked(corrected_order):
    assert [run["isCorrected"] for run in corrected_order["runs"]] == [False, True]
