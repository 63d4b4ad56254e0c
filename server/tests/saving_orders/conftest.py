import pytest

from kervan.common.money import Currency
from tests.support.markets import publish_prices


@pytest.fixture(autouse=True)
def pin_prices(bank):
    """With its tax, 1 g of gold costs 5,010.00."""
    publish_prices(bank, XAU=("4900", "5000"), USD=("40", "41"))


@pytest.fixture
def saver(bank):
    return bank.create_individual("20000.00")


@pytest.fixture
def client(bank, saver):
    return bank.sign_in(saver.user)


@pytest.fixture
def gold(saver):
    return saver.accounts[Currency.XAU]
