"""Collection needs no approval, so each installment must be within the ordering admin's limit."""

from decimal import Decimal

import pytest
from sqlalchemy import update

from kervan.auth.models import Permission, Role
from tests.support.bank import get_error
from tests.support.financing import accept_offer, create_loan, create_offer


@pytest.fixture
def company(bank):
    return bank.create_company()


@pytest.fixture
def admin(bank, company):
    """An admin whose limit of 5,000.00 is below one installment of 100,000.00 over 12 months."""
    user = company.users[Role.ADMIN]
    statement = (
        update(Permission)
        .where(Permission.user_id == user.id)
        .values(transaction_limit=Decimal(5000))
    )
    bank.run_function(lambda transaction: transaction.execute(statement))
    return bank.sign_in(user)


def test_admin_cannot_order_collection_above_their_limit(bank, company, admin):
    loan = create_loan(bank, company, has_collection=False)

    response = admin.put(f"/loans/{loan.id}/collection", {"accountId": company.account.id})

    assert get_error(response) == (409, "collection_above_limit")


def test_admin_orders_collection_within_their_limit(bank, company, admin):
    loan = create_loan(bank, company, has_collection=False, amount="12000.00")

    response = admin.put(f"/loans/{loan.id}/collection", {"accountId": company.account.id})

    assert response.json()["collectionStatus"] == "on"


def test_acceptance_cannot_name_an_account_above_the_limit(bank, company, admin):
    offer = create_offer(bank, company)

    response = accept_offer(admin, offer, collectionAccountId=company.account.id)

    assert get_error(response) == (409, "collection_above_limit")


def test_acceptance_above_the_limit_leaves_collection_undecided(bank, company, admin):
    loan_id = accept_offer(admin, create_offer(bank, company)).json()["loanId"]

    assert admin.get(f"/loans/{loan_id}").json()["collectionStatus"] == "undecided"
