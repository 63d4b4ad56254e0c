from datetime import date
from decimal import Decimal

import pytest
from typer.testing import CliRunner

from dev.gateways.movements import MovementStandIn
from dev.gateways.payments import REJECTED_IBAN_ENDING
from kervan.cli import cli
from kervan.common.identifiers import build_iban
from kervan.gateways.http import GatewayError
from kervan.gateways.movements import MAX_SEARCH_REFERENCE_COUNT, MovementChannel
from kervan.reconciliation.service import reconcile_day
from tests.operations.movements import (
    capture_pre_authorization,
    deposit_at_atm,
    pay_by_qr,
    purchase_by_card,
    receive_payment,
    refund_card_purchase,
    reverse_card_purchase,
    send_payment,
    start_qr_payment,
    withdraw_at_atm,
    withdraw_at_branch,
    withdraw_by_card,
)
from tests.support.simulator import submit_simulator_form
from tests.support.staff import get_page_text
from tests.support.transfers import set_local_time

DAY = date(2027, 2, 1)
NEXT_DAY = date(2027, 2, 2)


each_movement = pytest.mark.parametrize(
    "move_money",
    [
        send_payment,
        receive_payment,
        purchase_by_card,
        refund_card_purchase,
        capture_pre_authorization,
        reverse_card_purchase,
        withdraw_by_card,
        pay_by_qr,
        withdraw_at_atm,
        deposit_at_atm,
        withdraw_at_branch,
    ],
)


@pytest.fixture
def core(bank):
    return bank.services.gateways.movements


@pytest.fixture
def run_command(bank, monkeypatch):
    target = "kervan.reconciliation.commands.create_production_services"
    monkeypatch.setattr(target, lambda: bank.services)
    return lambda *arguments: CliRunner().invoke(cli, ["reconcile", *arguments])


@pytest.fixture
def core_outage(monkeypatch):
    def raise_gateway_error(*_):
        raise GatewayError("GET /movements failed")

    monkeypatch.setattr(MovementStandIn, "list_movements", raise_gateway_error)


def list_differences(bank, day=DAY):
    differences = reconcile_day(bank.services, day).differences
    return [(item.reference, item.difference_kind) for item in differences]


@each_movement
def test_movement_on_both_sides_matches(bank, customer, move_money):
    move_money(bank, customer)

    result = reconcile_day(bank.services, DAY)

    assert result.reference_counts.total() > 0
    assert result.differences == []


@each_movement
def test_movement_that_the_core_lacks_is_reported(bank, customer, core, move_money):
    reference = move_money(bank, customer)

    core.delete_movement(reference)

    assert list_differences(bank) == [(reference, "missing_at_core")]


@each_movement
def test_different_amount_is_reported(bank, customer, core, move_money):
    reference = move_money(bank, customer)

    core.change_amount(reference, Decimal("-100.01"))

    assert list_differences(bank) == [(reference, "amount_differs")]


@pytest.mark.parametrize("channel", MovementChannel)
def test_movement_that_the_ledger_lacks_is_reported(bank, core, channel):
    core.record_movement("X1", channel, Decimal("-5.00"))

    assert list_differences(bank) == [("X1", "missing_in_ledger")]


def test_payment_that_the_core_made_twice_is_reported(bank, customer, core):
    reference = send_payment(bank, customer)

    core.record_movement(reference, MovementChannel.INTERBANK, Decimal("-100.00"), key="repeat")

    assert list_differences(bank) == [(reference, "amount_differs")]


def test_refunded_payment_that_the_core_made_is_reported(bank, customer, core):
    reference = send_payment(bank, customer, build_iban("00062", f"1{REJECTED_IBAN_ENDING}"))

    core.record_movement(reference, MovementChannel.INTERBANK, Decimal("-100.00"))

    assert list_differences(bank) == [(reference, "amount_differs")]


