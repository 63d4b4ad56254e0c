"""A security period denies actions that would move money outside its spending cap."""

import pytest

from kervan.auth.models import SecurityPeriodReason
from kervan.auth.security_period import start_security_period
from tests.support.bank import get_error
from tests.support.cards import create_debit_card
from tests.support.corporate import sign_in_company
from tests.support.financing import create_offer
from tests.support.identity import reset_password


@pytest.fixture
def owner(bank):
    return bank.create_individual()


@pytest.fixture
def client(bank, owner):
    reset_password(bank, owner.user)
    return bank.sign_in(owner.user)


def test_financing_cannot_be_accepted(bank, owner, client):
    offer = create_offer(bank, owner)

    response = client.post(f"/financing/{offer.id}/challenge")

    assert get_error(response)[1] == "security_period_active"


def test_pin_cannot_be_changed(bank, owner, client):
    card = create_debit_card(bank, owner.account)

    response = client.post(f"/cards/{card.id}/pin/challenge")

    assert get_error(response)[1] == "security_period_active"


@pytest.mark.parametrize(("is_maker_in_period", "expected_status"), [(False, 200), (True, 409)])
def test_approval_fails_only_if_maker_is_in_a_period_too(bank, is_maker_in_period, expected_status):
    company = sign_in_company(bank)
    request = company.submit_transfer()
    for client in [company.approver, company.maker] if is_maker_in_period else [company.approver]:
        bank.run_function(start_security_period, client.user.id, SecurityPeriodReason.PHONE_CHANGE)

    response = company.approver.post(f"/approvals/{request.id}/challenge", {"decision": "approve"})

    assert response.status_code == expected_status
