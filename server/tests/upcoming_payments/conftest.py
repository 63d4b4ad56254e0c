import pytest

from tests.support.accounts import add_account
from tests.support.transfers import create_schedule


@pytest.fixture
def owner(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def schedule_transfer(bank, owner):
    """Return a function that schedules a transfer to an own account, which has no fee."""
    iban = add_account(bank, owner).iban

    def create_free_schedule(amount, start_date, **fields):
        client = bank.sign_in(owner.user)
        fields |= {"toIban": iban, "amount": amount, "startDate": start_date}
        return create_schedule(client, owner.account, **fields)

    return create_free_schedule
