import pytest

from tests.support.cards import create_credit_card


@pytest.fixture
def holder(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, holder):
    return bank.sign_in(holder.user)


@pytest.fixture
def credit_card(bank, holder):
    return create_credit_card(bank, holder.customer, "5000.00")
