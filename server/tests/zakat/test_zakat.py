from datetime import timedelta
from decimal import Decimal

import pytest

from kervan.auth.models import Role
from kervan.common.money import Currency
from kervan.loans.models import LoanInstallment
from tests.support.bank import get_error
from tests.support.cards import authorize_purchase, create_credit_card
from tests.support.financing import create_loan
from tests.support.markets import publish_prices

# The nisab at this gold price is 80,180.00.
PRICES = {"USD": ("50", "51"), "XAU": ("1000", "1001")}


def get_zakat(bank, individual, **outside):
    publish_prices(bank, **PRICES)
    return bank.sign_in(individual.user).get("/zakat", **outside).json()


@pytest.mark.parametrize(("balance", "expected"), [("80179.99", "0.00"), ("80180.00", "2004.50")])
def test_zakat_is_due_from_the_nisab(bank, balance, expected):
    assert get_zakat(bank, bank.create_individual(balance))["amount"] == expected


def test_zakat_is_rounded_up(bank):
    assert get_zakat(bank, bank.create_individual("100000.01"))["amount"] == "2500.01"


def test_holdings_are_valued_at_the_buying_rate(bank):
    individual = bank.create_individual("0")
    bank.deposit_cash(individual.accounts[Currency.USD], "100.00")

    assert get_zakat(bank, individual)["netAssets"] == "5000.00"


def test_outside_assets_and_debts_are_counted(bank):
    zakat = get_zakat(
        bank, bank.create_individual("0"), outsideMoney="10", outsideGoldGrams="2", outsideDebts="1"
    )

    assert zakat["netAssets"] == "2009.00"


def test_card_debt_is_deducted(bank):
    individual = bank.create_individual("1000.00")
    authorize_purchase(bank, create_credit_card(bank, individual.customer), "400.00")

    assert get_zakat(bank, individual)["netAssets"] == "600.00"


def test_only_installments_due_within_a_lunar_year_are_deducted(bank):
    individual = bank.create_individual()
    create_loan(bank, individual, term_months=24)
    first_eleven = bank.list_records(LoanInstallment, LoanInstallment.number <= 11)

    zakat = get_zakat(bank, individual)

    assert Decimal(zakat["financingDebt"]) == sum(row.amount for row in first_eleven)


@pytest.mark.parametrize(("old_balance", "expected"), [("80180.00", True), ("100.00", False)])
def test_nisab_a_lunar_year_ago_follows_the_balance_history(bank, old_balance, expected):
    individual = bank.create_individual(old_balance)
    publish_prices(bank, **PRICES)
    bank.clock.advance_time(days=354)
    bank.deposit_cash(individual.account, "500000.00")

    assert get_zakat(bank, individual)["yearAgo"]["meetsNisab"] is expected


def test_estimate_is_forbidden_for_a_company_user(bank):
    client = bank.sign_in(bank.create_company().users[Role.ADMIN])

    assert get_error(client.get("/zakat")) == (403, "forbidden")


def test_estimate_returns_the_quote_time_of_stale_rates(bank):
    publish_prices(bank, **PRICES)
    bank.clock.time += timedelta(days=3)

    zakat = bank.sign_in(bank.create_individual().user).get("/zakat").json()

    assert zakat["ratesAt"] == "2027-02-01T07:00:00Z"
