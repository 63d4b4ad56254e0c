from datetime import date

import pytest

from kervan.cards.models import Card
from tests.support.cards import authorize_purchase, create_credit_card, run_worker_on


@pytest.fixture
def holder(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, holder):
    return bank.sign_in(holder.user)


@pytest.fixture
def credit_card(bank, holder):
    """A credit card whose cut-off is the first of each month, from March on."""
    card = create_credit_card(bank, holder.customer, "5000.00")
    return bank.update_record(Card, card, cut_off_day=1, next_cut_off_date=date(2027, 3, 1))


@pytest.fixture
def sign_in(bank, holder):
    """Returns a function that signs in again, since advancing the clock expires the session."""
    return lambda: bank.sign_in(holder.user)


@pytest.fixture
def billed_card(bank, credit_card):
    """A card with 1,000.00 (minimum 200.00) due on Friday 12 March, after a holiday."""
    authorize_purchase(bank, credit_card, "1000.00", reference="P1")
    run_worker_on(bank, "2027-03-02")
    return credit_card
