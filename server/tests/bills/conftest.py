import pytest

from tests.support.corporate import sign_in_company


@pytest.fixture
def customer(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, customer):
    return bank.sign_in(customer.user)


@pytest.fixture
def company(bank):
    return sign_in_company(bank)
