import pytest


@pytest.fixture
def customer(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, customer):
    return bank.sign_in(customer.user)
