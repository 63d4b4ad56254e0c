"""Tests that an admin's limits also apply to a debit card that they obtained without approval."""

from decimal import Decimal

import pytest

from kervan.auth.models import User
from tests.support import cards
from tests.support.bank import get_error

LIMIT = "5000.00"
DECLINED = "user_limit_exceeded"


@pytest.fixture(autouse=True)
def lower_admin_limit(company):
    company.update_permission(company.admin, transaction_limit=Decimal(LIMIT))


@pytest.fixture
def issued_card(bank, company):
    return cards.create_debit_card(bank, company.account)


@pytest.fixture
def virtual_card(bank, company, issued_card):
    return cards.create_virtual_card(bank, company.admin, issued_card, "90000.00")


def buy_online(bank, card, amount, **fields):
    return cards.get_decline_reason(bank, card, amount, channel="online", **fields)


@pytest.mark.parametrize(("amount", "expected"), [(LIMIT, None), ("5000.01", DECLINED)])
def test_virtual_card_spends_up_to_the_admins_limit(bank, virtual_card, amount, expected):
    assert buy_online(bank, virtual_card, amount) == expected


def test_card_that_the_admin_activated_has_their_limit(bank, company, issued_card):
    cards.set_address(bank, company.company.customer)
    company.admin.post(
        f"/cards/{issued_card.id}/loss-reports", {"reason": "lost"}
    ).raise_for_status()
    bank.run_worker()

    card = cards.activate_newest_card(bank, company.admin, issued_card.id)

    assert cards.get_decline_reason(bank, card, "5000.01") == DECLINED


def test_card_from_the_bank_has_no_users_limit(bank, issued_card):
    assert cards.get_decline_reason(bank, issued_card, "5000.01") is None


def test_purchases_and_transfers_share_the_daily_limit(bank, company, virtual_card):
    company.update_permission(company.admin, daily_limit=Decimal(LIMIT))
    buy_online(bank, virtual_card, "3000.00")

    draft = company.admin.create_draft(company.account, "2000.01").json()

    assert draft["willNeedApproval"]


def test_reversed_hold_frees_the_daily_limit(bank, company, virtual_card):
    company.update_permission(company.admin, daily_limit=Decimal(LIMIT))
    buy_online(bank, virtual_card, LIMIT, reference="P1", isPreAuthorization=True)

    cards.send_reversal(bank, virtual_card, "P1")

    assert buy_online(bank, virtual_card, LIMIT) is None


def test_card_of_a_deactivated_admin_is_declined(bank, company, virtual_card):
    bank.update_record(User, company.admin.user, is_active=False)

    assert buy_online(bank, virtual_card, "1.00") == DECLINED


def test_another_admin_cannot_see_the_number(company, virtual_card):
    second_admin = company.promote_to_admin(company.maker)

    response = second_admin.post(f"/cards/{virtual_card.id}/number/challenge")

    assert get_error(response)[1] == "card_of_another_user"
