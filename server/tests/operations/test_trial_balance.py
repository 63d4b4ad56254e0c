from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from kervan.cli import cli
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.text import Language
from kervan.ledger.models import Account, AccountType, BankAccount, Posting
from kervan.staff.templating import get_environment
from kervan.trial_balance.jobs import aggregate_postings
from kervan.trial_balance.models import DailyTotal
from kervan.trial_balance.report import build_trial_balance, format_csv
from tests.support.bank import run_in_parallel
from tests.support.staff import get_page_text
from tests.support.transfers import set_local_time

SECOND_DAY = date(2027, 2, 2)
SECOND_DAY_LINES = [
    "day,currency,owner,account,opening_balance,debit_total,credit_total,closing_balance",
    "2027-02-02,TRY,bank,cash,-1000.00,0.00,0.00,-1000.00",
    "2027-02-02,TRY,bank,clearing,0.00,0.00,100.00,100.00",
    "2027-02-02,TRY,bank,fees,0.00,0.00,8.37,8.37",
    "2027-02-02,TRY,customers,current,1000.00,108.37,0.00,891.63",
    "2027-02-02,TRY,all,total,0.00,108.37,108.37,0.00",
    "2027-02-02,USD,bank,cash,0.00,20.00,0.00,-20.00",
    "2027-02-02,USD,customers,current,0.00,0.00,20.00,20.00",
    "2027-02-02,USD,all,total,0.00,20.00,20.00,0.00",
]


@pytest.fixture(autouse=True)
def _post_on_three_days(bank, customer):
    """Post on three days, with entries at the first and last microsecond of the second day."""
    set_local_time(bank, "2027-02-02T00:00:00")
    bank.sign_in(customer.user).send_transfer(customer.account, "100.00")
    set_local_time(bank, "2027-02-02T23:59:59.999999")
    bank.deposit_cash(customer.accounts[Currency.USD], "20.00")
    set_local_time(bank, "2027-02-03T00:00:00")
    bank.deposit_cash(customer.account, "5.00")


@pytest.fixture
def run_command(bank):
    url = bank.services.settings.database_url.get_secret_value()
    arguments = ["trial-balance", "--day", "2027-02-02"]
    return lambda: CliRunner().invoke(cli, arguments, env={"DATABASE_URL": url})


def list_csv_lines(bank, day=SECOND_DAY):
    with bank.services.engine.connect() as connection:
        return format_csv(build_trial_balance(connection, day)).splitlines()


def add_to_fee_posting(bank, amount):
    statement = update(Posting).where(Posting.bank_account == BankAccount.FEES)
    bank.run_function(Transaction.execute, statement.values(amount=Posting.amount + amount))


def test_day_has_each_account_and_the_customer_totals_by_currency(bank):
    assert list_csv_lines(bank) == SECOND_DAY_LINES


@pytest.mark.parametrize("hours", [0, 2])
def test_aggregation_of_some_or_all_postings_changes_nothing(bank, hours):
    bank.clock.advance_time(hours=hours)

    run_in_parallel(aggregate_postings, [bank.services] * 3)

    assert bank.list_records(DailyTotal) != []
    assert list_csv_lines(bank) == SECOND_DAY_LINES


def test_later_aggregation_adds_to_the_same_day(bank, customer):
    for _ in range(2):
        bank.deposit_cash(customer.account, "5.00")
        bank.clock.advance_time(hours=2)
        aggregate_postings(bank.services)

    assert "2027-02-03,TRY,bank,cash,-1000.00,15.00,0.00,-1015.00" in list_csv_lines(
        bank, date(2027, 2, 3)
    )


def test_settlement_account_is_listed_with_owner_bank(bank, customer):
    bank.update_record(Account, customer.accounts[Currency.USD], type=AccountType.SETTLEMENT)

    assert "2027-02-02,USD,bank,settlement,0.00,0.00,20.00,20.00" in list_csv_lines(bank)


def test_command_prints_csv(run_command):
    result = run_command()

    assert (result.exit_code, result.output.splitlines()) == (0, SECOND_DAY_LINES)


def test_command_exits_1_when_a_currency_does_not_balance(bank, run_command):
    add_to_fee_posting(bank, Decimal("0.01"))
    exit_code = run_command().exit_code
    add_to_fee_posting(bank, Decimal("-0.01"))

    assert exit_code == 1


def test_page_marks_debit_and_credit_balances(staff):
    page_text = get_page_text(staff.get("/staff/trial-balance", day=SECOND_DAY))

    assert "Cash 1,000.00 Dr 0.00 0.00 1,000.00 Dr" in page_text
    assert "Current accounts 1,000.00 Cr 108.37 0.00 891.63 Cr" in page_text


def test_export_is_the_same_csv(staff):
    response = staff.get("/staff/trial-balance/csv", day=SECOND_DAY)

    assert response.text.splitlines() == SECOND_DAY_LINES
    assert "trial-balance-2027-02-02.csv" in response.headers["content-disposition"]


def test_page_has_a_name_for_every_account():
    names = get_environment(Language.TR).get_template("operations/ledger_names.html").module

    assert {*BankAccount, *AccountType} - {*names.bank_accounts, *names.account_types} == set()
