from sqlalchemy import delete

from kervan.auth.models import Permission, Role
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from tests.support.accounts import add_account, post_line
from tests.support.markets import publish_prices
from tests.support.statements import record_statements


def get_assets(bank, user, **query):
    return bank.sign_in(user).get("/assets", **query).json()


def list_last_totals(bank, user, count):
    return [point["total"] for point in get_assets(bank, user)["history"][-count:]]


def test_total_values_each_currency_at_the_banks_buying_rate(bank):
    individual = bank.create_individual("1000.00")
    bank.deposit_cash(individual.accounts[Currency.USD], "10.00")
    publish_prices(bank, USD=("30", "31"))

    assert get_assets(bank, individual.user)["total"] == "1300.00"


def test_currency_without_a_rate_is_listed_as_unpriced(bank):
    individual = bank.create_individual("1000.00")
    bank.deposit_cash(individual.accounts[Currency.USD], "10.00")

    assets = get_assets(bank, individual.user)

    assert (assets["total"], assets["unpricedCurrencies"]) == ("1000.00", ["USD"])


def test_history_has_each_days_closing_balance(bank):
    individual = bank.create_individual("1000.00")
    bank.clock.advance_time(days=2)
    post_line(bank, individual.account, "-300.00")

    assert list_last_totals(bank, individual.user, 4) == ["0.00", "1000.00", "1000.00", "700.00"]


def test_history_values_each_day_at_its_own_rate(bank):
    individual = bank.create_individual("0.00")
    bank.deposit_cash(individual.accounts[Currency.USD], "10.00")
    publish_prices(bank, USD=("30", "31"))
    bank.clock.advance_time(days=1)
    publish_prices(bank, USD=("32", "33"))

    assert list_last_totals(bank, individual.user, 2) == ["300.00", "320.00"]


def test_history_keeps_the_past_balance_of_a_closed_account(bank):
    individual = bank.create_individual("0.00")
    account = add_account(bank, individual)
    post_line(bank, account, "50.00")
    bank.clock.advance_time(days=1)
    post_line(bank, account, "-50.00")
    bank.sign_in(individual.user).post(f"/accounts/{account.id}/close")

    assert list_last_totals(bank, individual.user, 2) == ["50.00", "0.00"]


def test_year_starts_365_days_ago(bank):
    history = get_assets(bank, bank.create_individual().user, period="year")["history"]

    assert (history[0]["date"], history[-1]["date"]) == ("2026-02-01", "2027-02-01")


def test_company_user_counts_only_visible_accounts(bank):
    company = bank.create_company("5000.00")
    bank.run_function(
        Transaction.execute, delete(Permission).where(Permission.account_id == company.account.id)
    )

    assert list_last_totals(bank, company.users[Role.VIEWER], 1) == ["0.00"]


def test_postings_are_read_with_one_statement_for_all_accounts(bank):
    individual = bank.create_individual()
    for account in individual.accounts.values():
        bank.deposit_cash(account, "1.00")

    with record_statements(bank) as statements:
        get_assets(bank, individual.user)

    assert sum("FROM postings" in statement for statement in statements) == 1