def test_same_amount_in_another_currency_is_reported(bank, customer, core):
    core.delete_movement(withdraw_at_branch(bank, customer))

    core.record_movement("B1", MovementChannel.BRANCH, Decimal("-100.00"), "USD", key="usd")

    assert list_differences(bank) == [("B1", "missing_at_core"), ("B1", "missing_in_ledger")]


def test_rejected_payment_is_no_difference(bank, customer):
    send_payment(bank, customer, build_iban("00062", f"1{REJECTED_IBAN_ENDING}"))

    assert list_differences(bank) == []


def test_rejected_qr_payment_is_no_difference(bank, customer, core):
    core.cancel_movement(start_qr_payment(bank, customer))

    bank.run_worker()

    assert bank.get_balance(customer.account) == "1000.00"
    assert list_differences(bank) == []


def test_payment_returned_on_the_next_day_matches_on_both_days(bank, customer):
    reference = send_payment(bank, customer)
    bank.clock.advance_time(days=1)

    bank.send_callback("/core/payments/returns", {"reference": reference})

    assert list_differences(bank, DAY) == list_differences(bank, NEXT_DAY) == []


def test_payment_that_reaches_the_core_after_midnight_matches_on_both_days(bank, customer):
    set_local_time(bank, "2027-02-01T23:59:59")
    bank.sign_in(customer.user).send_transfer(customer.account, "100.00")
    bank.clock.advance_time(seconds=2)

    bank.run_worker()

    assert list_differences(bank, DAY) == list_differences(bank, NEXT_DAY) == []


def test_day_begins_at_midnight_in_istanbul(bank, customer, core):
    set_local_time(bank, "2027-02-02T00:00:00")

    core.delete_movement(purchase_by_card(bank, customer))

    assert list_differences(bank, DAY) == []
    assert list_differences(bank, NEXT_DAY) == [("C1", "missing_at_core")]


def test_differences_beyond_one_search_are_all_reported(bank, core):
    for index in range(MAX_SEARCH_REFERENCE_COUNT + 1):
        core.record_movement(f"X{index}", MovementChannel.CARD, Decimal("-5.00"))

    assert len(list_differences(bank)) == MAX_SEARCH_REFERENCE_COUNT + 1


def test_command_exits_0_for_a_matching_yesterday(bank, customer, run_command):
    purchase_by_card(bank, customer)
    bank.clock.advance_time(days=1)

    result = run_command()

    assert result.exit_code == 0
    assert result.output == "day=2027-02-01 reference_count=1 difference_count=0\n"


def test_command_lists_a_difference_and_exits_1(bank, customer, core, run_command):
    core.change_amount(purchase_by_card(bank, customer), Decimal("-90.00"))

    result = run_command("--day", "2027-02-01")

    assert result.exit_code == 1
    assert result.output.startswith(
        "amount_differs reference=C1 channel=card currency=TRY "
        "ledger_amount=-100.00 core_amount=-90.00\n"
    )


def test_command_exits_2_when_the_core_is_unavailable(run_command, core_outage):
    assert run_command().exit_code == 2


@pytest.mark.parametrize("day", ["01.02.2027", "2027-02-30", "9999-12-31"])
def test_command_refuses_an_invalid_day(run_command, day):
    assert "Invalid value" in run_command("--day", day).output


def test_page_shows_both_amounts_of_a_difference(bank, customer, staff):
    fields = {"key": purchase_by_card(bank, customer), "amount": "-90.00"}
    submit_simulator_form(bank, "movements/change", **fields)

    page_text = get_page_text(staff.get("/staff/reconciliation", day=DAY))

    assert "C1 Card −100.00 TRY −90.00 TRY Amount differs" in page_text


def test_page_says_that_a_day_reconciles(bank, customer, staff):
    purchase_by_card(bank, customer)

    assert "the day reconciles" in get_page_text(staff.get("/staff/reconciliation", day=DAY))


def test_page_reports_an_outage_instead_of_a_result(staff, core_outage):
    response = staff.get("/staff/reconciliation")

    assert response.status_code == 503
    assert "The core service did not answer" in get_page_text(response)
