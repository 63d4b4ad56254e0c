import pytest

from dev.seed.events.locations import build_locations
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from tests.support.markets import publish_prices


@pytest.fixture
def buyer(bank):
    publish_prices(bank, XAU=("5963.1462", "6011.4011"))
    return bank.create_individual("100000.00")


@pytest.fixture
def gold(bank, buyer):
    account = buyer.accounts[Currency.XAU]
    bank.deposit_cash(account, "25")
    return account


@pytest.fixture
def client(bank, buyer):
    return bank.sign_in(buyer.user)


@pytest.fixture
def branch(bank):
    return bank.run_function(Transaction.insert_record, build_locations()[0])
