from collections import Counter

import pytest

from kervan.auth.models import Role
from kervan.common.money import Currency
from tests.support.accounts import (
    create_participation_draft,
    open_participation,
    publish_pool,
    publish_unit_value,
)
from tests.support.bank import get_error, run_in_parallel
from tests.support.transfers import update_permission


@pytest.fixture
def individual(bank):
    return bank.create_individual("10200.00")


@pytest.fixture
def account_path(bank, individual):
    """The path of an account with 100 units bought at 102, ten days ago."""
    account_id = open_participation(bank, individual)
    bank.clock.advance_time(days=10)
    return f"/accounts/{account_id}"


def withdraw_deposit(client, account_path, to_account, payout_amount):
    body = {"toAccountId": to_account.id, "payoutAmount": payout_amount}
    return client.post(f"{account_path}/participation/withdrawal", body)


@pytest.mark.parametrize(
    ("unit_value", "expected"),
    [("103", ("82.50", "0.00", "10200.00")), ("101.5", ("0.00", "50.00", "10150.00"))],
)
def test_quote_shows_the_cost(bank, individual, account_path, unit_value, expected):
    publish_unit_value(bank, unit_value)

    quote = bank.sign_in(individual.user).get(f"{account_path}/participation/withdrawal").json()

    assert (quote["forfeitedProfit"], quote["loss"], quote["payoutAmount"]) == expected


@pytest.mark.parametrize(("unit_value", "expected"), [("103", "10200.00"), ("101.5", "10150.00")])
def test_withdrawal_earns_no_profit_and_bears_a_loss(
    bank, individual, account_path, unit_value, expected
):
    publish_unit_value(bank, unit_value)

    withdraw_deposit(bank.sign_in(individual.user), account_path, individual.account, expected)

    assert bank.get_balance(individual.account) == expected


def test_withdrawn_account_is_closed_and_never_matures(bank, individual, account_path):
    publish_unit_value(bank, "103")
    withdraw_deposit(bank.sign_in(individual.user), account_path, individual.account, "10200.00")
    bank.clock.advance_time(days=30)

    bank.run_worker()

    account = bank.sign_in(individual.user).get(account_path).json()
    assert (account["status"], account["balance"]) == ("closed", "0.00")


def test_payout_other_than_the_quoted_one_changes_nothing(bank, individual, account_path):
    publish_unit_value(bank, "101.5")
    client = bank.sign_in(individual.user)

    response = withdraw_deposit(client, account_path, individual.account, "10200.00")

    assert get_error(response) == (409, "participation_withdrawal_changed")
    assert client.get(account_path).json()["balance"] == "10200.00"


def test_parallel_withdrawals_pay_once(bank, individual, account_path):
    publish_unit_value(bank, "103")
    client = bank.sign_in(individual.user)

    responses = run_in_parallel(
        lambda _: withdraw_deposit(client, account_path, individual.account, "10200.00"), range(4)
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 3}


def test_matured_profit_cannot_be_forfeited_before_the_worker_pays(bank, individual, account_path):
    bank.clock.advance_time(days=18)
    publish_unit_value(bank, "104")

    response = withdraw_deposit(
        bank.sign_in(individual.user), account_path, individual.account, "10200.00"
    )

    assert get_error(response) == (409, "participation_maturity_pending")


def test_withdrawal_on_the_maturity_date_keeps_the_profit(bank, individual, account_path):
    bank.clock.advance_time(days=18)
    publish_unit_value(bank, "104")
    bank.run_worker()

    withdraw_deposit(bank.sign_in(individual.user), account_path, individual.account, "10365.00")

    assert bank.get_balance(individual.account) == "10365.00"


def test_account_in_another_currency_is_refused(bank, individual, account_path):
    target = individual.accounts[Currency.USD]

    response = withdraw_deposit(bank.sign_in(individual.user), account_path, target, "10200.00")

    assert get_error(response) == (422, "participation_withdrawal_account_invalid")


def test_another_customers_account_cannot_receive_the_payout(bank, individual, account_path):
    target = bank.create_individual().account

    response = withdraw_deposit(bank.sign_in(individual.user), account_path, target, "10200.00")

    assert get_error(response) == (404, "not_found")


def test_admin_who_may_only_see_the_account_cannot_withdraw(bank):
    company = bank.create_company()
    admin = bank.sign_in(company.users[Role.ADMIN])
    publish_pool(bank)
    draft_id = create_participation_draft(admin, company.account).json()["id"]
    account_id = admin.post("/participations", {"draftId": draft_id}).json()["accountId"]
    update_permission(bank, admin.user, can_initiate=False)

    response = withdraw_deposit(admin, f"/accounts/{account_id}", company.account, "10200.00")

    assert get_error(response) == (403, "forbidden")
