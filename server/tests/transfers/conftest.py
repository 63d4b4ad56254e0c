import pytest


@pytest.fixture
def sender(bank):
    return bank.create_individual("500.00")


@pytest.fixture
def client(bank, sender):
    return bank.sign_in(sender.user)
