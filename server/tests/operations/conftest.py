import pytest

from tests.support.staff import sign_in_staff


@pytest.fixture
def customer(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, customer):
    return bank.sign_in(customer.user)


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)
