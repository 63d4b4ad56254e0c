import pytest


@pytest.fixture
def owner(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, owner):
    return bank.sign_in(owner.user)
