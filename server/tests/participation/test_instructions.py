import pytest

from kervan.common.money import Currency
from tests.support.accounts import open_participation, publish_unit_value
from tests.support.bank import get_error
from tests.support.markets import open_account


@pytest.fixture
def saver(bank):
    return bank.create_individual("10200.00")


@pytest.fixture
def account_id(bank, saver):
    """The id of a participation account with 100 units bought at a unit value of 102."""
    return open_participation(bank, saver)


@pytest.fixture
def set_instruction(bank, saver, account_id):
    def send_request(instruction, **fields):
        path = f"/accounts/{account_id}/participation/instruction"
        return bank.sign_in(saver.user).put(path, {"instruction": instruction, **fields})

    return send_request


def settle_term(bank, unit_value):
    bank.clock.advance_time(days=28)
    publish_unit_value(bank, unit_value)
    bank.run_worker()


@pytest.mark.parametrize(
    ("instruction", "unit_value", "expected"),
    [
        ("renew_all", "104", ("open", "10365.00", "0.00")),
        ("pay_out_profit", "104", ("open", "10200.00", "165.00")),
        ("pay_out_profit", "101", ("open", "10100.00", "0.00")),
        ("close", "104", ("closed", "0.00", "10365.00")),
        ("close", "101", ("closed", "0.00", "10100.00")),
    ],
)
def test_maturity_follows_the_instruction(
    bank, saver, account_id, set_instruction, instruction, unit_value, expected
):
    set_instruction(instruction)

    settle_term(bank, unit_value)

    account = bank.sign_in(saver.user).get(f"/accounts/{account_id}").json()
    assert (account["status"], account["balance"], bank.get_balance(saver.account)) == expected


def test_latest_instruction_applies_at_maturity(bank, saver, set_instruction):
    set_instruction("close")
    set_instruction("renew_all")

    settle_term(bank, "104")

    assert bank.get_balance(saver.account) == "0.00"


def test_instruction_cannot_change_while_a_matured_term_is_unsettled(bank, set_instruction):
    bank.clock.advance_time(days=28)

    assert get_error(set_instruction("close")) == (409, "participation_maturity_pending")


def test_payout_account_must_have_the_same_currency(saver, set_instruction):
    response = set_instruction("close", toAccountId=saver.accounts[Currency.USD].id)

    assert get_error(response) == (422, "participation_withdrawal_account_invalid")


def test_payout_account_cannot_close(bank, saver, set_instruction):
    target = open_account(bank, saver.customer, Currency.TRY)
    set_instruction("close", toAccountId=target.id)

    response = bank.sign_in(saver.user).post(f"/accounts/{target.id}/close")

    assert get_error(response) == (409, "account_receives_maturity_payout")
