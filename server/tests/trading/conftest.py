import pytest

from kervan.common.money import Currency
from tests.support.markets import publish_prices


@pytest.fixture
def trader(bank):
    publish_prices(bank, USD=("40", "41"), XAU=("5963.1462", "6011.4"), XAG=("78.31", "79.89"))
    return bank.create_individual("20000.00")


@pytest.fixture
def client(bank, trader):
    return bank.sign_in(trader.user)


@pytest.fixture
def lira(trader):
    return trader.accounts[Currency.TRY]


@pytest.fixture
def dollars(trader):
    return trader.accounts[Currency.USD]


@pytest.fixture
def gold(trader):
    return trader.accounts[Currency.XAU]
